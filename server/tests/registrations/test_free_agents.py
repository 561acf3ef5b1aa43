import pytest

from tests.factories.registrations import register_client
from tests.factories.teams import create_team
from tests.registrations.support import reload_event
from tests.support import get_error


@pytest.fixture
async def event(make_event, second_player):
    """A doubles event in which `second_player` is a free agent."""
    event = await make_event(team_size=2, fee_cents=4000)
    await second_player.put_json(f"/api/events/{event.id}/free-agents/me", {"note": "Blocker"})
    return event


async def list_notes(client, event):
    return [item["note"] for item in (await client.get_json(f"/api/events/{event.id}/free-agents"))["items"]]


async def invite_player(client, event, invitee, **body):
    path = f"/api/events/{event.id}/free-agent-invitations"
    return await client.post(path, json={"userId": str(invitee.user.id), **body})


async def test_free_agent_is_listed_and_takes_no_spot(runtime, event, player):
    assert await list_notes(player, event) == ["Blocker"]
    assert (await reload_event(runtime, event)).reserved_count == 0


async def test_free_agent_can_leave_list(event, second_player):
    await second_player.request_json("DELETE", f"/api/events/{event.id}/free-agents/me")

    assert await list_notes(second_player, event) == []


async def test_individual_event_has_no_free_agents(make_event, player):
    response = await player.put(f"/api/events/{(await make_event()).id}/free-agents/me", json={})

    assert get_error(response) == (422, "individual_event")


async def test_captain_invites_free_agent_to_team(runtime, event, player, second_player):
    team = await create_team(runtime, player.user)

    await invite_player(player, event, second_player, teamId=str(team.id))

    assert (await second_player.get_json(f"/api/teams/{team.id}"))["viewerStatus"] == "invited"


async def test_two_free_agents_become_team_that_inviter_registers(event, player, second_player):
    await player.put_json(f"/api/events/{event.id}/free-agents/me", {})
    team_id = (await invite_player(player, event, second_player, teamName="Blind Date")).json()["teamId"]
    await second_player.post_json(f"/api/teams/{team_id}/acceptance")

    registration = await register_client(player, event, teamId=team_id)

    assert registration["name"] == "Blind Date"
    assert await list_notes(player, event) == []


async def test_player_who_is_not_free_agent_cannot_start_team_from_list(event, player, second_player):
    response = await invite_player(player, event, second_player, teamName="Blind Date")

    assert get_error(response) == (409, "not_free_agent")
