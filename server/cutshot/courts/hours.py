"""Weekly opening hours, and the UTC periods that they give on a date."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from typing import Annotated, NamedTuple, Self
from zoneinfo import ZoneInfo

from pydantic import Field, model_validator

from cutshot.core.schemas import ApiModel

WEEKDAYS = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")
ONE_DAY = timedelta(days=1)
UPCOMING_PERIOD_COUNT = 3

ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
DailyHours = Annotated[list[ClockTime], Field(min_length=2, max_length=2)]


class Period(NamedTuple):
    start: datetime
    end: datetime

    def overlaps(self, other: "Period") -> bool:
        return self.start < other.end and other.start < self.end

    def contains(self, other: "Period") -> bool:
        return self.start <= other.start and other.end <= self.end


class WeeklyHours(ApiModel):
    """[open, close] per weekday, or null when closed. A close at or before open is on the next day."""

    mon: DailyHours | None = None
    tue: DailyHours | None = None
    wed: DailyHours | None = None
    thu: DailyHours | None = None
    fri: DailyHours | None = None
    sat: DailyHours | None = None
    sun: DailyHours | None = None

    def get_daily_hours(self, weekday_index: int) -> list[str] | None:
        daily_hours: list[str] | None = getattr(self, WEEKDAYS[weekday_index % len(WEEKDAYS)])
        return daily_hours

    @model_validator(mode="after")
    def check_days_do_not_overlap(self) -> Self:
        for index, weekday in enumerate(WEEKDAYS):
            hours, next_hours = self.get_daily_hours(index), self.get_daily_hours(index + 1)
            if hours and next_hours and next_hours[0] < hours[1] <= hours[0]:
                raise ValueError(f"{weekday} closes at {hours[1]}, after the next day opens")
        return self


def get_local_date(timestamp: datetime, time_zone: str) -> date:
    return timestamp.astimezone(ZoneInfo(time_zone)).date()


def convert_to_utc(local_date: date, clock_time: str, time_zone: str) -> datetime:
    return datetime.combine(local_date, time.fromisoformat(clock_time), ZoneInfo(time_zone)).astimezone(UTC)


def iterate_daily_periods(
    hours: WeeklyHours, time_zone: str, first_date: date, last_date: date
) -> Iterator[Period]:
    """Yield the period that opens on each local date from `first_date` to `last_date`."""
    for day_offset in range((last_date - first_date).days + 1):
        open_date = first_date + day_offset * ONE_DAY
        if daily_hours := hours.get_daily_hours(open_date.weekday()):
            open_time, close_time = daily_hours
            close_date = open_date if close_time > open_time else open_date + ONE_DAY
            yield Period(
                convert_to_utc(open_date, open_time, time_zone),
                convert_to_utc(close_date, close_time, time_zone),
            )


def list_open_periods(hours: WeeklyHours, time_zone: str, start: datetime, end: datetime) -> list[Period]:
    """Return the periods that overlap `start` to `end`, with adjacent ones merged."""
    first_date, last_date = get_local_date(start, time_zone) - ONE_DAY, get_local_date(end, time_zone)
    periods: list[Period] = []
    for period in iterate_daily_periods(hours, time_zone, first_date, last_date):
        if periods and periods[-1].end == period.start:
            periods[-1] = Period(periods[-1].start, period.end)
        else:
            periods.append(period)
    return [period for period in periods if period.overlaps(Period(start, end))]


def list_upcoming_periods(hours: WeeklyHours, time_zone: str, now: datetime) -> list[Period]:
    return list_open_periods(hours, time_zone, now, now + len(WEEKDAYS) * ONE_DAY)[:UPCOMING_PERIOD_COUNT]
