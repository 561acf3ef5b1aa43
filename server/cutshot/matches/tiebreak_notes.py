"""The sentence that explains each tie in the standings."""

from fractions import Fraction
from itertools import pairwise

from cutshot.matches.entries import Entries
from cutshot.rules.standings import Criterion, Standing, Tiebreak

MAX_DECIMAL_COUNT = 4
_LABELS = {
    Criterion.SET_PERCENTAGE: "set percentage",
    Criterion.POINT_PERCENTAGE: "point percentage",
    Criterion.POINT_RATIO: "point ratio",
    Criterion.TIED_POINT_RATIO: "point ratio among the tied teams",
}


def _format_share(share: Fraction, criterion: Criterion, decimal_count: int) -> str:
    if criterion in (Criterion.SET_PERCENTAGE, Criterion.POINT_PERCENTAGE):
        return f"{float(share):.{decimal_count}%}"
    return "no points lost" if share == 1 else f"{float(share / (1 - share)):.{decimal_count + 2}f}"


def _format_values(tiebreak: Tiebreak) -> str:
    """Use the fewest decimals that tell the two values apart."""
    for decimal_count in range(MAX_DECIMAL_COUNT):
        value = _format_share(tiebreak.value, tiebreak.criterion, decimal_count)
        next_value = _format_share(tiebreak.next_value, tiebreak.criterion, decimal_count)
        if value != next_value:
            break
    return f"{value} to {next_value}"


def _describe_tiebreak(tiebreak: Tiebreak, name: str, next_name: str) -> str:
    match tiebreak.criterion:
        case Criterion.HEAD_TO_HEAD:
            return f"{name} leads {next_name} on their head-to-head result."
        case Criterion.SWEEP if tiebreak.value > 0:
            return f"{name} beat every team it is tied with."
        case Criterion.SWEEP:
            return f"{next_name} lost to every team it is tied with."
        case Criterion.SEED:
            return f"{name} and {next_name} are level on every tie-break, so the higher seed leads."
        case criterion:
            return f"{name} leads {next_name} on {_LABELS[criterion]}, {_format_values(tiebreak)}."


def describe_ties(standings: list[Standing], entries: Entries) -> list[str]:
    return [
        _describe_tiebreak(upper.tiebreak, entries[upper.entry_id].name, entries[lower.entry_id].name)
        for upper, lower in pairwise(standings)
        if upper.tiebreak and (upper.match_count or lower.match_count)
    ]
