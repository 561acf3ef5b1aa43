from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base, UuidPrimaryKey
from cutshot.core.enums import PaymentMode


class RegistrationStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    CONFIRMED = "confirmed"
    WAITLISTED = "waitlisted"
    REFUNDED = "refunded"
    CANCELLED = "cancelled"


RESERVED_STATUSES = (RegistrationStatus.PENDING_PAYMENT, RegistrationStatus.CONFIRMED)
ACTIVE_STATUSES = (*RESERVED_STATUSES, RegistrationStatus.WAITLISTED)


class Registration(Base):
    """One entry of an event: a team, an individual player, or a guest with no account."""

    __tablename__ = "registrations"
    __table_args__ = (
        Index(None, "event_id", "status", "sequence"),
        Index(
            None,
            "event_id",
            "team_id",
            unique=True,
            postgresql_where=text("status IN ('pending_payment', 'confirmed', 'waitlisted')"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # Registration order, for the waitlist and for equal ratings in seeding.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    # The user who registered and pays; null for a guest.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id"), index=True)
    guest_name: Mapped[str | None]
    status: Mapped[RegistrationStatus]
    # Copied from the event at registration, so that a later change applies to new registrations only.
    fee_cents: Mapped[int] = mapped_column(default=0)
    payment_mode: Mapped[PaymentMode] = mapped_column(default=PaymentMode.IN_APP)
    # Set only while the status is pending_payment.
    payment_due_at: Mapped[datetime | None] = mapped_column(index=True)
    # True if payment_due_at is the deadline of a waitlist offer, not of a 15-minute hold.
    is_offer: Mapped[bool] = mapped_column(default=False)
    allows_auto_charge: Mapped[bool] = mapped_column(default=False)
    # True from the organizer's move to the waitlist until the organizer releases the registration.
    is_promotion_paused: Mapped[bool] = mapped_column(default=False)
    paid_in_person_at: Mapped[datetime | None]
    checked_in_at: Mapped[datetime | None]
    withdrawn_at: Mapped[datetime | None]
    seed: Mapped[int | None]
    final_rank: Mapped[int | None]
    created_at: Mapped[datetime]

    @property
    def requires_in_app_payment(self) -> bool:
        return self.fee_cents > 0 and self.payment_mode == PaymentMode.IN_APP

    @property
    def is_drawn(self) -> bool:
        return self.status == RegistrationStatus.CONFIRMED and self.seed is not None


class LineupMember(Base):
    """A player of a registration. An individual registration has exactly one; a guest has none."""

    __tablename__ = "lineup_members"
    __table_args__ = (Index(None, "event_id", "user_id", unique=True, postgresql_where=text("is_active")),)

    registration_id: Mapped[UUID] = mapped_column(ForeignKey("registrations.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    # False once the registration is cancelled or refunded.
    is_active: Mapped[bool] = mapped_column(default=True)


class FreeAgent(Base):
    """A player who looks for a team in one event. It reserves no capacity."""

    __tablename__ = "free_agents"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    note: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]
