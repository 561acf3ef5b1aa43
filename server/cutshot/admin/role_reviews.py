"""The queues of organizer requests and coach certifications."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from cutshot.admin.notices import notify_decision
from cutshot.admin.schemas import ReviewDecision, ReviewItem
from cutshot.coaching.profiles import apply_certification_decision
from cutshot.context import Context
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.users.models import Role, RoleRequest, RoleRequestStatus, User
from cutshot.users.roles import decide_role_request
from cutshot.users.schemas import UserSummary

# (role, is_approved) -> (title, body, link)
NOTICES = {
    (Role.ORGANIZER, True): ("You’re an organizer", "You can now create events.", "organizer"),
    (Role.ORGANIZER, False): ("Your organizer request was declined", "You can apply again.", "profile"),
    (Role.COACH, True): ("You’re a certified coach", "Set your hours so players can book you.", "coach-hub"),
    (Role.COACH, False): ("Your certification was declined", "You can apply again.", "coach-hub"),
}


def build_pending_condition(role: Role) -> ColumnElement[bool]:
    is_pending = and_(RoleRequest.role == role, RoleRequest.status == RoleRequestStatus.PENDING)
    # A coach request has nothing to review until its note names the certification.
    return and_(is_pending, RoleRequest.note != "") if role == Role.COACH else is_pending


async def count_items(role: Role, context: Context) -> int:
    return (await context.session.scalars(select(func.count()).where(build_pending_condition(role)))).one()


async def list_items(role: Role, context: Context, page: PageRequest) -> Page[ReviewItem]:
    statement = select(RoleRequest, User).join(User).where(build_pending_condition(role))
    sort_keys = [RoleRequest.created_at, RoleRequest.id]
    rows, next_cursor = await fetch_page(context.session, statement, sort_keys, page)
    items = [
        ReviewItem(
            id=request.id,
            user=UserSummary.model_validate(user),
            text=request.note,
            created_at=request.created_at,
        )
        for request, user, *_ in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def decide_item(context: Context, request_id: UUID, decision: ReviewDecision) -> None:
    request = await decide_role_request(
        context, request_id, is_approved=decision.is_approved, reason=decision.reason or None
    )
    if request.role == Role.COACH:
        await apply_certification_decision(context, request)
    title, body, link = NOTICES[request.role, decision.is_approved]
    await notify_decision(context, request.user_id, title=title, body=body, reason=decision.reason, link=link)
    context.invalidate_tags([request.user_id], "me", "coaches")
