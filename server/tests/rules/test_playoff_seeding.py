from uuid import UUID

from hypothesis import example, given
from hypothesis import strategies as st

from cutshot.rules.brackets import get_seed_pairs
from cutshot.rules.playoff_seeding import Qualifier, rank_qualifiers, separate_pools
from cutshot.rules.standings import Standing
from tests.rules.support import create_entry_ids, seeded_settings


@st.composite
def generate_qualifiers(draw, counts_per_pool):
    pool_indexes = range(draw(st.integers(2, 16)))
    return [
        Qualifier(UUID(int=pool_rank * 100 + pool_index), pool_index, pool_rank)
        for pool_rank in range(1, draw(counts_per_pool) + 1)
        for pool_index in draw(st.permutations(pool_indexes))
    ]


def test_rank_qualifiers_orders_by_pool_rank_then_record():
    ids = create_entry_ids(4)
    pools = [
        [Standing(ids[0], 1, wins=1, sets_won=2, sets_lost=1), Standing(ids[3], 2, losses=1, sets_won=1)],
        [Standing(ids[1], 1, wins=1, sets_won=2), Standing(ids[2], 2, losses=1, sets_lost=2)],
    ]

    assert [qualifier.entry_id.int for qualifier in rank_qualifiers(pools, ids)] == [2, 1, 4, 3]


@seeded_settings
@given(generate_qualifiers(st.integers(2, 4)))
@example([Qualifier(UUID(int=index), index % 3, index // 3 + 1) for index in range(6)])
def test_no_first_round_match_is_within_one_pool(qualifiers):
    seeded = separate_pools(qualifiers)

    pairs = [(a, b) for a, b in get_seed_pairs(len(seeded)) if b <= len(seeded)]
    assert all(seeded[a - 1].pool_index != seeded[b - 1].pool_index for a, b in pairs)


@seeded_settings
@given(generate_qualifiers(st.just(2)))
def test_two_qualifiers_of_a_pool_are_in_opposite_halves(qualifiers):
    seeded = separate_pools(qualifiers)

    pairs = get_seed_pairs(len(seeded))
    top_seeds = [seed for pair in pairs[: len(pairs) // 2] for seed in pair if seed <= len(seeded)]
    assert len({seeded[seed - 1].pool_index for seed in top_seeds}) == len(top_seeds)


@seeded_settings
@given(generate_qualifiers(st.integers(1, 4)))
def test_swaps_stay_within_a_pool_rank(qualifiers):
    assert [q.pool_rank for q in separate_pools(qualifiers)] == [q.pool_rank for q in qualifiers]
