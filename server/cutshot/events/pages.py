"""The public page of an event, for spectators with no account."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from cutshot.context import Context, ContextDep
from cutshot.core.formatting import format_date_time, format_money
from cutshot.core.templates import render_template
from cutshot.events.models import Event, EventStatus
from cutshot.matches.draw_cache import get_draw_body
from cutshot.matches.schemas import DrawResponse

router = APIRouter()


async def find_published_event(context: Context, event_id: str) -> Event | None:
    try:
        event = await context.session.get(Event, UUID(event_id))
    except ValueError:
        return None
    return event if event and event.status is not EventStatus.DRAFT else None


@router.get("/events/{event_id}")
async def render_event_page(context: ContextDep, event_id: str) -> HTMLResponse:
    event = await find_published_event(context, event_id)
    if event is None:
        return HTMLResponse(render_template("event_not_found.html"), status_code=404)
    html = render_template(
        "event.html",
        event=event,
        draw=DrawResponse.model_validate_json(await get_draw_body(context, event)),
        format_money=format_money,
        format_date_time=format_date_time,
    )
    return HTMLResponse(html)
