from enum import Enum
from uuid import UUID

from fastapi import APIRouter

from cutshot.auth.dependencies import CurrentUser
from cutshot.chat.moderation import is_blocked_pair
from cutshot.coaching import booking, progress, session_actions, sessions
from cutshot.coaching.errors import CoachNotBookableError
from cutshot.coaching.schemas import (
    CoachSessionCreate,
    CoachSessionDetail,
    CoachSessionSummary,
    ProgressNoteUpdate,
    SessionPaymentUpdate,
    SessionPhase,
)
from cutshot.context import ContextDep
from cutshot.core.pagination import Page, PageRequestDep

SESSION_CHANGE_TAGS: list[str | Enum] = ["sessions", "coaches", "agenda", "payments", "payouts"]

router = APIRouter(prefix="/coach-sessions")


@router.get("", tags=["sessions"])
async def list_coach_sessions(
    context: ContextDep,
    user: CurrentUser,
    page: PageRequestDep,
    phase: SessionPhase,
    coach_id: UUID,
    player_id: UUID | None = None,
) -> Page[CoachSessionSummary]:
    return await sessions.list_sessions(
        context, user.id, page, phase=phase, coach_id=coach_id, player_id=player_id
    )


@router.post("", status_code=201, tags=SESSION_CHANGE_TAGS)
async def book_coach_session(
    context: ContextDep, user: CurrentUser, body: CoachSessionCreate
) -> CoachSessionDetail:
    if await is_blocked_pair(context, body.coach_id, user.id):
        raise CoachNotBookableError(f"player_id={user.id} or coach_id={body.coach_id} has blocked the other")
    coach_session = await booking.book_session(context, user.id, body)
    return await sessions.get_session_detail(context, user.id, coach_session.id)


@router.get("/{session_id}", tags=["sessions"])
async def get_coach_session(context: ContextDep, user: CurrentUser, session_id: UUID) -> CoachSessionDetail:
    return await sessions.get_session_detail(context, user.id, session_id)


@router.post("/{session_id}/accept", tags=SESSION_CHANGE_TAGS)
async def accept_coach_session(
    context: ContextDep, user: CurrentUser, session_id: UUID
) -> CoachSessionDetail:
    await session_actions.accept_request(context, user.id, session_id)
    return await sessions.get_session_detail(context, user.id, session_id)


@router.post("/{session_id}/cancel", tags=SESSION_CHANGE_TAGS)
async def cancel_coach_session(
    context: ContextDep, user: CurrentUser, session_id: UUID
) -> CoachSessionDetail:
    """Declines the session if the coach calls it on a request."""
    await session_actions.cancel_own_session(context, user.id, session_id)
    return await sessions.get_session_detail(context, user.id, session_id)


@router.put("/{session_id}/payment", tags=["sessions", "coaches"])
async def record_session_payment(
    context: ContextDep, user: CurrentUser, session_id: UUID, body: SessionPaymentUpdate
) -> CoachSessionDetail:
    await session_actions.record_in_person_payment(context, user.id, session_id, is_paid=body.is_paid)
    return await sessions.get_session_detail(context, user.id, session_id)


@router.put("/{session_id}/note", tags=["sessions"])
async def save_progress_note(
    context: ContextDep, user: CurrentUser, session_id: UUID, body: ProgressNoteUpdate
) -> CoachSessionDetail:
    await progress.save_note(context, user.id, session_id, body)
    return await sessions.get_session_detail(context, user.id, session_id)
