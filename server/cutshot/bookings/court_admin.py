"""An admin's changes to a court, which can conflict with its bookings."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import select

from cutshot.bookings.alerts import publish_availability
from cutshot.bookings.cancellation import refund_bookings
from cutshot.bookings.holds import lock_court_schedule
from cutshot.bookings.models import ACTIVE_STATUSES, CourtBlock, CourtBooking
from cutshot.bookings.schemas import (
    AdminBookingPage,
    AdminBookingResponse,
    BookingFields,
    CourtBlockCreate,
    CourtBlockResponse,
    CourtUpdate,
)
from cutshot.bookings.slots import SlotInPastError, is_within_hours
from cutshot.context import Context
from cutshot.core.errors import ConflictError
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.courts.hours import Period
from cutshot.courts.models import Court
from cutshot.courts.service import apply_court_input
from cutshot.payments import service as payments
from cutshot.payments.models import PaymentKind
from cutshot.users.models import User
from cutshot.users.schemas import UserSummary

ACTIVE_BOOKINGS_WITH_USERS = (
    select(CourtBooking, User).join(User).where(CourtBooking.status.in_(ACTIVE_STATUSES))
)


class BookingConflictError(ConflictError):
    code = "booking_conflict"


def build_admin_booking(booking: CourtBooking, user: User) -> AdminBookingResponse:
    fields = BookingFields.model_validate(booking)
    return AdminBookingResponse(**dict(fields), user=UserSummary.model_validate(user))


async def resolve_conflicts(
    context: Context, court: Court, is_conflicting: Callable[[Period], bool], cancel_booking_ids: list[UUID]
) -> None:
    """Refund the conflicting bookings if `cancel_booking_ids` names them all; otherwise raise their list."""
    statement = ACTIVE_BOOKINGS_WITH_USERS.where(
        CourtBooking.court_id == court.id, CourtBooking.end_at > context.now
    ).order_by(CourtBooking.end_at)
    rows = await context.session.execute(statement)
    conflicts = [(booking, user) for booking, user in rows if is_conflicting(booking.period)]
    if not {booking.id for booking, _ in conflicts}.issubset(cancel_booking_ids):
        raise BookingConflictError(
            f"the change conflicts with {len(conflicts)} bookings; repeat it with their cancel_booking_ids",
            bookings=[build_admin_booking(booking, user) for booking, user in conflicts],
        )
    if conflicts:
        await refund_bookings(context, court, [booking for booking, _ in conflicts])
    await publish_availability(context, court)


async def update_court(context: Context, court_id: UUID, body: CourtUpdate) -> Court:
    """A new price or slot length applies to new bookings only."""
    court = await lock_court_schedule(context, court_id)
    apply_court_input(court, body)

    def is_conflicting(period: Period) -> bool:
        return not (court.is_bookable and is_within_hours(court, period))

    await resolve_conflicts(context, court, is_conflicting, body.cancel_booking_ids)
    return court


async def create_block(context: Context, court_id: UUID, body: CourtBlockCreate) -> CourtBlock:
    if body.end_at <= context.now:
        raise SlotInPastError(f"end_at={body.end_at.isoformat()} is before now={context.now.isoformat()}")
    court = await lock_court_schedule(context, court_id)
    block = CourtBlock(court_id=court_id, start_at=body.start_at, end_at=body.end_at, reason=body.reason)
    context.session.add(block)
    await resolve_conflicts(context, court, body.period.overlaps, body.cancel_booking_ids)
    return block


async def delete_block(context: Context, court_id: UUID, block_id: UUID) -> None:
    court = await lock_court_schedule(context, court_id)
    if block := await context.session.scalar(select(CourtBlock).filter_by(id=block_id, court_id=court_id)):
        await context.session.delete(block)
        await publish_availability(context, court)


async def list_blocks(context: Context, court_id: UUID, page: PageRequest) -> Page[CourtBlockResponse]:
    statement = select(CourtBlock).where(CourtBlock.court_id == court_id, CourtBlock.end_at > context.now)
    rows, next_cursor = await fetch_page(context.session, statement, [CourtBlock.end_at, CourtBlock.id], page)
    items = [CourtBlockResponse.model_validate(row.CourtBlock) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def list_bookings(
    context: Context, court_id: UUID, page: PageRequest, *, is_past: bool
) -> AdminBookingPage:
    statement = ACTIVE_BOOKINGS_WITH_USERS.where(
        CourtBooking.court_id == court_id,
        CourtBooking.end_at <= context.now if is_past else CourtBooking.end_at > context.now,
    )
    sort_keys = [CourtBooking.end_at, CourtBooking.id]
    rows, next_cursor = await fetch_page(context.session, statement, sort_keys, page, descending=is_past)
    collected_cents = await payments.sum_collected_cents(context, PaymentKind.COURT, [court_id])
    return AdminBookingPage(
        items=[build_admin_booking(row.CourtBooking, row.User) for row in rows],
        next_cursor=next_cursor,
        collected_cents=collected_cents.get(court_id, 0),
    )
