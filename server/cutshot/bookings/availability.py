"""Reads which slots are free."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import and_, null, or_, select

from cutshot.bookings.models import BookingStatus, CourtBlock, CourtBooking, SlotAlert
from cutshot.bookings.schemas import CourtAvailability, DayAvailability, SlotResponse, SlotStatus
from cutshot.bookings.slots import list_bookable_dates, list_future_slots
from cutshot.context import Context
from cutshot.courts.hours import Period, get_local_date
from cutshot.courts.models import Court


@dataclass(frozen=True)
class Occupancy:
    """A booking, or an admin's block when `booking_id` is None."""

    period: Period
    booking_id: UUID | None
    user_id: UUID | None


async def fetch_occupancies(
    context: Context, court_ids: Sequence[UUID], slots: Sequence[Period]
) -> dict[UUID, list[Occupancy]]:
    """Return, per court, what occupies time between the first and last of `slots`."""
    occupancies: dict[UUID, list[Occupancy]] = defaultdict(list)
    if not slots:
        return occupancies
    start, end = min(slot.start for slot in slots), max(slot.end for slot in slots)
    # An overdue hold is free already, before the job or the next write cancels it.
    is_held = and_(CourtBooking.status == BookingStatus.PENDING, CourtBooking.payment_due_at > context.now)
    bookings = select(
        CourtBooking.court_id,
        CourtBooking.start_at,
        CourtBooking.end_at,
        CourtBooking.id,
        CourtBooking.user_id,
    ).where(
        CourtBooking.court_id.in_(court_ids),
        CourtBooking.end_at > start,
        CourtBooking.start_at < end,
        or_(CourtBooking.status == BookingStatus.CONFIRMED, is_held),
    )
    blocks = select(CourtBlock.court_id, CourtBlock.start_at, CourtBlock.end_at, null(), null()).where(
        CourtBlock.court_id.in_(court_ids), CourtBlock.end_at > start, CourtBlock.start_at < end
    )
    rows = await context.session.execute(bookings.union_all(blocks))
    for court_id, start_at, end_at, booking_id, user_id in rows:
        occupancies[court_id].append(Occupancy(Period(start_at, end_at), booking_id, user_id))
    return occupancies


def find_occupancy(slot: Period, occupancies: Sequence[Occupancy]) -> Occupancy | None:
    return next((occupancy for occupancy in occupancies if occupancy.period.overlaps(slot)), None)


def filter_free_slots(slots: Sequence[Period], occupancies: Sequence[Occupancy]) -> list[Period]:
    """`slots` is in chronological order."""
    if not slots:
        return []
    span = Period(slots[0].start, slots[-1].end)
    overlapping = [occupancy for occupancy in occupancies if occupancy.period.overlaps(span)]
    return [slot for slot in slots if find_occupancy(slot, overlapping) is None]


async def fetch_free_slots(context: Context, court_id: UUID, slots: Sequence[Period]) -> list[Period]:
    occupancies = await fetch_occupancies(context, [court_id], slots)
    return filter_free_slots(slots, occupancies[court_id])


def get_slot_status(occupancy: Occupancy | None, user_id: UUID) -> SlotStatus:
    if occupancy is None:
        return SlotStatus.FREE
    if occupancy.booking_id is None:
        return SlotStatus.BLOCKED
    return SlotStatus.OWN if occupancy.user_id == user_id else SlotStatus.TAKEN


async def list_day_slots(
    context: Context, court: Court, local_date: date, user_id: UUID
) -> list[SlotResponse]:
    slots = list_future_slots(court, local_date, context.now)
    occupancies = await fetch_occupancies(context, [court.id], slots)
    alerts = select(SlotAlert.start_at).where(SlotAlert.court_id == court.id, SlotAlert.user_id == user_id)
    alert_starts = set(await context.session.scalars(alerts))
    responses = []
    for slot in slots:
        occupancy = find_occupancy(slot, occupancies[court.id])
        responses.append(
            SlotResponse(
                start_at=slot.start,
                end_at=slot.end,
                status=get_slot_status(occupancy, user_id),
                own_booking_id=occupancy.booking_id if occupancy and occupancy.user_id == user_id else None,
                has_alert=slot.start in alert_starts,
            )
        )
    return responses


async def get_availability(context: Context, court: Court) -> CourtAvailability:
    dates = list_bookable_dates(court, context.now)
    slots_by_date = {local_date: list_future_slots(court, local_date, context.now) for local_date in dates}
    all_slots = [slot for slots in slots_by_date.values() for slot in slots]
    occupancies = await fetch_occupancies(context, [court.id], all_slots)
    availability = CourtAvailability(days=[], next_free_at=None)
    for local_date, slots in slots_by_date.items():
        free_slots = filter_free_slots(slots, occupancies[court.id])
        day = DayAvailability(date=local_date, slot_count=len(slots), free_slot_count=len(free_slots))
        availability.days.append(day)
        if free_slots and availability.next_free_at is None:
            availability.next_free_at = free_slots[0].start
    return availability


async def list_court_ids_free_today(context: Context) -> list[UUID]:
    courts = await context.session.scalars(select(Court).where(Court.slot_minutes.is_not(None)))
    slots_by_court_id = {
        court.id: list_future_slots(court, get_local_date(context.now, court.time_zone), context.now)
        for court in courts
    }
    all_slots = [slot for slots in slots_by_court_id.values() for slot in slots]
    occupancies = await fetch_occupancies(context, list(slots_by_court_id), all_slots)
    return [
        court_id
        for court_id, slots in slots_by_court_id.items()
        if filter_free_slots(slots, occupancies[court_id])
    ]
