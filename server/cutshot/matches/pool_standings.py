"""Standings of a draw's pools, and what follows from them: playoff seeding and final ranks."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from cutshot.matches.models import MatchStatus, Stage
from cutshot.matches.progression import resolve_stage
from cutshot.matches.schemas import PlayoffStatus
from cutshot.matches.state import DrawState
from cutshot.rules.final_ranks import assign_ranks, get_bracket_tiers, get_pool_tiers
from cutshot.rules.formats import EventFormat
from cutshot.rules.playoff_seeding import Qualifier, rank_qualifiers, separate_pools
from cutshot.rules.scoring import count_straight_sets
from cutshot.rules.standings import PoolResult, Standing, compute_standings


def compute_pool_standings(
    state: DrawState, pool_indexes: Iterable[int] | None = None
) -> dict[int, list[Standing]]:
    results: defaultdict[int | None, list[PoolResult]] = defaultdict(list)
    for match in state.get_matches(Stage.POOL):
        if match.outcome:
            entry_a, entry_b = match.entry_ids
            set_count = count_straight_sets(match.scoring)
            results[match.pool_index].append(
                PoolResult(entry_a, entry_b, match.outcome, match.winner_side, match.sets, set_count)
            )
    withdrawn_ids = state.get_withdrawn_ids()
    return {
        index: compute_standings(
            state.layout.pools[index],
            results[index],
            state.settings.options.tiebreak,
            plays_all_sets=state.get_scoring(Stage.POOL).plays_all_sets,
            withdrawn_ids=withdrawn_ids,
        )
        for index in (range(len(state.layout.pools)) if pool_indexes is None else pool_indexes)
    }


def are_pools_finished(state: DrawState) -> bool:
    return all(match.status is MatchStatus.FINAL for match in state.get_matches(Stage.POOL))


def get_playoff_status(state: DrawState) -> PlayoffStatus:
    if not (state.layout.pools and state.layout.bracket_sizes):
        return PlayoffStatus.NONE
    if state.layout.bracket_seeds:
        return PlayoffStatus.PUBLISHED
    return PlayoffStatus.READY if are_pools_finished(state) else PlayoffStatus.WAITING


def compute_playoff_seeding(state: DrawState, excluded_ids: set[UUID]) -> dict[Stage, list[Qualifier]]:
    """An excluded entry's pool rank passes to the entry below it."""
    pools = [
        [standing for standing in standings if standing.entry_id not in excluded_ids]
        for standings in compute_pool_standings(state).values()
    ]
    qualifiers = rank_qualifiers(pools, state.layout.entry_ids)
    seeding = {}
    for stage, size in sorted(state.layout.bracket_sizes.items()):
        seeding[stage], qualifiers = separate_pools(qualifiers[:size]), qualifiers[size:]
    return seeding


def compute_playoff_seeds(state: DrawState) -> dict[Stage, list[UUID]]:
    """An entry that withdrew after it was seeded keeps its seed."""
    seeded_ids = {entry_id for seeds in state.layout.bracket_seeds.values() for entry_id in seeds}
    seeding = compute_playoff_seeding(state, state.get_withdrawn_ids() - seeded_ids)
    return {stage: [qualifier.entry_id for qualifier in qualifiers] for stage, qualifiers in seeding.items()}


def compute_final_ranks(state: DrawState) -> dict[UUID, int]:
    tiers: list[list[UUID]] = []
    for stage in sorted(state.layout.bracket_seeds):
        tiers += get_bracket_tiers(state.get_bracket(stage), resolve_stage(state, stage))
    if not state.layout.bracket_seeds:
        is_pool_play = state.settings.format is EventFormat.POOL_PLAY
        if is_pool_play and are_pools_finished(state):
            tiers += compute_playoff_seeds(state).values()
        elif is_pool_play or not state.has_score:
            tiers.append(list({*state.layout.entry_ids} - state.get_withdrawn_ids()))
    pools = compute_pool_standings(state).values()
    return assign_ranks([*tiers, *get_pool_tiers([[row.entry_id for row in pool] for pool in pools])])
