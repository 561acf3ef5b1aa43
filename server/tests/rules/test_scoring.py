import json
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError

from cutshot.rules.formats import DrawOptions, ScoringFormat
from cutshot.rules.scoring import (
    ScoreError,
    ScoreViolation,
    SetScore,
    Side,
    add_point,
    complete_retired_sets,
    compute_winner,
    find_set_violation,
    is_match_decided,
    remove_point,
)
from tests.rules.support import seeded_settings

SET_SCORE_CASES = json.loads(Path(__file__).with_name("set_score_cases.json").read_text())
BEST_OF_THREE = ScoringFormat()
scoring_formats = st.builds(
    ScoringFormat,
    set_count=st.sampled_from([1, 3, 5]),
    plays_all_sets=st.booleans(),
    target_points=st.sampled_from([11, 21, 25]),
    point_cap=st.sampled_from([None, 25, 27]),
)


@pytest.mark.parametrize("case", SET_SCORE_CASES, ids=lambda case: case["description"])
def test_find_set_violation_matches_the_shared_table(case):
    scoring = ScoringFormat.model_validate(case["scoring"])

    assert find_set_violation(scoring, case["setIndex"], SetScore(case["a"], case["b"])) == case["violation"]


def test_compute_winner_rejects_a_set_after_the_deciding_one():
    with pytest.raises(ScoreError) as error:
        compute_winner(BEST_OF_THREE, [SetScore(21, 10), SetScore(21, 10), SetScore(15, 10)])

    assert (error.value.violation, error.value.set_index) == (ScoreViolation.MATCH_ALREADY_DECIDED, 2)


def test_compute_winner_rejects_an_undecided_match():
    with pytest.raises(ScoreError) as error:
        compute_winner(BEST_OF_THREE, [SetScore(21, 10), SetScore(10, 21)])

    assert error.value.violation is ScoreViolation.MATCH_NOT_DECIDED


def test_compute_winner_returns_none_for_split_fixed_sets():
    scoring = ScoringFormat(set_count=2, plays_all_sets=True)

    assert compute_winner(scoring, [SetScore(21, 10), SetScore(19, 21)]) is None


def test_complete_retired_sets_gives_the_opponent_the_points_it_needs():
    assert complete_retired_sets(BEST_OF_THREE, [SetScore(21, 15), SetScore(20, 8)], Side.B) == [
        (21, 15),
        (20, 22),
        (0, 15),
    ]


@seeded_settings
@given(scoring_formats, st.randoms(use_true_random=True))
def test_add_point_always_ends_in_a_valid_match(scoring, random):
    sets = []
    while not is_match_decided(scoring, sets):
        sets = add_point(scoring, sets, random.choice(list(Side)))

    assert compute_winner(scoring, sets) is not None


@seeded_settings
@given(st.lists(st.sampled_from(Side), max_size=41), st.sampled_from(Side))
def test_remove_point_reverses_add_point(rallies, last_rally):
    sets = []
    for side in rallies:
        sets = add_point(BEST_OF_THREE, sets, side)

    assert remove_point(add_point(BEST_OF_THREE, sets, last_rally), last_rally) == sets


@pytest.mark.parametrize("scoring", [{"set_count": 2}, {"point_cap": 20}, {"plays_all_sets": True}])
def test_draw_options_reject_bracket_scoring_that_cannot_decide_a_match(scoring):
    with pytest.raises(ValidationError):
        DrawOptions(bracket_scoring=scoring)
