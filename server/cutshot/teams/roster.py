"""Invitations, captains, departures and disbanding. Each `team` parameter is a locked row."""

from uuid import UUID

from sqlalchemy import delete, select

from cutshot.chat.models import Block
from cutshot.context import Context
from cutshot.core.errors import ConflictError, ForbiddenError, NotFoundError
from cutshot.teams.models import Team, TeamMember
from cutshot.teams.service import (
    add_invited_member,
    confirm_member,
    list_captain_ids,
    list_members,
    mark_team_changed,
    notify_about_team,
)
from cutshot.users.models import User
from cutshot.users.schemas import normalize_username


class UsernameNotFoundError(NotFoundError):
    code = "username_not_found"


class MemberNotFoundError(NotFoundError):
    code = "member_not_found"


class AlreadyMemberError(ConflictError):
    code = "already_member"


class InvitationBlockedError(ForbiddenError):
    code = "invitation_blocked"


class LastCaptainError(ConflictError):
    code = "last_captain"


async def get_member_or_raise(context: Context, team: Team, user_id: UUID) -> TeamMember:
    if member := await context.session.get(TeamMember, (team.id, user_id)):
        return member
    raise MemberNotFoundError(f"user_id={user_id} is not on the roster of team_id={team.id}")


async def require_other_captain(context: Context, team: Team, user_id: UUID) -> None:
    if await list_captain_ids(context, team.id) == [user_id]:
        raise LastCaptainError(f"user_id={user_id} is the only captain of team_id={team.id}")


async def invite_user(context: Context, team: Team, captain: User, user_id: UUID) -> None:
    if member := await context.session.get(TeamMember, (team.id, user_id)):
        raise AlreadyMemberError(f"user_id={user_id} has status={member.status}", status=member.status)
    if await context.session.get(Block, {"blocker_id": user_id, "blocked_id": captain.id}):
        raise InvitationBlockedError(f"user_id={user_id} accepts no invitation from user_id={captain.id}")
    await add_invited_member(context, team, user_id)
    body = f"{captain.display_name} invited you to play for {team.name}."
    await notify_about_team(context, team, [user_id], captain, title="Team invitation", body=body)
    await mark_team_changed(context, team)


async def invite_by_username(context: Context, team: Team, captain: User, username: str) -> None:
    user_id = await context.session.scalar(select(User.id).filter_by(username=normalize_username(username)))
    if user_id is None:
        raise UsernameNotFoundError(f"username={username!r} matches no user")
    await invite_user(context, team, captain, user_id)


async def accept_invitation(context: Context, team: Team, user: User) -> None:
    await confirm_member(context, team, await get_member_or_raise(context, team, user.id), user)


async def set_captain(context: Context, team: Team, actor: User, user_id: UUID, *, is_captain: bool) -> None:
    member = await get_member_or_raise(context, team, user_id)
    if not member.is_confirmed:
        raise MemberNotFoundError(f"user_id={user_id} has not accepted the invitation to team_id={team.id}")
    if not is_captain:
        await require_other_captain(context, team, user_id)
    elif not member.is_captain:
        body = f"{actor.display_name} made you a captain of {team.name}."
        await notify_about_team(context, team, [user_id], actor, title="You’re a captain", body=body)
    member.is_captain = is_captain
    await mark_team_changed(context, team)


async def remove_member(context: Context, team: Team, actor: User, user_id: UUID) -> None:
    """Delete a membership or an invitation. With `user_id` equal to `actor.id`, this leaves or declines."""
    member = await get_member_or_raise(context, team, user_id)
    await require_other_captain(context, team, user_id)
    if user_id == actor.id:
        verb = "left" if member.is_confirmed else "declined the invitation to"
        captain_ids = await list_captain_ids(context, team.id)
        body = f"{actor.display_name} {verb} {team.name}."
        await notify_about_team(context, team, captain_ids, actor, title="Roster change", body=body)
    elif member.is_confirmed:
        body = f"You are no longer on {team.name}."
        await notify_about_team(context, team, [user_id], actor, title="Roster change", body=body)
    await mark_team_changed(context, team)
    await context.session.delete(member)


async def disband_team(context: Context, team: Team, actor: User) -> None:
    """Empty the roster. The team row stays, because past results refer to it."""
    member_ids = [member.user_id for member in await list_members(context, team.id) if member.is_confirmed]
    body = f"{actor.display_name} disbanded {team.name}."
    await notify_about_team(context, team, member_ids, actor, title="Team disbanded", body=body)
    await mark_team_changed(context, team)
    await context.session.execute(delete(TeamMember).filter_by(team_id=team.id))
    team.disbanded_at = context.now


async def remove_deleted_user(context: Context, team: Team, user: User) -> None:
    """Remove `user`. If no captain remains, the longest-standing member becomes one."""
    await context.session.execute(delete(TeamMember).filter_by(team_id=team.id, user_id=user.id))
    members = [member for member in await list_members(context, team.id) if member.is_confirmed]
    if not members:
        await disband_team(context, team, user)
    elif not any(member.is_captain for member in members):
        members[0].is_captain = True
    await mark_team_changed(context, team)
