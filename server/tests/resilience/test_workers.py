"""Two worker processes that share the test database and a real Redis."""

import asyncio
from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
from redis.asyncio import Redis

from tests.factories.coaching import create_coach
from tests.factories.events import create_event
from tests.factories.matches import create_tournament
from tests.factories.payments import assert_reconciled, complete_onboarding, create_paid_registration
from tests.resilience.processes import find_free_port, run_redis, run_worker
from tests.support import TIMEOUT_SECONDS, ApiClient, RecordingSocketClient, wait_until


@pytest.fixture(autouse=True)
def follow_system_clock(clock):
    clock.frozen_time = None


@pytest.fixture(scope="module")
def redis_port():
    port = find_free_port()
    with run_redis(port):
        yield port


@pytest.fixture(scope="module")
def worker_urls(database_url, redis_port):
    with (
        run_worker(database_url, redis_port) as first_url,
        run_worker(database_url, redis_port) as second_url,
    ):
        yield [first_url, second_url]


@pytest.fixture
async def exit_stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def open_client(exit_stack):
    def open_remote_client(client, url):
        remote_client = ApiClient(client.user, client.token, base_url=url, timeout=TIMEOUT_SECONDS)
        exit_stack.push_async_callback(remote_client.aclose)
        return remote_client

    return open_remote_client


@pytest.fixture
def open_socket(exit_stack):
    async def open_remote_socket(client, url):
        socket = RecordingSocketClient()
        exit_stack.push_async_callback(socket.shutdown)
        await socket.connect(url, auth={"token": client.token}, transports=["websocket"], wait_timeout=20)
        return socket

    return open_remote_socket


@pytest.fixture
async def subscribed_urls(worker_urls, redis_port, player, open_socket):
    """A worker subscribes to Redis at its first socket connection."""
    for url in worker_urls:
        await open_socket(player, url)
    async with Redis(host="127.0.0.1", port=redis_port) as redis, asyncio.timeout(TIMEOUT_SECONDS):
        while await redis.pubsub_numsub("socketio") != [(b"socketio", 2)]:  # noqa: ASYNC110 (no event to await)
            await asyncio.sleep(0.05)
    return worker_urls


async def test_score_reaches_follower_on_other_worker(
    runtime, organizer, player, subscribed_urls, open_client, open_socket
):
    tournament = await create_tournament(runtime, open_client(organizer, subscribed_urls[0]), 2)
    socket = await open_socket(player, subscribed_urls[1])
    await socket.call("room:join", {"kind": "event", "id": str(tournament.event.id)})

    await tournament.add_points(await tournament.get_match("Final"), "a")

    assert (await socket.receive_event("match:update"))["matches"][0]["sets"] == [{"a": 1, "b": 0}]


async def test_message_reaches_coach_on_other_worker(runtime, player, sign_in, subscribed_urls, open_socket):
    coach = await sign_in()
    await create_coach(runtime, coach.user)
    pair = {"coachId": str(coach.user.id), "playerId": str(player.user.id)}
    thread = await player.post_json("/api/chat/threads", pair)
    player_socket = await open_socket(player, subscribed_urls[0])
    coach_socket = await open_socket(coach, subscribed_urls[1])

    await player_socket.call("message:send", {"threadId": thread["id"], "clientId": "1", "body": "Hello"})

    assert (await coach_socket.receive_event("message:new"))["body"] == "Hello"


async def test_sign_out_disconnects_socket_on_other_worker(player, subscribed_urls, open_client, open_socket):
    socket = await open_socket(player, subscribed_urls[1])

    await open_client(player, subscribed_urls[0]).delete("/api/auth/session")

    await wait_until(lambda: not socket.connected)


async def test_cached_draw_shows_write_of_other_worker(runtime, organizer, worker_urls, open_client):
    tournament = await create_tournament(runtime, open_client(organizer, worker_urls[0]), 2)
    reader = open_client(organizer, worker_urls[1])
    await reader.get_json(f"{tournament.path}/draw")

    await tournament.play_match("Final")

    assert (await reader.get_json(f"{tournament.path}/draw"))["matches"][0]["status"] == "final"


async def test_jobs_of_both_workers_pay_out_and_email_once(
    runtime, organizer, player, clock, worker_urls, open_client
):
    clock.advance_time(timedelta(days=-9))
    await create_paid_registration(player, await create_event(runtime, organizer.user, fee_cents=4000))
    await complete_onboarding(organizer)
    clock.advance_time(timedelta(days=9))
    [event] = (await organizer.get_json("/api/me/organized-events", phase="upcoming"))["items"]
    await organizer.post_json(f"/api/events/{event['id']}/complete")
    clients = [open_client(organizer, url) for url in worker_urls]

    await asyncio.gather(*(client.post_json("/dev/clock", {"seconds": 0}) for client in clients * 2))

    await assert_reconciled(runtime, 200)
    mailboxes = [
        await client.get_json("/dev/mailbox/messages", recipient=organizer.user.email) for client in clients
    ]
    assert sum(map(len, mailboxes)) == 1


async def test_score_is_saved_after_redis_is_lost(runtime, organizer, database_url, open_client):
    port = find_free_port()
    with run_redis(port) as redis_process, run_worker(database_url, port) as url:
        tournament = await create_tournament(runtime, open_client(organizer, url), 2)
        redis_process.kill()

        await tournament.play_match("Final")

        assert await tournament.get_ratings() == [1520, 1480]
