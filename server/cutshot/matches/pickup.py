"""Results of a pickup game, between sides that the organizer picks."""

from uuid import UUID

from cutshot.context import Context
from cutshot.core.enums import Surface
from cutshot.events.models import Event, EventType
from cutshot.events.service import lock_organized_event, require_organizer
from cutshot.matches.editing import edit_draw
from cutshot.matches.errors import DrawNotSupportedError, PickupSidesInvalidError
from cutshot.matches.generation import create_match
from cutshot.matches.live_scoring import translate_score_errors
from cutshot.matches.models import Match, MatchSide, Stage
from cutshot.matches.requests import RecordPickupMatchRequest
from cutshot.matches.responses import build_match_response
from cutshot.matches.results import MatchResult, apply_result
from cutshot.matches.schemas import MatchResponse
from cutshot.matches.state import DrawState, lock_match, require_active_event
from cutshot.rules.formats import MAX_SET_COUNT, ScoringFormat
from cutshot.rules.scoring import Outcome, SetScore, Side, compute_winner, count_sets_won, get_default_scoring
from cutshot.users.models import User


def _require_pickup_game(event: Event) -> None:
    if event.type is not EventType.PICKUP:
        raise DrawNotSupportedError(f"event_id={event.id} has type={event.type}, expected pickup")
    require_active_event(event)


def _infer_scoring(event: Event, sets: list[SetScore]) -> ScoringFormat:
    """Return the shortest "best of" that the leader's sets would win."""
    won_count = max(1, *(count_sets_won(sets, side) for side in Side))
    scoring = get_default_scoring(is_indoor=event.surface is Surface.INDOOR)
    return scoring.model_copy(update={"set_count": min(MAX_SET_COUNT, 2 * won_count - 1)})


def _add_match(state: DrawState, event: Event, organizer: User, request: RecordPickupMatchRequest) -> Match:
    entry_ids = [*request.side_a, *request.side_b]
    active_ids = {entry.id for entry in state.entries.values() if entry.is_active}
    if not (request.side_a and request.side_b) or len(active_ids.intersection(entry_ids)) != len(entry_ids):
        raise PickupSidesInvalidError(
            "side_a and side_b must be disjoint, non-empty sets of confirmed players"
        )
    sets = [item.score for item in request.sets]
    scoring = request.scoring or _infer_scoring(event, sets)
    with translate_score_errors():
        winner_side = compute_winner(scoring, sets)

    number = 1 + max((match.number for match in state.matches), default=0)
    match = create_match(
        state,
        stage=Stage.PICKUP,
        date_index=0,
        number=number,
        round_number=number,
        round_name="Pickup",
        name=f"Match {number}",
        side_a=MatchSide(pickup_entry_ids=tuple(request.side_a)),
        side_b=MatchSide(pickup_entry_ids=tuple(request.side_b)),
        scoring=scoring,
        last_write_id=request.write_id,
    )
    apply_result(state, match, MatchResult(Outcome.PLAYED, winner_side, sets), organizer.id)
    state.matches.append(match)
    return match


async def record_pickup_match(
    context: Context, organizer: User, event_id: UUID, request: RecordPickupMatchRequest
) -> MatchResponse:
    event = await lock_organized_event(context, event_id, organizer)
    _require_pickup_game(event)
    async with edit_draw(context, event) as state:
        repeated_match = next(
            (match for match in state.matches if match.last_write_id == request.write_id), None
        )
        match = repeated_match or _add_match(state, event, organizer, request)
    return build_match_response(match, state.entries)


async def delete_pickup_match(context: Context, organizer: User, match_id: UUID) -> None:
    event, match = await lock_match(context, match_id)
    require_organizer(event, organizer)
    _require_pickup_game(event)
    async with edit_draw(context, event, needs_refetch=True) as state:
        state.matches.remove(match)
