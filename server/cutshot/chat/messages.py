from uuid import UUID

from sqlalchemy import select, update

from cutshot.chat import threads
from cutshot.chat.models import ChatThread, Message
from cutshot.chat.moderation import is_blocked_pair
from cutshot.chat.schemas import MessageCreate, MessageReadEvent, MessageReadRequest, MessageResponse
from cutshot.context import Context
from cutshot.core.errors import ForbiddenError
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.core.realtime import get_room_name
from cutshot.notifications.inbox import mark_link_read
from cutshot.notifications.models import NotificationCategory
from cutshot.notifications.service import NotificationContent, notify_users
from cutshot.users.models import User

NOTIFICATION_PREVIEW_LENGTH = 140


class ChatBlockedError(ForbiddenError):
    code = "chat_blocked"


def list_participant_rooms(thread: ChatThread) -> list[str]:
    return [get_room_name("user", thread.coach_id), get_room_name("user", thread.player_id)]


def get_thread_link(thread: ChatThread) -> str:
    return f"chats/{thread.id}"


async def send_message(context: Context, sender: User, request: MessageCreate) -> MessageResponse:
    """Store and deliver the message once per client_id. A repeat returns the stored message."""
    session = context.session
    # The lock orders the thread's message ids by commit, and serializes repeats of one client_id.
    thread = await threads.get_thread_or_raise(context, sender.id, request.thread_id, for_update=True)
    if stored := await session.scalar(
        select(Message).filter_by(sender_id=sender.id, client_id=request.client_id)
    ):
        return MessageResponse.model_validate(stored)
    if await is_blocked_pair(context, thread.coach_id, thread.player_id):
        raise ChatBlockedError(f"a participant of thread_id={thread.id} has blocked the other")

    message = Message(sender_id=sender.id, sent_at=context.now, **request.model_dump(by_alias=False))
    session.add(message)
    await session.flush()
    thread.last_message_id = message.id

    response = MessageResponse.model_validate(message)
    context.emit_event("message:new", response, list_participant_rooms(thread))
    notification = NotificationContent(
        category=NotificationCategory.MESSAGE,
        title=sender.display_name,
        body=message.body[:NOTIFICATION_PREVIEW_LENGTH],
        link=get_thread_link(thread),
        actor_id=sender.id,
    )
    await notify_users(context, [thread.get_peer_id(sender.id)], notification)
    return response


async def mark_messages_read(context: Context, reader: User, request: MessageReadRequest) -> MessageReadEvent:
    thread = await threads.get_thread_or_raise(context, reader.id, request.thread_id)
    await context.session.execute(
        update(Message)
        .where(
            Message.thread_id == thread.id,
            Message.id <= request.last_message_id,
            Message.sender_id != reader.id,
            Message.read_at.is_(None),
        )
        .values(read_at=context.now)
    )
    await mark_link_read(context, reader.id, get_thread_link(thread))
    event = MessageReadEvent(
        thread_id=thread.id, last_message_id=request.last_message_id, reader_id=reader.id, read_at=context.now
    )
    context.emit_event("message:read", event, list_participant_rooms(thread))
    return event


async def list_messages(
    context: Context, user_id: UUID, thread_id: UUID, page: PageRequest
) -> Page[MessageResponse]:
    thread = await threads.get_thread_or_raise(context, user_id, thread_id)
    statement = select(Message).where(Message.thread_id == thread.id)
    rows, next_cursor = await fetch_page(context.session, statement, [Message.id], page, descending=True)
    return Page(items=[MessageResponse.model_validate(row.Message) for row in rows], next_cursor=next_cursor)
