from datetime import timedelta
from uuid import UUID

from cutshot.core.enums import PaymentMode
from cutshot.events.models import EventType
from cutshot.payments.models import PaymentKind
from cutshot.registrations import free_agents, organizer_actions
from cutshot.registrations.models import Registration, RegistrationStatus
from cutshot.registrations.schemas import AttendanceUpdate, RegistrationCreate
from cutshot.registrations.service import create_registration
from cutshot.registrations.waitlist import lock_registration
from cutshot.users.service import get_user_or_raise
from dev.demo.checkout import pay_for_purchase
from dev.demo.event_plan import EventPhase, EventPlan
from dev.demo.event_plans import EVENT_PLANS
from dev.demo.state import DemoState
from dev.demo.teams import DIVISION_OFFSETS, DemoTeams, create_demo_teams

FREE_AGENT_EVENT_NAMES = ["Lakeside Doubles", "Cary Indoor League"]
FREE_AGENT_NOTES = ["Left-side blocker, free all day.", "Defender. Just moved here from Wilmington.", ""]


def list_requests(
    state: DemoState, plan: EventPlan, teams: DemoTeams
) -> list[tuple[UUID, RegistrationCreate]]:
    """Return the (user id, request) pairs from which the event's registrations are taken, in order."""
    offset = DIVISION_OFFSETS[plan.division]
    if plan.type == EventType.PICKUP or plan.team_size == 1:
        user_ids = state.player_ids[offset:]
        if plan.includes_maya:
            user_ids.insert(2, state.login_ids["maya"])
        return [(user_id, RegistrationCreate()) for user_id in user_ids]
    candidates = teams.doubles_teams[offset:] if plan.team_size == 2 else teams.squads
    if plan.includes_maya:
        candidates = [candidates[0], teams.maya_team, *candidates[1:]]
    return [
        (
            team.member_ids[0],
            RegistrationCreate(team_id=team.id, lineup_ids=team.member_ids[: plan.team_size]),
        )
        for team in candidates
    ]


async def register_and_pay(
    state: DemoState, event_id: UUID, user_id: UUID, request: RegistrationCreate
) -> Registration:
    async with state.runtime.open_context() as context:
        user = await get_user_or_raise(context, user_id)
        registration = await create_registration(context, user, event_id, request)
    if registration.status == RegistrationStatus.PENDING_PAYMENT:
        await pay_for_purchase(state, PaymentKind.EVENT, registration.id)
    return registration


async def check_in(state: DemoState, plan: EventPlan, registration_ids: list[UUID]) -> None:
    is_paid_in_person = plan.payment_mode == PaymentMode.IN_PERSON
    update = AttendanceUpdate(is_checked_in=True, is_paid_in_person=is_paid_in_person)
    state.clock.set_time(plan.get_start_time(state) - timedelta(minutes=20))
    async with state.runtime.open_context() as context:
        for registration_id in registration_ids:
            event, registration = await lock_registration(context, registration_id)
            await organizer_actions.update_attendance(context, event, registration, update)


async def fill_event(state: DemoState, plan: EventPlan, teams: DemoTeams) -> None:
    first_time = min(plan.get_start_time(state), state.now) - timedelta(days=9)
    requests = list_requests(state, plan, teams)[: plan.entry_count + plan.waitlist_count]
    registration_ids = []
    for index, (user_id, request) in enumerate(requests):
        state.clock.set_time(first_time + index * timedelta(hours=7))
        registration = await register_and_pay(state, state.event_ids[plan.name], user_id, request)
        registration_ids.append(registration.id)
    if plan.phase == EventPhase.LIVE or (
        plan.phase == EventPhase.COMPLETED and plan.payment_mode == PaymentMode.IN_PERSON
    ):
        await check_in(state, plan, registration_ids)


async def add_free_agents(state: DemoState, event_id: UUID) -> None:
    for index, note in enumerate(FREE_AGENT_NOTES):
        state.clock.set_time(state.get_local_time(index - 4, 19))
        async with state.runtime.open_context() as context:
            user = await get_user_or_raise(context, state.player_ids[-2 - index])
            await free_agents.add_free_agent(context, user, event_id, note)


async def create_demo_registrations(state: DemoState) -> None:
    teams = await create_demo_teams(state)
    for plan in EVENT_PLANS:
        await fill_event(state, plan, teams)
    for event_name in FREE_AGENT_EVENT_NAMES:
        await add_free_agents(state, state.event_ids[event_name])
