"""Notifications about registrations."""

from collections.abc import Collection, Iterable
from uuid import UUID

from cutshot.context import Context
from cutshot.core.enums import PaymentMode
from cutshot.core.formatting import format_date_time, format_money
from cutshot.events.models import Event
from cutshot.notifications.models import NotificationCategory
from cutshot.notifications.service import NotificationContent, notify_users, send_notifications
from cutshot.registrations.models import Registration
from cutshot.registrations.queries import get_recipient_ids, select_named_registrations
from cutshot.users.models import User

STALE_TAGS = ("registrations", "events", "agenda", "payments")


def build_update(event: Event, title: str, body: str, *, is_emailed: bool = False) -> NotificationContent:
    return NotificationContent(
        category=NotificationCategory.TOURNAMENT_UPDATE,
        title=title,
        body=body,
        link=f"events/{event.id}",
        is_emailed=is_emailed,
    )


def build_confirmation(event: Event, registration: Registration, title: str) -> NotificationContent:
    body = f"Your spot in {event.name} is confirmed for {format_date_time(event.start_at, event.time_zone)}."
    if registration.fee_cents > 0 and registration.payment_mode == PaymentMode.IN_PERSON:
        body += f" The {format_money(registration.fee_cents)} entry fee is paid in person."
    return NotificationContent(
        category=NotificationCategory.BOOKING_CONFIRMATION,
        title=title,
        body=body,
        link=f"events/{event.id}",
        is_emailed=registration.fee_cents > 0,
    )


async def notify_registrations(
    context: Context,
    contents: Collection[tuple[Registration, NotificationContent]],
    *,
    excluded_id: UUID | None = None,
) -> None:
    """Send each content to its registration's lineup and payer, and make their apps refetch."""
    if not contents:
        return
    recipient_ids = await get_recipient_ids(context, [registration for registration, _ in contents])
    deliveries = [
        (user_id, content) for registration, content in contents for user_id in recipient_ids[registration.id]
    ]
    await send_notifications(context, [delivery for delivery in deliveries if delivery[0] != excluded_id])
    context.invalidate_tags({user_id for user_id, _ in deliveries}, *STALE_TAGS)


async def notify_organizer_of_withdrawal(
    context: Context, event: Event, registration: Registration, actor: User
) -> None:
    """Do nothing unless `registration` is drawn and `actor` is not the organizer."""
    if not registration.is_drawn or actor.id == event.organizer_id:
        return
    statement = select_named_registrations().where(Registration.id == registration.id)
    name = (await context.session.execute(statement)).one().name
    content = NotificationContent(
        category=NotificationCategory.TOURNAMENT_UPDATE,
        title=f"{name} pulled out",
        body=f"Their remaining matches in {event.name} are forfeited.",
        link=f"events/{event.id}",
        actor_id=actor.id,
    )
    await notify_users(context, [event.organizer_id], content)


async def notify_offers(context: Context, event: Event, registrations: Collection[Registration]) -> None:
    deliveries = [
        (
            registration.user_id,
            NotificationContent(
                category=NotificationCategory.TOURNAMENT_UPDATE,
                title="A spot opened up",
                body=f"Pay {format_money(registration.fee_cents)} by "
                f"{format_date_time(registration.payment_due_at, event.time_zone)} "
                f"to take your spot in {event.name}.",
                link=f"checkout/event/{registration.id}",
                is_emailed=True,
            ),
        )
        for registration in registrations
        if registration.user_id and registration.payment_due_at
    ]
    await send_notifications(context, deliveries)


async def notify_lineup_change(
    context: Context, event: Event, user_ids: Iterable[UUID], actor: User, *, title: str, body: str
) -> None:
    recipient_ids = set(user_ids) - {actor.id}
    content = NotificationContent(
        category=NotificationCategory.TEAM,
        title=title,
        body=body,
        link=f"events/{event.id}",
        actor_id=actor.id,
    )
    await notify_users(context, recipient_ids, content)
    context.invalidate_tags(recipient_ids, *STALE_TAGS)
