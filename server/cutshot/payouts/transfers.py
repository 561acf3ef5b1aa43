"""Commits one payout per finished event or coach session, then sends it."""

from uuid import UUID

from sqlalchemy import select

from cutshot.context import Context, Runtime
from cutshot.core.formatting import format_money
from cutshot.notifications.models import NotificationCategory
from cutshot.notifications.service import NotificationContent, notify_users
from cutshot.payments.models import IS_COLLECTED, Payment
from cutshot.payments.processing import claim_due_rows, get_processor_or_raise, suppress_processor_outage
from cutshot.payments.service import mark_paid_out
from cutshot.payouts.amounts import compute_fee_cents, get_outstanding_deduction_cents
from cutshot.payouts.models import Payout, PayoutAccount, PayoutStatus
from cutshot.payouts.sources import SOURCES

PAYABLE_SOURCES = (
    select(PayoutAccount.user_id, SOURCES.c.id, SOURCES.c.start_at)
    .distinct()
    .join_from(Payment, SOURCES, SOURCES.c.id == Payment.source_id)
    .join(PayoutAccount, PayoutAccount.user_id == Payment.payee_id)
    .where(IS_COLLECTED, Payment.paid_out_at.is_(None), SOURCES.c.is_finished, PayoutAccount.is_onboarded)
    .order_by(SOURCES.c.start_at)
)


async def create_payout(context: Context, payee_id: UUID, source_id: UUID) -> None:
    # Lock the account so that concurrent payouts of one payee do not recover the same refund twice.
    account = await context.session.get(PayoutAccount, payee_id, with_for_update=True)
    if account is None or not (total_cents := await mark_paid_out(context, source_id)):
        return
    fee_cents = compute_fee_cents(total_cents)
    deduction_cents = min(await get_outstanding_deduction_cents(context, payee_id), total_cents - fee_cents)
    context.session.add(
        Payout(
            payee_id=payee_id,
            payee_ref=account.processor_ref,
            source_id=source_id,
            fee_cents=fee_cents,
            deduction_cents=deduction_cents,
            amount_cents=total_cents - fee_cents - deduction_cents,
            status=PayoutStatus.PENDING,
            created_at=context.now,
            process_at=context.now,
        )
    )


async def send_payout(context: Context, payout: Payout) -> None:
    processor_ref = None
    if payout.amount_cents > 0:
        processor_ref = await get_processor_or_raise(context).create_payout(
            payout.payee_ref, payout.amount_cents, idempotency_key=f"{payout.id}:payout"
        )
    await context.session.refresh(payout, with_for_update=True)
    if payout.status == PayoutStatus.SENT:
        return
    payout.status = PayoutStatus.SENT
    payout.processor_ref = processor_ref
    payout.sent_at = context.now
    payout.process_at = None
    context.invalidate_tags([payout.payee_id], "payouts")
    if payout.amount_cents > 0:
        content = NotificationContent(
            category=NotificationCategory.ACCOUNT,
            title=f"{format_money(payout.amount_cents)} is on its way",
            body="We’ve sent your payout. Its statement shows what was collected and the fee.",
            link="payouts",
            is_emailed=True,
        )
        await notify_users(context, [payout.payee_id], content)


async def send_due_payouts(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        for payee_id, source_id, _ in (await context.session.execute(PAYABLE_SOURCES)).all():
            await create_payout(context, payee_id, source_id)
            await context.commit()
        async for payout in claim_due_rows(context, Payout):
            with suppress_processor_outage(payout_id=payout.id):
                await send_payout(context, payout)
