from dev.demo.state import DemoState


async def create_demo_payments(state: DemoState) -> None:
    return
