"""Who may score a match and edit its lineups."""

from uuid import UUID

from cutshot.events.models import Event, EventStatus
from cutshot.matches.entries import Entries
from cutshot.matches.errors import MatchVersionConflictError, ScoringNotAllowedError
from cutshot.matches.models import Match, MatchStatus, Stage
from cutshot.matches.responses import build_match_response
from cutshot.rules.scoring import Side


def is_scorer(event: Event, match: Match, entries: Entries, user_id: UUID) -> bool:
    if user_id == event.organizer_id:
        return True
    referee_id = match.referee_registration_id
    return event.draw_options.allows_player_scoring and (
        any(entries[entry_id].is_captain(user_id) for entry_id in match.involved_entry_ids)
        or (referee_id is not None and user_id in entries[referee_id].player_ids)
    )


def can_correct(event: Event, match: Match, user_id: UUID) -> bool:
    """In a completed event the organizer can also supply the result of a void match."""
    if user_id != event.organizer_id or event.status is EventStatus.CANCELLED:
        return False
    return match.status is MatchStatus.FINAL or (match.status is MatchStatus.VOID and match.has_both_sides)


def can_edit_lineup(event: Event, match: Match, side: Side, entries: Entries, user_id: UUID) -> bool:
    entry_id = match.get_side(side).registration_id
    if entry_id is None or entries[entry_id].user_id is None or event.status is EventStatus.CANCELLED:
        return False
    # An individual has nobody to swap with, except a league substitute.
    if not event.registers_teams and not allows_substitutes(event, match):
        return False
    if user_id == event.organizer_id:
        return match.is_unfinished or match.status is MatchStatus.FINAL
    return match.is_unfinished and entries[entry_id].is_captain(user_id)


def allows_substitutes(event: Event, match: Match) -> bool:
    return event.recurrence is not None and match.stage is not Stage.PICKUP


def require_scorer(event: Event, match: Match, entries: Entries, user_id: UUID) -> None:
    if not is_scorer(event, match, entries, user_id):
        raise ScoringNotAllowedError(f"user_id={user_id} may not score match_id={match.id}")


def require_version(match: Match, entries: Entries, version: int) -> None:
    if version != match.version:
        raise MatchVersionConflictError(
            f"version={version} is stale, expected {match.version}",
            match=build_match_response(match, entries),
        )
