"""A team's record across tournaments and leagues, computed from its final matches."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, case, or_, select

from cutshot.context import Context
from cutshot.events.models import Event, EventStatus
from cutshot.matches.models import Match, MatchStatus
from cutshot.matches.schemas import SetScoreResponse, TeamEventRecord, TeamRecordResponse, TeamResult
from cutshot.registrations.models import Registration
from cutshot.registrations.queries import get_registration_names
from cutshot.rules.scoring import Outcome, SetScore, Side, count_sets_won
from cutshot.teams.service import get_team_or_raise

MAX_LISTED_EVENT_COUNT = 50
MAX_LISTED_RESULT_COUNT = 20

_MatchRow = Row[*tuple[Any, ...]]


async def _list_final_matches(context: Context, team_id: UUID) -> Sequence[_MatchRow]:
    columns = Match.__table__.c
    is_side_a = columns.registration_a_id == Registration.id
    rows = await context.session.execute(
        select(
            Event.id.label("event_id"),
            Event.name,
            Event.type,
            Event.start_at,
            Event.time_zone,
            Registration.final_rank,
            case((is_side_a, Side.A.value), else_=Side.B.value).label("side"),
            case((is_side_a, columns.registration_b_id), else_=columns.registration_a_id).label(
                "opponent_id"
            ),
            Match.id.label("match_id"),
            Match.outcome,
            Match.winner_side,
            Match.set_points,
            Match.finalized_at,
        )
        .select_from(Registration)
        .join(Event, Event.id == Registration.event_id)
        .join(
            Match,
            and_(Match.event_id == Event.id, or_(is_side_a, columns.registration_b_id == Registration.id)),
        )
        .where(
            Registration.team_id == team_id,
            Match.status == MatchStatus.FINAL,
            Event.status != EventStatus.CANCELLED,
        )
        .order_by(Match.finalized_at.desc(), Match.number.desc())
    )
    return rows.all()


def _get_own_sets(row: _MatchRow) -> list[SetScore]:
    """Return the sets with the team as side A."""
    return [SetScore(a, b) if row.side == Side.A else SetScore(b, a) for a, b in row.set_points]


async def _build_results(context: Context, rows: Sequence[_MatchRow]) -> list[TeamResult]:
    names = await get_registration_names(context, [row.opponent_id for row in rows])
    return [
        TeamResult(
            match_id=row.match_id,
            event_name=row.name,
            opponent_name=names[row.opponent_id],
            has_won=row.winner_side == row.side,
            outcome=row.outcome,
            sets=[SetScoreResponse(a=a, b=b) for a, b in _get_own_sets(row)],
            played_at=row.finalized_at,
        )
        for row in rows
    ]


async def get_team_record(context: Context, team_id: UUID) -> TeamRecordResponse:
    await get_team_or_raise(context, team_id)
    rows = await _list_final_matches(context, team_id)
    events: dict[UUID, TeamEventRecord] = {}
    for row in rows:
        if row.event_id not in events:
            events[row.event_id] = TeamEventRecord.model_validate({**row._asdict(), "wins": 0, "losses": 0})
        if row.winner_side == row.side:
            events[row.event_id].wins += 1
        elif row.winner_side or row.outcome is Outcome.DOUBLE_FORFEIT:
            events[row.event_id].losses += 1
    sets = [score for row in rows for score in _get_own_sets(row)]
    return TeamRecordResponse(
        wins=sum(event.wins for event in events.values()),
        losses=sum(event.losses for event in events.values()),
        sets_won=count_sets_won(sets, Side.A),
        sets_lost=count_sets_won(sets, Side.B),
        title_count=sum(event.final_rank == 1 for event in events.values()),
        events=list(events.values())[:MAX_LISTED_EVENT_COUNT],
        recent_results=await _build_results(context, rows[:MAX_LISTED_RESULT_COUNT]),
    )
