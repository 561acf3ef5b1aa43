from datetime import date
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from cutshot.core.schemas import ApiModel


class AnalyticsEvent(StrEnum):
    """A closed list, so that no client can store an identifier as an event name."""

    APP_OPENED = "app_opened"
    CHECKOUT_VIEWED = "checkout_viewed"
    COACH_VIEWED = "coach_viewed"
    COURT_VIEWED = "court_viewed"
    EVENT_VIEWED = "event_viewed"
    MATCH_VIEWED = "match_viewed"
    RANKINGS_VIEWED = "rankings_viewed"


class AnalyticsBatch(ApiModel):
    counts: dict[AnalyticsEvent, Annotated[int, Field(ge=1, le=1000)]]


class DailyEventCountResponse(ApiModel):
    day: date
    event_name: str
    event_count: int
