"""A card processor that declines the card ending 0002, and the card ending 3184 when off-session."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from hashlib import sha256
from typing import Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter

from cutshot.core.settings import Settings
from cutshot.integrations.payment_processor import (
    MINIMUM_CHARGE_CENTS,
    Card,
    DeclineReason,
    Intent,
    IntentStatus,
    InvalidPaymentMethodError,
    PayeeAccount,
)
from dev.fakes.processor_faults import FaultInjector
from dev.fakes.processor_store import ProcessorStore, Records

CARD_BRANDS = {"2": "Mastercard", "3": "Amex", "4": "Visa", "5": "Mastercard", "6": "Discover"}

parse_intent = TypeAdapter(Intent).validate_python
parse_payee_account = TypeAdapter(PayeeAccount).validate_python


def is_usable(method: Any, customer_id: UUID | None) -> bool:
    return bool(method) and not method["is_detached"] and method["customer_id"] in (None, str(customer_id))


def find_decline_reason(method: Any, customer_id: UUID | None, is_off_session: bool) -> DeclineReason | None:
    if not is_usable(method, customer_id):
        return DeclineReason.INVALID_PAYMENT_METHOD
    if method["card"]["last_digits"] == "0002":
        return DeclineReason.CARD_DECLINED
    if method["card"]["last_digits"] == "3184" and is_off_session:
        return DeclineReason.AUTHENTICATION_REQUIRED
    return None


class FakePaymentProcessor(FaultInjector):
    """Like a real processor, it moves money again for each new idempotency key."""

    def __init__(self, settings: Settings) -> None:
        super().__init__()
        self.public_url = settings.public_url
        self.store = ProcessorStore(settings.database_url)

    @asynccontextmanager
    async def run_operation(self, operation: str) -> AsyncIterator[Records]:
        with self.apply_faults(operation):
            async with self.store.open_records() as records:
                yield records

    async def create_intent(self, kind: str, amount_cents: int, *, idempotency_key: str) -> Intent:
        if amount_cents < MINIMUM_CHARGE_CENTS:
            raise ValueError(f"amount_cents={amount_cents} is below {MINIMUM_CHARGE_CENTS}")
        intent = Intent(f"intent_{idempotency_key}", IntentStatus.REQUIRES_PAYMENT_METHOD)
        async with self.run_operation("create_intent") as records:
            if await records.get_value(intent.ref) is None:
                value = {"ref": intent.ref, "status": intent.status, "amount_cents": amount_cents}
                await records.set_value(intent.ref, value)
        return intent

    async def confirm_intent(
        self,
        intent_ref: str,
        payment_method_id: str,
        *,
        customer_id: UUID | None,
        is_off_session: bool,
        idempotency_key: str,
    ) -> Intent:
        async with self.run_operation("confirm_intent") as records:
            if first_outcome := await records.get_value(f"outcome_{idempotency_key}"):
                return parse_intent(first_outcome)
            intent = await records.get_value(intent_ref)
            if intent["status"] == IntentStatus.REQUIRES_PAYMENT_METHOD:
                method = await records.get_value(f"method_{payment_method_id}")
                intent["card"] = method and method["card"]
                intent["decline_reason"] = find_decline_reason(method, customer_id, is_off_session)
                if intent["decline_reason"] is None:
                    intent["status"] = IntentStatus.SUCCEEDED
                await records.set_value(intent_ref, intent)
            await records.set_value(f"outcome_{idempotency_key}", intent)
            return parse_intent(intent)

    async def retrieve_intent(self, intent_ref: str) -> Intent:
        async with self.run_operation("retrieve_intent") as records:
            return parse_intent(await records.get_value(intent_ref))

    async def cancel_intent(self, intent_ref: str) -> Intent:
        async with self.run_operation("cancel_intent") as records:
            intent = await records.get_value(intent_ref)
            if intent["status"] != IntentStatus.SUCCEEDED:
                intent["status"] = IntentStatus.CANCELLED
                await records.set_value(intent_ref, intent)
            return parse_intent(intent)

    async def refund_payment(self, intent_ref: str, *, idempotency_key: str) -> None:
        async with self.run_operation("refund_payment") as records:
            intent = await records.get_value(intent_ref)
            if intent["status"] != IntentStatus.SUCCEEDED:
                raise ValueError(f"intent_ref={intent_ref} has status={intent['status']}")
            await records.set_value(f"refund_{idempotency_key}", intent["amount_cents"])

    async def save_card(self, customer_id: UUID, payment_method_id: str) -> Card:
        async with self.run_operation("save_card") as records:
            method = await records.get_value(f"method_{payment_method_id}")
            if not is_usable(method, customer_id):
                raise InvalidPaymentMethodError(f"payment_method_id={payment_method_id} cannot be saved")
            await records.set_value(f"method_{payment_method_id}", method | {"customer_id": customer_id})
            return Card(**method["card"])

    async def detach_card(self, payment_method_id: str) -> None:
        async with self.run_operation("detach_card") as records:
            if method := await records.get_value(f"method_{payment_method_id}"):
                await records.set_value(f"method_{payment_method_id}", method | {"is_detached": True})

    async def onboard_payee(self, payee_id: UUID, return_url: str) -> PayeeAccount:
        ref = f"payee_{payee_id.hex}"
        async with self.run_operation("onboard_payee") as records:
            payee = await records.get_value(ref) or {"ref": ref, "is_onboarded": False}
            payee |= {
                "return_url": return_url,
                "onboarding_url": f"{self.public_url}/dev/processor/payees/{ref}",
            }
            await records.set_value(ref, payee)
            return parse_payee_account(payee)

    async def retrieve_payee(self, payee_ref: str) -> PayeeAccount:
        async with self.run_operation("retrieve_payee") as records:
            return parse_payee_account(await records.get_value(payee_ref))

    async def create_payout(self, payee_ref: str, amount_cents: int, *, idempotency_key: str) -> str:
        ref = f"payout_{idempotency_key}"
        async with self.run_operation("create_payout") as records:
            if not (await records.get_value(payee_ref))["is_onboarded"]:
                raise ValueError(f"payee_ref={payee_ref} is not onboarded")
            if await records.get_value(ref) is None:
                await records.set_value(ref, amount_cents)
        return ref

    # The methods below stand for the processor's client SDK, hosted pages and dashboard.

    async def tokenize_card(self, number: str, expiry_month: int = 12, expiry_year: int = 2040) -> str:
        payment_method_id = f"pm_{uuid4().hex}"
        fingerprint = sha256(number.encode()).hexdigest()[:16]
        card = Card(CARD_BRANDS.get(number[0], "Card"), number[-4:], expiry_month, expiry_year, fingerprint)
        async with self.run_operation("tokenize_card") as records:
            method = {"card": card, "customer_id": None, "is_detached": False}
            await records.set_value(f"method_{payment_method_id}", method)
        return payment_method_id

    async def complete_onboarding(self, payee_ref: str) -> str | None:
        """Return the payee's return URL, or None if `payee_ref` is unknown."""
        async with self.store.open_records() as records:
            if not payee_ref.startswith("payee_") or not (payee := await records.get_value(payee_ref)):
                return None
            await records.set_value(payee_ref, payee | {"is_onboarded": True})
            return str(payee["return_url"])

    async def list_charge_amounts(self) -> list[int]:
        async with self.store.open_records() as records:
            intents = await records.list_values("intent_")
        return [intent["amount_cents"] for intent in intents if intent["status"] == IntentStatus.SUCCEEDED]

    async def count_charges(self) -> int:
        return len(await self.list_charge_amounts())

    async def get_balance_cents(self) -> int:
        """Return the charges, less refunds and payouts."""
        async with self.store.open_records() as records:
            debits = await records.list_values("refund_") + await records.list_values("payout_")
        return sum(await self.list_charge_amounts()) - int(sum(debits))

    async def reset_state(self) -> None:
        self.is_available = True
        self.faults.clear()
        async with self.store.open_records() as records:
            await records.delete_values()

    async def close_connections(self) -> None:
        await self.store.engine.dispose()
