"""Reviewing and publishing the seeding of the brackets that follow pools or a league season."""

from uuid import UUID

from cutshot.context import Context
from cutshot.events.service import get_event_or_raise, lock_organized_event, require_organizer
from cutshot.matches.alerts import announce_draw_update
from cutshot.matches.draws import require_same_entries
from cutshot.matches.editing import edit_draw
from cutshot.matches.errors import DrawLockedError, DrawNotSupportedError, PoolsUnfinishedError
from cutshot.matches.estimates import clear_slots
from cutshot.matches.models import Stage
from cutshot.matches.pool_standings import compute_playoff_seeds, compute_pool_standings, get_playoff_status
from cutshot.matches.requests import PublishPlayoffRequest
from cutshot.matches.responses import build_draw_response, get_pool_name
from cutshot.matches.schemas import DrawResponse, PlayoffSeed, PlayoffSeedingResponse, PlayoffStatus
from cutshot.matches.state import DrawState, load_draw_state, require_active_draw
from cutshot.users.models import User


def _require_playoff(state: DrawState) -> None:
    if get_playoff_status(state) is PlayoffStatus.NONE:
        raise DrawNotSupportedError(f"event_id={state.draw.event_id} has no playoff")


async def get_playoff_seeding(context: Context, organizer: User, event_id: UUID) -> PlayoffSeedingResponse:
    """Return the published seeding, or else the one that the current standings give."""
    event = await get_event_or_raise(context, event_id, organizer)
    require_organizer(event, organizer)
    state = await load_draw_state(context, event)
    _require_playoff(state)
    rows = {
        standing.entry_id: (pool_index, pool_rank, standing)
        for pool_index, standings in compute_pool_standings(state).items()
        for pool_rank, standing in enumerate(standings, start=1)
    }
    seeds = state.layout.bracket_seeds or compute_playoff_seeds(state)

    def build_seed(seed: int, entry_id: UUID) -> PlayoffSeed:
        pool_index, pool_rank, standing = rows[entry_id]
        return PlayoffSeed(
            registration_id=entry_id,
            name=state.entries[entry_id].name,
            seed=seed,
            pool_name=get_pool_name(state, pool_index),
            pool_rank=pool_rank,
            wins=standing.wins,
            losses=standing.losses,
        )

    gold, silver = (
        [build_seed(seed, entry_id) for seed, entry_id in enumerate(seeds.get(stage, []), start=1)]
        for stage in (Stage.GOLD, Stage.SILVER)
    )
    return PlayoffSeedingResponse(gold=gold, silver=silver)


async def publish_playoff(
    context: Context, organizer: User, event_id: UUID, request: PublishPlayoffRequest
) -> DrawResponse:
    event = await lock_organized_event(context, event_id, organizer)
    require_active_draw(event)
    async with edit_draw(context, event, needs_refetch=True) as state:
        _require_playoff(state)
        if get_playoff_status(state) is PlayoffStatus.WAITING:
            raise PoolsUnfinishedError(f"event_id={event.id} has pool matches that are not final")
        if any(match.has_score and match.stage is not Stage.POOL for match in state.matches):
            raise DrawLockedError(f"the playoff of event_id={event.id} already has a score")

        seeds = state.layout.bracket_seeds or compute_playoff_seeds(state)
        requested_seeds = {Stage.GOLD: request.gold, Stage.SILVER: request.silver}
        for stage, entry_ids in seeds.items():
            require_same_entries(requested_seeds[stage] or entry_ids, entry_ids)
        state.update_layout(
            bracket_seeds={stage: requested_seeds[stage] or entry_ids for stage, entry_ids in seeds.items()}
        )
        clear_slots(state)
        await announce_draw_update(context, event, state, "The bracket is out. See who plays whom.")
    return build_draw_response(event, state)
