"""Submitting a final result, and correcting one."""

from uuid import UUID

from cutshot.context import Context
from cutshot.events.models import EventStatus
from cutshot.matches.editing import edit_draw
from cutshot.matches.errors import PlayoffSeedingChangedError, ResetConfirmationRequiredError
from cutshot.matches.live_scoring import require_playable, translate_score_errors
from cutshot.matches.models import Match, MatchStatus, Stage
from cutshot.matches.permissions import can_correct, require_scorer, require_version
from cutshot.matches.pool_standings import compute_playoff_seeds
from cutshot.matches.progression import advance_draw
from cutshot.matches.requests import SubmitResultRequest
from cutshot.matches.responses import build_match_response
from cutshot.matches.results import MatchResult, apply_result, get_result
from cutshot.matches.schemas import MatchResponse
from cutshot.matches.state import DrawState, lock_match_with_draw
from cutshot.rules.scoring import Outcome, complete_retired_sets, compute_winner
from cutshot.users.models import User


def _build_result(match: Match, request: SubmitResultRequest) -> MatchResult:
    sets = match.sets if request.sets is None else [item.score for item in request.sets]
    if request.outcome is Outcome.DOUBLE_FORFEIT:
        return MatchResult(request.outcome, None, [])
    if request.outcome is Outcome.FORFEIT:
        return MatchResult(request.outcome, request.winner_side, [])
    with translate_score_errors():
        if request.outcome is Outcome.PLAYED or request.winner_side is None:
            return MatchResult(Outcome.PLAYED, compute_winner(match.scoring, sets), sets)
        # A repeated retirement finds the sets already completed.
        is_repeated = (match.outcome, match.winner_side, match.sets) == (
            Outcome.RETIRED,
            request.winner_side,
            sets,
        )
        if not is_repeated:
            sets = complete_retired_sets(match.scoring, sets, request.winner_side)
        return MatchResult(Outcome.RETIRED, request.winner_side, sets)


def _apply_correction(
    state: DrawState, match: Match, result: MatchResult, actor_id: UUID, request: SubmitResultRequest
) -> None:
    can_change_seeding = match.stage is Stage.POOL and bool(state.layout.bracket_seeds)
    old_seeds = compute_playoff_seeds(state) if can_change_seeding else None
    apply_result(state, match, result, actor_id)
    if can_change_seeding and (new_seeds := compute_playoff_seeds(state)) not in (
        old_seeds,
        state.layout.bracket_seeds,
    ):
        if request.playoff_action is None:
            raise PlayoffSeedingChangedError(f"correcting match_id={match.id} changes the published seeding")
        if request.playoff_action == "reseed":
            state.update_layout(bracket_seeds=new_seeds)

    reset_matches = advance_draw(state)
    if reset_matches and not request.confirms_reset:
        raise ResetConfirmationRequiredError(
            f"correcting match_id={match.id} resets {len(reset_matches)} matches",
            matches=[reset._asdict() for reset in reset_matches],
        )


async def submit_result(
    context: Context, user: User, match_id: UUID, request: SubmitResultRequest
) -> MatchResponse:
    event, match, state = await lock_match_with_draw(context, match_id)
    entries = state.entries
    require_scorer(event, match, entries, user.id)
    if match.status is not MatchStatus.FINAL:
        require_version(match, entries, request.version)
    result = _build_result(match, request)
    if result == get_result(match):
        return build_match_response(match, entries)
    require_version(match, entries, request.version)
    is_correction = can_correct(event, match, user.id)
    if not is_correction:
        require_playable(event, match)

    async with edit_draw(context, event, state, needs_refetch=event.status is EventStatus.COMPLETED):
        if is_correction:
            _apply_correction(state, match, result, user.id, request)
        else:
            apply_result(state, match, result, user.id)
    return build_match_response(match, entries)
