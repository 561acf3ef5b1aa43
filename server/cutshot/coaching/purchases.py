"""Presents a coach session to checkout."""

from uuid import UUID

from cutshot.coaching import notices, transitions
from cutshot.coaching.deadlines import lock_session
from cutshot.coaching.models import CoachSessionStatus, SessionPaymentStatus
from cutshot.context import Context
from cutshot.core.formatting import format_date_time
from cutshot.payments.purchases import Purchase, PurchaseStatus
from cutshot.users.models import User

PURCHASE_STATUSES = {
    CoachSessionStatus.PENDING_PAYMENT: PurchaseStatus.OWED,
    CoachSessionStatus.REQUESTED: PurchaseStatus.CONFIRMED,
    CoachSessionStatus.CONFIRMED: PurchaseStatus.CONFIRMED,
    CoachSessionStatus.COMPLETED: PurchaseStatus.CONFIRMED,
    CoachSessionStatus.CANCELLED: PurchaseStatus.CLOSED,
}


async def lock_purchase(context: Context, purchase_id: UUID) -> Purchase:
    coach_session = await lock_session(context, purchase_id)
    coach = await context.session.get_one(User, coach_session.coach_id)
    return Purchase(
        user_id=coach_session.player_id,
        status=PURCHASE_STATUSES[coach_session.status],
        # Receipts keep the title, so the coach's name goes in the lines, which are not stored.
        title="Coaching session",
        lines=[
            f"With {coach.display_name}",
            format_date_time(coach_session.start_at, coach_session.time_zone),
            coach_session.location_name,
        ],
        surface=None,
        item_label=notices.format_session_kind(coach_session),
        amount_cents=coach_session.amount_cents,
        payee_id=coach_session.coach_id,
        source_id=coach_session.id,
        start_at=coach_session.start_at,
        time_zone=coach_session.time_zone,
        payment_due_at=coach_session.payment_due_at,
        link=notices.get_session_link(coach_session),
    )


async def confirm_purchase(context: Context, purchase_id: UUID) -> None:
    coach_session = await lock_session(context, purchase_id)
    coach_session.payment_status = SessionPaymentStatus.PAID
    await transitions.request_session(context, coach_session)
