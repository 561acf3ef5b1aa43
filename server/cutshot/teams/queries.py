from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import aliased

from cutshot.context import Context
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.ratings.models import Rating
from cutshot.teams.models import MemberStatus, Team, TeamMember
from cutshot.teams.schemas import MemberRating, MemberResponse, TeamResponse, TeamSummary
from cutshot.users.models import User
from cutshot.users.schemas import UserSummary

CountedMember = aliased(TeamMember)

MEMBER_COUNT = (
    select(func.count())
    .where(CountedMember.team_id == Team.id, CountedMember.status == MemberStatus.CONFIRMED)
    .scalar_subquery()
)


def select_team_summaries(viewer: User) -> Select[*tuple[Any, ...]]:
    return select(
        Team.id,
        Team.name,
        MEMBER_COUNT.label("member_count"),
        TeamMember.status.label("viewer_status"),
        func.coalesce(TeamMember.is_captain, False).label("is_viewer_captain"),
    ).outerjoin(TeamMember, and_(TeamMember.team_id == Team.id, TeamMember.user_id == viewer.id))


async def list_teams(context: Context, viewer: User, page: PageRequest) -> Page[TeamSummary]:
    """List the viewer's invitations, then their teams, each by name."""
    statement = select_team_summaries(viewer).where(TeamMember.user_id == viewer.id)
    sort_keys = (TeamMember.status == MemberStatus.CONFIRMED, Team.name, Team.id)
    rows, next_cursor = await fetch_page(context.session, statement, sort_keys, page)
    return Page(items=[TeamSummary.model_validate(row) for row in rows], next_cursor=next_cursor)


async def get_team_summary(context: Context, team: Team, viewer: User) -> TeamSummary:
    result = await context.session.execute(select_team_summaries(viewer).where(Team.id == team.id))
    return TeamSummary.model_validate(result.one())


async def list_roster_rows(context: Context, team_ids: list[UUID]) -> list[Row[TeamMember, User]]:
    """Return captains first, then the other confirmed members, then invitations."""
    statement = (
        select(TeamMember, User)
        .join(User)
        .where(TeamMember.team_id.in_(team_ids))
        .order_by(TeamMember.is_captain.desc(), TeamMember.status, TeamMember.joined_at, User.display_name)
    )
    return list(await context.session.execute(statement))


async def get_main_ratings(context: Context, team: Team) -> dict[UUID, MemberRating]:
    statement = (
        select(Rating)
        .join(TeamMember, TeamMember.user_id == Rating.user_id)
        .where(TeamMember.team_id == team.id, Rating.match_count > 0)
        .order_by(Rating.user_id, Rating.match_count.desc(), Rating.updated_at.desc())
        .ext(distinct_on(Rating.user_id))
    )
    ratings = await context.session.scalars(statement)
    return {rating.user_id: MemberRating.model_validate(rating) for rating in ratings}


async def build_team_response(context: Context, team: Team, viewer: User) -> TeamResponse:
    """Only confirmed members see the share code and the open invitations."""
    summary = await get_team_summary(context, team, viewer)
    is_member = summary.viewer_status == MemberStatus.CONFIRMED
    ratings = await get_main_ratings(context, team)
    members = [
        MemberResponse(
            user=UserSummary.model_validate(user),
            rating=ratings.get(user.id),
            status=member.status,
            is_captain=member.is_captain,
        )
        for member, user in await list_roster_rows(context, [team.id])
        if is_member or member.is_confirmed
    ]
    return TeamResponse(
        **dict(summary),
        share_code=team.share_code if is_member else None,
        created_at=team.created_at,
        is_disbanded=team.disbanded_at is not None,
        members=members,
    )
