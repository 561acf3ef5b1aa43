"""The players' routes. The organizer's are in organizer_router.py."""

from uuid import UUID

from fastapi import APIRouter

from cutshot.auth.dependencies import CurrentUser
from cutshot.context import ContextDep
from cutshot.core.pagination import Page, PageRequestDep
from cutshot.events.service import get_event_or_raise
from cutshot.matches.entry_changes import apply_withdrawals
from cutshot.registrations import cancellation, free_agents, lineups, listing, schemas, service, viewer
from cutshot.registrations.organizer_router import router as organizer_router
from cutshot.registrations.responses import build_registration_response
from cutshot.registrations.waitlist import lock_registration

router = APIRouter(tags=["registrations"])
router.include_router(organizer_router)


@router.get("/events/{event_id}/entries")
async def list_entries(
    context: ContextDep, user: CurrentUser, event_id: UUID, page: PageRequestDep
) -> Page[schemas.EntryResponse]:
    return await listing.list_entries(context, await get_event_or_raise(context, event_id, user), page)


@router.get("/teams/{team_id}/events")
async def list_team_events(
    context: ContextDep, user: CurrentUser, team_id: UUID, page: PageRequestDep
) -> Page[schemas.TeamEventResponse]:
    return await listing.list_team_events(context, team_id, page)


@router.get("/events/{event_id}/viewer-registration", tags=["teams", "events"])
async def get_viewer_registration(
    context: ContextDep, user: CurrentUser, event_id: UUID
) -> schemas.ViewerRegistrationResponse:
    event = await get_event_or_raise(context, event_id, user)
    return await viewer.get_viewer_registration(context, event, user)


@router.post("/events/{event_id}/registrations", status_code=201, tags=["events", "agenda"])
async def create_registration(
    context: ContextDep, user: CurrentUser, event_id: UUID, body: schemas.RegistrationCreate
) -> schemas.RegistrationResponse:
    registration = await service.create_registration(context, user, event_id, body)
    return await build_registration_response(context, registration)


@router.post(
    "/registrations/{registration_id}/cancellation", tags=["events", "agenda", "payments", "matches"]
)
async def cancel_registration(
    context: ContextDep, user: CurrentUser, registration_id: UUID, body: schemas.CancellationRequest
) -> schemas.RegistrationResponse:
    event, registration = await lock_registration(context, registration_id)
    await cancellation.cancel_registration(context, event, registration, user, body.expected_refund_cents)
    await apply_withdrawals(context, event.id)
    return await build_registration_response(context, registration)


@router.put("/registrations/{registration_id}/lineup", status_code=204, tags=["agenda", "matches"])
async def update_registration_lineup(
    context: ContextDep, user: CurrentUser, registration_id: UUID, body: schemas.LineupUpdate
) -> None:
    await lineups.update_lineup(context, user, registration_id, body.lineup_ids)


@router.delete("/registrations/{registration_id}/lineup/me", status_code=204, tags=["events", "agenda"])
async def leave_lineup(context: ContextDep, user: CurrentUser, registration_id: UUID) -> None:
    await lineups.leave_lineup(context, user, registration_id)


@router.put("/registrations/{registration_id}/auto-charge", status_code=204)
async def update_auto_charge(
    context: ContextDep, user: CurrentUser, registration_id: UUID, body: schemas.AutoChargeUpdate
) -> None:
    await service.update_auto_charge(
        context, user, registration_id, allows_auto_charge=body.allows_auto_charge
    )


@router.get("/events/{event_id}/free-agents")
async def list_free_agents(
    context: ContextDep, user: CurrentUser, event_id: UUID, page: PageRequestDep
) -> Page[schemas.FreeAgentResponse]:
    return await free_agents.list_free_agents(
        context, await get_event_or_raise(context, event_id, user), page
    )


@router.put("/events/{event_id}/free-agents/me", status_code=204)
async def join_free_agents(
    context: ContextDep, user: CurrentUser, event_id: UUID, body: schemas.FreeAgentInput
) -> None:
    await free_agents.add_free_agent(context, user, event_id, body.note)


@router.delete("/events/{event_id}/free-agents/me", status_code=204)
async def leave_free_agents(context: ContextDep, user: CurrentUser, event_id: UUID) -> None:
    await free_agents.remove_free_agent(context, user, event_id)


@router.post("/events/{event_id}/free-agent-invitations", status_code=201, tags=["teams"])
async def invite_free_agent(
    context: ContextDep, user: CurrentUser, event_id: UUID, body: schemas.FreeAgentInvitationCreate
) -> schemas.FreeAgentInvitationResponse:
    team = await free_agents.invite_free_agent(context, user, event_id, body)
    return schemas.FreeAgentInvitationResponse(team_id=team.id)
