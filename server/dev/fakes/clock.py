from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Follows the system clock, or stays at `frozen_time`, plus an adjustable offset."""

    def __init__(self, frozen_time: datetime | None = None) -> None:
        self.frozen_time = frozen_time
        self.offset = timedelta()

    def get_time(self) -> datetime:
        return (self.frozen_time or datetime.now(UTC)) + self.offset

    def advance_time(self, duration: timedelta) -> None:
        self.offset += duration

    def set_time(self, timestamp: datetime) -> None:
        self.offset += timestamp - self.get_time()
