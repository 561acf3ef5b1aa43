"""Account deletion. Payments and match results stay, and refer to the emptied user row."""

from uuid import UUID

from cutshot.account.schemas import DeletionCheck
from cutshot.auth import email_sign_in, provider_sign_in, sessions
from cutshot.bookings import cancellation as bookings
from cutshot.chat import moderation as chat
from cutshot.coaching import user_data as coaching
from cutshot.context import Context
from cutshot.core.errors import ConflictError
from cutshot.courts import corrections
from cutshot.events import service as events
from cutshot.matches.entry_changes import apply_withdrawals
from cutshot.notifications import service as notifications
from cutshot.payments import cards
from cutshot.payouts import service as payouts
from cutshot.registrations import user_data as registrations
from cutshot.users import photos, roles
from cutshot.users.models import User

DELETED_USER_NAME = "Deleted player"


async def remove_registrations(context: Context, user_id: UUID) -> None:
    for event_id in await registrations.remove_user_data(context, user_id):
        await apply_withdrawals(context, event_id)


# Cancellations come before the removal of cards. Notifications come last, because cancellations create some.
REMOVAL_STEPS = [
    remove_registrations,
    bookings.remove_user_data,
    coaching.remove_user_data,
    cards.remove_user_data,
    payouts.remove_user_data,
    chat.remove_user_data,
    events.remove_user_data,
    corrections.remove_user_data,
    roles.remove_user_data,
    provider_sign_in.remove_user_data,
    sessions.revoke_user_sessions,
    notifications.remove_user_data,
]


class OpenEventsError(ConflictError):
    code = "has_open_events"


async def check_deletion(context: Context, user: User) -> DeletionCheck:
    return DeletionCheck(
        open_event_count=await events.count_open_events(context, user.id),
        unsent_payout_cents=await payouts.sum_unsent_cents(context, user.id),
    )


def clear_profile(context: Context, user: User) -> None:
    photos.remove_photo(context, user)
    user.display_name = DELETED_USER_NAME
    user.email = user.username = None
    user.home_city_id = None
    user.roles = []
    user.deleted_at = context.now


async def delete_account(context: Context, user: User) -> None:
    await context.session.refresh(user, with_for_update={"key_share": True})
    if open_event_count := await events.count_open_events(context, user.id):
        raise OpenEventsError(
            f"user_id={user.id} organizes {open_event_count} open events", open_event_count=open_event_count
        )
    if user.email:
        await email_sign_in.delete_challenges(context, user.email)
    # The name goes first, so that no push about the cancellations carries it.
    clear_profile(context, user)
    for remove_user_data in REMOVAL_STEPS:
        await remove_user_data(context, user.id)
