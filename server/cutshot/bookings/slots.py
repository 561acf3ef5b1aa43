"""A court's slot grid. Slots have a fixed elapsed length, so a daylight-saving day has one more or fewer."""

from datetime import date, datetime, timedelta

from cutshot.core.errors import ConflictError, InvalidInputError
from cutshot.courts.hours import ONE_DAY, Period, get_local_date, iterate_daily_periods, list_open_periods
from cutshot.courts.models import Court

BOOKING_HORIZON_DAYS = 30
MAX_BOOKING_HOURS = 24


class CourtNotBookableError(ConflictError):
    code = "court_not_bookable"


class SlotInPastError(InvalidInputError):
    code = "slot_in_past"


class SlotBeyondHorizonError(InvalidInputError):
    code = "slot_beyond_horizon"


class OutsideHoursError(InvalidInputError):
    code = "outside_hours"


class OffSlotGridError(InvalidInputError):
    code = "off_slot_grid"


class BookingTooLongError(InvalidInputError):
    code = "booking_too_long"


def list_bookable_dates(court: Court, now: datetime) -> list[date]:
    today = get_local_date(now, court.time_zone)
    return [today + day_offset * ONE_DAY for day_offset in range(BOOKING_HORIZON_DAYS + 1)]


def list_slots(court: Court, first_date: date, last_date: date) -> list[Period]:
    """Return the slots of the opening periods that begin from `first_date` to `last_date`."""
    if not (court.is_bookable and court.hours and court.slot_minutes):
        return []
    slot_length = timedelta(minutes=court.slot_minutes)
    return [
        Period(period.start + index * slot_length, period.start + (index + 1) * slot_length)
        for period in iterate_daily_periods(court.hours, court.time_zone, first_date, last_date)
        for index in range((period.end - period.start) // slot_length)
    ]


def list_future_slots(court: Court, local_date: date, now: datetime) -> list[Period]:
    """Slots past midnight belong to the date of their opening time, until that date is over."""
    today = get_local_date(now, court.time_zone)
    if not 0 <= (local_date - today).days <= BOOKING_HORIZON_DAYS:
        return []
    first_date = today - ONE_DAY if local_date == today else local_date
    return [slot for slot in list_slots(court, first_date, local_date) if slot.start > now]


def list_offered_slots(court: Court, now: datetime) -> list[Period]:
    dates = list_bookable_dates(court, now)
    return [slot for local_date in dates for slot in list_future_slots(court, local_date, now)]


def get_slot_date(court: Court, start_at: datetime) -> date:
    """Return the date whose opening period contains the slot at `start_at`."""
    local_date = get_local_date(start_at, court.time_zone)
    previous_date = local_date - ONE_DAY
    is_past_midnight = any(slot.start == start_at for slot in list_slots(court, previous_date, previous_date))
    return previous_date if is_past_midnight else local_date


def is_within_hours(court: Court, period: Period) -> bool:
    open_periods = list_open_periods(court.hours, court.time_zone, *period) if court.hours else []
    return any(open_period.contains(period) for open_period in open_periods)


def split_into_slots(court: Court, period: Period, now: datetime) -> list[Period]:
    """Return the consecutive slots that make up `period`, or raise the reason it cannot be booked."""
    description = f"start_at={period.start.isoformat()} end_at={period.end.isoformat()}"
    if not court.is_bookable:
        raise CourtNotBookableError(f"court_id={court.id} takes no in-app bookings")
    if period.start <= now:
        raise SlotInPastError(f"{description} starts before now={now.isoformat()}")
    if period.end - period.start > timedelta(hours=MAX_BOOKING_HOURS):
        raise BookingTooLongError(f"{description} exceeds {MAX_BOOKING_HOURS} hours", limit=MAX_BOOKING_HOURS)
    if not is_within_hours(court, period):
        raise OutsideHoursError(f"{description} is outside the hours of court_id={court.id}")

    slots = [slot for slot in list_offered_slots(court, now) if period.contains(slot)]
    if slots and len(slots) * (slots[0].end - slots[0].start) == period.end - period.start:
        return slots
    if get_local_date(period.end, court.time_zone) > list_bookable_dates(court, now)[-1]:
        raise SlotBeyondHorizonError(
            f"{description} is over {BOOKING_HORIZON_DAYS} days ahead", limit=BOOKING_HORIZON_DAYS
        )
    raise OffSlotGridError(f"{description} is not whole slots of slot_minutes={court.slot_minutes}")
