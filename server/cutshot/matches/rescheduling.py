"""The organizer's changes to the schedule."""

from datetime import datetime, timedelta
from uuid import UUID

from cutshot.context import Context
from cutshot.core.errors import NotFoundError
from cutshot.core.formatting import format_date_time, format_time
from cutshot.events.models import Event
from cutshot.events.service import lock_organized_event, require_organizer
from cutshot.matches.alerts import announce_schedule_change
from cutshot.matches.editing import edit_draw
from cutshot.matches.errors import (
    CourtOutOfRangeError,
    DateAlreadyPlayedError,
    MatchAlreadyStartedError,
    StartOutOfRangeError,
)
from cutshot.matches.estimates import clear_slots, get_pending_matches, truncate_to_minute
from cutshot.matches.models import Match, MatchStatus
from cutshot.matches.requests import MoveMatchRequest
from cutshot.matches.responses import build_match_response
from cutshot.matches.schemas import MatchResponse
from cutshot.matches.state import DrawState, get_draw_settings, lock_match, require_active_draw
from cutshot.rules import league_dates
from cutshot.users.models import User

# Puts a moved match ahead of one that was estimated at the same minute.
MOVE_PRIORITY_OFFSET = timedelta(seconds=1)


async def move_match(
    context: Context, organizer: User, match_id: UUID, request: MoveMatchRequest
) -> MatchResponse:
    event, match = await lock_match(context, match_id)
    require_organizer(event, organizer)
    require_active_draw(event)
    if match.status is not MatchStatus.SCHEDULED:
        raise MatchAlreadyStartedError(f"match_id={match.id} has status={match.status}")
    if request.court_number > event.court_count:
        raise CourtOutOfRangeError(
            f"court_number={request.court_number} exceeds court_count={event.court_count}"
        )

    async with edit_draw(context, event) as state:
        match.court_number = request.court_number
        match.notified_ids = ()
        if request.start_at:
            match.earliest_start_at = truncate_to_minute(max(request.start_at, context.now))
            match.scheduled_at = match.earliest_start_at - MOVE_PRIORITY_OFFSET
            match.planned_at = None
        state.log_change(match, f"Moved to Court {request.court_number}", organizer.id)
    start_text = format_date_time(match.scheduled_at or context.now, event.time_zone)
    body = f"{match.round_name}: your match moved to Court {match.court_number}, {start_text}."
    await announce_schedule_change(context, event, state, [match], body)
    return build_match_response(match, state.entries)


def _get_unstarted_matches(state: DrawState) -> list[Match]:
    """In a league, return only those of the current date."""
    matches = [match for match in get_pending_matches(state) if match.status is MatchStatus.SCHEDULED]
    matches.sort(key=lambda match: match.scheduled_at or state.now)
    return [match for match in matches if match.date_index == matches[0].date_index]


async def delay_schedule(context: Context, organizer: User, event_id: UUID, minutes: int) -> None:
    event = await lock_organized_event(context, event_id, organizer)
    require_active_draw(event)
    delay = timedelta(minutes=minutes)
    async with edit_draw(context, event) as state:
        matches = _get_unstarted_matches(state)
        # Only the next start of each court is fixed, so that later matches can still gain time.
        resume_at_by_court: dict[int | None, datetime] = {}
        for match in matches:
            match.scheduled_at = (
                max(match.scheduled_at or context.now, truncate_to_minute(context.now)) + delay
            )
            resume_at = resume_at_by_court.setdefault(match.court_number, match.scheduled_at)
            match.earliest_start_at = max(match.earliest_start_at, resume_at)
            match.notified_ids = ()
    if resume_at_by_court:
        resume_time = format_time(min(resume_at_by_court.values()), event.time_zone)
        body = f"Play is delayed by {minutes} min. The next matches start at about {resume_time}."
        await announce_schedule_change(context, event, state, matches, body)


async def update_court_count(context: Context, organizer: User, event_id: UUID, court_count: int) -> None:
    event = await lock_organized_event(context, event_id, organizer)
    require_active_draw(event)
    if court_count == event.court_count:
        return
    event.court_count = court_count
    async with edit_draw(context, event, needs_refetch=True) as state:
        state.draw.settings = get_draw_settings(event)
        clear_slots(state)
    body = f"Play continues on {court_count} court{'s' if court_count > 1 else ''}. Check your next match."
    await announce_schedule_change(context, event, state, _get_unstarted_matches(state), body)


def move_dates(state: DrawState, old_starts: list[datetime]) -> None:
    """Move the unstarted matches of each date whose start now differs from `old_starts`."""
    for match in state.matches:
        start_at = state.draw.date_starts[match.date_index]
        if start_at != old_starts[match.date_index] and not match.has_score:
            match.earliest_start_at = start_at
            match.court_number = match.scheduled_at = match.planned_at = None
            match.notified_ids = ()


async def _change_league_dates(
    context: Context, event: Event, date_index: int, postponed_start_at: datetime | None
) -> None:
    require_active_draw(event)
    if event.recurrence is None or date_index >= event.recurrence.week_count:
        raise NotFoundError(f"event_id={event.id} has no league date with date_index={date_index}")

    async with edit_draw(context, event, needs_refetch=True) as state:
        old_starts = state.draw.date_starts
        if postponed_start_at:
            new_starts = [*old_starts[:date_index], postponed_start_at, *old_starts[date_index + 1 :]]
        else:
            new_starts = league_dates.skip_league_date(
                old_starts, date_index, event.start_at, event.time_zone, event.recurrence
            )
        moved_matches = [m for m in state.matches if new_starts[m.date_index] != old_starts[m.date_index]]
        if any(match.has_score for match in moved_matches):
            raise DateAlreadyPlayedError(f"date_index={date_index} or a date that it would move has a score")
        state.draw.date_starts = new_starts
        move_dates(state, old_starts)

    old_text, new_text = (
        format_date_time(starts[date_index], event.time_zone) for starts in (old_starts, new_starts)
    )
    body = f"No play on {old_text}. Those matches move to {new_text}."
    await announce_schedule_change(context, event, state, moved_matches, body)
    user_ids = [user_id for entry in state.entries.values() for user_id in entry.player_ids]
    context.invalidate_tags(user_ids, "agenda")


async def skip_league_date(context: Context, organizer: User, event_id: UUID, date_index: int) -> None:
    event = await lock_organized_event(context, event_id, organizer)
    await _change_league_dates(context, event, date_index, None)


async def postpone_league_date(
    context: Context, organizer: User, event_id: UUID, date_index: int, start_at: datetime
) -> None:
    event = await lock_organized_event(context, event_id, organizer)
    if start_at <= context.now:
        raise StartOutOfRangeError(f"start_at={start_at.isoformat()} is in the past")
    await _change_league_dates(context, event, date_index, truncate_to_minute(start_at))
