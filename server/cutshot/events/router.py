from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cutshot.auth.dependencies import CurrentUser, OrganizerUser
from cutshot.context import NO_TRANSACTION, ContextDep
from cutshot.core.enums import Division
from cutshot.core.pagination import Page, PageRequestDep
from cutshot.core.schemas import Latitude, Longitude, Timestamp
from cutshot.events import creation, details, search, service
from cutshot.events.models import EventType, SkillLevel
from cutshot.events.schemas import AnnouncementResponse, EventCreate, EventDetail, EventSummary

router = APIRouter(tags=["events"])


@router.get("/events", dependencies=[NO_TRANSACTION])
async def list_events(
    context: ContextDep,
    user: CurrentUser,
    page: PageRequestDep,
    lat: Annotated[Latitude, Query()],
    lng: Annotated[Longitude, Query()],
    radius_miles: Annotated[int, Query(alias="radiusMiles", ge=5, le=100)] = 25,
    event_type: Annotated[EventType | None, Query(alias="type")] = None,
    divisions: Annotated[list[Division] | None, Query(alias="division", max_length=len(Division))] = None,
    skill_levels: Annotated[
        list[SkillLevel] | None, Query(alias="skillLevel", max_length=len(SkillLevel))
    ] = None,
    start_from: Annotated[Timestamp | None, Query(alias="startFrom")] = None,
    start_before: Annotated[Timestamp | None, Query(alias="startBefore")] = None,
) -> Page[EventSummary]:
    event_search = search.EventSearch(
        lat, lng, radius_miles, event_type, divisions, skill_levels, start_from, start_before
    )
    return await search.search_events(context, event_search, page)


@router.get("/courts/{court_id}/events")
async def list_court_events(
    context: ContextDep, user: CurrentUser, court_id: UUID, page: PageRequestDep
) -> Page[EventSummary]:
    return await search.list_court_events(context, court_id, page)


@router.post("/events", status_code=201)
async def create_event(context: ContextDep, user: OrganizerUser, body: EventCreate) -> EventDetail:
    event = await creation.create_event(context, user, body)
    return await details.build_event_detail(context, event, user)


@router.get("/events/{event_id}")
async def get_event(context: ContextDep, user: CurrentUser, event_id: UUID) -> EventDetail:
    event = await service.get_event_or_raise(context, event_id, user)
    return await details.build_event_detail(context, event, user)


@router.post("/events/{event_id}/publish")
async def publish_event(context: ContextDep, user: OrganizerUser, event_id: UUID) -> EventDetail:
    event = await creation.publish_draft(context, event_id, user)
    return await details.build_event_detail(context, event, user)


@router.delete("/events/{event_id}", status_code=204)
async def delete_draft_event(context: ContextDep, user: OrganizerUser, event_id: UUID) -> None:
    await creation.delete_draft(context, event_id, user)


@router.put("/events/{event_id}/follow", status_code=204)
async def follow_event(context: ContextDep, user: CurrentUser, event_id: UUID) -> None:
    await details.follow_event(context, event_id, user)


@router.delete("/events/{event_id}/follow", status_code=204)
async def unfollow_event(context: ContextDep, user: CurrentUser, event_id: UUID) -> None:
    await details.unfollow_event(context, event_id, user)


@router.get("/events/{event_id}/announcements")
async def list_announcements(
    context: ContextDep, user: CurrentUser, event_id: UUID, page: PageRequestDep
) -> Page[AnnouncementResponse]:
    return await details.list_announcements(context, event_id, user, page)
