from sqlalchemy import select

from cutshot.bookings import alerts, holds
from cutshot.bookings.models import CourtBooking
from cutshot.context import Job, Runtime


async def expire_court_holds(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        statement = select(CourtBooking.court_id).where(CourtBooking.payment_due_at <= context.now).distinct()
        for court_id in (await context.session.scalars(statement)).all():
            await holds.lock_court_schedule(context, court_id)
            await context.commit()


async def delete_past_slot_alerts(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        await alerts.delete_past_alerts(context)


JOBS: list[Job] = [expire_court_holds, delete_past_slot_alerts]
