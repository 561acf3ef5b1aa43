"""Lists of published events. The search coordinates are query parameters only, and are never stored."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, TextClause, or_, select, text

from cutshot.context import Context
from cutshot.core.enums import Division
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.events.models import IS_ACTIVE, Event, EventStatus, EventType, SkillLevel
from cutshot.events.schemas import EventSummary

EARTH_RADIUS_MILES = 3958.8

# The GiST index answers the bounding box test; the haversine test then removes the box's corners.
IS_WITHIN_RADIUS = text("""
    point(lng, lat) <@ box(
        point(:lng - :lng_span, :lat - :lat_span), point(:lng + :lng_span, :lat + :lat_span)
    )
    AND sind((lat - :lat) / 2) ^ 2 + cosd(lat) * cosd(:lat) * sind((lng - :lng) / 2) ^ 2 <= :max_haversine
""")
# Columns, not entities: loading an Event also parses its draw options, which no list shows.
SELECT_SUMMARIES = select(
    *(column for column in Event.__table__.columns if column.name in EventSummary.model_fields)
)


@dataclass(frozen=True)
class EventSearch:
    lat: float
    lng: float
    radius_miles: int
    type: EventType | None
    divisions: list[Division] | None
    skill_levels: list[SkillLevel] | None
    start_from: datetime | None
    start_before: datetime | None


def build_radius_condition(lat: float, lng: float, radius_miles: int) -> TextClause:
    radius_radians = radius_miles / EARTH_RADIUS_MILES
    lng_span_radians = math.asin(min(math.sin(radius_radians) / math.cos(math.radians(lat)), 1))
    return IS_WITHIN_RADIUS.bindparams(
        lat=lat,
        lng=lng,
        lat_span=math.degrees(radius_radians),
        lng_span=math.degrees(lng_span_radians),
        max_haversine=math.sin(radius_radians / 2) ** 2,
    )


def build_filter_conditions(context: Context, search: EventSearch) -> list[ColumnElement[bool]]:
    conditions = []
    if search.type:
        conditions.append(Event.type == search.type)
    if search.divisions:
        conditions.append(Event.division.in_(search.divisions))
    if search.skill_levels:
        conditions.append(Event.skill_level.in_(search.skill_levels))
    if search.start_before:
        conditions.append(Event.start_at < search.start_before)
    if search.start_from and search.start_from <= context.now:
        conditions.append(or_(Event.start_at >= search.start_from, Event.status == EventStatus.IN_PROGRESS))
    elif search.start_from:
        conditions.append(Event.start_at >= search.start_from)
    return conditions


async def fetch_event_page(
    context: Context,
    conditions: Sequence[ColumnElement[bool] | TextClause],
    page: PageRequest,
    *,
    descending: bool = False,
) -> Page[EventSummary]:
    rows, next_cursor = await fetch_page(
        context.session,
        SELECT_SUMMARIES.where(*conditions),
        [Event.start_at, Event.id],
        page,
        descending=descending,
    )
    return Page(items=[EventSummary.model_validate(row._asdict()) for row in rows], next_cursor=next_cursor)


async def search_events(context: Context, search: EventSearch, page: PageRequest) -> Page[EventSummary]:
    radius_condition = build_radius_condition(search.lat, search.lng, search.radius_miles)
    filter_conditions = build_filter_conditions(context, search)
    return await fetch_event_page(context, [IS_ACTIVE, radius_condition, *filter_conditions], page)


async def list_court_events(context: Context, court_id: UUID, page: PageRequest) -> Page[EventSummary]:
    return await fetch_event_page(context, [IS_ACTIVE, Event.court_id == court_id], page)
