from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Response, status

from cutshot.auth.dependencies import CurrentUser
from cutshot.context import NO_TRANSACTION, ContextDep
from cutshot.events.service import get_event_or_raise
from cutshot.matches import draw_cache, draws, entry_changes, playoffs, summary
from cutshot.matches.requests import (
    DrawPreviewRequest,
    FormatSummaryRequest,
    PublishDrawRequest,
    PublishPlayoffRequest,
    ReplaceEntryRequest,
    UpdatePoolsRequest,
)
from cutshot.matches.schemas import (
    DrawPreviewResponse,
    DrawResponse,
    FormatSummaryResponse,
    PlayoffSeedingResponse,
)

router = APIRouter()


@router.get(
    "/events/{event_id}/draw", tags=["matches"], response_model=DrawResponse, dependencies=[NO_TRANSACTION]
)
async def get_draw(
    context: ContextDep,
    user: CurrentUser,
    event_id: UUID,
    if_none_match: Annotated[str | None, Header(include_in_schema=False)] = None,
) -> Response:
    event = await get_event_or_raise(context, event_id, user)
    headers = {"ETag": f'W/"{event.version}"', "Cache-Control": "private, no-cache"}
    if if_none_match == headers["ETag"]:
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    return Response(
        await draw_cache.get_draw_body(context, event), media_type="application/json", headers=headers
    )


@router.post("/format-summary")
async def summarize_format(user: CurrentUser, body: FormatSummaryRequest) -> FormatSummaryResponse:
    return await summary.summarize_format(body)


@router.post("/events/{event_id}/draw/preview")
async def preview_draw(
    context: ContextDep, user: CurrentUser, event_id: UUID, body: DrawPreviewRequest
) -> DrawPreviewResponse:
    return await draws.preview_draw(context, user, event_id, body)


@router.put("/events/{event_id}/draw", tags=["matches", "events", "registrations"])
async def publish_draw(
    context: ContextDep, user: CurrentUser, event_id: UUID, body: PublishDrawRequest
) -> DrawResponse:
    return await draws.publish_draw(context, user, event_id, body)


@router.put("/events/{event_id}/draw/pools", tags=["matches"])
async def update_pools(
    context: ContextDep, user: CurrentUser, event_id: UUID, body: UpdatePoolsRequest
) -> DrawResponse:
    return await draws.update_pools(context, user, event_id, body.pools)


@router.get("/events/{event_id}/draw/playoff", tags=["matches"])
async def get_playoff_seeding(
    context: ContextDep, user: CurrentUser, event_id: UUID
) -> PlayoffSeedingResponse:
    return await playoffs.get_playoff_seeding(context, user, event_id)


@router.put("/events/{event_id}/draw/playoff", tags=["matches"])
async def publish_playoff(
    context: ContextDep, user: CurrentUser, event_id: UUID, body: PublishPlayoffRequest
) -> DrawResponse:
    return await playoffs.publish_playoff(context, user, event_id, body)


@router.post(
    "/registrations/{registration_id}/withdrawal", tags=["matches", "registrations"], status_code=204
)
async def withdraw_entry(context: ContextDep, user: CurrentUser, registration_id: UUID) -> None:
    await entry_changes.withdraw_entry(context, user, registration_id)


@router.post(
    "/registrations/{registration_id}/replacement",
    tags=["matches", "events", "registrations"],
    status_code=204,
)
async def replace_entry(
    context: ContextDep, user: CurrentUser, registration_id: UUID, body: ReplaceEntryRequest
) -> None:
    await entry_changes.replace_entry(context, user, registration_id, body)
