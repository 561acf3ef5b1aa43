"""Records what the processor reported about a payment. Recording an outcome twice changes nothing."""

from cutshot.checkout.handlers import PURCHASE_HANDLERS, AutomaticChargeHandler
from cutshot.context import Context
from cutshot.integrations.payment_processor import Intent, IntentStatus
from cutshot.payments.models import Payment, PaymentStatus
from cutshot.payments.processing import lock_payment
from cutshot.payments.purchases import Purchase, PurchaseStatus
from cutshot.payments.refunds import send_refunds_after_commit


async def record_outcome(context: Context, payment: Payment, intent: Intent) -> None:
    """Record `intent` as the outcome of the attempt that `payment` held when it was last read."""
    # The call to the processor took time, and deadlines are compared with context.now.
    context.now = context.integrations.clock.get_time()
    attempt_number = payment.attempt_number
    purchase = await PURCHASE_HANDLERS[payment.kind].lock_purchase(context, payment.purchase_id)
    payment = await lock_payment(context, payment.id)
    if payment.paid_at is not None:
        return

    payment.processor_ref = intent.ref
    if intent.card and payment.user_id:
        payment.card_brand = intent.card.brand
        payment.card_last_digits = intent.card.last_digits
    is_owed = purchase.status == PurchaseStatus.OWED and payment.released_at is None
    if intent.status == IntentStatus.SUCCEEDED:
        await record_charge(context, payment, purchase, is_owed=is_owed)
    elif intent.status == IntentStatus.CANCELLED:
        payment.status = PaymentStatus.FAILED
        payment.released_at = payment.released_at or context.now
        payment.process_at = None
    elif payment.status == PaymentStatus.PENDING and payment.attempt_number == attempt_number:
        await record_decline(context, payment, intent, is_owed=is_owed)
    context.invalidate_tags(filter(None, [payment.user_id, payment.payee_id]), "payments", "agenda")


async def record_charge(context: Context, payment: Payment, purchase: Purchase, *, is_owed: bool) -> None:
    payment.status = PaymentStatus.SUCCEEDED
    payment.decline_reason = None
    payment.paid_at = context.now
    payment.title = purchase.title
    payment.item_label = purchase.item_label
    payment.link = purchase.link
    payment.payee_id = purchase.payee_id
    payment.source_id = purchase.source_id
    if is_owed:
        payment.process_at = None
        await PURCHASE_HANDLERS[payment.kind].confirm_purchase(context, payment.purchase_id)
    else:
        payment.released_at = payment.process_at = context.now
        send_refunds_after_commit(context)


async def record_decline(context: Context, payment: Payment, intent: Intent, *, is_owed: bool) -> None:
    payment.status = PaymentStatus.FAILED
    payment.decline_reason = intent.decline_reason
    if not is_owed:
        payment.released_at = payment.process_at = context.now
        return
    payment.process_at = None
    handler = PURCHASE_HANDLERS[payment.kind]
    if payment.is_off_session and isinstance(handler, AutomaticChargeHandler):
        await handler.handle_failed_charge(context, payment.purchase_id)
