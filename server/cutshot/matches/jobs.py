from sqlalchemy import select

from cutshot.context import Job, Runtime
from cutshot.events.service import lock_event
from cutshot.matches.editing import refresh_draw
from cutshot.matches.models import Draw


async def refresh_due_draws(runtime: Runtime) -> None:
    """Move the estimates of matches that overrun, and notify those whose match has become next."""
    async with runtime.open_context() as context:
        event_ids = list(
            await context.session.scalars(select(Draw.event_id).where(Draw.refresh_at <= context.now))
        )
    for event_id in event_ids:
        async with runtime.open_context() as context:
            event = await lock_event(context, event_id)
            draw = await context.session.get_one(Draw, event_id)
            # Another worker may have refreshed the draw while this one waited for the lock.
            if draw.refresh_at and draw.refresh_at <= context.now:
                await refresh_draw(context, event)


JOBS: list[Job] = [refresh_due_draws]
