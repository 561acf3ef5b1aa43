from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from cutshot.auth.dependencies import CurrentUser
from cutshot.context import ContextDep
from cutshot.core.pagination import Page, PageRequestDep
from cutshot.events.models import Event
from cutshot.events.service import get_event_or_raise, require_organizer
from cutshot.matches.entry_changes import apply_withdrawals
from cutshot.registrations import export, listing, organizer_actions, schemas
from cutshot.registrations.guest_lists import parse_guest_names
from cutshot.registrations.organizer_actions import lock_organized_registration
from cutshot.registrations.waitlist import lock_refreshed_event

router = APIRouter()


async def get_organized_event(context: ContextDep, user: CurrentUser, event_id: UUID) -> Event:
    event = await get_event_or_raise(context, event_id, user)
    require_organizer(event, user)
    return event


OrganizedEvent = Annotated[Event, Depends(get_organized_event)]


@router.get("/events/{event_id}/registrations")
async def list_registrations(
    context: ContextDep,
    event: OrganizedEvent,
    page: PageRequestDep,
    status: schemas.RegistrationFilter = schemas.RegistrationFilter.ACTIVE,
    search: Annotated[str, Query(max_length=100)] = "",
) -> Page[schemas.RegistrationResponse]:
    return await listing.list_registrations(context, event, status, search, page)


@router.get("/events/{event_id}/registration-summary")
async def get_registration_summary(context: ContextDep, event: OrganizedEvent) -> schemas.RegistrationSummary:
    return await listing.summarize_registrations(context, event)


@router.post("/events/{event_id}/guest-registrations", status_code=201, tags=["events"])
async def add_guest_registrations(
    context: ContextDep, event: OrganizedEvent, body: schemas.GuestListCreate
) -> schemas.GuestListResponse:
    names = parse_guest_names(body.names)
    event = await lock_refreshed_event(context, event.id)
    guests = await organizer_actions.add_guests(context, event, names, exceeds_capacity=body.exceeds_capacity)
    return schemas.GuestListResponse(registration_ids=[guest.id for guest in guests])


@router.post("/events/{event_id}/registration-exports", status_code=201)
async def create_registration_export(context: ContextDep, event: OrganizedEvent) -> schemas.ExportResponse:
    token = export.create_download_token(context, event)
    return schemas.ExportResponse(download_path=f"/api/registration-export?token={token}")


@router.get("/registration-export", include_in_schema=False)
async def download_registration_export(
    context: ContextDep, token: Annotated[str, Query(max_length=1000)]
) -> Response:
    event = await export.get_event_by_download_token(context, token)
    headers = {
        "Content-Disposition": f'attachment; filename="{export.get_file_name(event)}"',
        "Cache-Control": "no-store",
    }
    return Response(await export.render_csv(context, event), media_type="text/csv", headers=headers)


@router.post("/registrations/{registration_id}/approval", status_code=204, tags=["events"])
async def approve_registration(
    context: ContextDep, user: CurrentUser, registration_id: UUID, body: schemas.ApprovalRequest
) -> None:
    event, registration = await lock_organized_registration(context, registration_id, user)
    await organizer_actions.approve_registration(
        context, event, registration, exceeds_capacity=body.exceeds_capacity
    )


@router.post(
    "/registrations/{registration_id}/refund", status_code=204, tags=["events", "payouts", "matches"]
)
async def refund_registration(context: ContextDep, user: CurrentUser, registration_id: UUID) -> None:
    event, registration = await lock_organized_registration(context, registration_id, user)
    await organizer_actions.refund_registration(context, event, registration)
    await apply_withdrawals(context, event.id)


@router.post("/registrations/{registration_id}/waitlisting", status_code=204, tags=["events", "payouts"])
async def move_registration_to_waitlist(
    context: ContextDep, user: CurrentUser, registration_id: UUID
) -> None:
    event, registration = await lock_organized_registration(context, registration_id, user)
    await organizer_actions.move_to_waitlist(context, event, registration)


@router.post("/registrations/{registration_id}/release", status_code=204, tags=["events"])
async def release_registration(context: ContextDep, user: CurrentUser, registration_id: UUID) -> None:
    event, registration = await lock_organized_registration(context, registration_id, user)
    await organizer_actions.resume_promotion(context, event, registration)


@router.patch("/registrations/{registration_id}/attendance", status_code=204)
async def update_attendance(
    context: ContextDep, user: CurrentUser, registration_id: UUID, body: schemas.AttendanceUpdate
) -> None:
    event, registration = await lock_organized_registration(context, registration_id, user)
    await organizer_actions.update_attendance(context, event, registration, body)
