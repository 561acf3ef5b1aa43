"""Locks a coach for a write, after applying the deadlines that the coach's sessions have passed."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from cutshot.coaching import transitions
from cutshot.coaching.models import Coach, CoachSession, CoachSessionStatus, SessionCancellationCause
from cutshot.context import Context
from cutshot.core.errors import NotFoundError


def is_past_deadline(now: datetime) -> ColumnElement[bool]:
    status = CoachSession.status
    return or_(
        and_(status == CoachSessionStatus.PENDING_PAYMENT, CoachSession.payment_due_at <= now),
        and_(status == CoachSessionStatus.REQUESTED, CoachSession.response_due_at <= now),
        and_(status == CoachSessionStatus.CONFIRMED, CoachSession.end_at <= now),
    )


async def apply_deadline(context: Context, coach_session: CoachSession) -> None:
    if coach_session.status == CoachSessionStatus.CONFIRMED:
        transitions.complete_session(context, coach_session)
    elif coach_session.status == CoachSessionStatus.REQUESTED:
        await transitions.cancel_session(context, coach_session, SessionCancellationCause.UNANSWERED)
    else:
        await transitions.cancel_session(context, coach_session, SessionCancellationCause.PAYMENT_OVERDUE)


async def lock_coach(context: Context, coach_id: UUID) -> Coach:
    coach = await context.session.get(Coach, coach_id, with_for_update=True, populate_existing=True)
    if coach is None:
        raise NotFoundError(f"coach_id={coach_id} does not exist")
    statement = (
        select(CoachSession)
        .where(CoachSession.coach_id == coach_id, is_past_deadline(context.now))
        .execution_options(populate_existing=True)
    )
    for coach_session in (await context.session.scalars(statement)).all():
        await apply_deadline(context, coach_session)
    await context.session.flush()
    return coach


async def lock_session(context: Context, session_id: UUID) -> CoachSession:
    coach_id = await context.session.scalar(select(CoachSession.coach_id).filter_by(id=session_id))
    if coach_id is None:
        raise NotFoundError(f"session_id={session_id} does not exist")
    await lock_coach(context, coach_id)
    return await context.session.get_one(CoachSession, session_id, populate_existing=True)
