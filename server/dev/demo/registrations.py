from dev.demo.state import DemoState


async def create_demo_registrations(state: DemoState) -> None:
    return
