"""One match as one viewer sees it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from cutshot.context import Context
from cutshot.events.models import Event
from cutshot.events.service import get_event_or_raise
from cutshot.matches import permissions
from cutshot.matches.entries import (
    Entries,
    find_player_side,
    get_player_ids,
    has_guest,
    load_match_entries,
)
from cutshot.matches.lineups import list_candidate_ids
from cutshot.matches.models import Match, MatchChange
from cutshot.matches.responses import build_match_response
from cutshot.matches.schemas import (
    LineupCandidate,
    MatchChangeResponse,
    MatchDetailResponse,
    MatchLineup,
    MatchPlayer,
    MatchStakes,
    Stake,
)
from cutshot.matches.state import get_match_or_raise
from cutshot.ratings.service import get_player_ratings, list_match_rating_changes
from cutshot.rules.elo import PlayerRating, compute_rating_change, compute_win_probability
from cutshot.rules.scoring import Side
from cutshot.users.models import User

MAX_LISTED_CHANGE_COUNT = 100
AUTOMATIC_ACTOR_NAME = "Cutshot"


def _compute_stake(side: Sequence[PlayerRating], opponents: Sequence[PlayerRating]) -> Stake:
    return Stake(
        win_probability=compute_win_probability(side, opponents),
        win_change=compute_rating_change(side, opponents, has_won=True),
        loss_change=compute_rating_change(side, opponents, has_won=False),
    )


async def _compute_stakes(
    context: Context, event: Event, match: Match, entries: Entries
) -> MatchStakes | None:
    ids_a, ids_b = get_player_ids(match.side_a, entries), get_player_ids(match.side_b, entries)
    if not (match.is_unfinished and ids_a and ids_b) or has_guest(match, entries):
        return None
    ratings = await get_player_ratings(context, event.division, [*ids_a, *ids_b])
    side_a, side_b = [ratings[user_id] for user_id in ids_a], [ratings[user_id] for user_id in ids_b]
    return MatchStakes(a=_compute_stake(side_a, side_b), b=_compute_stake(side_b, side_a))


async def _build_lineups(
    context: Context, viewer: User, event: Event, match: Match, entries: Entries
) -> dict[Side, MatchLineup]:
    player_ids = {side: get_player_ids(match.get_side(side), entries) for side in Side}
    candidate_ids = {
        side: await list_candidate_ids(context, match.get_side(side), entries)
        for side in Side
        if permissions.can_edit_lineup(event, match, side, entries, viewer.id)
    }
    user_ids = {user_id for ids in (*player_ids.values(), *candidate_ids.values()) for user_id in ids}
    rows = await context.session.execute(
        select(User.id, User.display_name).where(User.id.in_(user_ids)).order_by(User.display_name, User.id)
    )
    names = {row.id: row.display_name for row in rows}
    rating_changes = await list_match_rating_changes(context, match.id) if match.outcome else {}
    return {
        side: MatchLineup(
            players=[
                MatchPlayer(user_id=user_id, display_name=name, rating_change=rating_changes.get(user_id))
                for user_id, name in names.items()
                if user_id in player_ids[side]
            ],
            candidates=[
                LineupCandidate(user_id=user_id, display_name=name)
                for user_id, name in names.items()
                if user_id in candidate_ids.get(side, ())
            ],
            can_edit=side in candidate_ids,
            size=event.team_size,
            allows_substitutes=permissions.allows_substitutes(event, match),
        )
        for side in Side
    }


def _build_change(change: MatchChange, actor_name: str | None, entries: Entries) -> MatchChangeResponse:
    entry_name = entries[change.registration_id].name if change.registration_id else ""
    return MatchChangeResponse(
        id=change.id,
        description=change.template.format(entry=entry_name),
        actor_name=actor_name or AUTOMATIC_ACTOR_NAME,
        created_at=change.created_at,
    )


async def get_match_detail(context: Context, viewer: User, match_id: UUID) -> MatchDetailResponse:
    match = await get_match_or_raise(context, match_id)
    event = await get_event_or_raise(context, match.event_id, viewer)
    change_rows = list(
        await context.session.execute(
            select(MatchChange, User.display_name)
            .outerjoin(User, User.id == MatchChange.actor_id)
            .where(MatchChange.match_id == match.id)
            .order_by(MatchChange.id.desc())
            .limit(MAX_LISTED_CHANGE_COUNT)
        )
    )
    logged_ids = [change.registration_id for change, _ in change_rows if change.registration_id]
    entries = await load_match_entries(context, match, logged_ids)
    lineups = await _build_lineups(context, viewer, event, match, entries)
    is_playable = match.is_unfinished and match.has_both_sides
    return MatchDetailResponse(
        match=build_match_response(match, entries),
        event_name=event.name,
        event_type=event.type,
        time_zone=event.time_zone,
        division=event.division,
        surface=event.surface,
        viewer_side=find_player_side(match, entries, viewer.id),
        is_organizer=event.organizer_id == viewer.id,
        can_score=is_playable and permissions.is_scorer(event, match, entries, viewer.id),
        can_correct=permissions.can_correct(event, match, viewer.id),
        lineup_a=lineups[Side.A],
        lineup_b=lineups[Side.B],
        stakes=await _compute_stakes(context, event, match, entries),
        changes=[_build_change(change, actor_name, entries) for change, actor_name in change_rows],
    )
