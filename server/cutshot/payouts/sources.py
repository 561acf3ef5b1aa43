"""The events and coach sessions whose payments are paid out, as one relation."""

from sqlalchemy import select

from cutshot.events.models import Event, EventStatus

SOURCES = select(
    Event.id,
    Event.name.label("title"),
    Event.start_at,
    Event.time_zone,
    (Event.status == EventStatus.COMPLETED).label("is_finished"),
).subquery("sources")
