from dev.demo.state import DemoState


async def create_demo_events(state: DemoState) -> None:
    return
