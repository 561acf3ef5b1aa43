"""One player's ratings and rating history."""

from uuid import UUID

from sqlalchemy import select

from cutshot.context import Context
from cutshot.core.enums import Division
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.events.models import Event
from cutshot.ratings.leaderboard import SELECT_PLAYER_RATINGS, build_division_rating
from cutshot.ratings.models import Rating, RatingHistory, RecordedResult
from cutshot.ratings.schemas import PlayerRatingsResponse, RatingHistoryItem
from cutshot.users.models import User
from cutshot.users.schemas import UserSummary
from cutshot.users.service import get_user_or_raise

SELECT_PLAYED_RATINGS = SELECT_PLAYER_RATINGS.where(Rating.match_count > 0).order_by(
    Rating.match_count.desc(), Rating.division
)


async def list_player_ratings(context: Context, user_id: UUID) -> PlayerRatingsResponse:
    """List the divisions in which the player has a rated match, the most played first."""
    user = await get_user_or_raise(context, user_id)
    rows = await context.session.execute(SELECT_PLAYED_RATINGS, {"user_id": user_id})
    return PlayerRatingsResponse(
        user=UserSummary.model_validate(user), ratings=[build_division_rating(*row) for row in rows]
    )


async def list_rating_history(
    context: Context, user_id: UUID, division: Division, page: PageRequest
) -> Page[RatingHistoryItem]:
    statement = (
        select(RatingHistory, RecordedResult, Event.name)
        .join_from(RatingHistory, RecordedResult, RecordedResult.match_id == RatingHistory.match_id)
        .join(Event)
        .where(RatingHistory.user_id == user_id, RatingHistory.division == division)
    )
    rows, next_cursor = await fetch_page(
        context.session, statement, [RatingHistory.sequence], page, descending=True
    )
    player_ids = {player_id for _, result, *_ in rows for player_id in result.winner_ids + result.loser_ids}
    players = await context.session.execute(select(User.id, User.display_name).where(User.id.in_(player_ids)))
    names = {player.id: player.display_name for player in players}

    items = []
    for history, result, event_name, *_ in rows:
        has_won = user_id in result.winner_ids
        opponent_ids = result.loser_ids if has_won else result.winner_ids
        items.append(
            RatingHistoryItem(
                match_id=result.match_id,
                event_id=result.event_id,
                event_name=event_name,
                has_won=has_won,
                opponent_names=sorted(names[opponent_id] for opponent_id in opponent_ids),
                rating_before=history.rating_before,
                rating_after=history.rating_after,
                played_at=history.played_at,
            )
        )
    return Page(items=items, next_cursor=next_cursor)
