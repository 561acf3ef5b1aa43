from datetime import datetime
from enum import StrEnum
from uuid import UUID

from cutshot.core.schemas import ApiModel
from cutshot.payments.models import PaymentKind


class OnboardingStatus(StrEnum):
    UNAVAILABLE = "unavailable"
    NOT_STARTED = "not_started"
    INCOMPLETE = "incomplete"
    COMPLETE = "complete"


class StatementStatus(StrEnum):
    COLLECTING = "collecting"
    AWAITING_ONBOARDING = "awaiting_onboarding"
    SENDING = "sending"
    SENT = "sent"
    REFUNDED = "refunded"


class StatementResponse(ApiModel):
    """net_cents = collected_cents - refunded_cents - fee_cents - deduction_cents"""

    id: UUID
    kind: PaymentKind
    status: StatementStatus
    title: str
    start_at: datetime
    time_zone: str
    payment_count: int
    collected_cents: int
    refunded_cents: int
    fee_cents: int
    deduction_cents: int
    net_cents: int
    # Refunded after this payout, and deducted from a later one.
    late_refund_cents: int
    sent_at: datetime | None


class PayoutOverviewResponse(ApiModel):
    onboarding_status: OnboardingStatus
    sent_cents: int
    unsent_cents: int
    outstanding_deduction_cents: int
    next_statement: StatementResponse | None


class OnboardingResponse(ApiModel):
    onboarding_url: str
