from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base, UuidPrimaryKey


class MemberStatus(StrEnum):
    INVITED = "invited"
    CONFIRMED = "confirmed"


class Team(Base):
    __tablename__ = "teams"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    share_code: Mapped[str] = mapped_column(unique=True)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    disbanded_at: Mapped[datetime | None]


class TeamMember(Base):
    __tablename__ = "team_members"

    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    status: Mapped[MemberStatus]
    is_captain: Mapped[bool] = mapped_column(default=False)
    joined_at: Mapped[datetime]

    @property
    def is_confirmed(self) -> bool:
        return self.status == MemberStatus.CONFIRMED
