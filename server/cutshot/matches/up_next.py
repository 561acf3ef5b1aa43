"""The next match that a user plays or referees."""

from datetime import timedelta

from sqlalchemy import func, or_, select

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


async def find_up_next(context: Context, user: User) -> UpNextItem | None:
    columns = Match.__table__.c
    is_pending = Match.status.in_(UNFINISHED_STATUSES) & (
        Match.scheduled_at > context.now - PLAYING_DAY_LENGTH
    )
    plays_on_side = [
        (columns[f"registration_{side}_id"] == LineupMember.registration_id)
        & or_(columns[f"player_ids_{side}"].is_(None), columns[f"player_ids_{side}"].contains([user.id]))
        for side in Side
    ]
    rows = await context.session.execute(
        select(Match, Event.name, Event.time_zone)
        .join(Event, Event.id == Match.event_id)
        .join(LineupMember, LineupMember.event_id == Event.id)
        .where(
            LineupMember.user_id == user.id,
            Event.completed_at.is_(None),
            or_(*plays_on_side, Match.referee_registration_id == LineupMember.registration_id),
            is_pending,
            Match.scheduled_at < context.now + LOOKAHEAD,
        )
        .order_by(Match.status != MatchStatus.LIVE, Match.scheduled_at)
        .limit(1)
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
            is_pending,
        )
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
