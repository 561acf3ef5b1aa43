import pytest

from cutshot.events.models import EventType
from cutshot.rules.formats import EventFormat, Recurrence
from tests.factories.matches import B_WINS
from tests.factories.registrations import create_registration
from tests.factories.teams import create_team
from tests.factories.users import create_user
from tests.support import get_error


@pytest.fixture
async def league(runtime, create_tournament):
    """Users 0 and 1 play against 3 and 4; users 2 and 5 are their teams' reserves."""
    league = await create_tournament(
        0,
        EventFormat.ROUND_ROBIN,
        is_published=False,
        type=EventType.LEAGUE,
        recurrence=Recurrence(week_count=2),
        team_size=2,
    )
    for name in ("Aces", "Blockers"):
        users = [await create_user(runtime) for _ in range(3)]
        team = await create_team(runtime, *users, name=name)
        await create_registration(runtime, league.event, *users[:2], team_id=team.id)
        league.users += users
    await league.publish_draw()
    return league


async def update_lineup(league, client, user_indexes, **body):
    match = await league.get_match("Match 1")
    body = {"side": "a", "userIds": [str(league.users[index].id) for index in user_indexes], **body}
    return await client.put(f"/api/matches/{match['id']}/lineup", json=body)


async def test_only_those_who_played_are_rated(league, sign_in):
    await update_lineup(league, await sign_in(league.users[0]), [0, 2])

    await league.play_match("Match 1")

    assert await league.get_ratings() == [1520, None, 1520, 1480, 1480, None]


async def test_organizers_lineup_change_after_the_final_moves_the_rating(league, organizer):
    await league.play_match("Match 1")

    await update_lineup(league, organizer, [1, 2])

    assert await league.get_ratings() == [None, 1520, 1520, 1480, 1480, None]


async def test_captain_cannot_change_the_lineup_after_the_final(league, sign_in):
    await league.play_match("Match 1")

    assert (await update_lineup(league, await sign_in(league.users[0]), [0, 2])).status_code == 403


async def test_substitute_is_found_by_username_as_typed(league, organizer):
    await update_lineup(league, organizer, [0], substituteUsername=f" @{league.users[5].username.upper()} ")

    await league.play_match("Match 1")

    assert await league.get_ratings() == [1520, None, None, 1480, 1480, 1520]


async def test_substitute_from_outside_the_lineup_has_the_match_up_next(league, organizer, player, clock):
    await update_lineup(league, organizer, [0], substituteUsername=player.user.username)
    clock.set_time(league.event.start_at)

    item = (await player.get_json("/api/me/up-next"))["item"]

    assert (item["match"]["name"], item["role"], item["opponentName"]) == ("Match 1", "player", "Blockers")


async def test_replaced_player_has_no_match_up_next(league, organizer, sign_in, clock):
    await update_lineup(league, organizer, [0, 2])
    clock.set_time(league.event.start_at)

    assert await (await sign_in(league.users[1])).get_json("/api/me/up-next") == {"item": None}


@pytest.mark.parametrize("user_indexes", [[0], [0, 1, 2], [0, 5]])
async def test_doubles_lineup_needs_exactly_two_team_members(league, organizer, user_indexes):
    assert get_error(await update_lineup(league, organizer, user_indexes)) == (422, "lineup_invalid")


async def test_substitute_cannot_be_an_opponent(league, organizer):
    response = await update_lineup(league, organizer, [0], substituteUsername=league.users[3].username)

    assert get_error(response) == (422, "lineup_invalid")


async def test_team_record_follows_results_and_corrections(league, organizer):
    team_id = (await league.get_draw())["entries"][0]["teamId"]
    await league.play_ready_matches()

    await league.play_match("Match 2", B_WINS)

    record = await organizer.get_json(f"/api/teams/{team_id}/record")
    assert (record["wins"], record["losses"], record["setsWon"], len(record["events"])) == (1, 1, 2, 1)


async def test_recent_results_are_from_the_teams_point_of_view(league, organizer):
    team_id = (await league.get_draw())["entries"][1]["teamId"]
    await league.play_match("Match 1")

    (result,) = (await organizer.get_json(f"/api/teams/{team_id}/record"))["recentResults"]

    assert (result["opponentName"], result["hasWon"], result["sets"]) == ("Aces", False, B_WINS)
