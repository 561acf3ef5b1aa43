from uuid import uuid4

import pytest

from tests.factories.bookings import (
    build_period_body,
    create_hold,
    create_paid_booking,
    get_booking_status,
    get_local_time,
    get_slot_statuses,
    request_booking,
)
from tests.factories.courts import build_court_body, build_hours
from tests.support import get_error

EARLY_CLOSING_HOURS = build_hours("08:00", "17:00")


async def update_court(admin, court, **overrides):
    return await admin.put(f"/api/courts/{court.id}", json=build_court_body(**overrides))


async def create_block(admin, court, **overrides):
    return await admin.post(f"/api/courts/{court.id}/blocks", json=build_period_body() | overrides)


@pytest.mark.parametrize(
    "overrides", [{"hours": EARLY_CLOSING_HOURS}, {"isRetired": True}, {"isReservable": False}]
)
async def test_conflicting_change_lists_the_bookings(admin, player, court, overrides):
    booking = await create_paid_booking(player, court)
    response = await update_court(admin, court, **overrides)
    assert get_error(response) == (409, "booking_conflict")
    assert [conflict["id"] for conflict in response.json()["details"]["bookings"]] == [booking["id"]]


async def test_unconfirmed_change_is_not_saved(admin, player, court):
    await create_paid_booking(player, court)
    await update_court(admin, court, hours=EARLY_CLOSING_HOURS)
    assert (await admin.get_json(f"/api/courts/{court.id}"))["hours"] == build_hours()


async def test_confirmed_change_refunds_only_the_conflicts(admin, player, court):
    late_booking = await create_paid_booking(player, court, get_local_time(18, day=1))
    early_booking = await create_paid_booking(player, court, get_local_time(12, day=1))
    booking_ids = [late_booking["id"], early_booking["id"]]
    await update_court(admin, court, hours=EARLY_CLOSING_HOURS, cancelBookingIds=booking_ids)
    assert await get_booking_status(player, late_booking) == "refunded"
    assert await get_booking_status(player, early_booking) == "confirmed"


async def test_booking_made_after_the_confirmation_asks_again(admin, player, court):
    listed_booking = await create_hold(player, court, get_local_time(18))
    await create_hold(player, court, get_local_time(20))
    response = await update_court(admin, court, isRetired=True, cancelBookingIds=[listed_booking["id"]])
    assert get_error(response) == (409, "booking_conflict")


async def test_new_price_and_slot_length_keep_existing_bookings(admin, player, court):
    booking = await create_paid_booking(player, court)
    assert (await update_court(admin, court, pricePerSlotCents=9000, slotMinutes=90)).status_code == 200
    assert (await player.get_json(f"/api/bookings/{booking['id']}"))["refundableCents"] == 4000


async def test_blocked_time_cannot_be_booked(admin, player, court):
    await create_block(admin, court)
    assert (await get_slot_statuses(player, court))[18] == "blocked"
    assert get_error(await request_booking(player, court)) == (409, "slot_taken")


async def test_block_over_a_booking_asks_first(admin, player, court):
    await create_paid_booking(player, court)
    assert get_error(await create_block(admin, court)) == (409, "booking_conflict")


async def test_confirmed_block_tells_the_player(admin, player, court):
    booking = await create_paid_booking(player, court)
    await create_block(admin, court, cancelBookingIds=[booking["id"]])
    titles = [item["title"] for item in (await player.get_json("/api/notifications"))["items"]]
    assert "Your booking was cancelled" in titles


async def test_deleted_block_frees_its_time(admin, player, court):
    await create_block(admin, court)
    [block] = (await admin.get_json(f"/api/courts/{court.id}/blocks"))["items"]
    await admin.delete(f"/api/courts/{court.id}/blocks/{block['id']}")
    assert (await get_slot_statuses(player, court))[18] == "free"


async def test_admin_refund_ignores_the_48_hour_rule(admin, player, court, integrations):
    booking = await create_paid_booking(player, court, get_local_time(18, day=1))
    await admin.post_json(f"/api/bookings/{booking['id']}/refund")
    assert await integrations.payment_processor.get_balance_cents() == 0


async def test_booking_list_totals_paid_bookings_only(admin, player, court):
    await create_paid_booking(player, court, get_local_time(18), hour_count=2)
    await create_hold(player, court, get_local_time(9))
    page = await admin.get_json(f"/api/courts/{court.id}/bookings")
    assert [item["status"] for item in page["items"]] == ["pending", "confirmed"]
    assert page["collectedCents"] == 8000


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/api/courts"),
        ("GET", "/api/courts/retired"),
        ("PUT", "/api/courts/{id}"),
        ("POST", "/api/courts/{id}/photos"),
        ("DELETE", "/api/courts/{id}/photos"),
        ("GET", "/api/courts/{id}/bookings"),
        ("GET", "/api/courts/{id}/blocks"),
        ("POST", "/api/courts/{id}/blocks"),
        ("DELETE", "/api/courts/{id}/blocks/{id}"),
        ("POST", "/api/bookings/{id}/refund"),
    ],
)
async def test_admin_route_refuses_a_player(player, method, path):
    assert get_error(await player.request(method, path.format(id=uuid4()))) == (403, "role_required")
