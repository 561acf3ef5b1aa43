from uuid import UUID

from sqlalchemy import delete, func, select

from cutshot.context import Context
from cutshot.payouts.amounts import get_outstanding_deduction_cents
from cutshot.payouts.models import Payout, PayoutAccount, PayoutStatus
from cutshot.payouts.onboarding import refresh_onboarding_status
from cutshot.payouts.schemas import PayoutOverviewResponse, StatementResponse
from cutshot.payouts.statements import list_unsent_statements


def sum_net_cents(statements: list[StatementResponse], deduction_cents: int) -> int:
    return max(sum(statement.net_cents for statement in statements) - deduction_cents, 0)


async def sum_unsent_cents(context: Context, user_id: UUID) -> int:
    statements = await list_unsent_statements(context, user_id)
    return sum_net_cents(statements, await get_outstanding_deduction_cents(context, user_id))


async def get_overview(context: Context, user_id: UUID) -> PayoutOverviewResponse:
    onboarding_status = await refresh_onboarding_status(context, user_id)
    statements = await list_unsent_statements(context, user_id)
    deduction_cents = await get_outstanding_deduction_cents(context, user_id)
    sent_cents = await context.session.scalar(
        select(func.sum(Payout.amount_cents)).filter_by(payee_id=user_id, status=PayoutStatus.SENT)
    )
    return PayoutOverviewResponse(
        onboarding_status=onboarding_status,
        sent_cents=sent_cents or 0,
        unsent_cents=sum_net_cents(statements, deduction_cents),
        outstanding_deduction_cents=deduction_cents,
        next_statement=statements[0] if statements else None,
    )


async def remove_user_data(context: Context, user_id: UUID) -> None:
    await context.session.execute(delete(PayoutAccount).filter_by(user_id=user_id))
