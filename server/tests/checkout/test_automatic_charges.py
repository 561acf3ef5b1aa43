import pytest

from tests.factories.events import create_event
from tests.factories.payments import (
    ON_SESSION_CARD_NUMBER,
    VALID_CARD_NUMBER,
    assert_reconciled,
    save_card,
)
from tests.factories.registrations import register_client


@pytest.fixture
def queue_automatic_charge(runtime, organizer, player, sign_in):
    """Promote the player from the waitlist, and return the checkout path and the saved card."""

    async def promote_player(card_number):
        event = await create_event(runtime, organizer.user, fee_cents=4000, capacity=1)
        other_player = await sign_in()
        other_hold = await register_client(other_player, event)
        card = await save_card(player, card_number)
        registration = await register_client(player, event, allowsAutoCharge=True)
        await other_player.post_json(f"/api/registrations/{other_hold['id']}/cancellation", {})
        return f"/api/checkout/event/{registration['id']}", card

    return promote_player


async def test_timed_out_automatic_charge_is_charged_once(
    runtime, player, processor, queue_automatic_charge, run_jobs, run_retries
):
    path, _ = await queue_automatic_charge(VALID_CARD_NUMBER)
    processor.inject_failure("confirm_intent", after_effect=True)

    await run_jobs()
    await run_retries()

    assert (await player.get_json(path))["status"] == "confirmed"
    await assert_reconciled(runtime, 4000)


async def test_card_that_fails_off_session_pays_at_checkout(
    runtime, player, queue_automatic_charge, run_jobs
):
    path, card = await queue_automatic_charge(ON_SESSION_CARD_NUMBER)
    await run_jobs()
    await assert_reconciled(runtime, 0)

    await player.post_json(f"{path}/payment", {"savedCardId": card["id"]})

    await assert_reconciled(runtime, 4000)


async def test_checkout_during_queued_automatic_charge_charges_once(
    runtime, player, queue_automatic_charge, run_retries
):
    path, card = await queue_automatic_charge(VALID_CARD_NUMBER)

    await player.post_json(f"{path}/payment", {"savedCardId": card["id"]})
    await run_retries()

    await assert_reconciled(runtime, 4000)
