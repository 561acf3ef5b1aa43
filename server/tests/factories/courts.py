from cutshot.courts import service
from cutshot.courts.hours import WEEKDAYS
from cutshot.courts.schemas import CourtInput


def build_hours(open_time="08:00", close_time="22:00", **exceptions):
    return {weekday: [open_time, close_time] for weekday in WEEKDAYS} | exceptions


def build_court_body(**overrides):
    """The request body of a court that takes bookings of one hour at $40, from 08:00 to 22:00."""
    return {
        "name": "Eastside Fieldhouse",
        "surface": "indoor",
        "lat": 35.78,
        "lng": -78.57,
        "address": "410 Depot Street",
        "city": "Raleigh",
        "state": "NC",
        "timeZone": "America/New_York",
        "hours": build_hours(),
        "isReservable": True,
        "slotMinutes": 60,
        "pricePerSlotCents": 4000,
    } | overrides


async def create_court(runtime, **body_overrides):
    async with runtime.open_context() as context:
        return await service.create_court(context, CourtInput(**build_court_body(**body_overrides)))
