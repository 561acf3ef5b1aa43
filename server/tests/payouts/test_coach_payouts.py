from datetime import datetime, timedelta

import pytest

from tests.factories.coaching import SESSION_START, create_coach, create_confirmed_session
from tests.factories.payments import assert_reconciled, complete_onboarding


@pytest.fixture
async def coach(runtime, sign_in):
    coach = await sign_in(roles=["player", "coach"])
    await create_coach(runtime, coach.user)
    await complete_onboarding(coach)
    return coach


@pytest.fixture
async def session_id(player, coach):
    return await create_confirmed_session(player, coach)


async def list_statements(coach):
    statements = (await coach.get_json("/api/payouts/statements"))["items"]
    return [(statement["title"], statement["status"], statement["netCents"]) for statement in statements]


async def test_session_is_paid_out_after_its_end(runtime, coach, session_id, clock, run_jobs):
    clock.set_time(datetime.fromisoformat(SESSION_START) + timedelta(hours=1))

    await run_jobs()

    assert await list_statements(coach) == [("Session with Test Player", "sent", 5700)]
    await assert_reconciled(runtime, 300)


async def test_session_cancelled_too_late_is_paid_out(runtime, player, session_id, clock, run_jobs):
    clock.set_time(datetime.fromisoformat(SESSION_START) - timedelta(hours=1))
    await player.post_json(f"/api/coach-sessions/{session_id}/cancel")

    await run_jobs()

    await assert_reconciled(runtime, 300)


async def test_refunded_session_is_not_paid_out(coach, session_id, run_jobs):
    await coach.post_json(f"/api/coach-sessions/{session_id}/cancel")

    await run_jobs()

    assert await list_statements(coach) == [("Session with Test Player", "refunded", 0)]
