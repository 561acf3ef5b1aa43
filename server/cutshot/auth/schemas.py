from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from cutshot.core.schemas import ApiModel
from cutshot.integrations.identity import ProviderName
from cutshot.users.schemas import CurrentUserResponse
from cutshot.users.service import normalize_email


def remove_non_digits(value: str) -> str:
    return "".join(filter(str.isdecimal, value))


class SignInEmailRequest(ApiModel):
    email: Annotated[EmailStr, AfterValidator(normalize_email)]


class CodeSignIn(SignInEmailRequest):
    code: Annotated[str, Field(max_length=20), AfterValidator(remove_non_digits)]


class LinkSignIn(ApiModel):
    token: str = Field(max_length=200)


class ProviderSignIn(ApiModel):
    provider: ProviderName
    id_token: str = Field(max_length=8000)
    nonce: str | None = Field(default=None, max_length=200)
    authorization_code: str | None = Field(default=None, max_length=1000)
    display_name: str | None = Field(default=None, max_length=500)


class SessionResponse(ApiModel):
    token: str
    user: CurrentUserResponse
