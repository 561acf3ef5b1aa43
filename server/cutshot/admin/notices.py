from uuid import UUID

from cutshot.context import Context
from cutshot.notifications.models import NotificationCategory
from cutshot.notifications.service import NotificationContent, notify_users


async def notify_decision(
    context: Context, user_id: UUID, *, title: str, body: str, reason: str, link: str
) -> None:
    content = NotificationContent(
        category=NotificationCategory.ACCOUNT,
        title=title,
        body=f"{body} Our reviewer wrote: {reason}" if reason else body,
        link=link,
        is_emailed=True,
    )
    await notify_users(context, [user_id], content)
