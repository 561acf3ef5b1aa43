"""Status changes. The caller holds the event's lock and then calls `waitlist.record_change`."""

from collections.abc import Collection

from sqlalchemy import update

from cutshot.context import Context
from cutshot.payments import service as payments
from cutshot.payments.models import PaymentKind
from cutshot.registrations.models import LineupMember, Registration, RegistrationStatus


def set_status(registration: Registration, status: RegistrationStatus) -> None:
    """Set any status but pending_payment, and clear the fields that belong to the previous one."""
    registration.status = status
    registration.payment_due_at = None
    registration.is_offer = False
    registration.is_promotion_paused = False


async def close_registrations(
    context: Context, registrations: Collection[Registration], *, refunds_payments: bool
) -> None:
    """Cancel `registrations` and their open payments, and free their players to register again."""
    if not registrations:
        return
    registration_ids = [registration.id for registration in registrations]
    refunded_ids: Collection[object] = ()
    if refunds_payments:
        refunded_ids = await payments.request_refunds(context, PaymentKind.EVENT, registration_ids)
    else:
        await payments.release_purchases(context, PaymentKind.EVENT, registration_ids)
    for registration in registrations:
        is_refunded = registration.id in refunded_ids
        set_status(registration, RegistrationStatus.REFUNDED if is_refunded else RegistrationStatus.CANCELLED)
    await context.session.execute(
        update(LineupMember).where(LineupMember.registration_id.in_(registration_ids)).values(is_active=False)
    )


async def confirm_without_payment(context: Context, registration: Registration) -> None:
    await payments.release_purchases(context, PaymentKind.EVENT, [registration.id])
    set_status(registration, RegistrationStatus.CONFIRMED)
