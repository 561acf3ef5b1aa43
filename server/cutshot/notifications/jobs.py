"""Sends the email copies of notifications."""

from datetime import timedelta

import structlog
from sqlalchemy import select

from cutshot.context import Context, Job, Runtime
from cutshot.integrations.mail import Email, MailUnavailableError
from cutshot.notifications.models import Notification
from cutshot.users.models import User

RETRY_DELAY = timedelta(minutes=5)
RETRY_PERIOD = timedelta(days=2)

logger = structlog.get_logger()


async def send_next_email(context: Context) -> bool:
    """Send the longest-due email that no other worker has locked. Return false when there is none."""
    statement = (
        select(Notification, User.email)
        .join(User, User.id == Notification.user_id)
        .where(Notification.email_due_at <= context.now)
        .order_by(Notification.email_due_at, Notification.id)
        .limit(1)
        .with_for_update(of=Notification, skip_locked=True)
    )
    row = (await context.session.execute(statement)).first()
    if row is None:
        return False
    notification, recipient = row
    notification.email_due_at = None
    if recipient is None:
        return True
    try:
        await context.integrations.mailer.send_email(
            Email(
                recipient=recipient,
                subject=notification.title,
                body=notification.body,
                action_label="Open in Cutshot",
                action_url=f"{context.settings.public_url}/open/{notification.link}",
            )
        )
    except MailUnavailableError as error:
        logger.warning("email_failed", notification_id=notification.id, reason=error.message)
        if context.now - notification.created_at < RETRY_PERIOD:
            notification.email_due_at = context.now + RETRY_DELAY
    return True


async def send_due_emails(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        while await send_next_email(context):
            await context.commit()


JOBS: list[Job] = [send_due_emails]
