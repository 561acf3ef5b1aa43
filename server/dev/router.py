"""Routes that exist on the dev server only: test logins, the mailbox, recorded pushes and the clock."""

from datetime import timedelta
from pathlib import Path
from typing import Annotated, cast
from uuid import UUID, uuid4

from fastapi import APIRouter, Depends
from fastapi.responses import HTMLResponse
from pydantic import Field

from cutshot.app import JOBS
from cutshot.auth.schemas import SessionResponse
from cutshot.auth.sessions import start_session
from cutshot.context import ContextDep
from cutshot.core.errors import NotFoundError
from cutshot.core.schemas import ApiModel, Name
from cutshot.core.templates import environment
from cutshot.integrations.mail import Email
from cutshot.users.models import Role
from dev.accounts import DEV_LOGINS, get_or_create_account
from dev.environment import DevIntegrations
from dev.fakes.push import RecordedPush

MAILBOX_TEMPLATE = environment.from_string(Path(__file__).with_name("mailbox.html").read_text("utf-8"))

router = APIRouter(prefix="/dev", include_in_schema=False)


class DevLoginResponse(ApiModel):
    username: str
    display_name: str
    description: str


class EmailResponse(ApiModel):
    recipient: str
    subject: str
    body: str
    action_url: str


class DevUserCreate(ApiModel):
    display_name: Name
    roles: list[Role] = Field(default_factory=list)


class ClockAdvance(ApiModel):
    seconds: float


async def get_dev_integrations(context: ContextDep) -> DevIntegrations:
    return cast(DevIntegrations, context.integrations)


IntegrationsDep = Annotated[DevIntegrations, Depends(get_dev_integrations)]


@router.get("/logins")
async def list_logins() -> list[DevLoginResponse]:
    return [DevLoginResponse.model_validate(login) for login in DEV_LOGINS]


@router.post("/logins/{username}")
async def sign_in_as(context: ContextDep, username: str) -> SessionResponse:
    login = next((login for login in DEV_LOGINS if login.username == username), None)
    if login is None:
        raise NotFoundError(f"username={username!r} is not a test login")
    user = await get_or_create_account(context, login.username, login.display_name, login.roles)
    return await start_session(context, user)


@router.post("/users")
async def create_user(context: ContextDep, body: DevUserCreate) -> SessionResponse:
    user = await get_or_create_account(context, f"user_{uuid4().hex[:8]}", body.display_name, body.roles)
    return await start_session(context, user)


@router.get("/mailbox")
async def render_mailbox(integrations: IntegrationsDep) -> HTMLResponse:
    return HTMLResponse(MAILBOX_TEMPLATE.render(emails=integrations.mailer.emails[::-1][:50]))


@router.get("/mailbox/messages", response_model=list[EmailResponse])
async def list_emails(integrations: IntegrationsDep, recipient: str) -> list[Email]:
    """Return the newest email first."""
    return [email for email in reversed(integrations.mailer.emails) if email.recipient == recipient]


@router.get("/pushes")
async def list_pushes(integrations: IntegrationsDep, user_id: UUID) -> list[RecordedPush]:
    return [push for push in integrations.push_service.pushes if push.user_id == user_id]


@router.post("/clock", status_code=204)
async def advance_clock(context: ContextDep, integrations: IntegrationsDep, body: ClockAdvance) -> None:
    integrations.clock.advance_time(timedelta(seconds=body.seconds))
    for job in JOBS:
        await job(context.runtime)
