"""Points and sets of a match that is not final."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from cutshot.context import Context
from cutshot.events.models import Event
from cutshot.matches.editing import edit_draw, emit_match_update
from cutshot.matches.entries import Entries, load_match_entries
from cutshot.matches.errors import (
    InvalidScoreError,
    MatchAlreadyFinalError,
    MatchNotReadyError,
    NothingToUndoError,
    SetOutOfOrderError,
)
from cutshot.matches.models import Match, MatchChange, MatchStatus
from cutshot.matches.permissions import require_scorer, require_version
from cutshot.matches.requests import AddPointsRequest, SaveSetRequest
from cutshot.matches.responses import build_match_response
from cutshot.matches.results import format_sets
from cutshot.matches.schemas import MatchResponse, MatchUpdate
from cutshot.matches.state import lock_match, require_active_event
from cutshot.rules import scoring
from cutshot.rules.scoring import ScoreError, SetScore, Side
from cutshot.users.models import User


@contextmanager
def translate_score_errors() -> Iterator[None]:
    try:
        yield
    except ScoreError as error:
        raise InvalidScoreError(error) from error


async def lock_match_for_scorer(context: Context, user: User, match_id: UUID) -> tuple[Event, Match, Entries]:
    event, match = await lock_match(context, match_id)
    entries = await load_match_entries(context, match)
    require_scorer(event, match, entries, user.id)
    return event, match, entries


def require_playable(event: Event, match: Match) -> None:
    require_active_event(event)
    if match.status is MatchStatus.FINAL:
        raise MatchAlreadyFinalError(f"match_id={match.id} is final")
    if not (match.is_unfinished and match.has_both_sides):
        raise MatchNotReadyError(f"match_id={match.id} has status={match.status} or an undecided side")


def _log_completed_sets(context: Context, user: User, match: Match, sets: list[SetScore]) -> None:
    old_sets = scoring.get_completed_sets(match.scoring, match.sets)
    new_sets = scoring.get_completed_sets(match.scoring, sets)
    templates = [
        *(
            f"Set {index + 1}: {format_sets([score])}"
            for index, score in enumerate(new_sets)
            if old_sets[index : index + 1] != [score]
        ),
        *(f"Set {index + 1} reopened" for index in range(len(new_sets), len(old_sets))),
    ]
    context.session.add_all(
        MatchChange(match_id=match.id, actor_id=user.id, template=template, created_at=context.now)
        for template in templates
    )


async def _save_score(
    context: Context,
    user: User,
    event: Event,
    match: Match,
    entries: Entries,
    sets: list[SetScore],
    rallies: str,
) -> MatchResponse:
    def write_score() -> None:
        _log_completed_sets(context, user, match, sets)
        match.sets, match.rallies = sets, rallies
        match.version += 1

    # Only the start of a match, or its undoing, affects other matches.
    if bool(sets) != match.has_score:
        async with edit_draw(context, event) as state:
            write_score()
            match.status = MatchStatus.LIVE if sets else MatchStatus.SCHEDULED
            match.started_at = context.now if sets else None
        return build_match_response(match, state.entries)

    write_score()
    event.version += 1
    response = build_match_response(match, entries)
    emit_match_update(
        context,
        MatchUpdate(
            event_id=event.id,
            version=event.version,
            matches=[response],
            pools=[],
            summary=None,
            playoff_status=None,
        ),
    )
    return response


async def add_points(
    context: Context, user: User, match_id: UUID, request: AddPointsRequest
) -> MatchResponse:
    event, match, entries = await lock_match_for_scorer(context, user, match_id)
    if request.write_id == match.last_write_id:
        return build_match_response(match, entries)
    require_version(match, entries, request.version)
    require_playable(event, match)

    sets, rallies = match.sets, match.rallies
    for tap in request.taps:
        if tap != "undo":
            with translate_score_errors():
                sets, rallies = scoring.add_point(match.scoring, sets, Side(tap)), rallies + tap
        elif rallies:
            sets, rallies = scoring.remove_point(sets, Side(rallies[-1])), rallies[:-1]
        else:
            raise NothingToUndoError(f"match_id={match.id} has no rally to undo")
    match.last_write_id = request.write_id
    return await _save_score(context, user, event, match, entries, sets, rallies)


async def save_set(
    context: Context, user: User, match_id: UUID, set_index: int, request: SaveSetRequest
) -> MatchResponse:
    event, match, entries = await lock_match_for_scorer(context, user, match_id)
    completed_sets = scoring.get_completed_sets(match.scoring, match.sets)
    if completed_sets[set_index : set_index + 1] == [request.score]:
        return build_match_response(match, entries)
    require_version(match, entries, request.version)
    require_playable(event, match)
    if set_index > len(completed_sets):
        raise SetOutOfOrderError(f"set_index={set_index}, expected at most {len(completed_sets)}")

    sets = [*match.sets[:set_index], request.score, *match.sets[set_index + 1 :]]
    with translate_score_errors():
        scoring.validate_sets(match.scoring, sets[: set_index + 1])
        scoring.validate_sets(match.scoring, sets, allows_open_set=True)
    return await _save_score(context, user, event, match, entries, sets, rallies="")


async def delete_last_set(context: Context, user: User, match_id: UUID, version: int) -> MatchResponse:
    event, match, entries = await lock_match_for_scorer(context, user, match_id)
    require_version(match, entries, version)
    require_playable(event, match)
    if not match.has_score:
        raise NothingToUndoError(f"match_id={match.id} has no set to delete")
    return await _save_score(context, user, event, match, entries, match.sets[:-1], rallies="")
