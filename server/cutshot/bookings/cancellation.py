from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from cutshot.bookings.alerts import publish_availability
from cutshot.bookings.holds import close_bookings, lock_booking
from cutshot.bookings.models import ACTIVE_STATUSES, CancellationCause, CourtBooking, SlotAlert
from cutshot.bookings.notices import build_admin_cancellation_notice
from cutshot.bookings.service import is_cancellable_by_user
from cutshot.context import Context
from cutshot.core.errors import ConflictError
from cutshot.courts.models import Court
from cutshot.notifications.service import send_notifications
from cutshot.payments import service as payments


class BookingStartedError(ConflictError):
    code = "booking_started"


async def cancel_own_booking(context: Context, booking_id: UUID) -> CourtBooking:
    """Cancel under the refund rule. Repeating it changes nothing."""
    booking, court = await lock_booking(context, booking_id)
    if booking.status not in ACTIVE_STATUSES:
        return booking
    if not is_cancellable_by_user(context, booking):
        raise BookingStartedError(f"booking_id={booking_id} started at {booking.start_at.isoformat()}")
    is_refund_due = payments.is_refund_due(context.now, booking.start_at)
    await close_bookings(context, [booking], CancellationCause.USER, is_refund_due=is_refund_due)
    await publish_availability(context, court)
    return booking


async def refund_bookings(context: Context, court: Court, bookings: Sequence[CourtBooking]) -> None:
    """Cancel on an admin's behalf, with a full refund. The caller publishes the court's availability."""
    await close_bookings(context, bookings, CancellationCause.ADMIN, is_refund_due=True)
    notices = [(booking.user_id, build_admin_cancellation_notice(booking, court)) for booking in bookings]
    await send_notifications(context, notices)


async def refund_booking(context: Context, booking_id: UUID) -> None:
    booking, court = await lock_booking(context, booking_id)
    if booking.status in ACTIVE_STATUSES:
        await refund_bookings(context, court, [booking])
        await publish_availability(context, court)


async def remove_user_data(context: Context, user_id: UUID) -> None:
    # Ordering by court_id gives concurrent deletions the same lock order.
    statement = (
        select(CourtBooking.id)
        .where(
            CourtBooking.user_id == user_id,
            CourtBooking.start_at > context.now,
            CourtBooking.status.in_(ACTIVE_STATUSES),
        )
        .order_by(CourtBooking.court_id)
    )
    for booking_id in (await context.session.scalars(statement)).all():
        await cancel_own_booking(context, booking_id)
    await context.session.execute(delete(SlotAlert).where(SlotAlert.user_id == user_id))
