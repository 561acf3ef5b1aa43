"""Registers a player or a team."""

from uuid import UUID

from sqlalchemy import func, select

from cutshot.context import Context
from cutshot.events.models import Event
from cutshot.events.service import get_event_or_raise
from cutshot.payments import service as payments
from cutshot.registrations import errors, lineups, notices
from cutshot.registrations.models import ACTIVE_STATUSES, Registration, RegistrationStatus
from cutshot.registrations.policies import require_open_registration, require_status
from cutshot.registrations.queries import count_promotable_registrations
from cutshot.registrations.schemas import RegistrationCreate
from cutshot.registrations.waitlist import lock_refreshed_event, lock_registration, record_change
from cutshot.teams.models import Team
from cutshot.teams.service import lock_captained_team
from cutshot.users.models import User

MAX_HOLD_COUNT = 3


async def get_remaining_capacity(context: Context, event: Event) -> int:
    """Return the capacity that is open to a new registration, which never passes the waitlist."""
    if event.waitlist_count > 0 and await count_promotable_registrations(context, event.id) > 0:
        return 0
    return max(event.capacity - event.reserved_count, 0)


async def require_hold_allowance(context: Context, user: User) -> None:
    # The user's holds span events, so the event's lock does not serialize this count.
    await context.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"holds:{user.id}"))))
    statement = select(func.count()).where(
        Registration.user_id == user.id, Registration.payment_due_at > context.now, ~Registration.is_offer
    )
    if (await context.session.scalars(statement)).one() >= MAX_HOLD_COUNT:
        raise errors.TooManyHoldsError(f"user_id={user.id} has {MAX_HOLD_COUNT} holds", limit=MAX_HOLD_COUNT)


async def resolve_player_ids(
    context: Context, event: Event, user: User, team: Team | None, lineup_ids: list[UUID] | None
) -> set[UUID]:
    if team is None:
        if event.registers_teams:
            raise errors.TeamRequiredError(f"event_id={event.id} registers teams, but team_id is null")
        return {user.id}
    if not event.registers_teams:
        raise errors.IndividualEventError(f"event_id={event.id} registers individuals, but team_id is set")
    statement = select(Registration.id).filter_by(event_id=event.id, team_id=team.id)
    if await context.session.scalar(statement.where(Registration.status.in_(ACTIVE_STATUSES))):
        raise errors.TeamAlreadyRegisteredError(f"team_id={team.id} is registered in event_id={event.id}")
    return await lineups.resolve_lineup(context, event, team, lineup_ids)


async def assign_initial_status(
    context: Context, event: Event, registration: Registration, user: User
) -> None:
    if await get_remaining_capacity(context, event) == 0:
        registration.status = RegistrationStatus.WAITLISTED
    elif registration.requires_in_app_payment:
        payments.require_in_app_payment(context, registration.fee_cents)
        await require_hold_allowance(context, user)
        registration.status = RegistrationStatus.PENDING_PAYMENT
        registration.payment_due_at = context.now + payments.HOLD_DURATION
    else:
        registration.status = RegistrationStatus.CONFIRMED


async def create_registration(
    context: Context, user: User, event_id: UUID, request: RegistrationCreate
) -> Registration:
    await get_event_or_raise(context, event_id, user)
    team = await lock_captained_team(context, request.team_id, user) if request.team_id else None
    event = await lock_refreshed_event(context, event_id)
    require_open_registration(event, context.now)
    player_ids = await resolve_player_ids(context, event, user, team, request.lineup_ids)
    await lineups.require_unregistered(context, event, player_ids, user)

    registration = Registration(
        event_id=event.id,
        user_id=user.id,
        team_id=request.team_id,
        fee_cents=event.fee_cents,
        payment_mode=event.payment_mode,
        allows_auto_charge=request.allows_auto_charge,
        created_at=context.now,
    )
    await assign_initial_status(context, event, registration, user)
    context.session.add(registration)
    await context.session.flush()
    await lineups.add_players(context, registration, player_ids)

    if team is not None:
        await lineups.notify_added_players(context, event, team, player_ids, user)
    if registration.status == RegistrationStatus.CONFIRMED:
        content = notices.build_confirmation(event, registration, "You’re in")
        await notices.notify_registrations(context, [(registration, content)])
    await record_change(context, event)
    return registration


async def update_auto_charge(
    context: Context, user: User, registration_id: UUID, *, allows_auto_charge: bool
) -> None:
    _, registration = await lock_registration(context, registration_id)
    if registration.user_id != user.id:
        raise errors.NotRegistrationManagerError(
            f"user_id={user.id} is not the payer of registration_id={registration.id}"
        )
    require_status(registration, RegistrationStatus.WAITLISTED)
    registration.allows_auto_charge = allows_auto_charge
