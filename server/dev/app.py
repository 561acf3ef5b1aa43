from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from cutshot.app import create_app
from cutshot.core.settings import Settings
from dev.environment import DevIntegrations
from dev.processor_router import router as processor_router
from dev.router import router


def create_dev_app(settings: Settings, integrations: DevIntegrations) -> FastAPI:
    app = create_app(settings, integrations)
    app.include_router(router)
    app.include_router(processor_router)
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
    return app
