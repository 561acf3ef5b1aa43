"""The public list of entries, and the organizer's list with its search and filters."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from cutshot.context import Context
from cutshot.core.enums import PaymentMode
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.core.text import normalize_for_search
from cutshot.events.models import Event
from cutshot.registrations import responses
from cutshot.registrations.models import ACTIVE_STATUSES, Registration, RegistrationStatus
from cutshot.registrations.policies import RUNNING_STATUSES
from cutshot.registrations.queries import IS_REPLACEMENT_CANDIDATE, select_named_registrations
from cutshot.registrations.schemas import (
    EntryResponse,
    RegistrationCounts,
    RegistrationFilter,
    RegistrationResponse,
    RegistrationSummary,
    TeamEventResponse,
)

IS_CONFIRMED = Registration.status == RegistrationStatus.CONFIRMED

FILTER_CONDITIONS: dict[RegistrationFilter, ColumnElement[bool]] = {
    RegistrationFilter.ACTIVE: Registration.status.in_(ACTIVE_STATUSES),
    RegistrationFilter.CONFIRMED: IS_CONFIRMED,
    RegistrationFilter.PENDING_PAYMENT: Registration.status == RegistrationStatus.PENDING_PAYMENT,
    RegistrationFilter.WAITLISTED: Registration.status == RegistrationStatus.WAITLISTED,
    RegistrationFilter.UNPAID: and_(
        IS_CONFIRMED,
        Registration.fee_cents > 0,
        Registration.payment_mode == PaymentMode.IN_PERSON,
        Registration.paid_in_person_at.is_(None),
    ),
    RegistrationFilter.NOT_CHECKED_IN: and_(IS_CONFIRMED, Registration.checked_in_at.is_(None)),
    RegistrationFilter.CLOSED: Registration.status.not_in(ACTIVE_STATUSES),
    RegistrationFilter.REPLACEMENT: IS_REPLACEMENT_CANDIDATE,
}


async def list_entries(context: Context, event: Event, page: PageRequest) -> Page[EntryResponse]:
    """List the confirmed registrations by final rank, then seed, then registration order."""
    statement = select_named_registrations().where(Registration.event_id == event.id, IS_CONFIRMED)
    sort_keys = (
        func.coalesce(Registration.final_rank, Registration.seed, 2**31 - 1),
        Registration.sequence,
    )
    rows, next_cursor = await fetch_page(context.session, statement, sort_keys, page)
    return Page(items=await responses.build_entries(context, event, rows), next_cursor=next_cursor)


async def list_team_events(context: Context, team_id: UUID, page: PageRequest) -> Page[TeamEventResponse]:
    statement = (
        select(
            Registration.event_id,
            Registration.status,
            Registration.final_rank,
            Registration.withdrawn_at.is_not(None).label("is_withdrawn"),
            Event.name.label("event_name"),
            Event.status.label("event_status"),
            Event.surface,
            Event.start_at,
            Event.time_zone,
        )
        .join(Event)
        .where(Registration.team_id == team_id, Registration.status.in_(ACTIVE_STATUSES))
    )
    sort_keys = (Event.start_at, Event.id)
    rows, next_cursor = await fetch_page(context.session, statement, sort_keys, page, descending=True)
    return Page(items=[TeamEventResponse.model_validate(row) for row in rows], next_cursor=next_cursor)


async def find_matching_ids(context: Context, event: Event, search: str) -> list[UUID]:
    """Match each word of `search` in the names of an entry and its players, ignoring case and accents."""
    words = normalize_for_search(search).split()
    rows = await context.session.execute(
        select_named_registrations().where(Registration.event_id == event.id)
    )
    matching_ids = []
    for entry in await responses.build_entries(context, event, rows.all()):
        names = [entry.name, *(f"{player.display_name} {player.username or ''}" for player in entry.players)]
        text = normalize_for_search(" ".join(names))
        if all(word in text for word in words):
            matching_ids.append(entry.id)
    return matching_ids


async def list_registrations(
    context: Context, event: Event, status: RegistrationFilter, search: str, page: PageRequest
) -> Page[RegistrationResponse]:
    statement = responses.select_registration_rows(event).where(FILTER_CONDITIONS[status])
    if search.strip():
        statement = statement.where(Registration.id.in_(await find_matching_ids(context, event, search)))
    rows, next_cursor = await fetch_page(context.session, statement, [Registration.sequence], page)
    return Page(items=await responses.build_registrations(context, event, rows), next_cursor=next_cursor)


async def summarize_registrations(context: Context, event: Event) -> RegistrationSummary:
    columns = [func.count().filter(condition).label(name) for name, condition in FILTER_CONDITIONS.items()]
    counts = await context.session.execute(select(*columns).where(Registration.event_id == event.id))
    return RegistrationSummary(
        event_name=event.name,
        capacity=event.capacity,
        registers_teams=event.registers_teams,
        is_finished=event.status not in RUNNING_STATUSES,
        counts=RegistrationCounts.model_validate(counts.one()),
    )
