from collections import Counter
from itertools import combinations

import pytest
from hypothesis import given
from hypothesis import strategies as st

from cutshot.rules.pools import (
    format_pool_name,
    generate_league_pairings,
    generate_pool_pairings,
    split_into_pools,
)
from tests.rules.support import seeded_settings

ROUND_ROBIN_SIZES = range(3, 33)


def test_split_into_pools_snakes_the_seeds():
    assert split_into_pools(range(1, 13), 4) == [[1, 6, 7, 12], [2, 5, 8, 11], [3, 4, 9, 10]]


@seeded_settings
@given(st.integers(3, 256), st.integers(3, 6))
def test_pool_sizes_are_within_limits_and_differ_by_at_most_one(entry_count, preferred_size):
    sizes = [len(pool) for pool in split_into_pools(range(entry_count), preferred_size)]

    assert 3 <= min(sizes) <= max(sizes) <= min(6, min(sizes) + 1)


def test_format_pool_name_continues_past_z():
    assert [format_pool_name(index) for index in (0, 25, 26)] == ["Pool A", "Pool Z", "Pool AA"]


def test_pool_of_four_has_the_customary_order():
    order = [(*pairing.seeds, pairing.referee_seed) for pairing in generate_pool_pairings(4, 1)]

    assert order == [(1, 3, 2), (2, 4, 1), (1, 4, 3), (2, 3, 1), (3, 4, 2), (1, 2, 4)]


def test_round_robin_of_five_has_five_rounds_with_one_bye_each():
    pairings = generate_pool_pairings(5, 2)

    bye_seeds = [
        {1, 2, 3, 4, 5}
        - {seed for pairing in pairings if pairing.round_number == n for seed in pairing.seeds}
        for n in range(1, 6)
    ]
    assert sorted(map(sorted, bye_seeds)) == [[1], [2], [3], [4], [5]]


def test_every_two_entries_meet_once():
    for size in ROUND_ROBIN_SIZES:
        pairs = sorted(pairing.seeds for pairing in generate_pool_pairings(size, 4))

        assert pairs == list(combinations(range(1, size + 1), 2))


def test_top_two_seeds_meet_last():
    assert {generate_pool_pairings(size, 4)[-1].seeds for size in ROUND_ROBIN_SIZES} == {(1, 2)}


@pytest.mark.parametrize("court_count", [1, 2, 3, 4, 8, 16])
def test_referee_duty_counts_differ_by_at_most_one(court_count):
    for size in ROUND_ROBIN_SIZES:
        duty_counts = Counter(pairing.referee_seed for pairing in generate_pool_pairings(size, court_count))

        counts = [duty_counts[seed] for seed in range(1, size + 1)]
        assert max(counts) - min(counts) <= 1


def test_no_entry_referees_its_own_match():
    pairings = [pairing for size in ROUND_ROBIN_SIZES for pairing in generate_pool_pairings(size, 4)]

    assert all(pairing.referee_seed not in (None, *pairing.seeds) for pairing in pairings)


def test_league_gives_each_entry_its_matches_per_date():
    pairings = generate_league_pairings(6, court_count=2, date_count=8, matches_per_date=2)

    match_counts = Counter((pairing.date_index, seed) for pairing in pairings for seed in pairing.seeds)
    assert list(match_counts.values()) == [2] * 6 * 8


def test_league_byes_rotate():
    pairings = generate_league_pairings(5, court_count=2, date_count=10, matches_per_date=1)

    assert list(Counter(seed for pairing in pairings for seed in pairing.seeds).values()) == [8] * 5


def test_league_entry_does_not_referee_on_its_bye():
    pairings = generate_league_pairings(3, court_count=1, date_count=3, matches_per_date=1)

    assert [pairing.referee_seed for pairing in pairings] == [None] * 3
