"""Socket.IO server construction and room names."""

from typing import Literal
from uuid import UUID

import socketio

MAX_PACKET_BYTES = 256_000

RoomKind = Literal["user", "event", "court"]


def get_room_name(kind: RoomKind, entity_id: UUID) -> str:
    return f"{kind}:{entity_id}"


def create_socket_server(redis_url: str | None) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=socketio.AsyncRedisManager(redis_url) if redis_url else None,
        transports=["websocket"],
        # The handshake carries a bearer token and no cookie, so the Origin header grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_PACKET_BYTES,
    )
