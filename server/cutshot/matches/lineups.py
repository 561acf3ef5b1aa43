"""Who plays in one match."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from cutshot.context import Context
from cutshot.core.errors import ForbiddenError
from cutshot.events.models import Event
from cutshot.matches.editing import edit_draw
from cutshot.matches.entries import Entries, get_player_ids, get_side_entries, load_match_entries
from cutshot.matches.errors import LineupInvalidError, SubstituteNotAllowedError, SubstituteNotFoundError
from cutshot.matches.models import Match, MatchSide, MatchStatus
from cutshot.matches.permissions import allows_substitutes, can_edit_lineup
from cutshot.matches.requests import UpdateLineupRequest
from cutshot.matches.state import lock_match
from cutshot.teams.models import MemberStatus, TeamMember
from cutshot.users.models import User

DOUBLES_TEAM_SIZE = 2


async def list_candidate_ids(context: Context, side: MatchSide, entries: Entries) -> set[UUID]:
    """Return the current players, the registered lineup and the other members of the team."""
    candidate_ids = set(get_player_ids(side, entries))
    for entry in get_side_entries(side, entries):
        candidate_ids.update(entry.player_ids)
        if entry.team_id:
            candidate_ids.update(
                await context.session.scalars(
                    select(TeamMember.user_id).filter_by(team_id=entry.team_id, status=MemberStatus.CONFIRMED)
                )
            )
    return candidate_ids


async def _find_substitute_id(context: Context, event: Event, match: Match, username: str) -> UUID:
    if not allows_substitutes(event, match):
        raise SubstituteNotAllowedError(f"event_id={event.id} is not a league")
    user_id = await context.session.scalar(select(User.id).filter_by(username=username.lstrip("@").lower()))
    if user_id is None:
        raise SubstituteNotFoundError(f"username={username!r} does not exist")
    return user_id


async def update_lineup(context: Context, user: User, match_id: UUID, request: UpdateLineupRequest) -> None:
    event, match = await lock_match(context, match_id)
    entries = await load_match_entries(context, match)
    if not can_edit_lineup(event, match, request.side, entries, user.id):
        raise ForbiddenError(f"user_id={user.id} may not edit side={request.side} of match_id={match.id}")

    side = match.get_side(request.side)
    player_ids = set(request.user_ids)
    if not player_ids <= await list_candidate_ids(context, side, entries):
        raise LineupInvalidError("user_ids contains a user who is not a member of the team")
    if request.substitute_username:
        player_ids.add(await _find_substitute_id(context, event, match, request.substitute_username))
    if player_ids.intersection(get_player_ids(match.get_side(request.side.opponent), entries)):
        raise LineupInvalidError("a player cannot be on both sides")
    # A larger team may rotate extra players in, or play short.
    is_exact = event.team_size <= DOUBLES_TEAM_SIZE
    if len(player_ids) != event.team_size if is_exact else len(player_ids) < DOUBLES_TEAM_SIZE:
        raise LineupInvalidError(f"player_count={len(player_ids)} does not suit team_size={event.team_size}")

    async with edit_draw(context, event) as state:
        match.set_side(request.side, replace(side, player_ids=tuple(sorted(player_ids))))
        # A new version rates a final again, but would needlessly interrupt the scorer of a live match.
        match.version += int(match.status is MatchStatus.FINAL)
        state.log_change(match, "Lineup of {entry} changed", user.id, side.registration_id)
