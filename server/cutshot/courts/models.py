from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base, PydanticJson, UuidPrimaryKey
from cutshot.core.enums import Surface
from cutshot.courts.hours import WeeklyHours


class Amenity(StrEnum):
    LIGHTS = "lights"
    NETS = "nets"
    PARKING = "parking"
    RESTROOMS = "restrooms"
    WATER = "water"


class CorrectionStatus(StrEnum):
    PENDING = "pending"
    APPLIED = "applied"
    DISMISSED = "dismissed"


class Court(Base):
    """A null column, or an amenity that is not listed, is an unknown fact."""

    __tablename__ = "courts"
    __table_args__ = (Index(None, "name", "id"),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    surface: Mapped[Surface]
    lat: Mapped[float]
    lng: Mapped[float]
    address: Mapped[str | None]
    city: Mapped[str]
    state: Mapped[str]
    time_zone: Mapped[str]
    description: Mapped[str | None]
    court_count: Mapped[int | None]
    phone: Mapped[str | None]
    website: Mapped[str | None]
    hours: Mapped[WeeklyHours | None] = mapped_column(PydanticJson(WeeklyHours))
    hours_note: Mapped[str | None]
    amenities: Mapped[list[str]] = mapped_column(default=list)
    photo_urls: Mapped[list[str]] = mapped_column(default=list)
    is_reservable: Mapped[bool] = mapped_column(default=False)
    slot_minutes: Mapped[int | None]
    price_per_slot_cents: Mapped[int | None]
    is_retired: Mapped[bool] = mapped_column(default=False)

    @property
    def is_bookable(self) -> bool:
        booking_settings = (self.hours, self.slot_minutes, self.price_per_slot_cents)
        return self.is_reservable and not self.is_retired and None not in booking_settings


class CourtCorrection(Base):
    __tablename__ = "court_corrections"
    __table_args__ = (Index(None, "created_at", "id", postgresql_where=text("status = 'pending'")),)

    id: Mapped[UuidPrimaryKey]
    court_id: Mapped[UUID] = mapped_column(ForeignKey("courts.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    message: Mapped[str]
    status: Mapped[CorrectionStatus]
    created_at: Mapped[datetime]
