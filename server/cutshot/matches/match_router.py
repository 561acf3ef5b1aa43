from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from cutshot.auth.dependencies import CurrentUser
from cutshot.context import ContextDep
from cutshot.matches import details, finals, lineups, live_scoring, pickup, team_records, up_next
from cutshot.matches.editing import UP_NEXT_TAG
from cutshot.matches.requests import (
    AddPointsRequest,
    RecordPickupMatchRequest,
    SaveSetRequest,
    SubmitResultRequest,
    UpdateLineupRequest,
)
from cutshot.matches.schemas import MatchDetailResponse, MatchResponse, TeamRecordResponse, UpNextResponse
from cutshot.rules.formats import MAX_SET_COUNT

router = APIRouter()


@router.get("/matches/{match_id}", tags=["matches"])
async def get_match(context: ContextDep, user: CurrentUser, match_id: UUID) -> MatchDetailResponse:
    return await details.get_match_detail(context, user, match_id)


# Points and sets have no cache tag: the app patches its cache from the response.
@router.post("/matches/{match_id}/points")
async def add_points(
    context: ContextDep, user: CurrentUser, match_id: UUID, body: AddPointsRequest
) -> MatchResponse:
    return await live_scoring.add_points(context, user, match_id, body)


@router.put("/matches/{match_id}/sets/{set_index}")
async def save_set(
    context: ContextDep,
    user: CurrentUser,
    match_id: UUID,
    set_index: Annotated[int, Path(ge=0, lt=MAX_SET_COUNT)],
    body: SaveSetRequest,
) -> MatchResponse:
    return await live_scoring.save_set(context, user, match_id, set_index, body)


@router.delete("/matches/{match_id}/sets/last")
async def delete_last_set(
    context: ContextDep, user: CurrentUser, match_id: UUID, version: int
) -> MatchResponse:
    return await live_scoring.delete_last_set(context, user, match_id, version)


@router.put("/matches/{match_id}/result", tags=["matches", "ratings"])
async def submit_result(
    context: ContextDep, user: CurrentUser, match_id: UUID, body: SubmitResultRequest
) -> MatchResponse:
    return await finals.submit_result(context, user, match_id, body)


@router.put("/matches/{match_id}/lineup", tags=["matches", "ratings"], status_code=204)
async def update_match_lineup(
    context: ContextDep, user: CurrentUser, match_id: UUID, body: UpdateLineupRequest
) -> None:
    await lineups.update_lineup(context, user, match_id, body)


@router.post("/events/{event_id}/pickup-matches", tags=["matches", "ratings"], status_code=201)
async def record_pickup_match(
    context: ContextDep, user: CurrentUser, event_id: UUID, body: RecordPickupMatchRequest
) -> MatchResponse:
    return await pickup.record_pickup_match(context, user, event_id, body)


@router.delete("/pickup-matches/{match_id}", tags=["matches", "ratings"], status_code=204)
async def delete_pickup_match(context: ContextDep, user: CurrentUser, match_id: UUID) -> None:
    await pickup.delete_pickup_match(context, user, match_id)


@router.get("/me/up-next", tags=["matches", UP_NEXT_TAG])
async def get_up_next(context: ContextDep, user: CurrentUser) -> UpNextResponse:
    return UpNextResponse(item=await up_next.find_up_next(context, user))


@router.get("/teams/{team_id}/record", tags=["matches"])
async def get_team_record(context: ContextDep, user: CurrentUser, team_id: UUID) -> TeamRecordResponse:
    return await team_records.get_team_record(context, team_id)
