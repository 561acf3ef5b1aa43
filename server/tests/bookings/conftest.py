import pytest

from tests.factories.courts import create_court


@pytest.fixture
async def court(runtime):
    return await create_court(runtime)
