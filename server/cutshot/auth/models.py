from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base, UuidPrimaryKey
from cutshot.integrations.identity import ProviderName


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SocketConnection(Base):
    """An open socket. Socket.IO disconnects across workers by socket id only, not by room."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True)


class SignInChallenge(Base):
    """The code and link of one sign-in email. Unexpired rows also count toward the rate limits."""

    __tablename__ = "sign_in_challenges"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    client_hash: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    link_token_hash: Mapped[str] = mapped_column(unique=True)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_redeemed: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime]


class ProviderIdentity(Base):
    """An Apple or Google account that signs in as `user_id`."""

    __tablename__ = "provider_identities"

    provider: Mapped[ProviderName] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    refresh_token: Mapped[str | None]
