from datetime import UTC
from zoneinfo import ZoneInfo

import pytest

from tests.factories.bookings import (
    create_hold,
    get_local_time,
    get_slot_statuses,
    list_slots,
    parse_local_hour,
    request_booking,
)
from tests.factories.courts import build_hours, create_court
from tests.support import get_error, record_queries


async def test_acceptance_4_slots_are_within_hours_only(player, court):
    assert list(await get_slot_statuses(player, court)) == list(range(8, 22))


async def test_acceptance_4_public_court_refuses_a_booking(player, runtime):
    court = await create_court(runtime, isReservable=False)
    assert get_error(await request_booking(player, court)) == (409, "court_not_bookable")


@pytest.mark.parametrize("missing_field", ["hours", "slotMinutes", "pricePerSlotCents"])
async def test_reservable_court_has_no_slots_until_fully_configured(player, runtime, missing_field):
    court = await create_court(runtime, **{missing_field: None})
    assert await list_slots(player, court) == []


async def test_booked_slot_is_taken_and_the_next_is_free(player, sign_in, court):
    await create_hold(await sign_in(), court, get_local_time(18))
    statuses = await get_slot_statuses(player, court)
    assert (statuses[17], statuses[18], statuses[19]) == ("free", "taken", "free")


async def test_own_slot_names_its_booking(player, court):
    booking = await create_hold(player, court, get_local_time(8))
    slot = (await list_slots(player, court))[0]
    assert (slot["status"], slot["ownBookingId"]) == ("own", booking["id"])


async def test_today_lists_only_slots_that_have_not_started(player, court):
    assert list(await get_slot_statuses(player, court, "2027-03-01")) == list(range(11, 22))


async def test_partial_slot_before_closing_is_not_offered(player, runtime):
    court = await create_court(runtime, hours=build_hours("08:00", "12:00"), slotMinutes=90)
    assert list(await get_slot_statuses(player, court)) == [8, 9]


async def test_slots_past_midnight_belong_to_the_opening_date(player, runtime):
    court = await create_court(runtime, hours=build_hours("22:00", "02:00"))
    assert list(await get_slot_statuses(player, court)) == [22, 23, 0, 1]


async def test_after_midnight_today_lists_the_remaining_slots_of_yesterday(player, runtime, clock):
    court = await create_court(runtime, hours=build_hours("22:00", "02:00"))
    clock.frozen_time = get_local_time(0, 30).astimezone(UTC)
    assert (await list_slots(player, court))[0]["startAt"] == "2027-03-05T06:00:00Z"


async def test_booking_can_cross_midnight(player, runtime):
    court = await create_court(runtime, hours=build_hours("22:00", "02:00"))
    assert (await create_hold(player, court, get_local_time(23), hour_count=2))["amountCents"] == 8000


@pytest.mark.parametrize(
    ("month", "day", "expected_hours"), [(3, 14, [0, 1, 3, 4]), (11, 7, [0, 1, 1, 2, 3, 4])]
)
async def test_daylight_saving_day_has_its_elapsed_hours(sign_in, runtime, clock, month, day, expected_hours):
    court = await create_court(runtime, hours=build_hours("00:00", "05:00"))
    clock.frozen_time = get_local_time(12, day=day - 1, month=month).astimezone(UTC)
    slots = await list_slots(await sign_in(), court, f"2027-{month:02}-{day:02}")
    assert [parse_local_hour(slot["startAt"]) for slot in slots] == expected_hours


async def test_opening_time_keeps_its_local_hour_across_daylight_saving(player, court):
    starts = [(await list_slots(player, court, date))[0]["startAt"] for date in ["2027-03-13", "2027-03-14"]]
    assert starts == ["2027-03-13T13:00:00Z", "2027-03-14T12:00:00Z"]


async def test_booking_accepts_the_utc_offset_of_another_time_zone(player, court):
    booking = await create_hold(player, court, get_local_time(18).astimezone(ZoneInfo("Asia/Kolkata")))
    assert booking["startAt"] == "2027-03-05T23:00:00Z"


@pytest.mark.parametrize(
    ("start_at", "hour_count", "expected_code"),
    [
        (get_local_time(9, day=1), 1, "slot_in_past"),
        (get_local_time(7), 1, "outside_hours"),
        (get_local_time(21), 2, "outside_hours"),
        (get_local_time(18, 30), 1, "off_slot_grid"),
        (get_local_time(18), 1.5, "off_slot_grid"),
        (get_local_time(18, day=1, month=4), 1, "slot_beyond_horizon"),
        (get_local_time(18), 25, "booking_too_long"),
        (get_local_time(18), 0, "invalid_input"),
    ],
)
async def test_invalid_period_is_refused_with_its_cause(player, court, start_at, hour_count, expected_code):
    assert get_error(await request_booking(player, court, start_at, hour_count)) == (422, expected_code)


@pytest.mark.parametrize("date", ["0001-01-01", "2027-04-01", "9999-12-31"])
async def test_date_outside_the_horizon_has_no_slots(player, court, date):
    assert await list_slots(player, court, date) == []


async def test_availability_covers_today_and_30_days_ahead(player, court):
    days = (await player.get_json(f"/api/courts/{court.id}/availability"))["days"]
    assert (days[0]["date"], days[-1]["date"]) == ("2027-03-01", "2027-03-31")


async def test_availability_names_the_next_free_slot(player, court):
    await create_hold(player, court, get_local_time(11, day=1), hour_count=2)
    availability = await player.get_json(f"/api/courts/{court.id}/availability")
    assert availability["nextFreeAt"] == "2027-03-01T18:00:00Z"


async def test_free_today_omits_full_and_closed_courts(player, runtime, court):
    full_court = await create_court(runtime, hours=build_hours("18:00", "19:00"))
    await create_hold(player, full_court, get_local_time(18, day=1))
    await create_court(runtime, hours=build_hours(mon=None))
    assert await player.get_json("/api/courts-free-today") == [str(court.id)]


async def test_free_today_query_count_does_not_grow_with_courts(player, runtime, court):
    with record_queries(runtime) as statements_for_one_court:
        await player.get_json("/api/courts-free-today")
    for _ in range(3):
        await create_court(runtime)
    with record_queries(runtime) as statements_for_four_courts:
        await player.get_json("/api/courts-free-today")
    assert len(statements_for_four_courts) <= len(statements_for_one_court)
