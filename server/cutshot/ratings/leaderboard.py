"""Leaderboard pages and ranks. Equal ratings share a rank."""

from uuid import UUID

from sqlalchemy import Integer, bindparam, case, func, literal_column, select
from sqlalchemy.orm import aliased

from cutshot.context import Context
from cutshot.core.enums import Division
from cutshot.core.pagination import PageQuery, PageRequest
from cutshot.ratings.models import MIN_RANKED_MATCH_COUNT, Rating
from cutshot.ratings.schemas import DivisionRating, LeaderboardPage, LeaderboardRow
from cutshot.rules.elo import INITIAL_RATING
from cutshot.users.models import User
from cutshot.users.schemas import UserSummary

# A literal, because PostgreSQL cannot match a bound parameter to the partial index's predicate.
MIN_MATCH_COUNT = literal_column(str(MIN_RANKED_MATCH_COUNT), Integer)
IS_RANKED = Rating.match_count >= MIN_MATCH_COUNT

RANKED_PLAYERS = PageQuery(
    select(User.id, User.display_name, User.username, User.photo_url, Rating.value, Rating.match_count)
    .join(Rating)
    .where(Rating.division == bindparam("division"), IS_RANKED),
    [Rating.value, Rating.user_id],
    descending=True,
)
COUNT_RATINGS_FROM_VALUE = select(
    func.count(), func.count().filter(Rating.value == bindparam("value"))
).where(Rating.division == bindparam("division"), IS_RANKED, Rating.value >= bindparam("value"))

OtherRating = aliased(Rating)
RANK = select(func.count() + 1).where(
    OtherRating.division == Rating.division,
    OtherRating.match_count >= MIN_MATCH_COUNT,
    OtherRating.value > Rating.value,
)
SELECT_PLAYER_RATINGS = select(
    Rating.division, Rating.value, Rating.match_count, case((IS_RANKED, RANK.scalar_subquery()))
).where(Rating.user_id == bindparam("user_id"))
SELECT_DIVISION_RATING = SELECT_PLAYER_RATINGS.where(Rating.division == bindparam("division"))


def build_division_rating(
    division: Division, value: int = INITIAL_RATING, match_count: int = 0, rank: int | None = None
) -> DivisionRating:
    """The parameters are the columns of SELECT_PLAYER_RATINGS."""
    return DivisionRating(
        division=division,
        rank=rank,
        rating=value,
        match_count=match_count,
        remaining_match_count=max(0, MIN_RANKED_MATCH_COUNT - match_count),
    )


async def get_division_rating(context: Context, division: Division, user_id: UUID) -> DivisionRating:
    result = await context.session.execute(SELECT_DIVISION_RATING, {"division": division, "user_id": user_id})
    row = result.first()
    return build_division_rating(*row) if row else build_division_rating(division)


async def compute_ranks(
    context: Context, division: Division, values: list[int], page: PageRequest
) -> dict[int, int]:
    """Map each of a page's descending `values` to its rank. The first value can continue an earlier page."""
    if not values:
        return {}
    preceding_count = tied_count = values.count(values[0])
    if page.cursor:
        parameters = {"division": division, "value": values[0]}
        result = await context.session.execute(COUNT_RATINGS_FROM_VALUE, parameters)
        preceding_count, tied_count = result.one()
    ranks = {values[0]: preceding_count - tied_count + 1}
    for index, value in enumerate(value for value in values if value != values[0]):
        ranks.setdefault(value, preceding_count + index + 1)
    return ranks


async def get_leaderboard(
    context: Context, division: Division, viewer_id: UUID, page: PageRequest
) -> LeaderboardPage:
    rows, next_cursor = await RANKED_PLAYERS.fetch_page(context.session, page, {"division": division})
    ranks = await compute_ranks(context, division, [row.value for row in rows], page)
    return LeaderboardPage(
        items=[
            LeaderboardRow(
                rank=ranks[value],
                user=UserSummary(id=user_id, display_name=name, username=username, photo_url=photo_url),
                rating=value,
                match_count=match_count,
            )
            for user_id, name, username, photo_url, value, match_count, *_ in rows
        ],
        next_cursor=next_cursor,
        viewer=await get_division_rating(context, division, viewer_id),
    )
