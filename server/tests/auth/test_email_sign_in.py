from datetime import timedelta

import pytest
from sqlalchemy import select

from cutshot.auth.models import SignInChallenge
from tests.support import fetch_all, get_error

EMAIL = "ana@example.com"


@pytest.fixture
def request_email(anonymous, integrations):
    async def request(email=EMAIL):
        await anonymous.post_json("/api/auth/emails", {"email": email})
        sent_email = integrations.mailer.emails[-1]
        return sent_email.subject[:6], sent_email.action_url.rsplit("/", 1)[1]

    return request


async def submit_code(client, code, email=EMAIL):
    return await client.post("/api/auth/code", json={"email": email, "code": code})


async def test_code_starts_session_of_new_user(anonymous, request_email, create_client):
    code, _ = await request_email()

    token = (await submit_code(anonymous, code)).json()["token"]

    user = await create_client(token=token).get_json("/api/me")
    assert (user["email"], user["isProfileComplete"]) == (EMAIL, False)


async def test_sign_in_ignores_case_and_spaces(anonymous, request_email, sign_in):
    existing = await sign_in(email=EMAIL)
    code, _ = await request_email(" Ana@Example.com ")

    response = await submit_code(anonymous, f" {code[:3]} {code[3:]}", email="ANA@example.com")

    assert response.json()["user"]["id"] == str(existing.user.id)


async def test_link_is_redeemable_after_its_page_is_fetched(anonymous, request_email):
    _, link_token = await request_email()
    page = await anonymous.get(f"/sign-in/{link_token}")

    session = await anonymous.post_json("/api/auth/link", {"token": link_token})

    assert f"cutshot://sign-in/{link_token}" in page.text
    assert session["user"]["email"] == EMAIL


async def test_code_is_refused_after_link_is_redeemed(anonymous, request_email):
    code, link_token = await request_email()
    await anonymous.post_json("/api/auth/link", {"token": link_token})

    assert get_error(await submit_code(anonymous, code)) == (422, "sign_in_expired")


async def test_code_expires_after_ten_minutes(anonymous, request_email, clock):
    code, _ = await request_email()
    clock.advance_time(timedelta(minutes=10))

    assert get_error(await submit_code(anonymous, code)) == (422, "sign_in_expired")


async def test_wrong_code_reports_remaining_attempts(anonymous, request_email):
    await request_email()

    response = await submit_code(anonymous, "1")

    assert response.json()["details"] == {"remainingAttemptCount": 4}


async def test_correct_code_is_refused_after_five_wrong_attempts(anonymous, request_email):
    code, _ = await request_email()
    for _ in range(5):
        await submit_code(anonymous, "1")

    assert get_error(await submit_code(anonymous, code)) == (422, "sign_in_expired")


async def test_code_and_link_are_stored_hashed(runtime, request_email):
    code, link_token = await request_email()

    [challenge] = await fetch_all(runtime, select(SignInChallenge))

    assert {challenge.code_hash, challenge.link_token_hash}.isdisjoint({code, link_token})


async def test_sixth_email_to_one_address_is_rate_limited(anonymous, request_email):
    for _ in range(5):
        await request_email()

    response = await anonymous.post("/api/auth/emails", json={"email": EMAIL})

    assert get_error(response) == (429, "rate_limited")


async def test_emails_from_one_client_are_rate_limited(anonymous, request_email, settings):
    settings.sign_in_emails_per_client = 1
    await request_email()

    response = await anonymous.post("/api/auth/emails", json={"email": "other@example.com"})

    assert get_error(response) == (429, "rate_limited")


async def test_mail_outage_returns_503_and_keeps_earlier_code_valid(anonymous, request_email, integrations):
    code, _ = await request_email()
    integrations.mailer.is_available = False

    response = await anonymous.post("/api/auth/emails", json={"email": EMAIL})

    assert get_error(response) == (503, "mail_unavailable")
    assert (await submit_code(anonymous, code)).status_code == 200
