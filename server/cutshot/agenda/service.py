"""Merges a user's registrations, court bookings and coach sessions into one list."""

from dataclasses import replace
from datetime import datetime
from uuid import UUID

from cutshot.agenda import booking_items, event_items, session_items
from cutshot.agenda.schemas import ACTION_STATUSES, AgendaItem, UpcomingAgendaResponse
from cutshot.context import Context
from cutshot.core.pagination import Page, PageRequest, encode_cursor

MAX_UPCOMING_ITEM_COUNT = 200


def get_sort_key(item: AgendaItem) -> tuple[datetime, UUID]:
    return item.start_at, item.purchase_id


async def get_upcoming_agenda(context: Context, user_id: UUID) -> UpcomingAgendaResponse:
    items = [
        *await event_items.list_upcoming_items(context, user_id, MAX_UPCOMING_ITEM_COUNT),
        *await booking_items.list_upcoming_items(context, user_id, MAX_UPCOMING_ITEM_COUNT),
        *await session_items.list_upcoming_items(context, user_id, MAX_UPCOMING_ITEM_COUNT),
    ]
    # An overdue hold keeps its status until a job or a write expires it.
    items = [item for item in items if item.payment_due_at is None or item.payment_due_at > context.now]
    action_items = [item for item in items if item.status in ACTION_STATUSES]
    other_items = [item for item in items if item.status not in ACTION_STATUSES]
    return UpcomingAgendaResponse(
        action_items=sorted(action_items, key=lambda item: item.payment_due_at or item.start_at),
        items=sorted(other_items, key=get_sort_key)[:MAX_UPCOMING_ITEM_COUNT],
    )


async def list_past_items(context: Context, user_id: UUID, page: PageRequest) -> Page[AgendaItem]:
    # Every source pages by (start_at, purchase_id). The extra item shows whether a next page exists.
    source_page = replace(page, limit=page.limit + 1)
    items = [
        *await event_items.list_past_items(context, user_id, source_page),
        *await booking_items.list_past_items(context, user_id, source_page),
        *await session_items.list_past_items(context, user_id, source_page),
    ]
    items.sort(key=get_sort_key, reverse=True)
    next_cursor = encode_cursor(get_sort_key(items[page.limit - 1])) if len(items) > page.limit else None
    return Page(items=items[: page.limit], next_cursor=next_cursor)
