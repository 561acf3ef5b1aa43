import pytest
import socketio

from tests.support import get_error, wait_until


async def test_request_without_token_returns_401(anonymous):
    assert get_error(await anonymous.get("/api/me")) == (401, "unauthenticated")


async def test_malformed_token_returns_401(create_client):
    assert get_error(await create_client(token="a.b.c").get("/api/me")) == (401, "unauthenticated")


async def test_sign_out_revokes_token(player):
    await player.delete("/api/auth/session")

    assert get_error(await player.get("/api/me")) == (401, "unauthenticated")


async def test_sign_out_keeps_other_sessions_of_the_user(player, sign_in):
    second_session = await sign_in(player.user)

    await player.delete("/api/auth/session")

    assert (await second_session.get("/api/me")).status_code == 200


async def test_sign_out_disconnects_socket(player, connect_socket):
    socket = await connect_socket(player)

    await player.delete("/api/auth/session")

    await wait_until(lambda: not socket.connected)


async def test_socket_handshake_refuses_revoked_token(player, connect_socket):
    await player.delete("/api/auth/session")

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(player)


async def test_socket_cannot_join_room_of_another_user(player, admin, connect_socket):
    socket = await connect_socket(player)

    reply = await socket.call("room:join", {"kind": "user", "id": str(admin.user.id)})

    assert reply["error"]["code"] == "invalid_input"
