"""What a participant can do to a session. Repeating an action changes nothing."""

from uuid import UUID

from sqlalchemy import select

from cutshot.coaching import errors, sessions, transitions
from cutshot.coaching.deadlines import lock_session
from cutshot.coaching.models import CoachSession, CoachSessionStatus, SessionPaymentStatus
from cutshot.context import Context
from cutshot.core.enums import PaymentMode
from cutshot.core.errors import ForbiddenError, NotFoundError


async def lock_own_session(context: Context, user_id: UUID, session_id: UUID) -> CoachSession:
    statement = select(CoachSession.id).where(CoachSession.id == session_id, sessions.is_visible_to(user_id))
    if await context.session.scalar(statement) is None:
        raise NotFoundError(f"session_id={session_id} does not exist")
    return await lock_session(context, session_id)


async def lock_coached_session(context: Context, user_id: UUID, session_id: UUID) -> CoachSession:
    coach_session = await lock_own_session(context, user_id, session_id)
    if coach_session.coach_id != user_id:
        raise ForbiddenError(f"user_id={user_id} is not the coach of session_id={session_id}")
    return coach_session


async def accept_request(context: Context, user_id: UUID, session_id: UUID) -> None:
    coach_session = await lock_coached_session(context, user_id, session_id)
    if coach_session.status == CoachSessionStatus.REQUESTED:
        await transitions.confirm_session(context, coach_session)
    elif coach_session.status != CoachSessionStatus.CONFIRMED:
        raise errors.SessionStatusError(f"session_id={session_id} has status={coach_session.status}")


async def cancel_own_session(context: Context, user_id: UUID, session_id: UUID) -> None:
    """Withdraw, decline or cancel, according to the user's side and the session's status."""
    coach_session = await lock_own_session(context, user_id, session_id)
    if coach_session.status == CoachSessionStatus.CANCELLED:
        return
    if not sessions.is_cancellable_by(context, coach_session, user_id):
        raise errors.SessionStartedError(
            f"session_id={session_id} started at {coach_session.start_at.isoformat()}"
        )
    cause = sessions.get_cancellation_cause(coach_session, user_id)
    await transitions.cancel_session(context, coach_session, cause)


async def record_in_person_payment(
    context: Context, user_id: UUID, session_id: UUID, *, is_paid: bool
) -> None:
    coach_session = await lock_coached_session(context, user_id, session_id)
    is_charged = coach_session.payment_status != SessionPaymentStatus.NOT_CHARGED
    if coach_session.payment_mode != PaymentMode.IN_PERSON or not is_charged:
        raise errors.NotPaidInPersonError(f"session_id={session_id} has nothing to pay in person")
    coach_session.payment_status = SessionPaymentStatus.PAID if is_paid else SessionPaymentStatus.UNPAID
    transitions.publish_session_change(context, coach_session)
