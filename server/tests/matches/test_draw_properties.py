"""Whole draws in memory, with random results, forfeits, withdrawals and corrections."""

from collections import defaultdict
from datetime import UTC, datetime, timedelta
from itertools import pairwise
from random import Random

from hypothesis import example, given, settings
from hypothesis import strategies as st

from cutshot.matches.estimates import get_pending_matches, update_estimates
from cutshot.matches.generation import get_max_entry_count
from cutshot.matches.models import DrawSettings, MatchStatus, Stage
from cutshot.matches.pool_standings import compute_final_ranks, compute_playoff_seeds, get_playoff_status
from cutshot.matches.progression import advance_draw
from cutshot.matches.results import MatchResult, apply_result
from cutshot.matches.schemas import PlayoffStatus
from cutshot.matches.summary import simulate_draw
from cutshot.rules.formats import DrawOptions, EventFormat, FinalFormat, Recurrence
from cutshot.rules.scoring import Outcome, SetScore, Side

START_AT = datetime(2027, 4, 17, 13, tzinfo=UTC)
DURATION = timedelta(minutes=45)
RESULTS = [
    *[MatchResult(Outcome.PLAYED, Side.A, [SetScore(21, points)] * 2) for points in range(8)],
    *[MatchResult(Outcome.PLAYED, Side.B, [SetScore(points, 21)] * 2) for points in range(8)],
    MatchResult(Outcome.FORFEIT, Side.A, []),
    MatchResult(Outcome.DOUBLE_FORFEIT, None, []),
]


def create_settings(event_format, options=None, court_count=8, is_league=False):
    return DrawSettings(
        format=event_format,
        options=options or DrawOptions(),
        recurrence=Recurrence(week_count=3)
        if is_league and event_format is EventFormat.ROUND_ROBIN
        else None,
        start_at=START_AT,
        time_zone="America/New_York",
        court_count=court_count,
        is_indoor=False,
    )


draw_settings = st.builds(
    create_settings,
    st.sampled_from(EventFormat),
    st.builds(
        DrawOptions,
        has_third_place_match=st.booleans(),
        final_format=st.sampled_from(FinalFormat),
        pool_size=st.integers(3, 6),
        gold_count_per_pool=st.integers(1, 4),
        has_silver_bracket=st.booleans(),
        has_referees=st.booleans(),
        matches_per_date=st.integers(1, 2),
        playoff_size=st.sampled_from([None, 2, 6]),
    ),
    st.integers(1, 12),
    st.booleans(),
)


def play_draw(settings, entry_count, random):
    """Yield the state after each batch of results, until no match is ready."""
    state = simulate_draw(settings, min(entry_count, get_max_entry_count(settings)))
    while True:
        yield state
        ready_matches = [match for match in state.matches if match.is_unfinished and match.has_both_sides]
        if not ready_matches:
            return
        ready_matches.sort(key=lambda match: match.scheduled_at)
        state.now += timedelta(minutes=random.randint(0, 60))
        for match in ready_matches[: 1 + 2 * len(ready_matches) // 3]:
            apply_result(state, match, random.choice(RESULTS))
        if random.random() < 0.15:
            corrected_match = random.choice([match for match in state.matches if match.outcome])
            apply_result(state, corrected_match, random.choice(RESULTS))
        if random.random() < 0.1:
            random.choice(list(state.entries.values())).has_withdrawn = True
        advance_draw(state)
        if get_playoff_status(state) is PlayoffStatus.READY:
            state.update_layout(bracket_seeds=compute_playoff_seeds(state))
            advance_draw(state)
        update_estimates(state)


def assert_no_conflict(state):
    matches = get_pending_matches(state)
    starts_by_resource = defaultdict(list)
    for match in matches:
        assert 1 <= match.court_number <= state.settings.court_count
        for resource in (match.court_number, *match.involved_entry_ids):
            starts_by_resource[resource].append(match.scheduled_at)
    for starts in starts_by_resource.values():
        assert all(later - earlier >= DURATION for earlier, later in pairwise(sorted(starts)))

    start_by_name = {(match.stage, match.name): match.scheduled_at for match in matches}
    pool_starts = [match.scheduled_at for match in matches if match.stage is Stage.POOL]
    for match in matches:
        source_names = [
            (side.placeholder or "").partition(" of ")[2] for side in (match.side_a, match.side_b)
        ]
        source_starts = [start_by_name[match.stage, name] for name in source_names if name]
        if match.stage is not Stage.POOL:
            assert all(start + DURATION <= match.scheduled_at for start in source_starts + pool_starts)


@settings(max_examples=30)
@given(draw_settings, st.integers(2, 20), st.randoms(use_true_random=True))
@example(create_settings(EventFormat.DOUBLE_ELIMINATION), 129, Random(1))
def test_schedule_never_has_a_conflict(settings, entry_count, random):
    for state in play_draw(settings, entry_count, random):
        assert_no_conflict(state)


@settings(max_examples=20)
@given(draw_settings, st.integers(2, 40), st.randoms(use_true_random=True))
@example(create_settings(EventFormat.DOUBLE_ELIMINATION), 256, Random(2))
@example(create_settings(EventFormat.POOL_PLAY), 256, Random(3))
def test_every_draw_completes_and_ranks_every_entry(settings, entry_count, random):
    *_, state = play_draw(settings, entry_count, random)

    assert {match.status for match in state.matches} <= {MatchStatus.FINAL, MatchStatus.BYE, MatchStatus.VOID}
    assert compute_final_ranks(state).keys() == state.entries.keys()
