"""Writes a result to a match, or clears it."""

from dataclasses import replace
from typing import NamedTuple
from uuid import UUID

from cutshot.matches.entries import get_player_ids
from cutshot.matches.models import Match, MatchStatus
from cutshot.matches.state import DrawState
from cutshot.rules.scoring import Outcome, SetScore, Side


class MatchResult(NamedTuple):
    outcome: Outcome
    winner_side: Side | None
    sets: list[SetScore]


def get_result(match: Match) -> MatchResult | None:
    return MatchResult(match.outcome, match.winner_side, match.sets) if match.outcome else None


def format_sets(sets: list[SetScore], first_side: Side = Side.A) -> str:
    return ", ".join(
        f"{score.get_points(first_side)}–{score.get_points(first_side.opponent)}" for score in sets
    )


def _describe_result(result: MatchResult, match: Match) -> str:
    if result.outcome is Outcome.DOUBLE_FORFEIT:
        return "both sides forfeited"
    if result.winner_side is None:
        return f"split {format_sets(result.sets)}"
    if not match.entry_ids:
        return format_sets(result.sets)
    if result.outcome is Outcome.FORFEIT:
        return "{entry} won by forfeit"
    suffix = " (opponent retired)" if result.outcome is Outcome.RETIRED else ""
    return f"{{entry}} won {format_sets(result.sets, result.winner_side)}{suffix}"


def apply_result(state: DrawState, match: Match, result: MatchResult, actor_id: UUID | None = None) -> None:
    prefix = "Corrected" if match.status is MatchStatus.FINAL else "Final"
    winner_id = match.get_side(result.winner_side).registration_id if result.winner_side else None
    state.log_change(match, f"{prefix}: {_describe_result(result, match)}", actor_id, winner_id)
    match.outcome, match.winner_side, match.sets = result
    match.status = MatchStatus.FINAL
    match.rallies = ""
    match.finalized_at = match.finalized_at or state.now
    match.referee_placeholder = None
    match.version += 1
    for side in Side:
        match_side = match.get_side(side)
        match.set_side(side, replace(match_side, player_ids=get_player_ids(match_side, state.entries)))


def reset_match(state: DrawState, match: Match, reason: str) -> None:
    state.log_change(match, f"Reset: {reason}")
    match.status = MatchStatus.SCHEDULED
    match.sets = []
    match.rallies = ""
    match.outcome = match.winner_side = match.started_at = match.finalized_at = None
    # The next scheduling pass gives the match a new slot.
    match.court_number = None
    match.notified_ids = ()
    match.version += 1
