"""Notifications to the people of an event."""

from collections.abc import Collection
from uuid import UUID

from cutshot.context import Context
from cutshot.events.models import Event
from cutshot.events.service import list_follower_ids
from cutshot.notifications.models import NotificationCategory
from cutshot.notifications.service import NotificationContent, send_notifications


async def notify_audience(
    context: Context,
    event: Event,
    participant_ids: Collection[UUID],
    *,
    title: str,
    body: str,
    is_emailed: bool = False,
    actor_id: UUID | None = None,
) -> None:
    """Notify `participant_ids` and the followers, except the organizer. Followers are never emailed."""
    user_ids = {*participant_ids, *await list_follower_ids(context, event.id)} - {event.organizer_id}
    deliveries = [
        (
            user_id,
            NotificationContent(
                category=NotificationCategory.TOURNAMENT_UPDATE,
                title=title,
                body=body,
                link=f"events/{event.id}",
                is_emailed=is_emailed and user_id in participant_ids,
                actor_id=actor_id,
            ),
        )
        for user_id in user_ids
    ]
    await send_notifications(context, deliveries)
