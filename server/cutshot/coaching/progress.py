"""Progress notes. Only a note's coach and player can read it."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from cutshot.coaching import notices
from cutshot.coaching.errors import SessionNotCompletedError
from cutshot.coaching.models import CoachSession, CoachSessionStatus, ProgressNote
from cutshot.coaching.schemas import CoachProgress, ProgressNoteResponse, ProgressNoteUpdate
from cutshot.coaching.session_actions import lock_coached_session
from cutshot.coaching.sessions import build_note_response
from cutshot.context import Context
from cutshot.core.errors import NotFoundError
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.users.schemas import UserSummary
from cutshot.users.service import get_user_or_raise

RECENT_NOTE_COUNT = 8


async def save_note(context: Context, user_id: UUID, session_id: UUID, body: ProgressNoteUpdate) -> None:
    """Write or replace the session's note. The player is notified of the first version only."""
    coach_session = await lock_coached_session(context, user_id, session_id)
    if coach_session.status != CoachSessionStatus.COMPLETED:
        raise SessionNotCompletedError(f"session_id={session_id} has status={coach_session.status}")
    player = await get_user_or_raise(context, coach_session.player_id)
    if player.deleted_at:
        raise NotFoundError(f"player_id={player.id} is deleted")
    if await context.session.get(ProgressNote, session_id) is None:
        await notices.notify_participant(context, coach_session, player.id, notices.NOTE_WRITTEN)
    await context.session.merge(
        ProgressNote(session_id=session_id, text=body.text, skills=body.skills, written_at=context.now)
    )
    context.invalidate_tags([player.id], "sessions")


def select_notes(viewer_id: UUID, coach_id: UUID, player_id: UUID) -> Select[*tuple[Any, ...]]:
    if viewer_id not in (coach_id, player_id):
        raise NotFoundError(f"user_id={viewer_id} is neither coach_id={coach_id} nor player_id={player_id}")
    return (
        select(ProgressNote, CoachSession)
        .join(CoachSession)
        .where(CoachSession.coach_id == coach_id, CoachSession.player_id == player_id)
    )


async def list_notes(
    context: Context, viewer_id: UUID, coach_id: UUID, player_id: UUID, page: PageRequest
) -> Page[ProgressNoteResponse]:
    statement = select_notes(viewer_id, coach_id, player_id)
    sort_keys = [CoachSession.start_at, CoachSession.id]
    rows, next_cursor = await fetch_page(context.session, statement, sort_keys, page, descending=True)
    items = [build_note_response(row.ProgressNote, row.CoachSession) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_progress(context: Context, viewer_id: UUID, coach_id: UUID, player_id: UUID) -> CoachProgress:
    statement = select_notes(viewer_id, coach_id, player_id)
    note_count = await context.session.scalars(select(func.count()).select_from(statement.subquery()))
    first_row = (await context.session.execute(statement.order_by(CoachSession.start_at).limit(1))).first()
    newest = await list_notes(context, viewer_id, coach_id, player_id, PageRequest(limit=RECENT_NOTE_COUNT))
    return CoachProgress(
        coach=UserSummary.model_validate(await get_user_or_raise(context, coach_id)),
        player=UserSummary.model_validate(await get_user_or_raise(context, player_id)),
        note_count=note_count.one(),
        first_note=build_note_response(*first_row) if first_row else None,
        recent_notes=newest.items[::-1],
    )
