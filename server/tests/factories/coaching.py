from cutshot.coaching.availability import CoachAvailability, WeeklyWindow
from cutshot.coaching.models import Coach
from dev.accounts import RALEIGH_CITY_ID
from tests.factories.payments import pay_for_purchase
from tests.support import insert_rows

# Friday at 10:00 in Raleigh, four days after the test clock's start.
SESSION_START = "2027-03-05T15:00:00Z"
SKILLS = {"serve": 3, "passing": 3, "setting": 2, "attack": 2, "block": 1, "defense": 4}
PROFILE_FIELDS = {
    "certification": "Beach level 2",
    "bio": "Lots of reps.",
    "specialities": ["serving"],
    "surfaces": ["sand"],
    "location_name": "Lakeside Sand Courts",
    "city_id": RALEIGH_CITY_ID,
    "price_per_hour_cents": 6000,
    "payment_mode": "in_app",
    "offers_trial": True,
}


async def create_coach(runtime, user, **overrides):
    """Insert a certified coach who is available from 08:00 to 20:00 every day."""
    windows = [WeeklyWindow(weekday=weekday, start_minute=480, end_minute=1200) for weekday in range(7)]
    fields = PROFILE_FIELDS | {
        "user_id": user.id,
        "is_certified": True,
        "time_zone": "America/New_York",
        "availability": CoachAvailability(windows=windows, blocked_dates=[]),
    }
    coach = Coach(**fields | overrides)
    await insert_rows(runtime, coach)
    return coach


async def book_session(player, coach, start_at=SESSION_START, duration_minutes=60):
    """Return the response. `player` and `coach` are ApiClients."""
    body = {"coachId": str(coach.user.id), "startAt": start_at, "durationMinutes": duration_minutes}
    return await player.post("/api/coach-sessions", json=body)


async def create_requested_session(player, coach, **options):
    """Book, pay if that is due, and return the session's id."""
    response = await book_session(player, coach, **options)
    session = response.raise_for_status().json()
    if session["status"] == "pending_payment":
        (await pay_for_purchase(player, "coaching", session["id"])).raise_for_status()
    return session["id"]


async def create_confirmed_session(player, coach, **options):
    session_id = await create_requested_session(player, coach, **options)
    await coach.post_json(f"/api/coach-sessions/{session_id}/accept")
    return session_id
