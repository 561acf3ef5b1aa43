"""Verification of Apple and Google ID tokens against the providers' public keys."""

import asyncio
import hashlib
import time
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, Protocol

import httpx
import jwt

from cutshot.core.errors import InvalidInputError, UnavailableError
from cutshot.core.settings import Settings

APPLE_ISSUER = "https://appleid.apple.com"
GOOGLE_ISSUERS = ["accounts.google.com", "https://accounts.google.com"]
GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
REQUEST_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 60
CLIENT_SECRET_LIFETIME_SECONDS = 300


class ProviderName(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class InvalidIdentityTokenError(InvalidInputError):
    code = "invalid_identity_token"


class IdentityProviderUnavailableError(UnavailableError):
    code = "identity_provider_unavailable"


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    # None unless the provider vouches that this person controls the address.
    email: str | None


class IdentityProvider(Protocol):
    async def verify_token(self, id_token: str, nonce: str | None) -> VerifiedIdentity: ...

    async def fetch_refresh_token(self, authorization_code: str) -> str | None:
        """Return the token that `revoke_token` needs at account deletion, if the provider issues one."""

    async def revoke_token(self, refresh_token: str) -> None: ...


class TokenDecoder:
    def __init__(self, keys_url: str, issuers: list[str], audiences: list[str]) -> None:
        self.key_client = jwt.PyJWKClient(keys_url, timeout=REQUEST_TIMEOUT_SECONDS)
        self.issuers = issuers
        self.audiences = audiences

    async def decode_claims(self, id_token: str) -> dict[str, Any]:
        try:
            # PyJWKClient blocks. A token that names an unknown key makes it fetch again, at most every 30 s.
            key = await asyncio.to_thread(self.key_client.get_signing_key_from_jwt, id_token)
            return jwt.decode(
                id_token,
                key,
                algorithms=["RS256"],
                audience=self.audiences,
                issuer=self.issuers,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub"]},
            )
        except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, ValueError, OSError) as error:
            raise IdentityProviderUnavailableError("the provider's signing keys are unavailable") from error
        except jwt.PyJWTError as error:
            raise InvalidIdentityTokenError(f"id_token failed with {type(error).__name__}") from None


def get_verified_email(claims: dict[str, Any]) -> str | None:
    # Apple sends email_verified as a boolean or as the string "true" or "false".
    return claims.get("email") if claims.get("email_verified") in (True, "true") else None


class AppleIdentityProvider:
    def __init__(self, settings: Settings, base_url: str = APPLE_ISSUER) -> None:
        self.settings = settings
        self.base_url = base_url
        self.decoder = TokenDecoder(f"{base_url}/auth/keys", [APPLE_ISSUER], [settings.apple_bundle_id])

    async def verify_token(self, id_token: str, nonce: str | None) -> VerifiedIdentity:
        claims = await self.decoder.decode_claims(id_token)
        if not nonce or claims.get("nonce") != hashlib.sha256(nonce.encode()).hexdigest():
            raise InvalidIdentityTokenError("the nonce claim is not the SHA-256 of nonce")
        return VerifiedIdentity(claims["sub"], get_verified_email(claims))

    async def fetch_refresh_token(self, authorization_code: str) -> str | None:
        response = await self.post_form(
            "/auth/token", grant_type="authorization_code", code=authorization_code
        )
        return str(response.json()["refresh_token"]) if response else None

    async def revoke_token(self, refresh_token: str) -> None:
        await self.post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    async def post_form(self, path: str, **fields: str) -> httpx.Response | None:
        """Return None, without a request, when the settings hold no Sign in with Apple key."""
        settings = self.settings
        if settings.apple_private_key is None:
            return None
        now = int(time.time())
        claims = {
            "iss": settings.apple_team_id,
            "sub": settings.apple_bundle_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        private_key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")
        client_secret = jwt.encode(claims, private_key, "ES256", {"kid": settings.apple_key_id})
        form = {"client_id": settings.apple_bundle_id, "client_secret": client_secret, **fields}
        async with httpx.AsyncClient(base_url=self.base_url, timeout=REQUEST_TIMEOUT_SECONDS) as client:
            return (await client.post(path, data=form)).raise_for_status()


class GoogleIdentityProvider:
    def __init__(self, client_ids: list[str], keys_url: str = GOOGLE_KEYS_URL) -> None:
        self.decoder = TokenDecoder(keys_url, GOOGLE_ISSUERS, client_ids)

    async def verify_token(self, id_token: str, nonce: str | None) -> VerifiedIdentity:
        claims = await self.decoder.decode_claims(id_token)
        email = get_verified_email(claims)
        # Google is authoritative for Gmail and Workspace addresses only. Any other can have changed owner.
        is_authoritative = email is not None and (email.lower().endswith("@gmail.com") or "hd" in claims)
        return VerifiedIdentity(claims["sub"], email if is_authoritative else None)

    async def fetch_refresh_token(self, authorization_code: str) -> str | None:
        """Return None: the app requests no offline access from Google."""
        return None

    async def revoke_token(self, refresh_token: str) -> None:
        """Do nothing: `fetch_refresh_token` never returns a token."""


def create_identity_providers(settings: Settings) -> dict[ProviderName, IdentityProvider]:
    providers: dict[ProviderName, IdentityProvider] = {ProviderName.APPLE: AppleIdentityProvider(settings)}
    if client_ids := settings.google_client_ids.replace(",", " ").split():
        providers[ProviderName.GOOGLE] = GoogleIdentityProvider(client_ids)
    return providers
