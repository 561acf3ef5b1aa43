from sqlalchemy import select

from cutshot.context import Job, Runtime
from cutshot.registrations.models import Registration
from cutshot.registrations.waitlist import lock_refreshed_event


async def expire_registration_holds(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        statement = select(Registration.event_id).where(Registration.payment_due_at <= context.now).distinct()
        event_ids = list(await context.session.scalars(statement))
    for event_id in event_ids:
        async with runtime.open_context() as context:
            await lock_refreshed_event(context, event_id)


JOBS: list[Job] = [expire_registration_holds]
