from datetime import timedelta

import pytest

from cutshot.events.service import lock_event
from cutshot.registrations.cancellation import cancel_event_registrations
from tests.factories.registrations import register_client
from tests.registrations.support import (
    FEE_CENTS,
    cancel_entry,
    get_status,
    get_viewer,
    list_notification_titles,
    post_action,
    register_and_pay,
)
from tests.support import get_error

LATE_NOTICE = timedelta(hours=47, minutes=59)


@pytest.mark.parametrize(
    ("notice", "refund_cents", "status"),
    [(timedelta(hours=48), FEE_CENTS, "refunded"), (LATE_NOTICE, 0, "cancelled")],
)
async def test_cancellation_refunds_the_stated_amount(
    paid_event, player, clock, processor, notice, refund_cents, status
):
    registration = await register_and_pay(player, paid_event)
    clock.set_time(paid_event.start_at - notice)
    assert (await get_viewer(player, paid_event))["refundCents"] == refund_cents

    cancelled = await cancel_entry(player, registration, expectedRefundCents=refund_cents)

    assert cancelled["status"] == status
    assert await processor.get_balance_cents() == FEE_CENTS - refund_cents


async def test_cancellation_is_refused_when_stated_refund_has_lapsed(paid_event, player, clock):
    registration = await register_and_pay(player, paid_event)
    clock.set_time(paid_event.start_at - LATE_NOTICE)

    response = await post_action(player, registration, "cancellation", expectedRefundCents=FEE_CENTS)

    assert get_error(response) == (409, "refund_amount_changed")


@pytest.mark.parametrize(("change_delay_hours", "status"), [(1, "refunded"), (-1, "cancelled")])
async def test_rescheduling_extends_refund_of_earlier_registrations_only(
    make_event, player, clock, change_delay_hours, status
):
    rescheduled_at = clock.get_time() + timedelta(hours=change_delay_hours)
    event = await make_event(fee_cents=FEE_CENTS, rescheduled_at=rescheduled_at)
    registration = await register_and_pay(player, event)
    clock.set_time(event.start_at - timedelta(hours=1))

    assert (await cancel_entry(player, registration))["status"] == status


async def test_repeated_cancellation_is_refused(paid_event, player):
    registration = await register_and_pay(player, paid_event)
    await cancel_entry(player, registration)

    response = await post_action(player, registration, "cancellation")

    assert get_error(response) == (409, "registration_state_changed")


async def test_other_player_cannot_cancel(paid_event, player, second_player):
    response = await post_action(second_player, await register_client(player, paid_event), "cancellation")

    assert get_error(response) == (403, "not_registration_manager")


async def test_cancelling_drawn_registration_forfeits_its_match(make_event, organizer, player, second_player):
    event = await make_event()
    registration = await register_client(player, event)
    await register_client(second_player, event)
    await organizer.put_json(f"/api/events/{event.id}/draw", {})

    await cancel_entry(player, registration)

    draw = await organizer.get_json(f"/api/events/{event.id}/draw")
    assert [match["outcome"] for match in draw["matches"]] == ["forfeit"]


@pytest.mark.parametrize("action", ["cancellation", "withdrawal"])
async def test_organizer_is_notified_when_a_drawn_entry_leaves(
    make_event, organizer, player, second_player, action
):
    event = await make_event()
    await register_client(player, event)
    registration = await register_client(second_player, event)
    await organizer.put_json(f"/api/events/{event.id}/draw", {})

    await post_action(second_player, registration, action)

    assert await list_notification_titles(organizer) == ["Theo Lane pulled out"]


async def test_event_cancellation_also_refunds_late_cancellations(
    runtime, paid_event, player, second_player, clock, processor, run_jobs
):
    first = await register_and_pay(player, paid_event)
    clock.set_time(paid_event.start_at - LATE_NOTICE)
    await cancel_entry(player, first)
    second = await register_and_pay(second_player, paid_event)

    async with runtime.open_context() as context:
        await cancel_event_registrations(context, await lock_event(context, paid_event.id))
    await run_jobs()

    assert [await get_status(runtime, row) for row in (first, second)] == ["refunded", "refunded"]
    assert await processor.get_balance_cents() == 0
