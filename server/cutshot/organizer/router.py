from uuid import UUID

from fastapi import APIRouter

from cutshot.auth.dependencies import OrganizerUser
from cutshot.context import ContextDep
from cutshot.core.pagination import Page, PageRequestDep
from cutshot.events.details import build_event_detail
from cutshot.events.schemas import (
    AnnouncementCreate,
    AnnouncementResponse,
    EventDetail,
    EventInput,
    EventSummary,
)
from cutshot.events.service import lock_organized_event
from cutshot.organizer import announcements, editing, hub, lifecycle

router = APIRouter(tags=["events"])


@router.get("/me/organized-events")
async def list_organized_events(
    context: ContextDep, user: OrganizerUser, phase: hub.EventPhase, page: PageRequestDep
) -> Page[EventSummary]:
    return await hub.list_organized_events(context, user, phase, page)


@router.put("/events/{event_id}", tags=["registrations", "matches", "agenda"])
async def update_event(
    context: ContextDep, user: OrganizerUser, event_id: UUID, body: EventInput
) -> EventDetail:
    event = await editing.update_event(context, event_id, user, body)
    return await build_event_detail(context, event, user)


@router.post(
    "/events/{event_id}/cancel", status_code=204, tags=["registrations", "matches", "agenda", "payouts"]
)
async def cancel_event(context: ContextDep, user: OrganizerUser, event_id: UUID) -> None:
    await lifecycle.cancel_event(context, await lock_organized_event(context, event_id, user))


@router.post(
    "/events/{event_id}/complete", status_code=204, tags=["registrations", "matches", "agenda", "payouts"]
)
async def complete_event(context: ContextDep, user: OrganizerUser, event_id: UUID) -> None:
    await lifecycle.complete_event(context, await lock_organized_event(context, event_id, user))


@router.post("/events/{event_id}/announcements", status_code=201)
async def create_announcement(
    context: ContextDep, user: OrganizerUser, event_id: UUID, body: AnnouncementCreate
) -> AnnouncementResponse:
    announcement = await announcements.create_announcement(context, event_id, user, body.body)
    return AnnouncementResponse.model_validate(announcement)
