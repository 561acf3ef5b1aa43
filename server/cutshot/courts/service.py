from uuid import UUID

from sqlalchemy import select

from cutshot.context import Context
from cutshot.core.errors import NotFoundError
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.courts.hours import list_upcoming_periods
from cutshot.courts.models import Court
from cutshot.courts.schemas import CourtInput, CourtResponse, PeriodResponse


async def get_court_or_raise(context: Context, court_id: UUID) -> Court:
    if court := await context.session.get(Court, court_id):
        return court
    raise NotFoundError(f"court_id={court_id} does not exist")


async def lock_court(context: Context, court_id: UUID) -> Court:
    """Serialize the writes to one court and its bookings. Rows that reference it can still be inserted."""
    court = await context.session.get(
        Court, court_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if court is None:
        raise NotFoundError(f"court_id={court_id} does not exist")
    return court


def build_court_response(context: Context, court: Court) -> CourtResponse:
    response = CourtResponse.model_validate(court)
    if court.price_per_slot_cents and context.integrations.payment_processor is None:
        response.is_bookable = False
    if court.hours:
        periods = list_upcoming_periods(court.hours, court.time_zone, context.now)
        response.open_periods = [PeriodResponse(start=start, end=end) for start, end in periods]
    return response


async def list_courts(
    context: Context, page: PageRequest, *, is_retired: bool = False
) -> Page[CourtResponse]:
    statement = select(Court).where(Court.is_retired == is_retired)
    rows, next_cursor = await fetch_page(context.session, statement, [Court.name, Court.id], page)
    return Page(items=[build_court_response(context, row.Court) for row in rows], next_cursor=next_cursor)


async def create_court(context: Context, body: CourtInput) -> Court:
    court = Court(**dict(body))
    context.session.add(court)
    await context.session.flush()
    return court


def apply_court_input(court: Court, body: CourtInput) -> None:
    for field_name in CourtInput.model_fields:
        setattr(court, field_name, getattr(body, field_name))
