from random import Random
from uuid import UUID

from hypothesis import example, given
from hypothesis import strategies as st

from cutshot.rules.advancement import ResolutionState, Vacancy, resolve_bracket
from cutshot.rules.brackets import generate_single_elimination, get_seed_pairs
from cutshot.rules.scoring import Side
from tests.rules.support import (
    create_entry_ids,
    create_result,
    entry_counts,
    get_decided_matches,
    get_ranks_by_seed,
    play_bracket,
    seeded_settings,
)


def generate_bracket(entry_count, has_third_place_match=False):
    return generate_single_elimination(entry_count, has_third_place_match=has_third_place_match)


@seeded_settings
@given(entry_counts)
def test_byes_go_to_the_top_seeds(entry_count):
    pairs = get_seed_pairs(entry_count)

    bye_seeds = sorted(seed for seed, opponent_seed in pairs if opponent_seed > entry_count)
    assert bye_seeds == list(range(1, 2 * len(pairs) - entry_count + 1))


@seeded_settings
@given(entry_counts)
def test_each_round_pairs_the_best_seed_with_the_worst_when_favorites_win(entry_count):
    bracket = generate_bracket(entry_count)
    resolutions = play_bracket(bracket, entry_count)

    for match in bracket:
        if all(entry_ids := resolutions[match.number].entry_ids):
            line_count = 2 ** (bracket[-1].round_number - match.round_number + 1)
            assert sum(entry_id.int for entry_id in entry_ids) == line_count + 1


@seeded_settings
@given(entry_counts, st.booleans(), st.randoms(use_true_random=True))
@example(256, True, Random(0))
def test_match_count_is_one_per_eliminated_entry(entry_count, has_third_place_match, random):
    bracket = generate_bracket(entry_count, has_third_place_match)

    resolutions = play_bracket(bracket, entry_count, lambda *_: random.choice(list(Side)))

    third_place_count = int(has_third_place_match and entry_count >= 4)
    assert len(get_decided_matches(resolutions)) == entry_count - 1 + third_place_count


def test_semifinal_opponent_is_undecided_rather_than_a_bye():
    semifinal = resolve_bracket(generate_bracket(6), create_entry_ids(6), {})[5]

    assert semifinal.state is ResolutionState.OPEN
    assert (semifinal.occupant_a, semifinal.occupant_b) == (UUID(int=1), Vacancy.UNDECIDED)


def test_entries_eliminated_in_one_round_share_a_rank():
    bracket = generate_bracket(9)

    assert get_ranks_by_seed(bracket, play_bracket(bracket, 9)) == [1, 2, 3, 3, 5, 5, 5, 5, 9]


def test_third_place_match_separates_the_semifinal_losers():
    bracket = generate_bracket(8, has_third_place_match=True)

    assert get_ranks_by_seed(bracket, play_bracket(bracket, 8)) == [1, 2, 3, 4, 5, 5, 5, 5]


def test_final_stays_open_after_the_third_place_match():
    bracket = generate_bracket(4, has_third_place_match=True)
    results = {1: create_result(1, 4, Side.A), 2: create_result(2, 3, Side.A), 3: create_result(4, 3, Side.B)}

    assert resolve_bracket(bracket, create_entry_ids(4), results)[4].state is ResolutionState.OPEN


def test_entries_in_contention_share_a_rank():
    bracket = generate_bracket(4)
    resolutions = resolve_bracket(bracket, create_entry_ids(4), {1: create_result(1, 4, Side.A)})

    assert get_ranks_by_seed(bracket, resolutions) == [1, 1, 1, 4]


def test_corrected_winner_replaces_the_finalist_and_reopens_the_final():
    results = {1: create_result(1, 4, Side.B), 2: create_result(2, 3, Side.A), 3: create_result(1, 2, Side.A)}

    final = resolve_bracket(generate_bracket(4), create_entry_ids(4), results)[3]

    assert (final.state, final.occupant_a) == (ResolutionState.OPEN, UUID(int=4))


def test_double_forfeit_gives_the_next_opponent_a_bye():
    results = {1: create_result(1, 4, None), 2: create_result(2, 3, Side.A)}

    final = resolve_bracket(generate_bracket(4), create_entry_ids(4), results)[3]

    assert (final.state, final.winner) == (ResolutionState.BYE, UUID(int=2))


def test_withdrawn_entry_loses_by_walkover():
    semifinal = resolve_bracket(generate_bracket(4), create_entry_ids(4), {}, {UUID(int=1)})[1]

    assert (semifinal.state, semifinal.winner) == (ResolutionState.WALKOVER, UUID(int=4))
