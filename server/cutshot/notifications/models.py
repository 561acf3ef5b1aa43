from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base


class NotificationCategory(StrEnum):
    MATCH_SCHEDULE = "match_schedule"
    BOOKING_CONFIRMATION = "booking_confirmation"
    TOURNAMENT_UPDATE = "tournament_update"
    COURT_AVAILABILITY = "court_availability"
    MESSAGE = "message"
    TEAM = "team"
    # Decisions about the user's roles, reports and payouts. It has no toggle.
    ACCOUNT = "account"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "email_due_at", postgresql_where=text("email_due_at IS NOT NULL")),
        Index(None, "actor_id", postgresql_where=text("actor_id IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The other user whose name or words the text contains. Deleting that account deletes this row.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    category: Mapped[NotificationCategory]
    title: Mapped[str]
    body: Mapped[str]
    link: Mapped[str]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    email_due_at: Mapped[datetime | None]


class MutedCategory(Base):
    __tablename__ = "muted_categories"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Signing out deletes the session and, with it, this row.
    session_id: Mapped[UUID] = mapped_column(ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True)
    platform: Mapped[DevicePlatform]
