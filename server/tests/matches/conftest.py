from functools import partial

import pytest

from tests.factories import matches


@pytest.fixture
def create_tournament(runtime, organizer):
    return partial(matches.create_tournament, runtime, organizer)
