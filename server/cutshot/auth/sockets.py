"""Socket.IO handshake and room membership."""

import asyncio
from typing import Any, Literal
from uuid import UUID

from pydantic import ValidationError
from socketio import exceptions
from sqlalchemy import delete

from cutshot.auth.models import SocketConnection
from cutshot.auth.sessions import authenticate_token
from cutshot.context import Runtime
from cutshot.core.errors import InvalidInputError, UnauthenticatedError
from cutshot.core.realtime import get_room_name
from cutshot.core.schemas import ApiModel

MAX_ROOMS_PER_SOCKET = 50


class Handshake(ApiModel):
    token: str


class RoomRequest(ApiModel):
    kind: Literal["event", "court"]
    id: UUID


def register_connection_handlers(runtime: Runtime) -> None:
    server = runtime.integrations.socket_server
    closed_socket_ids: list[str] = []
    deletion_lock = asyncio.Lock()

    async def handle_connect(socket_id: str, environ: dict[str, Any], auth: Any = None) -> None:
        try:
            token = Handshake.model_validate(auth).token
            async with runtime.open_context() as context:
                principal = await authenticate_token(context, token)
                context.session.add(SocketConnection(socket_id=socket_id, session_id=principal.session_id))
        except (ValidationError, UnauthenticatedError):
            raise exceptions.ConnectionRefusedError(UnauthenticatedError.code) from None
        await server.save_session(socket_id, {"token": token})
        await server.enter_room(socket_id, get_room_name("user", principal.user.id))

    async def handle_disconnect(socket_id: str, reason: str) -> None:
        """Delete in batches, one at a time, so that a mass disconnect cannot exhaust the connection pool."""
        closed_socket_ids.append(socket_id)
        async with deletion_lock:
            socket_ids = closed_socket_ids.copy()
            closed_socket_ids.clear()
            if socket_ids:
                async with runtime.open_context() as context:
                    await context.session.execute(
                        delete(SocketConnection).where(SocketConnection.socket_id.in_(socket_ids))
                    )

    async def handle_room_join(socket_id: str, payload: Any = None) -> dict[str, Any]:
        try:
            request = RoomRequest.model_validate(payload)
        except ValidationError as error:
            return {"error": InvalidInputError(str(error)).build_body()}
        if len(server.rooms(socket_id)) >= MAX_ROOMS_PER_SOCKET:
            return {"error": InvalidInputError(f"the socket is in {MAX_ROOMS_PER_SOCKET} rooms").build_body()}
        await server.enter_room(socket_id, get_room_name(request.kind, request.id))
        return {}

    async def handle_room_leave(socket_id: str, payload: Any = None) -> dict[str, Any]:
        try:
            request = RoomRequest.model_validate(payload)
        except ValidationError as error:
            return {"error": InvalidInputError(str(error)).build_body()}
        await server.leave_room(socket_id, get_room_name(request.kind, request.id))
        return {}

    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)
    server.on("room:join", handle_room_join)
    server.on("room:leave", handle_room_leave)
