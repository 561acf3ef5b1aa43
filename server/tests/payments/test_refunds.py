from datetime import timedelta
from uuid import uuid4

import pytest

from cutshot.payments import service
from cutshot.payments.models import PaymentKind
from tests.factories.payments import create_payment


@pytest.fixture
async def payment(runtime, player):
    return await create_payment(runtime, player.user, PaymentKind.EVENT, uuid4(), 4000)


async def request_refund(runtime, payment):
    async with runtime.open_context() as context:
        refunds = await service.request_refunds(context, payment.kind, [payment.purchase_id])
    await runtime.wait_for_background_tasks()
    return refunds


async def list_receipt_statuses(client):
    return [receipt["status"] for receipt in (await client.get_json("/api/payments"))["items"]]


async def test_refund_is_sent_after_commit(runtime, player, processor, payment):
    assert await request_refund(runtime, payment) == {payment.purchase_id: 4000}

    assert await list_receipt_statuses(player) == ["refunded"]
    assert await processor.get_balance_cents() == 0


async def test_second_refund_request_refunds_nothing(runtime, processor, payment):
    await request_refund(runtime, payment)

    assert await request_refund(runtime, payment) == {}
    assert await processor.get_balance_cents() == 0


async def test_refund_stays_pending_while_processor_is_down(runtime, player, processor, payment):
    processor.is_available = False

    await request_refund(runtime, payment)

    assert await list_receipt_statuses(player) == ["refund_pending"]


@pytest.mark.parametrize("after_effect", [False, True])
async def test_job_retries_failed_refund_once(
    runtime, player, processor, clock, run_jobs, payment, after_effect
):
    processor.inject_failure("refund_payment", after_effect=after_effect)
    await request_refund(runtime, payment)

    clock.advance_time(timedelta(minutes=1))
    await run_jobs()

    assert await list_receipt_statuses(player) == ["refunded"]
    assert await processor.get_balance_cents() == 0


async def test_refund_emails_payer(runtime, integrations, run_jobs, payment):
    await request_refund(runtime, payment)
    await run_jobs()

    assert [email.subject for email in integrations.mailer.emails] == ["$40.00 refunded"]


async def test_release_keeps_succeeded_payment(runtime, player, run_jobs, payment):
    async with runtime.open_context() as context:
        await service.release_purchases(context, payment.kind, [payment.purchase_id])
    await run_jobs()

    assert await list_receipt_statuses(player) == ["paid"]


@pytest.mark.parametrize(
    ("notice", "expected"), [(timedelta(hours=48), True), (timedelta(hours=48, seconds=-1), False)]
)
def test_refund_is_due_until_48_hours_before_start(clock, notice, expected):
    assert service.is_refund_due(clock.get_time(), clock.get_time() + notice) is expected


async def test_history_omits_payments_of_other_users(sign_in, payment):
    assert await list_receipt_statuses(await sign_in()) == []
