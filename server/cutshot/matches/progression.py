"""Carries results and withdrawals through the pools and brackets."""

from collections import Counter
from dataclasses import replace
from typing import NamedTuple
from uuid import UUID

from cutshot.matches.entries import get_side_name
from cutshot.matches.models import Match, MatchStatus, Stage
from cutshot.matches.results import MatchResult, apply_result, reset_match
from cutshot.matches.state import DrawState
from cutshot.rules.advancement import (
    BracketResult,
    Occupant,
    Resolution,
    ResolutionState,
    Vacancy,
    get_walkover_winner,
    resolve_bracket,
    trace_sources,
)
from cutshot.rules.brackets import Bracket, Source, SourceKind
from cutshot.rules.scoring import Outcome, Side

_STATUS_BY_STATE = {ResolutionState.BYE: MatchStatus.BYE, ResolutionState.UNNECESSARY: MatchStatus.VOID}


class ResetMatch(NamedTuple):
    """A match that had begun between other entries than those that now reach it."""

    id: UUID
    name: str
    description: str


def resolve_stage(state: DrawState, stage: Stage) -> dict[int, Resolution]:
    seeds: list[Occupant] = [Vacancy.UNDECIDED] * state.layout.bracket_sizes[stage]
    results = {
        match.number: BracketResult(match.entry_ids[0], match.entry_ids[1], match.winner_side)
        for match in state.get_matches(stage)
        if match.status is MatchStatus.FINAL
    }
    return resolve_bracket(
        state.get_bracket(stage),
        state.layout.bracket_seeds.get(stage, seeds),
        results,
        state.get_withdrawn_ids(),
    )


def _apply_walkover(state: DrawState, match: Match, winner_side: Side | None) -> None:
    outcome = Outcome.FORFEIT if winner_side else Outcome.DOUBLE_FORFEIT
    apply_result(state, match, MatchResult(outcome, winner_side, []))


def _find_substitute_referee(state: DrawState, match: Match, withdrawn_ids: set[UUID]) -> UUID | None:
    same_date_matches = [
        other
        for other in state.matches
        if (other.pool_index, other.date_index) == (match.pool_index, match.date_index)
    ]
    duty_counts = Counter(other.referee_registration_id for other in same_date_matches)
    present_ids = {entry_id for other in same_date_matches for entry_id in other.entry_ids}
    return min(
        sorted(present_ids - withdrawn_ids - {*match.entry_ids}), key=duty_counts.__getitem__, default=None
    )


def _advance_pools(state: DrawState) -> None:
    withdrawn_ids = state.get_withdrawn_ids()
    for match in state.get_matches(Stage.POOL) if withdrawn_ids else []:
        if match.is_unfinished and withdrawn_ids.intersection(match.entry_ids):
            entry_a, entry_b = match.entry_ids
            _apply_walkover(state, match, get_walkover_winner(entry_a, entry_b, withdrawn_ids))
        elif match.is_unfinished and match.referee_registration_id in withdrawn_ids:
            match.referee_registration_id = _find_substitute_referee(state, match, withdrawn_ids)


def _describe_source(bracket: Bracket, source: Source) -> str:
    if source.kind is SourceKind.SEED:
        return f"Seed {source.number}"
    return f"{source.kind.capitalize()} of {bracket[source.number - 1].name}"


def _advance_bracket(state: DrawState, stage: Stage) -> list[ResetMatch]:
    bracket, resolutions = state.get_bracket(stage), resolve_stage(state, stage)
    seed_by_id = {
        entry_id: seed for seed, entry_id in enumerate(state.layout.bracket_seeds.get(stage, []), 1)
    }
    reset_matches = []
    for node, match in zip(bracket, state.get_matches(stage), strict=True):
        resolution = resolutions[node.number]
        if resolution.entry_ids != (match.side_a.registration_id, match.side_b.registration_id):
            match.version += 1
            if match.status in (MatchStatus.LIVE, MatchStatus.FINAL):
                names = [get_side_name(match.get_side(side), state.entries) for side in Side]
                reset_matches.append(ResetMatch(match.id, match.name, " vs ".join(names)))
                reset_match(state, match, "an earlier result or the seeding changed")

        occupants = (resolution.occupant_a, resolution.occupant_b)
        for side, occupant, source in zip(
            Side, occupants, trace_sources(bracket, node, resolutions), strict=True
        ):
            entry_id = occupant if isinstance(occupant, UUID) else None
            placeholder = _describe_source(bracket, source) if occupant is Vacancy.UNDECIDED else None
            seed = seed_by_id[entry_id] if entry_id else None
            current = match.get_side(side)
            if (current.registration_id, current.seed, current.placeholder) != (entry_id, seed, placeholder):
                player_ids = current.player_ids if current.registration_id == entry_id else None
                match.set_side(
                    side,
                    replace(
                        current,
                        registration_id=entry_id,
                        seed=seed,
                        placeholder=placeholder,
                        player_ids=player_ids,
                    ),
                )

        if resolution.state is ResolutionState.WALKOVER:
            _apply_walkover(state, match, resolution.winner_side)
        elif match.status not in (MatchStatus.LIVE, MatchStatus.FINAL):
            status = _STATUS_BY_STATE.get(resolution.state, MatchStatus.SCHEDULED)
            if status is not match.status:
                match.status = status
                match.court_number = match.scheduled_at = match.planned_at = None
                match.referee_registration_id = match.referee_placeholder = None
    return reset_matches


def advance_draw(state: DrawState) -> list[ResetMatch]:
    """Bring every match in line with the results, and return those that had to be reset. Idempotent."""
    _advance_pools(state)
    return [reset for stage in state.layout.bracket_sizes for reset in _advance_bracket(state, stage)]
