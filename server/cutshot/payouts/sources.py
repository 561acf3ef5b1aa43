"""The events and coach sessions whose payments are paid out, as one relation."""

from sqlalchemy import func, literal, select, union_all

from cutshot.coaching.models import CoachSession, CoachSessionStatus
from cutshot.events.models import Event, EventStatus
from cutshot.users.models import User

PLAYER_NAME = select(User.display_name).where(User.id == CoachSession.player_id).scalar_subquery()

# Approximate: it orders the unsent statements only, and a league's dates can be further apart.
EVENT_END_AT = Event.start_at + func.make_interval(
    0, 0, func.coalesce(Event.recurrence["week_count"].as_integer(), 0)
)

SOURCES = union_all(
    select(
        Event.id,
        Event.name.label("title"),
        Event.start_at,
        EVENT_END_AT.label("end_at"),
        Event.time_zone,
        (Event.status == EventStatus.COMPLETED).label("is_finished"),
    ),
    select(
        CoachSession.id,
        literal("Session with ") + PLAYER_NAME,
        CoachSession.start_at,
        CoachSession.end_at,
        CoachSession.time_zone,
        # A cancelled session still has its payment only if it was cancelled too late for a refund.
        CoachSession.status.in_([CoachSessionStatus.COMPLETED, CoachSessionStatus.CANCELLED]),
    ),
).subquery("sources")
