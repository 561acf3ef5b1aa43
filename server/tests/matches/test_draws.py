from datetime import timedelta

import pytest

from cutshot.registrations.models import RegistrationStatus
from cutshot.rules.formats import EventFormat
from tests.factories.matches import B_WINS, get_names
from tests.factories.registrations import create_registration
from tests.factories.users import create_user
from tests.support import get_error, record_queries


async def test_publish_draw_gives_byes_to_the_top_seeds_and_names_the_sources(create_tournament):
    tournament = await create_tournament(6)

    matches = (await tournament.get_draw())["matches"]

    assert [(match["status"], *get_names(match)) for match in matches] == [
        ("bye", "P1", "Bye"),
        ("scheduled", "P4", "P5"),
        ("scheduled", "P3", "P6"),
        ("bye", "P2", "Bye"),
        ("scheduled", "P1", "Winner of QF 2"),
        ("scheduled", "Winner of QF 3", "P2"),
        ("scheduled", "Winner of SF 1", "Winner of SF 2"),
    ]


async def test_preview_draw_seeds_by_rating_then_registration_order(runtime, create_tournament):
    earlier = await create_tournament(2)
    await earlier.play_match("Final", B_WINS)
    tournament = await create_tournament(2, is_published=False)
    for user in earlier.users:
        await create_registration(runtime, tournament.event, user)

    preview = await tournament.organizer.post_json(f"{tournament.path}/draw/preview", {})

    seeded_ids = [entry["registrationId"] for entry in preview["draw"]["entries"]]
    assert [preview["ratings"][entry_id] for entry_id in seeded_ids] == [1520, 1500, 1500, 1480]
    assert seeded_ids[1:3] == tournament.registration_ids


async def test_preview_draw_saves_nothing(create_tournament):
    tournament = await create_tournament(4, is_published=False)

    await tournament.organizer.post_json(f"{tournament.path}/draw/preview", {})

    assert (await tournament.get_draw())["matches"] == []


async def test_redraw_uses_the_requested_seeds(create_tournament):
    tournament = await create_tournament(2)

    await tournament.publish_draw(registrationIds=tournament.registration_ids[::-1])

    assert [get_names(match) for match in (await tournament.get_draw())["matches"]] == [("P2", "P1")]


async def test_redraw_is_refused_after_the_first_score(create_tournament):
    tournament = await create_tournament(2)
    await tournament.add_points(await tournament.get_match("Final"), "a")

    response = await tournament.organizer.put(f"{tournament.path}/draw", json={})

    assert get_error(response) == (409, "draw_locked")


async def test_publish_draw_rejects_a_seeding_that_omits_an_entry(create_tournament):
    tournament = await create_tournament(3, is_published=False)

    body = {"registrationIds": tournament.registration_ids[:2]}
    response = await tournament.organizer.put(f"{tournament.path}/draw", json=body)

    assert get_error(response) == (409, "seeding_outdated")


async def test_publish_draw_needs_two_entries(create_tournament):
    tournament = await create_tournament(1, is_published=False)

    response = await tournament.organizer.put(f"{tournament.path}/draw", json={})

    assert get_error(response) == (409, "too_few_entries")


async def test_publish_draw_is_for_the_organizer(create_tournament, player):
    tournament = await create_tournament(2, is_published=False)

    assert get_error(await player.put(f"{tournament.path}/draw", json={})) == (403, "not_organizer")


@pytest.fixture
async def tournament_with_hold(runtime, clock, create_tournament):
    tournament = await create_tournament(2, is_published=False)
    await create_registration(
        runtime,
        tournament.event,
        await create_user(runtime, display_name="Unpaid"),
        status=RegistrationStatus.PENDING_PAYMENT,
        payment_due_at=clock.get_time() + timedelta(minutes=15),
    )
    return tournament


async def test_publish_draw_asks_about_open_holds(tournament_with_hold):
    response = await tournament_with_hold.organizer.put(f"{tournament_with_hold.path}/draw", json={})

    assert [hold["name"] for hold in response.json()["details"]["openHolds"]] == ["Unpaid"]


async def test_publish_draw_returns_holds_to_the_waitlist_once_confirmed(tournament_with_hold):
    await tournament_with_hold.publish_draw(releasesHolds=True)

    event = await tournament_with_hold.organizer.get_json(tournament_with_hold.path)
    assert (event["reservedCount"], event["waitlistCount"]) == (2, 1)


async def test_get_draw_returns_304_for_the_current_etag(create_tournament, player):
    tournament = await create_tournament(2)
    etag = (await player.get(f"{tournament.path}/draw")).headers["ETag"]

    response = await player.get(f"{tournament.path}/draw", headers={"If-None-Match": etag})

    assert response.status_code == 304


async def test_get_draw_reads_no_match_rows_while_the_version_is_unchanged(runtime, create_tournament):
    tournament = await create_tournament(2)
    await tournament.get_draw()

    with record_queries(runtime) as statements:
        await tournament.get_draw()

    assert not [statement for statement in statements if "FROM matches" in statement]


async def test_get_draw_estimates_a_full_event_before_publishing(create_tournament):
    tournament = await create_tournament(0, is_published=False, capacity=8)

    assert (await tournament.get_draw())["summary"]["totalMatchCount"] == 7


@pytest.mark.parametrize(
    ("event_format", "entry_count", "options", "expected"),
    [
        (EventFormat.SINGLE_ELIMINATION, 8, {"hasThirdPlaceMatch": True}, (1, 8, "15:15")),
        (EventFormat.DOUBLE_ELIMINATION, 7, {}, (2, 12, "17:30")),
        (EventFormat.POOL_PLAY, 16, {"hasSilverBracket": True}, (4, 38, "20:30")),
        (EventFormat.ROUND_ROBIN, 4, {"hasReferees": False}, (3, 6, "15:15")),
    ],
)
async def test_summarize_format_counts_matches_and_estimates_the_finish(
    player, event_format, entry_count, options, expected
):
    body = {
        "format": event_format,
        "drawOptions": options,
        "entryCount": entry_count,
        "courtCount": 4,
        "startAt": "2027-04-17T13:00:00Z",
        "timeZone": "America/New_York",
    }

    summary = (await player.post_json("/api/format-summary", body))["summary"]

    finish_time = summary["estimatedFinishAt"][11:16]
    assert (summary["guaranteedMatchCount"], summary["totalMatchCount"], finish_time) == expected
