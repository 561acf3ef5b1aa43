from collections.abc import Mapping
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from cutshot.analytics.models import DailyEventCount
from cutshot.analytics.schemas import AnalyticsEvent
from cutshot.context import Context

REPORT_PERIOD = timedelta(days=30)


async def add_event_counts(context: Context, counts: Mapping[AnalyticsEvent, int]) -> None:
    if not counts:
        return
    # Sorted, so that concurrent batches lock their rows in the same order.
    statement = insert(DailyEventCount).values(
        [
            {"day": context.now.date(), "event_name": event_name, "event_count": event_count}
            for event_name, event_count in sorted(counts.items())
        ]
    )
    await context.session.execute(
        statement.on_conflict_do_update(
            index_elements=["day", "event_name"],
            set_={"event_count": DailyEventCount.event_count + statement.excluded.event_count},
        )
    )


async def list_recent_event_counts(context: Context) -> list[DailyEventCount]:
    rows = await context.session.scalars(
        select(DailyEventCount)
        .where(DailyEventCount.day > (context.now - REPORT_PERIOD).date())
        .order_by(DailyEventCount.day.desc(), DailyEventCount.event_name)
    )
    return list(rows)
