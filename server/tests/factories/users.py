from uuid import uuid4

from cutshot.users.models import User
from dev.accounts import RALEIGH_CITY_ID
from tests.support import insert_rows


async def create_user(runtime, **overrides):
    username = f"user_{uuid4().hex[:8]}"
    fields = {
        "email": f"{username}@example.com",
        "display_name": "Test Player",
        "username": username,
        "home_city_id": RALEIGH_CITY_ID,
        "roles": ["player"],
        "created_at": runtime.integrations.clock.get_time(),
    }
    user = User(**fields | overrides)
    await insert_rows(runtime, user)
    return user
