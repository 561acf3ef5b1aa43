"""One statement per event or coach session, computed from its payments and its payout."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, or_, select

from cutshot.context import Context
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.payments.models import Payment
from cutshot.payouts.amounts import IS_LATE_REFUND, compute_fee_cents
from cutshot.payouts.models import Payout, PayoutAccount, PayoutStatus
from cutshot.payouts.schemas import StatementResponse, StatementStatus
from cutshot.payouts.sources import SOURCES


def select_statements(payee_id: UUID) -> Select[*tuple[Any, ...]]:
    sum_cents = func.sum(Payment.amount_cents)
    is_early_refund = Payment.released_at.is_not(None) & Payment.paid_out_at.is_(None)
    totals = (
        select(
            Payment.source_id,
            Payment.kind,
            func.count().label("payment_count"),
            sum_cents.label("collected_cents"),
            func.coalesce(sum_cents.filter(is_early_refund), 0).label("refunded_cents"),
            func.coalesce(sum_cents.filter(IS_LATE_REFUND), 0).label("late_refund_cents"),
        )
        .filter_by(payee_id=payee_id)
        .group_by(Payment.source_id, Payment.kind)
        .subquery("totals")
    )
    is_onboarded = select(PayoutAccount.is_onboarded).filter_by(user_id=payee_id).scalar_subquery()
    return (
        select(SOURCES, totals, Payout, is_onboarded.label("is_onboarded"))
        .join_from(totals, SOURCES, SOURCES.c.id == totals.c.source_id)
        .outerjoin(Payout, Payout.source_id == totals.c.source_id)
    )


def get_statement_status(row: Row[*tuple[Any, ...]]) -> StatementStatus:
    if row.Payout:
        return StatementStatus.SENT if row.Payout.status == PayoutStatus.SENT else StatementStatus.SENDING
    if row.refunded_cents == row.collected_cents:
        return StatementStatus.REFUNDED
    if not row.is_finished:
        return StatementStatus.COLLECTING
    return StatementStatus.SENDING if row.is_onboarded else StatementStatus.AWAITING_ONBOARDING


def build_statement(row: Row[*tuple[Any, ...]]) -> StatementResponse:
    payout: Payout | None = row.Payout
    total_cents = row.collected_cents - row.refunded_cents
    fee_cents = payout.fee_cents if payout else compute_fee_cents(total_cents)
    deduction_cents = payout.deduction_cents if payout else 0
    return StatementResponse(
        id=row.id,
        kind=row.kind,
        status=get_statement_status(row),
        title=row.title,
        start_at=row.start_at,
        time_zone=row.time_zone,
        payment_count=row.payment_count,
        collected_cents=row.collected_cents,
        refunded_cents=row.refunded_cents,
        fee_cents=fee_cents,
        deduction_cents=deduction_cents,
        net_cents=total_cents - fee_cents - deduction_cents,
        late_refund_cents=row.late_refund_cents,
        sent_at=payout.sent_at if payout else None,
    )


async def list_statements(context: Context, payee_id: UUID, page: PageRequest) -> Page[StatementResponse]:
    rows, next_cursor = await fetch_page(
        context.session,
        select_statements(payee_id),
        [SOURCES.c.start_at, SOURCES.c.id],
        page,
        descending=True,
    )
    return Page(items=[build_statement(row) for row in rows], next_cursor=next_cursor)


async def list_unsent_statements(context: Context, payee_id: UUID) -> list[StatementResponse]:
    """Return the statements that have money to send, in the order in which they are expected to be sent."""
    statement = select_statements(payee_id)
    columns = statement.selected_columns
    rows = await context.session.execute(
        statement.where(or_(Payout.id.is_(None), Payout.status == PayoutStatus.PENDING))
        .where(columns.collected_cents > columns.refunded_cents)
        .order_by(SOURCES.c.is_finished.desc(), SOURCES.c.end_at)
    )
    return [build_statement(row) for row in rows]
