"""Clients and helpers that the fixtures and tests share."""

import asyncio
from collections import defaultdict
from contextlib import asynccontextmanager, contextmanager

import httpx
import socketio
import uvicorn
from sqlalchemy import event

TIMEOUT_SECONDS = 20


class ApiClient(httpx.AsyncClient):
    def __init__(self, user, token, **options):
        super().__init__(headers={"Authorization": f"Bearer {token}"} if token else {}, **options)
        self.user = user
        self.token = token

    async def request_json(self, method, path, body=None, **options):
        """Send a request that must succeed, and return its decoded body."""
        response = await self.request(method, path, json=body, **options)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response.json() if response.content else None

    async def get_json(self, path, **params):
        return await self.request_json("GET", path, params=params or None)

    async def post_json(self, path, body=None):
        return await self.request_json("POST", path, body)

    async def put_json(self, path, body=None):
        return await self.request_json("PUT", path, body)


class RecordingSocketClient(socketio.AsyncClient):
    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.received = defaultdict(asyncio.Queue)
        self.on("*", lambda event_name, payload=None: self.received[event_name].put_nowait(payload))

    async def receive_event(self, event_name):
        return await asyncio.wait_for(self.received[event_name].get(), TIMEOUT_SECONDS)


def get_error(response):
    """Return (status_code, code) of an error response."""
    return response.status_code, response.json().get("code")


async def wait_until(predicate):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not predicate():  # noqa: ASYNC110 (the predicate has no event to await)
            await asyncio.sleep(0.01)


async def fetch_all(runtime, statement):
    async with runtime.open_context() as context:
        return list(await context.session.scalars(statement))


async def insert_rows(runtime, *entities):
    """Insert `entities` in order."""
    async with runtime.open_context() as context:
        for entity in entities:
            context.session.add(entity)
            await context.session.flush()


@contextmanager
def record_queries(runtime):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(runtime.engine.sync_engine, "before_cursor_execute", record_statement)


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port, without its scheduled jobs."""
    server = uvicorn.Server(uvicorn.Config(app, port=0, lifespan="off", log_level="warning"))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    server.should_exit = True
    await task
