"""Demo data, made through the services and dated relative to today. Its people and events are fictional."""

from sqlalchemy import select, update

from cutshot.context import Runtime
from cutshot.core.garbage_collection import configure_garbage_collector
from cutshot.core.settings import Settings
from cutshot.notifications.models import Notification
from cutshot.users.models import User
from dev.demo.bookings import create_demo_bookings
from dev.demo.chat import create_demo_chat
from dev.demo.coaching import create_demo_coaching
from dev.demo.courts import create_demo_courts
from dev.demo.events import create_demo_events
from dev.demo.matches import create_demo_matches
from dev.demo.payments import create_demo_payments
from dev.demo.registrations import create_demo_registrations
from dev.demo.state import DemoState
from dev.demo.users import create_demo_users
from dev.environment import create_dev_integrations

DEMO_STEPS = [
    create_demo_users,
    create_demo_courts,
    create_demo_events,
    create_demo_registrations,
    create_demo_matches,
    create_demo_bookings,
    create_demo_coaching,
    create_demo_chat,
    create_demo_payments,
]


async def load_demo_data(settings: Settings) -> None:
    """Load the demo data unless the database already has a user."""
    configure_garbage_collector()
    integrations = create_dev_integrations(settings)
    runtime = Runtime(settings, integrations)
    state = DemoState(runtime, integrations.clock, integrations.clock.get_time())
    try:
        async with runtime.open_context() as context:
            if await context.session.scalar(select(User.id).limit(1)):
                return
        for create_demo_step in DEMO_STEPS:
            await create_demo_step(state)
            state.clock.set_time(state.now)
        # Keep the dev mailbox free of emails about the demo's past.
        async with runtime.open_context() as context:
            await context.session.execute(update(Notification).values(email_due_at=None))
    finally:
        await runtime.wait_for_background_tasks()
        await runtime.engine.dispose()
        await integrations.payment_processor.close_connections()
