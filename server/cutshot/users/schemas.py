from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field

from cutshot.core.schemas import ApiModel, Name
from cutshot.users.models import Role, RoleRequestStatus


def normalize_username(value: Any) -> Any:
    return value.strip().removeprefix("@").lower() if isinstance(value, str) else value


Username = Annotated[str, Field(pattern=r"^[a-z0-9_.]{3,24}$"), BeforeValidator(normalize_username)]


class CityResponse(ApiModel):
    id: int
    name: str
    state: str
    lat: float
    lng: float
    time_zone: str


class UserSummary(ApiModel):
    """What any signed-in user may see of another."""

    id: UUID
    display_name: str
    username: str | None
    photo_url: str | None


class RoleRequestResponse(ApiModel):
    role: Role
    status: RoleRequestStatus
    decision_reason: str | None


class CurrentUserResponse(UserSummary):
    email: str | None
    home_city: CityResponse | None
    roles: list[Role]
    is_profile_complete: bool
    role_requests: list[RoleRequestResponse] = Field(default_factory=list)


class ProfileUpdate(ApiModel):
    display_name: Name
    username: Username
    home_city_id: int


class RoleRequestCreate(ApiModel):
    role: Literal[Role.ORGANIZER, Role.COACH]
    note: str = Field(default="", max_length=500)
