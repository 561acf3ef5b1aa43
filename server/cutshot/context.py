"""Per-process state (Runtime) and per-transaction state (Context)."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from functools import partial
from typing import Annotated, Any
from uuid import UUID

import structlog
from fastapi import Depends, Request
from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from cutshot.core.database import create_database_engine
from cutshot.core.errors import ApiError
from cutshot.core.realtime import get_room_name
from cutshot.core.settings import Settings
from cutshot.integrations import Integrations

logger = structlog.get_logger()

Callback = Callable[[], Awaitable[object]]


async def run_callbacks(callbacks: list[Callback]) -> None:
    """Log each failure and continue: the transaction has already committed."""
    for callback in callbacks:
        try:
            await callback()
        except Exception:
            logger.exception("after_commit_callback_failed")


class Runtime:
    def __init__(self, settings: Settings, integrations: Integrations) -> None:
        self.settings = settings
        self.integrations = integrations
        self.engine = create_database_engine(settings)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self.background_tasks: set[asyncio.Task[None]] = set()

    @asynccontextmanager
    async def open_context(self) -> AsyncIterator["Context"]:
        """Run one transaction: commit on exit, roll back on an exception."""
        async with self.session_factory() as session:
            context = Context(self, session)
            try:
                yield context
            except ApiError as error:
                if error.commits_transaction:
                    await context.commit()
                raise
            await context.commit()

    def start_background_task(self, callbacks: list[Callback]) -> None:
        task = asyncio.create_task(run_callbacks(callbacks))
        self.background_tasks.add(task)
        task.add_done_callback(self.background_tasks.discard)

    async def wait_for_background_tasks(self) -> None:
        while self.background_tasks:
            await asyncio.wait(self.background_tasks)


class Context:
    """The first parameter of every service function."""

    def __init__(self, runtime: Runtime, session: AsyncSession) -> None:
        self.runtime = runtime
        self.session = session
        self.settings = runtime.settings
        self.integrations = runtime.integrations
        self.now = runtime.integrations.clock.get_time()
        self.commit_callbacks: list[Callback] = []
        self.background_callbacks: list[Callback] = []

    def run_after_commit(self, callback: Callback) -> None:
        """Await `callback` after the commit and before the response."""
        self.commit_callbacks.append(callback)

    def run_in_background(self, callback: Callback) -> None:
        """Start `callback` after the commit, without delaying the response."""
        self.background_callbacks.append(callback)

    def emit_event(self, event_name: str, payload: Any, room: str | list[str]) -> None:
        """Emit a Socket.IO event after the commit."""
        emit = self.integrations.socket_server.emit
        self.run_in_background(partial(emit, event_name, to_jsonable_python(payload), room=room))

    def invalidate_tags(self, user_ids: Iterable[UUID], *tags: str) -> None:
        """Make the apps of `user_ids` refetch the queries that provide `tags`."""
        if rooms := [get_room_name("user", user_id) for user_id in user_ids]:
            self.emit_event("data:stale", {"tags": tags}, rooms)

    async def commit(self) -> None:
        """Commit and release the connection. The next statement starts a new transaction."""
        await self.session.commit()
        self.now = self.integrations.clock.get_time()
        commit_callbacks, self.commit_callbacks = self.commit_callbacks, []
        background_callbacks, self.background_callbacks = self.background_callbacks, []
        if background_callbacks:
            self.runtime.start_background_task(background_callbacks)
        await run_callbacks(commit_callbacks)


Job = Callable[[Runtime], Awaitable[None]]


async def open_request_context(request: Request) -> AsyncIterator[Context]:
    async with request.app.state.runtime.open_context() as context:
        yield context


# The function scope commits before the response is sent, so a failed commit is an error response.
ContextDep = Annotated[Context, Depends(open_request_context, scope="function")]


async def enable_autocommit(context: ContextDep) -> None:
    await context.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


# For a frequent route that neither locks nor writes: it saves the round trips of BEGIN and COMMIT.
NO_TRANSACTION = Depends(enable_autocommit)
