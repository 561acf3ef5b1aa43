import asyncio
from dataclasses import replace
from datetime import timedelta

from sqlalchemy import select

from cutshot.payments.models import Payment
from cutshot.registrations.models import Registration
from tests.factories.payments import (
    DECLINED_CARD_NUMBER,
    assert_reconciled,
    list_payment_statuses,
    pay_for_purchase,
    save_card,
    tokenize_card,
)
from tests.support import fetch_all, get_error


async def list_registration_statuses(runtime):
    return await fetch_all(runtime, select(Registration.status))


async def test_checkout_states_amount_and_deadlines(get_checkout):
    checkout = await get_checkout()

    assert (checkout["status"], checkout["amountCents"]) == ("owed", 4000)
    assert checkout["paymentDueAt"] == "2027-03-01T15:15:00Z"
    assert checkout["refundDeadline"] == "2027-03-06T15:00:00Z"


async def test_checkout_has_no_refund_deadline_within_48_hours(player, hold_id, clock, get_checkout):
    await pay_for_purchase(player, "event", hold_id)
    clock.advance_time(timedelta(days=6))

    assert (await get_checkout())["refundDeadline"] is None


async def test_payment_confirms_purchase(runtime, player, hold_id):
    receipt = (await pay_for_purchase(player, "event", hold_id)).json()

    assert (receipt["status"], receipt["title"], receipt["cardLastDigits"]) == ("paid", "Spring Open", "4242")
    assert await list_registration_statuses(runtime) == ["confirmed"]
    await assert_reconciled(runtime, 4000)


async def test_acceptance_11_declined_card_keeps_registration_pending(runtime, player, hold_id):
    response = await pay_for_purchase(player, "event", hold_id, DECLINED_CARD_NUMBER)

    assert get_error(response) == (402, "card_declined")
    assert response.json()["details"] == {"reason": "card_declined", "lastDigits": "0002"}
    assert await list_registration_statuses(runtime) == ["pending_payment"]


async def test_acceptance_11_hold_is_released_after_15_minutes(player, event, hold_id, clock, run_jobs):
    await pay_for_purchase(player, "event", hold_id, DECLINED_CARD_NUMBER)

    clock.advance_time(timedelta(minutes=15))
    await run_jobs()

    assert (await player.get_json(f"/api/events/{event.id}"))["remainingCapacity"] == event.capacity


async def test_expired_hold_cancels_its_intent(runtime, player, processor, hold_id, clock, run_jobs):
    await pay_for_purchase(player, "event", hold_id, DECLINED_CARD_NUMBER)

    clock.advance_time(timedelta(minutes=15))
    await run_jobs()

    [intent_ref] = await fetch_all(runtime, select(Payment.processor_ref))
    assert (await processor.retrieve_intent(intent_ref)).status == "cancelled"


async def test_another_card_succeeds_after_decline(runtime, player, hold_id):
    await pay_for_purchase(player, "event", hold_id, DECLINED_CARD_NUMBER)

    await pay_for_purchase(player, "event", hold_id)

    assert await list_payment_statuses(runtime) == ["succeeded"]
    await assert_reconciled(runtime, 4000)


async def test_20_simultaneous_confirmations_give_one_charge(runtime, player, processor, hold_id):
    bodies = [{"paymentMethodId": await tokenize_card(player)} for _ in range(20)]

    responses = await asyncio.gather(
        *(player.post(f"/api/checkout/event/{hold_id}/payment", json=body) for body in bodies)
    )

    assert [response.status_code for response in responses] == [200] * 20
    assert await processor.count_charges() == 1
    await assert_reconciled(runtime, 4000)


async def test_overdue_hold_is_not_charged(player, processor, hold_id, clock):
    clock.advance_time(timedelta(minutes=16))

    response = await pay_for_purchase(player, "event", hold_id)

    assert get_error(response) == (409, "purchase_not_owed")
    assert await processor.count_charges() == 0


async def test_saved_card_pays(player, hold_id):
    card = await save_card(player, "5555555555554444")

    receipt = await player.post_json(f"/api/checkout/event/{hold_id}/payment", {"savedCardId": card["id"]})

    assert (receipt["cardBrand"], receipt["cardLastDigits"]) == ("Mastercard", "4444")


async def test_saved_card_of_other_user_is_rejected(player, organizer, hold_id):
    card = await save_card(organizer)

    response = await player.post(f"/api/checkout/event/{hold_id}/payment", json={"savedCardId": card["id"]})

    assert get_error(response) == (404, "card_not_found")


async def test_only_charged_card_is_saved(player, hold_id):
    await pay_for_purchase(player, "event", hold_id, DECLINED_CARD_NUMBER, savesCard=True)
    await pay_for_purchase(player, "event", hold_id, savesCard=True)

    assert [card["lastDigits"] for card in await player.get_json("/api/cards")] == ["4242"]


async def test_purchase_of_other_user_is_not_found(organizer, hold_id):
    assert get_error(await pay_for_purchase(organizer, "event", hold_id)) == (404, "not_found")


async def test_server_without_processor_refuses_payment(runtime, integrations, player, hold_id):
    runtime.integrations = replace(integrations, payment_processor=None)

    response = await player.post(f"/api/checkout/event/{hold_id}/payment", json={"paymentMethodId": "pm_1"})

    assert get_error(response) == (409, "in_app_payment_unavailable")
