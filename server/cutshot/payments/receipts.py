from uuid import UUID

from sqlalchemy import select

from cutshot.context import Context
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.payments.models import Payment, PaymentStatus
from cutshot.payments.schemas import ReceiptResponse, ReceiptStatus


def get_receipt_status(payment: Payment) -> ReceiptStatus:
    if payment.status == PaymentStatus.REFUNDED:
        return ReceiptStatus.REFUNDED
    return ReceiptStatus.REFUND_PENDING if payment.released_at else ReceiptStatus.PAID


def build_receipt(payment: Payment) -> ReceiptResponse:
    return ReceiptResponse(
        id=payment.id,
        number=f"{payment.id.hex[:4]}-{payment.id.hex[4:8]}".upper(),
        kind=payment.kind,
        status=get_receipt_status(payment),
        title=payment.title,
        item_label=payment.item_label,
        link=payment.link,
        amount_cents=payment.amount_cents,
        card_brand=payment.card_brand,
        card_last_digits=payment.card_last_digits,
        paid_at=payment.paid_at,
        refunded_at=payment.refunded_at,
    )


async def list_receipts(context: Context, user_id: UUID, page: PageRequest) -> Page[ReceiptResponse]:
    statement = select(Payment).where(Payment.user_id == user_id, Payment.paid_at.is_not(None))
    rows, next_cursor = await fetch_page(
        context.session, statement, [Payment.paid_at, Payment.id], page, descending=True
    )
    return Page(items=[build_receipt(row.Payment) for row in rows], next_cursor=next_cursor)
