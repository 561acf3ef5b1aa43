import asyncio

import pytest
from sqlalchemy import select

from cutshot.auth.models import SocketConnection, UserSession
from cutshot.auth.sockets import register_connection_handlers
from tests.support import fetch_all, insert_rows, record_queries

SOCKET_IDS = [f"socket-{index}" for index in range(20)]


@pytest.fixture
async def close_all_sockets(runtime, player):
    (session_id,) = await fetch_all(runtime, select(UserSession.id))
    rows = [SocketConnection(socket_id=socket_id, session_id=session_id) for socket_id in SOCKET_IDS]
    await insert_rows(runtime, *rows)
    register_connection_handlers(runtime)
    handle_disconnect = runtime.integrations.socket_server.handlers["/"]["disconnect"]
    return lambda: asyncio.gather(
        *(handle_disconnect(socket_id, "transport close") for socket_id in SOCKET_IDS)
    )


async def test_mass_disconnect_deletes_every_connection(runtime, close_all_sockets):
    await close_all_sockets()

    assert await fetch_all(runtime, select(SocketConnection)) == []


async def test_mass_disconnect_takes_two_queries(runtime, close_all_sockets):
    with record_queries(runtime) as statements:
        await close_all_sockets()

    assert len(statements) == 2
