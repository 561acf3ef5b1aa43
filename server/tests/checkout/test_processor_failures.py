from datetime import timedelta

import pytest

from tests.factories.payments import (
    DECLINED_CARD_NUMBER,
    assert_reconciled,
    create_paid_registration,
    list_payment_statuses,
    pay_for_purchase,
    tokenize_card,
)
from tests.support import get_error


async def test_processor_outage_gives_retryable_error(runtime, player, processor, hold_id):
    path, body = f"/api/checkout/event/{hold_id}/payment", {"paymentMethodId": await tokenize_card(player)}
    processor.is_available = False
    failed_response = await player.post(path, json=body)
    processor.is_available = True

    await player.post_json(path, body)

    assert get_error(failed_response) == (503, "payment_processor_unavailable")
    await assert_reconciled(runtime, 4000)


async def test_retry_with_another_card_after_timeout_charges_once(runtime, player, processor, hold_id):
    processor.inject_failure("confirm_intent", after_effect=True)
    await pay_for_purchase(player, "event", hold_id)

    response = await pay_for_purchase(player, "event", hold_id, "5555555555554444")

    assert response.json()["cardLastDigits"] == "4242"
    await assert_reconciled(runtime, 4000)


async def test_retry_uses_new_card_when_timed_out_attempt_was_declined(player, processor, hold_id):
    processor.inject_failure("confirm_intent", after_effect=True)
    await pay_for_purchase(player, "event", hold_id, DECLINED_CARD_NUMBER)

    response = await pay_for_purchase(player, "event", hold_id)

    assert response.json()["cardLastDigits"] == "4242"


async def test_job_records_charge_whose_response_was_lost(
    runtime, player, processor, hold_id, run_retries, get_checkout
):
    processor.inject_failure("confirm_intent", after_effect=True)
    await pay_for_purchase(player, "event", hold_id)

    await run_retries()

    assert (await get_checkout())["status"] == "confirmed"
    await assert_reconciled(runtime, 4000)


async def test_job_does_not_charge_attempt_that_never_reached_processor(
    runtime, player, processor, hold_id, run_retries, get_checkout
):
    processor.inject_failure("confirm_intent")
    await pay_for_purchase(player, "event", hold_id)

    await run_retries()

    assert (await get_checkout())["status"] == "owed"
    await assert_reconciled(runtime, 0)


async def test_payment_succeeds_after_job_cancelled_earlier_attempt(
    runtime, player, processor, hold_id, run_retries
):
    processor.inject_failure("confirm_intent")
    await pay_for_purchase(player, "event", hold_id)
    await run_retries()

    await pay_for_purchase(player, "event", hold_id)

    assert await list_payment_statuses(runtime) == ["failed", "succeeded"]


async def test_charge_that_outlasts_its_hold_is_refunded(runtime, player, processor, hold_id, clock):
    processor.inject_failure(
        "confirm_intent", after_effect=True, trigger_fault=lambda: clock.advance_time(timedelta(minutes=16))
    )

    response = await pay_for_purchase(player, "event", hold_id)

    assert get_error(response) == (409, "purchase_not_owed")
    assert await list_payment_statuses(runtime) == ["refunded"]
    await assert_reconciled(runtime, 0)


async def test_unrecorded_charge_is_refunded_when_organizer_approves(
    runtime, player, organizer, processor, hold_id, run_jobs
):
    processor.inject_failure("confirm_intent", after_effect=True)
    await pay_for_purchase(player, "event", hold_id)

    await organizer.post_json(f"/api/registrations/{hold_id}/approval", {})
    await run_jobs()

    assert await list_payment_statuses(runtime) == ["refunded"]
    await assert_reconciled(runtime, 0)


@pytest.mark.parametrize("after_effect", [False, True])
async def test_cancelled_event_refunds_everyone_when_processor_fails_partway(
    runtime, organizer, sign_in, processor, event, run_retries, after_effect
):
    for _ in range(4):
        await create_paid_registration(await sign_in(), event)
    processor.inject_failure("refund_payment", skip_count=1, count=2, after_effect=after_effect)

    await organizer.post_json(f"/api/events/{event.id}/cancel")
    statuses_before_retry = await list_payment_statuses(runtime)
    await run_retries()

    assert statuses_before_retry == ["refunded", "refunded", "succeeded", "succeeded"]
    assert await list_payment_statuses(runtime) == ["refunded"] * 4
    await assert_reconciled(runtime, 0)
