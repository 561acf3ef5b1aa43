from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from cutshot.rules.pools import generate_pool_pairings
from cutshot.rules.scheduling import OVERRUN_ALLOWANCE, ScheduleItem, schedule_matches

START_AT = datetime(2027, 4, 17, 13, tzinfo=UTC)
DURATION = timedelta(minutes=45)


def create_item(number, **fields):
    return ScheduleItem(UUID(int=number), DURATION, START_AT, **fields)


@pytest.mark.parametrize(("has_referees", "expected_slot_count"), [(True, 6), (False, 3)])
def test_pool_of_four_on_three_courts_runs_two_matches_at_once_only_without_referees(
    has_referees, expected_slot_count
):
    items = [
        create_item(number, entry_ids=[UUID(int=seed) for seed in pairing[1 : 4 if has_referees else 3]])
        for number, pairing in enumerate(generate_pool_pairings(4, 3))
    ]

    slots = schedule_matches(items, 3, START_AT)

    assert len({slot.start_at for slot in slots.values()}) == expected_slot_count


def test_match_waits_for_its_source_even_when_listed_first():
    items = [create_item(2, source_match_ids=[UUID(int=1)]), create_item(1)]

    assert schedule_matches(items, 2, START_AT)[UUID(int=2)].start_at == START_AT + DURATION


def test_playoff_match_waits_for_all_pool_matches():
    items = [create_item(2, is_after_pools=True), create_item(1, pool_index=0)]

    assert schedule_matches(items, 2, START_AT)[UUID(int=2)].start_at == START_AT + DURATION


def test_overrunning_match_delays_the_next_one_on_its_court():
    now = START_AT + 2 * DURATION
    items = [create_item(1, court_number=1, started_at=START_AT), create_item(2, court_number=1)]

    assert schedule_matches(items, 2, now)[UUID(int=2)].start_at == now + OVERRUN_ALLOWANCE
