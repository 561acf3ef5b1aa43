"""Creates events, and publishes and deletes drafts."""

from dataclasses import asdict, dataclass
from datetime import datetime, timedelta
from uuid import UUID

from cutshot.context import Context
from cutshot.core.enums import PaymentMode
from cutshot.core.errors import ConflictError, InvalidInputError
from cutshot.courts.models import Court
from cutshot.events.models import Event, EventStatus, EventType
from cutshot.events.schemas import EventCreate, EventInput
from cutshot.events.service import lock_organized_event, mark_event_changed
from cutshot.payments.service import require_in_app_payment
from cutshot.users.cities import get_city_or_raise
from cutshot.users.models import User

PICKUP_COMPLETION_DELAY = timedelta(hours=24)


class StartInPastError(InvalidInputError):
    code = "start_in_past"


class UnknownCourtError(InvalidInputError):
    code = "unknown_court"


class EventNotDraftError(ConflictError):
    code = "event_not_draft"


@dataclass(frozen=True, kw_only=True)
class Venue:
    court_id: UUID | None
    city_id: int | None
    venue_text: str
    city: str
    lat: float
    lng: float
    time_zone: str


async def resolve_venue(context: Context, body: EventInput, current_court_id: UUID | None = None) -> Venue:
    """A retired court is valid only as `current_court_id`."""
    if body.court_id is None and body.venue_text is not None and body.city_id is not None:
        city = get_city_or_raise(body.city_id)
        return Venue(
            court_id=None,
            city_id=city.id,
            venue_text=body.venue_text,
            city=city.name,
            lat=city.lat,
            lng=city.lng,
            time_zone=city.time_zone,
        )
    court = await context.session.get(Court, body.court_id)
    if court is None or (court.is_retired and court.id != current_court_id):
        raise UnknownCourtError(f"court_id={body.court_id} is not in the directory")
    return Venue(
        court_id=court.id,
        city_id=None,
        venue_text=court.name,
        city=court.city,
        lat=court.lat,
        lng=court.lng,
        time_zone=court.time_zone,
    )


def assign_event_fields(event: Event, body: EventInput, venue: Venue) -> None:
    fields = {name: getattr(body, name) for name in EventInput.model_fields} | asdict(venue)
    for name, value in fields.items():
        setattr(event, name, value)
    if event.type is EventType.PICKUP:
        event.completes_at = event.start_at + PICKUP_COMPLETION_DELAY
    elif event.status is EventStatus.DRAFT:
        event.completes_at = None


def require_future_start(context: Context, start_at: datetime) -> None:
    if start_at <= context.now:
        raise StartInPastError(f"start_at={start_at.isoformat()} is not in the future")


def require_payment_support(context: Context, body: EventInput) -> None:
    if body.payment_mode is PaymentMode.IN_APP:
        require_in_app_payment(context, body.fee_cents)


async def create_event(context: Context, organizer: User, body: EventCreate) -> Event:
    require_future_start(context, body.start_at)
    require_payment_support(context, body)
    event = Event(
        organizer_id=organizer.id,
        status=EventStatus.DRAFT if body.is_draft else EventStatus.OPEN,
        created_at=context.now,
    )
    assign_event_fields(event, body, await resolve_venue(context, body))
    context.session.add(event)
    await context.session.flush()
    return event


async def lock_draft(context: Context, event_id: UUID, organizer: User) -> Event:
    event = await lock_organized_event(context, event_id, organizer)
    if event.status != EventStatus.DRAFT:
        raise EventNotDraftError(f"event_id={event_id} has status={event.status}, expected draft")
    return event


async def publish_draft(context: Context, event_id: UUID, organizer: User) -> Event:
    event = await lock_draft(context, event_id, organizer)
    require_future_start(context, event.start_at)
    event.status = EventStatus.OPEN
    mark_event_changed(context, event)
    return event


async def delete_draft(context: Context, event_id: UUID, organizer: User) -> None:
    await context.session.delete(await lock_draft(context, event_id, organizer))
