from datetime import timedelta

from cutshot.teams.models import MemberStatus, Team, TeamMember
from cutshot.teams.share_codes import generate_share_code
from tests.support import insert_rows


async def create_team(runtime, captain_user, *member_users, name="Block Party"):
    """Insert a team whose confirmed members joined in the order of the arguments."""
    created_at = runtime.integrations.clock.get_time() - timedelta(days=1)
    team = Team(
        name=name, share_code=generate_share_code(), created_by=captain_user.id, created_at=created_at
    )
    await insert_rows(runtime, team)
    members = [
        TeamMember(
            team_id=team.id,
            user_id=user.id,
            status=MemberStatus.CONFIRMED,
            is_captain=user is captain_user,
            joined_at=created_at + timedelta(minutes=index),
        )
        for index, user in enumerate([captain_user, *member_users])
    ]
    await insert_rows(runtime, *members)
    return team
