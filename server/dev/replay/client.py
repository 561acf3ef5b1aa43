"""Users of a dev server, acting through its HTTP API."""

import re
from dataclasses import dataclass, field
from typing import Any
from uuid import uuid4

import httpx

from dev.accounts import RALEIGH_CITY_ID
from dev.replay.results_file import ReplayError

TEST_CARD = {"number": "4242424242424242", "expiryMonth": 12, "expiryYear": 2099, "cvc": "123"}


@dataclass
class UserClient:
    http_client: httpx.AsyncClient
    token: str | None = None
    user: dict[str, Any] = field(default_factory=dict)

    async def send_request(self, method: str, path: str, body: object = None) -> Any:
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        response = await self.http_client.request(method, path, json=body, headers=headers)
        if response.is_error:
            raise ReplayError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json() if response.content else None

    async def start_session(self, path: str, body: object = None) -> None:
        session = await self.send_request("POST", path, body)
        self.token, self.user = session["token"], session["user"]


async def sign_up_player(http_client: httpx.AsyncClient, display_name: str) -> UserClient:
    """Sign in by the emailed code, as a new user, and complete the profile."""
    client = UserClient(http_client)
    username = f"replay_{uuid4().hex[:10]}"
    email = f"{username}@example.com"
    await client.send_request("POST", "/api/auth/emails", {"email": email})
    (message,) = await client.send_request("GET", f"/dev/mailbox/messages?recipient={email}")
    code = re.findall(r"\b\d{6}\b", f"{message['subject']} {message['body']}")[0]
    await client.start_session("/api/auth/code", {"email": email, "code": code})
    profile = {"displayName": display_name, "username": username, "homeCityId": RALEIGH_CITY_ID}
    await client.send_request("PUT", "/api/me/profile", profile)
    return client


async def register_team(http_client: httpx.AsyncClient, event_id: str, name: str) -> str:
    """Form a team of two new players, register it and pay. Return the registration id."""
    captain = await sign_up_player(http_client, f"{name[:40]} Blocker")
    partner = await sign_up_player(http_client, f"{name[:40]} Defender")
    team = await captain.send_request("POST", "/api/teams", {"name": name})
    await partner.send_request("POST", "/api/teams/join", {"shareCode": team["shareCode"]})
    registration = await captain.send_request(
        "POST",
        f"/api/events/{event_id}/registrations",
        {"teamId": team["id"], "lineupIds": [captain.user["id"], partner.user["id"]]},
    )
    card = await captain.send_request("POST", "/dev/processor/tokens", TEST_CARD)
    await captain.send_request("POST", f"/api/checkout/event/{registration['id']}/payment", card)
    return str(registration["id"])
