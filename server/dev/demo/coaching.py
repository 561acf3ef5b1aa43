"""Coaches, Maya's sessions and progress with Renee, and the requests in Renee's hub."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from cutshot.coaching import booking, profiles, progress, session_actions
from cutshot.coaching.availability import CoachAvailability, WeeklyWindow
from cutshot.coaching.jobs import apply_session_deadlines
from cutshot.coaching.models import SkillScores
from cutshot.coaching.schemas import CoachSessionCreate, CoachUpdate, ProgressNoteUpdate, SessionDuration
from cutshot.payments.models import PaymentKind
from cutshot.users.cities import search_cities
from cutshot.users.models import Role, RoleRequest
from cutshot.users.roles import decide_role_request
from dev.accounts import get_or_create_account
from dev.demo.checkout import pay_for_purchase
from dev.demo.coach_profiles import DEMO_COACHES, DemoCoach
from dev.demo.state import DemoState

# Each note: (day offset, scores in the field order of SkillScores, text).
MAYA_NOTES = [
    (-37, (2, 3, 3, 2, 2, 3), "Great energy. Your toss drifts behind you, so we start there."),
    (-23, (3, 3, 3, 2, 2, 3), "Float serve is coming. When you pass, get your feet there before your arms."),
    (-16, (3, 4, 3, 3, 2, 3), "Quiet platform today, and your first cut shots. Look before you swing."),
    (-5, (4, 4, 3, 3, 2, 3), "Your toss is much steadier. Next week we serve deep to the seam."),
]


async def create_coach(state: DemoState, coach: DemoCoach) -> None:
    state.clock.set_time(state.get_local_time(-90 if coach.is_verified else -1, 12))
    profile = CoachUpdate.model_validate(vars(coach) | {"city_id": search_cities(coach.city_name)[0].id})
    windows = [
        WeeklyWindow(weekday=weekday, start_minute=start_hour * 60, end_minute=end_hour * 60)
        for weekday in coach.weekdays
        for start_hour, end_hour in coach.hour_ranges
    ]
    availability = CoachAvailability(windows=windows, blocked_dates=[state.get_local_time(12, 12).date()])
    async with state.runtime.open_context() as context:
        user = await get_or_create_account(context, coach.username, coach.display_name)
        await profiles.save_profile(context, user, profile)
        await profiles.save_availability(context, user, availability)
        if coach.is_verified:
            statement = select(RoleRequest.id).filter_by(user_id=user.id, role=Role.COACH)
            request_id = (await context.session.scalars(statement)).one()
            request = await decide_role_request(context, request_id, is_approved=True, reason=None)
            await profiles.apply_certification_decision(context, request)


async def request_session(
    state: DemoState, player_id: UUID, day_offset: int, hour: int, duration: SessionDuration
) -> UUID:
    """Request a session with Renee, three days before its start or three hours ago, whichever is earlier."""
    start_at = state.get_local_time(day_offset, hour)
    state.clock.set_time(min(start_at - timedelta(days=3), state.now - timedelta(hours=3)))
    body = CoachSessionCreate(coach_id=state.login_ids["renee"], start_at=start_at, duration_minutes=duration)
    async with state.runtime.open_context() as context:
        coach_session = await booking.book_session(context, player_id, body)
    if coach_session.amount_cents:
        await pay_for_purchase(state, PaymentKind.COACHING, coach_session.id)
    return coach_session.id


async def confirm_session(
    state: DemoState,
    player_id: UUID,
    day_offset: int,
    hour: int,
    duration: SessionDuration = SessionDuration.STANDARD,
) -> UUID:
    session_id = await request_session(state, player_id, day_offset, hour, duration)
    async with state.runtime.open_context() as context:
        await session_actions.accept_request(context, state.login_ids["renee"], session_id)
    return session_id


async def create_maya_history(state: DemoState) -> None:
    for day_offset, scores, text in MAYA_NOTES:
        session_id = await confirm_session(state, state.login_ids["maya"], day_offset, 18)
        state.clock.set_time(state.get_local_time(day_offset, 20))
        skills = SkillScores(**dict(zip(SkillScores.model_fields, scores, strict=True)))
        note = ProgressNoteUpdate(text=text, skills=skills)
        async with state.runtime.open_context() as context:
            await progress.save_note(context, state.login_ids["renee"], session_id, note)


async def create_demo_coaching(state: DemoState) -> None:
    for coach in DEMO_COACHES:
        await create_coach(state, coach)
    await create_maya_history(state)
    await confirm_session(state, state.player_ids[0], -2, 9, SessionDuration.EXTENDED)
    await confirm_session(state, state.player_ids[4], 1, 17)
    await confirm_session(state, state.login_ids["maya"], 3, 18)
    await request_session(state, state.player_ids[1], 4, 9, SessionDuration.TRIAL)
    await request_session(state, state.player_ids[7], 5, 16, SessionDuration.EXTENDED)
    state.clock.set_time(state.now)
    await apply_session_deadlines(state.runtime)
