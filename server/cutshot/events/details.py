"""One event as a viewer sees it: details, announcements and the follow state."""

from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from cutshot.context import Context
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.events.models import Announcement, Event, EventFollow
from cutshot.events.schemas import AnnouncementResponse, EventDetail, EventRecord
from cutshot.events.service import get_event_or_raise
from cutshot.ratings.models import Rating
from cutshot.registrations.models import LineupMember, Registration, RegistrationStatus
from cutshot.users.models import User
from cutshot.users.schemas import UserSummary


async def build_event_detail(context: Context, event: Event, viewer: User) -> EventDetail:
    is_following = exists().where(EventFollow.event_id == event.id, EventFollow.user_id == viewer.id)
    average_rating = (
        select(func.avg(Rating.value))
        .join(LineupMember, LineupMember.user_id == Rating.user_id)
        .join(Registration, Registration.id == LineupMember.registration_id)
        .where(
            Rating.division == event.division,
            Registration.event_id == event.id,
            Registration.status == RegistrationStatus.CONFIRMED,
        )
        .scalar_subquery()
    )
    statement = select(User, is_following, average_rating).where(User.id == event.organizer_id)
    organizer, is_viewer_following, mean_rating = (await context.session.execute(statement)).one()
    return EventDetail(
        **dict(EventRecord.model_validate(event)),
        organizer=UserSummary.model_validate(organizer),
        is_organizer=organizer.id == viewer.id,
        is_following=is_viewer_following,
        average_rating=None if mean_rating is None else round(mean_rating),
    )


async def follow_event(context: Context, event_id: UUID, user: User) -> None:
    await get_event_or_raise(context, event_id, user)
    await context.session.execute(
        insert(EventFollow).values(event_id=event_id, user_id=user.id).on_conflict_do_nothing()
    )


async def unfollow_event(context: Context, event_id: UUID, user: User) -> None:
    await context.session.execute(delete(EventFollow).filter_by(event_id=event_id, user_id=user.id))


async def list_announcements(
    context: Context, event_id: UUID, viewer: User, page: PageRequest
) -> Page[AnnouncementResponse]:
    await get_event_or_raise(context, event_id, viewer)
    statement = select(Announcement).filter_by(event_id=event_id)
    rows, next_cursor = await fetch_page(context.session, statement, [Announcement.id], page, descending=True)
    items = [AnnouncementResponse.model_validate(row.Announcement) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
