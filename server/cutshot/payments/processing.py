"""Access to the processor, and the retry schedule of the calls made to it."""

from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, select

from cutshot.context import Context
from cutshot.core.errors import ConflictError
from cutshot.integrations.payment_processor import PaymentProcessor, ProcessorUnavailableError
from cutshot.payments.models import Payment, ProcessorTask

RETRY_DELAY = timedelta(seconds=30)

RowT = TypeVar("RowT", bound=ProcessorTask)

logger = structlog.get_logger()


class InAppPaymentUnavailableError(ConflictError):
    code = "in_app_payment_unavailable"


def get_processor_or_raise(context: Context) -> PaymentProcessor:
    if context.integrations.payment_processor is None:
        raise InAppPaymentUnavailableError("this server has no payment processor")
    return context.integrations.payment_processor


@contextmanager
def suppress_processor_outage(**log_fields: object) -> Iterator[None]:
    try:
        yield
    except ProcessorUnavailableError as error:
        logger.warning("payment_processor_unavailable", reason=error.message, **log_fields)


async def lock_payment(context: Context, payment_id: UUID) -> Payment:
    return await context.session.get_one(Payment, payment_id, with_for_update=True, populate_existing=True)


async def claim_due_rows(
    context: Context, model: type[RowT], *conditions: ColumnElement[bool]
) -> AsyncIterator[RowT]:
    """Yield each due row with no lock held, after postponing it so that other workers skip it."""
    statement = (
        select(model)
        .where(model.process_at <= context.now, *conditions)
        .order_by(model.process_at)
        .limit(1)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    while row := await context.session.scalar(statement):
        row.process_at = context.now + RETRY_DELAY
        await context.commit()
        yield row
        await context.commit()
