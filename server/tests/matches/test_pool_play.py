from datetime import timedelta

import pytest

from cutshot.rules.formats import EventFormat
from tests.factories.matches import B_WINS, get_names
from tests.support import get_error


@pytest.fixture
async def tournament(create_tournament):
    """Pool A has seeds 1, 4 and 5; pool B has 2, 3 and 6."""
    return await create_tournament(
        6, EventFormat.POOL_PLAY, options={"pool_size": 3, "has_silver_bracket": True}
    )


@pytest.fixture
async def seeded(tournament):
    await tournament.play_ready_matches()
    await tournament.organizer.put_json(f"{tournament.path}/draw/playoff", {})
    return tournament


def get_pool_names(draw):
    return [[row["name"] for row in pool["standings"]] for pool in draw["pools"]]


async def update_pools(tournament, *seed_lists):
    pools = [[tournament.registration_ids[seed - 1] for seed in seeds] for seeds in seed_lists]
    return await tournament.organizer.put(f"{tournament.path}/draw/pools", json={"pools": pools})


async def test_standings_explain_a_tie(create_tournament):
    tournament = await create_tournament(4, EventFormat.POOL_PLAY)
    await tournament.play_match("Match 1", [{"a": 21, "b": 9}, {"a": 9, "b": 21}, {"a": 15, "b": 9}])
    await tournament.play_match("Match 2")

    notes = (await tournament.get_draw())["pools"][0]["tiebreakNotes"]

    assert notes == [
        "P2 leads P1 on set percentage, 100% to 67%.",
        "P3 leads P4 on set percentage, 33% to 0%.",
    ]


async def test_update_pools_regenerates_their_matches(tournament):
    await update_pools(tournament, [1, 2, 3], [4, 5, 6])

    draw = await tournament.get_draw()
    assert get_pool_names(draw) == [["P1", "P2", "P3"], ["P4", "P5", "P6"]]
    assert get_names(draw["matches"][0]) == ("P1", "P3")


async def test_update_pools_keeps_the_scores_of_other_pools(create_tournament):
    tournament = await create_tournament(9, EventFormat.POOL_PLAY, options={"pool_size": 3})
    played = await tournament.play_match("Match 1")

    await update_pools(tournament, [1, 6, 7], [2, 3, 4], [5, 8, 9])

    assert await tournament.get_match("Match 1") == played


async def test_update_pools_refuses_a_pool_with_a_score(tournament):
    await tournament.play_match("Match 1")

    assert get_error(await update_pools(tournament, [1, 2, 3], [4, 5, 6])) == (409, "pool_has_score")


async def test_update_pools_refuses_a_pool_of_two(tournament):
    assert get_error(await update_pools(tournament, [1, 2], [3, 4, 5, 6])) == (422, "pools_invalid")


async def test_playoff_waits_for_the_pools(tournament):
    response = await tournament.organizer.put(f"{tournament.path}/draw/playoff", json={})

    assert get_error(response) == (409, "pools_unfinished")


async def test_playoff_seeding_lists_gold_and_silver_for_review(tournament):
    await tournament.play_ready_matches()

    seeding = await tournament.organizer.get_json(f"{tournament.path}/draw/playoff")

    assert [[seed["name"] for seed in seeding[stage]] for stage in ("gold", "silver")] == [
        ["P1", "P2", "P4", "P3"],
        ["P5", "P6"],
    ]


async def test_publish_playoff_uses_the_organizers_order(tournament):
    await tournament.play_ready_matches()

    await tournament.organizer.put_json(
        f"{tournament.path}/draw/playoff", {"gold": tournament.registration_ids[:4]}
    )

    assert get_names(await tournament.get_match("SF 1")) == ("P1", "P4")


async def test_silver_ranks_follow_gold_ranks(seeded, clock):
    await seeded.play_ready_matches()
    clock.advance_time(timedelta(days=7))

    await seeded.organizer.post_json(f"{seeded.path}/complete")

    assert [entry["finalRank"] for entry in (await seeded.get_draw())["entries"]] == [1, 2, 3, 3, 5, 6]


async def test_correction_that_changes_the_published_seeding_asks_first(seeded):
    response = await seeded.submit_result(await seeded.get_match("Match 3"), sets=B_WINS)

    assert get_error(response) == (409, "playoff_seeding_changed")


@pytest.mark.parametrize(
    ("playoff_action", "expected_names"), [("keep", {"P1", "P2"}), ("reseed", {"P4", "P2"})]
)
async def test_correction_keeps_or_reseeds_the_bracket(seeded, playoff_action, expected_names):
    await seeded.play_match("Match 3", B_WINS, playoffAction=playoff_action)

    sides = [
        match[side] for match in (await seeded.get_draw())["matches"][6:8] for side in ("sideA", "sideB")
    ]
    assert {side["name"] for side in sides if side["seed"] <= 2} == expected_names


async def test_split_fixed_set_match_has_no_winner_and_is_not_rated(create_tournament):
    options = {"pool_scoring": {"set_count": 2, "plays_all_sets": True}}
    tournament = await create_tournament(3, EventFormat.ROUND_ROBIN, options=options)

    match = await tournament.play_match("Match 1", [{"a": 21, "b": 9}, {"a": 9, "b": 21}])

    assert (match["winnerSide"], await tournament.get_ratings()) == (None, [None] * 3)


async def test_pending_referee_names_the_bracket_of_its_source(seeded):
    referee_name = (await seeded.get_match("Final", stage="silver"))["refereeName"]

    assert referee_name.startswith("Loser of Gold SF")
