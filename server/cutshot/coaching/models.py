from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import ForeignKey, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.coaching.availability import CoachAvailability
from cutshot.core.database import Base, PydanticJson, UuidPrimaryKey
from cutshot.core.enums import PaymentMode
from cutshot.core.schemas import ApiModel
from cutshot.users.cities import City, get_city_or_raise

SkillScore = Annotated[int, Field(ge=1, le=5)]


class CoachSessionStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class SessionPaymentStatus(StrEnum):
    # A trial, a price of zero, or a session cancelled before any payment.
    NOT_CHARGED = "not_charged"
    UNPAID = "unpaid"
    PAID = "paid"
    REFUNDED = "refunded"


class SessionCancellationCause(StrEnum):
    PLAYER = "player"
    COACH = "coach"
    DECLINED = "declined"
    UNANSWERED = "unanswered"
    PAYMENT_OVERDUE = "payment_overdue"


# The statuses that occupy the coach's time.
ACTIVE_STATUSES = (
    CoachSessionStatus.PENDING_PAYMENT,
    CoachSessionStatus.REQUESTED,
    CoachSessionStatus.CONFIRMED,
)


class SkillScores(ApiModel):
    serve: SkillScore
    passing: SkillScore
    setting: SkillScore
    attack: SkillScore
    block: SkillScore
    defense: SkillScore


class Coach(Base):
    """A coach or an applicant. A deleted account keeps this row, emptied, for its sessions' references."""

    __tablename__ = "coaches"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    is_certified: Mapped[bool] = mapped_column(default=False)
    certification: Mapped[str]
    bio: Mapped[str]
    specialities: Mapped[list[str]]
    surfaces: Mapped[list[str]]
    location_name: Mapped[str]
    city_id: Mapped[int | None]
    time_zone: Mapped[str]
    price_per_hour_cents: Mapped[int]
    payment_mode: Mapped[PaymentMode]
    offers_trial: Mapped[bool]
    availability: Mapped[CoachAvailability] = mapped_column(
        PydanticJson(CoachAvailability), default=CoachAvailability(windows=[], blocked_dates=[])
    )

    @property
    def city(self) -> City | None:
        return None if self.city_id is None else get_city_or_raise(self.city_id)


class CoachSession(Base):
    __tablename__ = "coach_sessions"
    __table_args__ = (
        ExcludeConstraint(
            ("coach_id", "="),
            (func.tstzrange(column("start_at"), column("end_at")), "&&"),
            name="ex_coach_sessions_overlap",
            where=text("status IN ('pending_payment', 'requested', 'confirmed')"),
        ),
        Index(
            "ix_coach_sessions_one_trial",
            "coach_id",
            "player_id",
            unique=True,
            postgresql_where=text("is_trial AND status <> 'cancelled'"),
        ),
        Index(None, "coach_id", "start_at", "id"),
        Index(None, "player_id", "start_at", "id"),
        Index(None, "status", "end_at"),
    )

    id: Mapped[UuidPrimaryKey]
    coach_id: Mapped[UUID] = mapped_column(ForeignKey("coaches.user_id"))
    player_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    is_trial: Mapped[bool]
    status: Mapped[CoachSessionStatus]
    # The coach's terms at booking time. A later change to the profile leaves them as they are.
    location_name: Mapped[str]
    time_zone: Mapped[str]
    amount_cents: Mapped[int]
    payment_mode: Mapped[PaymentMode]
    payment_status: Mapped[SessionPaymentStatus]
    # Set only while status is pending_payment.
    payment_due_at: Mapped[datetime | None]
    # Null until the request reaches the coach.
    requested_at: Mapped[datetime | None]
    # Set only while status is requested.
    response_due_at: Mapped[datetime | None]
    cancellation_cause: Mapped[SessionCancellationCause | None]


class ProgressNote(Base):
    __tablename__ = "progress_notes"

    session_id: Mapped[UUID] = mapped_column(ForeignKey("coach_sessions.id"), primary_key=True)
    text: Mapped[str]
    skills: Mapped[SkillScores] = mapped_column(PydanticJson(SkillScores))
    written_at: Mapped[datetime]
