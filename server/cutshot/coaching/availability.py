"""A coach's weekly windows and blocked dates, and the session start times that they give."""

from collections.abc import Iterator, Sequence
from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from typing import Annotated, Self
from zoneinfo import ZoneInfo

from pydantic import Field, field_validator, model_validator

from cutshot.core.schemas import ApiModel
from cutshot.courts.hours import Period

SLOT_STEP_MINUTES = 30
BOOKING_DAY_COUNT = 30
# Longer than a payment hold, so that no hold outlasts its session's start.
MINIMUM_NOTICE = timedelta(hours=1)

MinuteOfDay = Annotated[int, Field(ge=0, le=24 * 60, multiple_of=SLOT_STEP_MINUTES)]


class WeeklyWindow(ApiModel):
    """A wall-clock range in the coach's time zone. Weekday 0 is Monday."""

    weekday: int = Field(ge=0, le=6)
    start_minute: MinuteOfDay
    end_minute: MinuteOfDay

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.end_minute <= self.start_minute:
            raise ValueError(f"end_minute={self.end_minute} is not after start_minute={self.start_minute}")
        return self


class CoachAvailability(ApiModel):
    windows: list[WeeklyWindow] = Field(max_length=28)
    blocked_dates: list[date] = Field(max_length=366)

    @field_validator("windows")
    @classmethod
    def sort_windows(cls, windows: list[WeeklyWindow]) -> list[WeeklyWindow]:
        windows = sorted(windows, key=lambda window: (window.weekday, window.start_minute))
        for first, second in pairwise(windows):
            if first.weekday == second.weekday and second.start_minute < first.end_minute:
                raise ValueError(f"two windows of weekday={first.weekday} overlap")
        return windows

    @field_validator("blocked_dates")
    @classmethod
    def sort_blocked_dates(cls, blocked_dates: list[date]) -> list[date]:
        return sorted(set(blocked_dates))


def list_booking_dates(now: datetime, time_zone: str) -> list[date]:
    today = now.astimezone(ZoneInfo(time_zone)).date()
    return [today + timedelta(days=offset) for offset in range(BOOKING_DAY_COUNT + 1)]


def list_open_periods(availability: CoachAvailability, day: date, time_zone: str) -> list[Period]:
    """Return the windows of `day` in UTC, with adjacent ones merged."""
    if day in availability.blocked_dates:
        return []
    midnight = datetime.combine(day, time(), ZoneInfo(time_zone))
    periods: list[Period] = []
    for window in availability.windows:
        if window.weekday != day.weekday():
            continue
        # Adding to a zoned datetime is wall-clock arithmetic, so daylight saving does not move a window.
        start_at = (midnight + timedelta(minutes=window.start_minute)).astimezone(UTC)
        end_at = (midnight + timedelta(minutes=window.end_minute)).astimezone(UTC)
        if periods and periods[-1].end >= start_at:
            start_at = periods.pop().start
        periods.append(Period(start_at, end_at))
    return periods


def iterate_slots(
    availability: CoachAvailability, day: date, time_zone: str, duration: timedelta, now: datetime
) -> Iterator[Period]:
    for period in list_open_periods(availability, day, time_zone):
        start_at = period.start
        while start_at + duration <= period.end:
            if start_at >= now + MINIMUM_NOTICE:
                yield Period(start_at, start_at + duration)
            start_at += timedelta(minutes=SLOT_STEP_MINUTES)


def is_slot_free(slot: Period, busy_periods: Sequence[Period]) -> bool:
    return not any(slot.overlaps(busy_period) for busy_period in busy_periods)
