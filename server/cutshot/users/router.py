from typing import Annotated

from fastapi import APIRouter, Query

from cutshot.auth.dependencies import SignedInUser
from cutshot.context import ContextDep
from cutshot.users import cities, roles, service
from cutshot.users.schemas import CityResponse, CurrentUserResponse, ProfileUpdate, RoleRequestCreate

router = APIRouter()


@router.get("/me", tags=["me"])
async def get_current_user(context: ContextDep, user: SignedInUser) -> CurrentUserResponse:
    return await service.build_current_user_response(context, user)


@router.put("/me/profile", tags=["me"])
async def update_profile(context: ContextDep, user: SignedInUser, body: ProfileUpdate) -> CurrentUserResponse:
    await service.update_profile(context, user, body)
    return await service.build_current_user_response(context, user)


@router.post("/me/role-requests", status_code=204, tags=["me"])
async def request_role(context: ContextDep, user: SignedInUser, body: RoleRequestCreate) -> None:
    await roles.request_role(context, user, body.role, body.note)


@router.get("/cities")
async def search_cities(
    user: SignedInUser, query: Annotated[str, Query(max_length=100)] = ""
) -> list[CityResponse]:
    return [CityResponse.model_validate(city) for city in cities.search_cities(query)]
