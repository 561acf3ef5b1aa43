"""The structure of elimination brackets. Every bracket is padded with byes to a power of two."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from functools import lru_cache
from typing import NamedTuple

from cutshot.rules.formats import FinalFormat


class Section(StrEnum):
    WINNERS = "winners"
    LOSERS = "losers"
    FINALS = "finals"
    THIRD_PLACE = "third_place"


class SourceKind(StrEnum):
    SEED = "seed"
    WINNER = "winner"
    LOSER = "loser"


class Source(NamedTuple):
    """`number` is a seed for SourceKind.SEED, and a match number otherwise."""

    kind: SourceKind
    number: int


@dataclass(frozen=True, slots=True)
class BracketMatch:
    number: int
    section: Section
    round_number: int
    slot_index: int
    sources: tuple[Source, Source]
    round_name: str
    name: str
    # An entry eliminated at a higher level has a better final rank.
    elimination_level: int
    is_bracket_reset: bool = False


# Ordered by match number, starting at 1. A match follows its sources.
Bracket = tuple[BracketMatch, ...]
SourcePairs = Sequence[tuple[Source, Source]]


@dataclass
class _BracketBuilder:
    matches: list[BracketMatch] = field(default_factory=list)

    def add_round(
        self,
        section: Section,
        pairs: SourcePairs,
        names: tuple[str, str],
        elimination_level: int,
        *,
        is_bracket_reset: bool = False,
    ) -> tuple[list[Source], list[Source]]:
        """Append a round with the given (round name, match name prefix); return its winners and losers."""
        round_name, prefix = names
        round_number = 1 + max((m.round_number for m in self.matches if m.section is section), default=0)
        numbers = range(len(self.matches) + 1, len(self.matches) + 1 + len(pairs))
        for slot_index, (number, sources) in enumerate(zip(numbers, pairs, strict=True)):
            if prefix == _MATCH_PREFIX:
                name = f"{prefix} {number}"
            else:
                name = f"{prefix} {slot_index + 1}" if len(pairs) > 1 else prefix
            self.matches.append(
                BracketMatch(
                    number,
                    section,
                    round_number,
                    slot_index,
                    sources,
                    round_name,
                    name,
                    elimination_level,
                    is_bracket_reset,
                )
            )
        return [Source(SourceKind.WINNER, n) for n in numbers], [Source(SourceKind.LOSER, n) for n in numbers]


_MATCH_PREFIX = "Match"
_NAMES_BY_MATCH_COUNT = {1: ("Final", "Final"), 2: ("Semifinals", "SF"), 4: ("Quarterfinals", "QF")}


def get_seed_pairs(entry_count: int) -> list[tuple[int, int]]:
    """Return the first round from top to bottom. A seed above `entry_count` is a bye."""
    seeds = [1, 2]
    while len(seeds) < entry_count:
        seed_sum = 2 * len(seeds) + 1
        seeds = [
            paired_seed
            for index, seed in enumerate(seeds)
            for paired_seed in ((seed_sum - seed, seed) if index % 2 else (seed, seed_sum - seed))
        ]
    return [(min(pair), max(pair)) for pair in zip(seeds[::2], seeds[1::2], strict=True)]


def _get_seed_sources(entry_count: int) -> list[Source]:
    return [Source(SourceKind.SEED, seed) for pair in get_seed_pairs(entry_count) for seed in pair]


def _pair_adjacent(sources: Sequence[Source]) -> SourcePairs:
    return list(zip(sources[::2], sources[1::2], strict=True))


@lru_cache(maxsize=64)
def generate_single_elimination(entry_count: int, *, has_third_place_match: bool) -> Bracket:
    builder = _BracketBuilder()
    winners = _get_seed_sources(entry_count)
    losers: list[Source] = []
    level = 0
    while len(winners) > 2:
        level += 1
        names = _NAMES_BY_MATCH_COUNT.get(len(winners) // 2, (f"Round of {len(winners)}", _MATCH_PREFIX))
        winners, losers = builder.add_round(Section.WINNERS, _pair_adjacent(winners), names, level)
    if has_third_place_match and entry_count >= 4:
        builder.add_round(Section.THIRD_PLACE, _pair_adjacent(losers), ("Third place", "Third place"), level)
    # level + 1 belongs to the winner of the third-place match.
    builder.add_round(Section.WINNERS, _pair_adjacent(winners), _NAMES_BY_MATCH_COUNT[1], level + 2)
    return tuple(builder.matches)


def _order_dropped_losers(losers: Sequence[Source], winners_round_number: int) -> list[Source]:
    """Permute a round's losers so that each lands away from the entries that it has played."""
    half, quarter = len(losers) // 2, len(losers) // 4
    index_mask = (half, quarter, half + quarter)[(winners_round_number - 2) % 3]
    return [losers[index ^ index_mask] for index in reversed(range(len(losers)))]


def _add_losers_rounds(
    builder: _BracketBuilder, losers_by_round: Sequence[list[Source]]
) -> tuple[list[Source], list[Source]]:
    """Return the survivors of the losers bracket and, in the same order, the last losers to drop into it."""

    def add_round(pairs: SourcePairs, round_number: int) -> list[Source]:
        names = (f"Losers round {round_number}", _MATCH_PREFIX)
        return builder.add_round(Section.LOSERS, pairs, names, round_number)[0]

    survivors = dropped = losers_by_round[0]
    for winners_round_number, losers in enumerate(losers_by_round[1:], start=2):
        pairs = _pair_adjacent(survivors)
        survivors = add_round(
            pairs[::-1] if winners_round_number == 2 else pairs, 2 * winners_round_number - 3
        )
        dropped = _order_dropped_losers(losers, winners_round_number)
        survivors = add_round(list(zip(survivors, dropped, strict=True)), 2 * winners_round_number - 2)
    return survivors, dropped


@lru_cache(maxsize=64)
def generate_double_elimination(entry_count: int, final_format: FinalFormat) -> Bracket:
    has_crossover = final_format is FinalFormat.CROSSOVER and entry_count > 2
    builder = _BracketBuilder()
    winners = _get_seed_sources(entry_count)
    losers_by_round: list[list[Source]] = []
    while len(winners) > (2 if has_crossover else 1):
        round_number = len(losers_by_round) + 1
        names = ("Winners final" if len(winners) == 2 else f"Winners round {round_number}", _MATCH_PREFIX)
        # A double forfeit ranks both entries with the losers round that they would have dropped into.
        level = max(1, 2 * round_number - 2)
        winners, losers = builder.add_round(Section.WINNERS, _pair_adjacent(winners), names, level)
        losers_by_round.append(losers)
    survivors, dropped = _add_losers_rounds(builder, losers_by_round)
    level = 2 * len(losers_by_round)

    if has_crossover:
        # Each unbeaten entry meets the side of the losers bracket that its last opponent did not drop into.
        opponents = survivors[::-1] if dropped[0].number == winners[0].number else survivors
        semifinals = list(zip(winners, opponents, strict=True))
        finalists, _ = builder.add_round(Section.FINALS, semifinals, _NAMES_BY_MATCH_COUNT[2], level)
        builder.add_round(Section.FINALS, _pair_adjacent(finalists), _NAMES_BY_MATCH_COUNT[1], level + 1)
    else:
        grand_final = [(winners[0], survivors[0])]
        winners, losers = builder.add_round(Section.FINALS, grand_final, ("Grand final",) * 2, level)
        rematch = [(winners[0], losers[0])]
        builder.add_round(Section.FINALS, rematch, ("If necessary",) * 2, level, is_bracket_reset=True)
    return tuple(builder.matches)
