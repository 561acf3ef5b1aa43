import re
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, HttpUrl

from cutshot.core.enums import Surface
from cutshot.core.schemas import ApiModel, Latitude, Longitude, Name, TimeZoneName
from cutshot.courts.hours import WeeklyHours
from cutshot.courts.models import Amenity
from cutshot.integrations.payment_processor import MINIMUM_CHARGE_CENTS
from cutshot.users.schemas import UserSummary

MAX_SLOT_PRICE_CENTS = 100_000


def convert_blank_to_none(value: Any) -> Any:
    return None if isinstance(value, str) and not value.strip() else value


def normalize_phone(value: str) -> str:
    digits = re.sub(r"[^0-9]", "", value).removeprefix("1")
    if len(digits) != 10:
        raise ValueError(f"phone has {len(digits)} digits, expected 10")
    return f"({digits[:3]}) {digits[3:6]}-{digits[6:]}"


def normalize_website(value: str) -> str:
    return str(HttpUrl(value if "://" in value else f"https://{value}"))


def sort_amenities(amenities: list[Amenity]) -> list[Amenity]:
    return sorted(set(amenities))


def validate_slot_price(price_cents: int) -> int:
    if 0 < price_cents < MINIMUM_CHARGE_CENTS:
        raise ValueError(f"price_per_slot_cents={price_cents}, expected 0 or at least {MINIMUM_CHARGE_CENTS}")
    return price_cents


BlankAsNone = BeforeValidator(convert_blank_to_none)
ShortText = Annotated[str, Field(max_length=200)]
LongText = Annotated[str, Field(min_length=1, max_length=1000)]
Phone = Annotated[str, Field(max_length=30), AfterValidator(normalize_phone)]
Website = Annotated[str, Field(max_length=300), AfterValidator(normalize_website)]
SlotPrice = Annotated[int, Field(ge=0, le=MAX_SLOT_PRICE_CENTS), AfterValidator(validate_slot_price)]


class CourtInput(ApiModel):
    name: Name
    surface: Surface
    lat: Latitude
    lng: Longitude
    address: Annotated[ShortText | None, BlankAsNone] = None
    city: Name
    state: Annotated[str, Field(pattern=r"^[A-Za-z]{2}$"), AfterValidator(str.upper)]
    time_zone: TimeZoneName
    description: Annotated[LongText | None, BlankAsNone] = None
    court_count: Annotated[int, Field(ge=1, le=99)] | None = None
    phone: Annotated[Phone | None, BlankAsNone] = None
    website: Annotated[Website | None, BlankAsNone] = None
    hours: WeeklyHours | None = None
    hours_note: Annotated[ShortText | None, BlankAsNone] = None
    amenities: Annotated[list[Amenity], AfterValidator(sort_amenities)] = Field(
        default_factory=list, max_length=20
    )
    is_reservable: bool = False
    slot_minutes: Annotated[int, Field(ge=30, le=240, multiple_of=15)] | None = None
    price_per_slot_cents: SlotPrice | None = None
    is_retired: bool = False


class PeriodResponse(ApiModel):
    start: datetime
    end: datetime


class CourtSummary(ApiModel):
    id: UUID
    name: str
    surface: Surface
    lat: float
    lng: float
    address: str | None
    city: str
    state: str
    time_zone: str
    photo_urls: list[str]


class CourtResponse(CourtSummary):
    description: str | None
    court_count: int | None
    phone: str | None
    website: str | None
    hours: WeeklyHours | None
    hours_note: str | None
    # The current or next periods, so that a cached response still tells whether the court is open.
    open_periods: list[PeriodResponse] = Field(default_factory=list)
    amenities: list[Amenity]
    is_reservable: bool
    is_bookable: bool
    slot_minutes: int | None
    price_per_slot_cents: int | None
    is_retired: bool


class CourtCorrectionCreate(ApiModel):
    message: LongText


class CourtCorrectionResponse(ApiModel):
    id: UUID
    court: CourtSummary
    user: UserSummary
    message: str
    created_at: datetime
