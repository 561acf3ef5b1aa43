from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base, UuidPrimaryKey


class ReportStatus(StrEnum):
    OPEN = "open"
    DISMISSED = "dismissed"
    SUSPENDED = "suspended"


class ChatThread(Base):
    __tablename__ = "chat_threads"
    __table_args__ = (Index(None, "coach_id", "player_id", unique=True),)

    id: Mapped[UuidPrimaryKey]
    coach_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    player_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_message_id: Mapped[int | None] = mapped_column(BigInteger)

    def get_peer_id(self, user_id: UUID) -> UUID:
        return self.player_id if user_id == self.coach_id else self.coach_id


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "sender_id", "client_id", unique=True),
        Index(None, "thread_id", "id"),
        Index("ix_messages_unread", "thread_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("chat_threads.id", ondelete="CASCADE"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    body: Mapped[str]
    sent_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "reporter_id", "reported_id", unique=True, postgresql_where=text("status = 'open'")),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reported_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str]
    # The reported user's latest messages in the thread, oldest first. Admins can read no others.
    message_bodies: Mapped[list[str]]
    status: Mapped[ReportStatus]
    decision_reason: Mapped[str | None]
    created_at: Mapped[datetime]
