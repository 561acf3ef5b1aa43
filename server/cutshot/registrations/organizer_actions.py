"""What an organizer does to the registrations of a locked event."""

from uuid import UUID

from sqlalchemy import func, select

from cutshot.context import Context
from cutshot.core.enums import PaymentMode
from cutshot.events.models import Event
from cutshot.events.service import require_organizer
from cutshot.payments import service as payments
from cutshot.payments.models import PaymentKind
from cutshot.registrations import errors, notices
from cutshot.registrations.models import ACTIVE_STATUSES, RESERVED_STATUSES, Registration, RegistrationStatus
from cutshot.registrations.policies import RUNNING_STATUSES, require_running_event, require_status
from cutshot.registrations.queries import IS_REPLACEMENT_CANDIDATE
from cutshot.registrations.schemas import AttendanceUpdate
from cutshot.registrations.transitions import close_registrations, confirm_without_payment, set_status
from cutshot.registrations.waitlist import lock_registration, record_change
from cutshot.users.models import User

MAX_REGISTRATION_COUNT = 256

NEXT_SEQUENCE = select(func.nextval(func.pg_get_serial_sequence(Registration.__tablename__, "sequence")))


async def lock_organized_registration(
    context: Context, registration_id: UUID, organizer: User
) -> tuple[Event, Registration]:
    event, registration = await lock_registration(context, registration_id)
    require_organizer(event, organizer)
    return event, registration


def require_capacity(event: Event, added_count: int, *, exceeds_capacity: bool) -> None:
    reserved_count = event.reserved_count + added_count
    if reserved_count > MAX_REGISTRATION_COUNT:
        raise errors.RegistrationLimitError(
            f"reserved_count={reserved_count} exceeds {MAX_REGISTRATION_COUNT}", limit=MAX_REGISTRATION_COUNT
        )
    if reserved_count > event.capacity and not exceeds_capacity:
        raise errors.CapacityExceededError(
            f"reserved_count={reserved_count} exceeds capacity={event.capacity}",
            reserved_count=reserved_count,
            capacity=event.capacity,
        )


async def confirm_and_notify(context: Context, event: Event, registration: Registration) -> None:
    await confirm_without_payment(context, registration)
    content = notices.build_confirmation(event, registration, "The organizer confirmed your entry")
    await notices.notify_registrations(context, [(registration, content)])


async def approve_registration(
    context: Context, event: Event, registration: Registration, *, exceeds_capacity: bool
) -> None:
    require_running_event(event)
    require_status(registration, RegistrationStatus.PENDING_PAYMENT, RegistrationStatus.WAITLISTED)
    if registration.status == RegistrationStatus.WAITLISTED:
        require_capacity(event, 1, exceeds_capacity=exceeds_capacity)
    await confirm_and_notify(context, event, registration)
    await record_change(context, event)


async def refund_registration(context: Context, event: Event, registration: Registration) -> None:
    """Refund in full and remove the registration. In a completed event it keeps its status and rank."""
    is_active = registration.status in ACTIVE_STATUSES
    if is_active and event.status not in RUNNING_STATUSES:
        await payments.request_refunds(context, PaymentKind.EVENT, [registration.id])
    elif registration.status != RegistrationStatus.REFUNDED:
        if is_active:
            subject = "offer of a spot" if registration.is_offer else "entry"
            body = f"The organizer cancelled your {subject} in {event.name}."
            content = notices.build_update(event, "Entry cancelled", body, is_emailed=True)
            await notices.notify_registrations(context, [(registration, content)])
        await close_registrations(context, [registration], refunds_payments=True)
    await record_change(context, event)


async def move_to_waitlist(context: Context, event: Event, registration: Registration) -> None:
    require_running_event(event)
    require_status(registration, *RESERVED_STATUSES)
    if registration.is_drawn:
        raise errors.RegistrationDrawnError(f"registration_id={registration.id} is in the published draw")
    if registration.user_id is None:
        raise errors.RegistrationStateError(f"registration_id={registration.id} is a guest")
    await payments.request_refunds(context, PaymentKind.EVENT, [registration.id])
    set_status(registration, RegistrationStatus.WAITLISTED)
    registration.is_promotion_paused = True
    registration.checked_in_at = None
    registration.sequence = (await context.session.scalars(NEXT_SEQUENCE)).one()
    body = f"The organizer moved your entry in {event.name} to the waitlist."
    content = notices.build_update(event, "You’re on the waitlist", body, is_emailed=True)
    await notices.notify_registrations(context, [(registration, content)])
    await record_change(context, event)


async def resume_promotion(context: Context, event: Event, registration: Registration) -> None:
    require_status(registration, RegistrationStatus.WAITLISTED)
    registration.is_promotion_paused = False
    await record_change(context, event)


async def update_attendance(
    context: Context, event: Event, registration: Registration, update: AttendanceUpdate
) -> None:
    require_status(registration, RegistrationStatus.CONFIRMED)
    if update.is_checked_in is not None:
        registration.checked_in_at = context.now if update.is_checked_in else None
    if update.is_paid_in_person is not None:
        registration.paid_in_person_at = context.now if update.is_paid_in_person else None
    await record_change(context, event)


async def insert_guests(context: Context, event: Event, names: list[str]) -> list[Registration]:
    guests = [
        Registration(
            event_id=event.id,
            guest_name=name,
            status=RegistrationStatus.CONFIRMED,
            fee_cents=event.fee_cents,
            payment_mode=PaymentMode.IN_PERSON,
            created_at=context.now,
        )
        for name in names
    ]
    context.session.add_all(guests)
    await context.session.flush()
    return guests


async def add_guests(
    context: Context, event: Event, names: list[str], *, exceeds_capacity: bool
) -> list[Registration]:
    require_running_event(event)
    require_capacity(event, len(names), exceeds_capacity=exceeds_capacity)
    guests = await insert_guests(context, event, names)
    await record_change(context, event)
    return guests


async def replace_registration(
    context: Context,
    event: Event,
    registration: Registration,
    *,
    replacement_id: UUID | None,
    guest_name: str | None,
) -> Registration:
    """Cancel `registration` with no refund, and give its seed to an undrawn registration or a new guest."""
    require_status(registration, RegistrationStatus.CONFIRMED)
    if guest_name is not None and replacement_id is None:
        [replacement] = await insert_guests(context, event, [guest_name])
    else:
        statement = select(Registration).filter_by(id=replacement_id, event_id=event.id)
        candidate = await context.session.scalar(statement.where(IS_REPLACEMENT_CANDIDATE))
        if candidate is None or guest_name is not None:
            raise errors.ReplacementInvalidError(
                f"expected either guest_name or an undrawn registration of event_id={event.id}"
            )
        replacement = candidate
        if replacement.status == RegistrationStatus.WAITLISTED:
            await confirm_and_notify(context, event, replacement)
    replacement.seed, registration.seed = registration.seed, None
    body = f"The organizer gave your spot in {event.name} to another entry."
    content = notices.build_update(event, "Entry replaced", body, is_emailed=True)
    await notices.notify_registrations(context, [(registration, content)])
    await close_registrations(context, [registration], refunds_payments=False)
    await record_change(context, event)
    return replacement
