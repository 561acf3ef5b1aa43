from datetime import datetime
from uuid import UUID

from cutshot.core.enums import Division
from cutshot.core.pagination import Page
from cutshot.core.schemas import ApiModel
from cutshot.users.schemas import UserSummary


class DivisionRating(ApiModel):
    """`rank` is null until `remaining_match_count` reaches 0."""

    division: Division
    rank: int | None
    rating: int
    match_count: int
    remaining_match_count: int


class LeaderboardRow(ApiModel):
    rank: int
    user: UserSummary
    rating: int
    match_count: int


class LeaderboardPage(Page[LeaderboardRow]):
    viewer: DivisionRating


class PlayerRatingsResponse(ApiModel):
    user: UserSummary
    ratings: list[DivisionRating]


class RatingHistoryItem(ApiModel):
    match_id: UUID
    event_id: UUID
    event_name: str
    has_won: bool
    opponent_names: list[str]
    rating_before: int
    rating_after: int
    played_at: datetime
