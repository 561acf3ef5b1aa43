"""Calls the processor for a committed payment, with no lock or connection held, and records the outcome."""

from cutshot.checkout.outcomes import record_outcome
from cutshot.context import Context, Runtime
from cutshot.integrations.payment_processor import IntentStatus, PaymentProcessor
from cutshot.payments.models import Payment, PaymentStatus
from cutshot.payments.processing import (
    claim_due_rows,
    get_processor_or_raise,
    suppress_processor_outage,
)


async def get_or_create_intent_ref(processor: PaymentProcessor, payment: Payment) -> str:
    if payment.processor_ref:
        return payment.processor_ref
    intent = await processor.create_intent(
        payment.kind, payment.amount_cents, idempotency_key=f"{payment.id}:create"
    )
    return intent.ref


async def charge_payment(context: Context, payment: Payment) -> None:
    """Commit, then confirm the payment's latest attempt. A repeat replays that attempt's outcome."""
    processor = get_processor_or_raise(context)
    await context.commit()
    intent = await processor.confirm_intent(
        await get_or_create_intent_ref(processor, payment),
        payment.payment_method_id,
        customer_id=payment.user_id,
        is_off_session=payment.is_off_session,
        idempotency_key=f"{payment.id}:confirm:{payment.attempt_number}",
    )
    await record_outcome(context, payment, intent)
    await context.commit()


async def close_payment(context: Context, payment: Payment) -> None:
    """Record the payment's charge if there was one; otherwise cancel its intent so that none can follow."""
    processor = get_processor_or_raise(context)
    intent = await processor.retrieve_intent(await get_or_create_intent_ref(processor, payment))
    if intent.status == IntentStatus.REQUIRES_PAYMENT_METHOD:
        intent = await processor.cancel_intent(intent.ref)
    await record_outcome(context, payment, intent)


async def settle_due_payments(runtime: Runtime) -> None:
    """Send automatic charges, and close the payments that are released or whose outcome is unknown."""
    async with runtime.open_context() as context:
        is_uncharged = Payment.status.in_([PaymentStatus.PENDING, PaymentStatus.FAILED])
        async for payment in claim_due_rows(context, Payment, is_uncharged):
            with suppress_processor_outage(payment_id=payment.id):
                if payment.is_off_session and payment.released_at is None:
                    await charge_payment(context, payment)
                else:
                    await close_payment(context, payment)
