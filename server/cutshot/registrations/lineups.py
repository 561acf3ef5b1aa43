"""Validates and stores the players of a registration."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select

from cutshot.context import Context
from cutshot.events.models import Event
from cutshot.registrations import errors, notices
from cutshot.registrations.models import ACTIVE_STATUSES, FreeAgent, LineupMember, Registration
from cutshot.registrations.policies import get_lineup_size, require_running_event, require_status
from cutshot.registrations.queries import get_lineup_ids, list_manager_ids
from cutshot.registrations.waitlist import lock_registration, record_change
from cutshot.teams.models import Team
from cutshot.teams.service import list_members, lock_captained_team
from cutshot.users.models import User


async def resolve_lineup(
    context: Context, event: Event, team: Team, lineup_ids: Collection[UUID] | None
) -> set[UUID]:
    """Return the validated `lineup_ids`, or every confirmed member if it is None."""
    member_ids = {member.user_id for member in await list_members(context, team.id) if member.is_confirmed}
    user_ids = member_ids if lineup_ids is None else set(lineup_ids)
    if not user_ids <= member_ids:
        raise errors.LineupMemberError(f"lineup_ids includes a user who is not on team_id={team.id}")
    size = get_lineup_size(event)
    if not size.minimum <= len(user_ids) <= size.maximum:
        raise errors.LineupSizeError(
            f"lineup has {len(user_ids)} players, expected {size.minimum} to {size.maximum}", **dict(size)
        )
    return user_ids


async def require_unregistered(
    context: Context, event: Event, user_ids: Collection[UUID], actor: User
) -> None:
    player = await context.session.scalar(
        select(User)
        .join(LineupMember)
        .where(LineupMember.event_id == event.id, LineupMember.is_active, LineupMember.user_id.in_(user_ids))
        .limit(1)
    )
    if player is not None:
        is_actor = player.id == actor.id
        error_class = errors.AlreadyRegisteredError if is_actor else errors.PlayerAlreadyRegisteredError
        raise error_class(
            f"user_id={player.id} has an active registration in event_id={event.id}",
            display_name=player.display_name,
        )


async def add_players(context: Context, registration: Registration, user_ids: Collection[UUID]) -> None:
    context.session.add_all(
        LineupMember(registration_id=registration.id, user_id=user_id, event_id=registration.event_id)
        for user_id in user_ids
    )
    await context.session.execute(
        delete(FreeAgent).where(FreeAgent.event_id == registration.event_id, FreeAgent.user_id.in_(user_ids))
    )


async def delete_players(context: Context, registration: Registration, user_ids: Collection[UUID]) -> None:
    await context.session.execute(
        delete(LineupMember).where(
            LineupMember.registration_id == registration.id, LineupMember.user_id.in_(user_ids)
        )
    )
    context.invalidate_tags(user_ids, *notices.STALE_TAGS)


async def notify_added_players(
    context: Context, event: Event, team: Team, user_ids: Collection[UUID], captain: User
) -> None:
    body = f"{captain.display_name} put you in the {team.name} lineup for {event.name}."
    await notices.notify_lineup_change(
        context, event, user_ids, captain, title="You’re in the lineup", body=body
    )


async def update_lineup(context: Context, user: User, registration_id: UUID, lineup_ids: list[UUID]) -> None:
    team_id = await context.session.scalar(select(Registration.team_id).filter_by(id=registration_id))
    if team_id is None:
        raise errors.IndividualEventError(f"registration_id={registration_id} is not a team registration")
    team = await lock_captained_team(context, team_id, user)
    event, registration = await lock_registration(context, registration_id)
    require_running_event(event)
    require_status(registration, *ACTIVE_STATUSES)

    new_ids = await resolve_lineup(context, event, team, lineup_ids)
    old_ids = set((await get_lineup_ids(context, [registration.id]))[registration.id])
    await require_unregistered(context, event, new_ids - old_ids, user)
    await delete_players(context, registration, old_ids - new_ids)
    await add_players(context, registration, new_ids - old_ids)

    await notify_added_players(context, event, team, new_ids - old_ids, user)
    body = f"You’re no longer in the {team.name} lineup for {event.name}."
    await notices.notify_lineup_change(
        context, event, old_ids - new_ids, user, title="Lineup change", body=body
    )
    await record_change(context, event)


async def remove_player(context: Context, event: Event, registration: Registration, player: User) -> None:
    """Remove `player` from a team's lineup, if listed, and tell its captains."""
    lineup_ids = (await get_lineup_ids(context, [registration.id]))[registration.id]
    if player.id not in lineup_ids:
        return
    await delete_players(context, registration, [player.id])
    body = f"{player.display_name} is out of your lineup for {event.name}."
    if len(lineup_ids) - 1 < event.team_size:
        body += " You need another player."
    manager_ids = await list_manager_ids(context, registration)
    await notices.notify_lineup_change(context, event, manager_ids, player, title="Lineup change", body=body)
    await record_change(context, event)


async def leave_lineup(context: Context, user: User, registration_id: UUID) -> None:
    event, registration = await lock_registration(context, registration_id)
    if registration.team_id is None:
        raise errors.IndividualEventError(f"registration_id={registration_id} is not a team registration")
    require_running_event(event)
    require_status(registration, *ACTIVE_STATUSES)
    await remove_player(context, event, registration, user)
