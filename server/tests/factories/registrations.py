from cutshot.events.service import lock_event
from cutshot.registrations.lineups import add_players
from cutshot.registrations.models import Registration, RegistrationStatus
from cutshot.registrations.waitlist import update_counts


async def create_registration(runtime, event, *users, **overrides):
    """Insert a confirmed registration whose lineup is `users` and whose payer is the first of them."""
    async with runtime.open_context() as context:
        fields = {
            "event_id": event.id,
            "user_id": users[0].id if users else None,
            "status": RegistrationStatus.CONFIRMED,
            "fee_cents": event.fee_cents,
            "payment_mode": event.payment_mode,
            "created_at": context.now,
        }
        registration = Registration(**fields | overrides)
        context.session.add(registration)
        await context.session.flush()
        await add_players(context, registration, [user.id for user in users])
        await update_counts(context, await lock_event(context, event.id))
    return registration


async def register_client(client, event, **body):
    """Register through the API, and return the response body."""
    return await client.post_json(f"/api/events/{event.id}/registrations", body)
