from datetime import UTC, datetime, timedelta

import pytest

from cutshot.core.enums import PaymentMode
from cutshot.events.models import EventStatus, EventType
from cutshot.registrations.models import RegistrationStatus
from cutshot.rules.formats import EventFormat, Recurrence
from tests.factories.bookings import create_paid_booking
from tests.factories.coaching import create_coach, create_requested_session
from tests.factories.courts import create_court
from tests.factories.events import create_event
from tests.factories.registrations import create_registration, register_client
from tests.support import record_queries


@pytest.fixture
def enter_event(runtime, organizer, player):
    async def create_confirmed_registration(**event_fields):
        event = await create_event(runtime, organizer.user, **event_fields)
        await create_registration(runtime, event, player.user)

    return create_confirmed_registration


async def list_upcoming_values(client, field, list_name="items"):
    return [item[field] for item in (await client.get_json("/api/agenda/upcoming"))[list_name]]


async def test_upcoming_items_are_ordered_by_start(runtime, player, enter_event):
    await enter_event()
    await create_paid_booking(player, await create_court(runtime))

    assert await list_upcoming_values(player, "kind") == ["court", "event"]


async def test_unpaid_hold_is_action_item(runtime, organizer, player):
    await register_client(player, await create_event(runtime, organizer.user, fee_cents=4000))

    assert await list_upcoming_values(player, "status", "actionItems") == ["payment_due"]
    assert await list_upcoming_values(player, "status") == []


async def test_overdue_hold_is_omitted(runtime, organizer, player, clock):
    await register_client(player, await create_event(runtime, organizer.user, fee_cents=4000))
    clock.advance_time(timedelta(minutes=15))

    assert await list_upcoming_values(player, "status", "actionItems") == []


async def test_teammate_is_not_asked_to_pay(runtime, organizer, player):
    event = await create_event(runtime, organizer.user, fee_cents=4000)
    await create_registration(
        runtime,
        event,
        organizer.user,
        player.user,
        status=RegistrationStatus.PENDING_PAYMENT,
        payment_due_at=event.start_at,
    )

    assert await list_upcoming_values(player, "status") == ["awaiting_teammate_payment"]


async def test_waitlisted_item_has_position(runtime, organizer, player):
    event = await create_event(runtime, organizer.user, capacity=1)
    await register_client(organizer, event)
    await register_client(player, event)

    assert await list_upcoming_values(player, "waitlistPosition") == [1]


async def test_item_states_amount_due_in_person(player, enter_event):
    await enter_event(fee_cents=1500, payment_mode=PaymentMode.IN_PERSON)

    assert await list_upcoming_values(player, "inPersonDueCents") == [1500]


async def test_league_lists_remaining_dates_in_local_time(player, enter_event):
    await enter_event(
        type=EventType.LEAGUE,
        format=EventFormat.ROUND_ROBIN,
        start_at=datetime(2027, 2, 24, tzinfo=UTC),
        recurrence=Recurrence(frequency="weekly", week_count=4),
    )

    assert await list_upcoming_values(player, "startAt") == [
        "2027-03-03T00:00:00Z",
        "2027-03-10T00:00:00Z",
        "2027-03-16T23:00:00Z",
    ]


async def test_past_items_page_across_kinds(runtime, player, clock, enter_event):
    await create_paid_booking(player, await create_court(runtime))
    for day_count in (1, 7):
        start_at = clock.get_time() + timedelta(days=day_count)
        await enter_event(name=f"Day {day_count}", start_at=start_at, status=EventStatus.COMPLETED)
    clock.advance_time(timedelta(days=8))

    first_page = await player.get_json("/api/agenda/past", limit=2)
    second_page = await player.get_json("/api/agenda/past", limit=2, cursor=first_page["nextCursor"])

    titles = [item["title"] for item in first_page["items"] + second_page["items"]]
    assert (titles, second_page["nextCursor"]) == (["Day 7", "Eastside Fieldhouse", "Day 1"], None)


async def test_query_count_does_not_grow_with_items(runtime, player, enter_event):
    await enter_event()
    await list_upcoming_values(player, "title")
    with record_queries(runtime) as first_statements:
        await list_upcoming_values(player, "title")
    for _ in range(3):
        await enter_event()

    with record_queries(runtime) as second_statements:
        await list_upcoming_values(player, "title")

    assert len(second_statements) == len(first_statements)


async def test_session_request_is_action_item_of_coach_only(runtime, player, sign_in):
    coach = await sign_in(roles=["player", "coach"])
    await create_coach(runtime, coach.user)

    await create_requested_session(player, coach)

    assert await list_upcoming_values(coach, "status", "actionItems") == ["answer_due"]
    assert await list_upcoming_values(player, "status") == ["awaiting_coach"]
