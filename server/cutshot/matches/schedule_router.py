from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from cutshot.auth.dependencies import CurrentUser
from cutshot.context import ContextDep
from cutshot.matches import rescheduling
from cutshot.matches.requests import (
    DelayScheduleRequest,
    MoveMatchRequest,
    PostponeDateRequest,
    UpdateCourtCountRequest,
)
from cutshot.matches.schemas import MatchResponse

router = APIRouter(tags=["matches"])

DateIndex = Annotated[int, Path(ge=0)]


@router.put("/matches/{match_id}/slot")
async def move_match(
    context: ContextDep, user: CurrentUser, match_id: UUID, body: MoveMatchRequest
) -> MatchResponse:
    return await rescheduling.move_match(context, user, match_id, body)


@router.post("/events/{event_id}/schedule/delay", status_code=204)
async def delay_schedule(
    context: ContextDep, user: CurrentUser, event_id: UUID, body: DelayScheduleRequest
) -> None:
    await rescheduling.delay_schedule(context, user, event_id, body.minutes)


@router.put("/events/{event_id}/schedule/courts", tags=["events"], status_code=204)
async def update_court_count(
    context: ContextDep, user: CurrentUser, event_id: UUID, body: UpdateCourtCountRequest
) -> None:
    await rescheduling.update_court_count(context, user, event_id, body.court_count)


@router.post("/events/{event_id}/dates/{date_index}/skip", tags=["agenda"], status_code=204)
async def skip_league_date(
    context: ContextDep, user: CurrentUser, event_id: UUID, date_index: DateIndex
) -> None:
    await rescheduling.skip_league_date(context, user, event_id, date_index)


@router.post("/events/{event_id}/dates/{date_index}/postpone", tags=["agenda"], status_code=204)
async def postpone_league_date(
    context: ContextDep, user: CurrentUser, event_id: UUID, date_index: DateIndex, body: PostponeDateRequest
) -> None:
    await rescheduling.postpone_league_date(context, user, event_id, date_index, body.start_at)
