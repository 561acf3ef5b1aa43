from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from cutshot.core.schemas import ApiModel
from cutshot.payments.models import PaymentKind

PaymentMethodId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,200}$")]


class PaymentAvailabilityResponse(ApiModel):
    is_available: bool


class SavedCardCreate(ApiModel):
    payment_method_id: PaymentMethodId


class SavedCardResponse(ApiModel):
    id: UUID
    brand: str
    last_digits: str
    expiry_month: int
    expiry_year: int
    is_default: bool


class ReceiptStatus(StrEnum):
    PAID = "paid"
    REFUND_PENDING = "refund_pending"
    REFUNDED = "refunded"


class ReceiptResponse(ApiModel):
    id: UUID
    number: str
    kind: PaymentKind
    status: ReceiptStatus
    title: str
    item_label: str
    link: str
    amount_cents: int
    card_brand: str | None
    card_last_digits: str | None
    paid_at: datetime
    refunded_at: datetime | None
