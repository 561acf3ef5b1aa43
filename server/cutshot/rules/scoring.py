"""Set and match scores."""

from collections.abc import Sequence
from enum import StrEnum
from typing import NamedTuple

from cutshot.rules.formats import MAX_SET_POINTS, ScoringFormat

DECIDING_SET_POINTS = 15
OUTDOOR_SET_POINTS = 21
INDOOR_SET_POINTS = 25
WINNING_MARGIN = 2


class Side(StrEnum):
    A = "a"
    B = "b"

    @property
    def opponent(self) -> "Side":
        return Side.B if self is Side.A else Side.A


class Outcome(StrEnum):
    PLAYED = "played"
    RETIRED = "retired"
    FORFEIT = "forfeit"
    DOUBLE_FORFEIT = "double_forfeit"


class SetScore(NamedTuple):
    a: int
    b: int

    @property
    def leader(self) -> Side:
        return Side.A if self.a > self.b else Side.B

    def get_points(self, side: Side) -> int:
        return self.a if side is Side.A else self.b

    def add_points(self, side: Side, point_count: int) -> "SetScore":
        if side is Side.A:
            return SetScore(self.a + point_count, self.b)
        return SetScore(self.a, self.b + point_count)


class ScoreViolation(StrEnum):
    TARGET_NOT_REACHED = "set_target_not_reached"
    MARGIN_TOO_SMALL = "set_margin_too_small"
    MARGIN_TOO_LARGE = "set_margin_too_large"
    CAP_EXCEEDED = "set_cap_exceeded"
    MATCH_ALREADY_DECIDED = "match_already_decided"
    MATCH_NOT_DECIDED = "match_not_decided"


class ScoreError(ValueError):
    def __init__(self, violation: ScoreViolation, set_index: int, message: str) -> None:
        super().__init__(f"set_index={set_index}: {message}")
        self.violation = violation
        self.set_index = set_index


def get_default_scoring(*, is_indoor: bool) -> ScoringFormat:
    return ScoringFormat(target_points=INDOOR_SET_POINTS if is_indoor else OUTDOOR_SET_POINTS)


def get_set_target(scoring: ScoringFormat, set_index: int) -> int:
    is_deciding_set = not scoring.plays_all_sets and 0 < set_index == scoring.set_count - 1
    return min(DECIDING_SET_POINTS, scoring.target_points) if is_deciding_set else scoring.target_points


def count_straight_sets(scoring: ScoringFormat) -> int:
    """Return the number of sets in a match whose winner loses none."""
    return scoring.set_count if scoring.plays_all_sets else scoring.set_count // 2 + 1


def _get_winning_points(scoring: ScoringFormat, set_index: int, opponent_points: int) -> int:
    uncapped_points = max(get_set_target(scoring, set_index), opponent_points + WINNING_MARGIN)
    return min(uncapped_points, scoring.point_cap or MAX_SET_POINTS)


def find_set_violation(scoring: ScoringFormat, set_index: int, score: SetScore) -> ScoreViolation | None:
    """Return the reason why `score` is not a completed set, or None if it is one."""
    low_points, high_points = sorted(score)
    winning_points = _get_winning_points(scoring, set_index, low_points)
    if high_points > (scoring.point_cap or MAX_SET_POINTS):
        return ScoreViolation.CAP_EXCEEDED
    if high_points < get_set_target(scoring, set_index):
        return ScoreViolation.TARGET_NOT_REACHED
    if high_points < winning_points or high_points == low_points:
        return ScoreViolation.MARGIN_TOO_SMALL
    if high_points > winning_points:
        return ScoreViolation.MARGIN_TOO_LARGE
    return None


def get_completed_sets(scoring: ScoringFormat, sets: Sequence[SetScore]) -> list[SetScore]:
    return [score for index, score in enumerate(sets) if not find_set_violation(scoring, index, score)]


def count_sets_won(completed_sets: Sequence[SetScore], side: Side) -> int:
    return sum(score.leader is side for score in completed_sets)


def is_match_decided(scoring: ScoringFormat, sets: Sequence[SetScore]) -> bool:
    completed_sets = get_completed_sets(scoring, sets)
    if scoring.plays_all_sets:
        return len(completed_sets) == scoring.set_count
    return any(count_sets_won(completed_sets, side) >= count_straight_sets(scoring) for side in Side)


def validate_sets(scoring: ScoringFormat, sets: Sequence[SetScore], *, allows_open_set: bool = False) -> None:
    """Raise ScoreError unless each set is complete; `allows_open_set` exempts a last set in progress."""
    for set_index, score in enumerate(sets):
        if is_match_decided(scoring, sets[:set_index]):
            raise ScoreError(ScoreViolation.MATCH_ALREADY_DECIDED, set_index, "earlier sets decide the match")
        violation = find_set_violation(scoring, set_index, score)
        is_in_progress = max(score) < _get_winning_points(scoring, set_index, min(score))
        if violation and not (allows_open_set and is_in_progress and set_index == len(sets) - 1):
            raise ScoreError(
                violation,
                set_index,
                f"score {score.a}-{score.b} is not a completed set for "
                f"target_points={get_set_target(scoring, set_index)}, point_cap={scoring.point_cap}",
            )


def compute_winner(scoring: ScoringFormat, sets: Sequence[SetScore]) -> Side | None:
    """Validate a finished match and return its winner, or None for a split fixed-set match."""
    validate_sets(scoring, sets)
    if not is_match_decided(scoring, sets):
        raise ScoreError(ScoreViolation.MATCH_NOT_DECIDED, len(sets), "the match needs this set")
    set_totals = SetScore(count_sets_won(sets, Side.A), count_sets_won(sets, Side.B))
    return None if set_totals.a == set_totals.b else set_totals.leader


def _open_current_set(scoring: ScoringFormat, sets: Sequence[SetScore]) -> list[SetScore]:
    """Return `sets` with a set in progress as the last item."""
    if is_match_decided(scoring, sets):
        raise ScoreError(ScoreViolation.MATCH_ALREADY_DECIDED, len(sets), "earlier sets decide the match")
    has_open_set = len(get_completed_sets(scoring, sets)) < len(sets)
    return list(sets) if has_open_set else [*sets, SetScore(0, 0)]


def add_point(scoring: ScoringFormat, sets: Sequence[SetScore], side: Side) -> list[SetScore]:
    *earlier_sets, current_set = _open_current_set(scoring, sets)
    return [*earlier_sets, current_set.add_points(side, 1)]


def remove_point(sets: Sequence[SetScore], side: Side) -> list[SetScore]:
    *earlier_sets, current_set = sets
    score = current_set.add_points(side, -1)
    return [*earlier_sets, score] if any(score) else earlier_sets


def complete_retired_sets(scoring: ScoringFormat, sets: Sequence[SetScore], winner: Side) -> list[SetScore]:
    """Give `winner` every point from the retirement to the end of the match."""
    validate_sets(scoring, sets, allows_open_set=True)
    completed_sets = add_point(scoring, sets, winner)
    while not is_match_decided(scoring, completed_sets):
        completed_sets = add_point(scoring, completed_sets, winner)
    return completed_sets
