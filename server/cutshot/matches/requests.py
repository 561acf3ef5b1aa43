"""Request bodies."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from cutshot.core.schemas import ApiModel, Name, Timestamp, TimeZoneName
from cutshot.rules.formats import (
    MAX_COURT_COUNT,
    MAX_ENTRY_COUNT,
    MAX_SET_COUNT,
    MAX_SET_POINTS,
    DrawOptions,
    EventFormat,
    Recurrence,
    ScoringFormat,
)
from cutshot.rules.scoring import Outcome, SetScore, Side

MAX_SIDE_SIZE = 30

EntryIds = Annotated[list[UUID], Field(max_length=MAX_ENTRY_COUNT)]
Pools = Annotated[list[EntryIds], Field(max_length=MAX_ENTRY_COUNT)]
SideIds = Annotated[list[UUID], Field(max_length=MAX_SIDE_SIZE)]
CourtNumber = Annotated[int, Field(ge=1, le=MAX_COURT_COUNT)]
Points = Annotated[int, Field(ge=0, le=MAX_SET_POINTS)]
WriteId = Annotated[str, Field(min_length=1, max_length=64)]


class FormatSummaryRequest(ApiModel):
    format: EventFormat
    draw_options: DrawOptions = DrawOptions()
    entry_count: int = Field(ge=2, le=MAX_ENTRY_COUNT)
    court_count: CourtNumber
    start_at: Timestamp
    time_zone: TimeZoneName
    recurrence: Recurrence | None = None


class DrawPreviewRequest(ApiModel):
    registration_ids: EntryIds | None = None
    pools: Pools | None = None


class PublishDrawRequest(DrawPreviewRequest):
    releases_holds: bool = False


class UpdatePoolsRequest(ApiModel):
    pools: Pools


class PublishPlayoffRequest(ApiModel):
    gold: EntryIds | None = None
    silver: EntryIds | None = None


class SetScoreRequest(ApiModel):
    a: Points
    b: Points

    @property
    def score(self) -> SetScore:
        return SetScore(self.a, self.b)


SetScores = Annotated[list[SetScoreRequest], Field(max_length=MAX_SET_COUNT)]


class AddPointsRequest(ApiModel):
    version: int
    write_id: WriteId
    taps: list[Literal["a", "b", "undo"]] = Field(min_length=1, max_length=200)


class SaveSetRequest(SetScoreRequest):
    version: int


class SubmitResultRequest(ApiModel):
    version: int
    outcome: Outcome = Outcome.PLAYED
    winner_side: Side | None = None
    sets: SetScores | None = None
    confirms_reset: bool = False
    playoff_action: Literal["keep", "reseed"] | None = None

    @model_validator(mode="after")
    def validate_winner_side(self) -> Self:
        if self.winner_side is None and self.outcome in (Outcome.RETIRED, Outcome.FORFEIT):
            raise ValueError(f"winner_side is required for outcome={self.outcome}")
        return self


class UpdateLineupRequest(ApiModel):
    side: Side
    user_ids: SideIds
    substitute_username: Name | None = None


class RecordPickupMatchRequest(ApiModel):
    write_id: WriteId
    side_a: SideIds
    side_b: SideIds
    sets: SetScores
    scoring: ScoringFormat | None = None


class MoveMatchRequest(ApiModel):
    court_number: CourtNumber
    start_at: Timestamp | None = None


class DelayScheduleRequest(ApiModel):
    minutes: int = Field(ge=1, le=24 * 60)


class UpdateCourtCountRequest(ApiModel):
    court_count: CourtNumber


class PostponeDateRequest(ApiModel):
    start_at: Timestamp


class ReplaceEntryRequest(ApiModel):
    registration_id: UUID | None = None
    guest_name: Name | None = None

    @model_validator(mode="after")
    def validate_replacement(self) -> Self:
        if (self.registration_id is None) == (self.guest_name is None):
            raise ValueError("expected exactly one of registration_id and guest_name")
        return self
