import pytest

from dev.accounts import RALEIGH_CITY_ID
from tests.factories.matches import create_tournament
from tests.support import get_error


def build_profile(**overrides):
    return {"displayName": "Zoë Park", "username": "zoe.park", "homeCityId": RALEIGH_CITY_ID} | overrides


async def test_profile_input_is_normalized(player):
    user = await player.put_json(
        "/api/me/profile", build_profile(displayName=" Zoë  🏐 ", username=" @Zoe_P ")
    )

    assert (user["displayName"], user["username"]) == ("Zoë 🏐", "zoe_p")


async def test_username_of_another_user_returns_409(player, admin):
    response = await player.put("/api/me/profile", json=build_profile(username=admin.user.username.upper()))

    assert get_error(response) == (409, "username_taken")


async def test_unknown_city_is_refused(player):
    response = await player.put("/api/me/profile", json=build_profile(homeCityId=1))

    assert get_error(response) == (422, "unknown_city")


async def test_user_without_profile_cannot_use_other_routes(sign_in):
    newcomer = await sign_in(username=None)

    assert get_error(await newcomer.get("/api/teams")) == (403, "profile_incomplete")


async def test_admin_role_cannot_be_requested(player):
    response = await player.post("/api/me/role-requests", json={"role": "admin"})

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [(" RALEIGH, nc ", "Raleigh"), ("winston salem", "Winston-Salem"), ("San José", "San Jose")],
)
async def test_city_search_ignores_case_accents_and_punctuation(player, query, expected_name):
    cities = await player.get_json("/api/cities", query=query)

    assert cities[0]["name"] == expected_name


async def test_new_name_appears_in_cached_draw(runtime, organizer, sign_in):
    tournament = await create_tournament(runtime, organizer, 2)
    await tournament.get_draw()

    await (await sign_in(tournament.users[0])).put_json("/api/me/profile", build_profile())

    assert (await tournament.get_draw())["entries"][0]["name"] == "Zoë Park"
