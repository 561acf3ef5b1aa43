"""A dev server that sends itself SIGKILL as soon as one call to the processor has had its effect."""

import signal
import socket
import sys
from datetime import datetime

import uvicorn

from dev.app import create_dev_app
from dev.environment import create_dev_integrations, create_dev_settings


def main():
    socket_descriptor, database_url, frozen_time, operation, skip_count = sys.argv[1:]
    settings = create_dev_settings(database_url)
    integrations = create_dev_integrations(settings)
    integrations.clock.frozen_time = datetime.fromisoformat(frozen_time)
    integrations.payment_processor.inject_failure(
        operation,
        skip_count=int(skip_count),
        after_effect=True,
        trigger_fault=lambda: signal.raise_signal(signal.SIGKILL),
    )
    config = uvicorn.Config(create_dev_app(settings, integrations), lifespan="off", log_level="warning")
    uvicorn.Server(config).run([socket.socket(fileno=int(socket_descriptor))])


if __name__ == "__main__":
    main()
