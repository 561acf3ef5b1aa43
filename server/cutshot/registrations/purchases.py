"""Presents a registration to checkout as a purchase."""

from uuid import UUID

from cutshot.context import Context
from cutshot.core.formatting import format_date_time
from cutshot.payments.purchases import Purchase, PurchaseStatus
from cutshot.registrations import notices
from cutshot.registrations.models import RegistrationStatus
from cutshot.registrations.transitions import set_status
from cutshot.registrations.waitlist import lock_registration, record_change
from cutshot.teams.service import get_team_or_raise

PURCHASE_STATUSES = {
    RegistrationStatus.PENDING_PAYMENT: PurchaseStatus.OWED,
    RegistrationStatus.CONFIRMED: PurchaseStatus.CONFIRMED,
}


async def lock_purchase(context: Context, purchase_id: UUID) -> Purchase:
    event, registration = await lock_registration(context, purchase_id)
    lines = [format_date_time(event.start_at, event.time_zone), event.venue_text]
    if registration.team_id:
        team = await get_team_or_raise(context, registration.team_id)
        lines.append(team.name)
    return Purchase(
        user_id=registration.user_id,
        status=PURCHASE_STATUSES.get(registration.status, PurchaseStatus.CLOSED),
        title=event.name,
        lines=lines,
        surface=event.surface,
        item_label="Team entry fee" if registration.team_id else "Entry fee",
        amount_cents=registration.fee_cents,
        payee_id=event.organizer_id,
        source_id=event.id,
        start_at=event.start_at,
        time_zone=event.time_zone,
        payment_due_at=registration.payment_due_at,
        link=f"events/{event.id}",
    )


async def confirm_purchase(context: Context, purchase_id: UUID) -> None:
    event, registration = await lock_registration(context, purchase_id)
    title = "You’re off the waitlist" if registration.is_offer else "You’re in"
    set_status(registration, RegistrationStatus.CONFIRMED)
    content = notices.build_confirmation(event, registration, title)
    await notices.notify_registrations(context, [(registration, content)])
    await record_change(context, event)


async def handle_failed_charge(context: Context, purchase_id: UUID) -> None:
    event, registration = await lock_registration(context, purchase_id)
    await notices.notify_offers(context, event, [registration])
