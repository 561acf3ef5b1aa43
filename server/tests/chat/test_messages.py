import asyncio

import pytest

from tests.factories.coaching import create_coach, create_requested_session
from tests.support import get_error


async def list_bodies(client, thread_id):
    page = await client.get_json(f"/api/chat/threads/{thread_id}/messages")
    return [message["body"] for message in page["items"]]


async def test_coach_receives_message_live(player, coach, connect_socket, send_message):
    coach_socket = await connect_socket(coach)

    await send_message(player, "  ¿Listo? 🏐\n")

    assert (await coach_socket.receive_event("message:new"))["body"] == "¿Listo? 🏐"


async def test_concurrent_repeats_of_client_id_store_one_message(player, thread_id, send_message):
    replies = await asyncio.gather(*(send_message(player, client_id="same") for _ in range(4)))

    assert len({reply["data"]["id"] for reply in replies}) == 1
    assert await list_bodies(player, thread_id) == ["Hello"]


@pytest.mark.parametrize("body", ["x" * 2001, "  ", "a\x00b", None], ids=["long", "blank", "nul", "null"])
async def test_invalid_body_is_acknowledged_with_error(player, send_message, body):
    reply = await send_message(player, body)

    assert list(reply["error"]["details"]["fields"]) == ["body"]


async def test_thread_list_shows_last_message_and_unread_count(player, coach, send_message):
    await send_message(player, "First")
    await send_message(player, "Second")

    [thread] = (await coach.get_json("/api/chat/threads"))["items"]

    assert (thread["lastMessage"]["body"], thread["unreadCount"]) == ("Second", 2)


async def test_read_receipt_reaches_sender(player, coach, thread_id, connect_socket, send_message):
    message = (await send_message(player))["data"]
    player_socket, coach_socket = await connect_socket(player), await connect_socket(coach)

    await coach_socket.call("message:read", {"threadId": thread_id, "lastMessageId": message["id"]})

    assert (await player_socket.receive_event("message:read"))["lastMessageId"] == message["id"]


async def test_reading_leaves_later_messages_unread(player, coach, thread_id, connect_socket, send_message):
    first_message = (await send_message(player))["data"]
    await send_message(player)

    socket = await connect_socket(coach)
    await socket.call("message:read", {"threadId": thread_id, "lastMessageId": first_message["id"]})

    assert await coach.get_json("/api/chat/unread-count") == {"unreadCount": 1}


async def test_third_user_cannot_read_messages(admin, thread_id):
    assert get_error(await admin.get(f"/api/chat/threads/{thread_id}/messages")) == (404, "not_found")


async def test_third_user_cannot_send_to_thread(admin, send_message):
    assert (await send_message(admin))["error"]["code"] == "not_found"


async def test_third_user_socket_receives_no_message(admin, player, coach, connect_socket, send_message):
    admin_socket, coach_socket = await connect_socket(admin), await connect_socket(coach)

    await send_message(player)
    await coach_socket.receive_event("message:new")
    await admin_socket.call("room:leave", {})

    assert admin_socket.received["message:new"].empty()


async def test_third_user_cannot_open_thread_of_a_pair(admin, player, coach, thread_id):
    pair = {"coachId": str(coach.user.id), "playerId": str(player.user.id)}

    assert get_error(await admin.post("/api/chat/threads", json=pair)) == (403, "chat_not_allowed")


async def test_player_cannot_message_uncertified_coach(runtime, player, admin):
    await create_coach(runtime, admin.user, is_certified=False)
    pair = {"coachId": str(admin.user.id), "playerId": str(player.user.id)}

    assert get_error(await player.post("/api/chat/threads", json=pair)) == (403, "chat_not_allowed")


async def test_coach_can_start_thread_only_with_player_who_has_a_session(player, coach):
    pair = {"coachId": str(coach.user.id), "playerId": str(player.user.id)}
    assert get_error(await coach.post("/api/chat/threads", json=pair)) == (403, "chat_not_allowed")

    await create_requested_session(player, coach, duration_minutes=30)

    assert (await coach.post_json("/api/chat/threads", pair))["peerRole"] == "player"
