from cutshot.integrations.identity import InvalidIdentityTokenError, VerifiedIdentity


class FakeIdentityProvider:
    """Accepts an example.com address as the ID token of that address's owner."""

    def __init__(self) -> None:
        self.revoked_tokens: list[str] = []

    async def verify_token(self, id_token: str, nonce: str | None) -> VerifiedIdentity:
        if not id_token.endswith("@example.com"):
            raise InvalidIdentityTokenError("id_token is not an example.com address")
        return VerifiedIdentity(subject=id_token, email=id_token)

    async def fetch_refresh_token(self, authorization_code: str) -> str | None:
        return f"refresh-{authorization_code}"

    async def revoke_token(self, refresh_token: str) -> None:
        self.revoked_tokens.append(refresh_token)
