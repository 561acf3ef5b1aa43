from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import select

from cutshot.integrations.payment_processor import InvalidPaymentMethodError
from cutshot.payments import cards
from cutshot.payments.models import Payment, PaymentKind
from cutshot.payments.processing import RETRY_DELAY
from tests.factories.payments import create_payment, save_card, tokenize_card
from tests.support import fetch_all, get_error

MASTERCARD_NUMBER = "5555555555554444"


async def list_cards(client):
    return [(card["lastDigits"], card["isDefault"]) for card in await client.get_json("/api/cards")]


async def test_first_saved_card_is_default(player):
    await save_card(player)
    await save_card(player, MASTERCARD_NUMBER)

    assert await list_cards(player) == [("4242", True), ("4444", False)]


async def test_saving_same_number_twice_keeps_one_card(player):
    await save_card(player)
    await save_card(player)

    assert await list_cards(player) == [("4242", True)]


async def test_set_default_card_replaces_previous_default(player):
    await save_card(player)
    card = await save_card(player, MASTERCARD_NUMBER)

    await player.put_json(f"/api/cards/{card['id']}/default")

    assert await list_cards(player) == [("4444", True), ("4242", False)]


async def test_removing_default_card_makes_remaining_card_default(player):
    card = await save_card(player)
    await save_card(player, MASTERCARD_NUMBER)

    await player.request_json("DELETE", f"/api/cards/{card['id']}")

    assert await list_cards(player) == [("4444", True)]


async def test_removed_card_is_detached_after_processor_recovers(player, processor, runtime, clock):
    payment_method_id = await tokenize_card(player)
    card = await player.post_json("/api/cards", {"paymentMethodId": payment_method_id})
    await player.request_json("DELETE", f"/api/cards/{card['id']}")
    processor.inject_failure("detach_card")

    await cards.detach_removed_cards(runtime)
    clock.advance_time(RETRY_DELAY)
    await cards.detach_removed_cards(runtime)

    with pytest.raises(InvalidPaymentMethodError):
        await processor.save_card(player.user.id, payment_method_id)


async def test_remove_card_rejects_card_of_other_user(player, sign_in):
    card = await save_card(await sign_in())

    assert get_error(await player.delete(f"/api/cards/{card['id']}")) == (404, "card_not_found")


async def test_save_card_rejects_unknown_payment_method(player):
    response = await player.post("/api/cards", json={"paymentMethodId": "pm_unknown"})

    assert get_error(response) == (422, "invalid_payment_method")


async def test_save_card_rejects_card_past_limit(player):
    for index in range(cards.MAX_SAVED_CARDS):
        await save_card(player, f"424242424242{1000 + index}")

    response = await player.post("/api/cards", json={"paymentMethodId": await tokenize_card(player)})

    assert get_error(response) == (409, "too_many_cards")


async def test_server_without_processor_reports_payment_unavailable(player, runtime, integrations):
    runtime.integrations = replace(integrations, payment_processor=None)

    assert await player.get_json("/api/payments/availability") == {"isAvailable": False}


async def test_remove_user_data_removes_cards_and_anonymizes_payments(player, runtime):
    await save_card(player)
    await create_payment(runtime, player.user, PaymentKind.EVENT, uuid4(), 4000)

    async with runtime.open_context() as context:
        await cards.remove_user_data(context, player.user.id)

    [payment] = await fetch_all(runtime, select(Payment))
    assert await list_cards(player) == []
    assert (payment.user_id, payment.card_last_digits, payment.amount_cents) == (None, None, 4000)
