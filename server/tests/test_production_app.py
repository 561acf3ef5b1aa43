"""The production entry point, with its real integrations."""

import subprocess
import sys

import pytest
from pydantic import ValidationError
from sqlalchemy import select

from cutshot import main
from cutshot.payments.models import Payment
from cutshot.registrations.models import RegistrationStatus
from dev.router import router as dev_router
from tests.factories.events import build_event_body, create_event
from tests.factories.registrations import create_registration
from tests.support import fetch_all, get_error


@pytest.fixture
def production_environment(monkeypatch, settings):
    variables = {
        "DATABASE_URL": settings.database_url,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "PUBLIC_URL": "https://cutshot.example",
        "CONTACT_EMAIL": "support@cutshot.example",
        "MAIL_SENDER": "hello@cutshot.example",
        "SMTP_HOST": "127.0.0.1",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    # The logging configuration is global, and would outlive the test.
    monkeypatch.setattr(main, "configure_logging", lambda: None)


@pytest.fixture
async def app(production_environment, clock):
    """Replaces the dev app for every client fixture in this module."""
    app = main.create_production_app()
    app.state.runtime.integrations.clock.get_time = clock.get_time
    yield app
    await app.state.runtime.wait_for_background_tasks()
    await app.state.runtime.engine.dispose()


def test_refuses_to_start_without_session_secret(production_environment, monkeypatch):
    monkeypatch.delenv("SESSION_SECRET")

    with pytest.raises(ValidationError, match="session_secret"):
        main.create_production_app()


def test_imports_nothing_from_dev():
    script = "import sys, cutshot.main; print('dev' in sys.modules)"

    result = subprocess.run([sys.executable, "-c", script], capture_output=True, text=True, check=True)

    assert result.stdout.strip() == "False"


async def test_serves_no_dev_route(anonymous):
    requests = [(method, route.path) for route in dev_router.routes for method in route.methods]
    requests += [("POST", "/dev/logins/maya"), ("POST", "/dev/processor/tokens")]

    status_codes = {(await anonymous.request(method, path)).status_code for method, path in requests}

    assert status_codes == {404}


async def test_refuses_token_of_fake_identity_provider(anonymous):
    body = {"provider": "apple", "idToken": "maya@example.com", "nonce": "fake-nonce"}

    assert get_error(await anonymous.post("/api/auth/provider", json=body)) == (422, "invalid_identity_token")


async def test_refuses_event_with_in_app_fee(organizer):
    response = await organizer.post("/api/events", json=build_event_body(feeCents=4000))

    assert get_error(response) == (409, "in_app_payment_unavailable")


async def test_records_no_payment_without_processor(runtime, clock, organizer, player):
    event = await create_event(runtime, organizer.user, fee_cents=4000)
    registration = await create_registration(
        runtime, event, player.user, status=RegistrationStatus.PENDING_PAYMENT, payment_due_at=event.start_at
    )

    response = await player.post(
        f"/api/checkout/event/{registration.id}/payment", json={"paymentMethodId": "pm_1"}
    )

    assert get_error(response) == (409, "in_app_payment_unavailable")
    assert await fetch_all(runtime, select(Payment)) == []
