"""Checkout: commit an attempt, call the processor with no lock held, then lock and record the outcome."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import select

from cutshot.checkout.charges import charge_payment
from cutshot.checkout.handlers import PURCHASE_HANDLERS
from cutshot.checkout.schemas import CheckoutResponse, PaymentCreate
from cutshot.context import Context
from cutshot.core.errors import ApiError, ConflictError, NotFoundError
from cutshot.payments import cards
from cutshot.payments.models import Payment, PaymentKind, PaymentStatus
from cutshot.payments.processing import RETRY_DELAY, get_processor_or_raise
from cutshot.payments.purchases import Purchase, PurchaseStatus
from cutshot.payments.receipts import build_receipt
from cutshot.payments.schemas import ReceiptResponse
from cutshot.payments.service import get_refund_deadline, is_refund_due


class CardDeclinedError(ApiError):
    status_code = 402
    code = "card_declined"


class PurchaseNotOwedError(ConflictError):
    code = "purchase_not_owed"
    # Keeps the expiry of the hold that locking the purchase found overdue.
    commits_transaction = True


class PaymentInterruptedError(ConflictError):
    code = "payment_interrupted"


async def lock_own_purchase(
    context: Context, user_id: UUID, kind: PaymentKind, purchase_id: UUID
) -> Purchase:
    purchase = await PURCHASE_HANDLERS[kind].lock_purchase(context, purchase_id)
    if purchase.user_id != user_id:
        raise NotFoundError(f"purchase_id={purchase_id} is not a purchase of user_id={user_id}")
    return purchase


async def lock_active_payment(context: Context, purchase_id: UUID) -> Payment | None:
    return await context.session.scalar(
        select(Payment)
        .filter_by(purchase_id=purchase_id, released_at=None)
        .with_for_update()
        .execution_options(populate_existing=True)
    )


async def get_checkout(
    context: Context, user_id: UUID, kind: PaymentKind, purchase_id: UUID
) -> CheckoutResponse:
    purchase = await lock_own_purchase(context, user_id, kind, purchase_id)
    payment = await lock_active_payment(context, purchase_id)
    is_refundable = is_refund_due(context.now, purchase.start_at)
    return CheckoutResponse(
        status=purchase.status,
        title=purchase.title,
        lines=purchase.lines,
        surface=purchase.surface,
        source_id=purchase.source_id,
        item_label=purchase.item_label,
        amount_cents=purchase.amount_cents,
        time_zone=purchase.time_zone,
        payment_due_at=purchase.payment_due_at,
        refund_deadline=get_refund_deadline(purchase.start_at) if is_refundable else None,
        link=purchase.link,
        receipt=build_receipt(payment) if payment and payment.paid_at else None,
    )


async def start_attempt(
    context: Context, user_id: UUID, kind: PaymentKind, purchase_id: UUID, payment_method_id: str
) -> Payment:
    """Return the purchase's payment, with a new attempt unless it is charged or has one unfinished."""
    purchase = await lock_own_purchase(context, user_id, kind, purchase_id)
    payment = await lock_active_payment(context, purchase_id)
    if payment and payment.status == PaymentStatus.SUCCEEDED:
        return payment
    if purchase.status != PurchaseStatus.OWED:
        raise PurchaseNotOwedError(
            f"purchase_id={purchase_id} has status={purchase.status}", is_refunded=False
        )

    if payment is None:
        payment = Payment(
            user_id=user_id,
            kind=kind,
            purchase_id=purchase_id,
            amount_cents=purchase.amount_cents,
            status=PaymentStatus.PENDING,
            payment_method_id=payment_method_id,
            created_at=context.now,
        )
        context.session.add(payment)
    elif payment.status == PaymentStatus.FAILED:
        payment.status = PaymentStatus.PENDING
        payment.attempt_number += 1
        payment.payment_method_id = payment_method_id
        payment.is_off_session = False
    payment.process_at = context.now + RETRY_DELAY
    return payment


async def attempt_payment(
    context: Context, user_id: UUID, kind: PaymentKind, purchase_id: UUID, payment_method_id: str
) -> Payment:
    payment = await start_attempt(context, user_id, kind, purchase_id, payment_method_id)
    if payment.status == PaymentStatus.PENDING:
        await charge_payment(context, payment)
    return payment


def require_charge(payment: Payment) -> None:
    if payment.paid_at and payment.released_at:
        raise PurchaseNotOwedError(f"payment_id={payment.id} succeeded after its release", is_refunded=True)
    if payment.paid_at:
        return
    if payment.released_at or payment.status == PaymentStatus.PENDING:
        raise PaymentInterruptedError(f"the attempt of payment_id={payment.id} was cancelled or superseded")
    raise CardDeclinedError(
        f"payment_id={payment.id} was declined: {payment.decline_reason}",
        reason=payment.decline_reason,
        last_digits=payment.card_last_digits,
    )


async def get_payment_method_id(context: Context, user_id: UUID, body: PaymentCreate) -> str:
    if body.saved_card_id is None:
        return str(body.payment_method_id)
    saved_cards = await cards.list_cards(context, user_id)
    return cards.get_card_or_raise(saved_cards, body.saved_card_id).payment_method_id


async def pay_for_purchase(
    context: Context, user_id: UUID, kind: PaymentKind, purchase_id: UUID, body: PaymentCreate
) -> ReceiptResponse:
    get_processor_or_raise(context)
    payment_method_id = await get_payment_method_id(context, user_id, body)
    payment = await attempt_payment(context, user_id, kind, purchase_id, payment_method_id)
    is_other_attempt = payment.payment_method_id != payment_method_id or payment.is_off_session
    if payment.status == PaymentStatus.FAILED and is_other_attempt:
        # That call finished an earlier attempt, so the chosen card has not been tried yet.
        payment = await attempt_payment(context, user_id, kind, purchase_id, payment_method_id)
    require_charge(payment)

    receipt = build_receipt(payment)
    if body.saves_card and body.payment_method_id:
        # The purchase is paid, so a card that cannot be saved does not fail the request.
        with suppress(ApiError):
            await cards.save_card(context, user_id, body.payment_method_id)
    return receipt
