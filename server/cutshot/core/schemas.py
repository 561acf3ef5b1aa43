"""Base model and constrained types of request and response bodies."""

from datetime import UTC, datetime
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

TIME_ZONES = available_timezones()


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )


def collapse_whitespace(value: str) -> str:
    return " ".join(value.split())


def validate_time_zone(value: str) -> str:
    if value not in TIME_ZONES:
        raise ValueError(f"time_zone={value!r} is not an IANA time zone")
    return value


def normalize_timestamp(value: datetime) -> datetime:
    if not 2000 <= value.year <= 2100:
        raise ValueError(f"year={value.year} is outside 2000-2100")
    return value.astimezone(UTC)


Name = Annotated[str, Field(min_length=1, max_length=60), AfterValidator(collapse_whitespace)]
Timestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
