from datetime import UTC, datetime

from cutshot.rules.formats import Recurrence, RecurrenceFrequency
from cutshot.rules.league_dates import generate_league_dates, skip_league_date

TIME_ZONE = "America/New_York"
# Tuesday 2027-03-09 at 19:00, five days before daylight saving time begins.
START_AT = datetime(2027, 3, 10, tzinfo=UTC)


def test_dates_keep_their_local_time_across_daylight_saving():
    dates = generate_league_dates(START_AT, TIME_ZONE, Recurrence(week_count=2))

    assert dates == [START_AT, datetime(2027, 3, 16, 23, tzinfo=UTC)]


def test_biweekly_league_has_week_count_dates_two_weeks_apart():
    recurrence = Recurrence(frequency=RecurrenceFrequency.BIWEEKLY, week_count=2)

    assert generate_league_dates(START_AT, TIME_ZONE, recurrence)[1:] == [
        datetime(2027, 3, 23, 23, tzinfo=UTC)
    ]


def test_skip_league_date_moves_it_and_the_later_dates_by_one_interval():
    recurrence = Recurrence(week_count=3)
    dates = generate_league_dates(START_AT, TIME_ZONE, recurrence)

    assert skip_league_date(dates, 1, START_AT, TIME_ZONE, recurrence) == [
        START_AT,
        datetime(2027, 3, 23, 23, tzinfo=UTC),
        datetime(2027, 3, 30, 23, tzinfo=UTC),
    ]
