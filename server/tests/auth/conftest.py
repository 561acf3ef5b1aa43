from dataclasses import replace

import pytest
from aiohttp import web
from aiohttp.test_utils import TestServer
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from cutshot.integrations.identity import AppleIdentityProvider, GoogleIdentityProvider


class LocalProviderServer:
    """Serves signing keys, and records the forms posted to Apple's token routes."""

    def __init__(self, private_keys):
        self.private_keys = private_keys
        self.published_key_ids = ["first"]
        self.is_available = True
        self.posted_forms = {}
        self.url = None

    async def list_keys(self, request):
        if not self.is_available:
            raise web.HTTPServiceUnavailable
        keys = [
            RSAAlgorithm.to_jwk(self.private_keys[key_id].public_key(), as_dict=True) | {"kid": key_id}
            for key_id in self.published_key_ids
        ]
        return web.json_response({"keys": keys})

    async def record_form(self, request):
        self.posted_forms[request.path] = dict(await request.post())
        return web.json_response({"refresh_token": "apple-refresh-token"})


@pytest.fixture(scope="session")
def private_keys():
    return {key_id: rsa.generate_private_key(65537, 2048) for key_id in ("first", "second")}


@pytest.fixture
async def provider_server(runtime, private_keys):
    """Makes `runtime` use the real Apple and Google adapters, against a local server."""
    server = LocalProviderServer(private_keys)
    app = web.Application()
    app.add_routes([web.get("/auth/keys", server.list_keys), web.post("/auth/{action}", server.record_form)])
    async with TestServer(app) as test_server:
        server.url = f"http://127.0.0.1:{test_server.port}"
        providers = {
            "apple": AppleIdentityProvider(runtime.settings, server.url),
            "google": GoogleIdentityProvider(["web-client", "ios-client"], f"{server.url}/auth/keys"),
        }
        runtime.integrations = replace(runtime.integrations, identity_providers=providers)
        yield server
