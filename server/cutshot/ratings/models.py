from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base
from cutshot.core.enums import Division

MIN_RANKED_MATCH_COUNT = 5


class Rating(Base):
    __tablename__ = "ratings"
    __table_args__ = (
        Index(
            "ix_ratings_leaderboard",
            "division",
            "value",
            "user_id",
            postgresql_where=text(f"match_count >= {MIN_RANKED_MATCH_COUNT}"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    division: Mapped[Division] = mapped_column(primary_key=True)
    value: Mapped[int]
    match_count: Mapped[int]
    updated_at: Mapped[datetime]


class RecordedResult(Base):
    """A final match, in the order in which it first became final. An unrated one has empty sides."""

    __tablename__ = "recorded_results"
    __table_args__ = (Index(None, "division", "sequence"),)

    match_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    division: Mapped[Division]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    winner_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    loser_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    played_at: Mapped[datetime]


class RatingHistory(Base):
    """One player's rating change in one match. `sequence` is that of the RecordedResult."""

    __tablename__ = "rating_history"
    __table_args__ = (Index(None, "user_id", "division", "sequence"),)

    division: Mapped[Division] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    match_id: Mapped[UUID] = mapped_column(index=True)
    rating_before: Mapped[int]
    rating_after: Mapped[int]
    match_count_before: Mapped[int]
    played_at: Mapped[datetime]
