from uuid import uuid4

from sqlalchemy import select

from cutshot.payments.models import Payment, PaymentStatus
from cutshot.payouts.models import Payout, PayoutStatus
from tests.factories.registrations import register_client
from tests.support import fetch_all, insert_rows

VALID_CARD_NUMBER = "4242424242424242"
DECLINED_CARD_NUMBER = "4000000000000002"
# Fails when charged off-session.
ON_SESSION_CARD_NUMBER = "4000002760003184"


async def tokenize_card(client, number=VALID_CARD_NUMBER):
    card = {"number": number, "expiryMonth": 12, "expiryYear": 2040, "cvc": "123"}
    return (await client.post_json("/dev/processor/tokens", card))["paymentMethodId"]


async def save_card(client, number=VALID_CARD_NUMBER):
    return await client.post_json("/api/cards", {"paymentMethodId": await tokenize_card(client, number)})


async def pay_for_purchase(client, kind, purchase_id, number=VALID_CARD_NUMBER, **fields):
    """Check out with a new card, and return the response."""
    body = {"paymentMethodId": await tokenize_card(client, number), **fields}
    return await client.post(f"/api/checkout/{kind}/{purchase_id}/payment", json=body)


async def create_payment(runtime, user, kind, purchase_id, amount_cents, **overrides):
    """Charge the fake processor and insert the succeeded payment."""
    processor = runtime.integrations.payment_processor
    payment_id = uuid4()
    intent = await processor.create_intent(kind, amount_cents, idempotency_key=f"{payment_id}:create")
    await processor.confirm_intent(
        intent.ref,
        await processor.tokenize_card(VALID_CARD_NUMBER),
        customer_id=user.id,
        is_off_session=False,
        idempotency_key=f"{payment_id}:confirm:1",
    )
    now = runtime.integrations.clock.get_time()
    fields = {
        "id": payment_id,
        "user_id": user.id,
        "kind": kind,
        "purchase_id": purchase_id,
        "amount_cents": amount_cents,
        "status": PaymentStatus.SUCCEEDED,
        "processor_ref": intent.ref,
        "title": "Spring Open",
        "item_label": "Entry fee",
        "link": "schedule",
        "card_brand": "Visa",
        "card_last_digits": "4242",
        "created_at": now,
        "paid_at": now,
    }
    payment = Payment(**fields | overrides)
    await insert_rows(runtime, payment)
    return payment


async def create_paid_registration(client, event):
    registration = await register_client(client, event)
    response = await pay_for_purchase(client, "event", registration["id"])
    assert response.status_code == 200, response.text
    return registration


async def complete_onboarding(client):
    onboarding = await client.post_json("/api/payouts/onboarding")
    await client.post(onboarding["onboardingUrl"])
    await client.get_json("/api/payouts/overview")


async def list_payment_statuses(runtime):
    return sorted(await fetch_all(runtime, select(Payment.status)))


async def assert_reconciled(runtime, expected_balance_cents):
    """Assert that the processor's balance and our records both come to `expected_balance_cents`."""
    charges = await fetch_all(runtime, select(Payment.amount_cents).filter_by(status=PaymentStatus.SUCCEEDED))
    payouts = await fetch_all(runtime, select(Payout.amount_cents).filter_by(status=PayoutStatus.SENT))
    processor_cents = await runtime.integrations.payment_processor.get_balance_cents()
    assert (sum(charges) - sum(payouts), processor_cents) == (expected_balance_cents, expected_balance_cents)
