from uuid import UUID

from fastapi import APIRouter

from cutshot.auth.dependencies import CurrentUser
from cutshot.context import NO_TRANSACTION, ContextDep
from cutshot.core.enums import Division
from cutshot.core.pagination import Page, PageRequestDep
from cutshot.ratings import leaderboard, players
from cutshot.ratings.schemas import LeaderboardPage, PlayerRatingsResponse, RatingHistoryItem

router = APIRouter(tags=["ratings"])


@router.get("/rankings/{division}", dependencies=[NO_TRANSACTION])
async def get_leaderboard(
    context: ContextDep, user: CurrentUser, division: Division, page: PageRequestDep
) -> LeaderboardPage:
    return await leaderboard.get_leaderboard(context, division, user.id, page)


@router.get("/players/{user_id}/ratings")
async def get_player_ratings(context: ContextDep, user: CurrentUser, user_id: UUID) -> PlayerRatingsResponse:
    return await players.list_player_ratings(context, user_id)


@router.get("/players/{user_id}/ratings/{division}/history")
async def list_rating_history(
    context: ContextDep, user: CurrentUser, user_id: UUID, division: Division, page: PageRequestDep
) -> Page[RatingHistoryItem]:
    return await players.list_rating_history(context, user_id, division, page)
