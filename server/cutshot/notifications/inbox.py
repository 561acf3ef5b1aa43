from uuid import UUID

from sqlalchemy import func, select, update

from cutshot.context import Context
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.notifications.models import Notification
from cutshot.notifications.schemas import NotificationResponse


async def list_notifications(
    context: Context, user_id: UUID, page: PageRequest
) -> Page[NotificationResponse]:
    statement = select(Notification).where(Notification.user_id == user_id)
    rows, next_cursor = await fetch_page(context.session, statement, [Notification.id], page, descending=True)
    items = [NotificationResponse.model_validate(row.Notification) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def count_unread(context: Context, user_id: UUID) -> int:
    statement = select(func.count()).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    return (await context.session.scalars(statement)).one()


async def mark_read(context: Context, user_id: UUID, notification_id: int | None) -> None:
    statement = update(Notification).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    if notification_id is not None:
        statement = statement.where(Notification.id == notification_id)
    await context.session.execute(statement.values(read_at=context.now))


async def mark_link_read(context: Context, user_id: UUID, link: str) -> None:
    """Mark the notifications that open `link` as read, because the user has seen that screen."""
    await context.session.execute(
        update(Notification).filter_by(user_id=user_id, link=link, read_at=None).values(read_at=context.now)
    )
    context.invalidate_tags([user_id], "notifications")
