"""Courts and estimated start times."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from heapq import heapify, heappop, heappush
from typing import NamedTuple
from uuid import UUID

# The time that an unfinished match is assumed to need once it has overrun its length.
OVERRUN_ALLOWANCE = timedelta(minutes=5)
MIN_TIMESTAMP = datetime.min.replace(tzinfo=UTC)


@dataclass(frozen=True, slots=True)
class ScheduleItem:
    """An unfinished match."""

    match_id: UUID
    duration: timedelta
    earliest_start_at: datetime
    # Those that play, and the referee if the match waits for it.
    entry_ids: Sequence[UUID] = ()
    source_match_ids: Sequence[UUID] = ()
    # None lets the scheduler choose.
    court_number: int | None = None
    # Matches of one pool stay on one court where that costs no time.
    pool_index: int | None = None
    is_after_pools: bool = False
    started_at: datetime | None = None


class Slot(NamedTuple):
    court_number: int
    start_at: datetime
    end_at: datetime


def _order_after_sources(items: Sequence[ScheduleItem]) -> Iterator[ScheduleItem]:
    """Yield the items in their given order, except that each waits for its sources."""
    match_ids = {item.match_id for item in items}
    dependent_indexes: defaultdict[UUID, list[int]] = defaultdict(list)
    waiting_counts = []
    for index, item in enumerate(items):
        source_ids = match_ids.intersection(item.source_match_ids)
        waiting_counts.append(len(source_ids))
        for source_id in source_ids:
            dependent_indexes[source_id].append(index)
    ready_indexes = [index for index, count in enumerate(waiting_counts) if count == 0]
    heapify(ready_indexes)
    while ready_indexes:
        item = items[heappop(ready_indexes)]
        yield item
        for index in dependent_indexes[item.match_id]:
            waiting_counts[index] -= 1
            if waiting_counts[index] == 0:
                heappush(ready_indexes, index)


def _choose_court(
    free_at_by_court: dict[int, datetime], ready_at: datetime, preferred_court: int | None
) -> int:
    """Choose the earliest start, then `preferred_court`, then the court that would stand idle the least."""
    start_at = max(ready_at, min(free_at_by_court.values()))
    free_courts = [number for number, free_at in free_at_by_court.items() if free_at <= start_at]
    if preferred_court is not None and preferred_court in free_courts:
        return preferred_court
    return max(free_courts, key=free_at_by_court.__getitem__)


def schedule_matches(items: Sequence[ScheduleItem], court_count: int, now: datetime) -> dict[UUID, Slot]:
    """Give each item, in order of priority, the earliest slot that has no conflict."""
    slots: dict[UUID, Slot] = {}
    free_at_by_court = dict.fromkeys(range(1, court_count + 1), MIN_TIMESTAMP)
    free_at_by_entry: defaultdict[UUID, datetime] = defaultdict(lambda: MIN_TIMESTAMP)
    court_by_pool: dict[int | None, int] = {}
    pools_end_at = MIN_TIMESTAMP

    # Matches in progress come first, and playoff matches last; the sort is stable.
    prioritized_items = sorted(items, key=lambda item: (not item.started_at, item.is_after_pools))
    for item in _order_after_sources(prioritized_items):
        ready_at = max(
            pools_end_at if item.is_after_pools else MIN_TIMESTAMP,
            item.earliest_start_at,
            *(free_at_by_entry[entry_id] for entry_id in item.entry_ids),
            *(slots[source_id].end_at for source_id in item.source_match_ids if source_id in slots),
        )
        court_number = item.court_number or _choose_court(
            free_at_by_court, ready_at, court_by_pool.get(item.pool_index)
        )
        start_at = item.started_at or max(ready_at, free_at_by_court.get(court_number, MIN_TIMESTAMP))
        end_at = max(start_at + item.duration, now + OVERRUN_ALLOWANCE)

        slots[item.match_id] = Slot(court_number, start_at, end_at)
        if court_number in free_at_by_court:
            free_at_by_court[court_number] = max(end_at, free_at_by_court[court_number])
        for entry_id in item.entry_ids:
            free_at_by_entry[entry_id] = max(end_at, free_at_by_entry[entry_id])
        if item.pool_index is not None:
            court_by_pool[item.pool_index] = court_number
            pools_end_at = max(pools_end_at, end_at)
    return slots
