"""Seeding of the brackets that follow pool play."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from cutshot.rules.brackets import get_seed_pairs
from cutshot.rules.formats import MAX_ENTRY_COUNT
from cutshot.rules.standings import Standing


class Qualifier(NamedTuple):
    entry_id: UUID
    pool_index: int
    pool_rank: int


def count_gold_entries(pool_sizes: Sequence[int], count_per_pool: int) -> int:
    return max(2, sum(min(size, count_per_pool) for size in pool_sizes))


def rank_qualifiers(pools: Sequence[Sequence[Standing]], seeded_ids: Sequence[UUID]) -> list[Qualifier]:
    """Order the entries by pool rank, then win, set and point percentage, then as in `seeded_ids`."""
    seed_by_id = {entry_id: seed for seed, entry_id in enumerate(seeded_ids)}
    rows = [
        (Qualifier(standing.entry_id, pool_index, pool_rank), standing)
        for pool_index, standings in enumerate(pools)
        for pool_rank, standing in enumerate(standings, start=1)
    ]
    rows.sort(
        key=lambda row: (
            row[0].pool_rank,
            -row[1].win_share,
            -row[1].set_share,
            -row[1].point_share,
            seed_by_id[row[0].entry_id],
        )
    )
    return [qualifier for qualifier, _ in rows]


def separate_pools(qualifiers: Sequence[Qualifier]) -> list[Qualifier]:
    """Swap seeds of equal pool rank, nearest seeds first, while that delays meetings within a pool."""
    seeded = list(qualifiers)
    seeds_in_line_order = [seed for pair in get_seed_pairs(len(seeded)) for seed in pair]
    line_by_index = {seed - 1: line for line, seed in enumerate(seeds_in_line_order)}
    round_count = len(seeds_in_line_order).bit_length() - 1
    # One meeting in a round outweighs any number of meetings in later rounds.
    weight_by_round = [MAX_ENTRY_COUNT ** (2 * (round_count - number)) for number in range(round_count + 1)]
    indexes_by_pool: defaultdict[int, set[int]] = defaultdict(set)
    for index, qualifier in enumerate(seeded):
        indexes_by_pool[qualifier.pool_index].add(index)

    def compute_move_cost(from_index: int, to_index: int) -> int:
        # Two bracket lines meet in the round given by their highest differing bit.
        return sum(
            weight_by_round[(line_by_index[to_index] ^ line_by_index[other_index]).bit_length()]
            - weight_by_round[(line_by_index[from_index] ^ line_by_index[other_index]).bit_length()]
            for other_index in indexes_by_pool[seeded[from_index].pool_index] - {from_index}
        )

    # The best pool rank keeps its seeds, and with them the byes that it earned.
    swaps = [
        (index, index + distance)
        for distance in range(1, len(indexes_by_pool))
        for index in reversed(range(len(seeded) - distance))
        if seeded[0].pool_rank != seeded[index].pool_rank == seeded[index + distance].pool_rank
    ]
    has_improved = True
    while has_improved:
        has_improved = False
        for first, second in swaps:
            if compute_move_cost(first, second) + compute_move_cost(second, first) < 0:
                indexes_by_pool[seeded[first].pool_index] ^= {first, second}
                indexes_by_pool[seeded[second].pool_index] ^= {first, second}
                seeded[first], seeded[second] = seeded[second], seeded[first]
                has_improved = True
    return seeded
