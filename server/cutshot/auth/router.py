from fastapi import APIRouter, Request

from cutshot.auth import email_sign_in, provider_sign_in, sessions
from cutshot.auth.dependencies import CurrentPrincipal
from cutshot.auth.schemas import CodeSignIn, LinkSignIn, ProviderSignIn, SessionResponse, SignInEmailRequest
from cutshot.context import ContextDep

router = APIRouter(prefix="/auth")


@router.post("/emails", status_code=204)
async def send_sign_in_email(context: ContextDep, request: Request, body: SignInEmailRequest) -> None:
    await email_sign_in.send_sign_in_email(context, body.email, request.client.host if request.client else "")


@router.post("/code")
async def sign_in_with_code(context: ContextDep, body: CodeSignIn) -> SessionResponse:
    user = await email_sign_in.redeem_code(context, body.email, body.code)
    return await sessions.start_session(context, user)


@router.post("/link")
async def sign_in_with_link(context: ContextDep, body: LinkSignIn) -> SessionResponse:
    user = await email_sign_in.redeem_link(context, body.token)
    return await sessions.start_session(context, user)


@router.post("/provider")
async def sign_in_with_provider(context: ContextDep, body: ProviderSignIn) -> SessionResponse:
    user = await provider_sign_in.redeem_id_token(context, body)
    return await sessions.start_session(context, user)


@router.delete("/session", status_code=204)
async def sign_out(context: ContextDep, principal: CurrentPrincipal) -> None:
    await sessions.revoke_session(context, principal.session_id)
