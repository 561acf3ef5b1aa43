from sqlalchemy.orm import Mapped

from cutshot.core.database import Base, UuidPrimaryKey
from cutshot.core.enums import Surface


class Court(Base):
    __tablename__ = "courts"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    surface: Mapped[Surface]
    lat: Mapped[float]
    lng: Mapped[float]
    address: Mapped[str | None]
    city: Mapped[str]
    state: Mapped[str]
    time_zone: Mapped[str]
