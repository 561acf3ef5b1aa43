from uuid import UUID

from fastapi import APIRouter

from cutshot.auth.dependencies import CurrentUser
from cutshot.checkout import service
from cutshot.checkout.schemas import CheckoutResponse, PaymentCreate
from cutshot.context import ContextDep
from cutshot.payments.models import PaymentKind
from cutshot.payments.schemas import ReceiptResponse

router = APIRouter(prefix="/checkout/{kind}/{purchase_id}")


# A hold that expires or is cancelled invalidates the agenda.
@router.get("", tags=["payments", "agenda"])
async def get_checkout(
    context: ContextDep, user: CurrentUser, kind: PaymentKind, purchase_id: UUID
) -> CheckoutResponse:
    return await service.get_checkout(context, user.id, kind, purchase_id)


@router.post(
    "/payment",
    tags=[
        "payments",
        "cards",
        "agenda",
        "events",
        "registrations",
        "bookings",
        "courts",
        "sessions",
        "coaches",
    ],
)
async def pay_for_purchase(
    context: ContextDep, user: CurrentUser, kind: PaymentKind, purchase_id: UUID, body: PaymentCreate
) -> ReceiptResponse:
    return await service.pay_for_purchase(context, user.id, kind, purchase_id, body)
