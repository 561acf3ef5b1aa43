"""The status changes of a coach session. Every caller has the coach's lock."""

from datetime import timedelta

from cutshot.coaching import notices
from cutshot.coaching.models import (
    CoachSession,
    CoachSessionStatus,
    SessionCancellationCause,
    SessionPaymentStatus,
)
from cutshot.context import Context
from cutshot.payments import service as payments
from cutshot.payments.models import PaymentKind

RESPONSE_TIMEOUT = timedelta(hours=48)


def publish_session_change(context: Context, coach_session: CoachSession) -> None:
    participant_ids = [coach_session.coach_id, coach_session.player_id]
    context.invalidate_tags(participant_ids, "sessions", "coaches", "agenda")


async def request_session(context: Context, coach_session: CoachSession) -> None:
    coach_session.status = CoachSessionStatus.REQUESTED
    coach_session.payment_due_at = None
    coach_session.requested_at = context.now
    coach_session.response_due_at = min(context.now + RESPONSE_TIMEOUT, coach_session.start_at)
    await notices.notify_participant(context, coach_session, coach_session.coach_id, notices.REQUEST_RECEIVED)
    await notices.notify_participant(context, coach_session, coach_session.player_id, notices.REQUEST_SENT)
    publish_session_change(context, coach_session)


async def confirm_session(context: Context, coach_session: CoachSession) -> None:
    coach_session.status = CoachSessionStatus.CONFIRMED
    coach_session.response_due_at = None
    await notices.notify_participant(
        context, coach_session, coach_session.player_id, notices.REQUEST_ACCEPTED
    )
    publish_session_change(context, coach_session)


def complete_session(context: Context, coach_session: CoachSession) -> None:
    coach_session.status = CoachSessionStatus.COMPLETED
    publish_session_change(context, coach_session)


def is_refund_due(context: Context, coach_session: CoachSession, cause: SessionCancellationCause) -> bool:
    """Only a player's late cancellation of a confirmed session forfeits the payment."""
    if cause != SessionCancellationCause.PLAYER or coach_session.status != CoachSessionStatus.CONFIRMED:
        return True
    return payments.is_refund_due(context.now, coach_session.start_at)


async def cancel_session(
    context: Context, coach_session: CoachSession, cause: SessionCancellationCause
) -> None:
    if is_refund_due(context, coach_session, cause):
        refunds = await payments.request_refunds(context, PaymentKind.COACHING, [coach_session.id])
        if refunds:
            coach_session.payment_status = SessionPaymentStatus.REFUNDED
    if coach_session.payment_status == SessionPaymentStatus.UNPAID:
        coach_session.payment_status = SessionPaymentStatus.NOT_CHARGED
    coach_session.status = CoachSessionStatus.CANCELLED
    coach_session.cancellation_cause = cause
    coach_session.payment_due_at = coach_session.response_due_at = None
    if coach_session.requested_at is not None:
        is_by_player = cause == SessionCancellationCause.PLAYER
        recipient_id = coach_session.coach_id if is_by_player else coach_session.player_id
        template = notices.CANCELLATION_TEMPLATES[cause]
        await notices.notify_participant(context, coach_session, recipient_id, template)
    publish_session_change(context, coach_session)
