"""Cancellations by players, withdrawals, and the end of an event."""

from collections.abc import Collection

from sqlalchemy import delete

from cutshot.context import Context
from cutshot.events.models import Event
from cutshot.payments import service as payments
from cutshot.payments.models import PaymentKind
from cutshot.registrations import errors, notices
from cutshot.registrations.models import ACTIVE_STATUSES, FreeAgent, Registration, RegistrationStatus
from cutshot.registrations.policies import is_cancellation_refundable, require_running_event, require_status
from cutshot.registrations.queries import get_recipient_ids, list_manager_ids, list_registrations
from cutshot.registrations.transitions import close_registrations
from cutshot.registrations.waitlist import record_change, update_counts
from cutshot.users.models import User


async def require_manager(context: Context, registration: Registration, user: User) -> None:
    if user.id not in await list_manager_ids(context, registration):
        raise errors.NotRegistrationManagerError(
            f"user_id={user.id} is neither the payer nor a captain of registration_id={registration.id}"
        )


def require_not_withdrawn(registration: Registration) -> None:
    if registration.withdrawn_at is not None:
        raise errors.RegistrationStateError(f"registration_id={registration.id} is withdrawn")


async def get_refund_cents(context: Context, event: Event, registration: Registration) -> int:
    """Return what a cancellation by the player would refund now."""
    if not is_cancellation_refundable(event, registration, context.now):
        return 0
    paid_amounts = await payments.get_paid_amounts(context, PaymentKind.EVENT, [registration.id])
    return paid_amounts.get(registration.id, 0)


async def cancel_registration(
    context: Context, event: Event, registration: Registration, user: User, expected_refund_cents: int = 0
) -> None:
    """Cancel under the refund rules. If the registration is drawn, the caller then forfeits its matches."""
    await require_manager(context, registration, user)
    require_running_event(event)
    require_status(registration, *ACTIVE_STATUSES)
    require_not_withdrawn(registration)
    refund_cents = await get_refund_cents(context, event, registration)
    if refund_cents < expected_refund_cents:
        raise errors.RefundAmountChangedError(
            f"refund_cents={refund_cents} is below expected_refund_cents={expected_refund_cents}"
        )
    content = notices.build_update(event, "Entry cancelled", f"Your entry in {event.name} was cancelled.")
    await notices.notify_registrations(context, [(registration, content)], excluded_id=user.id)
    await notices.notify_organizer_of_withdrawal(context, event, registration, user)
    await close_registrations(context, [registration], refunds_payments=refund_cents > 0)
    await record_change(context, event)


async def withdraw_registration(
    context: Context, event: Event, registration: Registration, actor: User
) -> None:
    if actor.id != event.organizer_id:
        await require_manager(context, registration, actor)
    require_status(registration, RegistrationStatus.CONFIRMED)
    require_not_withdrawn(registration)
    registration.withdrawn_at = context.now
    content = notices.build_update(event, "Entry withdrawn", f"Your entry was withdrawn from {event.name}.")
    await notices.notify_registrations(context, [(registration, content)], excluded_id=actor.id)
    await notices.notify_organizer_of_withdrawal(context, event, registration, actor)


async def end_registrations(
    context: Context, event: Event, statuses: Collection[RegistrationStatus], *, refunds_payments: bool
) -> None:
    registrations = await list_registrations(context, event.id, statuses)
    recipient_ids = await get_recipient_ids(context, registrations)
    context.invalidate_tags(set().union(*recipient_ids.values()), *notices.STALE_TAGS)
    await close_registrations(context, registrations, refunds_payments=refunds_payments)
    await context.session.execute(delete(FreeAgent).filter_by(event_id=event.id))
    await update_counts(context, event)


async def cancel_event_registrations(context: Context, event: Event) -> None:
    """Cancel everything and refund everyone, including those who had cancelled too late for a refund."""
    statuses = (*ACTIVE_STATUSES, RegistrationStatus.CANCELLED)
    await end_registrations(context, event, statuses, refunds_payments=True)


async def close_event_registrations(context: Context, event: Event) -> None:
    """Cancel the holds and the waitlist of an event that completes."""
    statuses = (RegistrationStatus.PENDING_PAYMENT, RegistrationStatus.WAITLISTED)
    await end_registrations(context, event, statuses, refunds_payments=False)
