from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from cutshot.core.enums import PaymentMode, Surface
from cutshot.core.schemas import ApiModel, Name
from cutshot.events.models import EventStatus
from cutshot.registrations.models import RegistrationStatus
from cutshot.teams.schemas import MAX_MEMBER_COUNT
from cutshot.users.schemas import UserSummary

LineupIds = Annotated[list[UUID], Field(max_length=MAX_MEMBER_COUNT)]


class PaymentState(StrEnum):
    NOT_DUE = "not_due"
    UNPAID = "unpaid"
    PAID_IN_APP = "paid_in_app"
    PAID_IN_PERSON = "paid_in_person"
    WAIVED = "waived"


class RegistrationFilter(StrEnum):
    ACTIVE = "active"
    CONFIRMED = "confirmed"
    PENDING_PAYMENT = "pending_payment"
    WAITLISTED = "waitlisted"
    UNPAID = "unpaid"
    NOT_CHECKED_IN = "not_checked_in"
    CLOSED = "closed"
    REPLACEMENT = "replacement"


class RegistrationCreate(ApiModel):
    team_id: UUID | None = None
    # Defaults to every confirmed member of the team.
    lineup_ids: LineupIds | None = None
    allows_auto_charge: bool = False


class LineupUpdate(ApiModel):
    lineup_ids: LineupIds


class AutoChargeUpdate(ApiModel):
    allows_auto_charge: bool


class CancellationRequest(ApiModel):
    # The amount that the user was shown. The request fails if the refund would be smaller.
    expected_refund_cents: int = Field(default=0, ge=0, le=100_000_000)


class ApprovalRequest(ApiModel):
    exceeds_capacity: bool = False


class GuestListCreate(ApprovalRequest):
    names: str = Field(max_length=100_000)


class AttendanceUpdate(ApiModel):
    is_checked_in: bool | None = None
    is_paid_in_person: bool | None = None


class FreeAgentInput(ApiModel):
    note: str = Field(default="", max_length=140)


class FreeAgentInvitationCreate(ApiModel):
    """A captain passes `team_id`; a free agent passes the `team_name` of a new team."""

    user_id: UUID
    team_id: UUID | None = None
    team_name: Name | None = None

    @model_validator(mode="after")
    def require_one_team_field(self) -> Self:
        if (self.team_id is None) == (self.team_name is None):
            raise ValueError("expected exactly one of team_id and team_name")
        return self


class FreeAgentInvitationResponse(ApiModel):
    team_id: UUID


class FreeAgentResponse(ApiModel):
    user: UserSummary
    note: str
    rating: int | None


class EntryResponse(ApiModel):
    """What any viewer of the event may see of a registration."""

    id: UUID
    name: str
    team_id: UUID | None
    is_guest: bool
    players: list[UserSummary]
    is_short: bool
    is_withdrawn: bool
    seed: int | None
    final_rank: int | None


class RegistrationResponse(EntryResponse):
    event_id: UUID
    user_id: UUID | None
    status: RegistrationStatus
    waitlist_position: int | None
    payment_due_at: datetime | None
    is_offer: bool
    is_promotion_paused: bool
    allows_auto_charge: bool
    is_drawn: bool
    # Confirmed after the draw was published, so it has no matches until a redraw.
    is_missing_from_draw: bool
    is_checked_in: bool
    fee_cents: int
    payment_mode: PaymentMode
    payment_state: PaymentState
    # Paid in the app and not refunded.
    paid_cents: int
    created_at: datetime


class TeamEventResponse(ApiModel):
    event_id: UUID
    event_name: str
    event_status: EventStatus
    surface: Surface
    start_at: datetime
    time_zone: str
    status: RegistrationStatus
    is_withdrawn: bool
    final_rank: int | None


class RosterOption(ApiModel):
    user: UserSummary
    # True if the player is in another active registration of the event.
    is_registered: bool


class TeamOption(ApiModel):
    id: UUID
    name: str
    members: list[RosterOption]


class LineupSize(ApiModel):
    minimum: int
    maximum: int


class ViewerRegistrationResponse(ApiModel):
    is_open: bool
    has_started: bool
    registers_teams: bool
    lineup_size: LineupSize
    # Zero if a new registration would be waitlisted.
    remaining_capacity: int
    waitlist_count: int
    fee_cents: int
    payment_mode: PaymentMode
    refund_deadline: datetime
    registration: RegistrationResponse | None
    can_manage: bool
    # What cancelling now would refund.
    refund_cents: int
    is_free_agent: bool
    captained_teams: list[TeamOption]


class RegistrationCounts(ApiModel):
    active: int
    confirmed: int
    pending_payment: int
    waitlisted: int
    unpaid: int
    not_checked_in: int
    closed: int


class RegistrationSummary(ApiModel):
    event_name: str
    capacity: int
    registers_teams: bool
    is_finished: bool
    counts: RegistrationCounts


class GuestListResponse(ApiModel):
    registration_ids: list[UUID]


class ExportResponse(ApiModel):
    download_path: str
