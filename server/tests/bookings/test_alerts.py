from datetime import timedelta

import pytest

from tests.factories.bookings import create_hold, get_local_time, list_slots
from tests.support import get_error


@pytest.fixture
async def holder(sign_in):
    return await sign_in()


@pytest.fixture
async def booking(holder, court):
    return await create_hold(holder, court, get_local_time(18))


async def update_alert(client, court, *, is_enabled=True):
    body = {"startAt": get_local_time(18).isoformat(), "isEnabled": is_enabled}
    return await client.put(f"/api/courts/{court.id}/slot-alert", json=body)


async def list_push_categories(client):
    return [push["category"] for push in await client.get_json("/dev/pushes", user_id=str(client.user.id))]


async def test_cancellation_pushes_the_alert(player, holder, court, booking):
    await update_alert(player, court)
    await holder.post_json(f"/api/bookings/{booking['id']}/cancel")
    assert await list_push_categories(player) == ["court_availability"]


async def test_acceptance_12_muted_court_availability_sends_no_push(player, holder, court, booking):
    await player.put_json(
        "/api/notifications/toggles", {"category": "court_availability", "isEnabled": False}
    )
    await update_alert(player, court)
    await holder.post_json(f"/api/bookings/{booking['id']}/cancel")
    inbox = (await player.get_json("/api/notifications"))["items"]
    assert [item["link"] for item in inbox] == [f"courts/{court.id}/slots/2027-03-05"]
    assert await list_push_categories(player) == []


async def test_expired_hold_pushes_the_alert_once(player, court, booking, clock, run_jobs):
    await update_alert(player, court)
    clock.advance_time(timedelta(minutes=15))
    await run_jobs()
    await run_jobs()
    assert await list_push_categories(player) == ["court_availability"]


async def test_alert_stays_when_another_slot_opens(player, holder, court, booking):
    other_booking = await create_hold(holder, court, get_local_time(19))
    await update_alert(player, court)
    await holder.post_json(f"/api/bookings/{other_booking['id']}/cancel")
    alert_starts = [slot["startAt"] for slot in await list_slots(player, court) if slot["hasAlert"]]
    assert alert_starts == [booking["startAt"]]


async def test_disabled_alert_sends_nothing(player, holder, court, booking):
    await update_alert(player, court)
    await update_alert(player, court, is_enabled=False)
    await holder.post_json(f"/api/bookings/{booking['id']}/cancel")
    assert await list_push_categories(player) == []


async def test_alert_for_a_free_slot_is_refused(player, court):
    assert get_error(await update_alert(player, court)) == (409, "slot_already_free")


async def test_booking_emits_availability_to_the_court_room(player, holder, court, connect_socket):
    socket = await connect_socket(player)
    await socket.call("room:join", {"kind": "court", "id": str(court.id)})
    await create_hold(holder, court)
    assert await socket.receive_event("court:availability") == {"courtId": str(court.id)}
