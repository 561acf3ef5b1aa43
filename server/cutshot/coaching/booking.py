"""A player's request for a coach's time."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from cutshot.coaching import directory, errors, slots, transitions
from cutshot.coaching.availability import is_slot_free
from cutshot.coaching.deadlines import lock_coach
from cutshot.coaching.models import Coach, CoachSession, CoachSessionStatus, SessionPaymentStatus
from cutshot.coaching.schemas import CoachSessionCreate, SessionDuration
from cutshot.context import Context
from cutshot.core.enums import PaymentMode
from cutshot.courts.hours import Period
from cutshot.payments import service as payments

MAX_HOLDS_PER_PLAYER = 3


async def check_trial(context: Context, coach: Coach, player_id: UUID) -> None:
    if not coach.offers_trial:
        raise errors.TrialNotOfferedError(f"coach_id={coach.user_id} has offers_trial=False")
    if await directory.has_used_trial(context, coach.user_id, player_id):
        raise errors.TrialAlreadyUsedError(f"player_id={player_id} has a trial with coach_id={coach.user_id}")


async def check_slot(context: Context, coach: Coach, slot: Period) -> None:
    description = f"coach_id={coach.user_id} start_at={slot.start.isoformat()}"
    if not slots.is_slot_offered(coach, slot, context.now):
        raise errors.CoachSlotNotOfferedError(f"slot is outside the availability: {description}")
    busy_periods = await slots.fetch_busy_periods(context, [coach.user_id])
    if not is_slot_free(slot, busy_periods[coach.user_id]):
        raise errors.CoachSlotTakenError(f"slot taken: {description}")


async def check_hold_limit(context: Context, player_id: UUID) -> None:
    statement = select(func.count()).where(
        CoachSession.player_id == player_id, CoachSession.payment_due_at > context.now
    )
    hold_count = (await context.session.scalars(statement)).one()
    if hold_count >= MAX_HOLDS_PER_PLAYER:
        raise errors.TooManySessionHoldsError(
            f"player_id={player_id} has hold_count={hold_count} unpaid sessions", limit=MAX_HOLDS_PER_PLAYER
        )


async def book_session(context: Context, player_id: UUID, body: CoachSessionCreate) -> CoachSession:
    """Hold the slot until payment, or send the request at once if nothing is due in the app."""
    coach = await lock_coach(context, body.coach_id)
    await directory.get_visible_coach_or_raise(context, player_id, body.coach_id)
    if not directory.is_bookable_by(coach, player_id):
        raise errors.CoachNotBookableError(f"player_id={player_id} cannot book coach_id={body.coach_id}")
    is_trial = body.duration_minutes == SessionDuration.TRIAL
    if is_trial:
        await check_trial(context, coach, player_id)
    slot = Period(body.start_at, body.start_at + timedelta(minutes=body.duration_minutes))
    await check_slot(context, coach, slot)
    amount_cents = slots.compute_session_price(coach, body.duration_minutes)
    is_due_in_app = amount_cents > 0 and coach.payment_mode == PaymentMode.IN_APP
    if is_due_in_app:
        payments.require_in_app_payment(context, amount_cents)
        await check_hold_limit(context, player_id)

    coach_session = CoachSession(
        coach_id=coach.user_id,
        player_id=player_id,
        start_at=slot.start,
        end_at=slot.end,
        is_trial=is_trial,
        status=CoachSessionStatus.PENDING_PAYMENT,
        location_name=coach.location_name,
        time_zone=coach.time_zone,
        amount_cents=amount_cents,
        payment_mode=coach.payment_mode,
        payment_status=SessionPaymentStatus.UNPAID if amount_cents else SessionPaymentStatus.NOT_CHARGED,
        payment_due_at=context.now + payments.HOLD_DURATION,
    )
    context.session.add(coach_session)
    await context.session.flush()
    if not is_due_in_app:
        await transitions.request_session(context, coach_session)
    return coach_session
