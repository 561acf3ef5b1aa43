"""Sends the refund of each payment that is both succeeded and released."""

from functools import partial

from cutshot.context import Context, Runtime
from cutshot.core.formatting import format_money
from cutshot.notifications.models import NotificationCategory
from cutshot.notifications.service import NotificationContent, notify_users
from cutshot.payments.models import Payment, PaymentStatus
from cutshot.payments.processing import (
    claim_due_rows,
    get_processor_or_raise,
    lock_payment,
    suppress_processor_outage,
)


def send_refunds_after_commit(context: Context) -> None:
    # The refunds get their own task, so that a mass refund does not delay the commit's socket events.
    async def start_refund_task() -> None:
        context.runtime.start_background_task([partial(send_due_refunds, context.runtime)])

    context.run_after_commit(start_refund_task)


async def send_due_refunds(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        async for payment in claim_due_rows(context, Payment, Payment.status == PaymentStatus.SUCCEEDED):
            with suppress_processor_outage(payment_id=payment.id):
                await send_refund(context, payment)


async def send_refund(context: Context, payment: Payment) -> None:
    await get_processor_or_raise(context).refund_payment(
        str(payment.processor_ref), idempotency_key=f"{payment.id}:refund"
    )
    payment = await lock_payment(context, payment.id)
    if payment.status == PaymentStatus.REFUNDED:
        return
    payment.status = PaymentStatus.REFUNDED
    payment.refunded_at = context.now
    payment.process_at = None
    context.invalidate_tags(filter(None, [payment.user_id, payment.payee_id]), "payments")
    if payment.user_id is None:
        return
    content = NotificationContent(
        category=NotificationCategory.BOOKING_CONFIRMATION,
        title=f"{format_money(payment.amount_cents)} refunded",
        body=f"{payment.title}: the money is on its way back to your card. It can take 5 to 10 days.",
        link="payments",
        is_emailed=True,
    )
    await notify_users(context, [payment.user_id], content)
