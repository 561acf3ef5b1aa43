"""Creates notifications and pushes them to the users who have not muted their category."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from sqlalchemy import delete, insert, or_, select

from cutshot.context import Context
from cutshot.notifications.models import MutedCategory, Notification, NotificationCategory
from cutshot.notifications.schemas import NotificationResponse

INSERT_NOTIFICATIONS = (
    insert(Notification).returning(*Notification.__table__.columns).execution_options(render_nulls=True)
)


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    """`link` is a deep-link path. Set `is_emailed` for money, deadlines and changes of time or venue."""

    category: NotificationCategory
    title: str
    body: str
    link: str
    is_emailed: bool = False
    actor_id: UUID | None = None


async def notify_users(context: Context, user_ids: Iterable[UUID], content: NotificationContent) -> None:
    await send_notifications(context, [(user_id, content) for user_id in set(user_ids)])


async def send_notifications(
    context: Context, deliveries: Sequence[tuple[UUID, NotificationContent]]
) -> None:
    """Store one notification per (user_id, content) pair, with a constant number of queries."""
    if not deliveries:
        return
    user_ids = {user_id for user_id, _ in deliveries}
    rows = await context.session.execute(
        INSERT_NOTIFICATIONS,
        [
            {
                "user_id": user_id,
                "actor_id": content.actor_id,
                "category": content.category,
                "title": content.title,
                "body": content.body,
                "link": content.link,
                "created_at": context.now,
                "email_due_at": context.now if content.is_emailed else None,
            }
            for user_id, content in deliveries
        ],
    )
    muted_rows = await context.session.execute(
        select(MutedCategory.user_id, MutedCategory.category).where(MutedCategory.user_id.in_(user_ids))
    )
    muted_pairs = {tuple(row) for row in muted_rows}
    send_push = context.integrations.push_service.send_notification
    for row in rows:
        if (row.user_id, row.category) not in muted_pairs:
            payload = NotificationResponse.model_validate(row).model_dump(mode="json")
            context.run_in_background(partial(send_push, row.user_id, row.category, payload))
    context.invalidate_tags(user_ids, "notifications")


async def remove_user_data(context: Context, user_id: UUID) -> None:
    await context.session.execute(
        delete(Notification).where(or_(Notification.user_id == user_id, Notification.actor_id == user_id))
    )
    await context.session.execute(delete(MutedCategory).where(MutedCategory.user_id == user_id))
