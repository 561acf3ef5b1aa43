"""What suspension and account deletion do to a user's coaching."""

from uuid import UUID

from sqlalchemy import delete, or_, select, update

from cutshot.coaching import sessions, transitions
from cutshot.coaching.availability import CoachAvailability
from cutshot.coaching.deadlines import lock_session
from cutshot.coaching.models import ACTIVE_STATUSES, Coach, CoachSession, ProgressNote
from cutshot.context import Context


async def cancel_user_sessions(context: Context, user_id: UUID) -> None:
    """Cancel the user's future sessions, as coach and as player, under the refund rules."""
    # Ordering by coach_id gives concurrent callers the same lock order.
    statement = (
        select(CoachSession.id)
        .where(
            or_(CoachSession.coach_id == user_id, CoachSession.player_id == user_id),
            CoachSession.status.in_(ACTIVE_STATUSES),
            CoachSession.start_at > context.now,
        )
        .order_by(CoachSession.coach_id)
    )
    for session_id in (await context.session.scalars(statement)).all():
        coach_session = await lock_session(context, session_id)
        if coach_session.status in ACTIVE_STATUSES:
            cause = sessions.get_cancellation_cause(coach_session, user_id)
            await transitions.cancel_session(context, coach_session, cause)


async def remove_user_data(context: Context, user_id: UUID) -> None:
    # Updating the coach first takes its lock, so that no booking arrives after the cancellations.
    await context.session.execute(
        update(Coach)
        .filter_by(user_id=user_id)
        .values(
            is_certified=False,
            certification="",
            bio="",
            specialities=[],
            surfaces=[],
            location_name="",
            city_id=None,
            availability=CoachAvailability(windows=[], blocked_dates=[]),
        )
    )
    await cancel_user_sessions(context, user_id)
    await context.session.execute(update(CoachSession).filter_by(coach_id=user_id).values(location_name=""))
    session_ids = select(CoachSession.id).where(
        or_(CoachSession.coach_id == user_id, CoachSession.player_id == user_id)
    )
    await context.session.execute(delete(ProgressNote).where(ProgressNote.session_id.in_(session_ids)))
