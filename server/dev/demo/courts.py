from dev.demo.state import DemoState


async def create_demo_courts(state: DemoState) -> None:
    return
