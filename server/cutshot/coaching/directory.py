"""The coaches that players can find."""

from dataclasses import dataclass
from datetime import datetime
from math import dist
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, and_, exists, func, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from cutshot.coaching.models import Coach, CoachSession, CoachSessionStatus
from cutshot.coaching.schemas import CoachDetails, CoachProfile, CoachSummary, Speciality
from cutshot.coaching.slots import fetch_busy_periods, find_next_free_time
from cutshot.context import Context
from cutshot.core.enums import Surface
from cutshot.core.errors import NotFoundError
from cutshot.core.pagination import Page, PageRequest, SortKey, fetch_page
from cutshot.users.cities import City, get_city_or_raise
from cutshot.users.models import User
from cutshot.users.schemas import UserSummary

IS_ACTIVE_USER = and_(User.suspended_at.is_(None), User.deleted_at.is_(None))


@dataclass(frozen=True, kw_only=True)
class CoachFilters:
    surface: Surface | None
    speciality: Speciality | None
    max_price_cents: int | None
    offers_trial: bool


def build_filter_conditions(filters: CoachFilters) -> list[ColumnElement[bool]]:
    conditions = [Coach.is_certified.is_(True), IS_ACTIVE_USER]
    if filters.surface:
        conditions.append(Coach.surfaces.contains([filters.surface]))
    if filters.speciality:
        conditions.append(Coach.specialities.contains([filters.speciality]))
    if filters.max_price_cents is not None:
        conditions.append(Coach.price_per_hour_cents <= filters.max_price_cents)
    if filters.offers_trial:
        conditions.append(Coach.offers_trial.is_(True))
    return conditions


async def build_proximity_key(context: Context, origin: City) -> SortKey:
    """Return the rank of a coach's city among the coaches' cities, nearest to `origin` first."""

    def compute_distance(city_id: int) -> tuple[float, int]:
        city = get_city_or_raise(city_id)
        return dist((city.lat, city.lng), (origin.lat, origin.lng)), city_id

    city_ids = await context.session.scalars(select(Coach.city_id).where(Coach.is_certified).distinct())
    ranked_ids = sorted(filter(None, city_ids), key=compute_distance)
    rank = func.array_position(literal(ranked_ids, ARRAY(Integer)), Coach.city_id)
    return func.coalesce(rank, len(ranked_ids) + 1, type_=Integer)


def build_coach_summary(coach: Coach, user: User, next_free_at: datetime | None) -> CoachSummary:
    return CoachSummary(
        **dict(CoachDetails.model_validate(coach)),
        user=UserSummary.model_validate(user),
        next_free_at=next_free_at,
    )


async def list_coaches(
    context: Context, viewer: User, filters: CoachFilters, page: PageRequest
) -> Page[CoachSummary]:
    statement = select(Coach, User).join(User).where(*build_filter_conditions(filters))
    sort_keys: list[SortKey] = [User.display_name, User.id]
    if viewer.home_city:
        sort_keys.insert(0, await build_proximity_key(context, viewer.home_city))
    rows, next_cursor = await fetch_page(context.session, statement, sort_keys, page)
    busy_periods = await fetch_busy_periods(context, [row.User.id for row in rows])
    items = [
        build_coach_summary(coach, user, find_next_free_time(coach, busy_periods[user.id], context.now))
        for coach, user, *_ in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def get_visible_coach_or_raise(context: Context, viewer_id: UUID, coach_id: UUID) -> tuple[Coach, User]:
    """A coach who awaits verification stays visible to themselves and to their players."""
    has_session = exists().where(CoachSession.coach_id == coach_id, CoachSession.player_id == viewer_id)
    is_visible = or_(Coach.is_certified, Coach.user_id == viewer_id, has_session)
    statement = select(Coach, User).join(User).where(Coach.user_id == coach_id, IS_ACTIVE_USER, is_visible)
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError(f"coach_id={coach_id} does not exist")
    return row.Coach, row.User


async def has_used_trial(context: Context, coach_id: UUID, player_id: UUID) -> bool:
    trial_exists = exists().where(
        CoachSession.coach_id == coach_id,
        CoachSession.player_id == player_id,
        CoachSession.is_trial,
        CoachSession.status != CoachSessionStatus.CANCELLED,
    )
    return (await context.session.scalars(select(trial_exists))).one()


def is_bookable_by(coach: Coach, player_id: UUID) -> bool:
    return coach.is_certified and coach.user_id != player_id


async def get_coach_profile(
    context: Context, viewer_id: UUID, coach_id: UUID, *, is_blocked: bool
) -> CoachProfile:
    coach, user = await get_visible_coach_or_raise(context, viewer_id, coach_id)
    busy_periods = (await fetch_busy_periods(context, [coach_id]))[coach_id]
    return CoachProfile(
        **dict(build_coach_summary(coach, user, find_next_free_time(coach, busy_periods, context.now))),
        is_bookable=is_bookable_by(coach, viewer_id) and not is_blocked,
        is_trial_available=coach.offers_trial and not await has_used_trial(context, coach_id, viewer_id),
    )
