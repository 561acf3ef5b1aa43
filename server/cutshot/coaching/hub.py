"""The figures and the player list of Coach Hub."""

from uuid import UUID

from sqlalchemy import func, select

from cutshot.coaching.models import (
    ACTIVE_STATUSES,
    Coach,
    CoachSession,
    CoachSessionStatus,
    SessionPaymentStatus,
)
from cutshot.coaching.schemas import CoachHub, CoachPlayer, OwnCoachProfile
from cutshot.context import Context
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.users.models import User
from cutshot.users.schemas import UserSummary

IS_CONFIRMED = CoachSession.status == CoachSessionStatus.CONFIRMED
IS_COMPLETED = CoachSession.status == CoachSessionStatus.COMPLETED
COUNTS_AS_PLAYER = (IS_CONFIRMED | IS_COMPLETED) & User.deleted_at.is_(None)
IS_EARNED = CoachSession.status.not_in(ACTIVE_STATUSES) & (
    CoachSession.payment_status == SessionPaymentStatus.PAID
)


async def get_hub(context: Context, coach_id: UUID) -> CoachHub:
    coach = await context.session.get(Coach, coach_id, populate_existing=True)
    statement = (
        select(
            func.count().filter(CoachSession.status == CoachSessionStatus.REQUESTED).label("request_count"),
            func.count().filter(IS_CONFIRMED).label("upcoming_count"),
            func.count(User.id.distinct()).filter(COUNTS_AS_PLAYER).label("player_count"),
            func.coalesce(func.sum(CoachSession.amount_cents).filter(IS_EARNED), 0).label("earned_cents"),
        )
        .join_from(CoachSession, User, User.id == CoachSession.player_id)
        .where(CoachSession.coach_id == coach_id)
    )
    totals = (await context.session.execute(statement)).mappings().one()
    return CoachHub(profile=OwnCoachProfile.model_validate(coach) if coach else None, **totals)


async def list_players(context: Context, coach_id: UUID, page: PageRequest) -> Page[CoachPlayer]:
    statement = (
        select(User, func.count().filter(IS_COMPLETED), func.min(CoachSession.start_at).filter(IS_CONFIRMED))
        .join(CoachSession, CoachSession.player_id == User.id)
        .where(CoachSession.coach_id == coach_id, COUNTS_AS_PLAYER)
        .group_by(User.id)
    )
    rows, next_cursor = await fetch_page(context.session, statement, [User.display_name, User.id], page)
    items = [
        CoachPlayer(
            user=UserSummary.model_validate(user),
            completed_count=completed_count,
            next_session_at=next_session_at,
        )
        for user, completed_count, next_session_at, *_ in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
