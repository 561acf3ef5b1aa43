from cutshot.context import Runtime


def register_chat_handlers(runtime: Runtime) -> None:
    """Attach the message handlers to the Socket.IO server."""
