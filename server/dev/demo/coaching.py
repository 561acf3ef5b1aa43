from dev.demo.state import DemoState


async def create_demo_coaching(state: DemoState) -> None:
    return
