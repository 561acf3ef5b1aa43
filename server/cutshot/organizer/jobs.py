"""Starts and completes the events whose time has come."""

from collections.abc import Awaitable, Callable
from datetime import datetime

from sqlalchemy import TextClause, select
from sqlalchemy.orm import InstrumentedAttribute

from cutshot.context import Context, Job, Runtime
from cutshot.events.models import IS_ACTIVE, IS_UPCOMING, Event
from cutshot.organizer.lifecycle import complete_event, start_event


async def process_due_events(
    context: Context,
    has_status: TextClause,
    deadline: InstrumentedAttribute[datetime | None],
    process_event: Callable[[Context, Event], Awaitable[None]],
) -> None:
    """Commit one event at a time. An event that is locked elsewhere waits for the next run."""
    statement = (
        select(Event)
        .where(has_status, deadline <= context.now)
        # Without the order, PostgreSQL expects an early match and scans the table instead of the index.
        .order_by(deadline)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    while event := await context.session.scalar(statement):
        await process_event(context, event)
        await context.commit()


async def start_due_events(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        await process_due_events(context, IS_UPCOMING, Event.start_at, start_event)


async def complete_due_events(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        await process_due_events(context, IS_ACTIVE, Event.completes_at, complete_event)


JOBS: list[Job] = [start_due_events, complete_due_events]
