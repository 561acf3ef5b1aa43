from uuid import UUID

from fastapi import APIRouter

from cutshot.admin.queues import QUEUE_HANDLERS
from cutshot.admin.schemas import ReviewDecision, ReviewItem, ReviewQueue
from cutshot.auth.dependencies import AdminUser
from cutshot.context import ContextDep
from cutshot.core.pagination import Page, PageRequestDep

router = APIRouter(prefix="/admin/reviews", tags=["admin"])


@router.get("")
async def count_review_items(context: ContextDep, admin: AdminUser) -> dict[ReviewQueue, int]:
    return {queue: await handler.count_items(context) for queue, handler in QUEUE_HANDLERS.items()}


@router.get("/{queue}")
async def list_review_items(
    context: ContextDep, admin: AdminUser, queue: ReviewQueue, page: PageRequestDep
) -> Page[ReviewItem]:
    """Return the pending items, oldest first."""
    return await QUEUE_HANDLERS[queue].list_items(context, page)


@router.post("/{queue}/{item_id}/decision", status_code=204, tags=["coaches"])
async def decide_review_item(
    context: ContextDep, admin: AdminUser, queue: ReviewQueue, item_id: UUID, body: ReviewDecision
) -> None:
    await QUEUE_HANDLERS[queue].decide_item(context, item_id, body)
