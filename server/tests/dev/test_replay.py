import json
from random import Random

import pytest

from cutshot.rules.formats import ScoringFormat
from cutshot.rules.scoring import SetScore, add_point
from dev.rallies import generate_rallies
from dev.replay.results_file import ReplayError, read_results_file
from dev.replay.tournament import TournamentReplay

RESULTS = {
    "name": "Club final",
    "format": "single_elimination",
    "teams": ["Aces", "Blockers", "Diggers"],
    "matches": [
        {"winner": "Diggers", "loser": "Blockers", "outcome": "retired", "sets": [[9, 12]]},
        {"winner": "Aces", "loser": "Diggers", "outcome": "played", "sets": [[21, 18], [19, 21], [15, 9]]},
    ],
}


@pytest.fixture
def read_results(tmp_path):
    def write_and_read(**overrides):
        path = tmp_path / "results.json"
        path.write_text(json.dumps(RESULTS | overrides))
        return read_results_file(path)

    return write_and_read


async def test_replay_returns_final_ranks_and_ratings(read_results, anonymous, clock):
    standings = await TournamentReplay(read_results(), anonymous, clock, is_live=False).run_tournament()

    assert standings == [
        {"team": "Aces", "rank": 1, "rating": 1521},
        {"team": "Diggers", "rank": 2, "rating": 1499},
        {"team": "Blockers", "rank": 3, "rating": 1480},
    ]


async def test_replay_names_a_match_that_the_draw_lacks(read_results, anonymous, clock):
    results = read_results(matches=RESULTS["matches"][::-1])

    with pytest.raises(ReplayError, match=r"match 1 \(Aces vs Diggers\): the draw has no ready match"):
        await TournamentReplay(results, anonymous, clock, is_live=False).run_tournament()


def test_read_results_file_names_an_unknown_team(read_results):
    with pytest.raises(ReplayError, match=r"match 1 names \['Diggers'\]"):
        read_results(teams=["Aces", "Blockers"])


@pytest.mark.parametrize("score", [SetScore(21, 0), SetScore(19, 21), SetScore(26, 24)])
def test_generate_rallies_reaches_the_score_within_one_set(score):
    sets = []
    for side in generate_rallies(score, Random(0)):
        sets = add_point(ScoringFormat(), sets, side)

    assert sets == [score]
