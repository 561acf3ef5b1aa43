from datetime import timedelta

import pytest

from cutshot.rules.formats import EventFormat
from tests.factories.matches import B_WINS, get_names
from tests.support import get_error


@pytest.fixture
async def finished(create_tournament):
    tournament = await create_tournament(4)
    await tournament.play_ready_matches()
    return tournament


async def get_final_ranks(tournament):
    return [entry["finalRank"] for entry in (await tournament.get_draw())["entries"]]


async def test_correction_puts_the_new_winner_in_the_final(create_tournament):
    tournament = await create_tournament(4)
    await tournament.play_match("SF 1")

    await tournament.play_match("SF 1", B_WINS)

    assert (await tournament.get_match("Final"))["sideA"]["seed"] == 4


async def test_correction_lists_the_begun_matches_that_it_would_reset(finished):
    before = await finished.get_draw()

    response = await finished.submit_result(await finished.get_match("SF 1"), sets=B_WINS)

    assert get_error(response) == (409, "reset_confirmation_required")
    assert [item["description"] for item in response.json()["details"]["matches"]] == ["P1 vs P2"]
    assert await finished.get_draw() == before


async def test_confirmed_correction_resets_the_later_match_and_its_ratings(finished):
    await finished.play_match("SF 1", B_WINS, confirmsReset=True)

    final = await finished.get_match("Final")
    assert (final["status"], final["sets"], get_names(final)) == ("scheduled", [], ("P4", "P2"))
    assert await finished.get_ratings() == [1480, 1520, 1480, 1520]


async def test_correction_that_keeps_the_winner_resets_nothing(finished):
    await finished.play_match("SF 1", [{"a": 21, "b": 3}, {"a": 21, "b": 4}])

    assert (await finished.get_match("Final"))["status"] == "final"


async def test_correction_replays_the_later_ratings(create_tournament):
    tournament = await create_tournament(3, EventFormat.ROUND_ROBIN)
    await tournament.play_match("Match 3")
    await tournament.play_match("Match 1")

    await tournament.play_match("Match 3", B_WINS)

    assert await tournament.get_ratings() == [1501, 1520, 1479]


async def test_correction_is_logged_with_its_actor(finished, organizer):
    match = await finished.play_match("Final", B_WINS)

    changes = (await organizer.get_json(f"/api/matches/{match['id']}"))["changes"]

    assert [(change["description"], change["actorName"]) for change in changes] == [
        ("Corrected: P2 won 21–15, 21–15", organizer.user.display_name),
        ("Final: P1 won 21–15, 21–15", organizer.user.display_name),
    ]


async def test_player_cannot_change_a_final(create_tournament, sign_in):
    tournament = await create_tournament(2, options={"allows_player_scoring": True})
    match = await tournament.play_match("Final")

    response = await tournament.submit_result(match, await sign_in(tournament.users[1]), sets=B_WINS)

    assert get_error(response) == (409, "match_already_final")


async def test_event_completes_with_final_ranks_24_hours_after_its_last_final(finished, clock, run_jobs):
    clock.advance_time(timedelta(hours=24))

    await run_jobs()

    assert await get_final_ranks(finished) == [1, 2, 3, 3]


async def test_reset_match_cancels_the_automatic_completion(finished, clock, run_jobs):
    await finished.play_match("SF 1", B_WINS, confirmsReset=True)
    clock.advance_time(timedelta(hours=24))

    await run_jobs()

    assert (await finished.organizer.get_json(finished.path))["status"] == "in_progress"


async def test_early_completion_voids_unplayed_matches_and_shares_the_top_rank(create_tournament, clock):
    tournament = await create_tournament(4)
    clock.advance_time(timedelta(days=7))
    await tournament.play_match("SF 1")

    await tournament.organizer.post_json(f"{tournament.path}/complete")

    assert [match["status"] for match in (await tournament.get_draw())["matches"]] == [
        "final",
        "void",
        "void",
    ]
    assert await get_final_ranks(tournament) == [1, 1, 1, 4]


async def test_correction_after_completion_updates_the_final_ranks(finished, clock):
    clock.advance_time(timedelta(days=7))
    await finished.organizer.post_json(f"{finished.path}/complete")

    await finished.play_match("Final", B_WINS)

    assert await get_final_ranks(finished) == [2, 1, 3, 3]
