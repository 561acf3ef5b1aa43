import asyncio
from datetime import timedelta

import pytest

from cutshot.chat.models import Block
from tests.factories.coaching import SESSION_START, book_session, create_requested_session
from tests.support import get_error, insert_rows

OTHER_START = "2027-03-06T15:00:00Z"


async def test_acceptance_9_trial_is_not_charged_and_second_trial_is_refused(player, coach, processor):
    trial = (await book_session(player, coach, duration_minutes=30)).json()

    second_response = await book_session(player, coach, OTHER_START, duration_minutes=30)

    assert (trial["status"], trial["amountCents"], trial["isTrial"]) == ("requested", 0, True)
    assert await processor.count_charges() == 0
    assert get_error(second_response) == (409, "trial_already_used")


async def test_concurrent_requests_for_one_slot_give_one_success(sign_in, coach):
    players = [await sign_in() for _ in range(5)]

    responses = await asyncio.gather(*(book_session(player, coach) for player in players))

    assert sorted(map(get_error, responses)) == [(201, None)] + [(409, "slot_taken")] * 4


async def test_concurrent_trials_with_one_coach_give_one_success(player, coach):
    start_times = [f"2027-03-0{day}T15:00:00Z" for day in range(3, 7)]

    responses = await asyncio.gather(*(book_session(player, coach, start, 30) for start in start_times))

    assert sorted(map(get_error, responses)) == [(201, None)] + [(409, "trial_already_used")] * 3


async def test_cancelled_trial_allows_another(player, coach):
    session_id = await create_requested_session(player, coach, duration_minutes=30)
    await coach.post_json(f"/api/coach-sessions/{session_id}/cancel")

    assert (await book_session(player, coach, OTHER_START, 30)).status_code == 201


async def test_trial_is_refused_when_coach_offers_none(player, sign_in_coach):
    coach = await sign_in_coach(offers_trial=False)

    assert get_error(await book_session(player, coach, duration_minutes=30)) == (409, "trial_not_offered")


async def test_price_of_90_minutes_is_rounded_half_up(player, sign_in_coach):
    coach = await sign_in_coach(price_per_hour_cents=5501)

    assert (await book_session(player, coach, duration_minutes=90)).json()["amountCents"] == 8252


async def test_in_person_session_is_requested_with_no_hold(player, sign_in_coach):
    coach = await sign_in_coach(payment_mode="in_person")

    session = (await book_session(player, coach)).json()

    assert (session["status"], session["paymentStatus"]) == ("requested", "unpaid")


async def test_booked_time_is_removed_from_slots(player, coach):
    await book_session(player, coach)

    slots = await player.get_json(f"/api/coaches/{coach.user.id}/slots", duration_minutes=60)

    friday = next(day for day in slots["days"] if day["date"] == SESSION_START[:10])
    assert [start[11:16] for start in friday["startTimes"][:4]] == ["13:00", "13:30", "14:00", "16:00"]


async def test_unpaid_hold_is_released_after_15_minutes(player, sign_in, coach, clock):
    await book_session(player, coach)
    clock.advance_time(timedelta(minutes=15))

    assert (await book_session(await sign_in(), coach)).status_code == 201


async def test_fourth_unpaid_hold_is_refused(player, coach):
    for day in (2, 3, 4):
        await book_session(player, coach, f"2027-03-0{day}T15:00:00Z")

    assert get_error(await book_session(player, coach)) == (409, "too_many_session_holds")


@pytest.mark.parametrize(
    "start_at",
    ["2027-03-05T15:10:00Z", "2027-03-06T00:30:00Z", "2027-02-28T15:00:00Z", "2027-04-05T15:00:00Z"],
    ids=["off_grid", "past_window_end", "in_past", "beyond_30_days"],
)
async def test_time_outside_availability_is_refused(player, coach, start_at):
    assert get_error(await book_session(player, coach, start_at)) == (422, "coach_slot_not_offered")


async def test_blocked_pair_cannot_book(runtime, player, coach):
    await insert_rows(runtime, Block(blocker_id=coach.user.id, blocked_id=player.user.id))

    assert get_error(await book_session(player, coach)) == (403, "coach_not_bookable")


async def test_coach_cannot_book_own_time(coach):
    assert get_error(await book_session(coach, coach)) == (403, "coach_not_bookable")


async def test_uncertified_coach_cannot_be_booked(player, sign_in_coach):
    coach = await sign_in_coach(is_certified=False)

    assert (await book_session(player, coach)).status_code == 404
