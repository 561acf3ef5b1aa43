"""The part of account deletion that concerns teams and registrations."""

from uuid import UUID

from sqlalchemy import delete, select

from cutshot.context import Context
from cutshot.events.models import Event
from cutshot.events.service import lock_event, mark_event_changed
from cutshot.registrations.cancellation import cancel_registration
from cutshot.registrations.models import (
    ACTIVE_STATUSES,
    FreeAgent,
    LineupMember,
    Registration,
    RegistrationStatus,
)
from cutshot.registrations.team_changes import CURRENT_REGISTRATION_IDS, detach_former_member
from cutshot.registrations.waitlist import lock_registration
from cutshot.teams import roster
from cutshot.teams.models import TeamMember
from cutshot.teams.service import lock_team
from cutshot.users.models import User
from cutshot.users.service import get_user_or_raise


async def cancel_future_registrations(context: Context, user: User) -> list[UUID]:
    """Return the ids of the affected events."""
    statement = CURRENT_REGISTRATION_IDS.where(
        Registration.user_id == user.id,
        Registration.withdrawn_at.is_(None),
        (Event.start_at > context.now) | (Registration.status != RegistrationStatus.CONFIRMED),
    )
    event_ids = []
    for registration_id in await context.session.scalars(statement):
        event, registration = await lock_registration(context, registration_id)
        if registration.status in ACTIVE_STATUSES:
            await cancel_registration(context, event, registration, user)
            event_ids.append(event.id)
    return event_ids


async def remove_user_data(context: Context, user_id: UUID) -> list[UUID]:
    """Return the ids of the events that lost a registration, so that the caller can update their draws."""
    user = await get_user_or_raise(context, user_id)
    team_ids = select(TeamMember.team_id).filter_by(user_id=user.id).order_by(TeamMember.team_id)
    teams = [await lock_team(context, team_id) for team_id in await context.session.scalars(team_ids)]
    for team in teams:
        await roster.remove_deleted_user(context, team, user)
        await detach_former_member(context, team, user)
    # The user is now the payer only of individual registrations and of teams with no other member.
    event_ids = await cancel_future_registrations(context, user)
    await context.session.execute(delete(FreeAgent).filter_by(user_id=user.id))
    await mark_player_events_changed(context, user.id)
    return event_ids


async def mark_player_events_changed(context: Context, user_id: UUID) -> None:
    """Raise the version of each event that shows the user's display name."""
    statement = select(LineupMember.event_id).filter_by(user_id=user_id).distinct()
    for event_id in await context.session.scalars(statement.order_by(LineupMember.event_id)):
        mark_event_changed(context, await lock_event(context, event_id))
