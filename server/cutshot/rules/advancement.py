"""Who is in each match of a bracket, given the seeds and the results so far."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from enum import Enum, StrEnum, auto
from typing import NamedTuple
from uuid import UUID

from cutshot.rules.brackets import Bracket, BracketMatch, Source, SourceKind
from cutshot.rules.scoring import Side


class Vacancy(Enum):
    UNDECIDED = auto()
    BYE = auto()


Occupant = UUID | Vacancy


class BracketResult(NamedTuple):
    """`winner` is None for a double forfeit."""

    entry_a: UUID
    entry_b: UUID
    winner: Side | None


class ResolutionState(StrEnum):
    OPEN = "open"
    DECIDED = "decided"
    # Decided without a recorded result, because an entry has withdrawn.
    WALKOVER = "walkover"
    BYE = "bye"
    UNNECESSARY = "unnecessary"


@dataclass(frozen=True, slots=True)
class Resolution:
    state: ResolutionState
    occupant_a: Occupant
    occupant_b: Occupant
    winner: Occupant
    loser: Occupant

    @property
    def entry_ids(self) -> tuple[UUID | None, UUID | None]:
        return (
            self.occupant_a if isinstance(self.occupant_a, UUID) else None,
            self.occupant_b if isinstance(self.occupant_b, UUID) else None,
        )

    @property
    def winner_side(self) -> Side | None:
        if not isinstance(self.winner, UUID):
            return None
        return Side.A if self.winner == self.occupant_a else Side.B


def get_walkover_winner(entry_a: UUID, entry_b: UUID, withdrawn_ids: Collection[UUID]) -> Side | None:
    if entry_a not in withdrawn_ids:
        return Side.A
    return Side.B if entry_b not in withdrawn_ids else None


def _resolve_match(
    a: Occupant, b: Occupant, result: BracketResult | None, withdrawn_ids: Collection[UUID]
) -> Resolution:
    if a is Vacancy.BYE or b is Vacancy.BYE:
        return Resolution(ResolutionState.BYE, a, b, b if a is Vacancy.BYE else a, Vacancy.BYE)
    if isinstance(a, UUID) and isinstance(b, UUID):
        if result and (result.entry_a, result.entry_b) == (a, b):
            return _decide_match(ResolutionState.DECIDED, a, b, result.winner)
        if a in withdrawn_ids or b in withdrawn_ids:
            return _decide_match(ResolutionState.WALKOVER, a, b, get_walkover_winner(a, b, withdrawn_ids))
    return Resolution(ResolutionState.OPEN, a, b, Vacancy.UNDECIDED, Vacancy.UNDECIDED)


def _decide_match(state: ResolutionState, a: UUID, b: UUID, winner: Side | None) -> Resolution:
    if winner is None:
        return Resolution(state, a, b, Vacancy.BYE, Vacancy.BYE)
    return Resolution(state, a, b, a, b) if winner is Side.A else Resolution(state, a, b, b, a)


def _is_reset_unnecessary(grand_final: Resolution) -> bool:
    # Side A of the grand final comes from the winners bracket.
    if grand_final.state is ResolutionState.OPEN:
        return False
    return grand_final.state is ResolutionState.BYE or grand_final.winner_side is not Side.B


def resolve_bracket(
    bracket: Bracket,
    seeds: Sequence[Occupant],
    results: Mapping[int, BracketResult],
    withdrawn_ids: Collection[UUID] = (),
) -> dict[int, Resolution]:
    """Map each match number to its resolution.

    A result between other entries than those that now reach the match is ignored, which is how a
    correction invalidates later matches.
    """
    resolutions: dict[int, Resolution] = {}

    def get_occupant(source: Source) -> Occupant:
        if source.kind is SourceKind.SEED:
            return seeds[source.number - 1] if source.number <= len(seeds) else Vacancy.BYE
        resolution = resolutions[source.number]
        return resolution.winner if source.kind is SourceKind.WINNER else resolution.loser

    for match in bracket:
        if match.is_bracket_reset and _is_reset_unnecessary(resolutions[match.sources[0].number]):
            resolutions[match.number] = Resolution(ResolutionState.UNNECESSARY, *[Vacancy.UNDECIDED] * 4)
        else:
            a, b = map(get_occupant, match.sources)
            resolutions[match.number] = _resolve_match(a, b, results.get(match.number), withdrawn_ids)
    return resolutions


def trace_sources(
    bracket: Bracket, match: BracketMatch, resolutions: Mapping[int, Resolution]
) -> tuple[Source, Source]:
    """Return the sources of `match`, following each back through byes."""

    def trace_source(source: Source) -> Source:
        while source.kind is SourceKind.WINNER and resolutions[source.number].state is ResolutionState.BYE:
            source_a, source_b = bracket[source.number - 1].sources
            source = source_b if resolutions[source.number].occupant_a is Vacancy.BYE else source_a
        return source

    return trace_source(match.sources[0]), trace_source(match.sources[1])
