"""Keeps the court, estimated start and referee of each unfinished match current."""

from collections import Counter, defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from cutshot.matches.models import Match, MatchStatus, Stage
from cutshot.matches.progression import resolve_stage
from cutshot.matches.state import DrawState
from cutshot.rules.advancement import trace_sources
from cutshot.rules.brackets import SourceKind
from cutshot.rules.referees import RefereeAssignment, RefereedMatch, assign_bracket_referees
from cutshot.rules.scheduling import MIN_TIMESTAMP, ScheduleItem, Slot, schedule_matches
from cutshot.rules.scoring import Side

# After this long with no activity, a day's play is taken to be over.
PLAYING_DAY_LENGTH = timedelta(hours=12)


def truncate_to_minute(timestamp: datetime) -> datetime:
    return timestamp.replace(second=0, microsecond=0)


def get_pending_matches(state: DrawState) -> list[Match]:
    """Return the unfinished matches, except those left unscored on a past league date."""
    expired_before = state.now - PLAYING_DAY_LENGTH if state.is_league else MIN_TIMESTAMP
    return [
        match
        for match in state.matches
        if match.is_unfinished
        and not (
            match.stage is Stage.POOL and match.court_number and match.earliest_start_at < expired_before
        )
    ]


class _SourceGraph:
    """The dependencies between bracket matches, with byes left out."""

    def __init__(self, state: DrawState) -> None:
        self.source_ids: defaultdict[UUID, list[UUID]] = defaultdict(list)
        self.loser_match_ids: dict[UUID, UUID] = {}
        self.depths: dict[UUID, int] = {}
        for stage in state.layout.bracket_sizes:
            bracket, resolutions = state.get_bracket(stage), resolve_stage(state, stage)
            match_ids = {match.number: match.id for match in state.get_matches(stage)}
            for node in bracket:
                match_id = match_ids[node.number]
                self.depths[match_id] = 1 + max(
                    0 if kind is SourceKind.SEED else self.depths[match_ids[number]]
                    for kind, number in node.sources
                )
                for kind, number in trace_sources(bracket, node, resolutions):
                    if kind is not SourceKind.SEED:
                        self.source_ids[match_id].append(match_ids[number])
                    if kind is SourceKind.LOSER:
                        self.loser_match_ids[match_ids[number]] = match_id


def _get_finished_matches(state: DrawState) -> list[Match]:
    finished_matches = [match for match in state.matches if match.status is MatchStatus.FINAL]
    return sorted(finished_matches, key=lambda match: match.finalized_at or MIN_TIMESTAMP)


def _build_schedule_items(state: DrawState, matches: list[Match], graph: _SourceGraph) -> list[ScheduleItem]:
    now = truncate_to_minute(state.now)
    # Keyed by court number, registration id and stage.
    released_at: dict[object, datetime] = {}
    for match in _get_finished_matches(state):
        finished_at = truncate_to_minute(match.finalized_at or now)
        released_at.update(
            dict.fromkeys([match.court_number, match.stage, *match.involved_entry_ids], finished_at)
        )
    durations = {stage: state.get_duration(stage) for stage in Stage}
    has_pools = bool(state.layout.pools)

    items = []
    for match in matches:
        is_pool_match, is_live = match.stage is Stage.POOL, match.status is MatchStatus.LIVE
        entry_ids = match.involved_entry_ids if is_pool_match or is_live else match.entry_ids
        # Many matches are scored only at their end, so one that is due is assumed to have begun on time.
        is_due = match.court_number and match.has_both_sides
        due_at = min(now, match.scheduled_at or now) if is_due else now
        awaited_keys = [match.court_number, *entry_ids, *([] if is_pool_match else [Stage.POOL])]
        items.append(
            ScheduleItem(
                match_id=match.id,
                duration=durations[match.stage],
                earliest_start_at=max(
                    match.earliest_start_at, due_at, *(released_at.get(key, due_at) for key in awaited_keys)
                ),
                entry_ids=entry_ids,
                source_match_ids=graph.source_ids[match.id],
                court_number=match.court_number,
                pool_index=match.pool_index,
                is_after_pools=has_pools and not is_pool_match,
                started_at=truncate_to_minute(match.started_at) if is_live and match.started_at else None,
            )
        )
    return items


def _choose_bracket_referees(
    state: DrawState, matches: list[Match], slots: dict[UUID, Slot], graph: _SourceGraph
) -> dict[UUID, RefereeAssignment]:
    last_loser_by_court: dict[int, UUID] = {}
    duty_counts: Counter[UUID] = Counter()
    for match in _get_finished_matches(state):
        if match.referee_registration_id:
            duty_counts[match.referee_registration_id] += 1
        if match.stage is not Stage.POOL and match.court_number and match.winner_side and match.has_score:
            entry_a, entry_b = match.entry_ids
            last_loser_by_court[match.court_number] = entry_b if match.winner_side is Side.A else entry_a
    refereed_matches = [
        RefereedMatch(
            match_id=match.id,
            slot=slots[match.id],
            entry_ids=match.entry_ids,
            referee_id=match.referee_registration_id,
            has_started=match.status is MatchStatus.LIVE,
            loser_match_id=graph.loser_match_ids.get(match.id),
        )
        for match in matches
    ]
    return assign_bracket_referees(
        refereed_matches, last_loser_by_court, duty_counts, state.get_withdrawn_ids()
    )


def _describe_loser(state: DrawState, match: Match) -> str:
    bracket_name = f"{match.stage.capitalize()} " if Stage.SILVER in state.layout.bracket_sizes else ""
    return f"Loser of {bracket_name}{match.name}"


def _update_bracket_referees(
    state: DrawState, matches: list[Match], slots: dict[UUID, Slot], graph: _SourceGraph
) -> None:
    has_referees = state.settings.options.has_referees
    assignments = _choose_bracket_referees(state, matches, slots, graph) if has_referees else {}
    match_by_id = {match.id: match for match in matches}
    default_placeholder = "To be decided" if has_referees and not state.layout.bracket_seeds else None
    for match in matches:
        referee_id, source_id = assignments.get(match.id, RefereeAssignment())
        placeholder = _describe_loser(state, match_by_id[source_id]) if source_id else default_placeholder
        if (match.referee_registration_id, match.referee_placeholder) != (referee_id, placeholder):
            match.referee_registration_id, match.referee_placeholder = referee_id, placeholder


def update_estimates(state: DrawState) -> None:
    """Matches keep their court and their order on it; one with no court is given the best free court."""
    graph = _SourceGraph(state)

    def get_priority(match: Match) -> tuple[datetime, int]:
        start_at = match.scheduled_at or max(match.earliest_start_at, state.now)
        return start_at, graph.depths.get(match.id, match.number)

    matches = sorted(get_pending_matches(state), key=get_priority)
    items = _build_schedule_items(state, matches, graph)
    slots = schedule_matches(items, state.settings.court_count, truncate_to_minute(state.now))
    for match in matches:
        slot = slots[match.id]
        if (match.court_number, match.scheduled_at) != (slot.court_number, slot.start_at):
            match.court_number, match.scheduled_at = slot.court_number, slot.start_at
        if match.planned_at is None:
            match.planned_at = slot.start_at

    _update_bracket_referees(
        state, [match for match in matches if match.stage is not Stage.POOL], slots, graph
    )


def clear_slots(state: DrawState) -> None:
    """Make the next `update_estimates` plan the unstarted matches from scratch."""
    for match in get_pending_matches(state):
        if match.status is MatchStatus.SCHEDULED:
            match.court_number = match.scheduled_at = match.planned_at = None
            match.notified_ids = ()
