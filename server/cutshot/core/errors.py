"""Business failures. Each subclass sets the stable `code` that the app maps to its own words."""

from collections.abc import Iterable, Mapping
from typing import Any, ClassVar, Self

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]
    # True commits the transaction's writes before the error is returned.
    commits_transaction: ClassVar[bool] = False

    def __init__(self, message: str, **details: Any) -> None:
        super().__init__(message)
        self.message = message
        self.details = details

    def build_body(self) -> dict[str, Any]:
        details = {to_camel(key): to_jsonable_python(value) for key, value in self.details.items()}
        return {"code": self.code, "message": self.message, "details": details}


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"

    @classmethod
    def from_validation_errors(cls, errors: Iterable[Mapping[str, Any]]) -> Self:
        """Name each field by its Pydantic location, without the "body" or "query" prefix."""
        fields = {".".join(map(str, error["loc"][1:] or error["loc"])): error["msg"] for error in errors}
        return cls("; ".join(f"{field}: {reason}" for field, reason in fields.items()), fields=fields)


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"
