"""Response bodies and the `match:update` payload."""

from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from cutshot.core.enums import Division, Surface
from cutshot.core.schemas import ApiModel
from cutshot.events.models import EventType
from cutshot.matches.models import MatchStatus, Stage
from cutshot.rules.brackets import Section
from cutshot.rules.formats import EventFormat, ScoringFormat
from cutshot.rules.scoring import Outcome, Side


class PlayoffStatus(StrEnum):
    NONE = "none"
    WAITING = "waiting"
    READY = "ready"
    PUBLISHED = "published"


class SetScoreResponse(ApiModel):
    a: int
    b: int


class MatchSideResponse(ApiModel):
    registration_id: UUID | None
    name: str
    seed: int | None
    is_bye: bool
    source_match_id: UUID | None


class MatchResponse(ApiModel):
    id: UUID
    event_id: UUID
    version: int
    stage: Stage
    section: Section | None
    pool_index: int | None
    date_index: int
    number: int
    round_number: int
    slot_index: int
    round_name: str
    name: str
    status: MatchStatus
    is_if_necessary: bool
    outcome: Outcome | None
    winner_side: Side | None
    side_a: MatchSideResponse
    side_b: MatchSideResponse
    sets: list[SetScoreResponse]
    rallies: str
    scoring: ScoringFormat
    court_number: int | None
    scheduled_at: datetime | None
    referee_registration_id: UUID | None
    referee_name: str | None


class DrawEntry(ApiModel):
    registration_id: UUID
    name: str
    team_id: UUID | None
    seed: int | None
    final_rank: int | None
    is_withdrawn: bool
    player_ids: list[UUID]


class StandingResponse(ApiModel):
    registration_id: UUID
    name: str
    rank: int
    wins: int
    losses: int
    splits: int
    match_points: int
    sets_won: int
    sets_lost: int
    points_won: int
    points_lost: int
    is_withdrawn: bool


class PoolResponse(ApiModel):
    index: int
    name: str
    caption: str | None
    advancing_count: int
    has_score: bool
    uses_match_points: bool
    tiebreak_notes: list[str]
    standings: list[StandingResponse]


class LeagueDateResponse(ApiModel):
    index: int
    start_at: datetime
    can_reschedule: bool


class DrawSummary(ApiModel):
    guaranteed_match_count: int
    total_match_count: int
    finished_match_count: int
    estimated_finish_at: datetime
    minutes_behind: int


class DrawResponse(ApiModel):
    event_id: UUID
    version: int
    format: EventFormat | None
    is_published: bool
    can_redraw: bool
    time_zone: str
    court_count: int
    summary: DrawSummary | None
    playoff_status: PlayoffStatus
    entries: list[DrawEntry]
    pools: list[PoolResponse]
    dates: list[LeagueDateResponse]
    matches: list[MatchResponse]


class MatchUpdate(ApiModel):
    """What changed between event version `version - 1` and `version`. Null means unchanged."""

    event_id: UUID
    version: int
    matches: list[MatchResponse]
    pools: list[PoolResponse]
    summary: DrawSummary | None
    playoff_status: PlayoffStatus | None


class FormatSummaryResponse(ApiModel):
    summary: DrawSummary
    pool_sizes: list[int]
    dates: list[datetime]


class OpenHold(ApiModel):
    registration_id: UUID
    name: str


class DrawPreviewResponse(ApiModel):
    draw: DrawResponse
    ratings: dict[UUID, int]
    open_holds: list[OpenHold]


class PlayoffSeed(ApiModel):
    registration_id: UUID
    name: str
    seed: int
    pool_name: str
    pool_rank: int
    wins: int
    losses: int


class PlayoffSeedingResponse(ApiModel):
    gold: list[PlayoffSeed]
    silver: list[PlayoffSeed]


class LineupCandidate(ApiModel):
    user_id: UUID
    display_name: str


class MatchPlayer(LineupCandidate):
    rating_change: int | None


class MatchLineup(ApiModel):
    players: list[MatchPlayer]
    candidates: list[LineupCandidate]
    can_edit: bool
    size: int
    allows_substitutes: bool


class Stake(ApiModel):
    win_probability: float
    win_change: int
    loss_change: int


class MatchStakes(ApiModel):
    a: Stake
    b: Stake


class MatchChangeResponse(ApiModel):
    id: int
    description: str
    actor_name: str
    created_at: datetime


class MatchDetailResponse(ApiModel):
    match: MatchResponse
    event_name: str
    event_type: EventType
    time_zone: str
    division: Division
    surface: Surface
    viewer_side: Side | None
    is_organizer: bool
    can_score: bool
    can_correct: bool
    lineup_a: MatchLineup
    lineup_b: MatchLineup
    stakes: MatchStakes | None
    changes: list[MatchChangeResponse]


class UpNextItem(ApiModel):
    match: MatchResponse
    event_name: str
    time_zone: str
    role: Literal["player", "referee"]
    viewer_side: Side | None
    opponent_name: str | None
    matches_ahead_count: int


class UpNextResponse(ApiModel):
    item: UpNextItem | None


class TeamEventRecord(ApiModel):
    event_id: UUID
    name: str
    type: EventType
    start_at: datetime
    time_zone: str
    wins: int
    losses: int
    final_rank: int | None


class TeamResult(ApiModel):
    """In `sets`, side A is the team."""

    match_id: UUID
    event_name: str
    opponent_name: str
    has_won: bool
    outcome: Outcome
    sets: list[SetScoreResponse]
    played_at: datetime | None


class TeamRecordResponse(ApiModel):
    wins: int
    losses: int
    sets_won: int
    sets_lost: int
    title_count: int
    events: list[TeamEventRecord]
    recent_results: list[TeamResult]
