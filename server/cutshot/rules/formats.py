"""The organizer's choices that determine an event's matches."""

from enum import StrEnum
from typing import Self

from pydantic import Field, model_validator

from cutshot.core.schemas import ApiModel

MAX_ENTRY_COUNT = 256
MAX_ROUND_ROBIN_ENTRY_COUNT = 32
MAX_LEAGUE_DATE_COUNT = 52
MAX_COURT_COUNT = 64
MIN_POOL_SIZE = 3
MAX_POOL_SIZE = 6
MAX_SET_COUNT = 5
MAX_SET_POINTS = 99


class EventFormat(StrEnum):
    SINGLE_ELIMINATION = "single_elimination"
    DOUBLE_ELIMINATION = "double_elimination"
    POOL_PLAY = "pool_play"
    ROUND_ROBIN = "round_robin"


class SeedingMethod(StrEnum):
    RATING = "rating"
    MANUAL = "manual"


class FinalFormat(StrEnum):
    GRAND_FINAL = "grand_final"
    CROSSOVER = "crossover"


class TiebreakPreset(StrEnum):
    USAV = "usav"
    FIVB_BEACH = "fivb_beach"


class RecurrenceFrequency(StrEnum):
    WEEKLY = "weekly"
    BIWEEKLY = "biweekly"


class ScoringFormat(ApiModel):
    """Best of `set_count` sets, or exactly `set_count` sets when `plays_all_sets` is true."""

    set_count: int = Field(default=3, ge=1, le=MAX_SET_COUNT)
    plays_all_sets: bool = False
    target_points: int = Field(default=21, ge=5, le=50)
    point_cap: int | None = Field(default=None, le=MAX_SET_POINTS)

    @model_validator(mode="after")
    def validate_consistency(self) -> Self:
        if not self.plays_all_sets and self.set_count % 2 == 0:
            raise ValueError(f"set_count={self.set_count}: expected 1, 3 or 5 unless plays_all_sets is true")
        if self.point_cap is not None and self.point_cap < self.target_points:
            raise ValueError(f"point_cap={self.point_cap} is below target_points={self.target_points}")
        return self


class DrawOptions(ApiModel):
    """The `pool_` fields also apply to round robins and league seasons.

    A scoring format of null selects the default of the event's surface.
    """

    seeding_method: SeedingMethod = SeedingMethod.RATING
    has_third_place_match: bool = False
    final_format: FinalFormat = FinalFormat.GRAND_FINAL
    pool_size: int = Field(default=4, ge=MIN_POOL_SIZE, le=MAX_POOL_SIZE)
    gold_count_per_pool: int = Field(default=2, ge=1, le=MAX_POOL_SIZE)
    has_silver_bracket: bool = False
    tiebreak: TiebreakPreset = TiebreakPreset.USAV
    has_referees: bool = True
    allows_player_scoring: bool = False
    pool_scoring: ScoringFormat | None = None
    bracket_scoring: ScoringFormat | None = None
    pool_match_minutes: int = Field(default=45, ge=5, le=240)
    bracket_match_minutes: int = Field(default=45, ge=5, le=240)
    matches_per_date: int = Field(default=1, ge=1, le=6)
    playoff_size: int | None = Field(default=None, ge=2, le=MAX_ROUND_ROBIN_ENTRY_COUNT)

    @model_validator(mode="after")
    def validate_bracket_scoring(self) -> Self:
        if self.bracket_scoring and self.bracket_scoring.plays_all_sets:
            raise ValueError("bracket_scoring.plays_all_sets must be false: a bracket match needs a winner")
        return self


class Recurrence(ApiModel):
    """`week_count` is the number of league dates, for either frequency."""

    frequency: RecurrenceFrequency = RecurrenceFrequency.WEEKLY
    week_count: int = Field(default=8, ge=1, le=MAX_LEAGUE_DATE_COUNT)
