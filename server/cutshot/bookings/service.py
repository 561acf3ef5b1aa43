from uuid import UUID

from sqlalchemy import func, select

from cutshot.bookings.alerts import publish_availability
from cutshot.bookings.availability import fetch_free_slots
from cutshot.bookings.holds import expire_overdue_holds
from cutshot.bookings.models import ACTIVE_STATUSES, BookingStatus, CourtBooking
from cutshot.bookings.notices import build_confirmation_notice
from cutshot.bookings.schemas import BookingCreate, BookingFields, BookingResponse
from cutshot.bookings.slots import split_into_slots
from cutshot.context import Context
from cutshot.core.errors import ConflictError, NotFoundError
from cutshot.courts.models import Court
from cutshot.courts.schemas import CourtSummary
from cutshot.courts.service import get_court_or_raise, lock_court
from cutshot.notifications.service import notify_users
from cutshot.payments import service as payments

MAX_HOLDS_PER_USER = 3


class SlotTakenError(ConflictError):
    code = "slot_taken"


class TooManyCourtHoldsError(ConflictError):
    code = "too_many_court_holds"


async def check_hold_limit(context: Context, user_id: UUID) -> None:
    statement = select(func.count()).where(
        CourtBooking.user_id == user_id, CourtBooking.payment_due_at > context.now
    )
    hold_count = (await context.session.execute(statement)).scalar_one()
    if hold_count >= MAX_HOLDS_PER_USER:
        raise TooManyCourtHoldsError(
            f"user_id={user_id} has hold_count={hold_count} unpaid bookings", limit=MAX_HOLDS_PER_USER
        )


async def create_booking(context: Context, user_id: UUID, body: BookingCreate) -> CourtBooking:
    """Hold the slots until payment, or confirm them at once if they cost nothing."""
    court = await lock_court(context, body.court_id)
    await expire_overdue_holds(context, court)
    slots = split_into_slots(court, body.period, context.now)
    if await fetch_free_slots(context, court.id, slots) != slots:
        raise SlotTakenError(f"slot taken: court_id={court.id} start_at={body.start_at.isoformat()}")
    amount_cents = len(slots) * (court.price_per_slot_cents or 0)
    payments.require_in_app_payment(context, amount_cents)
    await check_hold_limit(context, user_id)

    booking = CourtBooking(
        court_id=court.id,
        user_id=user_id,
        start_at=body.start_at,
        end_at=body.end_at,
        amount_cents=amount_cents,
        status=BookingStatus.PENDING,
        payment_due_at=context.now + payments.HOLD_DURATION,
        created_at=context.now,
    )
    context.session.add(booking)
    await context.session.flush()
    if amount_cents == 0:
        await confirm_booking(context, booking, court)
    await publish_availability(context, court)
    return booking


async def confirm_booking(context: Context, booking: CourtBooking, court: Court) -> None:
    booking.status = BookingStatus.CONFIRMED
    booking.payment_due_at = None
    await notify_users(context, [booking.user_id], build_confirmation_notice(booking, court))
    context.invalidate_tags([booking.user_id], "bookings", "agenda")


async def get_own_booking_or_raise(context: Context, booking_id: UUID, user_id: UUID) -> CourtBooking:
    booking = await context.session.get(CourtBooking, booking_id)
    if booking is None or booking.user_id != user_id:
        raise NotFoundError(f"user_id={user_id} has no booking_id={booking_id}")
    return booking


def is_cancellable_by_user(context: Context, booking: CourtBooking) -> bool:
    has_started = booking.start_at <= context.now
    return booking.status == BookingStatus.PENDING or (booking.status in ACTIVE_STATUSES and not has_started)


async def build_booking_response(context: Context, booking: CourtBooking) -> BookingResponse:
    court = await get_court_or_raise(context, booking.court_id)
    is_paid = booking.status == BookingStatus.CONFIRMED
    is_refundable = is_paid and payments.is_refund_due(context.now, booking.start_at)
    return BookingResponse(
        **dict(BookingFields.model_validate(booking)),
        court=CourtSummary.model_validate(court),
        court_phone=court.phone,
        payment_due_at=booking.payment_due_at,
        cancellation_cause=booking.cancellation_cause,
        is_cancellable=is_cancellable_by_user(context, booking),
        refund_deadline=payments.get_refund_deadline(booking.start_at),
        refundable_cents=booking.amount_cents if is_refundable else 0,
    )
