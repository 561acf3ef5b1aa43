"""The queue of reports from chat."""

from uuid import UUID

from sqlalchemy import func, select

from cutshot.admin.notices import notify_decision
from cutshot.admin.schemas import ReviewDecision, ReviewItem
from cutshot.auth.sessions import revoke_user_sessions
from cutshot.chat import reports
from cutshot.chat.models import Report, ReportStatus
from cutshot.coaching.user_data import cancel_user_sessions
from cutshot.context import Context
from cutshot.core.pagination import Page, PageRequest
from cutshot.users.service import get_user_or_raise


async def count_items(context: Context) -> int:
    statement = select(func.count()).where(Report.status == ReportStatus.OPEN)
    return (await context.session.scalars(statement)).one()


async def list_items(context: Context, page: PageRequest) -> Page[ReviewItem]:
    report_page = await reports.list_open_reports(context, page)
    items = [
        ReviewItem(
            id=report.id,
            user=report.reporter,
            text=report.reason,
            created_at=report.created_at,
            reported_user=report.reported,
            reported_messages=report.message_bodies,
        )
        for report in report_page.items
    ]
    return Page(items=items, next_cursor=report_page.next_cursor)


async def suspend_user(context: Context, user_id: UUID, reason: str) -> None:
    user = await get_user_or_raise(context, user_id)
    user.suspended_at = context.now
    await revoke_user_sessions(context, user_id)
    await cancel_user_sessions(context, user_id)
    await notify_decision(
        context,
        user_id,
        title="Your Cutshot account is suspended",
        body=f"To appeal, write to {context.settings.contact_email}.",
        reason=reason,
        link="privacy",
    )


async def decide_item(context: Context, report_id: UUID, decision: ReviewDecision) -> None:
    report = await reports.decide_report(
        context, report_id, is_suspending=decision.is_approved, reason=decision.reason or None
    )
    if decision.is_approved:
        await suspend_user(context, report.reported_id, decision.reason)
    await notify_decision(
        context,
        report.reporter_id,
        title="We reviewed your report",
        body="We suspended the account." if decision.is_approved else "We took no action.",
        reason=decision.reason,
        link="notifications",
    )
