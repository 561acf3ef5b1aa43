"""Calls every operation of openapi.json as users who should not, and who should, get through."""

import pytest

from tests.access.expectations import ACCESS_BY_OPERATION_ID, Access, build_owner_bodies
from tests.access.operations import NON_ADMIN_ROLES, OPERATIONS, QUERY_PARAMETERS


def list_operations(*accesses):
    return [operation for operation in OPERATIONS if ACCESS_BY_OPERATION_ID.get(operation.id) in accesses]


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
