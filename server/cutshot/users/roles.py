"""Role requests and grants."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from cutshot.context import Context
from cutshot.core.errors import ConflictError, NotFoundError
from cutshot.users.models import Role, RoleRequest, RoleRequestStatus, User


class AlreadyDecidedError(ConflictError):
    code = "already_decided"


def grant_role(user: User, role: Role) -> None:
    if role not in user.roles:
        user.roles = [*user.roles, role]


async def request_role(context: Context, user: User, role: Role, note: str) -> None:
    """Open a pending request, replacing any earlier request of `user` for `role`."""
    values = {
        "status": RoleRequestStatus.PENDING,
        "note": note,
        "decision_reason": None,
        "created_at": context.now,
    }
    await context.session.execute(
        insert(RoleRequest)
        .values(user_id=user.id, role=role, **values)
        .on_conflict_do_update(index_elements=["user_id", "role"], set_=values)
    )


async def remove_user_data(context: Context, user_id: UUID) -> None:
    await context.session.execute(delete(RoleRequest).where(RoleRequest.user_id == user_id))


async def decide_role_request(
    context: Context, request_id: UUID, *, is_approved: bool, reason: str | None
) -> RoleRequest:
    request = await context.session.get(RoleRequest, request_id, with_for_update=True)
    if request is None:
        raise NotFoundError(f"request_id={request_id} does not exist")
    if request.status != RoleRequestStatus.PENDING:
        raise AlreadyDecidedError(f"request_id={request_id} has status={request.status}")
    request.status = RoleRequestStatus.APPROVED if is_approved else RoleRequestStatus.REJECTED
    request.decision_reason = reason
    if is_approved:
        user = await context.session.get_one(User, request.user_id, with_for_update=True)
        grant_role(user, request.role)
    return request
