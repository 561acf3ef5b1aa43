from sqlalchemy import select

from cutshot.coaching.deadlines import is_past_deadline, lock_coach
from cutshot.coaching.models import CoachSession
from cutshot.context import Job, Runtime


async def apply_session_deadlines(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        statement = select(CoachSession.coach_id).where(is_past_deadline(context.now)).distinct()
        for coach_id in (await context.session.scalars(statement)).all():
            await lock_coach(context, coach_id)
            await context.commit()


JOBS: list[Job] = [apply_session_deadlines]
