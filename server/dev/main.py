"""The development API: `uvicorn --factory dev.main:create_app`."""

import logging

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.core.logging import configure_logging
from app.main import build_api
from app.resources import Resources
from dev.mail import create_dev_mailer
from dev.routes import accounts, applications, bookings, calls, mail
from dev.settings import DevSettings


def create_app() -> FastAPI:
    configure_logging(logging.WARNING)
    settings = DevSettings()
    app = build_api()
    app.state.resources = Resources(settings, create_dev_mailer(settings))
    for module in (accounts, applications, bookings, calls, mail):
        app.include_router(module.router, prefix="/dev")
    # The browser preview is served from another local port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date"],
    )
    return app
