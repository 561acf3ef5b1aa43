from datetime import timedelta

import pytest

from cutshot.events.models import EventStatus
from tests.factories.events import create_event, edit_event
from tests.factories.matches import create_tournament
from tests.factories.payments import pay_for_purchase
from tests.factories.registrations import create_registration, register_client
from tests.support import get_error


async def get_viewer_state(client, event):
    return await client.get_json(f"/api/events/{event.id}/viewer-registration")


async def create_event_with_guests(runtime, organizer, guest_count, **fields):
    event = await create_event(runtime, organizer.user, **fields)
    for index in range(guest_count):
        await create_registration(runtime, event, guest_name=f"Guest {index}")
    return event


async def test_edit_requires_the_events_own_organizer(runtime, organizer, sign_in):
    event = await create_event(runtime, organizer.user)
    stranger = await sign_in(roles=["player", "organizer"])

    assert get_error(await edit_event(stranger, event, name="Mine")) == (403, "not_organizer")


async def test_new_fee_leaves_existing_entries_unchanged(runtime, organizer, player):
    event = await create_event(runtime, organizer.user, fee_cents=4000)
    await register_client(player, event)

    await edit_event(organizer, event, feeCents=6000)

    state = await get_viewer_state(player, event)
    assert (state["feeCents"], state["registration"]["feeCents"]) == (6000, 4000)


async def test_more_capacity_promotes_the_waitlist(runtime, organizer, player):
    event = await create_event_with_guests(runtime, organizer, 2, capacity=2)
    await register_client(player, event)

    await edit_event(organizer, event, capacity=3)

    assert (await get_viewer_state(player, event))["registration"]["status"] == "confirmed"


async def test_capacity_cannot_fall_below_the_reserved_count(runtime, organizer):
    event = await create_event_with_guests(runtime, organizer, 3)

    assert get_error(await edit_event(organizer, event, capacity=2)) == (409, "capacity_below_reserved")


async def test_capacity_equal_to_the_reserved_count_fills_the_event(runtime, organizer):
    event = await create_event_with_guests(runtime, organizer, 3)

    assert (await edit_event(organizer, event, capacity=3)).json()["status"] == "full"


async def test_event_approved_past_its_capacity_can_be_renamed(runtime, organizer):
    event = await create_event_with_guests(runtime, organizer, 3, capacity=2)

    assert (await edit_event(organizer, event, name="Renamed")).json()["name"] == "Renamed"


@pytest.mark.parametrize(
    ("start_shift", "venue_text", "expected_refund_cents"),
    [
        (timedelta(hours=2), "100 Test Street", 0),
        (timedelta(), "100 test street.", 0),
        (timedelta(hours=2, minutes=1), "100 Test Street", 4000),
        (timedelta(), "7 Other Road", 4000),
    ],
)
async def test_major_change_allows_a_late_refund(
    runtime, organizer, player, clock, start_shift, venue_text, expected_refund_cents
):
    start_at = clock.get_time() + timedelta(days=1)
    event = await create_event(runtime, organizer.user, fee_cents=4000, start_at=start_at)
    await pay_for_purchase(player, "event", (await register_client(player, event))["id"])

    await edit_event(organizer, event, startAt=start_at + start_shift, venueText=venue_text)

    assert (await get_viewer_state(player, event))["refundCents"] == expected_refund_cents


async def test_short_move_across_midnight_is_a_new_date(runtime, organizer, clock):
    start_at = clock.get_time() + timedelta(hours=13, minutes=30)
    event = await create_event(runtime, organizer.user, start_at=start_at)

    response = await edit_event(organizer, event, startAt=start_at + timedelta(hours=1))

    assert response.json()["rescheduledAt"] is not None


async def test_new_time_is_emailed_to_players(runtime, organizer, player, integrations, run_jobs):
    event = await create_event(runtime, organizer.user)
    await create_registration(runtime, event, player.user)

    await edit_event(organizer, event, startAt=event.start_at + timedelta(hours=1))
    await run_jobs()

    [email] = integrations.mailer.emails
    assert (email.recipient, email.subject) == (player.user.email, "Spring Open has moved")
    assert "11:00 AM" in email.body


async def test_postponing_a_started_event_with_no_score_reopens_it(runtime, organizer, clock):
    now = clock.get_time()
    event = await create_event(runtime, organizer.user, status=EventStatus.IN_PROGRESS, start_at=now)

    response = await edit_event(organizer, event, startAt=now + timedelta(days=7))

    assert (response.json()["status"], response.json()["rescheduledAt"]) == ("open", None)


@pytest.mark.parametrize("changes", [{"teamSize": 2}, {"type": "pickup", "format": None}])
async def test_fields_that_entries_depend_on_are_locked(runtime, organizer, changes):
    event = await create_event_with_guests(runtime, organizer, 1)

    assert get_error(await edit_event(organizer, event, **changes)) == (409, "event_field_locked")


async def test_draft_can_change_its_type(runtime, organizer):
    event = await create_event(runtime, organizer.user, status=EventStatus.DRAFT)

    assert (await edit_event(organizer, event, type="pickup", format=None)).json()["type"] == "pickup"


async def test_new_format_redraws_before_the_first_score(runtime, organizer):
    tournament = await create_tournament(runtime, organizer, 4)

    await edit_event(organizer, tournament.event, format="round_robin")

    assert len((await tournament.get_draw())["matches"]) == 6


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [({"format": "round_robin"}, "draw_locked"), ({"division": "A"}, "event_field_locked")],
)
async def test_format_and_division_are_locked_after_a_score(runtime, organizer, changes, expected_code):
    tournament = await create_tournament(runtime, organizer, 2)
    await tournament.play_ready_matches()

    assert get_error(await edit_event(organizer, tournament.event, **changes)) == (409, expected_code)


async def test_completed_event_cannot_be_edited(runtime, organizer):
    event = await create_event(runtime, organizer.user, status=EventStatus.COMPLETED)

    assert get_error(await edit_event(organizer, event, name="Renamed")) == (409, "event_closed")
