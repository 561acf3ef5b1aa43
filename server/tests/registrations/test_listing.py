import csv
import io
from datetime import timedelta

import pytest

from cutshot.core.enums import PaymentMode
from tests.factories.registrations import create_registration, register_client
from tests.factories.teams import create_team
from tests.factories.users import create_user
from tests.support import get_error, record_queries


async def list_names(organizer, event, **params):
    page = await organizer.get_json(f"/api/events/{event.id}/registrations", **params)
    return [item["name"] for item in page["items"]]


async def create_download_path(organizer, event):
    return (await organizer.post_json(f"/api/events/{event.id}/registration-exports"))["downloadPath"]


@pytest.mark.parametrize("search", ["block", " JOSE ", "vega josé"])
async def test_search_matches_team_and_player_names(runtime, make_event, organizer, player, search):
    event = await make_event(team_size=2)
    partner = await create_user(runtime, display_name="José Vega")
    await register_client(player, event, teamId=str((await create_team(runtime, player.user, partner)).id))
    await create_registration(runtime, event, guest_name="Net Gains")

    assert await list_names(organizer, event, search=search) == ["Block Party"]


async def test_filter_and_counts_follow_status(make_event, organizer, second_player, third_player):
    event = await make_event(capacity=1, fee_cents=500, payment_mode=PaymentMode.IN_PERSON)
    await register_client(second_player, event)
    await register_client(third_player, event)

    summary = await organizer.get_json(f"/api/events/{event.id}/registration-summary")

    assert await list_names(organizer, event, status="waitlisted") == ["Priya Raman"]
    assert summary["counts"].items() >= {"active": 2, "unpaid": 1, "waitlisted": 1, "closed": 0}.items()


@pytest.mark.parametrize("path", ["entries", "registrations"])
async def test_pages_cover_list_with_constant_query_count(runtime, make_event, organizer, path):
    event = await make_event()
    for index in range(5):
        await create_registration(runtime, event, await create_user(runtime, display_name=f"P{index}"))
    url = f"/api/events/{event.id}/{path}"

    with record_queries(runtime) as first_queries:
        first_page = await organizer.get_json(url, limit=1)
    with record_queries(runtime) as second_queries:
        second_page = await organizer.get_json(url, cursor=first_page["nextCursor"])

    assert [item["name"] for item in second_page["items"]] == ["P1", "P2", "P3", "P4"]
    assert len(second_queries) == len(first_queries)


async def test_player_cannot_list_registrations(make_event, player):
    response = await player.get(f"/api/events/{(await make_event()).id}/registrations")

    assert get_error(response) == (403, "not_organizer")


async def test_export_keeps_names_as_text(runtime, make_event, organizer, anonymous):
    event = await make_event()
    for name in ["=1+1", "+One", "-Two", "@Three", 'Zoé "Ace", Jr']:
        await create_registration(runtime, event, guest_name=name)

    response = await anonymous.get(await create_download_path(organizer, event))

    rows = csv.DictReader(io.StringIO(response.content.decode("utf-8-sig")))
    assert [row["Entry"] for row in rows] == ["'=1+1", "'+One", "'-Two", "'@Three", 'Zoé "Ace", Jr']


async def test_export_file_name_is_ascii(make_event, organizer, anonymous):
    event = await make_event(name='Café "Open" 🏐 東京')

    response = await anonymous.get(await create_download_path(organizer, event))

    assert response.headers["content-disposition"] == 'attachment; filename="cafe-open-registrations.csv"'


async def test_export_link_expires_after_5_minutes(make_event, organizer, anonymous, clock):
    path = await create_download_path(organizer, await make_event())
    clock.advance_time(timedelta(minutes=5))

    assert (await anonymous.get(path)).status_code == 404


async def test_download_and_session_tokens_are_not_interchangeable(make_event, organizer, create_client):
    download_token = (await create_download_path(organizer, await make_event())).partition("token=")[2]

    assert (await create_client(token=download_token).get("/api/teams")).status_code == 401
    assert (
        await organizer.get("/api/registration-export", params={"token": organizer.token})
    ).status_code == 404
