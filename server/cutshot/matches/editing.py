"""The one path by which a change to a draw is carried through, saved and published."""

from collections.abc import AsyncIterator, Iterable, Sequence
from contextlib import asynccontextmanager
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, insert

from cutshot.context import Context
from cutshot.core.bulk import update_rows
from cutshot.core.realtime import get_room_name
from cutshot.events.models import Event, EventStatus, EventType
from cutshot.events.service import mark_event_changed
from cutshot.matches.alerts import compute_refresh_deadline, get_entry_player_ids, notify_next_entries
from cutshot.matches.entries import get_player_ids, has_guest
from cutshot.matches.estimates import update_estimates
from cutshot.matches.models import RATED_OUTCOMES, Match, MatchChange, MatchSide, MatchStatus
from cutshot.matches.pool_standings import compute_final_ranks, get_playoff_status
from cutshot.matches.progression import advance_draw
from cutshot.matches.responses import build_match_response, build_pool_responses
from cutshot.matches.schemas import MatchUpdate
from cutshot.matches.state import DrawState, load_draw_state
from cutshot.matches.summary import summarize_draw
from cutshot.ratings import service as ratings
from cutshot.registrations.models import Registration

AUTO_COMPLETION_DELAY = timedelta(hours=24)
UP_NEXT_TAG = "upNext"


class _Snapshot(NamedTuple):
    version: int
    status: MatchStatus
    sides: tuple[MatchSide, MatchSide]
    referee_id: UUID | None
    other_shown_values: tuple[object, ...]


_Snapshots = dict[UUID, _Snapshot]


def _take_snapshot(match: Match) -> _Snapshot:
    return _Snapshot(
        match.version,
        match.status,
        (match.side_a, match.side_b),
        match.referee_registration_id,
        (match.court_number, match.scheduled_at, match.referee_placeholder, match.scoring),
    )


def _get_involved_user_ids(state: DrawState, snapshots: Iterable[_Snapshot]) -> set[UUID]:
    """Return the registered players, the substitutes and the referees."""
    entry_ids: set[UUID | None] = set()
    user_ids: set[UUID] = set()
    for snapshot in snapshots:
        entry_ids.update((snapshot.referee_id, *(side.registration_id for side in snapshot.sides)))
        user_ids.update(*(side.player_ids or () for side in snapshot.sides))
    return user_ids | get_entry_player_ids(state, filter(None, entry_ids))


def emit_match_update(context: Context, match_update: MatchUpdate) -> None:
    context.emit_event("match:update", match_update, get_room_name("event", match_update.event_id))


def void_unfinished_matches(state: DrawState) -> None:
    for match in state.matches:
        if match.is_unfinished:
            match.status = MatchStatus.VOID
            match.sets = []
            match.rallies = ""
    state.draw.refresh_at = None


async def save_final_ranks(context: Context, state: DrawState) -> None:
    rows = [{"id": entry_id, "final_rank": rank} for entry_id, rank in compute_final_ranks(state).items()]
    await update_rows(context.session, Registration, rows)


def _build_rating_result(state: DrawState, match: Match) -> ratings.MatchResult:
    if match.outcome in RATED_OUTCOMES and match.winner_side and not has_guest(match, state.entries):
        winner_ids = get_player_ids(match.get_side(match.winner_side), state.entries)
        loser_ids = get_player_ids(match.get_side(match.winner_side.opponent), state.entries)
        # A substitute named before the opponent was known can turn out to be in its lineup.
        if set(winner_ids).isdisjoint(loser_ids):
            return ratings.MatchResult(match.id, winner_ids, loser_ids)
    return ratings.MatchResult(match.id, [], [])


async def _rate_matches(
    context: Context, event: Event, state: DrawState, rescored_matches: Sequence[Match], snapshots: _Snapshots
) -> None:
    final_ids = {match.id for match in state.matches if match.status is MatchStatus.FINAL}
    old_final_ids = {match_id for match_id, old in snapshots.items() if old.status is MatchStatus.FINAL}
    results = [_build_rating_result(state, match) for match in rescored_matches if match.id in final_ids]
    await ratings.record_results(context, event.division, event.id, results, list(old_final_ids - final_ids))


async def _update_progress(context: Context, event: Event, state: DrawState) -> None:
    advance_draw(state)
    if event.status is EventStatus.COMPLETED:
        void_unfinished_matches(state)
        await save_final_ranks(context, state)
    elif event.type is not EventType.PICKUP:
        update_estimates(state)
        state.draw.refresh_at = compute_refresh_deadline(state)
        is_finished = not any(match.is_unfinished for match in state.matches)
        event.completes_at = (
            (event.completes_at or context.now + AUTO_COMPLETION_DELAY) if is_finished else None
        )
        await notify_next_entries(context, state)


async def _save_matches(context: Context, state: DrawState, snapshots: _Snapshots) -> None:
    if removed_ids := snapshots.keys() - {match.id for match in state.matches}:
        await context.session.execute(delete(Match).where(Match.id.in_(removed_ids)))
    context.session.add_all(match for match in state.matches if match.id not in snapshots)
    await context.session.flush()
    if state.changes:
        await context.session.execute(insert(MatchChange).execution_options(render_nulls=True), state.changes)


def _publish_changes(
    context: Context,
    event: Event,
    state: DrawState,
    changed_matches: Sequence[Match],
    results: Sequence[Match],
) -> None:
    event.version += 1
    pool_indexes = {match.pool_index for match in results if match.pool_index is not None}
    match_update = MatchUpdate(
        event_id=event.id,
        version=event.version,
        matches=[build_match_response(match, state.entries) for match in changed_matches],
        pools=build_pool_responses(state, sorted(pool_indexes)) if pool_indexes else [],
        summary=summarize_draw(state),
        playoff_status=get_playoff_status(state),
    )
    emit_match_update(context, match_update)


@asynccontextmanager
async def edit_draw(
    context: Context, event: Event, state: DrawState | None = None, *, needs_refetch: bool = False
) -> AsyncIterator[DrawState]:
    """Yield the draw of a locked event; on exit advance, reschedule, save, rate and publish what changed.

    Pass `state` if it is already loaded and unchanged.
    Set `needs_refetch` when the change touches more than `match:update` carries.
    """
    state = state or await load_draw_state(context, event)
    snapshots = {match.id: _take_snapshot(match) for match in state.matches}
    yield state

    with context.session.no_autoflush:
        await _update_progress(context, event, state)
    changed_matches = [match for match in state.matches if _take_snapshot(match) != snapshots.get(match.id)]
    rescored_matches = [
        match
        for match in changed_matches
        if match.id not in snapshots or match.version != snapshots[match.id].version
    ]
    if changed_matches and not needs_refetch:
        _publish_changes(context, event, state, changed_matches, rescored_matches)
    if event.status in (EventStatus.OPEN, EventStatus.FULL) and state.has_score:
        event.status = EventStatus.IN_PROGRESS
        needs_refetch = True
    if needs_refetch:
        mark_event_changed(context, event)
    await _save_matches(context, state, snapshots)
    await _rate_matches(context, event, state, rescored_matches, snapshots)

    old_snapshots = [snapshots[match.id] for match in changed_matches if match.id in snapshots]
    user_ids = _get_involved_user_ids(state, [*old_snapshots, *map(_take_snapshot, changed_matches)])
    context.invalidate_tags(user_ids, UP_NEXT_TAG)


async def refresh_draw(context: Context, event: Event, *, needs_refetch: bool = False) -> None:
    """Bring the draw in line with the clock and the registrations, with no edit of its own."""
    async with edit_draw(context, event, needs_refetch=needs_refetch):
        pass
