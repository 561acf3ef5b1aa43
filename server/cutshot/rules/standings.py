"""Pool and league standings, with the tie-break step that separated each two neighbours."""

from collections import Counter
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from fractions import Fraction
from itertools import groupby, pairwise
from uuid import UUID

from cutshot.rules.formats import TiebreakPreset
from cutshot.rules.scoring import Outcome, SetScore, Side, count_sets_won


class Criterion(StrEnum):
    WIN_PERCENTAGE = "win_percentage"
    MATCH_POINTS = "match_points"
    HEAD_TO_HEAD = "head_to_head"
    SWEEP = "sweep"
    SET_PERCENTAGE = "set_percentage"
    POINT_PERCENTAGE = "point_percentage"
    POINT_RATIO = "point_ratio"
    TIED_POINT_RATIO = "tied_point_ratio"
    SEED = "seed"


@dataclass(frozen=True, slots=True)
class PoolResult:
    entry_a: UUID
    entry_b: UUID
    outcome: Outcome
    winner: Side | None
    sets: Sequence[SetScore]
    forfeit_set_count: int


@dataclass(frozen=True, slots=True)
class Tiebreak:
    """Why an entry is above the next one. The values are those of `criterion` for the two entries."""

    criterion: Criterion
    value: Fraction
    next_value: Fraction


def compute_share(won_count: int, lost_count: int) -> Fraction:
    """With nothing played the share is one half: below any winning record and above any losing one."""
    return Fraction(won_count, won_count + lost_count) if won_count + lost_count else Fraction(1, 2)


@dataclass(slots=True)
class Standing:
    entry_id: UUID
    seed: int
    wins: int = 0
    losses: int = 0
    splits: int = 0
    match_points: int = 0
    sets_won: int = 0
    sets_lost: int = 0
    points_won: int = 0
    points_lost: int = 0
    tiebreak: Tiebreak | None = None
    # Keyed by opponent.
    net_wins: Counter[UUID] = field(default_factory=Counter)
    points_won_against: Counter[UUID] = field(default_factory=Counter)

    @property
    def match_count(self) -> int:
        return self.wins + self.losses + self.splits

    @property
    def win_share(self) -> Fraction:
        return compute_share(self.wins, self.losses)

    @property
    def set_share(self) -> Fraction:
        return compute_share(self.sets_won, self.sets_lost)

    @property
    def point_share(self) -> Fraction:
        return compute_share(self.points_won, self.points_lost)


def _add_result(standing: Standing, result: PoolResult, side: Side, excluded_ids: Collection[UUID]) -> None:
    opponent_id = result.entry_b if side is Side.A else result.entry_a
    is_forfeit = result.outcome in (Outcome.FORFEIT, Outcome.DOUBLE_FORFEIT)
    if result.winner is side:
        standing.wins += 1
        standing.match_points += 2
        standing.net_wins[opponent_id] += 1
    elif result.winner is None and not is_forfeit:
        standing.splits += 1
        standing.match_points += 1
    else:
        standing.losses += 1
        standing.match_points += 0 if is_forfeit else 1
        standing.net_wins[opponent_id] -= int(result.winner is not None)

    if opponent_id in excluded_ids:
        return
    if is_forfeit and result.winner is side:
        standing.sets_won += result.forfeit_set_count
    elif is_forfeit:
        standing.sets_lost += result.forfeit_set_count
    else:
        points_won = sum(score.get_points(side) for score in result.sets)
        standing.sets_won += count_sets_won(result.sets, side)
        standing.sets_lost += count_sets_won(result.sets, side.opponent)
        standing.points_won += points_won
        standing.points_lost += sum(score.get_points(side.opponent) for score in result.sets)
        standing.points_won_against[opponent_id] += points_won


