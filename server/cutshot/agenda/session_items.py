"""Agenda items of the coach sessions that a user takes or gives."""

from uuid import UUID

from sqlalchemy import Select, case, select

from cutshot.agenda.schemas import AgendaItem, AgendaStatus
from cutshot.coaching.models import ACTIVE_STATUSES, CoachSession, CoachSessionStatus, SessionPaymentStatus
from cutshot.coaching.sessions import is_visible_to
from cutshot.context import Context
from cutshot.core.enums import PaymentMode
from cutshot.core.pagination import PageRequest, fetch_page
from cutshot.payments.models import PaymentKind
from cutshot.users.models import User

PLAYER_STATUSES = {
    CoachSessionStatus.PENDING_PAYMENT: AgendaStatus.PAYMENT_DUE,
    CoachSessionStatus.REQUESTED: AgendaStatus.AWAITING_COACH,
    CoachSessionStatus.CONFIRMED: AgendaStatus.CONFIRMED,
    CoachSessionStatus.COMPLETED: AgendaStatus.FINISHED,
}
COACH_STATUSES = PLAYER_STATUSES | {CoachSessionStatus.REQUESTED: AgendaStatus.ANSWER_DUE}


def select_sessions(user_id: UUID) -> Select[CoachSession, str]:
    """Select each session with the other person's name."""
    other_user_id = case(
        (CoachSession.coach_id == user_id, CoachSession.player_id), else_=CoachSession.coach_id
    )
    return (
        select(CoachSession, User.display_name)
        .join_from(CoachSession, User, User.id == other_user_id)
        .where(is_visible_to(user_id))
    )


def build_item(session: CoachSession, other_name: str, user_id: UUID) -> AgendaItem:
    is_coach = session.coach_id == user_id
    owes_in_person = (
        not is_coach
        and session.payment_mode == PaymentMode.IN_PERSON
        and session.payment_status == SessionPaymentStatus.UNPAID
    )
    return AgendaItem(
        kind=PaymentKind.COACHING,
        purchase_id=session.id,
        status=(COACH_STATUSES if is_coach else PLAYER_STATUSES)[session.status],
        title=f"Coaching {other_name}" if is_coach else f"Session with {other_name}",
        venue=session.location_name,
        detail="Free trial" if session.is_trial else None,
        source_id=session.id,
        start_at=session.start_at,
        end_at=session.end_at,
        time_zone=session.time_zone,
        link=f"sessions/{session.id}",
        payment_due_at=session.payment_due_at,
        in_person_due_cents=session.amount_cents if owes_in_person else 0,
    )


async def list_upcoming_items(context: Context, user_id: UUID, limit: int) -> list[AgendaItem]:
    rows = await context.session.execute(
        select_sessions(user_id)
        .where(CoachSession.status.in_(ACTIVE_STATUSES))
        .order_by(CoachSession.start_at)
        .limit(limit)
    )
    return [build_item(session, other_name, user_id) for session, other_name in rows]


async def list_past_items(context: Context, user_id: UUID, page: PageRequest) -> list[AgendaItem]:
    statement = select_sessions(user_id).where(CoachSession.status == CoachSessionStatus.COMPLETED)
    rows, _ = await fetch_page(
        context.session, statement, [CoachSession.start_at, CoachSession.id], page, descending=True
    )
    return [build_item(row.CoachSession, row.display_name, user_id) for row in rows]
