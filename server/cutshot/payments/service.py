"""What a feature calls about the money of its purchases. Nothing here calls the processor."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update

from cutshot.context import Context
from cutshot.core.errors import InvalidInputError
from cutshot.integrations.payment_processor import MINIMUM_CHARGE_CENTS as MINIMUM_CHARGE_CENTS
from cutshot.payments.cards import find_default_card
from cutshot.payments.models import IS_COLLECTED, Payment, PaymentKind, PaymentStatus
from cutshot.payments.processing import get_processor_or_raise
from cutshot.payments.refunds import send_refunds_after_commit

HOLD_DURATION = timedelta(minutes=15)
REFUND_NOTICE = timedelta(hours=48)


class AmountBelowMinimumError(InvalidInputError):
    code = "amount_below_minimum"


def is_in_app_payment_available(context: Context) -> bool:
    return context.integrations.payment_processor is not None


def require_in_app_payment(context: Context, amount_cents: int) -> None:
    """Raise unless `amount_cents` is zero or can be charged in the app."""
    if amount_cents == 0:
        return
    get_processor_or_raise(context)
    if amount_cents < MINIMUM_CHARGE_CENTS:
        raise AmountBelowMinimumError(
            f"amount_cents={amount_cents} is below {MINIMUM_CHARGE_CENTS}", minimum_cents=MINIMUM_CHARGE_CENTS
        )


def get_refund_deadline(start_at: datetime) -> datetime:
    return start_at - REFUND_NOTICE


def is_refund_due(now: datetime, start_at: datetime) -> bool:
    return now <= get_refund_deadline(start_at)


async def release_purchases(context: Context, kind: PaymentKind, purchase_ids: Iterable[UUID]) -> None:
    """Cancel the purchases' open intents. A charge in flight is refunded; a recorded one is kept."""
    if not (ids := list(purchase_ids)):
        return
    await context.session.execute(
        update(Payment)
        .where(Payment.kind == kind, Payment.purchase_id.in_(ids), Payment.released_at.is_(None))
        .where(Payment.status != PaymentStatus.SUCCEEDED)
        .values(released_at=context.now, process_at=context.now)
    )


async def request_refunds(
    context: Context, kind: PaymentKind, purchase_ids: Iterable[UUID]
) -> dict[UUID, int]:
    """Release the purchases and refund their charges. Return the refunded cents by purchase id."""
    if not (ids := list(purchase_ids)):
        return {}
    rows = await context.session.execute(
        update(Payment)
        .where(Payment.kind == kind, Payment.purchase_id.in_(ids), Payment.released_at.is_(None))
        .values(released_at=context.now, process_at=context.now)
        .returning(Payment.purchase_id, Payment.amount_cents, Payment.status)
    )
    refunds = {row.purchase_id: row.amount_cents for row in rows if row.status == PaymentStatus.SUCCEEDED}
    if refunds:
        send_refunds_after_commit(context)
    return refunds


async def request_automatic_charge(
    context: Context, kind: PaymentKind, purchase_id: UUID, user_id: UUID, amount_cents: int
) -> bool:
    """Queue an off-session charge of the user's default card. Return false if there is no such card."""
    card = await find_default_card(context, user_id)
    if card is None or not is_in_app_payment_available(context):
        return False
    await release_purchases(context, kind, [purchase_id])
    context.session.add(
        Payment(
            user_id=user_id,
            kind=kind,
            purchase_id=purchase_id,
            amount_cents=amount_cents,
            status=PaymentStatus.PENDING,
            payment_method_id=card.payment_method_id,
            is_off_session=True,
            created_at=context.now,
            process_at=context.now,
        )
    )
    return True


async def has_saved_card(context: Context, user_id: UUID) -> bool:
    return await find_default_card(context, user_id) is not None


async def get_paid_amounts(
    context: Context, kind: PaymentKind, purchase_ids: Iterable[UUID]
) -> dict[UUID, int]:
    """Return the cents that are charged and not refunded, by purchase id."""
    rows = await context.session.execute(
        select(Payment.purchase_id, Payment.amount_cents).where(
            Payment.kind == kind, Payment.purchase_id.in_(list(purchase_ids)), IS_COLLECTED
        )
    )
    return {row.purchase_id: row.amount_cents for row in rows}


async def sum_collected_cents(
    context: Context, kind: PaymentKind, source_ids: Iterable[UUID]
) -> dict[UUID, int]:
    """Return the cents that are charged and not refunded, by event, court or coach session id."""
    rows = await context.session.execute(
        select(Payment.source_id, func.sum(Payment.amount_cents))
        .where(Payment.kind == kind, Payment.source_id.in_(list(source_ids)), IS_COLLECTED)
        .group_by(Payment.source_id)
    )
    return {source_id: total_cents for source_id, total_cents in rows if source_id}


async def mark_paid_out(context: Context, source_id: UUID) -> int:
    """Mark the collected payments of an event or a coach session as paid out, and return their cents."""
    amounts = await context.session.scalars(
        update(Payment)
        .where(Payment.source_id == source_id, IS_COLLECTED, Payment.paid_out_at.is_(None))
        .values(paid_out_at=context.now)
        .returning(Payment.amount_cents)
    )
    return sum(amounts)
