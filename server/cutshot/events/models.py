from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base, PydanticJson, UuidPrimaryKey
from cutshot.core.enums import Division, PaymentMode, Surface
from cutshot.rules.formats import DrawOptions, EventFormat, Recurrence


class EventType(StrEnum):
    PICKUP = "pickup"
    TOURNAMENT = "tournament"
    LEAGUE = "league"


class EventStatus(StrEnum):
    DRAFT = "draft"
    OPEN = "open"
    FULL = "full"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


UPCOMING_STATUSES = (EventStatus.OPEN, EventStatus.FULL)
ACTIVE_STATUSES = (*UPCOMING_STATUSES, EventStatus.IN_PROGRESS)
# A query uses a partial index only if it repeats the predicate with literals, not bound parameters.
IS_UPCOMING = text("status IN ('open', 'full')")
IS_ACTIVE = text("status IN ('open', 'full', 'in_progress')")


class EventCategory(StrEnum):
    MEN = "men"
    WOMEN = "women"
    COED = "coed"
    ANY = "any"


class SkillLevel(StrEnum):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    ADVANCED = "advanced"


def is_team_event(event_type: EventType, team_size: int) -> bool:
    return event_type != EventType.PICKUP and team_size > 1


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        Index(None, "organizer_id", "start_at"),
        Index(None, "start_at", postgresql_where=IS_UPCOMING),
        Index(
            "ix_events_location", text("point(lng, lat)"), postgresql_using="gist", postgresql_where=IS_ACTIVE
        ),
    )

    id: Mapped[UuidPrimaryKey]
    organizer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[EventType]
    status: Mapped[EventStatus]
    # Rises with each change to anything shown in the event; drives ETags and the read cache.
    version: Mapped[int] = mapped_column(default=1)
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    division: Mapped[Division]
    skill_level: Mapped[SkillLevel]
    category: Mapped[EventCategory]
    surface: Mapped[Surface]

    court_id: Mapped[UUID | None] = mapped_column(ForeignKey("courts.id"), index=True)
    # The court's name, or a street address when court_id is null.
    venue_text: Mapped[str]
    city_id: Mapped[int | None]
    city: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    time_zone: Mapped[str]
    court_count: Mapped[int]
    start_at: Mapped[datetime]
    recurrence: Mapped[Recurrence | None] = mapped_column(PydanticJson(Recurrence))

    # Null for a pickup game.
    format: Mapped[EventFormat | None]
    draw_options: Mapped[DrawOptions] = mapped_column(PydanticJson(DrawOptions))
    draw_published_at: Mapped[datetime | None]

    team_size: Mapped[int]
    capacity: Mapped[int]
    # Confirmed registrations plus unexpired holds and offers.
    reserved_count: Mapped[int] = mapped_column(default=0)
    waitlist_count: Mapped[int] = mapped_column(default=0)
    fee_cents: Mapped[int]
    payment_mode: Mapped[PaymentMode]
    # Registrations made before this change of date or venue may cancel with a full refund.
    rescheduled_at: Mapped[datetime | None]

    # The deadline at which the event completes by itself.
    completes_at: Mapped[datetime | None] = mapped_column(index=True)
    completed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    @property
    def registers_teams(self) -> bool:
        return is_team_event(self.type, self.team_size)


class EventFollow(Base):
    __tablename__ = "event_follows"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class Announcement(Base):
    __tablename__ = "announcements"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    body: Mapped[str]
    created_at: Mapped[datetime]
