from uuid import UUID

from fastapi import APIRouter

from cutshot.auth.dependencies import CurrentUser
from cutshot.context import ContextDep
from cutshot.core.pagination import Page, PageRequestDep
from cutshot.registrations import team_changes
from cutshot.teams import queries, roster, service
from cutshot.teams.schemas import (
    InvitationCreate,
    MemberUpdate,
    TeamInput,
    TeamJoin,
    TeamResponse,
    TeamSummary,
    TypedShareCode,
)

router = APIRouter(prefix="/teams", tags=["teams"])


@router.get("")
async def list_teams(context: ContextDep, user: CurrentUser, page: PageRequestDep) -> Page[TeamSummary]:
    return await queries.list_teams(context, user, page)


@router.post("", status_code=201)
async def create_team(context: ContextDep, user: CurrentUser, body: TeamInput) -> TeamResponse:
    team = await service.create_team(context, user, body.name)
    return await queries.build_team_response(context, team, user)


@router.get("/preview")
async def get_team_preview(context: ContextDep, user: CurrentUser, share_code: TypedShareCode) -> TeamSummary:
    team = await service.get_team_by_share_code(context, share_code)
    return await queries.get_team_summary(context, team, user)


@router.post("/join")
async def join_team(context: ContextDep, user: CurrentUser, body: TeamJoin) -> TeamResponse:
    team = await service.join_team(context, user, body.share_code)
    return await queries.build_team_response(context, team, user)


@router.get("/{team_id}")
async def get_team(context: ContextDep, user: CurrentUser, team_id: UUID) -> TeamResponse:
    return await queries.build_team_response(context, await service.get_team_or_raise(context, team_id), user)


@router.put("/{team_id}", status_code=204, tags=["registrations", "matches"])
async def rename_team(context: ContextDep, user: CurrentUser, team_id: UUID, body: TeamInput) -> None:
    await team_changes.rename_team(context, user, team_id, body.name)


@router.delete("/{team_id}", status_code=204)
async def disband_team(context: ContextDep, user: CurrentUser, team_id: UUID) -> None:
    await team_changes.disband_team(context, user, team_id)


@router.post("/{team_id}/share-code", status_code=204)
async def reset_share_code(context: ContextDep, user: CurrentUser, team_id: UUID) -> None:
    await service.reset_share_code(context, await service.lock_captained_team(context, team_id, user))


@router.post("/{team_id}/invitations", status_code=204)
async def invite_team_member(
    context: ContextDep, user: CurrentUser, team_id: UUID, body: InvitationCreate
) -> None:
    team = await service.lock_captained_team(context, team_id, user)
    await roster.invite_by_username(context, team, user, body.username)


@router.post("/{team_id}/acceptance", status_code=204)
async def accept_team_invitation(context: ContextDep, user: CurrentUser, team_id: UUID) -> None:
    await roster.accept_invitation(context, await service.lock_team(context, team_id), user)


@router.put("/{team_id}/members/{user_id}", status_code=204)
async def update_team_member(
    context: ContextDep, user: CurrentUser, team_id: UUID, user_id: UUID, body: MemberUpdate
) -> None:
    team = await service.lock_captained_team(context, team_id, user)
    await roster.set_captain(context, team, user, user_id, is_captain=body.is_captain)


@router.delete("/{team_id}/members/{user_id}", status_code=204, tags=["registrations", "agenda"])
async def remove_team_member(context: ContextDep, user: CurrentUser, team_id: UUID, user_id: UUID) -> None:
    await team_changes.remove_member(context, user, team_id, user_id)
