from uuid import UUID

from fastapi import APIRouter

from cutshot.auth.dependencies import CurrentUser
from cutshot.context import ContextDep
from cutshot.core.pagination import Page, PageRequestDep
from cutshot.payments import cards, receipts, service
from cutshot.payments.schemas import (
    PaymentAvailabilityResponse,
    ReceiptResponse,
    SavedCardCreate,
    SavedCardResponse,
)

router = APIRouter()


@router.get("/payments/availability")
async def get_payment_availability(context: ContextDep, user: CurrentUser) -> PaymentAvailabilityResponse:
    return PaymentAvailabilityResponse(is_available=service.is_in_app_payment_available(context))


@router.get("/payments", tags=["payments"])
async def list_payments(
    context: ContextDep, user: CurrentUser, page: PageRequestDep
) -> Page[ReceiptResponse]:
    return await receipts.list_receipts(context, user.id, page)


@router.get("/cards", tags=["cards"])
async def list_saved_cards(context: ContextDep, user: CurrentUser) -> list[SavedCardResponse]:
    return [SavedCardResponse.model_validate(card) for card in await cards.list_cards(context, user.id)]


@router.post("/cards", status_code=201, tags=["cards"])
async def save_card(context: ContextDep, user: CurrentUser, body: SavedCardCreate) -> SavedCardResponse:
    return SavedCardResponse.model_validate(await cards.save_card(context, user.id, body.payment_method_id))


@router.put("/cards/{card_id}/default", status_code=204, tags=["cards"])
async def set_default_card(context: ContextDep, user: CurrentUser, card_id: UUID) -> None:
    await cards.set_default_card(context, user.id, card_id)


@router.delete("/cards/{card_id}", status_code=204, tags=["cards"])
async def remove_saved_card(context: ContextDep, user: CurrentUser, card_id: UUID) -> None:
    await cards.remove_card(context, user.id, card_id)
