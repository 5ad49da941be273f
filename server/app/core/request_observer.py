"""Logs and measures each HTTP request."""

import time

import structlog
from prometheus_client import Histogram
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger()

REQUEST_DURATION = Histogram(
    "http_request_duration_seconds", "Duration of HTTP requests", ["method", "route", "status"]
)


class RequestObserverMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            duration = time.perf_counter() - start_time
            # The route template keeps ids out of the log and bounds the number of label values.
            route = scope["route"].path if "route" in scope else "unmatched"
            REQUEST_DURATION.labels(scope["method"], route, status_code).observe(duration)
            logger.info(
                "request",
                method=scope["method"],
                route=route,
                status=status_code,
                duration_ms=round(duration * 1000, 1),
            )
