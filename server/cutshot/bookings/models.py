from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base, UuidPrimaryKey
from cutshot.courts.hours import Period


class BookingStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"


class CancellationCause(StrEnum):
    USER = "user"
    ADMIN = "admin"
    PAYMENT_OVERDUE = "payment_overdue"


ACTIVE_STATUSES = (BookingStatus.PENDING, BookingStatus.CONFIRMED)


class CourtBooking(Base):
    __tablename__ = "court_bookings"
    __table_args__ = (
        ExcludeConstraint(
            ("court_id", "="),
            (func.tstzrange(column("start_at"), column("end_at")), "&&"),
            name="ex_court_bookings_overlap",
            where=text("status IN ('pending', 'confirmed')"),
        ),
        Index(None, "court_id", "end_at", "id"),
        Index(None, "user_id", "start_at"),
        Index(None, "payment_due_at", postgresql_where=text("payment_due_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    court_id: Mapped[UUID] = mapped_column(ForeignKey("courts.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    amount_cents: Mapped[int]
    status: Mapped[BookingStatus]
    # Set only while status is pending.
    payment_due_at: Mapped[datetime | None]
    cancellation_cause: Mapped[CancellationCause | None]
    created_at: Mapped[datetime]

    @property
    def period(self) -> Period:
        return Period(self.start_at, self.end_at)


class CourtBlock(Base):
    """Time that an admin has taken off sale."""

    __tablename__ = "court_blocks"
    __table_args__ = (Index(None, "court_id", "end_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    court_id: Mapped[UUID] = mapped_column(ForeignKey("courts.id"))
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    reason: Mapped[str]


class SlotAlert(Base):
    """A request for one notification when the slot at `start_at` becomes free."""

    __tablename__ = "slot_alerts"

    court_id: Mapped[UUID] = mapped_column(ForeignKey("courts.id"), primary_key=True)
    start_at: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
