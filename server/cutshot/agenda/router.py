from fastapi import APIRouter

from cutshot.agenda import service
from cutshot.agenda.schemas import AgendaItem, UpcomingAgendaResponse
from cutshot.auth.dependencies import CurrentUser
from cutshot.context import ContextDep
from cutshot.core.pagination import Page, PageRequestDep

router = APIRouter(prefix="/agenda", tags=["agenda"])


@router.get("/upcoming")
async def get_upcoming_agenda(context: ContextDep, user: CurrentUser) -> UpcomingAgendaResponse:
    return await service.get_upcoming_agenda(context, user.id)


@router.get("/past")
async def list_past_agenda_items(
    context: ContextDep, user: CurrentUser, page: PageRequestDep
) -> Page[AgendaItem]:
    return await service.list_past_items(context, user.id, page)
