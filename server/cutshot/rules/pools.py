"""Pools, round robins and league seasons. An entry is identified by its 1-based seed within its pool."""

import math
from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple, TypeVar

from cutshot.rules.formats import MIN_POOL_SIZE

T = TypeVar("T")

ENTRIES_PER_REFEREED_MATCH = 3

# The customary playing orders, as (seed, seed, referee).
_PLAYING_ORDERS = {
    3: [(1, 3, 2), (2, 3, 1), (1, 2, 3)],
    4: [(1, 3, 2), (2, 4, 1), (1, 4, 3), (2, 3, 1), (3, 4, 2), (1, 2, 4)],
    5: [
        *[(2, 5, 3), (1, 4, 2), (3, 5, 1), (2, 4, 5), (1, 3, 4)],
        *[(4, 5, 1), (2, 3, 4), (1, 5, 2), (3, 4, 5), (1, 2, 3)],
    ],
    6: [
        *[(3, 5, 1), (4, 6, 2), (1, 5, 3), (2, 6, 4), (1, 3, 5), (2, 4, 6), (3, 6, 1), (4, 5, 2)],
        *[(1, 6, 3), (2, 5, 4), (1, 4, 6), (2, 3, 5), (3, 4, 1), (5, 6, 2), (1, 2, 3)],
    ],
}


class Pairing(NamedTuple):
    round_number: int
    seed_a: int
    seed_b: int
    referee_seed: int | None = None
    date_index: int = 0

    @property
    def seeds(self) -> tuple[int, int]:
        return self.seed_a, self.seed_b


def split_into_pools(seeded_entries: Sequence[T], preferred_size: int) -> list[list[T]]:
    """Snake-seed the entries. Pools exceed `preferred_size` only to avoid one below MIN_POOL_SIZE."""
    entry_count = len(seeded_entries)
    pool_count = max(1, min(math.ceil(entry_count / preferred_size), entry_count // MIN_POOL_SIZE))
    pools: list[list[T]] = [[] for _ in range(pool_count)]
    for index, entry in enumerate(seeded_entries):
        row_index, column_index = divmod(index, pool_count)
        pools[pool_count - 1 - column_index if row_index % 2 else column_index].append(entry)
    return pools


def format_pool_name(pool_index: int) -> str:
    cycle_index, letter_index = divmod(pool_index, 26)
    return f"Pool {chr(ord('A') + letter_index) * (cycle_index + 1)}"


def generate_rounds(entry_count: int) -> list[list[tuple[int, int]]]:
    """Pair every two seeds once by the circle method, with 1-2 last. An odd count has one bye per round."""
    rotating_seeds = list(range(2, entry_count + entry_count % 2 + 1))
    rounds = []
    for _ in range(len(rotating_seeds)):
        circle = [1, *rotating_seeds]
        pairs = [sorted((circle[index], circle[-1 - index])) for index in reversed(range(len(circle) // 2))]
        rounds.append([(low, high) for low, high in pairs if high <= entry_count])
        rotating_seeds = [rotating_seeds[-1], *rotating_seeds[:-1]]
    return rounds


def _assign_referees(
    pairings: Sequence[Pairing], court_count: int, duty_counts: Counter[int]
) -> list[Pairing]:
    """Pick referees among the entries in `pairings`, so that matches can run on parallel courts."""
    seeds = sorted({seed for pairing in pairings for seed in pairing.seeds})
    batch_size = max(1, min(court_count, len(seeds) // ENTRIES_PER_REFEREED_MATCH))
    assigned = []
    for start_index in range(0, len(pairings), batch_size):
        batch = pairings[start_index : start_index + batch_size]
        busy_seeds = {seed for pairing in batch for seed in pairing.seeds}
        for pairing in batch:
            free_seeds = [seed for seed in seeds if seed not in busy_seeds]
            referee_seed = min(free_seeds, key=duty_counts.__getitem__, default=None)
            if referee_seed:
                busy_seeds.add(referee_seed)
                duty_counts[referee_seed] += 1
            assigned.append(pairing._replace(referee_seed=referee_seed))
    return assigned


def _balance_referees(pairings: list[Pairing], entry_count: int, duty_counts: Counter[int]) -> list[Pairing]:
    """Move duties, latest match first, to entries that have at least 2 fewer."""
    balanced = []
    for pairing in reversed(pairings):
        candidates = (seed for seed in range(1, entry_count + 1) if seed not in pairing.seeds)
        substitute_seed = min(candidates, key=duty_counts.__getitem__, default=None)
        referee_seed = pairing.referee_seed
        if referee_seed and substitute_seed and duty_counts[referee_seed] - duty_counts[substitute_seed] > 1:
            duty_counts.update({referee_seed: -1, substitute_seed: 1})
            referee_seed = substitute_seed
        balanced.append(pairing._replace(referee_seed=referee_seed))
    return balanced[::-1]


def generate_pool_pairings(entry_count: int, court_count: int) -> list[Pairing]:
    """Return a single round robin in playing order."""
    if entry_count in _PLAYING_ORDERS:
        matches_per_round = min(2, entry_count // 2)
        return [
            Pairing(index // matches_per_round + 1, *seeds)
            for index, seeds in enumerate(_PLAYING_ORDERS[entry_count])
        ]
    pairings = [
        Pairing(round_number, *pair)
        for round_number, pairs in enumerate(generate_rounds(entry_count), start=1)
        for pair in pairs
    ]
    duty_counts: Counter[int] = Counter()
    return _balance_referees(_assign_referees(pairings, court_count, duty_counts), entry_count, duty_counts)


def generate_league_pairings(
    entry_count: int, court_count: int, date_count: int, matches_per_date: int
) -> list[Pairing]:
    """Repeat the round-robin rounds over the dates. An entry referees only on a date when it plays."""
    rounds = generate_rounds(entry_count)
    duty_counts: Counter[int] = Counter()
    pairings = []
    for date_index in range(date_count):
        date_pairings = [
            Pairing(round_index + 1, *pair, date_index=date_index)
            for round_index in range(date_index * matches_per_date, (date_index + 1) * matches_per_date)
            for pair in rounds[round_index % len(rounds)]
        ]
        pairings += _assign_referees(date_pairings, court_count, duty_counts)
    return pairings
