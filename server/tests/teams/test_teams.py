import pytest

from cutshot.chat.models import Block
from tests.factories.teams import create_team
from tests.factories.users import create_user
from tests.support import get_error, insert_rows


@pytest.fixture
async def captain(sign_in):
    return await sign_in(display_name="Maya Brooks")


@pytest.fixture
async def member(sign_in):
    return await sign_in(display_name="Theo Lane")


@pytest.fixture
async def team(runtime, captain, member):
    return await create_team(runtime, captain.user, member.user)


async def invite_player(captain, team, username):
    return await captain.post(f"/api/teams/{team.id}/invitations", json={"username": username})


async def list_teams(client, **params):
    page = await client.get_json("/api/teams", **params)
    return [(item["name"], item["viewerStatus"]) for item in page["items"]]


def get_member_path(team, client):
    return f"/api/teams/{team.id}/members/{client.user.id}"


async def test_creator_is_captain(player):
    team = await player.post_json("/api/teams", {"name": "  Net   Gains 🏐 "})

    assert (team["name"], team["isViewerCaptain"], team["memberCount"]) == ("Net Gains 🏐", True, 1)


@pytest.mark.parametrize(
    "format_code",
    [
        str.lower,
        lambda code: code.replace("-", ""),
        lambda code: f" {code.replace('-', ' ')} ",
        lambda code: f"https://cutshot.example/join/{code}",
    ],
    ids=["lower case", "no dash", "spaces", "link"],
)
async def test_share_code_works_as_typed(team, player, format_code):
    joined_team = await player.post_json("/api/teams/join", {"shareCode": format_code(team.share_code)})

    assert (joined_team["id"], joined_team["viewerStatus"]) == (str(team.id), "confirmed")


async def test_joining_twice_changes_nothing(team, member):
    assert (await member.post_json("/api/teams/join", {"shareCode": team.share_code}))["memberCount"] == 2


async def test_preview_names_team_without_joining(team, player):
    preview = await player.get_json("/api/teams/preview", share_code=team.share_code)

    assert (preview["name"], preview["viewerStatus"]) == ("Block Party", None)


async def test_join_page_hands_code_to_app(team, anonymous):
    response = await anonymous.get(f"/join/{team.share_code.lower()}")

    assert f"cutshot://join/{team.share_code}" in response.text


async def test_reset_invalidates_old_share_code(team, captain, player):
    await captain.post_json(f"/api/teams/{team.id}/share-code")

    response = await player.post("/api/teams/join", json={"shareCode": team.share_code})

    assert get_error(response) == (404, "share_code_not_found")


async def test_share_code_is_hidden_from_invited_player(team, captain, player):
    await invite_player(captain, team, player.user.username)

    assert (await player.get_json(f"/api/teams/{team.id}"))["shareCode"] is None


async def test_invitation_ignores_case_and_at_sign_of_username(team, captain, player):
    await invite_player(captain, team, f" @{player.user.username.upper()} ")

    assert await list_teams(player) == [("Block Party", "invited")]


async def test_invitations_are_listed_before_teams(runtime, team, captain, player):
    await create_team(runtime, player.user, name="Aces")
    await invite_player(captain, team, player.user.username)

    first_page = await player.get_json("/api/teams", limit=1)

    assert await list_teams(player, cursor=first_page["nextCursor"]) == [("Aces", "confirmed")]


async def test_unknown_username_is_reported(team, captain):
    assert get_error(await invite_player(captain, team, "nobody")) == (404, "username_not_found")


async def test_member_cannot_be_invited_again(team, captain, member):
    assert get_error(await invite_player(captain, team, member.user.username)) == (409, "already_member")


async def test_blocked_captain_cannot_invite(runtime, team, captain, player):
    await insert_rows(runtime, Block(blocker_id=player.user.id, blocked_id=captain.user.id))

    assert get_error(await invite_player(captain, team, player.user.username)) == (403, "invitation_blocked")


async def test_accepting_invitation_confirms_member(team, captain, player):
    await invite_player(captain, team, player.user.username)

    await player.post_json(f"/api/teams/{team.id}/acceptance")

    assert await list_teams(player) == [("Block Party", "confirmed")]


async def test_accepting_without_invitation_is_refused(team, player):
    assert get_error(await player.post(f"/api/teams/{team.id}/acceptance")) == (404, "member_not_found")


async def test_declining_removes_invitation(team, captain, player):
    await invite_player(captain, team, player.user.username)

    await player.request_json("DELETE", get_member_path(team, player))

    assert await list_teams(player) == []


async def test_member_cannot_invite_or_remove(team, captain, member, player):
    responses = [
        await invite_player(member, team, player.user.username),
        await member.delete(get_member_path(team, captain)),
    ]

    assert [get_error(response) for response in responses] == [(403, "not_captain")] * 2


async def test_last_captain_cannot_leave_or_step_down(team, captain):
    path = get_member_path(team, captain)

    responses = [await captain.delete(path), await captain.put(path, json={"isCaptain": False})]

    assert [get_error(response) for response in responses] == [(409, "last_captain")] * 2


async def test_captain_can_leave_after_assigning_another(team, captain, member):
    await captain.put_json(get_member_path(team, member), {"isCaptain": True})

    await captain.request_json("DELETE", get_member_path(team, captain))

    members = (await member.get_json(f"/api/teams/{team.id}"))["members"]
    assert [(item["user"]["displayName"], item["isCaptain"]) for item in members] == [("Theo Lane", True)]


async def test_disbanding_removes_team_from_members_lists(team, captain, member):
    await captain.request_json("DELETE", f"/api/teams/{team.id}")

    assert await list_teams(member) == []


async def test_team_takes_at_most_30_members(runtime, player):
    team = await create_team(runtime, *[await create_user(runtime) for _ in range(30)])

    response = await player.post("/api/teams/join", json={"shareCode": team.share_code})

    assert get_error(response) == (422, "team_full")
