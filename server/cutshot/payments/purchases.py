"""What checkout needs to know about a registration, a court booking or a coach session."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from cutshot.core.enums import Surface


class PurchaseStatus(StrEnum):
    OWED = "owed"
    CONFIRMED = "confirmed"
    # Expired, cancelled, refunded or waitlisted.
    CLOSED = "closed"


@dataclass(frozen=True, kw_only=True)
class Purchase:
    user_id: UUID | None
    status: PurchaseStatus
    title: str
    lines: list[str]
    surface: Surface | None
    item_label: str
    amount_cents: int
    # The organizer or coach who is paid out; null for a court.
    payee_id: UUID | None
    # The event, court or coach session by which statements group payments.
    source_id: UUID
    start_at: datetime
    time_zone: str
    payment_due_at: datetime | None
    link: str
