from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cutshot.auth.dependencies import CurrentUser
from cutshot.chat.moderation import is_blocked_pair
from cutshot.coaching import directory, hub, profiles, progress, slots
from cutshot.coaching.availability import CoachAvailability
from cutshot.coaching.schemas import (
    MAX_PRICE_PER_HOUR_CENTS,
    CoachHub,
    CoachPlayer,
    CoachProfile,
    CoachProgress,
    CoachSlots,
    CoachSummary,
    CoachUpdate,
    ProgressNoteResponse,
    SessionDuration,
    Speciality,
)
from cutshot.coaching.session_router import router as session_router
from cutshot.context import ContextDep
from cutshot.core.enums import Surface
from cutshot.core.pagination import Page, PageRequestDep

router = APIRouter()
router.include_router(session_router)


@router.get("/coaches", tags=["coaches"])
async def list_coaches(
    context: ContextDep,
    user: CurrentUser,
    page: PageRequestDep,
    surface: Surface | None = None,
    speciality: Speciality | None = None,
    max_price_cents: Annotated[int | None, Query(ge=0, le=MAX_PRICE_PER_HOUR_CENTS)] = None,
    offers_trial: bool = False,
) -> Page[CoachSummary]:
    filters = directory.CoachFilters(
        surface=surface, speciality=speciality, max_price_cents=max_price_cents, offers_trial=offers_trial
    )
    return await directory.list_coaches(context, user, filters, page)


@router.get("/coaches/{coach_id}", tags=["coaches"])
async def get_coach(context: ContextDep, user: CurrentUser, coach_id: UUID) -> CoachProfile:
    is_blocked = await is_blocked_pair(context, coach_id, user.id)
    return await directory.get_coach_profile(context, user.id, coach_id, is_blocked=is_blocked)


@router.get("/coaches/{coach_id}/slots", tags=["coaches"])
async def list_coach_slots(
    context: ContextDep,
    user: CurrentUser,
    coach_id: UUID,
    duration_minutes: SessionDuration,
) -> CoachSlots:
    coach, _ = await directory.get_visible_coach_or_raise(context, user.id, coach_id)
    return await slots.list_slots(context, coach, duration_minutes)


@router.get("/coaches/{coach_id}/players/{player_id}/progress", tags=["sessions"])
async def get_progress(
    context: ContextDep, user: CurrentUser, coach_id: UUID, player_id: UUID
) -> CoachProgress:
    return await progress.get_progress(context, user.id, coach_id, player_id)


@router.get("/coaches/{coach_id}/players/{player_id}/notes", tags=["sessions"])
async def list_progress_notes(
    context: ContextDep, user: CurrentUser, coach_id: UUID, player_id: UUID, page: PageRequestDep
) -> Page[ProgressNoteResponse]:
    return await progress.list_notes(context, user.id, coach_id, player_id, page)


@router.get("/me/coach", tags=["coaches"])
async def get_coach_hub(context: ContextDep, user: CurrentUser) -> CoachHub:
    return await hub.get_hub(context, user.id)


@router.put("/me/coach", status_code=204, tags=["coaches", "me", "admin"])
async def save_coach_profile(context: ContextDep, user: CurrentUser, body: CoachUpdate) -> None:
    await profiles.save_profile(context, user, body)


@router.put("/me/coach/availability", status_code=204, tags=["coaches"])
async def save_coach_availability(context: ContextDep, user: CurrentUser, body: CoachAvailability) -> None:
    await profiles.save_availability(context, user, body)


@router.get("/me/coach/players", tags=["sessions"])
async def list_coach_players(
    context: ContextDep, user: CurrentUser, page: PageRequestDep
) -> Page[CoachPlayer]:
    return await hub.list_players(context, user.id, page)
