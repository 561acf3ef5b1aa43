import pytest

from cutshot.rules.elo import PlayerRating, compute_rating_change, compute_win_probability

NEW_PLAYER = PlayerRating()


@pytest.mark.parametrize(
    ("side", "opponents", "has_won", "expected_change"),
    [
        pytest.param([NEW_PLAYER], [NEW_PLAYER], True, 20, id="equal ratings"),
        pytest.param([PlayerRating(1600)], [NEW_PLAYER], True, 14, id="favorite wins"),
        pytest.param([NEW_PLAYER], [PlayerRating(1600)], False, -14, id="underdog loses"),
        pytest.param([PlayerRating(1500, 9)], [NEW_PLAYER], True, 20, id="tenth match has K=40"),
        pytest.param([PlayerRating(1500, 10)], [NEW_PLAYER], True, 12, id="eleventh match has K=24"),
        pytest.param([PlayerRating(1500, 10), NEW_PLAYER], [NEW_PLAYER], True, 16, id="mean K factor"),
        pytest.param([PlayerRating(1700), NEW_PLAYER], [NEW_PLAYER], True, 14, id="mean rating"),
    ],
)
def test_compute_rating_change(side, opponents, has_won, expected_change):
    assert compute_rating_change(side, opponents, has_won=has_won) == expected_change


@pytest.mark.parametrize(("has_won", "expected_change"), [(True, 13), (False, -13)])
def test_rating_change_of_12_5_rounds_away_from_zero(has_won, expected_change):
    side_with_k_factor_25 = [NEW_PLAYER] + [PlayerRating(1500, 10)] * 15

    assert compute_rating_change(side_with_k_factor_25, [NEW_PLAYER], has_won=has_won) == expected_change


def test_400_point_lead_gives_ten_to_one_odds():
    assert compute_win_probability([PlayerRating(1900)], [NEW_PLAYER]) == pytest.approx(10 / 11)
