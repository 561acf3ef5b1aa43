"""Final ranks. Entries of one tier share a rank, and the next rank skips past them: 1, 2, 3, 3, 5."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from uuid import UUID

from cutshot.rules.advancement import Resolution, ResolutionState
from cutshot.rules.brackets import Bracket, Section


def get_bracket_tiers(bracket: Bracket, resolutions: Mapping[int, Resolution]) -> list[list[UUID]]:
    """Group the entries by how far they went, best first. Those still in contention form the first tier."""
    contention_level = bracket[-1].elimination_level + 1
    level_by_entry: dict[UUID, int] = {}
    for match in bracket:
        resolution = resolutions[match.number]
        for entry_id in filter(None, resolution.entry_ids):
            is_winner = entry_id == resolution.winner
            if match.section is Section.THIRD_PLACE:
                level_by_entry[entry_id] = match.elimination_level + int(is_winner)
            elif is_winner or resolution.state is ResolutionState.OPEN:
                level_by_entry[entry_id] = contention_level
            else:
                level_by_entry[entry_id] = match.elimination_level
    entries_by_level: defaultdict[int, list[UUID]] = defaultdict(list)
    for entry_id, level in level_by_entry.items():
        entries_by_level[level].append(entry_id)
    return [entries_by_level[level] for level in sorted(entries_by_level, reverse=True)]


def get_pool_tiers(ranked_pools: Sequence[Sequence[UUID]]) -> list[list[UUID]]:
    """Group the entries by their rank in their pool."""
    tier_count = max(map(len, ranked_pools), default=0)
    return [[pool[index] for pool in ranked_pools if index < len(pool)] for index in range(tier_count)]


def assign_ranks(tiers: Iterable[Iterable[UUID]]) -> dict[UUID, int]:
    """Rank each entry by the first tier that contains it."""
    ranks: dict[UUID, int] = {}
    for tier in tiers:
        rank = len(ranks) + 1
        for entry_id in tier:
            ranks.setdefault(entry_id, rank)
    return ranks
