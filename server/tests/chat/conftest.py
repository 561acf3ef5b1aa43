from uuid import uuid4

import pytest

from tests.factories.coaching import create_coach


@pytest.fixture
async def coach(runtime, sign_in):
    client = await sign_in(roles=["player", "coach"])
    await create_coach(runtime, client.user)
    return client


@pytest.fixture
async def thread_id(player, coach):
    pair = {"coachId": str(coach.user.id), "playerId": str(player.user.id)}
    return (await player.post_json("/api/chat/threads", pair))["id"]


@pytest.fixture
def send_message(connect_socket, thread_id):
    """Send from a new socket of `client`, and return the acknowledgement."""

    async def send(client, body="Hello", client_id=None):
        socket = await connect_socket(client)
        payload = {"threadId": thread_id, "clientId": client_id or uuid4().hex, "body": body}
        return await socket.call("message:send", payload)

    return send
