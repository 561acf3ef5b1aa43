from datetime import datetime, timedelta

from tests.factories.payments import ON_SESSION_CARD_NUMBER, pay_for_purchase, save_card
from tests.factories.registrations import register_client
from tests.registrations.support import (
    FEE_CENTS,
    cancel_entry,
    get_own_registration,
    get_status,
    list_notification_titles,
    register_and_pay,
)


async def get_offer_deadline(client, event):
    return datetime.fromisoformat((await get_own_registration(client, event))["paymentDueAt"])


async def test_acceptance_6_cancellation_promotes_and_notifies_third_player(
    runtime, make_event, player, second_player, third_player, integrations
):
    event = await make_event(capacity=2)
    first = await register_client(player, event)
    await register_client(second_player, event)
    third = await register_client(third_player, event)
    assert (third["status"], third["waitlistPosition"]) == ("waitlisted", 1)

    await cancel_entry(player, first)

    assert await get_status(runtime, third) == "confirmed"
    pushes = [push for push in integrations.push_service.pushes if push.user_id == third_player.user.id]
    assert [push.payload["title"] for push in pushes] == ["You’re off the waitlist"]


async def test_acceptance_6_paid_event_offers_spot_to_third_player(
    runtime, make_event, player, second_player, third_player
):
    event = await make_event(capacity=2, fee_cents=FEE_CENTS)
    first = await register_and_pay(player, event)
    await register_and_pay(second_player, event)
    third = await register_client(third_player, event)
    assert third["status"] == "waitlisted"

    await cancel_entry(player, first)
    assert await list_notification_titles(third_player) == ["A spot opened up"]

    await pay_for_purchase(third_player, "event", third["id"])
    assert await get_status(runtime, third) == "confirmed"


async def test_offer_lasts_24_hours(paid_event, player, second_player, clock):
    hold = await register_client(player, paid_event)
    await register_client(second_player, paid_event)

    await cancel_entry(player, hold)

    assert await get_offer_deadline(second_player, paid_event) == clock.get_time() + timedelta(hours=24)


async def test_expired_offer_goes_to_next_registration(
    runtime, paid_event, player, second_player, third_player, clock, run_jobs
):
    hold = await register_client(player, paid_event)
    second = await register_client(second_player, paid_event)
    third = await register_client(third_player, paid_event)
    await cancel_entry(player, hold)

    clock.advance_time(timedelta(hours=24))
    await run_jobs()

    assert [await get_status(runtime, row) for row in (second, third)] == ["cancelled", "pending_payment"]


async def test_offer_expires_at_start_and_none_is_made_after_it(runtime, make_event, sign_in, clock):
    event = await make_event(capacity=2, fee_cents=FEE_CENTS)
    players = [await sign_in() for _ in range(4)]
    confirmed = [await register_and_pay(player, event) for player in players[:2]]
    waitlisted = [await register_client(player, event) for player in players[2:]]

    clock.set_time(event.start_at - timedelta(hours=1))
    await cancel_entry(players[0], confirmed[0])
    assert await get_offer_deadline(players[2], event) == event.start_at

    clock.set_time(event.start_at + timedelta(minutes=15))
    await cancel_entry(players[1], confirmed[1])
    assert [await get_status(runtime, row) for row in waitlisted] == ["cancelled", "waitlisted"]


async def test_position_falls_when_earlier_registration_leaves(
    paid_event, player, second_player, third_player
):
    await register_client(player, paid_event)
    second = await register_client(second_player, paid_event)
    await register_client(third_player, paid_event)

    await cancel_entry(second_player, second)

    assert (await get_own_registration(third_player, paid_event))["waitlistPosition"] == 1


async def test_newcomer_does_not_pass_waitlist(paid_event, player, second_player, third_player, clock):
    await register_client(player, paid_event)
    await register_client(second_player, paid_event)
    clock.advance_time(timedelta(minutes=15))

    assert (await register_client(third_player, paid_event))["status"] == "waitlisted"


async def test_promotion_charges_saved_card_with_consent(
    runtime, paid_event, player, second_player, run_jobs, processor
):
    hold = await register_client(player, paid_event)
    await save_card(second_player)
    waitlisted = await register_client(second_player, paid_event, allowsAutoCharge=True)

    await cancel_entry(player, hold)
    await run_jobs()

    assert await get_status(runtime, waitlisted) == "confirmed"
    assert await processor.get_balance_cents() == FEE_CENTS


async def test_promotion_does_not_charge_after_consent_is_revoked(
    paid_event, player, second_player, run_jobs, processor
):
    hold = await register_client(player, paid_event)
    await save_card(second_player)
    waitlisted = await register_client(second_player, paid_event, allowsAutoCharge=True)
    await second_player.put_json(
        f"/api/registrations/{waitlisted['id']}/auto-charge", {"allowsAutoCharge": False}
    )

    await cancel_entry(player, hold)
    await run_jobs()

    assert await processor.count_charges() == 0


async def test_promotion_48_hours_before_start_makes_offer_instead_of_charge(
    runtime, paid_event, player, second_player, clock, run_jobs
):
    first = await register_and_pay(player, paid_event)
    await save_card(second_player)
    waitlisted = await register_client(second_player, paid_event, allowsAutoCharge=True)
    clock.set_time(paid_event.start_at - timedelta(hours=48))

    await cancel_entry(player, first)
    await run_jobs()

    assert await get_status(runtime, waitlisted) == "pending_payment"


async def test_failed_automatic_charge_becomes_offer(runtime, paid_event, player, second_player, run_jobs):
    hold = await register_client(player, paid_event)
    await save_card(second_player, ON_SESSION_CARD_NUMBER)
    waitlisted = await register_client(second_player, paid_event, allowsAutoCharge=True)

    await cancel_entry(player, hold)
    await run_jobs()

    assert await get_status(runtime, waitlisted) == "pending_payment"
    assert await list_notification_titles(second_player) == ["A spot opened up"]


async def test_publishing_draw_returns_holds_to_waitlist_and_ends_promotion(
    runtime, make_event, organizer, player
):
    event = await make_event(capacity=4, fee_cents=FEE_CENTS)
    await organizer.post_json(f"/api/events/{event.id}/guest-registrations", {"names": "Ana\nLuis"})
    hold = await register_client(player, event)

    await organizer.put_json(f"/api/events/{event.id}/draw", {"releasesHolds": True})

    assert await get_status(runtime, hold) == "waitlisted"
