"""Session tokens: a signed JWT that names a revocable session row."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache, lru_cache, partial
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, select

from cutshot.auth.models import SocketConnection, UserSession
from cutshot.auth.schemas import SessionResponse
from cutshot.context import Context
from cutshot.core.errors import ForbiddenError, UnauthenticatedError
from cutshot.users.models import User
from cutshot.users.service import build_current_user_response

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"

SELECT_SESSION_USER = (
    select(User)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"


@dataclass(frozen=True)
class Principal:
    user: User
    session_id: UUID


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), TOKEN_ALGORITHM)


def create_session_token(context: Context, user: User) -> str:
    if user.suspended_at:
        raise AccountSuspendedError(f"user_id={user.id} is suspended")
    session = UserSession(id=uuid4(), user_id=user.id, expires_at=context.now + SESSION_LIFETIME)
    context.session.add(session)
    return jwt.encode(
        {"sid": str(session.id)}, load_signing_key(context.settings.session_secret), TOKEN_ALGORITHM
    )


async def start_session(context: Context, user: User) -> SessionResponse:
    token = create_session_token(context, user)
    return SessionResponse(token=token, user=await build_current_user_response(context, user))


@lru_cache(maxsize=10_000)
def decode_session_id(token: str, secret: SecretStr) -> UUID:
    """Safe to cache, because expiry and revocation are in the session row, not in `token`."""
    try:
        claims = jwt.decode(token, load_signing_key(secret), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("the session token is malformed or has a wrong signature") from None
    return UUID(claims["sid"])


async def authenticate_token(context: Context, token: str) -> Principal:
    session_id = decode_session_id(token, context.settings.session_secret)
    user = await context.session.scalar(SELECT_SESSION_USER, {"session_id": session_id, "now": context.now})
    if user is None:
        raise UnauthenticatedError("the session is revoked or expired")
    return Principal(user, session_id)


async def revoke_sessions(context: Context, condition: ColumnElement[bool]) -> None:
    """Delete the matching sessions and disconnect their sockets, on whichever worker holds them."""
    socket_ids = await context.session.scalars(
        select(SocketConnection.socket_id).join(UserSession).where(condition)
    )
    for socket_id in socket_ids:
        context.run_after_commit(partial(context.integrations.socket_server.disconnect, socket_id))
    await context.session.execute(delete(UserSession).where(condition))


async def revoke_session(context: Context, session_id: UUID) -> None:
    await revoke_sessions(context, UserSession.id == session_id)


async def revoke_user_sessions(context: Context, user_id: UUID) -> None:
    await revoke_sessions(context, UserSession.user_id == user_id)


async def revoke_expired_sessions(context: Context) -> None:
    await revoke_sessions(context, UserSession.expires_at <= context.now)
