from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from cutshot.context import Context
from cutshot.core.errors import ConflictError, NotFoundError
from cutshot.users.cities import get_city_or_raise
from cutshot.users.models import Role, RoleRequest, User
from cutshot.users.schemas import CurrentUserResponse, ProfileUpdate, RoleRequestResponse


class UsernameTakenError(ConflictError):
    code = "username_taken"


def normalize_email(email: str) -> str:
    return email.strip().lower()


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == normalize_email(email)))


async def get_user_or_raise(context: Context, user_id: UUID) -> User:
    if user := await context.session.get(User, user_id):
        return user
    raise NotFoundError(f"user_id={user_id} does not exist")


async def get_or_create_user(context: Context, email: str) -> User:
    email = normalize_email(email)
    await context.session.execute(
        insert(User).values(email=email, roles=[Role.PLAYER], created_at=context.now).on_conflict_do_nothing()
    )
    return (await context.session.scalars(select(User).where(User.email == email))).one()


async def create_user_without_email(context: Context) -> User:
    user = User(roles=[Role.PLAYER], created_at=context.now)
    context.session.add(user)
    await context.session.flush()
    return user


async def update_profile(context: Context, user: User, profile: ProfileUpdate) -> None:
    user.home_city_id = get_city_or_raise(profile.home_city_id).id
    user.display_name = profile.display_name
    user.username = profile.username
    try:
        await context.session.flush()
    except IntegrityError:
        raise UsernameTakenError(f"username={profile.username!r} belongs to another user") from None


async def build_current_user_response(context: Context, user: User) -> CurrentUserResponse:
    role_requests = await context.session.scalars(select(RoleRequest).where(RoleRequest.user_id == user.id))
    response = CurrentUserResponse.model_validate(user)
    response.role_requests = [RoleRequestResponse.model_validate(request) for request in role_requests]
    return response
