from contextlib import AsyncExitStack
from datetime import UTC, datetime

import httpx
import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from cutshot.app import JOBS
from cutshot.auth.sessions import create_session_token
from cutshot.context import Runtime
from cutshot.core.database import Base
from dev.app import create_dev_app
from dev.database import create_scratch_database
from dev.environment import create_dev_integrations, create_dev_settings
from dev.fakes.processor_store import SCHEMA_NAME as PROCESSOR_SCHEMA_NAME
from tests.factories.users import create_user
from tests.support import ApiClient, RecordingSocketClient, serve_app

START_TIME = datetime(2027, 3, 1, 15, tzinfo=UTC)

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, database=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_scratch_database("test") as url:
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    return create_dev_settings(database_url).model_copy(update={"upload_directory": tmp_path / "uploads"})


@pytest.fixture
def integrations(settings):
    integrations = create_dev_integrations(settings)
    integrations.clock.frozen_time = START_TIME
    return integrations


@pytest.fixture
def clock(integrations):
    return integrations.clock


@pytest.fixture
def processor(integrations):
    return integrations.payment_processor


@pytest.fixture(scope="session")
def engine_by_url():
    """An engine caches compiled statements, which cost a test more than running them does."""
    return {}


@pytest.fixture
async def runtime(settings, integrations, engine_by_url):
    """A Runtime on an empty database."""
    runtime = Runtime(settings, integrations)
    runtime.engine = engine_by_url.setdefault(settings.database_url, runtime.engine)
    runtime.session_factory.configure(bind=runtime.engine)
    async with runtime.engine.begin() as connection:
        statements = [f'DELETE FROM "{table.name}"' for table in reversed(Base.metadata.sorted_tables)]
        statements.append(f"DROP SCHEMA IF EXISTS {PROCESSOR_SCHEMA_NAME} CASCADE")
        await connection.execute(text(";".join(statements)))
    yield runtime
    await runtime.wait_for_background_tasks()
    await runtime.engine.dispose()
    await integrations.payment_processor.close_connections()


@pytest.fixture(scope="session")
def shared_app(database_url):
    """Building the routes takes longer than most tests, so tests share them and replace the runtime."""
    settings = create_dev_settings(database_url)
    return create_dev_app(settings, create_dev_integrations(settings))


@pytest.fixture
def app(shared_app, runtime):
    shared_app.state.runtime = runtime
    return shared_app


@pytest.fixture
def create_client(app, runtime):
    async def wait_for_background_tasks(response):
        await runtime.wait_for_background_tasks()

    def create(user=None, token=None):
        return ApiClient(
            user,
            token,
            transport=httpx.ASGITransport(app),
            base_url="http://localhost",
            event_hooks={"response": [wait_for_background_tasks]},
        )

    return create


@pytest.fixture
def anonymous(create_client):
    return create_client()


@pytest.fixture
def sign_in(runtime, create_client):
    """Return an ApiClient of `user`, or of a new user with `user_fields`."""

    async def create_signed_in_client(user=None, **user_fields):
        user = user or await create_user(runtime, **user_fields)
        async with runtime.open_context() as context:
            return create_client(user, create_session_token(context, user))

    return create_signed_in_client


@pytest.fixture
async def player(sign_in):
    return await sign_in()


@pytest.fixture
async def organizer(sign_in):
    return await sign_in(roles=["player", "organizer"])


@pytest.fixture
async def admin(sign_in):
    return await sign_in(roles=["player", "admin"])


@pytest.fixture
def run_jobs(runtime):
    async def run_all_jobs():
        for job in JOBS:
            await job(runtime)
        await runtime.wait_for_background_tasks()

    return run_all_jobs


@pytest.fixture
async def server_url(settings, integrations, runtime):
    """The address of a real server that shares the database and the integrations with `runtime`."""
    app = create_dev_app(settings, integrations)
    async with serve_app(app) as url:
        yield url
    await app.state.runtime.engine.dispose()


@pytest.fixture
async def connect_socket(server_url):
    async with AsyncExitStack() as stack:

        async def connect(client):
            socket = RecordingSocketClient()
            stack.push_async_callback(socket.shutdown)
            await socket.connect(
                server_url, auth={"token": client.token}, transports=["websocket"], wait_timeout=10
            )
            return socket

        yield connect
