from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base


class Coach(Base):
    __tablename__ = "coaches"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    is_certified: Mapped[bool] = mapped_column(default=False)
