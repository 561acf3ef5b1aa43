"""Presents a court booking to checkout."""

from uuid import UUID

from cutshot.bookings.holds import lock_booking
from cutshot.bookings.models import BookingStatus
from cutshot.bookings.notices import format_booking_time, get_booking_link
from cutshot.bookings.service import confirm_booking
from cutshot.context import Context
from cutshot.payments.purchases import Purchase, PurchaseStatus

PURCHASE_STATUSES = {
    BookingStatus.PENDING: PurchaseStatus.OWED,
    BookingStatus.CONFIRMED: PurchaseStatus.CONFIRMED,
    BookingStatus.CANCELLED: PurchaseStatus.CLOSED,
    BookingStatus.REFUNDED: PurchaseStatus.CLOSED,
}


async def lock_purchase(context: Context, purchase_id: UUID) -> Purchase:
    booking, court = await lock_booking(context, purchase_id)
    return Purchase(
        user_id=booking.user_id,
        status=PURCHASE_STATUSES[booking.status],
        title=court.name,
        lines=[format_booking_time(booking, court), ", ".join(filter(None, [court.address, court.city]))],
        surface=court.surface,
        item_label="Court time",
        amount_cents=booking.amount_cents,
        payee_id=None,
        source_id=court.id,
        start_at=booking.start_at,
        time_zone=court.time_zone,
        payment_due_at=booking.payment_due_at,
        link=get_booking_link(booking),
    )


async def confirm_purchase(context: Context, purchase_id: UUID) -> None:
    await confirm_booking(context, *await lock_booking(context, purchase_id))
