"""Lists of published events. The search coordinates are query parameters only, and are never stored."""

import math
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, TextClause, func, or_, select

from cutshot.context import Context
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.events.models import IS_ACTIVE, Event, EventStatus
from cutshot.events.schemas import EventSearch, EventSummary

EARTH_RADIUS_MILES = 3958.8


def build_radius_conditions(lat: float, lng: float, radius_miles: int) -> list[ColumnElement[bool]]:
    """Return a bounding box test, which the GiST index answers, and the exact haversine test."""
    radius_radians = radius_miles / EARTH_RADIUS_MILES
    cos_lat = math.cos(math.radians(lat))
    lat_span = math.degrees(radius_radians)
    lng_span = math.degrees(math.asin(min(math.sin(radius_radians) / cos_lat, 1)))
    bounding_box = func.box(
        func.point(lng - lng_span, lat - lat_span), func.point(lng + lng_span, lat + lat_span)
    )
    lat_term = func.power(func.sind((Event.lat - lat) * 0.5), 2)
    lng_term = func.power(func.sind((Event.lng - lng) * 0.5), 2) * func.cosd(Event.lat) * cos_lat
    return [
        func.point(Event.lng, Event.lat).bool_op("<@")(bounding_box),
        lat_term + lng_term <= math.sin(radius_radians / 2) ** 2,
    ]


def build_filter_conditions(context: Context, search: EventSearch) -> list[ColumnElement[bool]]:
    conditions = []
    if search.type:
        conditions.append(Event.type == search.type)
    if search.division:
        conditions.append(Event.division.in_(search.division))
    if search.skill_level:
        conditions.append(Event.skill_level.in_(search.skill_level))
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
        select(Event).where(*conditions),
        [Event.start_at, Event.id],
        page,
        descending=descending,
    )
    return Page(items=[EventSummary.model_validate(row.Event) for row in rows], next_cursor=next_cursor)


async def search_events(context: Context, search: EventSearch, page: PageRequest) -> Page[EventSummary]:
    radius_conditions = build_radius_conditions(search.lat, search.lng, search.radius_miles)
    filter_conditions = build_filter_conditions(context, search)
    return await fetch_event_page(context, [IS_ACTIVE, *radius_conditions, *filter_conditions], page)


async def list_court_events(context: Context, court_id: UUID, page: PageRequest) -> Page[EventSummary]:
    return await fetch_event_page(context, [IS_ACTIVE, Event.court_id == court_id], page)
