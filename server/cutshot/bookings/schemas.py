from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from cutshot.bookings.models import BookingStatus, CancellationCause
from cutshot.core.pagination import Page
from cutshot.core.schemas import ApiModel, Timestamp
from cutshot.courts.hours import Period
from cutshot.courts.schemas import CourtInput, CourtSummary
from cutshot.users.schemas import UserSummary

# The conflicting bookings that the admin has seen, and has agreed to cancel and refund.
CancelBookingIds = Annotated[list[UUID], Field(max_length=2000)]


class SlotStatus(StrEnum):
    FREE = "free"
    TAKEN = "taken"
    BLOCKED = "blocked"
    OWN = "own"


class PeriodInput(ApiModel):
    start_at: Timestamp
    end_at: Timestamp

    @property
    def period(self) -> Period:
        return Period(self.start_at, self.end_at)

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.end_at <= self.start_at:
            raise ValueError(f"end_at={self.end_at} is not after start_at={self.start_at}")
        return self


class BookingCreate(PeriodInput):
    court_id: UUID


class BookingFields(ApiModel):
    id: UUID
    start_at: datetime
    end_at: datetime
    amount_cents: int
    status: BookingStatus


class BookingResponse(BookingFields):
    court: CourtSummary
    court_phone: str | None
    payment_due_at: datetime | None
    cancellation_cause: CancellationCause | None
    is_cancellable: bool
    refund_deadline: datetime
    # What cancelling now would return to the payer.
    refundable_cents: int


class SlotResponse(ApiModel):
    start_at: datetime
    end_at: datetime
    status: SlotStatus
    own_booking_id: UUID | None
    has_alert: bool


class SlotAlertUpdate(ApiModel):
    start_at: Timestamp
    is_enabled: bool


class DayAvailability(ApiModel):
    date: date
    slot_count: int
    free_slot_count: int


class CourtAvailability(ApiModel):
    days: list[DayAvailability]
    next_free_at: datetime | None


class CourtUpdate(CourtInput):
    cancel_booking_ids: CancelBookingIds = Field(default_factory=list)


class CourtBlockCreate(PeriodInput):
    reason: Annotated[str, Field(max_length=200)] = ""
    cancel_booking_ids: CancelBookingIds = Field(default_factory=list)


class CourtBlockResponse(ApiModel):
    id: UUID
    start_at: datetime
    end_at: datetime
    reason: str


class AdminBookingResponse(BookingFields):
    user: UserSummary


class AdminBookingPage(Page[AdminBookingResponse]):
    # Succeeded, unrefunded payments for all of the court's bookings.
    collected_cents: int
