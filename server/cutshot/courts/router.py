from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile

from cutshot.auth.dependencies import AdminUser, CurrentUser
from cutshot.context import ContextDep
from cutshot.core.images import MAX_IMAGE_BYTES
from cutshot.core.pagination import Page, PageRequest, PageRequestDep
from cutshot.courts import corrections, photos, service
from cutshot.courts.schemas import CourtCorrectionCreate, CourtInput, CourtResponse

# The app filters, sorts and maps the directory on the device, so it reads it in large pages.
DIRECTORY_PAGE_SIZE = 200

router = APIRouter(prefix="/courts")


@router.get("", tags=["courts"])
async def list_courts(
    context: ContextDep,
    user: CurrentUser,
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
    limit: Annotated[int, Query(ge=1, le=DIRECTORY_PAGE_SIZE)] = DIRECTORY_PAGE_SIZE,
) -> Page[CourtResponse]:
    return await service.list_courts(context, PageRequest(cursor, limit))


@router.get("/retired", tags=["courts"])
async def list_retired_courts(
    context: ContextDep, admin: AdminUser, page: PageRequestDep
) -> Page[CourtResponse]:
    return await service.list_courts(context, page, is_retired=True)


@router.post("", status_code=201, tags=["courts"])
async def create_court(context: ContextDep, admin: AdminUser, body: CourtInput) -> CourtResponse:
    return service.build_court_response(context, await service.create_court(context, body))


@router.get("/{court_id}", tags=["courts"])
async def get_court(context: ContextDep, user: CurrentUser, court_id: UUID) -> CourtResponse:
    return service.build_court_response(context, await service.get_court_or_raise(context, court_id))


@router.post("/{court_id}/photos", status_code=201, tags=["courts"], max_body_size=MAX_IMAGE_BYTES)
async def add_court_photo(
    context: ContextDep, admin: AdminUser, court_id: UUID, file: UploadFile
) -> CourtResponse:
    return service.build_court_response(context, await photos.add_photo(context, court_id, file.file))


@router.delete("/{court_id}/photos", tags=["courts"])
async def remove_court_photo(
    context: ContextDep, admin: AdminUser, court_id: UUID, url: Annotated[str, Query(max_length=500)]
) -> CourtResponse:
    return service.build_court_response(context, await photos.remove_photo(context, court_id, url))


@router.post("/{court_id}/corrections", status_code=204, tags=["admin"])
async def suggest_court_correction(
    context: ContextDep, user: CurrentUser, court_id: UUID, body: CourtCorrectionCreate
) -> None:
    await corrections.suggest_correction(context, court_id, user.id, body.message)
