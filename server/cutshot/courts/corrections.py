"""Corrections that users suggest and admins review."""

from uuid import UUID

from sqlalchemy import delete, func, select

from cutshot.context import Context
from cutshot.core.errors import ConflictError, NotFoundError, RateLimitedError
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.courts.models import CorrectionStatus, Court, CourtCorrection
from cutshot.courts.schemas import CourtCorrectionResponse, CourtSummary
from cutshot.courts.service import get_court_or_raise
from cutshot.users.models import User
from cutshot.users.schemas import UserSummary

MAX_PENDING_CORRECTIONS_PER_USER = 10
IS_PENDING = CourtCorrection.status == CorrectionStatus.PENDING


class TooManyCorrectionsError(RateLimitedError):
    code = "too_many_corrections"


class CorrectionDecidedError(ConflictError):
    code = "correction_decided"


async def suggest_correction(context: Context, court_id: UUID, user_id: UUID, message: str) -> None:
    await get_court_or_raise(context, court_id)
    count_statement = select(func.count()).where(CourtCorrection.user_id == user_id, IS_PENDING)
    pending_count = (await context.session.execute(count_statement)).scalar_one()
    if pending_count >= MAX_PENDING_CORRECTIONS_PER_USER:
        raise TooManyCorrectionsError(
            f"user_id={user_id} has {pending_count} pending corrections",
            limit=MAX_PENDING_CORRECTIONS_PER_USER,
        )
    context.session.add(
        CourtCorrection(
            court_id=court_id,
            user_id=user_id,
            message=message,
            status=CorrectionStatus.PENDING,
            created_at=context.now,
        )
    )


async def list_pending_corrections(context: Context, page: PageRequest) -> Page[CourtCorrectionResponse]:
    statement = select(CourtCorrection, Court, User).join(Court).join(User).where(IS_PENDING)
    sort_keys = [CourtCorrection.created_at, CourtCorrection.id]
    rows, next_cursor = await fetch_page(context.session, statement, sort_keys, page)
    items = [
        CourtCorrectionResponse(
            id=correction.id,
            court=CourtSummary.model_validate(court),
            user=UserSummary.model_validate(user),
            message=correction.message,
            created_at=correction.created_at,
        )
        for correction, court, user, *_ in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def decide_correction(context: Context, correction_id: UUID, *, is_applied: bool) -> CourtCorrection:
    """Close the correction. The admin makes the edit itself through the court routes."""
    correction = await context.session.get(CourtCorrection, correction_id, with_for_update=True)
    if correction is None:
        raise NotFoundError(f"correction_id={correction_id} does not exist")
    if correction.status != CorrectionStatus.PENDING:
        raise CorrectionDecidedError(f"correction_id={correction_id} has status={correction.status}")
    correction.status = CorrectionStatus.APPLIED if is_applied else CorrectionStatus.DISMISSED
    return correction


async def remove_user_data(context: Context, user_id: UUID) -> None:
    await context.session.execute(delete(CourtCorrection).where(CourtCorrection.user_id == user_id))
