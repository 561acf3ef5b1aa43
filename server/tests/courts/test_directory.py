from datetime import UTC, datetime

import pytest

from cutshot.app import create_app
from cutshot.courts.directory import load_directory
from tests.factories.courts import build_court_body, build_hours, create_court
from tests.support import get_error


async def list_courts(client):
    return (await client.get_json("/api/courts"))["items"]


async def get_open_periods(client, court):
    return (await client.get_json(f"/api/courts/{court.id}"))["openPeriods"]


async def test_acceptance_1_new_server_lists_the_bundled_courts(player, settings, integrations):
    app = create_app(settings, integrations)
    async with app.router.lifespan_context(app):
        assert len(await list_courts(player)) == 45


async def test_no_bundled_court_is_bookable(player, runtime):
    await load_directory(runtime)
    assert {court["isBookable"] for court in await list_courts(player)} == {False}


async def test_loading_again_keeps_an_edit(admin, runtime):
    await load_directory(runtime)
    court = (await list_courts(admin))[0]
    await admin.put_json(f"/api/courts/{court['id']}", court | {"name": "Renamed Park", "isRetired": True})
    await load_directory(runtime)
    assert len(await list_courts(admin)) == 44
    assert [item["name"] for item in (await admin.get_json("/api/courts/retired"))["items"]] == [
        "Renamed Park"
    ]


async def test_list_continues_from_the_cursor(player, runtime):
    for name in ["Birch", "Alder"]:
        await create_court(runtime, name=name)
    first_page = await player.get_json("/api/courts", limit=1)
    second_page = await player.get_json("/api/courts", limit=1, cursor=first_page["nextCursor"])
    assert [page["items"][0]["name"] for page in (first_page, second_page)] == ["Alder", "Birch"]


async def test_unknown_hours_have_no_open_period(player, runtime):
    assert await get_open_periods(player, await create_court(runtime, hours=None)) == []


async def test_open_period_continues_past_midnight(player, runtime, clock):
    court = await create_court(runtime, hours=build_hours("18:00", "02:00"))
    clock.frozen_time = datetime(2027, 3, 2, 6, tzinfo=UTC)
    expected_period = {"start": "2027-03-01T23:00:00Z", "end": "2027-03-02T07:00:00Z"}
    assert (await get_open_periods(player, court))[0] == expected_period


async def test_24_hour_days_merge_into_one_period(player, runtime):
    court = await create_court(runtime, hours=build_hours("00:00", "00:00"))
    assert len(await get_open_periods(player, court)) == 1


@pytest.mark.parametrize(
    ("field_name", "typed_value", "expected_value"),
    [
        ("name", "  Peña   Park 🏐 ", "Peña Park 🏐"),
        ("phone", "+1 919.555.0142", "(919) 555-0142"),
        ("phone", "  ", None),
        ("website", "Lakeside.example/courts", "https://lakeside.example/courts"),
        ("state", "nc", "NC"),
    ],
)
async def test_create_court_normalizes_typed_input(admin, field_name, typed_value, expected_value):
    court = await admin.post_json("/api/courts", build_court_body(**{field_name: typed_value}))
    assert court[field_name] == expected_value


@pytest.mark.parametrize(
    "overrides",
    [
        {"phone": "555-0142"},
        {"website": "ftp://lakeside.example"},
        {"pricePerSlotCents": 49},
        {"slotMinutes": 0},
        {"hours": build_hours("8am", "22:00")},
        {"hours": build_hours(fri=["18:00", "09:00"])},
        {"timeZone": "Eastern"},
    ],
)
async def test_create_court_rejects_invalid_input(admin, overrides):
    response = await admin.post("/api/courts", json=build_court_body(**overrides))
    assert get_error(response) == (422, "invalid_input")
