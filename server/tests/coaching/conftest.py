import pytest

from tests.factories.coaching import create_coach


@pytest.fixture
def sign_in_coach(runtime, sign_in):
    async def create_coach_client(user_fields=None, **coach_fields):
        client = await sign_in(roles=["player", "coach"], **user_fields or {})
        await create_coach(runtime, client.user, **coach_fields)
        return client

    return create_coach_client


@pytest.fixture
async def coach(sign_in_coach):
    return await sign_in_coach()
