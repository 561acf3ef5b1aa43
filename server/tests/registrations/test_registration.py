import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from cutshot.core.enums import PaymentMode
from cutshot.events.models import EventStatus, EventType
from cutshot.registrations.models import Registration, RegistrationStatus
from tests.factories.payments import DECLINED_CARD_NUMBER, pay_for_purchase
from tests.factories.registrations import register_client
from tests.registrations.support import (
    FEE_CENTS,
    cancel_entry,
    get_own_registration,
    get_status,
    get_viewer,
    register_and_pay,
    reload_event,
)
from tests.support import fetch_all, get_error


async def post_registration(client, event, **body):
    return await client.post(f"/api/events/{event.id}/registrations", json=body)


async def test_free_registration_is_confirmed(make_event, player):
    registration = await register_client(player, await make_event())

    assert registration["status"] == "confirmed"


async def test_in_person_fee_needs_no_hold_and_shows_as_unpaid(make_event, player):
    event = await make_event(fee_cents=FEE_CENTS, payment_mode=PaymentMode.IN_PERSON)

    registration = await register_client(player, event)

    assert (registration["status"], registration["paymentState"]) == ("confirmed", "unpaid")


async def test_payment_confirms_hold(paid_event, player):
    await register_and_pay(player, paid_event)

    registration = await get_own_registration(player, paid_event)
    assert (registration["status"], registration["paidCents"]) == ("confirmed", FEE_CENTS)


async def test_acceptance_11_declined_card_keeps_hold_for_15_minutes(
    runtime, paid_event, player, clock, run_jobs
):
    registration = await register_client(player, paid_event)

    response = await pay_for_purchase(player, "event", registration["id"], number=DECLINED_CARD_NUMBER)
    assert get_error(response) == (402, "card_declined")

    clock.advance_time(timedelta(minutes=14, seconds=59))
    await run_jobs()
    assert await get_status(runtime, registration) == "pending_payment"

    clock.advance_time(timedelta(seconds=1))
    await run_jobs()
    assert await get_status(runtime, registration) == "cancelled"
    assert (await get_viewer(player, paid_event))["remainingCapacity"] == 1


async def test_registration_takes_spot_of_overdue_hold_before_job_runs(
    paid_event, player, second_player, clock
):
    await register_client(player, paid_event)
    clock.advance_time(timedelta(minutes=15))

    assert (await register_client(second_player, paid_event))["status"] == "pending_payment"


async def test_fourth_hold_is_refused(make_event, player):
    for _ in range(3):
        await register_client(player, await make_event(fee_cents=FEE_CENTS))

    response = await post_registration(player, await make_event(fee_cents=FEE_CENTS))

    assert get_error(response) == (429, "too_many_holds")


async def test_second_registration_of_one_player_is_refused(make_event, player):
    event = await make_event()
    await register_client(player, event)

    assert get_error(await post_registration(player, event)) == (409, "already_registered")


async def test_player_can_register_again_after_cancelling(make_event, player):
    event = await make_event()
    await cancel_entry(player, await register_client(player, event))

    assert (await register_client(player, event))["status"] == "confirmed"


async def test_last_spot_marks_event_full(runtime, paid_event, player):
    await register_client(player, paid_event)

    assert (await reload_event(runtime, paid_event)).status == EventStatus.FULL


async def test_published_draw_closes_registration(make_event, player, clock):
    event = await make_event(draw_published_at=clock.get_time())

    assert get_error(await post_registration(player, event)) == (409, "registration_closed")


async def test_pickup_game_closes_at_its_start(make_event, player, clock):
    event = await make_event(type=EventType.PICKUP, format=None, team_size=6, start_at=clock.get_time())

    assert get_error(await post_registration(player, event)) == (409, "registration_closed")


@pytest.mark.parametrize(("status", "status_code"), [(EventStatus.DRAFT, 404), (EventStatus.CANCELLED, 409)])
async def test_event_that_is_not_open_refuses_registration(make_event, player, status, status_code):
    response = await post_registration(player, await make_event(status=status))

    assert response.status_code == status_code


async def test_50_simultaneous_registrations_give_8_holds_and_an_ordered_waitlist(
    runtime, make_event, sign_in
):
    event = await make_event(capacity=8, fee_cents=FEE_CENTS)
    players = [await sign_in() for _ in range(50)]

    responses = await asyncio.gather(*(register_client(player, event) for player in players))

    positions = {response["id"]: response["waitlistPosition"] for response in responses}
    registrations = await fetch_all(runtime, select(Registration).order_by(Registration.sequence))
    assert [(registration.status, positions[str(registration.id)]) for registration in registrations] == [
        *[(RegistrationStatus.PENDING_PAYMENT, None)] * 8,
        *[(RegistrationStatus.WAITLISTED, position) for position in range(1, 43)],
    ]
