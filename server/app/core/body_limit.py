"""Rejects an oversized request body before it is parsed."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.core.errors import PayloadTooLargeError

MAX_JSON_BYTES = 64 * 1024
MAX_IMAGE_BYTES = 5 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
IMAGE_UPLOAD_PATHS = frozenset({"/portfolio", "/me/avatar", "/tickets/screenshots"})
IMAGE_TOO_LARGE_MESSAGE = "This picture is larger than 5 MB. Choose a smaller one."


class BodyLimitMiddleware:
    """Unlike Starlette's middleware, has a limit per path and answers in the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        if scope["path"] in IMAGE_UPLOAD_PATHS:
            max_bytes = MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES
            error = PayloadTooLargeError("image_too_large", IMAGE_TOO_LARGE_MESSAGE)
        else:
            max_bytes = MAX_JSON_BYTES
            error = PayloadTooLargeError("body_too_large", "That's too much to send at once.")
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > max_bytes:
                raise error
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise error
            return message

        await self.app(scope, receive_within_limit, send)
