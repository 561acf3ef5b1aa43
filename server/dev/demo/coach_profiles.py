"""The demo's coaches. Every person and certification here is fictional."""

from dataclasses import dataclass

from cutshot.coaching.schemas import Speciality
from cutshot.core.enums import PaymentMode, Surface

EVERY_DAY = (0, 1, 2, 3, 4, 5, 6)


@dataclass(frozen=True, kw_only=True)
class DemoCoach:
    username: str
    display_name: str
    certification: str
    bio: str
    specialities: tuple[Speciality, ...]
    surfaces: tuple[Surface, ...] = (Surface.SAND,)
    location_name: str
    city_name: str = "Raleigh NC"
    price_per_hour_cents: int
    payment_mode: PaymentMode = PaymentMode.IN_APP
    offers_trial: bool = True
    weekdays: tuple[int, ...]
    hour_ranges: tuple[tuple[int, int], ...]
    is_verified: bool = True


DEMO_COACHES = [
    DemoCoach(
        username="renee",
        display_name="Renee Cole",
        certification="Beach level 2",
        bio="I help B and BB players side out under pressure. "
        "Expect lots of reps and one thing to work on each week.",
        specialities=(Speciality.SERVING, Speciality.PASSING, Speciality.SHOT_SELECTION),
        location_name="Lakeside Sand Courts",
        price_per_hour_cents=5500,
        weekdays=EVERY_DAY,
        hour_ranges=((8, 11), (16, 20)),
    ),
    DemoCoach(
        username="darius.webb",
        display_name="Darius Webb",
        certification="Indoor level 3",
        bio="Former college middle. We film your approach, fix the footwork, then add the arm.",
        specialities=(Speciality.ATTACKING, Speciality.BLOCKING),
        surfaces=(Surface.INDOOR,),
        location_name="Eastside Fieldhouse",
        price_per_hour_cents=7000,
        offers_trial=False,
        weekdays=(1, 3, 5),
        hour_ranges=((17, 21),),
    ),
    DemoCoach(
        username="camila.duarte",
        display_name="Camila Duarte",
        certification="Beach level 3",
        bio="Twelve seasons as a defender. I teach you to read the hitter and move before the swing.",
        specialities=(Speciality.DEFENSE, Speciality.STRATEGY),
        location_name="Northgate Beach Club",
        price_per_hour_cents=8500,
        weekdays=(0, 2, 4, 5),
        hour_ranges=((7, 12),),
    ),
    DemoCoach(
        username="ben.takeda",
        display_name="Ben Takeda",
        certification="Foundation coach",
        bio="Never played? Good. Four sessions with me and you’ll be ready for a pickup game.",
        specialities=(Speciality.BEGINNERS, Speciality.PASSING, Speciality.SERVING),
        surfaces=(Surface.GRASS, Surface.SAND),
        location_name="Juniper Meadow",
        city_name="Cary NC",
        price_per_hour_cents=3500,
        payment_mode=PaymentMode.IN_PERSON,
        weekdays=(5, 6),
        hour_ranges=((9, 16),),
    ),
    DemoCoach(
        username="ingrid.holm",
        display_name="Ingrid Holm",
        certification="Indoor level 2",
        bio="Setter for twenty years, club coach for ten. Clean hands first, then tempo and decisions.",
        specialities=(Speciality.SETTING, Speciality.JUNIORS),
        surfaces=(Surface.INDOOR, Surface.SAND),
        location_name="Eastside Fieldhouse",
        price_per_hour_cents=6000,
        weekdays=(1, 2, 3, 6),
        hour_ranges=((15, 19),),
    ),
    DemoCoach(
        username="kofi.mensah",
        display_name="Kofi Mensah",
        certification="Beach level 1",
        bio="Bring your partner. We work on calls, serve targets and a plan for the last five points.",
        specialities=(Speciality.STRATEGY, Speciality.SHOT_SELECTION, Speciality.BLOCKING),
        location_name="Bull City Sand Yard",
        city_name="Durham NC",
        price_per_hour_cents=4500,
        offers_trial=False,
        weekdays=(0, 2, 4, 6),
        hour_ranges=((12, 14), (17, 20)),
    ),
    DemoCoach(
        username="paige.norris",
        display_name="Paige Norris",
        certification="Beach level 1, certificate 20417",
        bio="High school coach who wants more kids on the sand.",
        specialities=(Speciality.JUNIORS, Speciality.BEGINNERS),
        location_name="Millpond Park",
        price_per_hour_cents=4000,
        weekdays=(5,),
        hour_ranges=((9, 13),),
        is_verified=False,
    ),
]
