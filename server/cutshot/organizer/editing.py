"""The organizer's edit of a draft or published event."""

from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select

from cutshot.context import Context
from cutshot.core.errors import ConflictError
from cutshot.core.formatting import format_date_time
from cutshot.core.text import normalize_for_search
from cutshot.events.creation import (
    Venue,
    assign_event_fields,
    require_future_start,
    require_payment_support,
    resolve_venue,
)
from cutshot.events.models import Event, EventStatus, EventType
from cutshot.events.schemas import EventInput
from cutshot.events.service import lock_organized_event, mark_event_changed
from cutshot.matches.event_changes import apply_event_changes
from cutshot.matches.state import load_draw_state, require_active_event
from cutshot.organizer.audience import notify_audience
from cutshot.registrations.models import FreeAgent
from cutshot.registrations.queries import list_participant_ids
from cutshot.registrations.waitlist import refresh_registrations
from cutshot.users.models import User

MAX_MINOR_MOVE = timedelta(hours=2)


class EventFieldLockedError(ConflictError):
    code = "event_field_locked"


class CapacityBelowReservedError(ConflictError):
    code = "capacity_below_reserved"


async def has_registrants(context: Context, event: Event) -> bool:
    if event.reserved_count or event.waitlist_count:
        return True
    return bool(await context.session.scalar(select(exists().where(FreeAgent.event_id == event.id))))


async def has_score(context: Context, event: Event) -> bool:
    return (await load_draw_state(context, event)).has_score


async def validate_published_edit(context: Context, event: Event, body: EventInput) -> None:
    if body.type != event.type:
        raise EventFieldLockedError(f"type of published event_id={event.id} cannot change", field="type")
    is_entry_size_changed = event.type is not EventType.PICKUP and body.team_size != event.team_size
    if is_entry_size_changed and await has_registrants(context, event):
        raise EventFieldLockedError(f"event_id={event.id} has registrants", field="teamSize")
    if body.division != event.division and await has_score(context, event):
        raise EventFieldLockedError(f"event_id={event.id} has a score", field="division")
    # Approvals can exceed the capacity, so an unchanged capacity below reserved_count is valid.
    if body.capacity < min(event.capacity, event.reserved_count):
        raise CapacityBelowReservedError(
            f"capacity={body.capacity} is below reserved_count={event.reserved_count}",
            reserved_count=event.reserved_count,
        )


def is_venue_changed(event: Event, venue: Venue) -> bool:
    if event.court_id or venue.court_id:
        return event.court_id != venue.court_id
    old_address, new_address = normalize_for_search(event.venue_text), normalize_for_search(venue.venue_text)
    return (event.city_id, old_address) != (venue.city_id, new_address)


def is_major_change(event: Event, body: EventInput, venue: Venue) -> bool:
    """Return whether the edit changes the venue or a date, or moves the start by over 2 hours."""
    zone = ZoneInfo(event.time_zone)
    return (
        is_venue_changed(event, venue)
        or body.recurrence != event.recurrence
        or body.start_at.astimezone(zone).date() != event.start_at.astimezone(zone).date()
        or abs(body.start_at - event.start_at) > MAX_MINOR_MOVE
    )


async def announce_reschedule(context: Context, event: Event, *, allows_refund: bool) -> None:
    body = f"It's now {format_date_time(event.start_at, event.time_zone)}, at {event.venue_text}."
    if event.recurrence:
        body += " Check the league's dates."
    if allows_refund and event.fee_cents:
        body += " If you can't make it, you can cancel for a full refund."
    participant_ids = await list_participant_ids(context, event.id)
    title = f"{event.name} has moved"
    await notify_audience(context, event, participant_ids, title=title, body=body, is_emailed=True)


async def update_published_event(context: Context, event: Event, body: EventInput, venue: Venue) -> None:
    require_active_event(event)
    await refresh_registrations(context, event)
    await validate_published_edit(context, event, body)
    is_start_moved = body.start_at != event.start_at
    is_major = is_major_change(event, body, venue)
    allows_refund = is_major and context.now < event.start_at

    if is_start_moved and event.status is EventStatus.IN_PROGRESS and not await has_score(context, event):
        event.status = EventStatus.OPEN
    if allows_refund:
        event.rescheduled_at = context.now
    assign_event_fields(event, body, venue)
    await apply_event_changes(context, event)
    await refresh_registrations(context, event)

    context.invalidate_tags(await list_participant_ids(context, event.id), "agenda")
    if is_major or is_start_moved:
        await announce_reschedule(context, event, allows_refund=allows_refund)


async def update_event(context: Context, event_id: UUID, organizer: User, body: EventInput) -> Event:
    event = await lock_organized_event(context, event_id, organizer)
    if body.start_at != event.start_at:
        require_future_start(context, body.start_at)
    require_payment_support(context, body)
    venue = await resolve_venue(context, body, event.court_id)
    if event.status is EventStatus.DRAFT:
        assign_event_fields(event, body, venue)
    else:
        await update_published_event(context, event, body, venue)
    mark_event_changed(context, event)
    return event
