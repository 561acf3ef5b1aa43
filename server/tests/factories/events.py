from datetime import timedelta

from cutshot.core.enums import Division, PaymentMode, Surface
from cutshot.events.models import Event, EventCategory, EventStatus, EventType, SkillLevel
from cutshot.rules.formats import DrawOptions, EventFormat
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
