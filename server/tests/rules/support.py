"""Helpers of the rules tests. An entry's id is its seed as a UUID."""

from collections.abc import Callable
from uuid import UUID

from hypothesis import settings
from hypothesis import strategies as st

from cutshot.rules.advancement import BracketResult, Resolution, ResolutionState, resolve_bracket
from cutshot.rules.brackets import Bracket
from cutshot.rules.final_ranks import assign_ranks, get_bracket_tiers
from cutshot.rules.scoring import Side

seeded_settings = settings(derandomize=True, deadline=None, max_examples=25, database=None)
entry_counts = st.integers(2, 33) | st.integers(2, 256)


def create_entry_ids(entry_count: int) -> list[UUID]:
    return [UUID(int=seed) for seed in range(1, entry_count + 1)]


def create_result(seed_a: int, seed_b: int, winner: Side | None) -> BracketResult:
    return BracketResult(UUID(int=seed_a), UUID(int=seed_b), winner)


def pick_better_seed(entry_a: UUID, entry_b: UUID) -> Side:
    return Side.A if entry_a < entry_b else Side.B


def play_bracket(
    bracket: Bracket,
    entry_count: int,
    pick_winner: Callable[[UUID, UUID], Side | None] = pick_better_seed,
    results: dict[int, BracketResult] | None = None,
) -> dict[int, Resolution]:
    """Play every match that `results` leaves open."""
    results = dict(results or {})
    while True:
        resolutions = resolve_bracket(bracket, create_entry_ids(entry_count), results)
        new_results = {
            number: BracketResult(*resolution.entry_ids, pick_winner(*resolution.entry_ids))
            for number, resolution in resolutions.items()
            if resolution.state is ResolutionState.OPEN and all(resolution.entry_ids)
        }
        if not new_results:
            return resolutions
        results |= new_results


def get_decided_matches(resolutions: dict[int, Resolution]) -> list[Resolution]:
    return [resolution for resolution in resolutions.values() if resolution.state is ResolutionState.DECIDED]


def get_ranks_by_seed(bracket: Bracket, resolutions: dict[int, Resolution]) -> list[int]:
    ranks = assign_ranks(get_bracket_tiers(bracket, resolutions))
    return [ranks[entry_id] for entry_id in sorted(ranks)]
