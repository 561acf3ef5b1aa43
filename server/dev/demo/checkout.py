from typing import cast
from uuid import UUID

from cutshot.checkout import service
from cutshot.checkout.handlers import PURCHASE_HANDLERS
from cutshot.checkout.schemas import PaymentCreate
from cutshot.payments.models import PaymentKind
from dev.demo.state import DemoState
from dev.fakes.payment_processor import FakePaymentProcessor

DEMO_CARD_NUMBER = "4242424242424242"


def get_fake_processor(state: DemoState) -> FakePaymentProcessor:
    return cast(FakePaymentProcessor, state.runtime.integrations.payment_processor)


async def pay_for_purchase(state: DemoState, kind: PaymentKind, purchase_id: UUID) -> None:
    """Pay as the purchase's owner. Call it outside any open context."""
    body = PaymentCreate(payment_method_id=await get_fake_processor(state).tokenize_card(DEMO_CARD_NUMBER))
    async with state.runtime.open_context() as context:
        purchase = await PURCHASE_HANDLERS[kind].lock_purchase(context, purchase_id)
        await service.pay_for_purchase(context, cast(UUID, purchase.user_id), kind, purchase_id, body)
