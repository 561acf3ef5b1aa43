from datetime import datetime, timedelta

import pytest

from tests.factories.coaching import (
    SESSION_START,
    book_session,
    create_confirmed_session,
    create_requested_session,
)
from tests.support import get_error

START_AT = datetime.fromisoformat(SESSION_START)
TOMORROW_START = "2027-03-02T15:00:00Z"


async def get_session(client, session_id):
    return await client.get_json(f"/api/coach-sessions/{session_id}")


async def cancel_session(client, session_id):
    return await client.post(f"/api/coach-sessions/{session_id}/cancel")


async def test_payment_sends_request_to_coach(player, coach):
    session_id = await create_requested_session(player, coach)

    notifications = await coach.get_json("/api/notifications")

    assert [item["link"] for item in notifications["items"]] == [f"sessions/{session_id}"]


async def test_coach_does_not_see_unpaid_hold(player, coach):
    session_id = (await book_session(player, coach)).json()["id"]

    assert (await coach.get(f"/api/coach-sessions/{session_id}")).status_code == 404


async def test_player_cannot_accept_own_request(player, coach):
    session_id = await create_requested_session(player, coach)

    assert (await player.post(f"/api/coach-sessions/{session_id}/accept")).status_code == 403


@pytest.mark.parametrize(("side", "expected_cause"), [("player", "player"), ("coach", "declined")])
async def test_closed_request_is_refunded_inside_48_hours(player, coach, processor, side, expected_cause):
    session_id = await create_requested_session(player, coach, start_at=TOMORROW_START)

    response = await cancel_session({"player": player, "coach": coach}[side], session_id)

    assert response.json()["cancellationCause"] == expected_cause
    assert await processor.get_balance_cents() == 0


@pytest.mark.parametrize(("start_at", "hours"), [(SESSION_START, 48), (TOMORROW_START, 24)])
async def test_unanswered_request_is_refunded(player, coach, clock, run_jobs, processor, start_at, hours):
    session_id = await create_requested_session(player, coach, start_at=start_at)
    clock.advance_time(timedelta(hours=hours))

    await run_jobs()

    assert (await get_session(player, session_id))["cancellationCause"] == "unanswered"
    assert await processor.get_balance_cents() == 0


async def test_expired_request_cannot_be_accepted_before_job_runs(player, coach, clock):
    session_id = await create_requested_session(player, coach)
    clock.advance_time(timedelta(hours=48))

    response = await coach.post(f"/api/coach-sessions/{session_id}/accept")

    assert get_error(response) == (409, "session_status_changed")


@pytest.mark.parametrize(
    ("notice", "expected_refund"), [(timedelta(hours=48), 6000), (timedelta(hours=47, minutes=59), 0)]
)
async def test_player_cancellation_refunds_announced_amount(
    player, coach, clock, processor, notice, expected_refund
):
    session_id = await create_confirmed_session(player, coach)
    clock.advance_time(START_AT - notice - clock.get_time())
    announced_refund = (await get_session(player, session_id))["refundableCents"]

    await cancel_session(player, session_id)

    assert announced_refund == expected_refund
    assert await processor.get_balance_cents() == 6000 - expected_refund


async def test_late_cancellation_by_coach_is_refunded(player, coach):
    session_id = await create_confirmed_session(player, coach, start_at=TOMORROW_START)

    assert (await cancel_session(coach, session_id)).json()["paymentStatus"] == "refunded"


async def test_player_cannot_cancel_after_start(player, coach, clock):
    session_id = await create_confirmed_session(player, coach)
    clock.advance_time(START_AT - clock.get_time())

    assert get_error(await cancel_session(player, session_id)) == (409, "session_started")


async def test_confirmed_session_completes_at_its_end(player, coach, clock, run_jobs):
    session_id = await create_confirmed_session(player, coach)
    clock.advance_time(START_AT + timedelta(hours=1) - clock.get_time())

    await run_jobs()

    assert (await get_session(player, session_id))["status"] == "completed"
    assert (await coach.get_json("/api/me/coach"))["earnedCents"] == 6000


async def test_coach_marks_in_person_session_paid(player, sign_in_coach):
    coach = await sign_in_coach(payment_mode="in_person")
    session_id = await create_confirmed_session(player, coach)

    session = await coach.put_json(f"/api/coach-sessions/{session_id}/payment", {"isPaid": True})

    assert session["paymentStatus"] == "paid"


async def test_in_app_payment_cannot_be_marked_unpaid(player, coach):
    session_id = await create_confirmed_session(player, coach)

    response = await coach.put(f"/api/coach-sessions/{session_id}/payment", json={"isPaid": False})

    assert get_error(response) == (409, "session_not_paid_in_person")


async def test_deleting_coach_account_refunds_future_sessions(player, coach, processor):
    session_id = await create_confirmed_session(player, coach, start_at=TOMORROW_START)

    await coach.request_json("DELETE", "/api/me")

    assert (await get_session(player, session_id))["status"] == "cancelled"
    assert await processor.get_balance_cents() == 0


async def test_hub_lists_player_with_next_session(player, coach):
    await create_confirmed_session(player, coach)

    (item,) = (await coach.get_json("/api/me/coach/players"))["items"]

    assert (item["user"]["id"], item["nextSessionAt"]) == (str(player.user.id), SESSION_START)
