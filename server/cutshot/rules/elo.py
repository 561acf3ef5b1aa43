"""Elo ratings. A side's rating and K factor are the means of its players'."""

import math
from collections.abc import Sequence
from typing import NamedTuple

INITIAL_RATING = 1500
PROVISIONAL_MATCH_COUNT = 10
PROVISIONAL_K_FACTOR = 40
ESTABLISHED_K_FACTOR = 24


class PlayerRating(NamedTuple):
    value: int = INITIAL_RATING
    match_count: int = 0


def compute_side_rating(side: Sequence[PlayerRating]) -> float:
    return sum(player.value for player in side) / len(side)


def get_k_factor(player: PlayerRating) -> int:
    return PROVISIONAL_K_FACTOR if player.match_count < PROVISIONAL_MATCH_COUNT else ESTABLISHED_K_FACTOR


def compute_win_probability(side: Sequence[PlayerRating], opponents: Sequence[PlayerRating]) -> float:
    return 1 / (1 + math.pow(10, (compute_side_rating(opponents) - compute_side_rating(side)) / 400))


def compute_rating_change(
    side: Sequence[PlayerRating], opponents: Sequence[PlayerRating], *, has_won: bool
) -> int:
    """Return the change of each player of `side`, rounded half away from zero."""
    k_factor = sum(map(get_k_factor, side)) / len(side)
    change = k_factor * (int(has_won) - compute_win_probability(side, opponents))
    return int(math.copysign(math.floor(abs(change) + 0.5), change))
