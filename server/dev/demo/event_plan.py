"""The description of one demo event."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from enum import Enum, auto

from cutshot.core.enums import Division, PaymentMode, Surface
from cutshot.events.models import EventCategory, EventType
from cutshot.rules.formats import (
    DrawOptions,
    EventFormat,
    Recurrence,
)
from dev.demo.state import TIME_ZONE, DemoState


class EventPhase(Enum):
    DRAFT = auto()
    UPCOMING = auto()
    LIVE = auto()
    COMPLETED = auto()


@dataclass(frozen=True)
class EventPlan:
    name: str
    phase: EventPhase
    # (days from today, local hour), or the time elapsed since the start.
    start: tuple[int, int] | timedelta
    court_name: str
    division: Division
    capacity: int
    entry_count: int
    type: EventType = EventType.TOURNAMENT
    format: EventFormat | None = EventFormat.SINGLE_ELIMINATION
    draw_options: DrawOptions = field(default_factory=DrawOptions)
    recurrence: Recurrence | None = None
    category: EventCategory = EventCategory.COED
    surface: Surface = Surface.SAND
    team_size: int = 2
    court_count: int = 2
    fee_cents: int = 0
    payment_mode: PaymentMode = PaymentMode.IN_APP
    organizer: str = "omar"
    description: str = ""
    announcement: str = ""
    waitlist_count: int = 0
    includes_maya: bool = False

    def get_start_time(self, state: DemoState) -> datetime:
        if isinstance(self.start, timedelta):
            start_at = (state.now - self.start).astimezone(TIME_ZONE)
            return start_at.replace(minute=start_at.minute // 15 * 15, second=0, microsecond=0)
        return state.get_local_time(*self.start)
