"""Application factory: assembles the routes, socket handlers and jobs of every feature."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

import socketio
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from cutshot import health, uploads
from cutshot.account.router import router as account_router
from cutshot.admin.router import router as admin_router
from cutshot.agenda.router import router as agenda_router
from cutshot.analytics.router import router as analytics_router
from cutshot.auth import jobs as auth_jobs
from cutshot.auth import pages as auth_pages
from cutshot.auth.router import router as auth_router
from cutshot.auth.sockets import register_connection_handlers
from cutshot.bookings import jobs as bookings_jobs
from cutshot.bookings.router import router as bookings_router
from cutshot.chat.router import router as chat_router
from cutshot.chat.sockets import register_chat_handlers
from cutshot.checkout import jobs as checkout_jobs
from cutshot.checkout.router import router as checkout_router
from cutshot.coaching import jobs as coaching_jobs
from cutshot.coaching.router import router as coaching_router
from cutshot.context import Runtime
from cutshot.core.error_handlers import ErrorBody, register_error_handlers
from cutshot.core.middleware import BodyLimitErrorMiddleware, RequestLogMiddleware
from cutshot.core.settings import Settings
from cutshot.courts.directory import load_directory
from cutshot.courts.router import router as courts_router
from cutshot.events import pages as event_pages
from cutshot.events.router import router as events_router
from cutshot.integrations import Integrations
from cutshot.matches import jobs as matches_jobs
from cutshot.matches.router import router as matches_router
from cutshot.notifications import jobs as notifications_jobs
from cutshot.notifications import pages as notification_pages
from cutshot.notifications.router import router as notifications_router
from cutshot.organizer import jobs as organizer_jobs
from cutshot.organizer.router import router as organizer_router
from cutshot.payments import jobs as payments_jobs
from cutshot.payments.router import router as payments_router
from cutshot.payouts import jobs as payouts_jobs
from cutshot.payouts.router import router as payouts_router
from cutshot.ratings.router import router as ratings_router
from cutshot.registrations import jobs as registrations_jobs
from cutshot.registrations.router import router as registrations_router
from cutshot.teams import pages as team_pages
from cutshot.teams.router import router as teams_router
from cutshot.users.router import router as users_router

MAX_JSON_BODY_BYTES = 256_000
JOB_INTERVAL_SECONDS = 15

API_ROUTERS = [
    account_router,
    admin_router,
    agenda_router,
    analytics_router,
    auth_router,
    bookings_router,
    chat_router,
    checkout_router,
    coaching_router,
    courts_router,
    events_router,
    matches_router,
    notifications_router,
    organizer_router,
    payments_router,
    payouts_router,
    ratings_router,
    registrations_router,
    teams_router,
    users_router,
]
PAGE_ROUTERS = [
    health.router,
    uploads.router,
    auth_pages.router,
    event_pages.router,
    notification_pages.router,
    team_pages.router,
]
JOBS = [
    *auth_jobs.JOBS,
    *registrations_jobs.JOBS,
    *bookings_jobs.JOBS,
    *coaching_jobs.JOBS,
    *matches_jobs.JOBS,
    *organizer_jobs.JOBS,
    *checkout_jobs.JOBS,
    *payments_jobs.JOBS,
    *payouts_jobs.JOBS,
    *notifications_jobs.JOBS,
]


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    await load_directory(runtime)
    scheduler = AsyncIOScheduler(job_defaults={"coalesce": True, "misfire_grace_time": None})
    for job in JOBS:
        scheduler.add_job(job, "interval", seconds=JOB_INTERVAL_SECONDS, jitter=2, args=[runtime])
    scheduler.start()
    yield
    scheduler.shutdown()
    await runtime.wait_for_background_tasks()
    await runtime.engine.dispose()


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    app = FastAPI(
        title="Cutshot",
        version="1.0.0",
        lifespan=lifespan,
        openapi_url=None,
        generate_unique_id_function=get_operation_id,
    )
    runtime = app.state.runtime = Runtime(settings, integrations)

    register_error_handlers(app)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in API_ROUTERS:
        app.include_router(router, prefix="/api", responses={"4XX": {"model": ErrorBody}})
    for router in PAGE_ROUTERS:
        app.include_router(router, include_in_schema=False)

    register_connection_handlers(runtime)
    register_chat_handlers(runtime)
    # As the outermost middleware, Socket.IO sends each packet without passing through the HTTP middleware.
    app.add_middleware(partial(socketio.ASGIApp, integrations.socket_server))
    return app
