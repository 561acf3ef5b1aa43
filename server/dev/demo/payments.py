from datetime import timedelta

from sqlalchemy import delete, insert, select, update

from cutshot.notifications.models import Notification
from cutshot.payments import cards
from cutshot.payouts import onboarding
from cutshot.payouts.models import PayoutAccount
from cutshot.payouts.transfers import send_due_payouts
from dev.demo.checkout import DEMO_CARD_NUMBER, get_fake_processor
from dev.demo.state import DemoState

SAVED_CARDS = [(DEMO_CARD_NUMBER, 8), ("5555555555554444", 3)]
UNREAD_PERIOD = timedelta(days=2)


async def save_cards(state: DemoState, username: str) -> None:
    for number, expiry_month in SAVED_CARDS:
        method_id = await get_fake_processor(state).tokenize_card(number, expiry_month, state.now.year + 3)
        async with state.runtime.open_context() as context:
            await cards.save_card(context, state.login_ids[username], method_id)


async def complete_onboarding(state: DemoState, username: str) -> None:
    user_id = state.login_ids[username]
    async with state.runtime.open_context() as context:
        await onboarding.start_onboarding(context, user_id)
        payee_ref = await context.session.scalar(
            select(PayoutAccount.processor_ref).filter_by(user_id=user_id)
        )
        await get_fake_processor(state).complete_onboarding(str(payee_ref))
        await onboarding.refresh_onboarding_status(context, user_id)


async def mark_old_notifications_read(state: DemoState) -> None:
    async with state.runtime.open_context() as context:
        await context.session.execute(
            update(Notification)
            .where(Notification.created_at < state.now - UNREAD_PERIOD)
            .values(read_at=Notification.created_at)
        )


async def sort_notifications(state: DemoState) -> None:
    """Reinsert the rows by created_at: the inbox orders by id, and the demo steps move the clock back."""
    columns = [column for column in Notification.__table__.columns if column.name != "id"]
    deleted_rows = delete(Notification).returning(*columns).cte()
    sorted_rows = select(deleted_rows).order_by(deleted_rows.c.created_at)
    async with state.runtime.open_context() as context:
        await context.session.execute(insert(Notification).from_select(deleted_rows.c.keys(), sorted_rows))


async def create_demo_payments(state: DemoState) -> None:
    await save_cards(state, "maya")
    # The coach stays without a payout account, to show the onboarding.
    await complete_onboarding(state, "omar")
    await send_due_payouts(state.runtime)
    await mark_old_notifications_read(state)
    await sort_notifications(state)
