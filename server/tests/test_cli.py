import pytest

from cutshot.cli import grant_role
from cutshot.users.models import Role


@pytest.fixture(autouse=True)
def set_database_url(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)


async def test_grant_role_ignores_email_case(sign_in):
    client = await sign_in(email="ana@example.com")

    await grant_role("Ana@Example.com", Role.ADMIN)

    assert (await client.get_json("/api/me"))["roles"] == ["player", "admin"]


async def test_grant_role_names_unknown_email(runtime):
    with pytest.raises(SystemExit, match=r"nobody@example\.com"):
        await grant_role("nobody@example.com", Role.ADMIN)
