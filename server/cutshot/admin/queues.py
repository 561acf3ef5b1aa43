"""The operations of each review queue."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from cutshot.admin import correction_reviews, report_reviews, role_reviews
from cutshot.admin.schemas import ReviewDecision, ReviewItem, ReviewQueue
from cutshot.context import Context
from cutshot.core.pagination import Page, PageRequest
from cutshot.users.models import Role


@dataclass(frozen=True)
class QueueHandler:
    count_items: Callable[[Context], Awaitable[int]]
    list_items: Callable[[Context, PageRequest], Awaitable[Page[ReviewItem]]]
    decide_item: Callable[[Context, UUID, ReviewDecision], Awaitable[None]]


def build_role_handler(role: Role) -> QueueHandler:
    return QueueHandler(
        partial(role_reviews.count_items, role),
        partial(role_reviews.list_items, role),
        role_reviews.decide_item,
    )


QUEUE_HANDLERS = {
    ReviewQueue.ORGANIZERS: build_role_handler(Role.ORGANIZER),
    ReviewQueue.COACHES: build_role_handler(Role.COACH),
    ReviewQueue.REPORTS: QueueHandler(
        report_reviews.count_items, report_reviews.list_items, report_reviews.decide_item
    ),
    ReviewQueue.CORRECTIONS: QueueHandler(
        correction_reviews.count_items, correction_reviews.list_items, correction_reviews.decide_item
    ),
}
