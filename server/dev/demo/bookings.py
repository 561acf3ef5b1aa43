from dev.demo.state import DemoState


async def create_demo_bookings(state: DemoState) -> None:
    return
