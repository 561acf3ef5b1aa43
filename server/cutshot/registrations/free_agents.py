"""The list of players who look for a team in one event."""

from uuid import UUID

from sqlalchemy import and_, delete, select

from cutshot.context import Context
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.events.models import Event
from cutshot.events.service import get_event_or_raise, lock_event, mark_event_changed
from cutshot.ratings.models import Rating
from cutshot.registrations.errors import IndividualEventError, NotFreeAgentError
from cutshot.registrations.lineups import require_unregistered
from cutshot.registrations.models import FreeAgent
from cutshot.registrations.policies import require_open_registration
from cutshot.registrations.schemas import FreeAgentInvitationCreate, FreeAgentResponse
from cutshot.registrations.waitlist import lock_refreshed_event
from cutshot.teams import roster
from cutshot.teams import service as teams
from cutshot.teams.models import Team
from cutshot.users.models import User
from cutshot.users.schemas import UserSummary


async def list_free_agents(context: Context, event: Event, page: PageRequest) -> Page[FreeAgentResponse]:
    statement = (
        select(User, FreeAgent.note, Rating.value)
        .join(FreeAgent)
        .outerjoin(Rating, and_(Rating.user_id == User.id, Rating.division == event.division))
        .where(FreeAgent.event_id == event.id)
    )
    rows, next_cursor = await fetch_page(context.session, statement, [FreeAgent.created_at, User.id], page)
    items = [
        FreeAgentResponse(user=UserSummary.model_validate(row.User), note=row.note, rating=row.value)
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def is_free_agent(context: Context, event_id: UUID, user_id: UUID) -> bool:
    return await context.session.get(FreeAgent, (event_id, user_id)) is not None


async def require_free_agent(context: Context, event_id: UUID, user_id: UUID) -> None:
    if not await is_free_agent(context, event_id, user_id):
        raise NotFreeAgentError(f"user_id={user_id} is not a free agent of event_id={event_id}")


async def add_free_agent(context: Context, user: User, event_id: UUID, note: str) -> None:
    await get_event_or_raise(context, event_id, user)
    event = await lock_refreshed_event(context, event_id)
    require_open_registration(event, context.now)
    if not event.registers_teams:
        raise IndividualEventError(f"event_id={event.id} registers individuals and has no free agents")
    await require_unregistered(context, event, [user.id], user)
    await context.session.merge(
        FreeAgent(event_id=event.id, user_id=user.id, note=note, created_at=context.now)
    )
    mark_event_changed(context, event)


async def remove_free_agent(context: Context, user: User, event_id: UUID) -> None:
    event = await lock_event(context, event_id)
    statement = delete(FreeAgent).filter_by(event_id=event.id, user_id=user.id).returning(FreeAgent.user_id)
    if await context.session.scalar(statement):
        mark_event_changed(context, event)


async def invite_free_agent(
    context: Context, user: User, event_id: UUID, invitation: FreeAgentInvitationCreate
) -> Team:
    """Invite to the captain's team, or to a new team whose captain is the inviting free agent."""
    await require_free_agent(context, event_id, invitation.user_id)
    if invitation.team_id is not None:
        team = await teams.lock_captained_team(context, invitation.team_id, user)
    else:
        await require_free_agent(context, event_id, user.id)
        team = await teams.create_team(context, user, invitation.team_name or "")
    await roster.invite_user(context, team, user, invitation.user_id)
    return team
