"""Reports of chat participants, and their queue in Admin Review."""

from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from cutshot.chat import threads
from cutshot.chat.models import Message, Report, ReportStatus
from cutshot.chat.schemas import ReportResponse
from cutshot.context import Context
from cutshot.core.errors import NotFoundError
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.users.models import User
from cutshot.users.roles import AlreadyDecidedError
from cutshot.users.schemas import UserSummary

REPORTED_MESSAGE_COUNT = 10


async def report_peer(context: Context, user_id: UUID, thread_id: UUID, reason: str) -> None:
    """Open a report, or update the user's open report of the same peer."""
    thread = await threads.get_thread_or_raise(context, user_id, thread_id)
    peer_id = thread.get_peer_id(user_id)
    newest_bodies = await context.session.scalars(
        select(Message.body)
        .filter_by(thread_id=thread.id, sender_id=peer_id)
        .order_by(Message.id.desc())
        .limit(REPORTED_MESSAGE_COUNT)
    )
    values = {"reason": reason, "message_bodies": list(newest_bodies)[::-1]}
    await context.session.execute(
        insert(Report)
        .values(
            reporter_id=user_id,
            reported_id=peer_id,
            status=ReportStatus.OPEN,
            created_at=context.now,
            **values,
        )
        .on_conflict_do_update(
            index_elements=["reporter_id", "reported_id"], index_where=text("status = 'open'"), set_=values
        )
    )


async def list_open_reports(context: Context, page: PageRequest) -> Page[ReportResponse]:
    reporter, reported = aliased(User), aliased(User)
    statement = (
        select(Report, reporter, reported)
        .join(reporter, reporter.id == Report.reporter_id)
        .join(reported, reported.id == Report.reported_id)
        .where(Report.status == ReportStatus.OPEN)
    )
    rows, next_cursor = await fetch_page(context.session, statement, [Report.created_at, Report.id], page)
    items = [
        ReportResponse(
            id=report.id,
            reporter=UserSummary.model_validate(reporting_user),
            reported=UserSummary.model_validate(reported_user),
            reason=report.reason,
            message_bodies=report.message_bodies,
            created_at=report.created_at,
        )
        for report, reporting_user, reported_user, *_ in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def decide_report(
    context: Context, report_id: UUID, *, is_suspending: bool, reason: str | None
) -> Report:
    report = await context.session.get(Report, report_id, with_for_update=True)
    if report is None:
        raise NotFoundError(f"report_id={report_id} does not exist")
    if report.status != ReportStatus.OPEN:
        raise AlreadyDecidedError(f"report_id={report_id} has status={report.status}")
    report.status = ReportStatus.SUSPENDED if is_suspending else ReportStatus.DISMISSED
    report.decision_reason = reason
    return report
