"""Conditions on an event and its registrations that need no query."""

from datetime import datetime

from cutshot.events.models import Event, EventStatus, EventType
from cutshot.payments.service import is_refund_due
from cutshot.registrations.errors import RegistrationClosedError, RegistrationStateError
from cutshot.registrations.models import Registration, RegistrationStatus
from cutshot.registrations.schemas import LineupSize
from cutshot.teams.schemas import MAX_MEMBER_COUNT

DOUBLES_TEAM_SIZE = 2
UPCOMING_STATUSES = (EventStatus.OPEN, EventStatus.FULL)
RUNNING_STATUSES = (*UPCOMING_STATUSES, EventStatus.IN_PROGRESS)


def is_registration_open(event: Event, now: datetime) -> bool:
    if event.status not in RUNNING_STATUSES:
        return False
    return now < event.start_at if event.type == EventType.PICKUP else event.draw_published_at is None


def is_promotion_enabled(event: Event, now: datetime) -> bool:
    return is_registration_open(event, now) and now < event.start_at


def is_cancellation_refundable(event: Event, registration: Registration, now: datetime) -> bool:
    is_rescheduled = event.rescheduled_at is not None and registration.created_at <= event.rescheduled_at
    return is_refund_due(now, event.start_at) or (is_rescheduled and now < event.start_at)


def get_lineup_size(event: Event) -> LineupSize:
    if not event.registers_teams:
        return LineupSize(minimum=1, maximum=1)
    is_doubles = event.team_size == DOUBLES_TEAM_SIZE
    return LineupSize(minimum=event.team_size, maximum=event.team_size if is_doubles else MAX_MEMBER_COUNT)


def require_open_registration(event: Event, now: datetime) -> None:
    if not is_registration_open(event, now):
        raise RegistrationClosedError(f"registration for event_id={event.id} is closed")


def require_running_event(event: Event) -> None:
    if event.status not in RUNNING_STATUSES:
        raise RegistrationClosedError(f"event_id={event.id} has status={event.status}")


def require_status(registration: Registration, *statuses: RegistrationStatus) -> None:
    if registration.status not in statuses:
        raise RegistrationStateError(
            f"registration_id={registration.id} has status={registration.status}, "
            f"expected one of {', '.join(statuses)}"
        )
