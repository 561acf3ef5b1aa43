"""Team writes that also change registrations."""

from uuid import UUID

from sqlalchemy import select

from cutshot.context import Context
from cutshot.events.models import Event
from cutshot.events.service import lock_event, mark_event_changed
from cutshot.payments import service as payments
from cutshot.payments.models import PaymentKind
from cutshot.registrations.errors import TeamHasRegistrationsError
from cutshot.registrations.lineups import remove_player
from cutshot.registrations.models import ACTIVE_STATUSES, Registration
from cutshot.registrations.policies import RUNNING_STATUSES
from cutshot.registrations.waitlist import lock_registration
from cutshot.teams import roster
from cutshot.teams import service as teams
from cutshot.teams.models import Team
from cutshot.users.models import User
from cutshot.users.service import get_user_or_raise

# Ordered by event id, the order in which a transaction locks several events.
CURRENT_REGISTRATION_IDS = (
    select(Registration.id)
    .join(Event)
    .where(Registration.status.in_(ACTIVE_STATUSES), Event.status.in_(RUNNING_STATUSES))
    .order_by(Event.id)
)


async def rename_team(context: Context, captain: User, team_id: UUID, name: str) -> None:
    team = await teams.lock_captained_team(context, team_id, captain)
    await teams.rename_team(context, team, name)
    statement = select(Registration.event_id).filter_by(team_id=team.id).distinct()
    for event_id in await context.session.scalars(statement.order_by(Registration.event_id)):
        mark_event_changed(context, await lock_event(context, event_id))


async def disband_team(context: Context, captain: User, team_id: UUID) -> None:
    team = await teams.lock_captained_team(context, team_id, captain)
    event_name = await context.session.scalar(
        CURRENT_REGISTRATION_IDS.with_only_columns(Event.name).where(
            Registration.team_id == team.id, Registration.withdrawn_at.is_(None)
        )
    )
    if event_name is not None:
        raise TeamHasRegistrationsError(
            f"team_id={team.id} has an active registration", event_name=event_name
        )
    await roster.disband_team(context, team, captain)


async def detach_former_member(context: Context, team: Team, user: User) -> None:
    """Remove `user` from the team's current lineups, and pass the payer's role to a captain."""
    captain_ids = await teams.list_captain_ids(context, team.id)
    statement = CURRENT_REGISTRATION_IDS.where(Registration.team_id == team.id)
    for registration_id in await context.session.scalars(statement):
        event, registration = await lock_registration(context, registration_id)
        if registration.user_id == user.id and captain_ids:
            registration.user_id = captain_ids[0]
            registration.allows_auto_charge = False
            await payments.release_purchases(context, PaymentKind.EVENT, [registration.id])
        await remove_player(context, event, registration, user)


async def remove_member(context: Context, actor: User, team_id: UUID, user_id: UUID) -> None:
    if user_id == actor.id:
        team = await teams.lock_team(context, team_id)
    else:
        team = await teams.lock_captained_team(context, team_id, actor)
    await roster.remove_member(context, team, actor, user_id)
    await detach_former_member(context, team, await get_user_or_raise(context, user_id))
