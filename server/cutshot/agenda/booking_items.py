from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select

from cutshot.agenda.schemas import AgendaItem, AgendaStatus
from cutshot.bookings.models import ACTIVE_STATUSES, BookingStatus, CourtBooking
from cutshot.context import Context
from cutshot.core.pagination import PageRequest, fetch_page
from cutshot.courts.models import Court
from cutshot.payments.models import PaymentKind


def select_bookings(user_id: UUID) -> Select[CourtBooking, Court]:
    return select(CourtBooking, Court).join_from(CourtBooking, Court).where(CourtBooking.user_id == user_id)


def get_status(booking: CourtBooking, now: datetime) -> AgendaStatus:
    if booking.status == BookingStatus.PENDING:
        return AgendaStatus.PAYMENT_DUE
    return AgendaStatus.FINISHED if booking.end_at <= now else AgendaStatus.CONFIRMED


def build_item(booking: CourtBooking, court: Court, now: datetime) -> AgendaItem:
    return AgendaItem(
        kind=PaymentKind.COURT,
        purchase_id=booking.id,
        status=get_status(booking, now),
        title=court.name,
        venue=court.address or court.city,
        detail="Court booking",
        surface=court.surface,
        source_id=court.id,
        start_at=booking.start_at,
        end_at=booking.end_at,
        time_zone=court.time_zone,
        link=f"bookings/{booking.id}",
        payment_due_at=booking.payment_due_at,
    )


async def list_upcoming_items(context: Context, user_id: UUID, limit: int) -> list[AgendaItem]:
    rows = await context.session.execute(
        select_bookings(user_id)
        .where(CourtBooking.status.in_(ACTIVE_STATUSES), CourtBooking.end_at > context.now)
        .order_by(CourtBooking.start_at)
        .limit(limit)
    )
    return [build_item(booking, court, context.now) for booking, court in rows]


async def list_past_items(context: Context, user_id: UUID, page: PageRequest) -> list[AgendaItem]:
    statement = select_bookings(user_id).where(
        CourtBooking.status == BookingStatus.CONFIRMED, CourtBooking.end_at <= context.now
    )
    rows, _ = await fetch_page(
        context.session, statement, [CourtBooking.start_at, CourtBooking.id], page, descending=True
    )
    return [build_item(row.CourtBooking, row.Court, context.now) for row in rows]
