"""Point-by-point sequences for the demo data and the replay."""

from random import Random

from cutshot.rules.scoring import DECIDING_SET_POINTS, WINNING_MARGIN, SetScore, Side


def generate_rallies(score: SetScore, random: Random) -> list[Side]:
    """Return the winner of each rally, in an order in which the set does not end before `score`."""
    shared_points = min(score)
    # No set can end while both sides are at or below this many points.
    shuffled_points = min(shared_points, DECIDING_SET_POINTS - WINNING_MARGIN)
    opening = random.sample([*Side] * shuffled_points, 2 * shuffled_points)
    return [
        *opening,
        *[*Side] * (shared_points - shuffled_points),
        *[score.leader] * (max(score) - shared_points),
    ]
