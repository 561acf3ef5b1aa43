"""Converts matches and draws into response bodies."""

from collections.abc import Iterable

from cutshot.events.models import Event, EventStatus
from cutshot.matches.entries import Entries, get_side_name
from cutshot.matches.models import Match, MatchSide, Stage
from cutshot.matches.pool_standings import compute_pool_standings, get_playoff_status
from cutshot.matches.schemas import (
    DrawEntry,
    DrawResponse,
    LeagueDateResponse,
    MatchResponse,
    MatchSideResponse,
    PoolResponse,
    SetScoreResponse,
    StandingResponse,
)
from cutshot.matches.state import DrawState
from cutshot.matches.summary import summarize_draw
from cutshot.matches.tiebreak_notes import describe_ties
from cutshot.rules.formats import EventFormat
from cutshot.rules.pools import format_pool_name
from cutshot.rules.standings import Criterion, Standing, get_primary_criterion


def _build_side_response(side: MatchSide, entries: Entries) -> MatchSideResponse:
    return MatchSideResponse(
        registration_id=side.registration_id,
        name=get_side_name(side, entries),
        seed=side.seed,
        is_bye=not (side.registration_id or side.placeholder or side.pickup_entry_ids),
        source_match_id=side.source_match_id,
    )


def build_match_response(match: Match, entries: Entries) -> MatchResponse:
    referee_id = match.referee_registration_id
    return MatchResponse(
        id=match.id,
        event_id=match.event_id,
        version=match.version,
        stage=match.stage,
        section=match.section,
        pool_index=match.pool_index,
        date_index=match.date_index,
        number=match.number,
        round_number=match.round_number,
        slot_index=match.slot_index,
        round_name=match.round_name,
        name=match.name,
        status=match.status,
        is_if_necessary=match.is_bracket_reset,
        outcome=match.outcome,
        winner_side=match.winner_side,
        side_a=_build_side_response(match.side_a, entries),
        side_b=_build_side_response(match.side_b, entries),
        sets=[SetScoreResponse(a=a, b=b) for a, b in match.set_points],
        rallies=match.rallies,
        scoring=match.scoring,
        court_number=match.court_number,
        scheduled_at=match.scheduled_at,
        referee_registration_id=referee_id,
        referee_name=entries[referee_id].name if referee_id else match.referee_placeholder,
    )


def get_pool_name(state: DrawState, pool_index: int) -> str:
    return format_pool_name(pool_index) if state.settings.format is EventFormat.POOL_PLAY else "Standings"


def _describe_advancement(state: DrawState, advancing_count: int) -> str | None:
    if not advancing_count:
        return None
    bracket_name = "Gold bracket" if Stage.SILVER in state.layout.bracket_sizes else "bracket"
    subject = "The winner goes" if advancing_count == 1 else f"Top {advancing_count} go"
    return f"{subject} to the {'playoffs' if state.is_league else bracket_name}"


def _build_pool_response(state: DrawState, index: int, standings: list[Standing]) -> PoolResponse:
    options, layout = state.settings.options, state.layout
    if len(layout.pools) == 1:
        advancing_count = layout.bracket_sizes.get(Stage.GOLD, 0)
    else:
        advancing_count = min(options.gold_count_per_pool, len(standings))
    plays_all_sets = state.get_scoring(Stage.POOL).plays_all_sets
    criterion = get_primary_criterion(options.tiebreak, plays_all_sets=plays_all_sets)
    return PoolResponse(
        index=index,
        name=get_pool_name(state, index),
        caption=_describe_advancement(state, advancing_count),
        advancing_count=advancing_count,
        has_score=any(match.has_score for match in state.matches if match.pool_index == index),
        uses_match_points=criterion is Criterion.MATCH_POINTS,
        tiebreak_notes=describe_ties(standings, state.entries),
        standings=[
            StandingResponse(
                registration_id=standing.entry_id,
                name=state.entries[standing.entry_id].name,
                rank=rank,
                wins=standing.wins,
                losses=standing.losses,
                splits=standing.splits,
                match_points=standing.match_points,
                sets_won=standing.sets_won,
                sets_lost=standing.sets_lost,
                points_won=standing.points_won,
                points_lost=standing.points_lost,
                is_withdrawn=not state.entries[standing.entry_id].is_active,
            )
            for rank, standing in enumerate(standings, start=1)
        ],
    )


def build_pool_responses(state: DrawState, pool_indexes: Iterable[int] | None = None) -> list[PoolResponse]:
    standings_by_pool = compute_pool_standings(state, pool_indexes)
    return [_build_pool_response(state, index, standings) for index, standings in standings_by_pool.items()]


def _build_entry_responses(state: DrawState) -> list[DrawEntry]:
    """Without a draw, list the confirmed registrations."""
    seeds = {entry_id: seed for seed, entry_id in enumerate(state.layout.entry_ids, start=1)}
    entries = [state.entries[entry_id] for entry_id in seeds]
    return [
        DrawEntry(
            registration_id=entry.id,
            name=entry.name,
            team_id=entry.team_id,
            seed=seeds.get(entry.id),
            final_rank=entry.final_rank,
            is_withdrawn=not entry.is_active,
            player_ids=entry.player_ids,
        )
        for entry in entries or [entry for entry in state.entries.values() if entry.is_active]
    ]


def build_draw_response(event: Event, state: DrawState) -> DrawResponse:
    is_open = event.status not in (EventStatus.COMPLETED, EventStatus.CANCELLED)
    is_published = event.draw_published_at is not None
    played_date_indexes = {match.date_index for match in state.matches if match.has_score}
    return DrawResponse(
        event_id=event.id,
        version=event.version,
        format=event.format,
        is_published=is_published,
        can_redraw=is_open and is_published and not state.has_score,
        time_zone=event.time_zone,
        court_count=event.court_count,
        summary=summarize_draw(state),
        playoff_status=get_playoff_status(state),
        entries=_build_entry_responses(state),
        pools=build_pool_responses(state),
        dates=[
            LeagueDateResponse(
                index=index,
                start_at=start_at,
                can_reschedule=is_open and is_published and index not in played_date_indexes,
            )
            for index, start_at in enumerate(state.draw.date_starts if state.is_league else [])
        ],
        matches=[build_match_response(match, state.entries) for match in state.matches],
    )
