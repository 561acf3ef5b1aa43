from cutshot.coaching.models import Coach
from tests.support import insert_rows


async def create_coach(runtime, user, **overrides):
    coach = Coach(**{"user_id": user.id, "is_certified": True} | overrides)
    await insert_rows(runtime, coach)
    return coach
