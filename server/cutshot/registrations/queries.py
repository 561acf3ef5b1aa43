"""Bulk reads of registrations, shared with the features above this one."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlalchemy.orm import aliased

from cutshot.context import Context
from cutshot.registrations.models import ACTIVE_STATUSES, LineupMember, Registration, RegistrationStatus
from cutshot.teams.models import Team
from cutshot.teams.service import list_captain_ids
from cutshot.users.models import User

EarlierRegistration = aliased(Registration)

REGISTRATION_NAME = func.coalesce(Registration.guest_name, Team.name, User.display_name, "")

# Waitlisted, or confirmed after the draw was published.
IS_REPLACEMENT_CANDIDATE = and_(
    Registration.status.in_((RegistrationStatus.WAITLISTED, RegistrationStatus.CONFIRMED)),
    Registration.seed.is_(None),
    Registration.withdrawn_at.is_(None),
)
IS_PROMOTABLE = (Registration.status == RegistrationStatus.WAITLISTED) & ~Registration.is_promotion_paused

WAITLIST_POSITION = (
    select(func.count() + 1)
    .where(
        EarlierRegistration.event_id == Registration.event_id,
        EarlierRegistration.status == RegistrationStatus.WAITLISTED,
        ~EarlierRegistration.is_promotion_paused,
        EarlierRegistration.sequence < Registration.sequence,
    )
    .correlate(Registration)
    .scalar_subquery()
)


def select_named_registrations() -> Select[Registration, str]:
    return (
        select(Registration, REGISTRATION_NAME.label("name"))
        .outerjoin(Team, Team.id == Registration.team_id)
        .outerjoin(User, User.id == Registration.user_id)
    )


async def list_registrations(
    context: Context, event_id: UUID, statuses: Collection[RegistrationStatus]
) -> list[Registration]:
    statement = select(Registration).where(
        Registration.event_id == event_id, Registration.status.in_(statuses)
    )
    return list(await context.session.scalars(statement.order_by(Registration.sequence)))


async def list_confirmed_registrations(context: Context, event_id: UUID) -> list[Registration]:
    return await list_registrations(context, event_id, [RegistrationStatus.CONFIRMED])


async def get_registration_names(context: Context, registration_ids: Iterable[UUID]) -> dict[UUID, str]:
    statement = select_named_registrations().with_only_columns(Registration.id, REGISTRATION_NAME)
    rows = await context.session.execute(statement.where(Registration.id.in_(list(registration_ids))))
    return {registration_id: name for registration_id, name in rows}  # noqa: C416 (a Row is not typed as a pair)


async def get_lineup_ids(context: Context, registration_ids: Iterable[UUID]) -> dict[UUID, list[UUID]]:
    """Return the user ids of each registration's lineup; a guest's list is empty."""
    lineups: dict[UUID, list[UUID]] = {registration_id: [] for registration_id in registration_ids}
    statement = select(LineupMember.registration_id, LineupMember.user_id).where(
        LineupMember.registration_id.in_(lineups)
    )
    for registration_id, user_id in await context.session.execute(statement):
        lineups[registration_id].append(user_id)
    return lineups


async def get_recipient_ids(
    context: Context, registrations: Collection[Registration]
) -> dict[UUID, set[UUID]]:
    """Return the lineup and the payer of each registration."""
    lineups = await get_lineup_ids(context, [registration.id for registration in registrations])
    return {
        registration.id: {user_id for user_id in (*lineups[registration.id], registration.user_id) if user_id}
        for registration in registrations
    }


async def list_participant_ids(
    context: Context, event_id: UUID, statuses: Collection[RegistrationStatus] = ACTIVE_STATUSES
) -> set[UUID]:
    """Return the lineups and payers of the event's registrations that have one of `statuses`."""
    conditions = (Registration.event_id == event_id, Registration.status.in_(statuses))
    player_ids = select(LineupMember.user_id).join(Registration).where(*conditions)
    payer_ids = select(Registration.user_id).where(*conditions, Registration.user_id.is_not(None))
    return set(await context.session.scalars(player_ids.union(payer_ids)))


async def list_manager_ids(context: Context, registration: Registration) -> set[UUID]:
    """Return the payer and the team's captains: the users who may change or cancel `registration`."""
    captain_ids = await list_captain_ids(context, registration.team_id) if registration.team_id else []
    return {user_id for user_id in (*captain_ids, registration.user_id) if user_id}


async def count_promotable_registrations(context: Context, event_id: UUID) -> int:
    statement = select(func.count()).where(Registration.event_id == event_id, IS_PROMOTABLE)
    return (await context.session.scalars(statement)).one()
