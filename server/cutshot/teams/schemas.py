from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from cutshot.core.enums import Division
from cutshot.core.schemas import ApiModel, Name
from cutshot.teams.models import MemberStatus
from cutshot.users.schemas import UserSummary

MAX_MEMBER_COUNT = 30

TypedShareCode = Annotated[str, Field(min_length=1, max_length=200)]


class TeamInput(ApiModel):
    name: Name


class TeamJoin(ApiModel):
    share_code: TypedShareCode


class InvitationCreate(ApiModel):
    username: str = Field(min_length=1, max_length=60)


class MemberUpdate(ApiModel):
    is_captain: bool


class MemberRating(ApiModel):
    division: Division
    value: int


class MemberResponse(ApiModel):
    user: UserSummary
    # The rating in the division where the member has played the most matches.
    rating: MemberRating | None
    status: MemberStatus
    is_captain: bool


class TeamSummary(ApiModel):
    id: UUID
    name: str
    member_count: int
    viewer_status: MemberStatus | None
    is_viewer_captain: bool


class TeamResponse(TeamSummary):
    # Null unless the viewer is a confirmed member.
    share_code: str | None
    created_at: datetime
    is_disbanded: bool
    members: list[MemberResponse]
