from datetime import date, datetime
from enum import IntEnum, StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from cutshot.coaching.availability import CoachAvailability
from cutshot.coaching.models import (
    CoachSessionStatus,
    SessionCancellationCause,
    SessionPaymentStatus,
    SkillScores,
)
from cutshot.core.enums import PaymentMode, Surface
from cutshot.core.schemas import ApiModel, Timestamp, collapse_whitespace
from cutshot.users.schemas import CityResponse, UserSummary

MAX_PRICE_PER_HOUR_CENTS = 100_000

SingleLine = Annotated[str, Field(min_length=1, max_length=120), AfterValidator(collapse_whitespace)]


class Speciality(StrEnum):
    SERVING = "serving"
    PASSING = "passing"
    SETTING = "setting"
    ATTACKING = "attacking"
    BLOCKING = "blocking"
    DEFENSE = "defense"
    SHOT_SELECTION = "shot_selection"
    STRATEGY = "strategy"
    BEGINNERS = "beginners"
    JUNIORS = "juniors"


class SessionDuration(IntEnum):
    """Minutes."""

    TRIAL = 30
    STANDARD = 60
    EXTENDED = 90


class SessionPhase(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    # Pending payment, requested or confirmed.
    ACTIVE = "active"
    PAST = "past"


class CoachFields(ApiModel):
    certification: SingleLine
    bio: str = Field(min_length=1, max_length=1000)
    specialities: list[Speciality] = Field(min_length=1, max_length=5)
    surfaces: list[Surface] = Field(min_length=1, max_length=len(Surface))
    location_name: SingleLine
    price_per_hour_cents: int = Field(ge=0, le=MAX_PRICE_PER_HOUR_CENTS)
    payment_mode: PaymentMode
    offers_trial: bool


class CoachUpdate(CoachFields):
    city_id: int

    @model_validator(mode="after")
    def remove_duplicates(self) -> Self:
        self.specialities = list(dict.fromkeys(self.specialities))
        self.surfaces = list(dict.fromkeys(self.surfaces))
        return self


class CoachDetails(CoachFields):
    city: CityResponse
    time_zone: str
    is_certified: bool


class CoachSummary(CoachDetails):
    user: UserSummary
    next_free_at: datetime | None


class CoachProfile(CoachSummary):
    """`is_bookable` and `is_trial_available` describe the viewer."""

    is_bookable: bool
    is_trial_available: bool


class OwnCoachProfile(CoachDetails):
    availability: CoachAvailability


class CoachHub(ApiModel):
    profile: OwnCoachProfile | None
    request_count: int
    upcoming_count: int
    player_count: int
    # Payments kept for ended sessions, in the app and in person, before the platform fee.
    earned_cents: int


class CoachPlayer(ApiModel):
    user: UserSummary
    completed_count: int
    next_session_at: datetime | None


class CoachSlotDay(ApiModel):
    date: date
    is_open: bool
    start_times: list[datetime]


class CoachSlots(ApiModel):
    time_zone: str
    amount_cents: int
    days: list[CoachSlotDay]


class CoachSessionCreate(ApiModel):
    """A duration of 30 minutes books the trial."""

    coach_id: UUID
    start_at: Timestamp
    duration_minutes: SessionDuration


class SessionPaymentUpdate(ApiModel):
    is_paid: bool


class ProgressNoteUpdate(ApiModel):
    text: str = Field(min_length=1, max_length=2000)
    skills: SkillScores


class ProgressNoteResponse(ApiModel):
    session_id: UUID
    session_start_at: datetime
    text: str
    skills: SkillScores


class CoachProgress(ApiModel):
    coach: UserSummary
    player: UserSummary
    note_count: int
    first_note: ProgressNoteResponse | None
    # Oldest first.
    recent_notes: list[ProgressNoteResponse]


class CoachSessionFields(ApiModel):
    id: UUID
    start_at: datetime
    end_at: datetime
    time_zone: str
    location_name: str
    is_trial: bool
    status: CoachSessionStatus
    amount_cents: int
    payment_mode: PaymentMode
    payment_status: SessionPaymentStatus
    payment_due_at: datetime | None
    response_due_at: datetime | None
    cancellation_cause: SessionCancellationCause | None


class CoachSessionSummary(CoachSessionFields):
    coach: UserSummary
    player: UserSummary
    has_note: bool


class CoachSessionDetail(CoachSessionSummary):
    note: ProgressNoteResponse | None
    is_cancellable: bool
    refund_deadline: datetime
    # What the player gets back if the viewer cancels now.
    refundable_cents: int
