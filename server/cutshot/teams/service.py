"""Team lookup, locking, creation and joining."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select

from cutshot.context import Context
from cutshot.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from cutshot.notifications.models import NotificationCategory
from cutshot.notifications.service import NotificationContent, notify_users
from cutshot.teams.models import MemberStatus, Team, TeamMember
from cutshot.teams.schemas import MAX_MEMBER_COUNT
from cutshot.teams.share_codes import generate_share_code, normalize_share_code
from cutshot.users.models import User

SELECT_MEMBERS = (
    select(TeamMember)
    .where(TeamMember.team_id == bindparam("team_id"))
    .order_by(TeamMember.joined_at, TeamMember.user_id)
)


class NotCaptainError(ForbiddenError):
    code = "not_captain"


class ShareCodeNotFoundError(NotFoundError):
    code = "share_code_not_found"


class TeamFullError(InvalidInputError):
    code = "team_full"


async def get_team_or_raise(context: Context, team_id: UUID) -> Team:
    if team := await context.session.get(Team, team_id):
        return team
    raise NotFoundError(f"team_id={team_id} does not exist")


async def get_team_by_share_code(context: Context, share_code: str) -> Team:
    statement = select(Team).filter_by(share_code=normalize_share_code(share_code), disbanded_at=None)
    if team := await context.session.scalar(statement):
        return team
    raise ShareCodeNotFoundError(f"share_code={share_code!r} matches no team")


async def lock_team(context: Context, team_id: UUID) -> Team:
    """Lock the team row, so that roster changes and registrations run in turn. Lock it before any event."""
    team = await context.session.scalar(
        select(Team)
        .filter_by(id=team_id, disbanded_at=None)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if team is None:
        raise NotFoundError(f"team_id={team_id} does not exist or is disbanded")
    return team


async def lock_captained_team(context: Context, team_id: UUID, captain: User) -> Team:
    team = await lock_team(context, team_id)
    member = await context.session.get(TeamMember, (team_id, captain.id))
    if member is None or not member.is_captain:
        raise NotCaptainError(f"user_id={captain.id} is not a captain of team_id={team_id}")
    return team


async def list_members(context: Context, team_id: UUID) -> list[TeamMember]:
    """Return the confirmed and invited members, longest-standing first."""
    return list(await context.session.scalars(SELECT_MEMBERS, {"team_id": team_id}))


async def list_captain_ids(context: Context, team_id: UUID) -> list[UUID]:
    return [member.user_id for member in await list_members(context, team_id) if member.is_captain]


async def mark_team_changed(context: Context, team: Team) -> None:
    member_ids = [member.user_id for member in await list_members(context, team.id)]
    context.invalidate_tags(member_ids, "teams", "registrations")


async def notify_about_team(
    context: Context, team: Team, user_ids: Iterable[UUID], actor: User, *, title: str, body: str
) -> None:
    content = NotificationContent(
        category=NotificationCategory.TEAM, title=title, body=body, link=f"teams/{team.id}", actor_id=actor.id
    )
    await notify_users(context, set(user_ids) - {actor.id}, content)


async def create_team(context: Context, user: User, name: str) -> Team:
    team = Team(name=name, share_code=generate_share_code(), created_by=user.id, created_at=context.now)
    context.session.add(team)
    await context.session.flush()
    context.session.add(
        TeamMember(
            team_id=team.id,
            user_id=user.id,
            status=MemberStatus.CONFIRMED,
            is_captain=True,
            joined_at=context.now,
        )
    )
    return team


async def add_invited_member(context: Context, team: Team, user_id: UUID) -> TeamMember:
    if len(await list_members(context, team.id)) >= MAX_MEMBER_COUNT:
        raise TeamFullError(f"team_id={team.id} has {MAX_MEMBER_COUNT} members", limit=MAX_MEMBER_COUNT)
    member = TeamMember(team_id=team.id, user_id=user_id, status=MemberStatus.INVITED, joined_at=context.now)
    context.session.add(member)
    return member


async def confirm_member(context: Context, team: Team, member: TeamMember, user: User) -> None:
    if member.is_confirmed:
        return
    member.status = MemberStatus.CONFIRMED
    member.joined_at = context.now
    captain_ids = await list_captain_ids(context, team.id)
    body = f"{user.display_name} joined {team.name}."
    await notify_about_team(context, team, captain_ids, user, title="New teammate", body=body)
    await mark_team_changed(context, team)


async def join_team(context: Context, user: User, share_code: str) -> Team:
    team = await lock_team(context, (await get_team_by_share_code(context, share_code)).id)
    member = await context.session.get(TeamMember, (team.id, user.id))
    await confirm_member(context, team, member or await add_invited_member(context, team, user.id), user)
    return team


async def rename_team(context: Context, team: Team, name: str) -> None:
    team.name = name
    await mark_team_changed(context, team)


async def reset_share_code(context: Context, team: Team) -> None:
    team.share_code = generate_share_code()
    await mark_team_changed(context, team)
