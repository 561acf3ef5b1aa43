"""One user's relation to an event's registration: what they hold and what they may do."""

from sqlalchemy import or_, select

from cutshot.context import Context
from cutshot.events.models import Event
from cutshot.payments.service import get_refund_deadline
from cutshot.registrations import policies
from cutshot.registrations.free_agents import is_free_agent
from cutshot.registrations.models import ACTIVE_STATUSES, LineupMember, Registration
from cutshot.registrations.responses import build_registrations, select_registration_rows
from cutshot.registrations.schemas import RosterOption, TeamOption, ViewerRegistrationResponse
from cutshot.registrations.service import get_remaining_capacity
from cutshot.teams.models import Team, TeamMember
from cutshot.teams.queries import list_roster_rows
from cutshot.users.models import User
from cutshot.users.schemas import UserSummary


async def list_captained_teams(context: Context, event: Event, user: User) -> list[TeamOption]:
    statement = select(Team).join(TeamMember).where(TeamMember.user_id == user.id, TeamMember.is_captain)
    teams = await context.session.scalars(statement.order_by(Team.name, Team.id))
    options = {team.id: TeamOption(id=team.id, name=team.name, members=[]) for team in teams}
    if not options:
        return []
    lineup_rows = await context.session.execute(
        select(LineupMember.user_id, Registration.team_id)
        .join(Registration)
        .where(LineupMember.event_id == event.id, LineupMember.is_active)
    )
    registered_team_ids = {row.user_id: row.team_id for row in lineup_rows}
    for member, player in await list_roster_rows(context, list(options)):
        if member.is_confirmed:
            is_registered = registered_team_ids.get(player.id, member.team_id) != member.team_id
            option = RosterOption(user=UserSummary.model_validate(player), is_registered=is_registered)
            options[member.team_id].members.append(option)
    return list(options.values())


async def get_viewer_registration(context: Context, event: Event, user: User) -> ViewerRegistrationResponse:
    """`registration` is the one that the user plays in, or else one of a team that the user captains."""
    teams = await list_captained_teams(context, event, user) if event.registers_teams else []
    team_ids = [team.id for team in teams]
    is_player = Registration.id.in_(
        select(LineupMember.registration_id).filter_by(event_id=event.id, user_id=user.id, is_active=True)
    )
    statement = select_registration_rows(event).where(
        Registration.status.in_(ACTIVE_STATUSES),
        or_(is_player, Registration.team_id.in_(team_ids)),
        # The job expires an overdue hold within seconds; it already counts as expired here.
        or_(Registration.payment_due_at.is_(None), Registration.payment_due_at > context.now),
    )
    statement = statement.order_by(is_player.desc(), Registration.sequence).limit(1)
    rows = (await context.session.execute(statement)).all()

    registration, can_manage, refund_cents = None, False, 0
    if rows:
        [registration] = await build_registrations(context, event, rows)
        can_manage = registration.user_id == user.id or registration.team_id in team_ids
        if policies.is_cancellation_refundable(event, rows[0].Registration, context.now):
            refund_cents = registration.paid_cents
    return ViewerRegistrationResponse(
        is_open=policies.is_registration_open(event, context.now),
        has_started=context.now >= event.start_at,
        registers_teams=event.registers_teams,
        lineup_size=policies.get_lineup_size(event),
        remaining_capacity=await get_remaining_capacity(context, event),
        waitlist_count=event.waitlist_count,
        fee_cents=event.fee_cents,
        payment_mode=event.payment_mode,
        refund_deadline=get_refund_deadline(event.start_at),
        registration=registration,
        can_manage=can_manage,
        refund_cents=refund_cents,
        is_free_agent=event.registers_teams and await is_free_agent(context, event.id, user.id),
        captained_teams=teams,
    )
