from uuid import UUID

from fastapi import APIRouter

from cutshot.auth.dependencies import CurrentUser
from cutshot.chat import messages, moderation, reports, threads
from cutshot.chat.schemas import (
    MessageResponse,
    ReportCreate,
    ThreadCreate,
    ThreadResponse,
    UnreadMessageCount,
)
from cutshot.context import ContextDep
from cutshot.core.pagination import Page, PageRequestDep
from cutshot.users.schemas import UserSummary

router = APIRouter(prefix="/chat")


@router.get("/threads", tags=["chat"])
async def list_threads(context: ContextDep, user: CurrentUser, page: PageRequestDep) -> Page[ThreadResponse]:
    return await threads.list_threads(context, user.id, page)


@router.post("/threads")
async def open_thread(context: ContextDep, user: CurrentUser, body: ThreadCreate) -> ThreadResponse:
    return await threads.open_thread(context, user.id, body)


@router.get("/unread-count", tags=["chat"])
async def get_unread_message_count(context: ContextDep, user: CurrentUser) -> UnreadMessageCount:
    return UnreadMessageCount(unread_count=await threads.count_unread_messages(context, user.id))


@router.get("/threads/{thread_id}", tags=["blocks"])
async def get_thread(context: ContextDep, user: CurrentUser, thread_id: UUID) -> ThreadResponse:
    return await threads.get_thread_response(context, user.id, thread_id)


@router.get("/threads/{thread_id}/messages", tags=["messages"])
async def list_messages(
    context: ContextDep, user: CurrentUser, thread_id: UUID, page: PageRequestDep
) -> Page[MessageResponse]:
    return await messages.list_messages(context, user.id, thread_id, page)


@router.post("/threads/{thread_id}/block", status_code=204, tags=["blocks", "chat"])
async def block_peer(context: ContextDep, user: CurrentUser, thread_id: UUID) -> None:
    await moderation.block_peer(context, user.id, thread_id)


@router.post("/threads/{thread_id}/report", status_code=204)
async def report_peer(context: ContextDep, user: CurrentUser, thread_id: UUID, body: ReportCreate) -> None:
    await reports.report_peer(context, user.id, thread_id, body.reason)


@router.get("/blocks", tags=["blocks"])
async def list_blocked_users(
    context: ContextDep, user: CurrentUser, page: PageRequestDep
) -> Page[UserSummary]:
    return await moderation.list_blocked_users(context, user.id, page)


@router.delete("/blocks/{user_id}", status_code=204, tags=["blocks", "chat"])
async def unblock_user(context: ContextDep, user: CurrentUser, user_id: UUID) -> None:
    await moderation.unblock_user(context, user.id, user_id)
