"""The next match that a user plays or referees."""

from datetime import timedelta

from sqlalchemy import bindparam, func, or_, select, union_all

from cutshot.context import Context
from cutshot.events.models import Event
from cutshot.matches.entries import find_player_side, get_side_name, load_match_entries
from cutshot.matches.estimates import PLAYING_DAY_LENGTH
from cutshot.matches.models import UNFINISHED_STATUSES, Match, MatchStatus
from cutshot.matches.responses import build_match_response
from cutshot.matches.schemas import UpNextItem
from cutshot.registrations.models import LineupMember
from cutshot.rules.scoring import Side
from cutshot.users.models import User

LOOKAHEAD = timedelta(hours=24)

_COLUMNS = Match.__table__.c
_IS_PENDING = Match.status.in_(UNFINISHED_STATUSES) & (Match.scheduled_at > bindparam("earliest_at"))
_PLAYS_AS_REGISTERED = or_(
    *(
        (_COLUMNS[f"registration_{side}_id"] == LineupMember.registration_id)
        & _COLUMNS[f"player_ids_{side}"].is_(None)
        for side in Side
    )
)
_SELECT_REGISTERED_MATCH_IDS = (
    select(Match.id)
    .join(Event, Event.id == Match.event_id)
    .join(LineupMember, LineupMember.event_id == Event.id)
    .where(
        LineupMember.user_id == bindparam("user_id"),
        Event.completed_at.is_(None),
        _PLAYS_AS_REGISTERED | (Match.referee_registration_id == LineupMember.registration_id),
    )
)
_SELECT_NAMED_MATCH_IDS = select(Match.id).where(
    Match.finalized_at.is_(None),
    or_(*(_COLUMNS[f"player_ids_{side}"].contains(bindparam("user_ids")) for side in Side)),
)
_SELECT_NEXT_MATCH = (
    select(Match, Event.name, Event.time_zone)
    .join(Event, Event.id == Match.event_id)
    .where(
        Match.id.in_(union_all(_SELECT_REGISTERED_MATCH_IDS, _SELECT_NAMED_MATCH_IDS)),
        _IS_PENDING,
        Match.scheduled_at < bindparam("latest_at"),
    )
    .order_by(Match.status != MatchStatus.LIVE, Match.scheduled_at)
    .limit(1)
)


async def find_up_next(context: Context, user: User) -> UpNextItem | None:
    period = {"earliest_at": context.now - PLAYING_DAY_LENGTH, "latest_at": context.now + LOOKAHEAD}
    rows = await context.session.execute(
        _SELECT_NEXT_MATCH, {**period, "user_id": user.id, "user_ids": [user.id]}
    )
    row = rows.first()
    if row is None:
        return None
    match, event_name, time_zone = row
    entries = await load_match_entries(context, match)
    side = find_player_side(match, entries, user.id)
    ahead_count = await context.session.scalar(
        select(func.count()).where(
            Match.event_id == match.event_id,
            Match.court_number == match.court_number,
            Match.scheduled_at < match.scheduled_at,
            _IS_PENDING,
        ),
        period,
    )
    return UpNextItem(
        match=build_match_response(match, entries),
        event_name=event_name,
        time_zone=time_zone,
        role="player" if side else "referee",
        viewer_side=side,
        opponent_name=get_side_name(match.get_side(side.opponent), entries) if side else None,
        matches_ahead_count=ahead_count if match.status is MatchStatus.SCHEDULED else 0,
    )
