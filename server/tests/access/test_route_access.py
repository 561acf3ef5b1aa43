"""Calls every operation of openapi.json as users who should not, and who should, get through."""

import json
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import pytest

from tests.access.expectations import ACCESS_BY_OPERATION_ID, Access, build_owner_bodies
from tests.factories.bookings import create_hold
from tests.factories.coaching import create_coach, create_requested_session
from tests.factories.courts import create_court
from tests.factories.events import create_event
from tests.factories.matches import create_tournament
from tests.factories.payments import save_card
from tests.factories.registrations import create_registration
from tests.factories.teams import create_team

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
NON_ADMIN_ROLES = ["player", "organizer", "coach"]
QUERY_PARAMETERS = {"version": 1, "lat": 35.78, "lng": -78.64, "date": "2027-03-05"}


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str


OPERATIONS = [
    Operation(definition["operationId"], method, path)
    for path, definitions in json.loads(OPENAPI_PATH.read_text("utf-8"))["paths"].items()
    for method, definition in definitions.items()
]


def list_operations(*accesses):
    return [operation for operation in OPERATIONS if ACCESS_BY_OPERATION_ID.get(operation.id) in accesses]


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


@pytest.fixture
def find_unexpected_responses(path_values):
    """Return {operation id: response} for each operation whose status code is not an expected one."""
    bodies = build_owner_bodies(path_values)

    async def call_operations(client, operations, expected_status_codes):
        unexpected_responses = {}
        for operation in operations:
            response = await client.request(
                operation.method,
                operation.path.format_map(path_values),
                params=QUERY_PARAMETERS,
                json=bodies.get(operation.id, {}),
            )
            if response.status_code not in expected_status_codes:
                unexpected_responses[operation.id] = f"{response.status_code} {response.text[:200]}"
        return unexpected_responses

    return call_operations


def test_every_operation_has_an_expectation():
    assert {operation.id for operation in OPERATIONS} == set(ACCESS_BY_OPERATION_ID)


async def test_anonymous_user_gets_401_unless_public(anonymous, find_unexpected_responses):
    operations = list_operations(*set(Access) - {Access.PUBLIC})

    assert await find_unexpected_responses(anonymous, operations, {401}) == {}


async def test_anonymous_user_reaches_public_operations(anonymous, find_unexpected_responses):
    assert await find_unexpected_responses(anonymous, list_operations(Access.PUBLIC), {200, 422}) == {}


async def test_player_without_role_gets_403(player, find_unexpected_responses):
    operations = list_operations(Access.ORGANIZER, Access.ADMIN)

    assert await find_unexpected_responses(player, operations, {403}) == {}


async def test_other_roles_do_not_open_admin_operations(owner, find_unexpected_responses):
    assert await find_unexpected_responses(owner, list_operations(Access.ADMIN), {403}) == {}


@pytest.mark.parametrize("roles", [["player"], NON_ADMIN_ROLES])
async def test_stranger_is_refused_resources_of_owner(sign_in, find_unexpected_responses, roles):
    stranger = await sign_in(roles=roles)

    assert await find_unexpected_responses(stranger, list_operations(Access.OWNER), {403, 404}) == {}


async def test_owner_reads_own_resources(owner, find_unexpected_responses):
    operations = [operation for operation in list_operations(Access.OWNER) if operation.method == "get"]

    assert await find_unexpected_responses(owner, operations, {200, 409}) == {}


async def test_any_player_reaches_signed_in_operations(sign_in, find_unexpected_responses):
    unexpected_responses = {}
    for operation in list_operations(Access.SIGNED_IN):
        # Each gets a new player, because some operations end the session.
        unexpected_responses |= await find_unexpected_responses(
            await sign_in(), [operation], {200, 201, 204, 409, 422}
        )

    assert unexpected_responses == {}
