"""What a format means for the day: match counts, estimated finish and delay."""

import asyncio
from collections import Counter
from datetime import timedelta
from functools import lru_cache
from uuid import UUID, uuid4

from cutshot.matches.entries import Entry
from cutshot.matches.estimates import get_pending_matches, truncate_to_minute, update_estimates
from cutshot.matches.generation import create_layout, generate_matches
from cutshot.matches.models import DrawSettings, MatchStatus, Stage
from cutshot.matches.progression import advance_draw
from cutshot.matches.requests import FormatSummaryRequest
from cutshot.matches.schemas import DrawSummary, FormatSummaryResponse
from cutshot.matches.state import DrawState, create_empty_draw
from cutshot.rules.formats import EventFormat, FinalFormat


def _count_guaranteed_matches(state: DrawState) -> int:
    entry_count = len(state.layout.entry_ids)
    if state.layout.pools:
        counts = Counter(entry_id for match in state.get_matches(Stage.POOL) for entry_id in match.entry_ids)
        has_playoff_for_all = sum(state.layout.bracket_sizes.values()) == entry_count
        return min(counts[entry_id] for entry_id in state.layout.entry_ids) + int(has_playoff_for_all)
    if state.settings.format is EventFormat.SINGLE_ELIMINATION:
        return 1
    # With 3 entries, a bye takes the top seed straight to a crossover semifinal.
    return 1 if entry_count == 3 and state.settings.options.final_format is FinalFormat.CROSSOVER else 2


def _compute_minutes_behind(state: DrawState) -> int:
    """Return the delay of the next match to start; one that is overdue counts as under way."""
    starts = [
        (match.scheduled_at, match.planned_at)
        for match in get_pending_matches(state)
        if match.status is MatchStatus.SCHEDULED and match.scheduled_at and match.planned_at
    ]
    upcoming_starts = [start for start in starts if start[0] >= truncate_to_minute(state.now)]
    scheduled_at, planned_at = min(upcoming_starts or starts, default=(state.now, state.now))
    return max(0, (scheduled_at - planned_at) // timedelta(minutes=1))


def summarize_draw(state: DrawState) -> DrawSummary | None:
    if not state.layout.entry_ids:
        return None
    matches = [
        match
        for match in state.matches
        if match.status is MatchStatus.FINAL
        or (match.is_unfinished and (match.has_both_sides or not match.is_bracket_reset))
    ]
    durations = {stage: state.get_duration(stage) for stage in Stage}
    end_times = [
        match.finalized_at or (match.scheduled_at or state.now) + durations[match.stage] for match in matches
    ]
    return DrawSummary(
        guaranteed_match_count=_count_guaranteed_matches(state),
        total_match_count=len(matches),
        finished_match_count=sum(match.status is MatchStatus.FINAL for match in matches),
        estimated_finish_at=max(end_times, default=state.settings.start_at),
        minutes_behind=_compute_minutes_behind(state),
    )


def simulate_draw(settings: DrawSettings, entry_count: int) -> DrawState:
    """Return the scheduled draw of `entry_count` anonymous entries, as it stands at the start."""
    entries = {UUID(int=seed): Entry(UUID(int=seed), f"Seed {seed}") for seed in range(1, entry_count + 1)}
    state = DrawState(create_empty_draw(uuid4(), settings), entries, [], settings.start_at)
    generate_matches(state, create_layout(settings, list(entries)))
    advance_draw(state)
    update_estimates(state)
    return state


@lru_cache(maxsize=256)
def _estimate_format(settings_json: str, entry_count: int) -> FormatSummaryResponse:
    state = simulate_draw(DrawSettings.model_validate_json(settings_json), entry_count)
    return FormatSummaryResponse(
        summary=summarize_draw(state),
        pool_sizes=[len(pool) for pool in state.layout.pools],
        dates=state.draw.date_starts if state.is_league else [],
    )


async def estimate_format(settings: DrawSettings, entry_count: int) -> FormatSummaryResponse:
    # A full league season has thousands of matches, too many to schedule on the event loop.
    return await asyncio.to_thread(_estimate_format, settings.model_dump_json(), entry_count)


async def summarize_format(request: FormatSummaryRequest) -> FormatSummaryResponse:
    settings = DrawSettings(
        format=EventFormat.ROUND_ROBIN if request.recurrence else request.format,
        options=request.draw_options,
        recurrence=request.recurrence,
        start_at=request.start_at,
        time_zone=request.time_zone,
        court_count=request.court_count,
        is_indoor=False,
    )
    return await estimate_format(settings, request.entry_count)
