from cutshot.coaching.models import Coach
from dev.demo.state import DemoState


async def create_demo_coaching(state: DemoState) -> None:
    async with state.runtime.open_context() as context:
        context.session.add(Coach(user_id=state.login_ids["renee"], is_certified=True))
