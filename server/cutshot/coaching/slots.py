"""A coach's free times and their prices."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from cutshot.coaching.availability import is_slot_free, iterate_slots, list_booking_dates, list_open_periods
from cutshot.coaching.deadlines import is_past_deadline
from cutshot.coaching.models import ACTIVE_STATUSES, Coach, CoachSession
from cutshot.coaching.schemas import CoachSlotDay, CoachSlots, SessionDuration
from cutshot.context import Context
from cutshot.courts.hours import Period

MINUTES_PER_HOUR = 60


def compute_session_price(coach: Coach, duration: SessionDuration) -> int:
    """Return the price in cents, rounded half up."""
    if duration == SessionDuration.TRIAL:
        return 0
    return (coach.price_per_hour_cents * duration + MINUTES_PER_HOUR // 2) // MINUTES_PER_HOUR


async def fetch_busy_periods(context: Context, coach_ids: Sequence[UUID]) -> defaultdict[UUID, list[Period]]:
    statement = select(CoachSession.coach_id, CoachSession.start_at, CoachSession.end_at).where(
        CoachSession.coach_id.in_(coach_ids),
        CoachSession.status.in_(ACTIVE_STATUSES),
        ~is_past_deadline(context.now),
    )
    busy_periods = defaultdict(list)
    for coach_id, start_at, end_at in await context.session.execute(statement):
        busy_periods[coach_id].append(Period(start_at, end_at))
    return busy_periods


def iterate_free_start_times(
    coach: Coach, day: date, duration: SessionDuration, busy_periods: Sequence[Period], now: datetime
) -> Iterator[datetime]:
    slots = iterate_slots(coach.availability, day, coach.time_zone, timedelta(minutes=duration), now)
    return (slot.start for slot in slots if is_slot_free(slot, busy_periods))


def find_next_free_time(coach: Coach, busy_periods: Sequence[Period], now: datetime) -> datetime | None:
    for day in list_booking_dates(now, coach.time_zone):
        for start_at in iterate_free_start_times(coach, day, SessionDuration.STANDARD, busy_periods, now):
            return start_at
    return None


def is_slot_offered(coach: Coach, slot: Period, now: datetime) -> bool:
    duration = slot.end - slot.start
    return any(
        slot in iterate_slots(coach.availability, day, coach.time_zone, duration, now)
        for day in list_booking_dates(now, coach.time_zone)
    )


async def list_slots(context: Context, coach: Coach, duration: SessionDuration) -> CoachSlots:
    busy_periods = (await fetch_busy_periods(context, [coach.user_id]))[coach.user_id]
    days = [
        CoachSlotDay(
            date=day,
            is_open=bool(list_open_periods(coach.availability, day, coach.time_zone)),
            start_times=list(iterate_free_start_times(coach, day, duration, busy_periods, context.now)),
        )
        for day in list_booking_dates(context.now, coach.time_zone)
    ]
    return CoachSlots(
        time_zone=coach.time_zone, amount_cents=compute_session_price(coach, duration), days=days
    )
