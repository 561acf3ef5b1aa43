"""Locks a court for a write, after cancelling its unpaid bookings that are past their deadline."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from cutshot.bookings.alerts import publish_availability
from cutshot.bookings.models import BookingStatus, CancellationCause, CourtBooking
from cutshot.context import Context
from cutshot.core.errors import NotFoundError
from cutshot.courts.models import Court
from cutshot.courts.service import lock_court
from cutshot.payments import service as payments
from cutshot.payments.models import PaymentKind


async def close_bookings(
    context: Context, bookings: Sequence[CourtBooking], cause: CancellationCause, *, is_refund_due: bool
) -> None:
    booking_ids = [booking.id for booking in bookings]
    refunds: dict[UUID, int] = {}
    if is_refund_due:
        refunds = await payments.request_refunds(context, PaymentKind.COURT, booking_ids)
    else:
        await payments.release_purchases(context, PaymentKind.COURT, booking_ids)
    for booking in bookings:
        booking.status = BookingStatus.REFUNDED if booking.id in refunds else BookingStatus.CANCELLED
        booking.cancellation_cause = cause
        booking.payment_due_at = None
    await context.session.flush()
    context.invalidate_tags({booking.user_id for booking in bookings}, "bookings", "agenda")


async def expire_overdue_holds(context: Context, court: Court) -> bool:
    """Return whether any hold expired. The caller has the court's lock."""
    statement = select(CourtBooking).where(
        CourtBooking.court_id == court.id, CourtBooking.payment_due_at <= context.now
    )
    bookings = (await context.session.scalars(statement)).all()
    if bookings:
        await close_bookings(context, bookings, CancellationCause.PAYMENT_OVERDUE, is_refund_due=False)
    return bool(bookings)


async def lock_court_schedule(context: Context, court_id: UUID) -> Court:
    court = await lock_court(context, court_id)
    if await expire_overdue_holds(context, court):
        await publish_availability(context, court)
    return court


async def lock_booking(context: Context, booking_id: UUID) -> tuple[CourtBooking, Court]:
    court_id = await context.session.scalar(select(CourtBooking.court_id).filter_by(id=booking_id))
    if court_id is None:
        raise NotFoundError(f"booking_id={booking_id} does not exist")
    court = await lock_court_schedule(context, court_id)
    return await context.session.get_one(CourtBooking, booking_id, populate_existing=True), court
