from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import BigInteger, DateTime, ForeignKey, Identity, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, composite, mapped_column

from cutshot.core.database import Base, PydanticJson, UuidPrimaryKey
from cutshot.rules.brackets import Section
from cutshot.rules.formats import DrawOptions, EventFormat, Recurrence, ScoringFormat
from cutshot.rules.scoring import Outcome, SetScore, Side


class Stage(StrEnum):
    """POOL includes round robins and league seasons. An event's only bracket is GOLD."""

    POOL = "pool"
    GOLD = "gold"
    SILVER = "silver"
    PICKUP = "pickup"


class MatchStatus(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    FINAL = "final"
    BYE = "bye"
    VOID = "void"


UNFINISHED_STATUSES = (MatchStatus.SCHEDULED, MatchStatus.LIVE)
RATED_OUTCOMES = (Outcome.PLAYED, Outcome.RETIRED)


class DrawSettings(BaseModel):
    """The values of the event from which the draw was generated."""

    format: EventFormat
    options: DrawOptions
    recurrence: Recurrence | None
    start_at: datetime
    time_zone: str
    court_count: int
    is_indoor: bool


class DrawLayout(BaseModel):
    """Every list holds registration ids in seed order."""

    entry_ids: list[UUID]
    pools: list[list[UUID]]
    bracket_sizes: dict[Stage, int]
    # Empty for a playoff until the organizer publishes its seeding.
    bracket_seeds: dict[Stage, list[UUID]]


class Draw(Base):
    __tablename__ = "draws"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), primary_key=True)
    settings: Mapped[DrawSettings] = mapped_column(PydanticJson(DrawSettings))
    layout: Mapped[DrawLayout] = mapped_column(PydanticJson(DrawLayout))
    # One item per league date, after skips and postponements; a tournament has one.
    date_starts: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))
    # The deadline at which the job updates the estimates and notifies the next players.
    refresh_at: Mapped[datetime | None] = mapped_column(index=True)


@dataclass(frozen=True)
class MatchSide:
    registration_id: UUID | None = None
    seed: int | None = None
    # Shown while `registration_id` is null; itself null for a bye.
    placeholder: str | None = None
    # The match whose winner takes this side.
    source_match_id: UUID | None = None
    # Null stands for the registration's lineup until the match is final.
    player_ids: tuple[UUID, ...] | None = None
    # The individual registrations that form this side of a pickup match.
    pickup_entry_ids: tuple[UUID, ...] = ()


def map_side_columns(side: Side) -> Mapped[MatchSide]:
    return composite(
        MatchSide,
        mapped_column(f"registration_{side}_id", Uuid, ForeignKey("registrations.id"), nullable=True),
        mapped_column(f"seed_{side}", nullable=True),
        mapped_column(f"placeholder_{side}", nullable=True),
        mapped_column(f"source_match_{side}_id", nullable=True),
        mapped_column(f"player_ids_{side}", ARRAY(Uuid, as_tuple=True), nullable=True),
        mapped_column(f"pickup_entry_ids_{side}", ARRAY(Uuid, as_tuple=True)),
    )


class Match(Base):
    __tablename__ = "matches"
    __table_args__ = (
        # Finds the unplayed matches of a substitute, who is in no lineup of the event.
        Index(
            "ix_matches_named_players",
            "player_ids_a",
            "player_ids_b",
            postgresql_using="gin",
            postgresql_where=text(
                "finalized_at IS NULL AND (player_ids_a IS NOT NULL OR player_ids_b IS NOT NULL)"
            ),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), index=True)
    # Rises when the score or the sides change, but not when the match is rescheduled.
    version: Mapped[int]
    last_write_id: Mapped[str | None]

    stage: Mapped[Stage]
    section: Mapped[Section | None]
    pool_index: Mapped[int | None]
    date_index: Mapped[int]
    # Counts from 1 within the pool or bracket.
    number: Mapped[int]
    round_number: Mapped[int]
    slot_index: Mapped[int]
    round_name: Mapped[str]
    name: Mapped[str]
    is_bracket_reset: Mapped[bool]

    side_a: Mapped[MatchSide] = map_side_columns(Side.A)
    side_b: Mapped[MatchSide] = map_side_columns(Side.B)
    status: Mapped[MatchStatus]
    scoring: Mapped[ScoringFormat] = mapped_column(PydanticJson(ScoringFormat))
    set_points: Mapped[list[list[int]]] = mapped_column(JSONB)
    # The side that won each rally since the last set that was entered whole, such as "abba".
    rallies: Mapped[str]
    outcome: Mapped[Outcome | None]
    winner_side: Mapped[Side | None]
    started_at: Mapped[datetime | None]
    finalized_at: Mapped[datetime | None]

    court_number: Mapped[int | None]
    scheduled_at: Mapped[datetime | None]
    # The first estimate, against which the delay is measured.
    planned_at: Mapped[datetime | None]
    earliest_start_at: Mapped[datetime]
    referee_registration_id: Mapped[UUID | None] = mapped_column(ForeignKey("registrations.id"))
    referee_placeholder: Mapped[str | None]
    # The registrations that have been told that this match is next.
    notified_ids: Mapped[tuple[UUID, ...]] = mapped_column(ARRAY(Uuid, as_tuple=True))

    @property
    def sets(self) -> list[SetScore]:
        return [SetScore(*points) for points in self.set_points]

    @sets.setter
    def sets(self, sets: list[SetScore]) -> None:
        self.set_points = [list(score) for score in sets]

    @property
    def entry_ids(self) -> list[UUID]:
        """The registrations known to play in this match."""
        return [side.registration_id for side in (self.side_a, self.side_b) if side.registration_id]

    @property
    def involved_entry_ids(self) -> list[UUID]:
        referee_id = self.referee_registration_id
        return [*self.entry_ids, referee_id] if referee_id else self.entry_ids

    @property
    def has_both_sides(self) -> bool:
        return self.stage is Stage.PICKUP or len(self.entry_ids) == 2

    @property
    def is_unfinished(self) -> bool:
        return self.status in UNFINISHED_STATUSES

    @property
    def has_score(self) -> bool:
        return bool(self.set_points)

    def get_side(self, side: Side) -> MatchSide:
        return self.side_a if side is Side.A else self.side_b

    def set_side(self, side: Side, value: MatchSide) -> None:
        if side is Side.A:
            self.side_a = value
        else:
            self.side_b = value


class MatchChange(Base):
    """One line of a match's change log."""

    __tablename__ = "match_changes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"), index=True)
    # Null for a change that follows from another, such as a forfeit after a withdrawal.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # "{entry}" stands for the name of `registration_id`, so that a deleted account leaves no name here.
    template: Mapped[str]
    registration_id: Mapped[UUID | None] = mapped_column(ForeignKey("registrations.id"))
    created_at: Mapped[datetime]
