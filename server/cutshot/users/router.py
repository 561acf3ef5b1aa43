from typing import Annotated

from fastapi import APIRouter, Query, UploadFile

from cutshot.auth.dependencies import CurrentUser, SignedInUser
from cutshot.context import ContextDep
from cutshot.core.images import MAX_IMAGE_BYTES
from cutshot.registrations.user_data import mark_player_events_changed
from cutshot.users import cities, photos, roles, service
from cutshot.users.schemas import CityResponse, CurrentUserResponse, ProfileUpdate, RoleRequestCreate

router = APIRouter()


@router.get("/me", tags=["me"])
async def get_current_user(context: ContextDep, user: SignedInUser) -> CurrentUserResponse:
    return await service.build_current_user_response(context, user)


@router.put("/me/profile", tags=["me", "ratings"])
async def update_profile(context: ContextDep, user: SignedInUser, body: ProfileUpdate) -> CurrentUserResponse:
    is_renamed = body.display_name != user.display_name
    await service.update_profile(context, user, body)
    if is_renamed:
        await mark_player_events_changed(context, user.id)
    return await service.build_current_user_response(context, user)


@router.put("/me/photo", status_code=204, tags=["me"], max_body_size=MAX_IMAGE_BYTES)
async def update_profile_photo(context: ContextDep, user: CurrentUser, file: UploadFile) -> None:
    await photos.replace_photo(context, user, file.file)


@router.delete("/me/photo", status_code=204, tags=["me"])
async def remove_profile_photo(context: ContextDep, user: CurrentUser) -> None:
    photos.remove_photo(context, user)


@router.post("/me/role-requests", status_code=204, tags=["me"])
async def request_role(context: ContextDep, user: SignedInUser, body: RoleRequestCreate) -> None:
    await roles.request_role(context, user, body.role, body.note)


@router.get("/cities")
async def search_cities(
    user: SignedInUser, query: Annotated[str, Query(max_length=100)] = ""
) -> list[CityResponse]:
    return [CityResponse.model_validate(city) for city in cities.search_cities(query)]
