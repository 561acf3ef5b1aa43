"""Status changes of a published event. Each function takes a locked event."""

from cutshot.context import Context
from cutshot.core.enums import PaymentMode
from cutshot.core.errors import ConflictError
from cutshot.core.formatting import format_date_time
from cutshot.events.models import Event, EventStatus
from cutshot.events.service import mark_event_changed
from cutshot.matches.completion import finalize_draw, void_unplayed_matches
from cutshot.matches.state import require_active_event
from cutshot.organizer.audience import notify_audience
from cutshot.registrations.cancellation import cancel_event_registrations, close_event_registrations
from cutshot.registrations.queries import list_participant_ids
from cutshot.registrations.waitlist import refresh_registrations


class EventNotStartedError(ConflictError):
    code = "event_not_started"


async def start_event(context: Context, event: Event) -> None:
    await refresh_registrations(context, event)
    event.status = EventStatus.IN_PROGRESS
    mark_event_changed(context, event)


async def complete_event(context: Context, event: Event) -> None:
    require_active_event(event)
    if event.status is not EventStatus.IN_PROGRESS and context.now < event.start_at:
        raise EventNotStartedError(f"event_id={event.id} starts at start_at={event.start_at.isoformat()}")
    event.status = EventStatus.COMPLETED
    event.completed_at = context.now
    event.completes_at = None
    await close_event_registrations(context, event)
    await finalize_draw(context, event)
    mark_event_changed(context, event)

    participant_ids = await list_participant_ids(context, event.id)
    context.invalidate_tags(participant_ids, "agenda")
    if event.draw_published_at:
        title = f"{event.name} has finished"
        await notify_audience(context, event, participant_ids, title=title, body="See the final ranks.")


async def cancel_event(context: Context, event: Event) -> None:
    require_active_event(event)
    participant_ids = await list_participant_ids(context, event.id)
    event.status = EventStatus.CANCELLED
    event.completes_at = None
    await void_unplayed_matches(context, event)
    await cancel_event_registrations(context, event)
    mark_event_changed(context, event)

    body = f"The organizer cancelled this event of {format_date_time(event.start_at, event.time_zone)}."
    if event.fee_cents and event.payment_mode is PaymentMode.IN_APP:
        body += " Entry fees are refunded in full."
    title = f"{event.name} is cancelled"
    await notify_audience(context, event, participant_ids, title=title, body=body, is_emailed=True)
    context.invalidate_tags(participant_ids, "agenda")
