"""A team's record across tournaments and leagues, computed from its final matches."""

from uuid import UUID

from sqlalchemy import and_, or_, select

from cutshot.context import Context
from cutshot.events.models import Event, EventStatus
from cutshot.matches.models import Match, MatchStatus
from cutshot.matches.schemas import TeamEventRecord, TeamRecordResponse
from cutshot.registrations.models import Registration
from cutshot.rules.scoring import Outcome, SetScore, Side, count_sets_won
from cutshot.teams.service import get_team_or_raise

MAX_LISTED_EVENT_COUNT = 50


async def get_team_record(context: Context, team_id: UUID) -> TeamRecordResponse:
    await get_team_or_raise(context, team_id)
    is_side_a = Match.__table__.c.registration_a_id == Registration.id
    is_side_b = Match.__table__.c.registration_b_id == Registration.id
    rows = await context.session.execute(
        select(
            Event.id.label("event_id"),
            Event.name,
            Event.type,
            Event.start_at,
            Event.time_zone,
            Registration.final_rank,
            is_side_a.label("is_side_a"),
            Match.outcome,
            Match.winner_side,
            Match.set_points,
        )
        .select_from(Registration)
        .join(Event, Event.id == Registration.event_id)
        .join(Match, and_(Match.event_id == Event.id, or_(is_side_a, is_side_b)))
        .where(
            Registration.team_id == team_id,
            Match.status == MatchStatus.FINAL,
            Event.status != EventStatus.CANCELLED,
        )
        .order_by(Event.start_at.desc())
    )

    events: dict[UUID, TeamEventRecord] = {}
    sets_won = sets_lost = 0
    for row in rows:
        if row.event_id not in events:
            events[row.event_id] = TeamEventRecord.model_validate({**row._asdict(), "wins": 0, "losses": 0})
        side = Side.A if row.is_side_a else Side.B
        sets = [SetScore(*points) for points in row.set_points]
        events[row.event_id].wins += row.winner_side is side
        events[row.event_id].losses += (
            row.winner_side is side.opponent or row.outcome is Outcome.DOUBLE_FORFEIT
        )
        sets_won += count_sets_won(sets, side)
        sets_lost += count_sets_won(sets, side.opponent)
    return TeamRecordResponse(
        wins=sum(event.wins for event in events.values()),
        losses=sum(event.losses for event in events.values()),
        sets_won=sets_won,
        sets_lost=sets_lost,
        title_count=sum(event.final_rank == 1 for event in events.values()),
        events=list(events.values())[:MAX_LISTED_EVENT_COUNT],
    )
