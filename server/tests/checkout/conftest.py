from datetime import timedelta

import pytest

from tests.factories.events import create_event
from tests.factories.registrations import register_client


@pytest.fixture
async def event(runtime, organizer):
    return await create_event(runtime, organizer.user, fee_cents=4000)


@pytest.fixture
async def hold_id(player, event):
    """The id of the player's unpaid registration."""
    return (await register_client(player, event))["id"]


@pytest.fixture
def get_checkout(player, hold_id):
    return lambda: player.get_json(f"/api/checkout/event/{hold_id}")


@pytest.fixture
def run_retries(clock, run_jobs):
    async def run_jobs_after_retry_delay():
        clock.advance_time(timedelta(minutes=1))
        await run_jobs()

    return run_jobs_after_retry_delay
