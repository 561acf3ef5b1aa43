from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from cutshot.core.schemas import ApiModel
from cutshot.users.schemas import UserSummary

MAX_MESSAGE_LENGTH = 2000
NO_NUL_PATTERN = r"^[^\x00]*$"


class MessageCreate(ApiModel):
    thread_id: UUID
    client_id: str = Field(pattern=r"^[\w-]{1,64}$")
    body: str = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH, pattern=NO_NUL_PATTERN)


class MessageReadRequest(ApiModel):
    thread_id: UUID
    last_message_id: int = Field(ge=1, lt=2**63)


class MessageReadEvent(MessageReadRequest):
    reader_id: UUID
    read_at: datetime


class MessageResponse(ApiModel):
    id: int
    thread_id: UUID
    sender_id: UUID
    client_id: str
    body: str
    sent_at: datetime
    read_at: datetime | None


class ThreadCreate(ApiModel):
    coach_id: UUID
    player_id: UUID


class ThreadResponse(ApiModel):
    id: UUID
    coach_id: UUID
    player_id: UUID
    peer: UserSummary
    peer_role: Literal["coach", "player"]
    is_peer_blocked: bool
    last_message: MessageResponse | None
    unread_count: int


class UnreadMessageCount(ApiModel):
    unread_count: int


class ReportCreate(ApiModel):
    reason: str = Field(min_length=1, max_length=500)


class ReportResponse(ApiModel):
    id: UUID
    reporter: UserSummary
    reported: UserSummary
    reason: str
    message_bodies: list[str]
    created_at: datetime
