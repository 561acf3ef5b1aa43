from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from cutshot.context import Context
from cutshot.payments.processing import get_processor_or_raise, suppress_processor_outage
from cutshot.payments.service import is_in_app_payment_available
from cutshot.payouts.models import PayoutAccount
from cutshot.payouts.schemas import OnboardingStatus


async def start_onboarding(context: Context, user_id: UUID) -> str:
    """Return the address of the processor's onboarding page."""
    processor = get_processor_or_raise(context)
    await context.commit()
    payee = await processor.onboard_payee(user_id, f"{context.settings.public_url}/open/payouts")
    await context.session.execute(
        insert(PayoutAccount)
        .values(user_id=user_id, processor_ref=payee.ref, is_onboarded=payee.is_onboarded)
        .on_conflict_do_nothing()
    )
    return payee.onboarding_url


async def refresh_onboarding_status(context: Context, user_id: UUID) -> OnboardingStatus:
    """Return the user's status, after asking the processor about an incomplete onboarding."""
    if not is_in_app_payment_available(context):
        return OnboardingStatus.UNAVAILABLE
    account = await context.session.get(PayoutAccount, user_id)
    if account is None:
        return OnboardingStatus.NOT_STARTED
    if not account.is_onboarded:
        await context.commit()
        with suppress_processor_outage(user_id=user_id):
            payee = await get_processor_or_raise(context).retrieve_payee(account.processor_ref)
            account.is_onboarded = payee.is_onboarded
    return OnboardingStatus.COMPLETE if account.is_onboarded else OnboardingStatus.INCOMPLETE
