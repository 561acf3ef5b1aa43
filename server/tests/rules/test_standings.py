from uuid import UUID

from cutshot.rules.formats import TiebreakPreset
from cutshot.rules.scoring import Outcome, SetScore, Side
from cutshot.rules.standings import Criterion, PoolResult, compute_standings
from tests.rules.support import create_entry_ids

THREE_SETS = [(21, 15), (15, 21), (15, 10)]


def create_win(winner_seed, loser_seed, sets=((21, 15), (21, 15)), outcome=Outcome.PLAYED, winner=Side.A):
    scores = [SetScore(*score) for score in sets]
    return PoolResult(UUID(int=winner_seed), UUID(int=loser_seed), outcome, winner, scores, 2)


def rank_entries(entry_count, results, preset=TiebreakPreset.USAV, **options):
    """Return (seed, criterion that puts it above the next entry), best first."""
    standings = compute_standings(create_entry_ids(entry_count), results, preset, **options)
    return [(standing.seed, standing.tiebreak and standing.tiebreak.criterion) for standing in standings]


def test_no_result_gives_seed_order():
    assert rank_entries(3, []) == [(1, Criterion.SEED), (2, Criterion.SEED), (3, None)]


def test_set_percentage_separates_unbeaten_entries_that_have_not_met():
    results = [create_win(1, 3), create_win(1, 4, THREE_SETS), create_win(2, 3), create_win(2, 4)]

    assert rank_entries(4, results)[:2] == [(2, Criterion.SET_PERCENTAGE), (1, None)]


def test_head_to_head_precedes_set_percentage_for_two_entries():
    results = [create_win(2, 1, THREE_SETS), create_win(1, 3), create_win(4, 2)]

    assert rank_entries(4, results)[1:3] == [(2, Criterion.HEAD_TO_HEAD), (1, None)]


def test_level_head_to_head_falls_to_set_percentage():
    assert rank_entries(2, [create_win(1, 2, THREE_SETS), create_win(2, 1)])[0] == (
        2,
        Criterion.SET_PERCENTAGE,
    )


def test_entry_that_beat_all_other_tied_entries_is_first():
    results = [
        *[create_win(3, 1, THREE_SETS), create_win(3, 2, THREE_SETS), create_win(4, 3), create_win(4, 3)],
        *[create_win(1, 5), create_win(2, 5)],
    ]

    assert rank_entries(5, results)[1] == (3, Criterion.SWEEP)


def test_head_to_head_decides_once_set_percentage_leaves_two_equal():
    results = [
        *[create_win(3, 2), create_win(2, 1), create_win(1, 3)],
        *[create_win(1, 4, THREE_SETS), create_win(2, 4, [(21, 0), (21, 0)]), create_win(3, 4)],
    ]

    assert rank_entries(4, results)[:2] == [(3, Criterion.HEAD_TO_HEAD), (2, Criterion.SET_PERCENTAGE)]


def test_point_percentage_breaks_a_three_way_cycle():
    results = [create_win(1, 2), create_win(2, 3), create_win(3, 1, [(21, 5), (21, 5)])]

    assert rank_entries(3, results)[0] == (3, Criterion.POINT_PERCENTAGE)


def test_forfeit_counts_straight_sets_and_no_points():
    results = [create_win(1, 2, [], Outcome.FORFEIT)]

    winner = compute_standings(create_entry_ids(2), results, TiebreakPreset.USAV)[0]

    assert (winner.wins, winner.sets_won, winner.points_won) == (1, 2, 0)


def test_usav_leaves_out_sets_and_points_against_a_withdrawn_entry():
    winner = compute_standings(
        create_entry_ids(2), [create_win(1, 2)], TiebreakPreset.USAV, withdrawn_ids={UUID(int=2)}
    )[0]

    assert (winner.wins, winner.sets_won, winner.points_won) == (1, 0, 0)


def test_fivb_gives_a_forfeit_fewer_match_points_than_a_loss():
    results = [create_win(1, 2, [], Outcome.FORFEIT), create_win(1, 3)]

    standings = compute_standings(create_entry_ids(3), results, TiebreakPreset.FIVB_BEACH)

    assert [(standing.seed, standing.match_points) for standing in standings] == [(1, 4), (3, 1), (2, 0)]


def test_fivb_uses_point_ratio_before_head_to_head_for_two_entries():
    results = [create_win(1, 2), create_win(2, 3, [(21, 0), (21, 0)]), create_win(4, 1)]

    assert rank_entries(4, results, TiebreakPreset.FIVB_BEACH)[0] == (2, Criterion.POINT_RATIO)


def test_fivb_uses_only_the_matches_among_three_tied_entries():
    results = [
        *[create_win(1, 2), create_win(2, 3), create_win(3, 1, [(21, 13), (21, 13)])],
        *[create_win(1, 4, [(21, 0), (21, 0)]), create_win(2, 4), create_win(3, 4)],
    ]

    assert rank_entries(4, results, TiebreakPreset.FIVB_BEACH)[0] == (3, Criterion.TIED_POINT_RATIO)


def test_fixed_sets_rank_by_set_percentage():
    results = [create_win(1, 3, [(21, 15), (15, 21), (21, 15)]), create_win(2, 3, [(21, 19)] * 3)]

    assert rank_entries(3, results, plays_all_sets=True) == [(2, None), (1, None), (3, None)]
