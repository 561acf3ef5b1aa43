"""Leaderboard pages and ranks. Equal ratings share a rank."""

from uuid import UUID

from sqlalchemy import bindparam, func, literal_column, select

from cutshot.context import Context
from cutshot.core.enums import Division
from cutshot.core.pagination import PageRequest, fetch_page
from cutshot.ratings.models import MIN_RANKED_MATCH_COUNT, Rating
from cutshot.ratings.schemas import DivisionRating, LeaderboardPage, LeaderboardRow
from cutshot.ratings.service import get_player_ratings
from cutshot.rules.elo import PlayerRating
from cutshot.users.models import User
from cutshot.users.schemas import UserSummary

# A literal, because PostgreSQL cannot match a bound parameter to the partial index's predicate.
IS_RANKED = Rating.match_count >= literal_column(str(MIN_RANKED_MATCH_COUNT))

SELECT_RANKED_PLAYERS = (
    select(User.id, User.display_name, User.username, User.photo_url, Rating.value, Rating.match_count)
    .join(Rating)
    .where(IS_RANKED)
)
COUNT_HIGHER_RATINGS = select(func.count()).where(
    Rating.division == bindparam("division"), IS_RANKED, Rating.value > bindparam("value")
)
COUNT_RATINGS_FROM_VALUE = select(
    func.count(), func.count().filter(Rating.value == bindparam("value"))
).where(Rating.division == bindparam("division"), IS_RANKED, Rating.value >= bindparam("value"))


async def build_division_rating(context: Context, division: Division, rating: PlayerRating) -> DivisionRating:
    remaining_match_count = max(0, MIN_RANKED_MATCH_COUNT - rating.match_count)
    rank = None
    if remaining_match_count == 0:
        parameters = {"division": division, "value": rating.value}
        rank = (await context.session.scalars(COUNT_HIGHER_RATINGS, parameters)).one() + 1
    return DivisionRating(
        division=division,
        rank=rank,
        rating=rating.value,
        match_count=rating.match_count,
        remaining_match_count=remaining_match_count,
    )


async def compute_ranks(context: Context, division: Division, values: list[int]) -> dict[int, int]:
    """Map each of a page's descending `values` to its rank. The first value can continue an earlier page."""
    if not values:
        return {}
    result = await context.session.execute(
        COUNT_RATINGS_FROM_VALUE, {"division": division, "value": values[0]}
    )
    preceding_count, tied_count = result.one()
    ranks = {values[0]: preceding_count - tied_count + 1}
    for index, value in enumerate(value for value in values if value != values[0]):
        ranks.setdefault(value, preceding_count + index + 1)
    return ranks


async def get_leaderboard(
    context: Context, division: Division, viewer_id: UUID, page: PageRequest
) -> LeaderboardPage:
    statement = SELECT_RANKED_PLAYERS.where(Rating.division == division)
    rows, next_cursor = await fetch_page(
        context.session, statement, [Rating.value, Rating.user_id], page, descending=True
    )
    ranks = await compute_ranks(context, division, [row.value for row in rows])
    viewer_rating = (await get_player_ratings(context, division, [viewer_id]))[viewer_id]
    return LeaderboardPage(
        items=[
            LeaderboardRow(
                rank=ranks[row.value],
                user=UserSummary.model_validate(row),
                rating=row.value,
                match_count=row.match_count,
            )
            for row in rows
        ],
        next_cursor=next_cursor,
        viewer=await build_division_rating(context, division, viewer_rating),
    )
