"""The API process: `uvicorn --factory app.main:create_app`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI

from app.core.body_limit import BodyLimitMiddleware
from app.core.error_handlers import register_error_handlers
from app.core.logging import configure_logging
from app.core.no_store import NoStoreMiddleware
from app.core.request_observer import RequestObserverMiddleware
from app.core.schemas import ErrorResponse
from app.core.settings import Settings, load_settings
from app.resources import Resources
from app.routers import ROUTERS


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    listener = asyncio.create_task(resources.event_bus.run_listener())
    yield
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener
    await resources.close()


def build_api() -> FastAPI:
    """Return the routes and middleware. The caller sets `state.resources` before serving."""
    app = FastAPI(
        title="Blush Hour API",
        version="1.0.0",
        lifespan=run_lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestObserverMiddleware)
    return app


def create_app() -> FastAPI:
    configure_logging()
    app = build_api()
    app.state.resources = Resources(load_settings(Settings))
    return app
