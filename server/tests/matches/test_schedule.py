from datetime import datetime, timedelta

import pytest

from cutshot.events.models import EventType
from cutshot.rules.formats import EventFormat, Recurrence
from tests.support import get_error


@pytest.fixture
async def tournament(create_tournament, clock):
    """Eight entries on two courts, at the start of the event."""
    return await create_tournament(8, start_at=clock.get_time())


@pytest.fixture
async def league(create_tournament):
    return await create_tournament(
        4,
        EventFormat.ROUND_ROBIN,
        type=EventType.LEAGUE,
        recurrence=Recurrence(week_count=3),
        options={"has_referees": False},
    )


async def get_slots(tournament):
    """Return (court number, minutes after the event's start) per match."""
    return [
        (
            match["courtNumber"],
            (datetime.fromisoformat(match["scheduledAt"]) - tournament.event.start_at)
            // timedelta(minutes=1),
        )
        for match in (await tournament.get_draw())["matches"]
    ]


async def get_dates(league):
    return [match["scheduledAt"][5:16] for match in (await league.get_draw())["matches"][::2]]


async def list_titles(client):
    items = (await client.get_json("/api/notifications"))["items"]
    return [item["title"] for item in items if item["category"] == "match_schedule"]


async def test_every_match_has_a_court_and_a_start(tournament):
    assert await get_slots(tournament) == [(1, 0), (2, 0), (1, 45), (2, 45), (1, 90), (2, 90), (1, 135)]


async def test_early_result_moves_the_next_match_on_its_court_forward(tournament, clock):
    clock.advance_time(timedelta(minutes=30))

    await tournament.play_match("QF 1")

    assert (await get_slots(tournament))[2:4] == [(1, 30), (2, 45)]


async def test_overrun_shows_as_minutes_behind_without_a_result(tournament, clock, run_jobs):
    for name in ("QF 1", "QF 2"):
        await tournament.add_points(await tournament.get_match(name), "a")
    clock.advance_time(timedelta(minutes=60))

    await run_jobs()

    assert (await tournament.get_draw())["summary"]["minutesBehind"] == 20


async def test_loser_referees_the_next_match_on_its_court(tournament):
    assert (await tournament.get_match("QF 3"))["refereeName"] == "Loser of QF 1"

    await tournament.play_match("QF 1")

    assert (await tournament.get_match("QF 3"))["refereeName"] == "P8"


async def test_match_is_self_officiated_when_no_entry_is_free(create_tournament):
    tournament = await create_tournament(4)

    assert (await tournament.get_match("SF 1"))["refereeName"] is None


async def test_delay_moves_every_unstarted_match(tournament):
    before = await get_slots(tournament)

    await tournament.organizer.post_json(f"{tournament.path}/schedule/delay", {"minutes": 30})

    assert await get_slots(tournament) == [(court_number, minutes + 30) for court_number, minutes in before]


async def test_more_courts_replan_the_unstarted_matches(tournament):
    await tournament.organizer.put_json(f"{tournament.path}/schedule/courts", {"courtCount": 4})

    assert [minutes for _, minutes in await get_slots(tournament)] == [0, 0, 0, 0, 45, 45, 90]


async def test_moved_match_takes_its_slot_and_displaces_the_one_there(tournament):
    match = await tournament.get_match("QF 4")
    body = {"courtNumber": 1, "startAt": tournament.event.start_at.isoformat()}

    await tournament.organizer.put_json(f"/api/matches/{match['id']}/slot", body)

    assert (await get_slots(tournament))[:4] == [(1, 45), (2, 0), (1, 90), (1, 0)]


async def test_move_refuses_a_court_that_the_event_lacks(tournament):
    match = await tournament.get_match("QF 1")

    response = await tournament.organizer.put(f"/api/matches/{match['id']}/slot", json={"courtNumber": 3})

    assert get_error(response) == (422, "court_out_of_range")


async def test_players_and_referee_are_notified_once_when_their_match_is_next(
    create_tournament, clock, run_jobs, sign_in
):
    tournament = await create_tournament(4, EventFormat.POOL_PLAY)
    for delay in (timedelta(days=7, minutes=-30), timedelta(minutes=10)):
        clock.advance_time(delay)
        await run_jobs()

    titles = [await list_titles(await sign_in(user)) for user in tournament.users]

    assert titles == [
        ["You play next on Court 1"],
        ["You ref next on Court 1"],
        ["You play next on Court 1"],
        [],
    ]


async def test_up_next_counts_the_matches_ahead(create_tournament, clock, sign_in):
    tournament = await create_tournament(4, EventFormat.POOL_PLAY, start_at=clock.get_time())

    item = (await (await sign_in(tournament.users[3])).get_json("/api/me/up-next"))["item"]

    assert (item["role"], item["opponentName"], item["matchesAheadCount"]) == ("player", "P2", 1)


async def test_up_next_is_empty_until_the_day_before(create_tournament, sign_in):
    tournament = await create_tournament(2)

    assert await (await sign_in(tournament.users[0])).get_json("/api/me/up-next") == {"item": None}


async def test_league_matches_keep_their_local_time_across_daylight_saving(league):
    assert await get_dates(league) == ["03-08T15:00", "03-15T14:00", "03-22T14:00"]


async def test_skipped_date_moves_the_rest_of_the_season(league):
    await league.organizer.post_json(f"{league.path}/dates/1/skip")

    assert await get_dates(league) == ["03-08T15:00", "03-22T14:00", "03-29T14:00"]


async def test_postponed_date_moves_only_its_matches(league):
    await league.organizer.post_json(f"{league.path}/dates/0/postpone", {"startAt": "2027-03-17T23:00:00Z"})

    assert await get_dates(league) == ["03-17T23:00", "03-15T14:00", "03-22T14:00"]


async def test_date_with_a_score_cannot_be_skipped(league):
    await league.play_match("Match 1")

    assert get_error(await league.organizer.post(f"{league.path}/dates/0/skip")) == (
        409,
        "date_already_played",
    )


async def test_unscored_league_match_does_not_delay_the_next_date(league, clock, run_jobs):
    clock.advance_time(timedelta(days=14, hours=-1))

    await run_jobs()

    assert await get_dates(league) == ["03-08T15:00", "03-15T14:00", "03-22T14:00"]


async def test_delay_in_a_league_affects_only_the_current_date(league):
    await league.organizer.post_json(f"{league.path}/schedule/delay", {"minutes": 30})

    assert await get_dates(league) == ["03-08T15:30", "03-15T14:00", "03-22T14:00"]
