from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories.courts import create_court
from tests.factories.events import build_event_body
from tests.support import get_error

CHICAGO_CITY_ID = 4887398


async def create_draft(organizer):
    draft = await organizer.post_json("/api/events", build_event_body(isDraft=True))
    return f"/api/events/{draft['id']}"


async def test_create_event_opens_registration(organizer):
    event = await organizer.post_json("/api/events", build_event_body(name="  Spring   Open 🏐 "))

    assert (event["name"], event["status"], event["remainingCapacity"]) == ("Spring Open 🏐", "open", 16)


async def test_event_at_an_address_takes_the_time_zone_of_its_city(organizer):
    event = await organizer.post_json("/api/events", build_event_body(cityId=CHICAGO_CITY_ID))

    assert (event["city"], event["timeZone"]) == ("Chicago", "America/Chicago")


async def test_event_at_a_court_takes_its_name_and_coordinates(runtime, organizer):
    court = await create_court(runtime)

    event = await organizer.post_json("/api/events", build_event_body(courtId=str(court.id)))

    assert (event["venueText"], event["lat"], event["lng"]) == (court.name, court.lat, court.lng)


async def test_create_event_requires_the_organizer_role(player):
    response = await player.post("/api/events", json=build_event_body())

    assert get_error(response) == (403, "role_required")


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"startAt": "2027-03-01T15:00:00Z"}, "start_in_past"),
        ({"courtId": str(uuid4())}, "unknown_court"),
        ({"cityId": 1}, "unknown_city"),
        ({"feeCents": 49}, "amount_below_minimum"),
        ({"venueText": None}, "invalid_input"),
        ({"type": "pickup"}, "invalid_input"),
        ({"type": "league", "format": "round_robin"}, "invalid_input"),
        ({"format": "round_robin", "capacity": 33}, "invalid_input"),
        ({"capacity": 257}, "invalid_input"),
    ],
)
async def test_create_event_rejects_invalid_fields(organizer, overrides, expected_code):
    response = await organizer.post("/api/events", json=build_event_body(**overrides))

    assert get_error(response) == (422, expected_code)


async def test_only_in_person_fees_are_accepted_without_a_processor(runtime, organizer):
    runtime.integrations = replace(runtime.integrations, payment_processor=None)

    in_app = await organizer.post("/api/events", json=build_event_body(feeCents=4000))
    in_person = await organizer.post(
        "/api/events", json=build_event_body(feeCents=4000, paymentMode="in_person")
    )

    assert get_error(in_app) == (409, "in_app_payment_unavailable")
    assert in_person.status_code == 201


async def test_draft_is_visible_to_its_organizer_only(organizer, player):
    path = await create_draft(organizer)

    assert (await organizer.get_json(path))["status"] == "draft"
    assert get_error(await player.get(path)) == (404, "not_found")


async def test_published_draft_is_visible_to_players(organizer, player):
    path = await create_draft(organizer)

    await organizer.post_json(f"{path}/publish")

    assert (await player.get_json(path))["status"] == "open"


async def test_draft_cannot_be_published_after_its_start(organizer, clock):
    path = await create_draft(organizer)
    clock.advance_time(timedelta(days=20))

    assert get_error(await organizer.post(f"{path}/publish")) == (422, "start_in_past")


async def test_delete_removes_a_draft(organizer):
    path = await create_draft(organizer)

    await organizer.request_json("DELETE", path)

    assert get_error(await organizer.get(path)) == (404, "not_found")


async def test_delete_refuses_a_published_event(organizer):
    event = await organizer.post_json("/api/events", build_event_body())

    assert get_error(await organizer.delete(f"/api/events/{event['id']}")) == (409, "event_not_draft")
