"""Event lookup, locking and versioning, shared by every feature that writes to an event."""

from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, update

from cutshot.context import Context
from cutshot.core.errors import ForbiddenError, NotFoundError
from cutshot.core.realtime import get_room_name
from cutshot.events.models import ACTIVE_STATUSES, Announcement, Event, EventFollow, EventStatus
from cutshot.users.models import User

SELECT_EVENT = select(Event).where(Event.id == bindparam("event_id"))
LOCK_EVENT = SELECT_EVENT.with_for_update(key_share=True).execution_options(populate_existing=True)


class NotOrganizerError(ForbiddenError):
    code = "not_organizer"


async def get_event_or_raise(context: Context, event_id: UUID, viewer: User) -> Event:
    event = await context.session.scalar(SELECT_EVENT, {"event_id": event_id})
    if event is None or (event.status == EventStatus.DRAFT and event.organizer_id != viewer.id):
        raise NotFoundError(f"event_id={event_id} does not exist")
    return event


async def lock_event(context: Context, event_id: UUID) -> Event:
    """Lock the event row, so that concurrent writes to its registrations and matches run in turn."""
    event = await context.session.scalar(LOCK_EVENT, {"event_id": event_id})
    if event is None:
        raise NotFoundError(f"event_id={event_id} does not exist")
    return event


def require_organizer(event: Event, user: User) -> None:
    if event.organizer_id != user.id:
        raise NotOrganizerError(f"user_id={user.id} does not organize event_id={event.id}")


async def lock_organized_event(context: Context, event_id: UUID, organizer: User) -> Event:
    event = await lock_event(context, event_id)
    require_organizer(event, organizer)
    return event


def mark_event_changed(context: Context, event: Event) -> None:
    """Raise the version of a locked event and make its viewers refetch it."""
    event.version += 1
    tags = ["events", "registrations", "matches"]
    context.emit_event("data:stale", {"tags": tags}, get_room_name("event", event.id))


async def list_follower_ids(context: Context, event_id: UUID) -> list[UUID]:
    return list(await context.session.scalars(select(EventFollow.user_id).filter_by(event_id=event_id)))


async def count_open_events(context: Context, organizer_id: UUID) -> int:
    statement = select(func.count()).where(
        Event.organizer_id == organizer_id, Event.status.in_(ACTIVE_STATUSES)
    )
    return (await context.session.scalars(statement)).one()


async def remove_user_data(context: Context, user_id: UUID) -> None:
    """Delete the user's follows, drafts and announcements. Published events stay, for their results."""
    organized_event_ids = select(Event.id).filter_by(organizer_id=user_id)
    await context.session.execute(delete(EventFollow).filter_by(user_id=user_id))
    await context.session.execute(delete(Announcement).where(Announcement.event_id.in_(organized_event_ids)))
    await context.session.execute(delete(Event).filter_by(organizer_id=user_id, status=EventStatus.DRAFT))
    await context.session.execute(
        update(Event).filter_by(organizer_id=user_id).values(description="", version=Event.version + 1)
    )