def _evaluate_criterion(criterion: Criterion, standing: Standing, group: Sequence[Standing]) -> Fraction:
    """Return a value that is higher for the better entry of the tied `group`."""
    opponents = [other for other in group if other is not standing]
    match criterion:
        case Criterion.WIN_PERCENTAGE:
            return standing.win_share
        case Criterion.MATCH_POINTS:
            return Fraction(standing.match_points)
        case Criterion.HEAD_TO_HEAD | Criterion.SWEEP:
            net_wins = [standing.net_wins[other.entry_id] for other in opponents]
            return Fraction(int(min(net_wins) > 0) - int(max(net_wins) < 0))
        case Criterion.SET_PERCENTAGE:
            return standing.set_share
        case Criterion.POINT_PERCENTAGE | Criterion.POINT_RATIO:
            return standing.point_share
        case Criterion.TIED_POINT_RATIO:
            return compute_share(
                sum(standing.points_won_against[other.entry_id] for other in opponents),
                sum(other.points_won_against[standing.entry_id] for other in opponents),
            )
        case Criterion.SEED:
            return Fraction(-standing.seed)


def _partition_group(
    group: Sequence[Standing], criterion: Criterion
) -> list[tuple[Fraction, list[Standing]]]:
    values = {standing.seed: _evaluate_criterion(criterion, standing, group) for standing in group}
    ordered = sorted(group, key=lambda standing: -values[standing.seed])
    return [
        (value, list(tied)) for value, tied in groupby(ordered, key=lambda standing: values[standing.seed])
    ]


def _get_tiebreak_criteria(preset: TiebreakPreset, tied_count: int) -> list[Criterion]:
    if preset is TiebreakPreset.USAV:
        return [Criterion.SWEEP, Criterion.SET_PERCENTAGE, Criterion.POINT_PERCENTAGE, Criterion.SEED]
    if tied_count == 2:
        return [Criterion.POINT_RATIO, Criterion.HEAD_TO_HEAD, Criterion.SEED]
    return [Criterion.TIED_POINT_RATIO, Criterion.POINT_RATIO, Criterion.SEED]


def _break_tie(group: list[Standing], criteria: list[Criterion], preset: TiebreakPreset) -> list[Standing]:
    if len(group) == 1:
        return group
    if preset is TiebreakPreset.USAV and len(group) == 2:
        criteria = [Criterion.HEAD_TO_HEAD, *criteria]
    criterion_index, partition = next(
        (index, partition)
        for index, criterion in enumerate(criteria)
        if len(partition := _partition_group(group, criterion)) > 1
    )
    criterion = criteria[criterion_index]
    # The criterion stays in the list: a smaller group can have a sweep of its own.
    remaining_criteria = criteria[criterion_index + int(criterion is not Criterion.SWEEP) :]
    subgroups = [(value, _break_tie(tied, remaining_criteria, preset)) for value, tied in partition]
    for (value, upper), (next_value, _) in pairwise(subgroups):
        upper[-1].tiebreak = Tiebreak(criterion, value, next_value)
    return [standing for _, subgroup in subgroups for standing in subgroup]


def get_primary_criterion(preset: TiebreakPreset, *, plays_all_sets: bool) -> Criterion:
    if plays_all_sets:
        return Criterion.SET_PERCENTAGE
    return Criterion.WIN_PERCENTAGE if preset is TiebreakPreset.USAV else Criterion.MATCH_POINTS


def compute_standings(
    seeded_ids: Sequence[UUID],
    results: Iterable[PoolResult],
    preset: TiebreakPreset,
    *,
    plays_all_sets: bool = False,
    withdrawn_ids: Collection[UUID] = (),
) -> list[Standing]:
    """Return the standings, best first."""
    standings = {entry_id: Standing(entry_id, seed) for seed, entry_id in enumerate(seeded_ids, start=1)}
    excluded_ids = withdrawn_ids if preset is TiebreakPreset.USAV else ()
    for result in results:
        _add_result(standings[result.entry_a], result, Side.A, excluded_ids)
        _add_result(standings[result.entry_b], result, Side.B, excluded_ids)
    primary_criterion = get_primary_criterion(preset, plays_all_sets=plays_all_sets)
    return [
        standing
        for _, group in _partition_group(list(standings.values()), primary_criterion)
        for standing in _break_tie(group, _get_tiebreak_criteria(preset, len(group)), preset)
    ]
