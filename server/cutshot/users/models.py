from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base, UuidPrimaryKey
from cutshot.users.cities import City, get_city_or_raise


class Role(StrEnum):
    PLAYER = "player"
    ORGANIZER = "organizer"
    COACH = "coach"
    ADMIN = "admin"


class RoleRequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class User(Base):
    """A deleted account keeps this row, emptied, so that payments and results keep their references."""

    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default="")
    username: Mapped[str | None] = mapped_column(unique=True)
    home_city_id: Mapped[int | None]
    photo_url: Mapped[str | None]
    roles: Mapped[list[str]]
    created_at: Mapped[datetime]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @property
    def home_city(self) -> City | None:
        return None if self.home_city_id is None else get_city_or_raise(self.home_city_id)

    @property
    def is_profile_complete(self) -> bool:
        return self.username is not None


class RoleRequest(Base):
    """The latest request of one user for one role."""

    __tablename__ = "role_requests"
    __table_args__ = (
        Index(None, "user_id", "role", unique=True),
        Index(None, "created_at", "id", postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    role: Mapped[Role]
    status: Mapped[RoleRequestStatus]
    note: Mapped[str]
    decision_reason: Mapped[str | None]
    created_at: Mapped[datetime]
