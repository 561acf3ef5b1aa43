from dev.demo.state import DemoState


async def create_demo_matches(state: DemoState) -> None:
    return
