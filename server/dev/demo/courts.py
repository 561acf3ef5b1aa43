"""Fictional venues around Raleigh, with the lights and in-app booking that the bundled directory lacks."""

from typing import Any

from cutshot.courts import corrections, service
from cutshot.courts.hours import WEEKDAYS
from cutshot.courts.schemas import CourtInput
from dev.demo.state import TIME_ZONE, DemoState


def build_hours(open_time: str, close_time: str, **exceptions: list[str] | None) -> dict[str, Any]:
    return {weekday: [open_time, close_time] for weekday in WEEKDAYS} | exceptions


DEMO_COURTS: list[dict[str, Any]] = [
    {
        "name": "Lakeside Sand Courts",
        "surface": "sand",
        "lat": 35.7702,
        "lng": -78.6795,
        "address": "88 Heron Point Road",
        "city": "Raleigh",
        "description": "Deep washed sand by the water, with tournament nets and an outdoor shower.",
        "phone": "(919) 555-0142",
        "website": "https://lakeside.example",
        "hours": build_hours("07:00", "22:00"),
        "amenities": ["lights", "nets", "parking", "restrooms"],
        "is_reservable": True,
        "slot_minutes": 60,
        "price_per_slot_cents": 2400,
    },
    {
        "name": "Millpond Park",
        "surface": "sand",
        "lat": 35.8264,
        "lng": -78.6032,
        "address": "1720 Millpond Lane",
        "city": "Raleigh",
        "description": "First come, first served. Winners stay on when people are waiting.",
        "court_count": 4,
        "hours": build_hours("06:00", "21:00"),
        "amenities": ["lights", "water"],
    },
    {
        "name": "Northgate Beach Club",
        "surface": "sand",
        "lat": 35.8741,
        "lng": -78.6712,
        "address": "5 Dune Court",
        "city": "Raleigh",
        "description": "Floodlit sand with a patio, open until 2 AM on Fridays and Saturdays.",
        "phone": "(919) 555-0177",
        "website": "https://northgate.example",
        "hours": build_hours("11:00", "23:00", fri=["11:00", "02:00"], sat=["09:00", "02:00"]),
        "amenities": ["lights", "nets", "parking", "restrooms", "water"],
        "is_reservable": True,
        "slot_minutes": 60,
        "price_per_slot_cents": 3200,
    },
    {
        "name": "Eastside Fieldhouse",
        "surface": "indoor",
        "lat": 35.7768,
        "lng": -78.5664,
        "address": "410 Depot Street",
        "city": "Raleigh",
        "phone": "(919) 555-0119",
        "website": "https://eastside.example",
        "hours": build_hours("08:00", "22:00", sun=["10:00", "20:00"], mon=None),
        "amenities": ["lights", "nets", "parking", "restrooms", "water"],
        "is_reservable": True,
        "slot_minutes": 60,
        "price_per_slot_cents": 4000,
    },
    {
        "name": "Juniper Meadow",
        "surface": "grass",
        "lat": 35.7743,
        "lng": -78.7689,
        "address": "260 Juniper Meadow Way",
        "city": "Cary",
        "description": "A level, lined lawn. The net is up when you arrive.",
        "phone": "(919) 555-0163",
        "hours": build_hours("08:00", "20:00"),
        "amenities": ["nets", "parking"],
        "is_reservable": True,
        "slot_minutes": 90,
        "price_per_slot_cents": 1500,
    },
    {
        "name": "Bull City Sand Yard",
        "surface": "sand",
        "lat": 35.9871,
        "lng": -78.8873,
        "address": "31 Kiln Street",
        "city": "Durham",
        "phone": "(919) 555-0188",
        "hours": build_hours("09:00", "22:00"),
        "amenities": ["lights", "nets", "restrooms"],
        "is_reservable": True,
        "slot_minutes": 30,
        "price_per_slot_cents": 1250,
    },
]


async def create_demo_courts(state: DemoState) -> None:
    state.clock.set_time(state.get_local_time(-1, 19))
    async with state.runtime.open_context() as context:
        for fields in DEMO_COURTS:
            body = CourtInput(**fields, state="NC", time_zone=TIME_ZONE.key)
            state.court_ids[body.name] = (await service.create_court(context, body)).id
        await corrections.suggest_correction(
            context,
            state.court_ids["Millpond Park"],
            state.player_ids[0],
            "There's a parking lot now, behind the picnic shelter.",
        )
