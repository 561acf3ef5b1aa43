from cutshot.core.errors import ConflictError, ForbiddenError, InvalidInputError


class CoachNotBookableError(ForbiddenError):
    code = "coach_not_bookable"


class CoachSlotTakenError(ConflictError):
    code = "slot_taken"


class CoachSlotNotOfferedError(InvalidInputError):
    code = "coach_slot_not_offered"


class TrialNotOfferedError(ConflictError):
    code = "trial_not_offered"


class TrialAlreadyUsedError(ConflictError):
    code = "trial_already_used"


class TooManySessionHoldsError(ConflictError):
    code = "too_many_session_holds"


class SessionStatusError(ConflictError):
    code = "session_status_changed"
    # Keeps the expiry that locking the coach applied, which is often the cause.
    commits_transaction = True


class SessionStartedError(ConflictError):
    code = "session_started"


class SessionNotCompletedError(ConflictError):
    code = "session_not_completed"


class NotPaidInPersonError(ConflictError):
    code = "session_not_paid_in_person"
