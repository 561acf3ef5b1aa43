from datetime import date

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from cutshot.core.database import Base


class DailyEventCount(Base):
    """All that analytics stores: no user, device, address or time of day."""

    __tablename__ = "daily_event_counts"

    day: Mapped[date] = mapped_column(primary_key=True)
    event_name: Mapped[str] = mapped_column(primary_key=True)
    event_count: Mapped[int] = mapped_column(BigInteger)
