from datetime import UTC, date, datetime, timedelta

import pytest
from pydantic import ValidationError

from cutshot.coaching.availability import CoachAvailability, WeeklyWindow, iterate_slots

SUNDAY = 6
NOW = datetime(2027, 1, 1, tzinfo=UTC)


def build_availability(*hour_ranges, blocked_dates=()):
    windows = [
        WeeklyWindow(weekday=SUNDAY, start_minute=start * 60, end_minute=end * 60)
        for start, end in hour_ranges
    ]
    return CoachAvailability(windows=windows, blocked_dates=list(blocked_dates))


def list_utc_starts(availability, day, minutes=60, now=NOW):
    slots = iterate_slots(availability, day, "America/New_York", timedelta(minutes=minutes), now)
    return [f"{slot.start:%H:%M}" for slot in slots]


@pytest.mark.parametrize(("day", "expected"), [(date(2027, 3, 7), "15:00"), (date(2027, 3, 14), "14:00")])
def test_window_keeps_local_time_across_daylight_saving(day, expected):
    assert list_utc_starts(build_availability((10, 11)), day) == [expected]


def test_window_over_skipped_hour_is_one_hour_shorter():
    assert list_utc_starts(build_availability((1, 4)), date(2027, 3, 14)) == ["06:00", "06:30", "07:00"]


def test_window_over_repeated_hour_is_one_hour_longer():
    assert list_utc_starts(build_availability((1, 2)), date(2027, 11, 7)) == ["05:00", "05:30", "06:00"]


def test_session_can_span_adjacent_windows():
    availability = build_availability((10, 11), (11, 12))

    assert list_utc_starts(availability, date(2027, 3, 7), minutes=90) == ["15:00", "15:30"]


def test_blocked_date_has_no_slots():
    day = date(2027, 3, 7)

    assert list_utc_starts(build_availability((10, 12), blocked_dates=[day]), day) == []


def test_slots_start_at_least_one_hour_ahead():
    now = datetime(2027, 3, 7, 14, 45, tzinfo=UTC)

    assert list_utc_starts(build_availability((10, 12)), now.date(), now=now) == ["16:00"]


@pytest.mark.parametrize("hour_ranges", [[(10, 12), (11, 13)], [(12, 10)], [(23, 25)]])
def test_invalid_windows_are_rejected(hour_ranges):
    with pytest.raises(ValidationError):
        build_availability(*hour_ranges)
