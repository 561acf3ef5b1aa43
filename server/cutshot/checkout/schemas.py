from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from cutshot.core.enums import Surface
from cutshot.core.schemas import ApiModel
from cutshot.payments.purchases import PurchaseStatus
from cutshot.payments.schemas import PaymentMethodId, ReceiptResponse


class CheckoutResponse(ApiModel):
    status: PurchaseStatus
    title: str
    lines: list[str]
    surface: Surface | None
    source_id: UUID
    item_label: str
    amount_cents: int
    time_zone: str
    payment_due_at: datetime | None
    # Null once cancelling no longer refunds.
    refund_deadline: datetime | None
    link: str
    receipt: ReceiptResponse | None


class PaymentCreate(ApiModel):
    payment_method_id: PaymentMethodId | None = None
    saved_card_id: UUID | None = None
    saves_card: bool = False

    @model_validator(mode="after")
    def require_one_card(self) -> Self:
        if (self.payment_method_id is None) == (self.saved_card_id is None):
            raise ValueError("exactly one of payment_method_id and saved_card_id is required")
        return self
