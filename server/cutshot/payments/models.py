from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, and_, text
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base, UuidPrimaryKey
from cutshot.integrations.payment_processor import DeclineReason


class PaymentKind(StrEnum):
    EVENT = "event"
    COURT = "court"
    COACHING = "coaching"


class PaymentStatus(StrEnum):
    # An attempt is recorded, and its outcome is not known yet.
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"


class ProcessorTask:
    """A row that is committed before its call to the processor, which a job repeats until it answers."""

    # When a job next makes the call; null when no call is outstanding.
    process_at: Mapped[datetime | None]


class Payment(ProcessorTask, Base):
    """One intent of the processor. It is charged at most once, however many attempts it takes."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "purchase_id", unique=True, postgresql_where=text("released_at IS NULL")),
        Index(None, "user_id", "paid_at", "id"),
        Index(None, "payee_id", "source_id"),
        Index(
            "ix_payments_awaiting_payout",
            "payee_id",
            postgresql_where=text("payee_id IS NOT NULL AND released_at IS NULL AND paid_out_at IS NULL"),
        ),
        Index(None, "process_at", postgresql_where=text("process_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    # Null once the payer's account is deleted.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[PaymentKind]
    # The id of the registration, court booking or coach session, according to `kind`.
    purchase_id: Mapped[UUID]
    amount_cents: Mapped[int]
    status: Mapped[PaymentStatus]
    processor_ref: Mapped[str | None]
    created_at: Mapped[datetime]

    # The latest attempt. Its number is part of the confirmation's idempotency key.
    attempt_number: Mapped[int] = mapped_column(default=1)
    payment_method_id: Mapped[str] = mapped_column(default="")
    is_off_session: Mapped[bool] = mapped_column(default=False)
    decline_reason: Mapped[DeclineReason | None]
    card_brand: Mapped[str | None]
    card_last_digits: Mapped[str | None]

    # Copied from the purchase when the charge succeeds.
    paid_at: Mapped[datetime | None]
    title: Mapped[str] = mapped_column(default="")
    item_label: Mapped[str] = mapped_column(default="")
    link: Mapped[str] = mapped_column(default="")
    payee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    source_id: Mapped[UUID | None] = mapped_column(index=True)

    # Set when the purchase no longer owes this payment: its intent is cancelled, or its charge refunded.
    released_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]
    # Set when a payout includes this payment.
    paid_out_at: Mapped[datetime | None]


IS_COLLECTED: ColumnElement[bool] = and_(
    Payment.status == PaymentStatus.SUCCEEDED, Payment.released_at.is_(None)
)


class SavedCard(Base):
    __tablename__ = "saved_cards"
    __table_args__ = (Index(None, "user_id", "fingerprint", unique=True),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    payment_method_id: Mapped[str]
    fingerprint: Mapped[str]
    brand: Mapped[str]
    last_digits: Mapped[str]
    expiry_month: Mapped[int]
    expiry_year: Mapped[int]
    is_default: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class RemovedCard(ProcessorTask, Base):
    """A payment method that a job has yet to detach at the processor."""

    __tablename__ = "removed_cards"

    id: Mapped[UuidPrimaryKey]
    payment_method_id: Mapped[str]
