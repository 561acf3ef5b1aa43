from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from cutshot.context import Runtime
from dev.fakes.clock import AdjustableClock

TIME_ZONE = ZoneInfo("America/New_York")


@dataclass
class DemoState:
    """What the demo steps share. A step moves `clock` to write in the past; it is reset after each step."""

    runtime: Runtime
    clock: AdjustableClock
    now: datetime
    random: Random = field(default_factory=lambda: Random(7))
    # Test logins by username, and generated players with no other role.
    login_ids: dict[str, UUID] = field(default_factory=dict)
    player_ids: list[UUID] = field(default_factory=list)
    # Fictional courts and events by name.
    court_ids: dict[str, UUID] = field(default_factory=dict)
    event_ids: dict[str, UUID] = field(default_factory=dict)

    def get_local_time(self, day_offset: int, hour: int, minute: int = 0) -> datetime:
        day = self.now.astimezone(TIME_ZONE).date() + timedelta(days=day_offset)
        return datetime.combine(day, time(hour, minute), TIME_ZONE)
