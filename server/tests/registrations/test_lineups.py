import pytest

from tests.factories.registrations import register_client
from tests.factories.teams import create_team
from tests.registrations.support import (
    get_own_registration,
    get_viewer,
    list_notification_titles,
    post_action,
    reload_event,
)
from tests.support import get_error


@pytest.fixture
async def event(make_event):
    return await make_event(team_size=2)


@pytest.fixture
async def team(runtime, player, second_player, third_player):
    return await create_team(runtime, player.user, second_player.user, third_player.user)


@pytest.fixture
async def registration(event, team, player, second_player):
    return await register_client(player, event, **build_body(team, player, second_player))


def list_ids(*clients):
    return [str(client.user.id) for client in clients]


def build_body(team, *clients):
    return {"teamId": str(team.id), "lineupIds": list_ids(*clients)}


async def post_team(client, event, team, *players):
    return await client.post(f"/api/events/{event.id}/registrations", json=build_body(team, *players))


async def test_listed_player_is_notified(registration, second_player):
    assert "You’re in the lineup" in await list_notification_titles(second_player)


async def test_only_captain_registers_team(event, team, player, second_player):
    response = await post_team(second_player, event, team, player, second_player)

    assert get_error(response) == (403, "not_captain")


async def test_team_event_refuses_individual(event, player):
    response = await player.post(f"/api/events/{event.id}/registrations", json={})

    assert get_error(response) == (422, "team_required")


async def test_doubles_lineup_must_have_exactly_two_players(event, team, player, second_player, third_player):
    response = await post_team(player, event, team, player, second_player, third_player)

    assert get_error(response) == (422, "lineup_size_invalid")


async def test_repeated_player_counts_once(event, team, player):
    assert get_error(await post_team(player, event, team, player, player)) == (422, "lineup_size_invalid")


async def test_larger_format_accepts_substitutes(runtime, make_event, player, sign_in):
    members = [(await sign_in()).user for _ in range(3)]
    team = await create_team(runtime, player.user, *members)

    registration = await register_client(player, await make_event(team_size=3), teamId=str(team.id))

    assert len(registration["players"]) == 4


async def test_invited_player_cannot_be_listed(event, team, player, sign_in):
    invitee = await sign_in()
    await player.post_json(f"/api/teams/{team.id}/invitations", {"username": invitee.user.username})

    assert get_error(await post_team(player, event, team, player, invitee)) == (422, "lineup_member_invalid")


async def test_player_cannot_be_in_two_lineups(runtime, event, registration, second_player, third_player):
    other_team = await create_team(runtime, third_player.user, second_player.user, name="Net Gains")

    response = await post_team(third_player, event, other_team, third_player, second_player)

    assert get_error(response) == (409, "player_already_registered")
    assert response.json()["details"] == {"displayName": "Theo Lane"}


async def test_team_cannot_register_twice(event, team, registration, player, third_player):
    response = await post_team(player, event, team, player, third_player)

    assert get_error(response) == (409, "team_already_registered")


async def test_leaving_lineup_flags_registration_as_short(event, registration, player, second_player):
    await second_player.request_json("DELETE", f"/api/registrations/{registration['id']}/lineup/me")

    assert (await get_own_registration(player, event))["isShort"] is True
    assert (await list_notification_titles(player))[0] == "Lineup change"


async def test_listed_player_cannot_cancel_team_registration(registration, second_player):
    response = await post_action(second_player, registration, "cancellation")

    assert get_error(response) == (403, "not_registration_manager")


async def test_captain_outside_lineup_still_manages_registration(
    event, registration, player, second_player, third_player
):
    body = {"lineupIds": list_ids(second_player, third_player)}

    await player.put_json(f"/api/registrations/{registration['id']}/lineup", body)

    viewer = await get_viewer(player, event)
    assert [user["displayName"] for user in viewer["registration"]["players"]] == ["Priya Raman", "Theo Lane"]
    assert viewer["canManage"] is True


async def test_leaving_team_leaves_its_lineups(event, team, registration, second_player):
    await second_player.request_json("DELETE", f"/api/teams/{team.id}/members/{second_player.user.id}")

    assert await get_own_registration(second_player, event) is None


async def test_payer_role_passes_to_captain_when_payer_leaves_team(
    event, team, registration, player, second_player
):
    await player.put_json(f"/api/teams/{team.id}/members/{second_player.user.id}", {"isCaptain": True})

    await player.request_json("DELETE", f"/api/teams/{team.id}/members/{player.user.id}")

    assert (await get_own_registration(second_player, event))["userId"] == str(second_player.user.id)


async def test_team_with_active_registration_cannot_disband(team, registration, player):
    assert get_error(await player.delete(f"/api/teams/{team.id}")) == (409, "team_has_registrations")


async def test_renaming_team_raises_version_of_its_events(runtime, event, team, registration, player):
    previous_version = (await reload_event(runtime, event)).version

    await player.put_json(f"/api/teams/{team.id}", {"name": "Sandstorm"})

    assert (await reload_event(runtime, event)).version > previous_version


async def test_team_events_list_its_registrations(team, registration, player):
    page = await player.get_json(f"/api/teams/{team.id}/events")

    assert [(item["eventName"], item["status"]) for item in page["items"]] == [("Spring Open", "confirmed")]
