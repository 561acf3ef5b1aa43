from uuid import uuid4

from cutshot.payments.models import Payment, PaymentStatus
from tests.support import insert_rows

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
