from typing import Any

from cutshot.core.errors import ConflictError, ForbiddenError, InvalidInputError
from cutshot.rules.scoring import ScoreError


class EventClosedError(ConflictError):
    code = "event_closed"


class DrawNotSupportedError(ConflictError):
    code = "draw_not_supported"


class DrawNotPublishedError(ConflictError):
    code = "draw_not_published"


class DrawLockedError(ConflictError):
    code = "draw_locked"


class OpenHoldsError(ConflictError):
    code = "open_holds"


class TooFewEntriesError(ConflictError):
    code = "too_few_entries"


class TooManyEntriesError(InvalidInputError):
    code = "too_many_entries"


class SeedingOutdatedError(ConflictError):
    code = "seeding_outdated"


class PoolsInvalidError(InvalidInputError):
    code = "pools_invalid"


class PoolHasScoreError(ConflictError):
    code = "pool_has_score"


class PoolsUnfinishedError(ConflictError):
    code = "pools_unfinished"


class ScoringNotAllowedError(ForbiddenError):
    code = "scoring_not_allowed"


class MatchVersionConflictError(ConflictError):
    code = "match_version_conflict"


class MatchNotReadyError(ConflictError):
    code = "match_not_ready"


class MatchAlreadyStartedError(ConflictError):
    code = "match_already_started"


class MatchAlreadyFinalError(ConflictError):
    code = "match_already_final"


class NothingToUndoError(ConflictError):
    code = "nothing_to_undo"


class SetOutOfOrderError(InvalidInputError):
    code = "set_out_of_order"


class InvalidScoreError(InvalidInputError):
    """Its code is the ScoreViolation."""

    def __init__(self, error: ScoreError) -> None:
        super().__init__(str(error), set_index=error.set_index)
        self.violation = error.violation

    def build_body(self) -> dict[str, Any]:
        return {**super().build_body(), "code": self.violation}


class ResetConfirmationRequiredError(ConflictError):
    code = "reset_confirmation_required"


class PlayoffSeedingChangedError(ConflictError):
    code = "playoff_seeding_changed"


class LineupInvalidError(InvalidInputError):
    code = "lineup_invalid"


class SubstituteNotFoundError(InvalidInputError):
    code = "substitute_not_found"


class SubstituteNotAllowedError(InvalidInputError):
    code = "substitute_not_allowed"


class CourtOutOfRangeError(InvalidInputError):
    code = "court_out_of_range"


class StartOutOfRangeError(InvalidInputError):
    code = "start_out_of_range"


class DateAlreadyPlayedError(ConflictError):
    code = "date_already_played"


class PickupSidesInvalidError(InvalidInputError):
    code = "pickup_sides_invalid"


class EntryHasPlayedError(ConflictError):
    code = "entry_has_played"


class ReplacementTooLateError(ConflictError):
    code = "replacement_too_late"
