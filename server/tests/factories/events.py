from datetime import timedelta

from pydantic_core import to_jsonable_python

from cutshot.core.enums import Division, PaymentMode, Surface
from cutshot.events.models import Event, EventCategory, EventStatus, EventType, SkillLevel
from cutshot.events.schemas import EventInput
from cutshot.rules.formats import DrawOptions, EventFormat
from dev.accounts import RALEIGH_CITY_ID
from tests.support import insert_rows


async def create_event(runtime, organizer_user, **overrides):
    """Insert an open, free single-elimination tournament of individuals that starts in 7 days."""
    now = runtime.integrations.clock.get_time()
    fields = {
        "organizer_id": organizer_user.id,
        "type": EventType.TOURNAMENT,
        "status": EventStatus.OPEN,
        "name": "Spring Open",
        "division": Division.BB,
        "skill_level": SkillLevel.INTERMEDIATE,
        "category": EventCategory.ANY,
        "surface": Surface.SAND,
        "venue_text": "100 Test Street",
        "city_id": RALEIGH_CITY_ID,
        "city": "Raleigh",
        "lat": 35.78,
        "lng": -78.64,
        "time_zone": "America/New_York",
        "court_count": 2,
        "start_at": now + timedelta(days=7),
        "format": EventFormat.SINGLE_ELIMINATION,
        "draw_options": DrawOptions(),
        "team_size": 1,
        "capacity": 16,
        "fee_cents": 0,
        "payment_mode": PaymentMode.IN_APP,
        "created_at": now,
    }
    event = Event(**fields | overrides)
    await insert_rows(runtime, event)
    return event


def build_event_body(**overrides):
    """The request body of a free doubles tournament on 2027-03-20 at 09:00 in Raleigh."""
    return {
        "type": "tournament",
        "name": "Spring Open",
        "division": "BB",
        "venueText": "100 Test Street",
        "cityId": RALEIGH_CITY_ID,
        "startAt": "2027-03-20T13:00:00Z",
        "format": "single_elimination",
        "capacity": 16,
    } | overrides


async def edit_event(client, event, **changes):
    """Send the fields of `event` with the camelCase `changes`, and return the response."""
    body = EventInput.model_validate(event).model_dump(mode="json") | to_jsonable_python(changes)
    return await client.put(f"/api/events/{event.id}", json=body)
