"""The feature module that owns each kind of purchase."""

from typing import Protocol, runtime_checkable
from uuid import UUID

from cutshot.bookings import purchases as booking_purchases
from cutshot.coaching import purchases as coaching_purchases
from cutshot.context import Context
from cutshot.payments.models import PaymentKind
from cutshot.payments.purchases import Purchase
from cutshot.registrations import purchases as registration_purchases


class PurchaseHandler(Protocol):
    async def lock_purchase(self, context: Context, purchase_id: UUID) -> Purchase:
        """Lock the purchase's event, court or coach, and expire its overdue holds."""

    async def confirm_purchase(self, context: Context, purchase_id: UUID) -> None:
        """Confirm a locked purchase that was owed and is now paid."""


@runtime_checkable
class AutomaticChargeHandler(Protocol):
    """Implemented as well by a feature that requests automatic charges."""

    async def handle_failed_charge(self, context: Context, purchase_id: UUID) -> None: ...


PURCHASE_HANDLERS: dict[PaymentKind, PurchaseHandler] = {
    PaymentKind.EVENT: registration_purchases,
    PaymentKind.COURT: booking_purchases,
    PaymentKind.COACHING: coaching_purchases,
}
