"""Test logins and generated accounts. Every person here is fictional."""

from collections.abc import Iterable
from dataclasses import dataclass

from cutshot.context import Context
from cutshot.users import roles, service
from cutshot.users.models import Role, User
from cutshot.users.schemas import ProfileUpdate

RALEIGH_CITY_ID = 4487042


@dataclass(frozen=True)
class DevLogin:
    username: str
    display_name: str
    description: str
    roles: tuple[Role, ...] = ()


DEV_LOGINS = [
    DevLogin("maya", "Maya Brooks", "Player and captain"),
    DevLogin("omar", "Omar Haddad", "Organizer", (Role.ORGANIZER,)),
    DevLogin("renee", "Renee Cole", "Coach", (Role.COACH,)),
    DevLogin("alex", "Alex Rivera", "Admin", (Role.ADMIN,)),
]


async def get_or_create_account(
    context: Context, username: str, display_name: str, extra_roles: Iterable[Role] = ()
) -> User:
    user = await service.get_or_create_user(context, f"{username}@example.com")
    if not user.is_profile_complete:
        profile = ProfileUpdate(display_name=display_name, username=username, home_city_id=RALEIGH_CITY_ID)
        await service.update_profile(context, user, profile)
    for role in extra_roles:
        roles.grant_role(user, role)
    return user
