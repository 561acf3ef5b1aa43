import pytest

from cutshot.events.models import EventStatus
from tests.factories.events import create_event


@pytest.mark.parametrize(
    ("phase", "expected_statuses"),
    [
        ("draft", ["draft"]),
        ("upcoming", ["full", "open"]),
        ("running", ["in_progress"]),
        ("past", ["cancelled", "completed"]),
    ],
)
async def test_phase_lists_the_organizers_own_events(runtime, organizer, player, phase, expected_statuses):
    for status in EventStatus:
        await create_event(runtime, organizer.user, status=status)
        await create_event(runtime, player.user, status=status)

    page = await organizer.get_json("/api/me/organized-events", phase=phase)

    assert sorted(event["status"] for event in page["items"]) == expected_statuses
