"""Production entry point: `uvicorn cutshot.main:create_production_app --factory`."""

from fastapi import FastAPI

from cutshot.app import create_app
from cutshot.core.clock import SystemClock
from cutshot.core.garbage_collection import configure_garbage_collector
from cutshot.core.log_config import configure_logging
from cutshot.core.realtime import create_socket_server
from cutshot.core.settings import Settings
from cutshot.integrations import Integrations
from cutshot.integrations.file_storage import LocalFileStorage
from cutshot.integrations.identity import create_identity_providers
from cutshot.integrations.mail import SmtpMailer
from cutshot.integrations.push import SocketPushService


def create_production_app() -> FastAPI:
    settings = Settings()
    configure_logging()
    socket_server = create_socket_server(settings.redis_url)
    integrations = Integrations(
        clock=SystemClock(),
        file_storage=LocalFileStorage(settings.upload_directory),
        identity_providers=create_identity_providers(settings),
        mailer=SmtpMailer(settings),
        push_service=SocketPushService(socket_server),
        socket_server=socket_server,
    )
    app = create_app(settings, integrations)
    configure_garbage_collector()
    return app
