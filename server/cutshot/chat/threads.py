"""One thread per coach and player. A user who is neither gets 404."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, case, delete, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from cutshot.chat.models import Block, ChatThread, Message
from cutshot.chat.schemas import MessageResponse, ThreadCreate, ThreadResponse
from cutshot.coaching.models import Coach
from cutshot.coaching.sessions import has_requested_session
from cutshot.context import Context
from cutshot.core.errors import ForbiddenError, NotFoundError
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.users.models import User
from cutshot.users.schemas import UserSummary

LastMessage = aliased(Message, name="last_message")


class ChatNotAllowedError(ForbiddenError):
    code = "chat_not_allowed"


def has_participant(user_id: UUID) -> ColumnElement[bool]:
    return or_(ChatThread.coach_id == user_id, ChatThread.player_id == user_id)


def is_unread_by(user_id: UUID) -> ColumnElement[bool]:
    return (Message.thread_id == ChatThread.id) & (Message.sender_id != user_id) & Message.read_at.is_(None)


def select_threads(user_id: UUID) -> Select[*tuple[Any, ...]]:
    peer_id = case((ChatThread.coach_id == user_id, ChatThread.player_id), else_=ChatThread.coach_id)
    return (
        select(
            ChatThread,
            User,
            LastMessage,
            exists().where(Block.blocker_id == user_id, Block.blocked_id == User.id).label("is_peer_blocked"),
            select(func.count()).where(is_unread_by(user_id)).scalar_subquery().label("unread_count"),
        )
        .join_from(ChatThread, User, User.id == peer_id)
        .outerjoin(LastMessage, LastMessage.id == ChatThread.last_message_id)
        .where(has_participant(user_id))
    )


def build_thread_response(row: Row[*tuple[Any, ...]]) -> ThreadResponse:
    thread, peer, last_message = row.ChatThread, row.User, row.last_message
    return ThreadResponse(
        id=thread.id,
        coach_id=thread.coach_id,
        player_id=thread.player_id,
        peer=UserSummary.model_validate(peer),
        peer_role="coach" if peer.id == thread.coach_id else "player",
        is_peer_blocked=row.is_peer_blocked,
        last_message=last_message and MessageResponse.model_validate(last_message),
        unread_count=row.unread_count,
    )


async def list_threads(context: Context, user_id: UUID, page: PageRequest) -> Page[ThreadResponse]:
    statement = select_threads(user_id).where(ChatThread.last_message_id.is_not(None))
    rows, next_cursor = await fetch_page(
        context.session, statement, [ChatThread.last_message_id], page, descending=True
    )
    return Page(items=[build_thread_response(row) for row in rows], next_cursor=next_cursor)


async def get_thread_response(context: Context, user_id: UUID, thread_id: UUID) -> ThreadResponse:
    row = (await context.session.execute(select_threads(user_id).where(ChatThread.id == thread_id))).first()
    if row is None:
        raise NotFoundError(f"thread_id={thread_id} does not exist")
    return build_thread_response(row)


async def get_thread_or_raise(
    context: Context, user_id: UUID, thread_id: UUID, *, for_update: bool = False
) -> ChatThread:
    thread = await context.session.get(ChatThread, thread_id, with_for_update=for_update or None)
    if thread is None or user_id not in (thread.coach_id, thread.player_id):
        raise NotFoundError(f"thread_id={thread_id} does not exist")
    return thread


async def count_unread_messages(context: Context, user_id: UUID) -> int:
    statement = select(func.count()).select_from(ChatThread).join(Message, is_unread_by(user_id))
    return (await context.session.scalars(statement.where(has_participant(user_id)))).one()


async def can_start_thread(context: Context, user_id: UUID, request: ThreadCreate) -> bool:
    coach = await context.session.get(Coach, request.coach_id)
    if coach is None or request.coach_id == request.player_id:
        return False
    if user_id == request.coach_id:
        return await has_requested_session(context, request.coach_id, request.player_id)
    return user_id == request.player_id and coach.is_certified


async def open_thread(context: Context, user_id: UUID, request: ThreadCreate) -> ThreadResponse:
    """Return the thread of the pair, creating it if `user_id` may start one."""
    pair = request.model_dump(by_alias=False)
    if await can_start_thread(context, user_id, request):
        await context.session.execute(insert(ChatThread).values(pair).on_conflict_do_nothing())
    thread_id = await context.session.scalar(
        select(ChatThread.id).filter_by(**pair).where(has_participant(user_id))
    )
    if thread_id is None:
        raise ChatNotAllowedError(f"user_id={user_id} cannot start a thread for {request!r}")
    return await get_thread_response(context, user_id, thread_id)


async def delete_user_threads(context: Context, user_id: UUID) -> None:
    await context.session.execute(delete(ChatThread).where(has_participant(user_id)))
