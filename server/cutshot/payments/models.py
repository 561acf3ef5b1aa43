from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base, UuidPrimaryKey


class PaymentKind(StrEnum):
    EVENT = "event"
    COURT = "court"
    COACHING = "coaching"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"


class Payment(Base):
    __tablename__ = "payments"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[PaymentKind]
    # The id of the registration, court booking or coach session, according to `kind`.
    purchase_id: Mapped[UUID] = mapped_column(index=True)
    amount_cents: Mapped[int]
    status: Mapped[PaymentStatus]
    processor_ref: Mapped[str | None]
    created_at: Mapped[datetime]
