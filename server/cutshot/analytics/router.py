from fastapi import APIRouter

from cutshot.analytics import service
from cutshot.analytics.schemas import AnalyticsBatch, DailyEventCountResponse
from cutshot.auth.dependencies import AdminUser
from cutshot.context import ContextDep

router = APIRouter()


@router.post("/analytics", status_code=204)
async def add_event_counts(context: ContextDep, body: AnalyticsBatch) -> None:
    """Takes no session token, so that the server cannot link a count to a user."""
    await service.add_event_counts(context, body.counts)


@router.get("/admin/analytics")
async def list_event_counts(context: ContextDep, admin: AdminUser) -> list[DailyEventCountResponse]:
    """Return the daily counts of the last 30 days, newest first."""
    rows = await service.list_recent_event_counts(context)
    return [DailyEventCountResponse.model_validate(row) for row in rows]
