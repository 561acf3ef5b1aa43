"""Settings and stand-in integrations of the dev server and the tests."""

import os
from dataclasses import dataclass

from pydantic import SecretStr

from cutshot.core.realtime import create_socket_server
from cutshot.core.settings import Settings
from cutshot.integrations import Integrations
from cutshot.integrations.file_storage import LocalFileStorage
from cutshot.integrations.identity import ProviderName
from dev.fakes.clock import AdjustableClock
from dev.fakes.identity import FakeIdentityProvider
from dev.fakes.mail import InMemoryMailer
from dev.fakes.payment_processor import FakePaymentProcessor
from dev.fakes.push import RecordingPushService

DEFAULT_DATABASE_URL = "postgresql://localhost/cutshot_dev"


@dataclass(frozen=True, kw_only=True)
class DevIntegrations(Integrations):
    clock: AdjustableClock
    mailer: InMemoryMailer
    payment_processor: FakePaymentProcessor
    push_service: RecordingPushService


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_dev_settings(database_url: str, port: int = 8000) -> Settings:
    return Settings(
        database_url=database_url,
        session_secret=SecretStr("development-only-session-secret-0000"),
        public_url=os.environ.get("PUBLIC_URL") or f"http://localhost:{port}",
        contact_email="support@cutshot.example",
        mail_sender="Cutshot <hello@cutshot.example>",
        smtp_host="127.0.0.1",
        sign_in_emails_per_client=10_000,
    )


def create_dev_integrations(settings: Settings) -> DevIntegrations:
    socket_server = create_socket_server(settings.redis_url)
    return DevIntegrations(
        clock=AdjustableClock(),
        file_storage=LocalFileStorage(settings.upload_directory),
        identity_providers={name: FakeIdentityProvider() for name in ProviderName},
        mailer=InMemoryMailer(),
        payment_processor=FakePaymentProcessor(settings),
        push_service=RecordingPushService(socket_server),
        socket_server=socket_server,
    )
