from uuid import UUID

from sqlalchemy import func, select

from cutshot.context import Context
from cutshot.payments.models import Payment
from cutshot.payouts.models import Payout

FEE_PERCENT = 5

IS_LATE_REFUND = Payment.released_at.is_not(None) & Payment.paid_out_at.is_not(None)


def compute_fee_cents(total_cents: int) -> int:
    """Return FEE_PERCENT of `total_cents`, rounded half up."""
    return (total_cents * FEE_PERCENT + 50) // 100


async def get_outstanding_deduction_cents(context: Context, payee_id: UUID) -> int:
    """Return the refunds of paid-out payments that no payout has recovered yet."""
    refunded_cents = select(func.coalesce(func.sum(Payment.amount_cents), 0)).where(
        Payment.payee_id == payee_id, IS_LATE_REFUND
    )
    recovered_cents = select(func.coalesce(func.sum(Payout.deduction_cents), 0)).filter_by(payee_id=payee_id)
    statement = select(refunded_cents.scalar_subquery() - recovered_cents.scalar_subquery())
    return int((await context.session.scalars(statement)).one())
