from datetime import timedelta

from cutshot.analytics.models import DailyEventCount
from tests.support import get_error


async def test_counts_add_up_per_day(anonymous, admin, clock):
    await anonymous.post_json("/api/analytics", {"counts": {"event_viewed": 2}})
    await anonymous.post_json("/api/analytics", {"counts": {"event_viewed": 3}})
    clock.advance_time(timedelta(days=1))
    await anonymous.post_json("/api/analytics", {"counts": {"event_viewed": 1}})

    assert await admin.get_json("/api/admin/analytics") == [
        {"day": "2027-03-02", "eventName": "event_viewed", "eventCount": 1},
        {"day": "2027-03-01", "eventName": "event_viewed", "eventCount": 5},
    ]


async def test_unlisted_event_name_is_refused(anonymous):
    response = await anonymous.post("/api/analytics", json={"counts": {"maya@example.com": 1}})

    assert get_error(response) == (422, "invalid_input")


def test_table_has_no_column_for_a_user():
    assert DailyEventCount.__table__.columns.keys() == ["day", "event_name", "event_count"]
