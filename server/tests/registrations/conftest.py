import pytest

from tests.factories.events import create_event
from tests.registrations.support import FEE_CENTS


@pytest.fixture
def make_event(runtime, organizer):
    async def create_organized_event(**overrides):
        return await create_event(runtime, organizer.user, **overrides)

    return create_organized_event


@pytest.fixture
async def paid_event(make_event):
    """An event of individuals with one spot, paid in the app."""
    return await make_event(capacity=1, fee_cents=FEE_CENTS)


@pytest.fixture
async def second_player(sign_in):
    return await sign_in(display_name="Theo Lane")


@pytest.fixture
async def third_player(sign_in):
    return await sign_in(display_name="Priya Raman")
