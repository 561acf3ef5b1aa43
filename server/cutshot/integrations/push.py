"""Push delivery. With no push vendor, the production service uses the user's open sockets."""

from typing import Any, Protocol
from uuid import UUID

import socketio

from cutshot.core.realtime import get_room_name


class PushService(Protocol):
    async def register_token(self, user_id: UUID, token: str) -> None: ...

    async def send_notification(self, user_id: UUID, category: str, payload: dict[str, Any]) -> None: ...


class SocketPushService:
    def __init__(self, socket_server: socketio.AsyncServer) -> None:
        self.socket_server = socket_server

    async def register_token(self, user_id: UUID, token: str) -> None:
        """Do nothing: socket delivery addresses the user's room, not a device token."""

    async def send_notification(self, user_id: UUID, category: str, payload: dict[str, Any]) -> None:
        await self.socket_server.emit("notification:new", payload, room=get_room_name("user", user_id))
