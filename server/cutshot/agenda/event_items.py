"""Agenda items of the registrations in which a user plays or for which the user pays."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, case, select, union

from cutshot.agenda.schemas import AgendaItem, AgendaStatus
from cutshot.context import Context
from cutshot.core.enums import PaymentMode
from cutshot.core.pagination import PageRequest, fetch_page
from cutshot.events.models import Event, EventStatus
from cutshot.matches.models import Draw
from cutshot.payments.models import PaymentKind
from cutshot.registrations.models import ACTIVE_STATUSES, LineupMember, Registration, RegistrationStatus
from cutshot.registrations.queries import WAITLIST_POSITION
from cutshot.rules.league_dates import generate_league_dates
from cutshot.teams.models import Team

# How long after its start a league date stays among the upcoming items.
LEAGUE_DATE_DURATION = timedelta(hours=4)


def select_registrations(user_id: UUID) -> Select[*tuple[Any, ...]]:
    registration_ids = union(
        select(LineupMember.registration_id).filter_by(user_id=user_id, is_active=True),
        select(Registration.id).filter_by(user_id=user_id),
    )
    waitlist_position = case((Registration.status == RegistrationStatus.WAITLISTED, WAITLIST_POSITION))
    return (
        select(
            Registration, Event, Team.name.label("team_name"), waitlist_position.label("waitlist_position")
        )
        .join_from(Registration, Event)
        .outerjoin(Team, Team.id == Registration.team_id)
        .where(Registration.id.in_(registration_ids))
    )


def get_status(event: Event, registration: Registration, user_id: UUID) -> AgendaStatus:
    if registration.withdrawn_at:
        return AgendaStatus.WITHDRAWN
    if registration.status == RegistrationStatus.WAITLISTED:
        return AgendaStatus.WAITLISTED
    if registration.status == RegistrationStatus.PENDING_PAYMENT:
        if registration.user_id != user_id:
            return AgendaStatus.AWAITING_TEAMMATE_PAYMENT
        return AgendaStatus.OFFERED if registration.is_offer else AgendaStatus.PAYMENT_DUE
    if event.status == EventStatus.COMPLETED:
        return AgendaStatus.FINISHED
    return AgendaStatus.LIVE if event.status == EventStatus.IN_PROGRESS else AgendaStatus.CONFIRMED


def build_item(row: Row[*tuple[Any, ...]], user_id: UUID) -> AgendaItem:
    event, registration = row.Event, row.Registration
    owes_in_person = (
        registration.user_id == user_id
        and registration.payment_mode == PaymentMode.IN_PERSON
        and registration.paid_in_person_at is None
    )
    return AgendaItem(
        kind=PaymentKind.EVENT,
        purchase_id=registration.id,
        status=get_status(event, registration, user_id),
        title=event.name,
        venue=event.venue_text,
        detail=row.team_name,
        surface=event.surface,
        source_id=event.id,
        start_at=event.start_at,
        time_zone=event.time_zone,
        link=f"events/{event.id}",
        payment_due_at=registration.payment_due_at,
        in_person_due_cents=registration.fee_cents if owes_in_person else 0,
        waitlist_position=None if registration.is_promotion_paused else row.waitlist_position,
        final_rank=registration.final_rank,
    )


def expand_league_dates(item: AgendaItem, dates: list[datetime], now: datetime) -> list[AgendaItem]:
    """Return one item per remaining date, or the last date's until the league completes."""
    items = [
        item.model_copy(
            update={
                "start_at": start_at,
                "status": AgendaStatus.LIVE if start_at <= now else AgendaStatus.CONFIRMED,
                "detail": " · ".join(filter(None, [item.detail, f"Week {index + 1} of {len(dates)}"])),
            }
        )
        for index, start_at in enumerate(sorted(dates))
    ]
    return [item for item in items if item.start_at + LEAGUE_DATE_DURATION > now] or items[-1:]


async def list_upcoming_items(context: Context, user_id: UUID, limit: int) -> list[AgendaItem]:
    rows = await context.session.execute(
        select_registrations(user_id)
        .add_columns(Draw.date_starts)
        .outerjoin(Draw, Draw.event_id == Event.id)
        .where(Event.status.not_in([EventStatus.COMPLETED, EventStatus.CANCELLED]))
        .where(Registration.status.in_(ACTIVE_STATUSES))
        .order_by(Event.start_at)
        .limit(limit)
    )
    items = []
    for row in rows:
        event, item = row.Event, build_item(row, user_id)
        if event.recurrence and item.status in (AgendaStatus.CONFIRMED, AgendaStatus.LIVE):
            dates = row.date_starts or generate_league_dates(
                event.start_at, event.time_zone, event.recurrence
            )
            items += expand_league_dates(item, dates, context.now)
        else:
            items.append(item)
    return items


async def list_past_items(context: Context, user_id: UUID, page: PageRequest) -> list[AgendaItem]:
    statement = select_registrations(user_id).where(
        Event.status == EventStatus.COMPLETED, Registration.status == RegistrationStatus.CONFIRMED
    )
    rows, _ = await fetch_page(
        context.session, statement, [Event.start_at, Registration.id], page, descending=True
    )
    return [build_item(row, user_id) for row in rows]
