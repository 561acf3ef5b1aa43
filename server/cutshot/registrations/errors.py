from cutshot.core.errors import ConflictError, ForbiddenError, InvalidInputError, RateLimitedError


class NotRegistrationManagerError(ForbiddenError):
    code = "not_registration_manager"


class RegistrationClosedError(ConflictError):
    code = "registration_closed"


class AlreadyRegisteredError(ConflictError):
    code = "already_registered"


class TeamAlreadyRegisteredError(ConflictError):
    code = "team_already_registered"


class PlayerAlreadyRegisteredError(ConflictError):
    code = "player_already_registered"


class RegistrationStateError(ConflictError):
    code = "registration_state_changed"


class RegistrationDrawnError(ConflictError):
    code = "registration_drawn"


class RefundAmountChangedError(ConflictError):
    code = "refund_amount_changed"


class CapacityExceededError(ConflictError):
    code = "capacity_exceeded"


class TeamHasRegistrationsError(ConflictError):
    code = "team_has_registrations"


class NotFreeAgentError(ConflictError):
    code = "not_free_agent"


class TeamRequiredError(InvalidInputError):
    code = "team_required"


class IndividualEventError(InvalidInputError):
    code = "individual_event"


class LineupSizeError(InvalidInputError):
    code = "lineup_size_invalid"


class LineupMemberError(InvalidInputError):
    code = "lineup_member_invalid"


class RegistrationLimitError(InvalidInputError):
    code = "registration_limit_reached"


class ReplacementInvalidError(InvalidInputError):
    code = "replacement_invalid"


class GuestListEmptyError(InvalidInputError):
    code = "guest_list_empty"


class GuestListTooLongError(InvalidInputError):
    code = "guest_list_too_long"


class GuestNameTooLongError(InvalidInputError):
    code = "guest_name_too_long"


class TooManyHoldsError(RateLimitedError):
    code = "too_many_holds"
