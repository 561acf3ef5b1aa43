from uuid import uuid4

import pytest

from tests.access.operations import NON_ADMIN_ROLES
from tests.factories.bookings import create_hold
from tests.factories.coaching import create_coach, create_requested_session
from tests.factories.courts import create_court
from tests.factories.events import create_event
from tests.factories.matches import create_tournament
from tests.factories.payments import save_card
from tests.factories.registrations import create_registration
from tests.factories.teams import create_team


@pytest.fixture
async def owner(sign_in):
    return await sign_in(roles=NON_ADMIN_ROLES)


@pytest.fixture
async def path_values(runtime, owner, sign_in):
    """A value for each path parameter. Each id names an existing resource of `owner`."""
    tournament = await create_tournament(runtime, owner, 2)
    team = await create_team(runtime, owner.user)
    team_event = await create_event(runtime, owner.user, team_size=2)
    registration = await create_registration(runtime, team_event, owner.user, team_id=team.id)
    court = await create_court(runtime)
    booking = await create_hold(owner, court)
    coach = await sign_in(roles=["player", "coach"])
    await create_coach(runtime, coach.user)
    participants = {"coachId": str(coach.user.id), "playerId": str(owner.user.id)}
    values = {
        "user_id": owner.user.id,
        "event_id": tournament.event.id,
        "match_id": (await tournament.get_draw())["matches"][0]["id"],
        "registration_id": registration.id,
        "other_registration_id": tournament.registration_ids[1],
        "team_id": team.id,
        "court_id": court.id,
        "booking_id": booking["id"],
        "kind": "court",
        "purchase_id": booking["id"],
        "card_id": (await save_card(owner))["id"],
        "coach_id": coach.user.id,
        "player_id": owner.user.id,
        "session_id": await create_requested_session(owner, coach),
        "thread_id": (await owner.post_json("/api/chat/threads", participants))["id"],
        "division": "BB",
        "set_index": 0,
        "date_index": 0,
        # Admin routes refuse by role before they read these.
        "queue": "organizers",
        "item_id": uuid4(),
        "block_id": uuid4(),
    }
    return {name: str(value) for name, value in values.items()}
