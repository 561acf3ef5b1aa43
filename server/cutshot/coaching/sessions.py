"""Reads of coach sessions. A user who is neither the coach nor the player gets 404."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, exists, or_, select
from sqlalchemy.orm import aliased

from cutshot.coaching import transitions
from cutshot.coaching.models import (
    ACTIVE_STATUSES,
    CoachSession,
    CoachSessionStatus,
    ProgressNote,
    SessionCancellationCause,
    SessionPaymentStatus,
)
from cutshot.coaching.schemas import (
    CoachSessionDetail,
    CoachSessionFields,
    CoachSessionSummary,
    ProgressNoteResponse,
    SessionPhase,
)
from cutshot.context import Context
from cutshot.core.enums import PaymentMode
from cutshot.core.errors import NotFoundError
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.payments import service as payments
from cutshot.users.models import User
from cutshot.users.schemas import UserSummary

CoachAccount = aliased(User, name="coach")
PlayerAccount = aliased(User, name="player")

PHASE_STATUSES = {
    SessionPhase.REQUESTED: (CoachSessionStatus.REQUESTED,),
    SessionPhase.CONFIRMED: (CoachSessionStatus.CONFIRMED,),
    SessionPhase.ACTIVE: ACTIVE_STATUSES,
    SessionPhase.PAST: (CoachSessionStatus.COMPLETED, CoachSessionStatus.CANCELLED),
}


def is_visible_to(user_id: UUID) -> ColumnElement[bool]:
    """The coach does not see a hold that was never paid."""
    is_sent_to_user = and_(CoachSession.coach_id == user_id, CoachSession.requested_at.is_not(None))
    return or_(CoachSession.player_id == user_id, is_sent_to_user)


async def has_requested_session(context: Context, coach_id: UUID, player_id: UUID) -> bool:
    session_exists = exists().where(
        CoachSession.coach_id == coach_id, CoachSession.player_id == player_id, is_visible_to(coach_id)
    )
    return (await context.session.scalars(select(session_exists))).one()


def select_sessions(user_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(CoachSession, CoachAccount, PlayerAccount, ProgressNote)
        .join_from(CoachSession, CoachAccount, CoachAccount.id == CoachSession.coach_id)
        .join(PlayerAccount, PlayerAccount.id == CoachSession.player_id)
        .outerjoin(ProgressNote, ProgressNote.session_id == CoachSession.id)
        .where(is_visible_to(user_id))
    )


def build_session_summary(row: Row[*tuple[Any, ...]]) -> CoachSessionSummary:
    return CoachSessionSummary(
        **dict(CoachSessionFields.model_validate(row.CoachSession)),
        coach=UserSummary.model_validate(row.coach),
        player=UserSummary.model_validate(row.player),
        has_note=row.ProgressNote is not None,
    )


def build_note_response(note: ProgressNote, coach_session: CoachSession) -> ProgressNoteResponse:
    return ProgressNoteResponse(
        session_id=note.session_id,
        session_start_at=coach_session.start_at,
        text=note.text,
        skills=note.skills,
    )


async def list_sessions(
    context: Context,
    user_id: UUID,
    page: PageRequest,
    *,
    phase: SessionPhase,
    coach_id: UUID,
    player_id: UUID | None,
) -> Page[CoachSessionSummary]:
    """Return past sessions newest first, and the others soonest first."""
    statement = select_sessions(user_id).where(
        CoachSession.coach_id == coach_id, CoachSession.status.in_(PHASE_STATUSES[phase])
    )
    if player_id:
        statement = statement.where(CoachSession.player_id == player_id)
    sort_keys = [CoachSession.start_at, CoachSession.id]
    rows, next_cursor = await fetch_page(
        context.session, statement, sort_keys, page, descending=phase == SessionPhase.PAST
    )
    return Page(items=[build_session_summary(row) for row in rows], next_cursor=next_cursor)


def get_cancellation_cause(coach_session: CoachSession, user_id: UUID) -> SessionCancellationCause:
    if user_id == coach_session.player_id:
        return SessionCancellationCause.PLAYER
    if coach_session.status == CoachSessionStatus.REQUESTED:
        return SessionCancellationCause.DECLINED
    return SessionCancellationCause.COACH


def is_cancellable_by(context: Context, coach_session: CoachSession, user_id: UUID) -> bool:
    is_in_time = user_id == coach_session.coach_id or context.now < coach_session.start_at
    return coach_session.status in ACTIVE_STATUSES and is_in_time


def compute_refundable_cents(context: Context, coach_session: CoachSession, user_id: UUID) -> int:
    is_refundable = (
        coach_session.payment_mode == PaymentMode.IN_APP
        and coach_session.payment_status == SessionPaymentStatus.PAID
        and is_cancellable_by(context, coach_session, user_id)
        and transitions.is_refund_due(context, coach_session, get_cancellation_cause(coach_session, user_id))
    )
    return coach_session.amount_cents if is_refundable else 0


async def get_session_detail(context: Context, user_id: UUID, session_id: UUID) -> CoachSessionDetail:
    statement = select_sessions(user_id).where(CoachSession.id == session_id)
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError(f"session_id={session_id} does not exist")
    coach_session = row.CoachSession
    return CoachSessionDetail(
        **dict(build_session_summary(row)),
        note=row.ProgressNote and build_note_response(row.ProgressNote, coach_session),
        is_cancellable=is_cancellable_by(context, coach_session, user_id),
        refund_deadline=payments.get_refund_deadline(coach_session.start_at),
        refundable_cents=compute_refundable_cents(context, coach_session, user_id),
    )
