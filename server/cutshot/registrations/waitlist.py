"""Expires holds and offers, promotes the waitlist, and maintains the event's counts."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, or_, select

from cutshot.context import Context
from cutshot.core.errors import NotFoundError
from cutshot.events.models import Event, EventStatus
from cutshot.events.service import lock_event, mark_event_changed
from cutshot.payments import service as payments
from cutshot.payments.models import PaymentKind
from cutshot.registrations import notices
from cutshot.registrations.models import RESERVED_STATUSES, Registration, RegistrationStatus
from cutshot.registrations.policies import UPCOMING_STATUSES, is_promotion_enabled
from cutshot.registrations.queries import IS_PROMOTABLE, get_recipient_ids, list_registrations
from cutshot.registrations.transitions import close_registrations, set_status

OFFER_DURATION = timedelta(hours=24)

COUNT_REGISTRATIONS = select(
    func.count().filter(or_(*(Registration.status == status for status in RESERVED_STATUSES))),
    func.count().filter(Registration.status == RegistrationStatus.WAITLISTED),
    func.count().filter(
        (Registration.payment_due_at <= bindparam("now"))
        | (Registration.payment_due_at > bindparam("start_at"))
    ),
).where(Registration.event_id == bindparam("event_id"))
SELECT_EVENT_ID = select(Registration.event_id).where(Registration.id == bindparam("id"))
SELECT_REGISTRATION = (
    select(Registration).where(Registration.id == bindparam("id")).execution_options(populate_existing=True)
)


async def list_open_holds(context: Context, event: Event) -> list[Registration]:
    return await list_registrations(context, event.id, [RegistrationStatus.PENDING_PAYMENT])


async def expire_overdue_holds(context: Context, event: Event) -> bool:
    """Return True if a hold or an offer expired."""
    expired = []
    for registration in await list_open_holds(context, event):
        if registration.is_offer and registration.payment_due_at:
            registration.payment_due_at = min(registration.payment_due_at, event.start_at)
        if registration.payment_due_at and registration.payment_due_at <= context.now:
            expired.append(registration)
    body = f"The entry fee for {event.name} wasn’t paid in time, so the spot was released."
    contents = [
        (registration, notices.build_update(event, "Spot released", body, is_emailed=registration.is_offer))
        for registration in expired
    ]
    await notices.notify_registrations(context, contents)
    await close_registrations(context, expired, refunds_payments=False)
    return bool(expired)


async def update_counts(context: Context, event: Event) -> bool:
    """Return True if a payment deadline has passed or lies after the event's start."""
    parameters = {"event_id": event.id, "now": context.now, "start_at": event.start_at}
    counts = (await context.session.execute(COUNT_REGISTRATIONS, parameters)).one()
    event.reserved_count, event.waitlist_count, outdated_deadline_count = counts
    if event.status in UPCOMING_STATUSES:
        event.status = EventStatus.FULL if event.reserved_count >= event.capacity else EventStatus.OPEN
    return outdated_deadline_count > 0


async def request_automatic_charge(context: Context, event: Event, registration: Registration) -> bool:
    """Return True if a charge of the payer's saved card was queued."""
    is_early = context.now < payments.get_refund_deadline(event.start_at)
    if not (registration.allows_auto_charge and is_early and registration.user_id):
        return False
    return await payments.request_automatic_charge(
        context, PaymentKind.EVENT, registration.id, registration.user_id, registration.fee_cents
    )


async def promote_waitlist(context: Context, event: Event) -> bool:
    """Give each free spot to the first waitlisted registration. Return True if one was promoted."""
    remaining_capacity = event.capacity - event.reserved_count
    if remaining_capacity <= 0 or event.waitlist_count == 0 or not is_promotion_enabled(event, context.now):
        return False
    statement = select(Registration).where(Registration.event_id == event.id, IS_PROMOTABLE)
    promoted = list(
        await context.session.scalars(statement.order_by(Registration.sequence).limit(remaining_capacity))
    )
    confirmations, offers = [], []
    for registration in promoted:
        if registration.requires_in_app_payment:
            registration.status = RegistrationStatus.PENDING_PAYMENT
            registration.is_offer = True
            registration.payment_due_at = min(context.now + OFFER_DURATION, event.start_at)
            if not await request_automatic_charge(context, event, registration):
                offers.append(registration)
        else:
            set_status(registration, RegistrationStatus.CONFIRMED)
            content = notices.build_confirmation(event, registration, "You’re off the waitlist")
            confirmations.append((registration, content))
    await notices.notify_registrations(context, confirmations)
    await notices.notify_offers(context, event, offers)
    for user_ids in (await get_recipient_ids(context, offers)).values():
        context.invalidate_tags(user_ids, *notices.STALE_TAGS)
    await update_counts(context, event)
    return bool(promoted)


async def refresh_registrations(context: Context, event: Event, *, has_changed: bool = False) -> None:
    """Bring a locked event up to date, and raise its version if anything changed."""
    previous_state = (event.status, event.reserved_count, event.waitlist_count)
    has_outdated_deadline = await update_counts(context, event)
    has_expired = has_outdated_deadline and await expire_overdue_holds(context, event)
    if has_expired:
        await update_counts(context, event)
    has_promoted = await promote_waitlist(context, event)
    has_new_state = previous_state != (event.status, event.reserved_count, event.waitlist_count)
    if has_changed or has_expired or has_promoted or has_new_state:
        mark_event_changed(context, event)


async def record_change(context: Context, event: Event) -> None:
    """End a write to the registrations of a locked event."""
    await refresh_registrations(context, event, has_changed=True)


async def lock_refreshed_event(context: Context, event_id: UUID) -> Event:
    event = await lock_event(context, event_id)
    await refresh_registrations(context, event)
    return event


async def lock_registration(context: Context, registration_id: UUID) -> tuple[Event, Registration]:
    """Lock and refresh the registration's event, then read the registration under that lock."""
    event_id = await context.session.scalar(SELECT_EVENT_ID, {"id": registration_id})
    if event_id is None:
        raise NotFoundError(f"registration_id={registration_id} does not exist")
    event = await lock_event(context, event_id)
    registration = (await context.session.scalars(SELECT_REGISTRATION, {"id": registration_id})).one()
    await refresh_registrations(context, event)
    return event, registration


async def return_holds_to_waitlist(context: Context, event: Event) -> None:
    """Call after setting `event.draw_published_at`, which prevents a new promotion."""
    holds = await list_open_holds(context, event)
    await payments.release_purchases(context, PaymentKind.EVENT, [hold.id for hold in holds])
    for hold in holds:
        set_status(hold, RegistrationStatus.WAITLISTED)
    body = f"The draw for {event.name} was made before your entry was paid, so you’re on the waitlist."
    content = notices.build_update(event, "You’re on the waitlist", body, is_emailed=True)
    await notices.notify_registrations(context, [(hold, content) for hold in holds])
    await refresh_registrations(context, event)
