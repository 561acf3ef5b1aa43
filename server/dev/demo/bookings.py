"""Bookings at the fictional courts, so that the slot picker has taken times and Maya has a schedule."""

from datetime import timedelta
from uuid import UUID

from cutshot.bookings import court_admin, service
from cutshot.bookings.schemas import BookingCreate, CourtBlockCreate
from cutshot.payments.models import PaymentKind
from dev.demo.checkout import pay_for_purchase
from dev.demo.state import DemoState

BUSY_COURT_NAMES = ["Lakeside Sand Courts", "Northgate Beach Club", "Eastside Fieldhouse"]
BUSY_DAY_COUNT = 3
MONDAY = 0


async def book_court(
    state: DemoState, user_id: UUID, court_name: str, day_offset: int, hour: int, hour_count: int = 1
) -> None:
    start_at = state.get_local_time(day_offset, hour)
    end_at = start_at + timedelta(hours=hour_count)
    body = BookingCreate(court_id=state.court_ids[court_name], start_at=start_at, end_at=end_at)
    async with state.runtime.open_context() as context:
        booking = await service.create_booking(context, user_id, body)
    await pay_for_purchase(state, PaymentKind.COURT, booking.id)


async def create_demo_bookings(state: DemoState) -> None:
    maya_id = state.login_ids["maya"]
    state.clock.set_time(state.get_local_time(-9, 12))
    await book_court(state, maya_id, "Northgate Beach Club", day_offset=-6, hour=19)

    state.clock.set_time(state.get_local_time(-1, 9))
    await book_court(state, maya_id, "Lakeside Sand Courts", day_offset=4, hour=18, hour_count=2)
    for court_name in BUSY_COURT_NAMES:
        for day_offset in range(BUSY_DAY_COUNT):
            if (
                court_name == "Eastside Fieldhouse"
                and state.get_local_time(day_offset, 12).weekday() == MONDAY
            ):
                continue
            first_id, second_id = state.random.sample(state.player_ids, 2)
            await book_court(state, first_id, court_name, day_offset, hour=12, hour_count=2)
            await book_court(state, second_id, court_name, day_offset, hour=19)

    block = CourtBlockCreate(
        start_at=state.get_local_time(3, 7), end_at=state.get_local_time(3, 11), reason="Raking and new lines"
    )
    async with state.runtime.open_context() as context:
        await court_admin.create_block(context, state.court_ids["Lakeside Sand Courts"], block)
