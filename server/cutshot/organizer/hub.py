"""The lists of the organizer hub."""

from enum import StrEnum

from cutshot.context import Context
from cutshot.core.pagination import Page, PageRequest
from cutshot.events.models import UPCOMING_STATUSES, Event, EventStatus
from cutshot.events.schemas import EventSummary
from cutshot.events.search import fetch_event_page
from cutshot.users.models import User


class EventPhase(StrEnum):
    DRAFT = "draft"
    UPCOMING = "upcoming"
    RUNNING = "running"
    PAST = "past"


STATUSES_BY_PHASE = {
    EventPhase.DRAFT: (EventStatus.DRAFT,),
    EventPhase.UPCOMING: UPCOMING_STATUSES,
    EventPhase.RUNNING: (EventStatus.IN_PROGRESS,),
    EventPhase.PAST: (EventStatus.COMPLETED, EventStatus.CANCELLED),
}


async def list_organized_events(
    context: Context, organizer: User, phase: EventPhase, page: PageRequest
) -> Page[EventSummary]:
    """Return the events of `phase`, those that start nearest to the present first."""
    conditions = [Event.organizer_id == organizer.id, Event.status.in_(STATUSES_BY_PHASE[phase])]
    has_started = phase in (EventPhase.RUNNING, EventPhase.PAST)
    return await fetch_event_page(context, conditions, page, descending=has_started)
