from dataclasses import dataclass
from typing import Any
from uuid import UUID

import socketio

from cutshot.integrations.push import SocketPushService


@dataclass(frozen=True)
class RecordedPush:
    user_id: UUID
    category: str
    payload: dict[str, Any]


class RecordingPushService(SocketPushService):
    def __init__(self, socket_server: socketio.AsyncServer) -> None:
        super().__init__(socket_server)
        self.tokens: list[tuple[UUID, str]] = []
        self.pushes: list[RecordedPush] = []

    async def register_token(self, user_id: UUID, token: str) -> None:
        self.tokens.append((user_id, token))

    async def send_notification(self, user_id: UUID, category: str, payload: dict[str, Any]) -> None:
        self.pushes.append(RecordedPush(user_id, category, payload))
        await super().send_notification(user_id, category, payload)
