import hashlib
import time
from dataclasses import replace

import jwt
import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import SecretStr

from tests.factories.users import create_user
from tests.support import get_error

RAW_NONCE = "raw-nonce"
CLAIMS_BY_PROVIDER = {
    "apple": {
        "iss": "https://appleid.apple.com",
        "aud": "app.cutshot",
        "nonce": hashlib.sha256(RAW_NONCE.encode()).hexdigest(),
        "email": "ada@icloud.com",
        "email_verified": "true",
    },
    "google": {
        "iss": "accounts.google.com",
        "aud": "ios-client",
        "email": "ada@gmail.com",
        "email_verified": True,
    },
}
INVALID_TOKEN = (422, "invalid_identity_token")

for_each_provider = pytest.mark.parametrize("provider", CLAIMS_BY_PROVIDER)


@pytest.fixture
def submit_token(anonymous, provider_server, private_keys):
    async def sign_and_submit(
        provider, *, key_id="first", key=None, algorithm="RS256", body=None, **overrides
    ):
        claims = CLAIMS_BY_PROVIDER[provider] | {"sub": "subject-1", "exp": time.time() + 600} | overrides
        claims = {name: value for name, value in claims.items() if value is not None}
        signing_key = jwt.Key.load(key or private_keys[key_id], algorithm)
        id_token = jwt.encode(claims, signing_key, algorithm, {"kid": key_id})
        request = {"provider": provider, "idToken": id_token, "nonce": RAW_NONCE} | (body or {})
        return await anonymous.post("/api/auth/provider", json=request)

    return sign_and_submit


@for_each_provider
async def test_valid_token_creates_user_with_name(submit_token, provider):
    response = await submit_token(provider, body={"displayName": " Ada  Finch "})

    user = response.json()["user"]
    assert (user["displayName"], user["isProfileComplete"]) == ("Ada Finch", False)


@for_each_provider
async def test_same_subject_signs_in_as_same_user_after_email_change(submit_token, provider):
    first_response = await submit_token(provider)

    second_response = await submit_token(provider, email="renamed@gmail.com")

    assert second_response.json()["user"]["id"] == first_response.json()["user"]["id"]


@for_each_provider
@pytest.mark.parametrize(
    "claims",
    [{"aud": "another-app"}, {"iss": "https://example.com"}, {"exp": 1}, {"exp": None}, {"sub": None}],
)
async def test_token_with_wrong_claim_is_refused(submit_token, provider, claims):
    assert get_error(await submit_token(provider, **claims)) == INVALID_TOKEN


@pytest.mark.parametrize("overrides", [{"nonce": RAW_NONCE}, {"nonce": None}, {"body": {"nonce": None}}])
async def test_apple_token_with_wrong_nonce_is_refused(submit_token, overrides):
    assert get_error(await submit_token("apple", **overrides)) == INVALID_TOKEN


@for_each_provider
async def test_token_with_wrong_algorithm_is_refused(submit_token, provider):
    assert get_error(await submit_token(provider, key="s" * 32, algorithm="HS256")) == INVALID_TOKEN


@for_each_provider
async def test_token_with_wrong_signature_is_refused(submit_token, provider, private_keys):
    assert get_error(await submit_token(provider, key=private_keys["second"])) == INVALID_TOKEN


@pytest.mark.parametrize("id_token", ["", "not-a-token", "é.é.é"])
async def test_malformed_token_is_refused(submit_token, id_token):
    assert get_error(await submit_token("google", body={"idToken": id_token})) == INVALID_TOKEN


async def test_token_with_unpublished_key_is_refused(submit_token):
    assert get_error(await submit_token("google", key_id="second")) == INVALID_TOKEN


@for_each_provider
async def test_rotated_key_is_fetched_after_cooldown(runtime, submit_token, provider, provider_server):
    runtime.integrations.identity_providers[provider].decoder.key_client.cooldown_duration = 0
    await submit_token(provider)
    provider_server.published_key_ids = ["second"]

    assert (await submit_token(provider, key_id="second")).status_code == 200


@for_each_provider
async def test_key_endpoint_outage_returns_503(submit_token, provider, provider_server):
    provider_server.is_available = False

    assert get_error(await submit_token(provider)) == (503, "identity_provider_unavailable")


async def test_unconfigured_provider_returns_503(runtime, submit_token):
    runtime.integrations = replace(runtime.integrations, identity_providers={})

    assert get_error(await submit_token("google")) == (503, "identity_provider_unavailable")


@pytest.mark.parametrize(
    ("provider", "claims", "is_linked"),
    [
        ("apple", {"email": "Ada@icloud.com"}, True),
        ("apple", {"email": "ada@icloud.com", "email_verified": "false"}, False),
        ("google", {"email": "ada@gmail.com"}, True),
        ("google", {"email": "ada@club.example", "hd": "club.example"}, True),
        ("google", {"email": "ada@club.example"}, False),
    ],
)
async def test_identity_links_by_email_only_when_provider_vouches(
    runtime, submit_token, provider, claims, is_linked
):
    existing_user = await create_user(runtime, email=claims["email"].lower())

    response = await submit_token(provider, **claims)

    assert (response.json()["user"]["id"] == str(existing_user.id)) is is_linked


async def test_account_deletion_revokes_apple_refresh_token(
    settings, submit_token, provider_server, create_client
):
    private_key = ec.generate_private_key(ec.SECP256R1())
    pem = private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    settings.apple_private_key = SecretStr(pem.decode())
    response = await submit_token("apple", body={"authorizationCode": "code"})

    await create_client(token=response.json()["token"]).delete("/api/me")

    form = provider_server.posted_forms["/auth/revoke"]
    public_key = jwt.Key.load(private_key.public_key(), "ES256")
    claims = jwt.decode(form["client_secret"], public_key, ["ES256"], audience="https://appleid.apple.com")
    assert (form["token"], claims["sub"]) == ("apple-refresh-token", "app.cutshot")
