"""League dates, which keep their local time across daylight saving changes."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from cutshot.rules.formats import Recurrence, RecurrenceFrequency


def _add_intervals(
    start_at: datetime, time_zone: str, recurrence: Recurrence, interval_count: int
) -> datetime:
    weeks_per_interval = 2 if recurrence.frequency is RecurrenceFrequency.BIWEEKLY else 1
    # Arithmetic on an aware datetime keeps its wall-clock time.
    local_start = start_at.astimezone(ZoneInfo(time_zone))
    return (local_start + timedelta(weeks=weeks_per_interval * interval_count)).astimezone(UTC)


def generate_league_dates(start_at: datetime, time_zone: str, recurrence: Recurrence) -> list[datetime]:
    return [_add_intervals(start_at, time_zone, recurrence, index) for index in range(recurrence.week_count)]


def skip_league_date(
    dates: Sequence[datetime], date_index: int, start_at: datetime, time_zone: str, recurrence: Recurrence
) -> list[datetime]:
    """Drop one date and append the next regular date of the series that began at `start_at`."""
    interval_count = 1
    while (added_date := _add_intervals(start_at, time_zone, recurrence, interval_count)) <= max(dates):
        interval_count += 1
    later_dates = sorted([*(date for date in dates if date > dates[date_index]), added_date])
    # Each date from the skipped one onward takes over the date that followed it.
    next_date_by_date = dict(zip([dates[date_index], *later_dates], later_dates, strict=False))
    return [next_date_by_date.get(date, date) for date in dates]
