import asyncio
import dataclasses
from collections import Counter
from datetime import UTC, timedelta

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from cutshot.bookings.cancellation import remove_user_data
from cutshot.bookings.models import BookingStatus, CourtBooking
from tests.factories.bookings import (
    create_hold,
    create_paid_booking,
    get_booking_status,
    get_local_time,
    get_slot_statuses,
    request_booking,
)
from tests.factories.courts import create_court
from tests.factories.payments import DECLINED_CARD_NUMBER, pay_for_purchase
from tests.support import fetch_all, get_error, insert_rows


async def cancel_booking(client, booking):
    return await client.post(f"/api/bookings/{booking['id']}/cancel")


async def test_acceptance_5_one_of_50_overlapping_requests_gets_the_slot(sign_in, runtime, court):
    clients = [await sign_in() for _ in range(50)]
    # Each period contains 18:00 to 19:00.
    periods = [(get_local_time(18), 1), (get_local_time(17), 2), (get_local_time(18), 3)]
    responses = await asyncio.gather(
        *(request_booking(client, court, *periods[index % 3]) for index, client in enumerate(clients))
    )
    assert Counter(map(get_error, responses)) == {(201, None): 1, (409, "slot_taken"): 49}
    assert len(await fetch_all(runtime, select(CourtBooking))) == 1


async def test_database_rejects_overlapping_active_bookings(player, runtime, court):
    await create_hold(player, court, get_local_time(18))
    overlapping_booking = CourtBooking(
        court_id=court.id,
        user_id=player.user.id,
        start_at=get_local_time(18, 30),
        end_at=get_local_time(19, 30),
        amount_cents=0,
        status=BookingStatus.CONFIRMED,
        created_at=get_local_time(12),
    )
    with pytest.raises(IntegrityError, match="ex_court_bookings_overlap"):
        await insert_rows(runtime, overlapping_booking)


async def test_consecutive_slots_are_charged_together(player, court, integrations):
    await create_paid_booking(player, court, hour_count=3)
    assert await integrations.payment_processor.get_balance_cents() == 12000


async def test_payment_confirms_the_booking(player, court):
    booking = await create_paid_booking(player, court)
    assert await get_booking_status(player, booking) == "confirmed"


async def test_confirmation_names_the_local_time(player, court):
    await create_paid_booking(player, court)
    notifications = (await player.get_json("/api/notifications"))["items"]
    assert "Eastside Fieldhouse, Fri, Mar 5 at 6:00 PM – 7:00 PM." in [item["body"] for item in notifications]


async def test_booking_without_a_price_is_confirmed_at_once(player, runtime):
    court = await create_court(runtime, pricePerSlotCents=0)
    assert (await create_hold(player, court))["status"] == "confirmed"


async def test_priced_court_is_not_bookable_without_a_processor(player, runtime, integrations, court):
    runtime.integrations = dataclasses.replace(integrations, payment_processor=None)
    assert (await player.get_json(f"/api/courts/{court.id}"))["isBookable"] is False
    assert get_error(await request_booking(player, court)) == (409, "in_app_payment_unavailable")


async def test_declined_card_keeps_the_hold(player, court):
    booking = await create_hold(player, court)
    await pay_for_purchase(player, "court", booking["id"], number=DECLINED_CARD_NUMBER)
    assert await get_booking_status(player, booking) == "pending"


async def test_job_cancels_a_hold_after_15_minutes(player, court, clock, run_jobs):
    booking = await create_hold(player, court)
    clock.advance_time(timedelta(minutes=15))
    await run_jobs()
    assert await get_booking_status(player, booking) == "cancelled"


async def test_overdue_hold_can_be_booked_before_the_job_runs(player, sign_in, court, clock):
    await create_hold(await sign_in(), court)
    clock.advance_time(timedelta(minutes=15))
    assert (await request_booking(player, court)).status_code == 201


async def test_fourth_hold_is_refused(player, court):
    for hour in [8, 10, 12]:
        await create_hold(player, court, get_local_time(hour))
    assert get_error(await request_booking(player, court)) == (409, "too_many_court_holds")


@pytest.mark.parametrize(
    ("notice", "expected_status", "expected_balance_cents"),
    [(timedelta(hours=48), "refunded", 0), (timedelta(hours=47, minutes=59), "cancelled", 4000)],
)
async def test_cancellation_refunds_with_48_hours_of_notice(
    player, court, clock, integrations, notice, expected_status, expected_balance_cents
):
    booking = await create_paid_booking(player, court, get_local_time(18))
    clock.frozen_time = get_local_time(18).astimezone(UTC) - notice
    assert (await cancel_booking(player, booking)).json()["status"] == expected_status
    assert await integrations.payment_processor.get_balance_cents() == expected_balance_cents


async def test_repeated_cancellation_refunds_once(player, court, integrations):
    booking = await create_paid_booking(player, court)
    await asyncio.gather(cancel_booking(player, booking), cancel_booking(player, booking))
    assert await integrations.payment_processor.get_balance_cents() == 0


async def test_cancellation_frees_the_slot(player, court):
    await cancel_booking(player, await create_paid_booking(player, court))
    assert (await get_slot_statuses(player, court))[18] == "free"


async def test_started_booking_cannot_be_cancelled(player, court, clock):
    booking = await create_paid_booking(player, court, get_local_time(18))
    clock.frozen_time = get_local_time(18).astimezone(UTC)
    assert get_error(await cancel_booking(player, booking)) == (409, "booking_started")


async def test_another_user_cannot_read_or_cancel_a_booking(player, sign_in, court):
    booking = await create_hold(await sign_in(), court)
    assert (await player.get(f"/api/bookings/{booking['id']}")).status_code == 404
    assert (await cancel_booking(player, booking)).status_code == 404


async def test_remove_user_data_refunds_future_bookings(player, runtime, court):
    booking = await create_paid_booking(player, court)
    async with runtime.open_context() as context:
        await remove_user_data(context, player.user.id)
    assert await get_booking_status(player, booking) == "refunded"
