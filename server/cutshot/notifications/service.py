"""Creates notifications and pushes them to the users who have not muted their category."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from sqlalchemy import Boolean, delete, literal_column, or_

from cutshot.context import Context
from cutshot.core.bulk import build_array_parameters, build_insert_statement
from cutshot.notifications.models import MutedCategory, Notification, NotificationCategory
from cutshot.notifications.schemas import NotificationResponse

IS_MUTED = literal_column(
    "EXISTS (SELECT FROM muted_categories"
    " WHERE (user_id, category) = (notifications.user_id, notifications.category))",
    Boolean,
).label("is_muted")
INSERT_NOTIFICATIONS = build_insert_statement(
    Notification, ["user_id", "actor_id", "category", "title", "body", "link", "created_at", "email_due_at"]
).returning(*Notification.__table__.columns, IS_MUTED)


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
    """Store one notification per (user_id, content) pair, in one query."""
    if not deliveries:
        return
    rows = [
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
    ]
    send_push = context.integrations.push_service.send_notification
    for row in await context.session.execute(INSERT_NOTIFICATIONS, build_array_parameters(rows)):
        if not row.is_muted:
            payload = NotificationResponse.model_validate(row._asdict()).model_dump(mode="json")
            context.run_in_background(partial(send_push, row.user_id, row.category, payload))
    context.invalidate_tags({user_id for user_id, _ in deliveries}, "notifications")


async def remove_user_data(context: Context, user_id: UUID) -> None:
    await context.session.execute(
        delete(Notification).where(or_(Notification.user_id == user_id, Notification.actor_id == user_id))
    )
    await context.session.execute(delete(MutedCategory).where(MutedCategory.user_id == user_id))
