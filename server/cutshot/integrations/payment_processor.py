"""The card processor's interface. Every call raises ProcessorUnavailableError when its outcome is unknown."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from cutshot.core.errors import InvalidInputError, UnavailableError

MINIMUM_CHARGE_CENTS = 50


class ProcessorUnavailableError(UnavailableError):
    """The call may have had its effect. Repeat it with the same idempotency key."""

    code = "payment_processor_unavailable"


class InvalidPaymentMethodError(InvalidInputError):
    code = "invalid_payment_method"


class IntentStatus(StrEnum):
    REQUIRES_PAYMENT_METHOD = "requires_payment_method"
    SUCCEEDED = "succeeded"
    CANCELLED = "cancelled"


class DeclineReason(StrEnum):
    CARD_DECLINED = "card_declined"
    AUTHENTICATION_REQUIRED = "authentication_required"
    INVALID_PAYMENT_METHOD = "invalid_payment_method"


@dataclass(frozen=True)
class Card:
    brand: str
    last_digits: str
    expiry_month: int
    expiry_year: int
    # Equal for all payment methods made from one card number.
    fingerprint: str


@dataclass(frozen=True)
class Intent:
    ref: str
    status: IntentStatus
    card: Card | None = None
    decline_reason: DeclineReason | None = None


@dataclass(frozen=True)
class PayeeAccount:
    ref: str
    is_onboarded: bool
    # The processor's page on which the payee enters identity and bank details.
    onboarding_url: str


class PaymentProcessor(Protocol):
    """A repeated `idempotency_key` returns the first call's outcome, a decline included."""

    async def create_intent(self, kind: str, amount_cents: int, *, idempotency_key: str) -> Intent: ...

    async def confirm_intent(
        self,
        intent_ref: str,
        payment_method_id: str,
        *,
        customer_id: UUID | None,
        is_off_session: bool,
        idempotency_key: str,
    ) -> Intent:
        """Charge the card. A decline returns the intent to REQUIRES_PAYMENT_METHOD, with a reason."""

    async def retrieve_intent(self, intent_ref: str) -> Intent: ...

    async def cancel_intent(self, intent_ref: str) -> Intent:
        """Return the intent as CANCELLED, or as SUCCEEDED if it was already charged."""

    async def refund_payment(self, intent_ref: str, *, idempotency_key: str) -> None: ...

    async def save_card(self, customer_id: UUID, payment_method_id: str) -> Card:
        """Raise InvalidPaymentMethodError if the method is unknown, detached or another customer's."""

    async def detach_card(self, payment_method_id: str) -> None: ...

    async def onboard_payee(self, payee_id: UUID, return_url: str) -> PayeeAccount:
        """Create the payee's account if it is missing."""

    async def retrieve_payee(self, payee_ref: str) -> PayeeAccount: ...

    async def create_payout(self, payee_ref: str, amount_cents: int, *, idempotency_key: str) -> str:
        """Return the payout's reference."""
