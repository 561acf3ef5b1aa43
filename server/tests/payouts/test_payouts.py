import asyncio
from dataclasses import replace
from uuid import uuid4

import pytest

from cutshot.events.models import EventStatus
from cutshot.payments.models import PaymentKind
from cutshot.payments.processing import RETRY_DELAY
from cutshot.payments.service import request_refunds
from cutshot.payouts.amounts import compute_fee_cents
from cutshot.payouts.transfers import send_due_payouts
from cutshot.rules.formats import Recurrence
from tests.factories.events import create_event
from tests.factories.payments import assert_reconciled, complete_onboarding, create_payment
from tests.support import get_error


@pytest.fixture
def collect_payments(runtime, organizer, player, clock):
    """Create an event, later than the previous one, with one payment per amount."""

    async def create_event_with_payments(*amounts, status=EventStatus.COMPLETED, **event_fields):
        clock.advance_time(RETRY_DELAY)
        event = await create_event(runtime, organizer.user, status=status, **event_fields)
        fields = {"payee_id": organizer.user.id, "source_id": event.id}
        return [
            await create_payment(runtime, player.user, PaymentKind.EVENT, uuid4(), amount_cents, **fields)
            for amount_cents in amounts
        ]

    return create_event_with_payments


@pytest.fixture
async def payee(organizer):
    await complete_onboarding(organizer)
    return organizer


async def refund_payment(runtime, payment):
    async with runtime.open_context() as context:
        await request_refunds(context, payment.kind, [payment.purchase_id])
    await runtime.wait_for_background_tasks()


async def list_statements(client, *fields):
    """Return `fields` of each statement, oldest first."""
    statements = (await client.get_json("/api/payouts/statements"))["items"]
    return [tuple(statement[field] for field in fields) for statement in reversed(statements)]


@pytest.mark.parametrize(("total_cents", "expected"), [(96000, 4800), (1010, 51), (1050, 53), (1009, 50)])
def test_fee_is_5_percent_rounded_half_up(total_cents, expected):
    assert compute_fee_cents(total_cents) == expected


async def test_fee_is_rounded_on_total(runtime, payee, collect_payments):
    await collect_payments(1010, 1010)

    await send_due_payouts(runtime)

    assert await list_statements(payee, "status", "feeCents", "netCents") == [("sent", 101, 1919)]
    await assert_reconciled(runtime, 101)


async def test_payout_excludes_refunded_payment(runtime, payee, collect_payments):
    payment, _ = await collect_payments(4000, 6000)
    await refund_payment(runtime, payment)

    await send_due_payouts(runtime)

    fields = ("collectedCents", "refundedCents", "feeCents", "netCents")
    assert await list_statements(payee, *fields) == [(10000, 4000, 300, 5700)]
    await assert_reconciled(runtime, 300)


async def test_payout_waits_for_completion(runtime, payee, collect_payments):
    await collect_payments(4000, status=EventStatus.IN_PROGRESS)

    await send_due_payouts(runtime)

    assert await list_statements(payee, "status") == [("collecting",)]
    await assert_reconciled(runtime, 4000)


async def test_payout_waits_for_onboarding(runtime, organizer, collect_payments):
    await collect_payments(4000)
    await organizer.post_json("/api/payouts/onboarding")

    await send_due_payouts(runtime)

    assert await list_statements(organizer, "status") == [("awaiting_onboarding",)]
    await assert_reconciled(runtime, 4000)


async def test_concurrent_jobs_send_payout_once(runtime, payee, collect_payments):
    await collect_payments(4000)

    await asyncio.gather(*(send_due_payouts(runtime) for _ in range(4)))

    await assert_reconciled(runtime, 200)


@pytest.mark.parametrize("after_effect", [False, True])
async def test_failed_payout_is_retried_once(
    runtime, payee, processor, clock, collect_payments, after_effect
):
    await collect_payments(4000)
    processor.inject_failure("create_payout", after_effect=after_effect)
    await send_due_payouts(runtime)

    clock.advance_time(RETRY_DELAY)
    await send_due_payouts(runtime)

    await assert_reconciled(runtime, 200)


async def test_later_refund_is_deducted_from_next_payouts(runtime, payee, collect_payments):
    [payment] = await collect_payments(4000)
    await send_due_payouts(runtime)
    await refund_payment(runtime, payment)
    await collect_payments(2000)
    await collect_payments(6000)

    await send_due_payouts(runtime)

    fields = ("lateRefundCents", "deductionCents", "netCents")
    assert await list_statements(payee, *fields) == [(4000, 0, 3800), (0, 1900, 0), (0, 2100, 3600)]
    await assert_reconciled(runtime, 600)


async def test_overview_totals_sent_and_unsent_money(runtime, payee, collect_payments):
    await collect_payments(2000)
    await collect_payments(4000, status=EventStatus.OPEN)
    await collect_payments(6000, status=EventStatus.OPEN)
    await send_due_payouts(runtime)

    overview = await payee.get_json("/api/payouts/overview")

    assert (overview["sentCents"], overview["unsentCents"]) == (1900, 9500)
    assert overview["nextStatement"]["netCents"] == 3800


async def test_next_statement_is_of_event_that_ends_first(payee, collect_payments):
    recurrence = Recurrence(frequency="weekly", week_count=8)
    await collect_payments(4000, status=EventStatus.OPEN, name="League", recurrence=recurrence)
    await collect_payments(4000, status=EventStatus.OPEN, name="Tournament")

    assert (await payee.get_json("/api/payouts/overview"))["nextStatement"]["title"] == "Tournament"


async def test_statements_omit_other_payees(player, collect_payments):
    await collect_payments(4000)

    assert await list_statements(player, "status") == []


async def test_player_cannot_start_onboarding(player):
    assert get_error(await player.post("/api/payouts/onboarding")) == (403, "forbidden")


async def test_server_without_processor_reports_payouts_unavailable(runtime, integrations, organizer):
    runtime.integrations = replace(integrations, payment_processor=None)

    assert (await organizer.get_json("/api/payouts/overview"))["onboardingStatus"] == "unavailable"
