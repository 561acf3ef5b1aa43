from datetime import timedelta

from sqlalchemy import select

from cutshot.core.enums import Division
from cutshot.events.creation import create_event
from cutshot.events.models import SkillLevel
from cutshot.events.schemas import EventCreate
from cutshot.organizer.announcements import create_announcement
from cutshot.users.models import Role, User
from dev.accounts import get_or_create_account
from dev.demo.event_plan import EventPhase, EventPlan
from dev.demo.event_plans import EVENT_PLANS
from dev.demo.state import DemoState

OTHER_ORGANIZERS = {"carmen.ruiz": "Carmen Ruiz", "victor.chen": "Victor Chen"}
SKILL_LEVEL_BY_DIVISION = {
    Division.OPEN: SkillLevel.ADVANCED,
    Division.AA: SkillLevel.ADVANCED,
    Division.A: SkillLevel.ADVANCED,
    Division.BB: SkillLevel.INTERMEDIATE,
    Division.B: SkillLevel.INTERMEDIATE,
    Division.C: SkillLevel.BEGINNER,
    Division.NOVICE: SkillLevel.BEGINNER,
}


def build_event_body(state: DemoState, plan: EventPlan) -> EventCreate:
    return EventCreate.model_validate(
        vars(plan)
        | {
            "court_id": state.court_ids[plan.court_name],
            "skill_level": SKILL_LEVEL_BY_DIVISION[plan.division],
            "start_at": plan.get_start_time(state),
            "is_draft": plan.phase is EventPhase.DRAFT,
        }
    )


async def create_demo_events(state: DemoState) -> None:
    state.clock.set_time(state.get_local_time(-180, 12))
    async with state.runtime.open_context() as context:
        for username, display_name in OTHER_ORGANIZERS.items():
            await get_or_create_account(context, username, display_name, [Role.ORGANIZER])

    for plan in EVENT_PLANS:
        start_at = plan.get_start_time(state)
        state.clock.set_time(min(start_at - timedelta(days=30), state.now - timedelta(days=20)))
        async with state.runtime.open_context() as context:
            organizer = (await context.session.scalars(select(User).filter_by(username=plan.organizer))).one()
            event = await create_event(context, organizer, build_event_body(state, plan))
            state.event_ids[plan.name] = event.id
        if plan.announcement:
            state.clock.set_time(state.now - timedelta(minutes=40))
            async with state.runtime.open_context() as context:
                await create_announcement(context, event.id, organizer, plan.announcement)
