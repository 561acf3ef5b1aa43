from datetime import timedelta

import pytest

from cutshot.core.enums import PaymentMode
from tests.factories.payments import pay_for_purchase
from tests.factories.registrations import register_client
from tests.registrations.support import (
    FEE_CENTS,
    cancel_entry,
    get_own_registration,
    get_status,
    post_action,
    register_and_pay,
    reload_event,
    run_action,
)
from tests.support import get_error


@pytest.mark.parametrize("action", ["approval", "refund", "waitlisting", "release"])
async def test_action_requires_event_organizer(paid_event, player, action):
    response = await post_action(player, await register_client(player, paid_event), action)

    assert get_error(response) == (403, "not_organizer")


async def test_approved_hold_is_confirmed_and_cannot_be_charged(paid_event, organizer, player):
    hold = await register_client(player, paid_event)

    await run_action(organizer, hold, "approval")

    assert (await get_own_registration(player, paid_event))["paymentState"] == "waived"
    assert get_error(await pay_for_purchase(player, "event", hold["id"])) == (409, "purchase_not_owed")


async def test_approval_past_capacity_needs_confirmation(
    runtime, paid_event, organizer, player, second_player
):
    await register_client(player, paid_event)
    waitlisted = await register_client(second_player, paid_event)
    assert get_error(await post_action(organizer, waitlisted, "approval")) == (409, "capacity_exceeded")

    await run_action(organizer, waitlisted, "approval", exceedsCapacity=True)

    assert (await reload_event(runtime, paid_event)).reserved_count == 2


async def test_organizer_refunds_in_full_after_deadline(
    runtime, paid_event, organizer, player, clock, processor
):
    registration = await register_and_pay(player, paid_event)
    clock.set_time(paid_event.start_at - timedelta(hours=1))

    await run_action(organizer, registration, "refund")

    assert await get_status(runtime, registration) == "refunded"
    assert await processor.get_balance_cents() == 0


async def test_organizer_refunds_late_cancellation(runtime, paid_event, organizer, player, clock):
    registration = await register_and_pay(player, paid_event)
    clock.set_time(paid_event.start_at - timedelta(hours=1))
    await cancel_entry(player, registration)

    await run_action(organizer, registration, "refund")

    assert await get_status(runtime, registration) == "refunded"


async def test_withdrawn_offer_goes_to_next_registration(
    runtime, paid_event, organizer, player, second_player, third_player
):
    hold = await register_client(player, paid_event)
    offer = await register_client(second_player, paid_event)
    third = await register_client(third_player, paid_event)
    await cancel_entry(player, hold)

    await run_action(organizer, offer, "refund")

    assert await get_status(runtime, third) == "pending_payment"


async def test_move_to_waitlist_refunds_and_pauses_promotion(
    runtime, paid_event, organizer, player, processor
):
    registration = await register_and_pay(player, paid_event)

    await run_action(organizer, registration, "waitlisting")

    assert await get_status(runtime, registration) == "waitlisted"
    assert await processor.get_balance_cents() == 0


async def test_released_registration_is_promoted_and_pays_again(paid_event, organizer, player, processor):
    registration = await register_and_pay(player, paid_event)
    await run_action(organizer, registration, "waitlisting")

    await run_action(organizer, registration, "release")

    assert (await pay_for_purchase(player, "event", registration["id"])).is_success
    assert await processor.get_balance_cents() == FEE_CENTS


async def test_moved_registration_joins_end_of_waitlist(
    paid_event, organizer, player, second_player, third_player
):
    registration = await register_client(player, paid_event)
    await register_client(second_player, paid_event)
    await register_client(third_player, paid_event)

    await run_action(organizer, registration, "waitlisting")
    await run_action(organizer, registration, "release")

    assert (await get_own_registration(player, paid_event))["waitlistPosition"] == 2


@pytest.mark.parametrize(
    ("update", "field", "expected"),
    [
        ({"isCheckedIn": True}, "isCheckedIn", True),
        ({"isPaidInPerson": True}, "paymentState", "paid_in_person"),
    ],
)
async def test_attendance_update_is_shown_to_player(make_event, organizer, player, update, field, expected):
    event = await make_event(fee_cents=FEE_CENTS, payment_mode=PaymentMode.IN_PERSON)
    registration = await register_client(player, event)

    await organizer.request_json("PATCH", f"/api/registrations/{registration['id']}/attendance", update)

    assert (await get_own_registration(player, event))[field] == expected


async def test_guests_are_listed_in_pasted_order(make_event, organizer):
    event = await make_event()

    await organizer.post_json(
        f"/api/events/{event.id}/guest-registrations", {"names": "1. Zoe\r\n\r\n2. Ana"}
    )

    entries = await organizer.get_json(f"/api/events/{event.id}/entries")
    assert [entry["name"] for entry in entries["items"]] == ["Zoe", "Ana"]


async def test_guest_added_after_draw_is_flagged_as_missing_from_it(make_event, organizer):
    path = f"/api/events/{(await make_event()).id}"
    await organizer.post_json(f"{path}/guest-registrations", {"names": "Zoe\nAna"})
    await organizer.put_json(f"{path}/draw", {})

    await organizer.post_json(f"{path}/guest-registrations", {"names": "Luis"})

    page = await organizer.get_json(f"{path}/registrations")
    assert [item["isMissingFromDraw"] for item in page["items"]] == [False, False, True]


async def test_guests_past_capacity_need_confirmation(paid_event, organizer):
    response = await organizer.post(
        f"/api/events/{paid_event.id}/guest-registrations", json={"names": "Zoe\nAna"}
    )

    assert get_error(response) == (409, "capacity_exceeded")


async def test_event_takes_at_most_256_registrations(make_event, organizer, player):
    event = await make_event()
    await register_client(player, event)
    body = {"names": "\n".join(f"Guest {index}" for index in range(256)), "exceedsCapacity": True}

    response = await organizer.post(f"/api/events/{event.id}/guest-registrations", json=body)

    assert get_error(response) == (422, "registration_limit_reached")
