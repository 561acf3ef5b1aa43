"""A real server process is killed between the processor's effect and our commit."""

import asyncio
import signal
import socket
import sys
from contextlib import suppress
from datetime import timedelta
from pathlib import Path

import httpx
import pytest

from tests.factories.payments import (
    assert_reconciled,
    complete_onboarding,
    create_paid_registration,
    list_payment_statuses,
    tokenize_card,
)
from tests.support import ApiClient

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60


@pytest.fixture
def post_to_crashing_server(database_url, clock):
    async def post_until_crash(client, path, body=None, *, operation, skip_count=0):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
            arguments = [listener.fileno(), database_url, clock.get_time().isoformat(), operation, skip_count]
            process = await asyncio.create_subprocess_exec(
                *[sys.executable, "-m", "tests.checkout.crashing_server", *map(str, arguments)],
                cwd=SERVER_DIRECTORY,
                pass_fds=[listener.fileno()],
            )
        try:
            async with (
                asyncio.timeout(TIMEOUT_SECONDS),
                ApiClient(client.user, client.token, base_url=base_url, timeout=None) as remote_client,
            ):
                with suppress(httpx.TransportError):
                    await remote_client.post(path, json=body)
                assert await process.wait() == -signal.SIGKILL
        finally:
            if process.returncode is None:
                process.kill()

    return post_until_crash


async def test_charge_survives_crash_before_commit(
    runtime, player, processor, hold_id, post_to_crashing_server, run_retries, get_checkout
):
    body = {"paymentMethodId": await tokenize_card(player)}
    await post_to_crashing_server(
        player, f"/api/checkout/event/{hold_id}/payment", body, operation="confirm_intent"
    )
    assert (await list_payment_statuses(runtime), await processor.count_charges()) == (["pending"], 1)

    await run_retries()

    assert (await get_checkout())["status"] == "confirmed"
    await assert_reconciled(runtime, 4000)


async def test_mass_refund_resumes_after_crash(
    runtime, organizer, sign_in, event, post_to_crashing_server, run_retries
):
    for _ in range(3):
        await create_paid_registration(await sign_in(), event)
    await post_to_crashing_server(
        organizer, f"/api/events/{event.id}/cancel", operation="refund_payment", skip_count=1
    )
    assert await list_payment_statuses(runtime) == ["refunded", "succeeded", "succeeded"]

    await run_retries()

    assert await list_payment_statuses(runtime) == ["refunded"] * 3
    await assert_reconciled(runtime, 0)


async def test_payout_is_sent_once_after_crash(
    runtime, organizer, player, processor, event, clock, post_to_crashing_server, run_retries
):
    await create_paid_registration(player, event)
    await complete_onboarding(organizer)
    clock.advance_time(timedelta(days=7, hours=1))
    await organizer.post_json(f"/api/events/{event.id}/complete")
    await post_to_crashing_server(organizer, "/dev/clock", {"seconds": 1}, operation="create_payout")
    assert await processor.get_balance_cents() == 200

    await run_retries()

    await assert_reconciled(runtime, 200)
