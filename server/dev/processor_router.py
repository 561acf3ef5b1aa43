"""The fake processor's own routes: card tokenization and its hosted onboarding page."""

from pathlib import Path
from typing import Annotated, cast

from fastapi import APIRouter, Depends, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import Field

from cutshot.core.errors import NotFoundError
from cutshot.core.schemas import ApiModel
from cutshot.core.templates import environment
from dev.fakes.payment_processor import FakePaymentProcessor

ONBOARDING_TEMPLATE = environment.from_string(
    Path(__file__).with_name("processor_onboarding.html").read_text("utf-8")
)

router = APIRouter(prefix="/dev/processor", include_in_schema=False)


class CardTokenCreate(ApiModel):
    number: str = Field(pattern=r"^[0-9]{12,19}$")
    expiry_month: int = Field(ge=1, le=12)
    expiry_year: int = Field(ge=2000, le=2100)
    cvc: str = Field(pattern=r"^[0-9]{3,4}$")


class CardTokenResponse(ApiModel):
    payment_method_id: str


async def get_fake_processor(request: Request) -> FakePaymentProcessor:
    return cast(FakePaymentProcessor, request.app.state.runtime.integrations.payment_processor)


FakeProcessorDep = Annotated[FakePaymentProcessor, Depends(get_fake_processor)]


@router.post("/tokens")
async def tokenize_card(processor: FakeProcessorDep, body: CardTokenCreate) -> CardTokenResponse:
    payment_method_id = await processor.tokenize_card(body.number, body.expiry_month, body.expiry_year)
    return CardTokenResponse(payment_method_id=payment_method_id)


@router.get("/payees/{payee_ref}")
async def show_onboarding_page(payee_ref: str) -> HTMLResponse:
    return HTMLResponse(ONBOARDING_TEMPLATE.render())


@router.post("/payees/{payee_ref}")
async def complete_onboarding(processor: FakeProcessorDep, payee_ref: str) -> RedirectResponse:
    return_url = await processor.complete_onboarding(payee_ref)
    if return_url is None:
        raise NotFoundError(f"payee_ref={payee_ref} does not exist")
    return RedirectResponse(return_url, status_code=303)
