"""PostgreSQL crashes and recovers while players pay."""

import asyncio

import pytest

from dev.app import create_dev_app
from dev.database import migrate_database
from tests.factories.events import create_event
from tests.factories.payments import assert_reconciled, tokenize_card
from tests.resilience.processes import run_postgres
from tests.support import wait_until

PLAYER_COUNT = 16
FEE_CENTS = 1000
MAX_ATTEMPT_COUNT = 300


@pytest.fixture
def cluster():
    with run_postgres() as cluster:
        yield cluster


@pytest.fixture
def database_url(cluster):
    migrate_database(cluster.url)
    return cluster.url


@pytest.fixture
def shared_app(settings, integrations):
    return create_dev_app(settings, integrations)


async def test_retried_payments_reconcile_after_database_crash(runtime, cluster, organizer, sign_in):
    event = await create_event(runtime, organizer.user, fee_cents=FEE_CENTS, capacity=PLAYER_COUNT)
    status_codes = []

    async def prepare_payment():
        client = await sign_in()
        hold = await client.post_json(f"/api/events/{event.id}/registrations", {})
        return client, f"/api/checkout/event/{hold['id']}/payment", await tokenize_card(client)

    async def pay_until_answered(client, path, payment_method_id):
        for _ in range(MAX_ATTEMPT_COUNT):
            response = await client.post(path, json={"paymentMethodId": payment_method_id})
            status_codes.append(response.status_code)
            if response.status_code != 503:
                return
            await asyncio.sleep(0.2)

    async def restart_database():
        await wait_until(lambda: 200 in status_codes)
        cluster.crash_server()
        await asyncio.to_thread(cluster.start_server)

    payments = [await prepare_payment() for _ in range(PLAYER_COUNT)]

    await asyncio.gather(restart_database(), *(pay_until_answered(*payment) for payment in payments))

    assert set(status_codes) == {200, 503}
    await assert_reconciled(runtime, PLAYER_COUNT * FEE_CENTS)
