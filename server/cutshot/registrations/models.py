from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base, UuidPrimaryKey


class RegistrationStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    CONFIRMED = "confirmed"
    WAITLISTED = "waitlisted"
    REFUNDED = "refunded"
    CANCELLED = "cancelled"


class Registration(Base):
    """One entry of an event: a team, an individual player, or a guest with no account."""

    __tablename__ = "registrations"

    id: Mapped[UuidPrimaryKey]
    # Registration order, for the waitlist and for equal ratings in seeding.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), index=True)
    # The user who registered and pays; null for a guest.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id"), index=True)
    guest_name: Mapped[str | None]
    status: Mapped[RegistrationStatus]
    fee_cents: Mapped[int] = mapped_column(default=0)
    payment_due_at: Mapped[datetime | None] = mapped_column(index=True)
    checked_in_at: Mapped[datetime | None]
    withdrawn_at: Mapped[datetime | None]
    seed: Mapped[int | None]
    final_rank: Mapped[int | None]
    created_at: Mapped[datetime]


class LineupMember(Base):
    """A player of a registration. An individual registration has exactly one; a guest has none."""

    __tablename__ = "lineup_members"
    __table_args__ = (Index(None, "event_id", "user_id", unique=True, postgresql_where=text("is_active")),)

    registration_id: Mapped[UUID] = mapped_column(ForeignKey("registrations.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    # False once the registration is cancelled or refunded.
    is_active: Mapped[bool] = mapped_column(default=True)
