from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from tests.factories.payments import pay_for_purchase

NEW_YORK = ZoneInfo("America/New_York")


def get_local_time(hour, minute=0, day=5, month=3):
    """A time in New York in 2027. The default date is a Friday, four days after the test clock's start."""
    return datetime(2027, month, day, hour, minute, tzinfo=NEW_YORK)


def parse_local_hour(timestamp):
    return datetime.fromisoformat(timestamp).astimezone(NEW_YORK).hour


def build_period_body(start_at=None, hour_count=1):
    start_at = start_at or get_local_time(18)
    return {"startAt": start_at.isoformat(), "endAt": (start_at + timedelta(hours=hour_count)).isoformat()}


async def request_booking(client, court, start_at=None, hour_count=1):
    body = {"courtId": str(court.id), **build_period_body(start_at, hour_count)}
    return await client.post("/api/bookings", json=body)


async def create_hold(client, court, start_at=None, hour_count=1):
    response = await request_booking(client, court, start_at, hour_count)
    assert response.status_code == 201, response.text
    return response.json()


async def create_paid_booking(client, court, start_at=None, hour_count=1):
    booking = await create_hold(client, court, start_at, hour_count)
    response = await pay_for_purchase(client, "court", booking["id"])
    assert response.status_code == 200, response.text
    return booking


async def get_booking_status(client, booking):
    return (await client.get_json(f"/api/bookings/{booking['id']}"))["status"]


async def list_slots(client, court, date="2027-03-05"):
    return await client.get_json(f"/api/courts/{court.id}/slots", date=date)


async def get_slot_statuses(client, court, date="2027-03-05"):
    """Return {local hour: status}."""
    slots = await list_slots(client, court, date)
    return {parse_local_hour(slot["startAt"]): slot["status"] for slot in slots}
