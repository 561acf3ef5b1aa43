"""Route parameters that authenticate the request and check its role."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from cutshot.auth.sessions import Principal, authenticate_token
from cutshot.context import ContextDep
from cutshot.core.errors import ForbiddenError, UnauthenticatedError
from cutshot.users.models import Role, User

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


class ProfileIncompleteError(ForbiddenError):
    code = "profile_incomplete"


class RoleRequiredError(ForbiddenError):
    code = "role_required"


async def authenticate_request(context: ContextDep, credentials: BearerCredentials) -> Principal:
    if credentials is None:
        raise UnauthenticatedError("the Authorization header has no bearer token")
    return await authenticate_token(context, credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(authenticate_request)]


async def get_signed_in_user(principal: CurrentPrincipal) -> User:
    return principal.user


async def get_current_user(context: ContextDep, credentials: BearerCredentials) -> User:
    user = (await authenticate_request(context, credentials)).user
    if not user.is_profile_complete:
        raise ProfileIncompleteError(f"user_id={user.id} has not completed profile setup")
    return user


# SignedInUser also accepts a user who has not completed profile setup.
SignedInUser = Annotated[User, Depends(get_signed_in_user)]
CurrentUser = Annotated[User, Depends(get_current_user)]


class RoleRequirement:
    def __init__(self, role: Role) -> None:
        self.role = role

    async def __call__(self, user: CurrentUser) -> User:
        if self.role not in user.roles:
            raise RoleRequiredError(f"user_id={user.id} lacks role={self.role}", role=self.role)
        return user


OrganizerUser = Annotated[User, Depends(RoleRequirement(Role.ORGANIZER))]
CoachUser = Annotated[User, Depends(RoleRequirement(Role.COACH))]
AdminUser = Annotated[User, Depends(RoleRequirement(Role.ADMIN))]
