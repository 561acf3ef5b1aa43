from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from cutshot.core.schemas import ApiModel
from cutshot.users.schemas import UserSummary


class ReviewQueue(StrEnum):
    ORGANIZERS = "organizers"
    COACHES = "coaches"
    REPORTS = "reports"
    CORRECTIONS = "corrections"


class ReviewItem(ApiModel):
    """A pending item of any queue. `user` submitted it, and `text` is in their words."""

    id: UUID
    user: UserSummary
    text: str
    created_at: datetime
    court_id: UUID | None = None
    court_name: str | None = None
    reported_user: UserSummary | None = None
    reported_messages: list[str] = Field(default_factory=list)


class ReviewDecision(ApiModel):
    """Approving grants the role, suspends the reported user, or marks the correction as applied."""

    is_approved: bool
    reason: str = Field(default="", max_length=500)

    @model_validator(mode="after")
    def require_reason_for_rejection(self) -> Self:
        if not self.is_approved and not self.reason:
            raise ValueError("reason is required when is_approved is false")
        return self
