from datetime import datetime
from enum import StrEnum
from uuid import UUID

from cutshot.core.enums import Surface
from cutshot.core.schemas import ApiModel
from cutshot.payments.models import PaymentKind


class AgendaStatus(StrEnum):
    PAYMENT_DUE = "payment_due"
    OFFERED = "offered"
    # A coach has a request to accept or decline.
    ANSWER_DUE = "answer_due"
    AWAITING_TEAMMATE_PAYMENT = "awaiting_teammate_payment"
    AWAITING_COACH = "awaiting_coach"
    WAITLISTED = "waitlisted"
    CONFIRMED = "confirmed"
    LIVE = "live"
    WITHDRAWN = "withdrawn"
    FINISHED = "finished"


ACTION_STATUSES = (AgendaStatus.PAYMENT_DUE, AgendaStatus.OFFERED, AgendaStatus.ANSWER_DUE)


class AgendaItem(ApiModel):
    """One start time. The dates of a league share their purchase_id."""

    kind: PaymentKind
    purchase_id: UUID
    status: AgendaStatus
    title: str
    venue: str
    # For example "Block Party · Week 3 of 8".
    detail: str | None = None
    surface: Surface | None = None
    source_id: UUID
    start_at: datetime
    end_at: datetime | None = None
    time_zone: str
    link: str
    payment_due_at: datetime | None = None
    in_person_due_cents: int = 0
    waitlist_position: int | None = None
    final_rank: int | None = None


class UpcomingAgendaResponse(ApiModel):
    action_items: list[AgendaItem]
    items: list[AgendaItem]
