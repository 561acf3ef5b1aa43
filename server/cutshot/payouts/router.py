from fastapi import APIRouter

from cutshot.auth.dependencies import CurrentUser
from cutshot.context import ContextDep
from cutshot.core.errors import ForbiddenError
from cutshot.core.pagination import Page, PageRequestDep
from cutshot.payouts import onboarding, service, statements
from cutshot.payouts.schemas import OnboardingResponse, PayoutOverviewResponse, StatementResponse
from cutshot.users.models import Role

router = APIRouter(prefix="/payouts")


# Both reads change with the payments that a refund or a cancellation invalidates.
@router.get("/overview", tags=["payouts", "payments"])
async def get_payout_overview(context: ContextDep, user: CurrentUser) -> PayoutOverviewResponse:
    return await service.get_overview(context, user.id)


@router.get("/statements", tags=["payouts", "payments"])
async def list_payout_statements(
    context: ContextDep, user: CurrentUser, page: PageRequestDep
) -> Page[StatementResponse]:
    return await statements.list_statements(context, user.id, page)


@router.post("/onboarding", tags=["payouts"])
async def start_payout_onboarding(context: ContextDep, user: CurrentUser) -> OnboardingResponse:
    if Role.ORGANIZER not in user.roles and Role.COACH not in user.roles:
        raise ForbiddenError(f"user_id={user.id} is neither an organizer nor a coach")
    return OnboardingResponse(onboarding_url=await onboarding.start_onboarding(context, user.id))
