from collections.abc import Mapping
from dataclasses import dataclass

import socketio

from cutshot.core.clock import Clock
from cutshot.integrations.file_storage import FileStorage
from cutshot.integrations.identity import IdentityProvider, ProviderName
from cutshot.integrations.mail import Mailer
from cutshot.integrations.payment_processor import PaymentProcessor
from cutshot.integrations.push import PushService


@dataclass(frozen=True, kw_only=True)
class Integrations:
    """The outside services that an entry point builds and hands to `create_app`."""

    clock: Clock
    file_storage: FileStorage
    identity_providers: Mapping[ProviderName, IdentityProvider]
    mailer: Mailer
    # Without one, only free and in-person payment are offered.
    payment_processor: PaymentProcessor | None = None
    push_service: PushService
    socket_server: socketio.AsyncServer
