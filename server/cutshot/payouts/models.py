from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base, UuidPrimaryKey
from cutshot.payments.models import ProcessorTask


class PayoutStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"


class PayoutAccount(Base):
    __tablename__ = "payout_accounts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    processor_ref: Mapped[str]
    is_onboarded: Mapped[bool]


class Payout(ProcessorTask, Base):
    __tablename__ = "payouts"
    __table_args__ = (Index(None, "process_at", postgresql_where=text("process_at IS NOT NULL")),)

    id: Mapped[UuidPrimaryKey]
    payee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The payee's account at the processor, copied so that the payout survives account deletion.
    payee_ref: Mapped[str]
    # The event or coach session.
    source_id: Mapped[UUID] = mapped_column(unique=True)
    fee_cents: Mapped[int] = mapped_column(BigInteger)
    # Recovers refunds of payments that earlier payouts included.
    deduction_cents: Mapped[int] = mapped_column(BigInteger)
    amount_cents: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[PayoutStatus]
    processor_ref: Mapped[str | None]
    created_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
