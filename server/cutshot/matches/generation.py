"""Builds the matches of a draw."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from cutshot.matches.errors import PoolsInvalidError, TooFewEntriesError, TooManyEntriesError
from cutshot.matches.models import DrawLayout, DrawSettings, Match, MatchSide, MatchStatus, Stage
from cutshot.matches.state import DrawState
from cutshot.rules.brackets import SourceKind
from cutshot.rules.formats import (
    MAX_ENTRY_COUNT,
    MAX_POOL_SIZE,
    MAX_ROUND_ROBIN_ENTRY_COUNT,
    MIN_POOL_SIZE,
    EventFormat,
)
from cutshot.rules.playoff_seeding import count_gold_entries
from cutshot.rules.pools import (
    format_pool_name,
    generate_league_pairings,
    generate_pool_pairings,
    split_into_pools,
)

MIN_ENTRY_COUNT = 2


def get_max_entry_count(settings: DrawSettings) -> int:
    return MAX_ROUND_ROBIN_ENTRY_COUNT if settings.format is EventFormat.ROUND_ROBIN else MAX_ENTRY_COUNT


def _validate_pools(pools: Sequence[Sequence[UUID]], entry_ids: Sequence[UUID]) -> None:
    if sorted(entry_id for pool in pools for entry_id in pool) != sorted(entry_ids):
        raise PoolsInvalidError("pools must contain each drawn registration exactly once")
    min_size = min(MIN_POOL_SIZE, len(entry_ids))
    if any(not min_size <= len(pool) <= MAX_POOL_SIZE for pool in pools):
        raise PoolsInvalidError(f"each pool must have {min_size} to {MAX_POOL_SIZE} registrations")


def create_layout(
    settings: DrawSettings, entry_ids: list[UUID], custom_pools: list[list[UUID]] | None = None
) -> DrawLayout:
    options, entry_count, max_count = settings.options, len(entry_ids), get_max_entry_count(settings)
    if entry_count < MIN_ENTRY_COUNT:
        raise TooFewEntriesError(f"entry_count={entry_count}, expected at least {MIN_ENTRY_COUNT}")
    if entry_count > max_count:
        raise TooManyEntriesError(f"entry_count={entry_count}, expected at most {max_count}", limit=max_count)

    layout = DrawLayout(entry_ids=entry_ids, pools=[], bracket_sizes={}, bracket_seeds={})
    if settings.format is EventFormat.POOL_PLAY:
        pools = split_into_pools(entry_ids, options.pool_size) if custom_pools is None else custom_pools
        _validate_pools(pools, entry_ids)
        layout.pools = [sorted(pool, key=entry_ids.index) for pool in pools]
        gold_count = count_gold_entries([len(pool) for pool in pools], options.gold_count_per_pool)
        layout.bracket_sizes[Stage.GOLD] = gold_count
        if options.has_silver_bracket and entry_count - gold_count >= MIN_ENTRY_COUNT:
            layout.bracket_sizes[Stage.SILVER] = entry_count - gold_count
    elif settings.format is EventFormat.ROUND_ROBIN:
        layout.pools = [entry_ids]
        if settings.recurrence and options.playoff_size:
            layout.bracket_sizes[Stage.GOLD] = min(options.playoff_size, entry_count)
    else:
        layout.bracket_sizes[Stage.GOLD] = entry_count
        layout.bracket_seeds[Stage.GOLD] = entry_ids
    return layout


def create_match(state: DrawState, *, date_index: int, **fields: Any) -> Match:
    defaults = {
        "id": uuid4(),
        "event_id": state.draw.event_id,
        "version": 1,
        "status": MatchStatus.SCHEDULED,
        "date_index": date_index,
        "earliest_start_at": state.draw.date_starts[date_index],
        "slot_index": 0,
        "is_bracket_reset": False,
        "set_points": [],
        "rallies": "",
        "notified_ids": (),
    }
    return Match(**defaults | fields)


def generate_pool_matches(state: DrawState, pool_index: int) -> list[Match]:
    settings, pool = state.settings, state.layout.pools[pool_index]
    if settings.recurrence:
        pairings = generate_league_pairings(
            len(pool), settings.court_count, settings.recurrence.week_count, settings.options.matches_per_date
        )
    else:
        pairings = generate_pool_pairings(len(pool), settings.court_count)
    sides = [MatchSide(entry_id, state.layout.entry_ids.index(entry_id) + 1) for entry_id in pool]
    scoring = state.get_scoring(Stage.POOL)

    matches = []
    for number, pairing in enumerate(pairings, start=1):
        if settings.format is EventFormat.POOL_PLAY:
            round_name = format_pool_name(pool_index)
        else:
            round_name = (
                f"Week {pairing.date_index + 1}" if state.is_league else f"Round {pairing.round_number}"
            )
        referee_seed = pairing.referee_seed if settings.options.has_referees else None
        matches.append(
            create_match(
                state,
                stage=Stage.POOL,
                pool_index=pool_index,
                date_index=pairing.date_index,
                number=number,
                round_number=pairing.round_number,
                round_name=round_name,
                name=f"Match {number}",
                side_a=sides[pairing.seed_a - 1],
                side_b=sides[pairing.seed_b - 1],
                scoring=scoring,
                referee_registration_id=pool[referee_seed - 1] if referee_seed else None,
            )
        )
    return matches


def generate_bracket_matches(state: DrawState) -> list[Match]:
    """The sides stay empty until `advance_draw` fills them."""
    matches = []
    for stage in sorted(state.layout.bracket_sizes):
        bracket, scoring = state.get_bracket(stage), state.get_scoring(stage)
        match_ids = {node.number: uuid4() for node in bracket}
        for node in bracket:
            side_a, side_b = (
                MatchSide(source_match_id=match_ids[number] if kind is SourceKind.WINNER else None)
                for kind, number in node.sources
            )
            matches.append(
                create_match(
                    state,
                    id=match_ids[node.number],
                    stage=stage,
                    section=node.section,
                    date_index=len(state.draw.date_starts) - 1,
                    number=node.number,
                    round_number=node.round_number,
                    slot_index=node.slot_index,
                    round_name=node.round_name,
                    name=node.name,
                    is_bracket_reset=node.is_bracket_reset,
                    side_a=side_a,
                    side_b=side_b,
                    scoring=scoring,
                )
            )
    return matches


def generate_matches(state: DrawState, layout: DrawLayout) -> None:
    """Replace the layout and all the matches of `state`."""
    state.draw.layout = layout
    pool_matches = [
        match for index in range(len(layout.pools)) for match in generate_pool_matches(state, index)
    ]
    state.matches = [*pool_matches, *generate_bracket_matches(state)]
