"""The serialized draw of an event, cached per worker and keyed by the event's version."""

import asyncio
from dataclasses import dataclass, field
from uuid import UUID

from cachetools import LRUCache

from cutshot.context import Context
from cutshot.events.models import Event, EventType
from cutshot.matches.generation import MIN_ENTRY_COUNT, get_max_entry_count
from cutshot.matches.responses import build_draw_response
from cutshot.matches.state import load_draw_state
from cutshot.matches.summary import estimate_format

MAX_CACHED_EVENT_COUNT = 128


@dataclass
class _CacheEntry:
    # Concurrent readers of a new version wait for one of them to build it.
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    version: int = 0
    body: bytes = b""


_cache: LRUCache[UUID, _CacheEntry] = LRUCache(MAX_CACHED_EVENT_COUNT)


async def _serialize_draw(context: Context, event: Event) -> bytes:
    state = await load_draw_state(context, event)
    response = build_draw_response(event, state)
    if event.type is not EventType.PICKUP and not response.is_published:
        entry_count = max(MIN_ENTRY_COUNT, min(event.capacity, get_max_entry_count(state.settings)))
        response.summary = (await estimate_format(state.settings, entry_count)).summary
    return response.model_dump_json().encode()


async def get_draw_body(context: Context, event: Event) -> bytes:
    entry = _cache.setdefault(event.id, _CacheEntry())
    async with entry.lock:
        if entry.version < event.version:
            entry.body = await _serialize_draw(context, event)
            entry.version = event.version
        return entry.body
