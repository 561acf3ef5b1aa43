from tests.support import get_error


async def test_oversized_json_body_returns_413_with_limit(anonymous):
    response = await anonymous.post("/api/auth/emails", json={"email": "a" * 300_000})

    assert get_error(response) == (413, "body_too_large")
    assert response.json()["details"] == {"maxBytes": 256_000}


async def test_nul_character_returns_422(player):
    response = await player.post("/api/me/role-requests", json={"role": "organizer", "note": "a\x00b"})

    assert get_error(response) == (422, "invalid_input")


async def test_validation_error_names_the_field(anonymous):
    response = await anonymous.post("/api/auth/emails", json={"email": "no-at-sign"})

    assert list(response.json()["details"]["fields"]) == ["email"]


async def test_malformed_cursor_returns_422(player):
    assert get_error(await player.get("/api/notifications?cursor=abc")) == (422, "invalid_input")


async def test_unknown_route_returns_error_body(anonymous):
    assert get_error(await anonymous.get("/api/unknown")) == (404, "not_found")
