from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from cutshot.context import Context
from cutshot.core.errors import RateLimitedError
from cutshot.core.realtime import get_room_name
from cutshot.events.models import Announcement
from cutshot.events.service import lock_organized_event
from cutshot.organizer.audience import notify_audience
from cutshot.registrations.queries import list_participant_ids
from cutshot.users.models import User

MAX_DAILY_ANNOUNCEMENT_COUNT = 30


class TooManyAnnouncementsError(RateLimitedError):
    code = "too_many_announcements"


async def create_announcement(context: Context, event_id: UUID, organizer: User, body: str) -> Announcement:
    event = await lock_organized_event(context, event_id, organizer)
    count_statement = select(func.count()).where(
        Announcement.event_id == event_id, Announcement.created_at > context.now - timedelta(days=1)
    )
    if (await context.session.scalars(count_statement)).one() >= MAX_DAILY_ANNOUNCEMENT_COUNT:
        raise TooManyAnnouncementsError(
            f"event_id={event_id} had max_count={MAX_DAILY_ANNOUNCEMENT_COUNT} announcements in 24 hours",
            max_count=MAX_DAILY_ANNOUNCEMENT_COUNT,
        )
    announcement = Announcement(event_id=event_id, body=body, created_at=context.now)
    context.session.add(announcement)
    await context.session.flush()

    participant_ids = await list_participant_ids(context, event_id)
    await notify_audience(context, event, participant_ids, title=event.name, body=body, actor_id=organizer.id)
    context.emit_event("data:stale", {"tags": ["events"]}, get_room_name("event", event_id))
    return announcement
