"""The queue of suggested court corrections."""

from uuid import UUID

from sqlalchemy import func, select

from cutshot.admin.notices import notify_decision
from cutshot.admin.schemas import ReviewDecision, ReviewItem
from cutshot.context import Context
from cutshot.core.pagination import Page, PageRequest
from cutshot.courts import corrections
from cutshot.courts.service import get_court_or_raise


async def count_items(context: Context) -> int:
    return (await context.session.scalars(select(func.count()).where(corrections.IS_PENDING))).one()


async def list_items(context: Context, page: PageRequest) -> Page[ReviewItem]:
    correction_page = await corrections.list_pending_corrections(context, page)
    items = [
        ReviewItem(
            id=correction.id,
            user=correction.user,
            text=correction.message,
            created_at=correction.created_at,
            court_id=correction.court.id,
            court_name=correction.court.name,
        )
        for correction in correction_page.items
    ]
    return Page(items=items, next_cursor=correction_page.next_cursor)


async def decide_item(context: Context, correction_id: UUID, decision: ReviewDecision) -> None:
    correction = await corrections.decide_correction(context, correction_id, is_applied=decision.is_approved)
    court = await get_court_or_raise(context, correction.court_id)
    await notify_decision(
        context,
        correction.user_id,
        title="Thanks for the correction",
        body=f"We updated {court.name}." if decision.is_approved else f"We left {court.name} as it is.",
        reason=decision.reason,
        link=f"courts/{court.id}",
    )
