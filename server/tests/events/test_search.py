from datetime import timedelta
from functools import partial

import pytest

from cutshot.core.enums import Division
from cutshot.events.models import EventStatus, EventType, SkillLevel
from tests.factories.courts import create_court
from tests.factories.events import create_event
from tests.support import get_error, record_queries

RALEIGH = {"lat": 35.78, "lng": -78.64}
DEGREES_LAT_PER_MILE = 1 / 69.09
DEGREES_LNG_PER_MILE = 1 / 56.05


@pytest.fixture
def add_event(runtime, organizer):
    return partial(create_event, runtime, organizer.user)


async def search_names(client, **params):
    return [event["name"] for event in (await client.get_json("/api/events", **RALEIGH | params))["items"]]


async def test_search_keeps_events_inside_the_radius(add_event, player):
    await add_event(name="24 miles north", lat=35.78 + 24 * DEGREES_LAT_PER_MILE)
    await add_event(name="24 miles east", lng=-78.64 + 24 * DEGREES_LNG_PER_MILE)
    await add_event(name="26 miles north", lat=35.78 + 26 * DEGREES_LAT_PER_MILE)

    assert sorted(await search_names(player, radiusMiles=25)) == ["24 miles east", "24 miles north"]


async def test_search_excludes_the_corner_of_the_bounding_box(add_event, player):
    await add_event(lat=35.78 + 20 * DEGREES_LAT_PER_MILE, lng=-78.64 + 20 * DEGREES_LNG_PER_MILE)

    assert await search_names(player, radiusMiles=25) == []


async def test_search_lists_open_full_and_running_events_only(add_event, player):
    for status in EventStatus:
        await add_event(name=status.value, status=status)

    assert sorted(await search_names(player)) == ["full", "in_progress", "open"]


@pytest.mark.parametrize(
    ("fields", "params"),
    [
        ({"type": EventType.PICKUP, "format": None}, {"type": "pickup"}),
        ({"division": Division.AA}, {"division": ["AA", "A"]}),
        ({"skill_level": SkillLevel.BEGINNER}, {"skillLevel": ["beginner"]}),
    ],
)
async def test_search_applies_each_filter(add_event, player, fields, params):
    await add_event(name="Match", **fields)
    await add_event(name="Other")

    assert await search_names(player, **params) == ["Match"]


async def test_date_range_excludes_its_upper_bound(add_event, player, clock):
    starts = [clock.get_time() + timedelta(days=day) for day in (1, 2, 3)]
    for day, start_at in enumerate(starts, start=1):
        await add_event(name=f"Day {day}", start_at=start_at)

    names = await search_names(player, startFrom=starts[1].isoformat(), startBefore=starts[2].isoformat())

    assert names == ["Day 2"]


async def test_date_range_from_today_keeps_an_event_in_progress(add_event, player, clock):
    now = clock.get_time()
    await add_event(name="League", status=EventStatus.IN_PROGRESS, start_at=now - timedelta(days=14))

    assert await search_names(player, startFrom=now.isoformat()) == ["League"]


async def test_pages_follow_the_start_time(add_event, player, clock):
    for day in (3, 1, 2):
        await add_event(name=f"Day {day}", start_at=clock.get_time() + timedelta(days=day))

    first_page = await player.get_json("/api/events", **RALEIGH, limit=2)

    assert [event["name"] for event in first_page["items"]] == ["Day 1", "Day 2"]
    assert await search_names(player, cursor=first_page["nextCursor"]) == ["Day 3"]


async def test_search_runs_one_query_after_authentication(runtime, add_event, player):
    for _ in range(3):
        await add_event()

    with record_queries(runtime) as statements:
        await search_names(player)

    assert len(statements) == 2


@pytest.mark.parametrize("radius_miles", [4, 101])
async def test_search_rejects_a_radius_out_of_range(player, radius_miles):
    response = await player.get("/api/events", params={**RALEIGH, "radiusMiles": radius_miles})

    assert get_error(response) == (422, "invalid_input")


async def test_search_at_a_pole_finds_nothing(add_event, player):
    await add_event()

    assert await search_names(player, lat=90, lng=180) == []


async def test_court_lists_its_own_active_events(runtime, add_event, player):
    court = await create_court(runtime)
    await add_event(name="Here", court_id=court.id)
    await add_event(name="Finished", court_id=court.id, status=EventStatus.COMPLETED)
    await add_event(name="Elsewhere")

    page = await player.get_json(f"/api/courts/{court.id}/events")

    assert [event["name"] for event in page["items"]] == ["Here"]
