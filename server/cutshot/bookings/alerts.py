"""Tells open slot pickers, and the users who asked, that a court's slots changed."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from cutshot.bookings.availability import fetch_free_slots
from cutshot.bookings.models import SlotAlert
from cutshot.bookings.notices import build_slot_opened_notice
from cutshot.bookings.slots import list_offered_slots, split_into_slots
from cutshot.context import Context
from cutshot.core.errors import ConflictError
from cutshot.core.realtime import get_room_name
from cutshot.courts.hours import Period
from cutshot.courts.models import Court
from cutshot.notifications.service import send_notifications


class SlotAlreadyFreeError(ConflictError):
    code = "slot_already_free"


async def add_alert(context: Context, court: Court, user_id: UUID, start_at: datetime) -> None:
    period = Period(start_at, start_at + timedelta(minutes=court.slot_minutes or 0))
    if await fetch_free_slots(context, court.id, split_into_slots(court, period, context.now)):
        raise SlotAlreadyFreeError(f"start_at={start_at.isoformat()} is free at court_id={court.id}")
    statement = insert(SlotAlert).values(court_id=court.id, start_at=start_at, user_id=user_id)
    await context.session.execute(statement.on_conflict_do_nothing())


async def remove_alert(context: Context, court_id: UUID, user_id: UUID, start_at: datetime) -> None:
    await context.session.execute(
        delete(SlotAlert).filter_by(court_id=court_id, start_at=start_at, user_id=user_id)
    )


async def send_due_alerts(context: Context, court: Court) -> None:
    alert_statement = select(SlotAlert.start_at).where(SlotAlert.court_id == court.id)
    alert_starts = set(await context.session.scalars(alert_statement))
    if not alert_starts:
        return
    slots = [slot for slot in list_offered_slots(court, context.now) if slot.start in alert_starts]
    free_starts = [slot.start for slot in await fetch_free_slots(context, court.id, slots)]
    rows = await context.session.execute(
        delete(SlotAlert)
        .where(SlotAlert.court_id == court.id, SlotAlert.start_at.in_(free_starts))
        .returning(SlotAlert.user_id, SlotAlert.start_at)
    )
    notices = [(user_id, build_slot_opened_notice(court, start_at)) for user_id, start_at in rows]
    await send_notifications(context, notices)


async def publish_availability(context: Context, court: Court) -> None:
    """Call under the court's lock, after any write that takes or frees its time."""
    context.emit_event("court:availability", {"courtId": court.id}, get_room_name("court", court.id))
    await send_due_alerts(context, court)


async def delete_past_alerts(context: Context) -> None:
    await context.session.execute(delete(SlotAlert).where(SlotAlert.start_at <= context.now))
