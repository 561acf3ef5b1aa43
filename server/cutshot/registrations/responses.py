"""Builds response bodies for any number of registrations with a constant number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, case, select

from cutshot.context import Context
from cutshot.events.models import Event
from cutshot.payments import service as payments
from cutshot.payments.models import PaymentKind
from cutshot.registrations.models import ACTIVE_STATUSES, LineupMember, Registration, RegistrationStatus
from cutshot.registrations.queries import IS_PROMOTABLE, WAITLIST_POSITION, select_named_registrations
from cutshot.registrations.schemas import EntryResponse, PaymentState, RegistrationResponse
from cutshot.users.models import User
from cutshot.users.schemas import UserSummary

RegistrationRows = Sequence[Row[*tuple[Any, ...]]]


def select_registration_rows(event: Event) -> Select[*tuple[Any, ...]]:
    """Select the rows that `build_registrations` takes."""
    position = case((IS_PROMOTABLE, WAITLIST_POSITION)).label("waitlist_position")
    return select_named_registrations().add_columns(position).where(Registration.event_id == event.id)


async def get_players(context: Context, registration_ids: list[UUID]) -> dict[UUID, list[UserSummary]]:
    statement = (
        select(LineupMember.registration_id, User.id, User.display_name, User.username, User.photo_url)
        .join(User)
        .where(LineupMember.registration_id.in_(registration_ids))
        .order_by(User.display_name, User.id)
    )
    players = defaultdict(list)
    for row in await context.session.execute(statement):
        players[row.registration_id].append(UserSummary.model_validate(row))
    return players


def build_entry(
    event: Event, registration: Registration, name: str, players: list[UserSummary]
) -> EntryResponse:
    is_active_team = registration.team_id is not None and registration.status in ACTIVE_STATUSES
    return EntryResponse(
        id=registration.id,
        name=name,
        team_id=registration.team_id,
        is_guest=registration.guest_name is not None,
        players=players,
        is_short=is_active_team and len(players) < event.team_size,
        is_withdrawn=registration.withdrawn_at is not None,
        seed=registration.seed,
        final_rank=registration.final_rank,
    )


async def build_entries(context: Context, event: Event, rows: RegistrationRows) -> list[EntryResponse]:
    players = await get_players(context, [row.Registration.id for row in rows])
    return [build_entry(event, row.Registration, row.name, players[row.Registration.id]) for row in rows]


def get_payment_state(registration: Registration, paid_cents: int) -> PaymentState:
    if paid_cents > 0:
        return PaymentState.PAID_IN_APP
    if registration.paid_in_person_at is not None:
        return PaymentState.PAID_IN_PERSON
    if registration.status == RegistrationStatus.PENDING_PAYMENT:
        return PaymentState.UNPAID
    if registration.status != RegistrationStatus.CONFIRMED or registration.fee_cents == 0:
        return PaymentState.NOT_DUE
    return PaymentState.WAIVED if registration.requires_in_app_payment else PaymentState.UNPAID


def build_registration(
    event: Event,
    entry: EntryResponse,
    registration: Registration,
    waitlist_position: int | None,
    paid_cents: int,
) -> RegistrationResponse:
    is_playing = registration.status == RegistrationStatus.CONFIRMED and not entry.is_withdrawn
    return RegistrationResponse(
        **dict(entry),
        event_id=registration.event_id,
        user_id=registration.user_id,
        status=registration.status,
        waitlist_position=waitlist_position,
        payment_due_at=registration.payment_due_at,
        is_offer=registration.is_offer,
        is_promotion_paused=registration.is_promotion_paused,
        allows_auto_charge=registration.allows_auto_charge,
        is_drawn=registration.is_drawn,
        is_missing_from_draw=is_playing and event.draw_published_at is not None and not registration.is_drawn,
        is_checked_in=registration.checked_in_at is not None,
        fee_cents=registration.fee_cents,
        payment_mode=registration.payment_mode,
        payment_state=get_payment_state(registration, paid_cents),
        paid_cents=paid_cents,
        created_at=registration.created_at,
    )


async def build_registrations(
    context: Context, event: Event, rows: RegistrationRows
) -> list[RegistrationResponse]:
    entries = await build_entries(context, event, rows)
    paid_amounts = await payments.get_paid_amounts(
        context, PaymentKind.EVENT, [entry.id for entry in entries]
    )
    return [
        build_registration(
            event, entry, row.Registration, row.waitlist_position, paid_amounts.get(entry.id, 0)
        )
        for entry, row in zip(entries, rows, strict=True)
    ]


async def build_registration_response(context: Context, registration: Registration) -> RegistrationResponse:
    event = await context.session.get_one(Event, registration.event_id)
    rows = await context.session.execute(
        select_registration_rows(event).where(Registration.id == registration.id)
    )
    [response] = await build_registrations(context, event, rows.all())
    return response
