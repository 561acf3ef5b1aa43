"""No generated request or socket event may cause a server error.

Each run sends a seeded sample per operation. BAD_INPUT_SAMPLE_SIZE=1000 sends every request.
"""

import json
import os
from random import Random
from urllib.parse import quote, urlencode

import pytest

from tests.access.bad_input import BAD_NUMBERS, BAD_TEXTS, UNKNOWN_ID, build_valid_value, list_bad_values
from tests.access.expectations import build_owner_bodies
from tests.access.operations import NON_ADMIN_ROLES, OPERATIONS, QUERY_PARAMETERS
from tests.factories.courts import build_court_body
from tests.factories.events import build_event_body

SAMPLE_SIZE = int(os.environ.get("BAD_INPUT_SAMPLE_SIZE", "8"))
JSON_HEADERS = {"Content-Type": "application/json"}
READ_OPERATIONS = [operation for operation in OPERATIONS if operation.method == "get"]
WRITE_OPERATIONS = [operation for operation in OPERATIONS if operation.method != "get"]


@pytest.fixture
async def owner(sign_in):
    return await sign_in(roles=[*NON_ADMIN_ROLES, "admin"])


def list_bad_requests(operation, ids, valid_body):
    """Yield (path values, query, body), with one bad value among the three."""
    parameters = operation.definition.get("parameters", [])
    query = {
        parameter["name"]: QUERY_PARAMETERS.get(parameter["name"])
        or build_valid_value(parameter["schema"], ids)
        for parameter in parameters
        if parameter["in"] == "query" and parameter.get("required")
    }
    content = operation.definition.get("requestBody", {}).get("content", {})
    body_schema = content.get("application/json", {}).get("schema")
    body = valid_body or (body_schema and build_valid_value(body_schema, ids))
    for parameter in parameters:
        for value in list_bad_values(parameter["schema"], ids):
            if parameter["in"] == "path":
                yield (
                    ids | {parameter["name"]: quote(str(value), safe="", errors="surrogatepass")},
                    query,
                    body,
                )
            else:
                yield ids, query | {parameter["name"]: value}, body
    for bad_body in list_bad_values(body_schema, ids, body) if body_schema else [None]:
        yield ids, query, bad_body


@pytest.fixture
def find_server_errors(owner, path_values):
    valid_bodies = build_owner_bodies(path_values) | {
        "createEvent": build_event_body(),
        "createCourt": build_court_body(),
        "updateCourt": build_court_body(),
    }

    async def send_bad_requests(operation):
        """Return a description of each request that raised an unhandled exception."""
        requests = list(list_bad_requests(operation, path_values, valid_bodies.get(operation.id)))
        failures = []
        for values, query, body in Random(1).sample(requests, min(SAMPLE_SIZE, len(requests))):
            url = f"{operation.path.format_map(values)}?{urlencode(query, True, errors='surrogatepass')}"
            try:
                await owner.request(operation.method, url, content=json.dumps(body), headers=JSON_HEADERS)
            except Exception as error:
                failures.append(f"{operation.id} {url[:200]} {json.dumps(body)[:300]}: {error!r:.200}")
        return failures

    return send_bad_requests


async def test_bad_reads_cause_no_server_error(find_server_errors):
    assert [failure for operation in READ_OPERATIONS for failure in await find_server_errors(operation)] == []


@pytest.mark.parametrize("operation", WRITE_OPERATIONS, ids=lambda operation: operation.id)
async def test_bad_writes_cause_no_server_error(find_server_errors, operation):
    assert await find_server_errors(operation) == []


@pytest.mark.parametrize("event_name", ["message:send", "message:read", "room:join", "room:leave"])
async def test_bad_socket_payloads_are_acknowledged(owner, path_values, connect_socket, event_name):
    socket = await connect_socket(owner)
    valid_payload = {
        "threadId": path_values["thread_id"],
        "clientId": "1",
        "body": "Hello",
        "lastMessageId": 1,
        "kind": "event",
        "id": path_values["event_id"],
    }
    bad_values = [*BAD_TEXTS, *BAD_NUMBERS, UNKNOWN_ID, [], {}]
    payloads = bad_values + [valid_payload | {key: value} for key in valid_payload for value in bad_values]

    replies = [await socket.call(event_name, payload, timeout=20) for payload in payloads]

    assert all(reply.keys() <= {"data", "error"} for reply in replies)
