from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field, model_validator

from cutshot.core.enums import Division, PaymentMode, Surface
from cutshot.core.schemas import ApiModel, Name, Timestamp, collapse_whitespace
from cutshot.events.models import EventCategory, EventStatus, EventType, SkillLevel, is_team_event
from cutshot.rules.formats import (
    MAX_COURT_COUNT,
    MAX_ENTRY_COUNT,
    MAX_ROUND_ROBIN_ENTRY_COUNT,
    MIN_POOL_SIZE,
    DrawOptions,
    EventFormat,
    Recurrence,
)
from cutshot.users.schemas import UserSummary

MAX_TEAM_SIZE = 9
MAX_FEE_CENTS = 500_000

FORMATS_BY_TYPE: dict[EventType, list[EventFormat | None]] = {
    EventType.PICKUP: [None],
    EventType.TOURNAMENT: [*EventFormat],
    EventType.LEAGUE: [EventFormat.ROUND_ROBIN],
}

Address = Annotated[str, Field(min_length=1, max_length=120), AfterValidator(collapse_whitespace)]


class EventInput(ApiModel):
    """The venue is `court_id`, or else `venue_text` with `city_id`."""

    type: EventType
    name: Name
    description: str = Field(default="", max_length=2000)
    division: Division
    skill_level: SkillLevel = SkillLevel.INTERMEDIATE
    category: EventCategory = EventCategory.ANY
    surface: Surface = Surface.SAND
    court_id: UUID | None = None
    venue_text: Address | None = None
    city_id: int | None = None
    court_count: int = Field(default=1, ge=1, le=MAX_COURT_COUNT)
    start_at: Timestamp
    recurrence: Recurrence | None = None
    format: EventFormat | None = None
    draw_options: DrawOptions = Field(default_factory=DrawOptions)
    team_size: int = Field(default=2, ge=1, le=MAX_TEAM_SIZE)
    capacity: int = Field(ge=2, le=MAX_ENTRY_COUNT)
    fee_cents: int = Field(default=0, ge=0, le=MAX_FEE_CENTS)
    payment_mode: PaymentMode = PaymentMode.IN_APP

    @model_validator(mode="after")
    def validate_consistency(self) -> Self:
        if self.court_id is None and (self.venue_text is None or self.city_id is None):
            raise ValueError("expected court_id, or venue_text with city_id")
        if self.format not in FORMATS_BY_TYPE[self.type]:
            raise ValueError(f"format={self.format} is not valid for type={self.type}")
        if (self.recurrence is not None) != (self.type == EventType.LEAGUE):
            raise ValueError(f"type={self.type}: expected recurrence for a league, and for no other type")
        if self.format == EventFormat.ROUND_ROBIN and self.capacity > MAX_ROUND_ROBIN_ENTRY_COUNT:
            raise ValueError(
                f"capacity={self.capacity} exceeds the round-robin limit of {MAX_ROUND_ROBIN_ENTRY_COUNT}"
            )
        if self.format == EventFormat.POOL_PLAY and self.capacity < MIN_POOL_SIZE:
            raise ValueError(f"capacity={self.capacity} is below the minimum pool size of {MIN_POOL_SIZE}")
        return self


class EventCreate(EventInput):
    is_draft: bool = False


class EventSummary(ApiModel):
    id: UUID
    type: EventType
    status: EventStatus
    name: str
    division: Division
    skill_level: SkillLevel
    category: EventCategory
    surface: Surface
    court_id: UUID | None
    venue_text: str
    city: str
    lat: float
    lng: float
    time_zone: str
    start_at: datetime
    recurrence: Recurrence | None
    format: EventFormat | None
    team_size: int
    capacity: int
    reserved_count: int
    waitlist_count: int
    fee_cents: int
    payment_mode: PaymentMode
    draw_published_at: datetime | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def registers_teams(self) -> bool:
        return is_team_event(self.type, self.team_size)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def remaining_capacity(self) -> int:
        return max(self.capacity - self.reserved_count, 0)


class EventRecord(EventSummary):
    """The fields of EventDetail that come from the event row."""

    version: int
    description: str
    city_id: int | None
    court_count: int
    draw_options: DrawOptions
    rescheduled_at: datetime | None
    completed_at: datetime | None


class EventDetail(EventRecord):
    organizer: UserSummary
    is_organizer: bool
    is_following: bool
    average_rating: int | None


class AnnouncementCreate(ApiModel):
    body: str = Field(min_length=1, max_length=1000)


class AnnouncementResponse(ApiModel):
    id: int
    body: str
    created_at: datetime
