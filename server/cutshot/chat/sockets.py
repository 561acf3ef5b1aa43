"""Chat events. Each is acknowledged with `{data}` or `{error}`, because an exception sends nothing."""

from collections.abc import Awaitable, Callable
from typing import Any, TypeVar

from pydantic import ValidationError

from cutshot.auth.sessions import authenticate_token
from cutshot.chat import messages
from cutshot.chat.schemas import MessageCreate, MessageReadRequest
from cutshot.context import Context, Runtime
from cutshot.core.errors import ApiError, InvalidInputError
from cutshot.core.schemas import ApiModel
from cutshot.users.models import User

RequestT = TypeVar("RequestT", bound=ApiModel)


def register_handler(
    runtime: Runtime,
    event_name: str,
    request_model: type[RequestT],
    call_service: Callable[[Context, User, RequestT], Awaitable[ApiModel]],
) -> None:
    server = runtime.integrations.socket_server

    async def handle_event(socket_id: str, payload: Any = None) -> dict[str, Any]:
        try:
            request = request_model.model_validate(payload)
        except ValidationError as error:
            return {"error": InvalidInputError.from_validation_errors(error.errors()).build_body()}
        token = (await server.get_session(socket_id))["token"]
        try:
            async with runtime.open_context() as context:
                principal = await authenticate_token(context, token)
                response = await call_service(context, principal.user, request)
        except ApiError as error:
            return {"error": error.build_body()}
        return {"data": response.model_dump(mode="json")}

    server.on(event_name, handle_event)


def register_chat_handlers(runtime: Runtime) -> None:
    register_handler(runtime, "message:send", MessageCreate, messages.send_message)
    register_handler(runtime, "message:read", MessageReadRequest, messages.mark_messages_read)
