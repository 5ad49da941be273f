"""Helpers shared by the WebSocket routes."""

import asyncio
from collections.abc import Coroutine
from typing import Any, TypeVar

from fastapi import WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import BaseModel, ValidationError

CLOSE_UNAUTHORIZED = 4401
AUTHENTICATION_TIMEOUT_SECONDS = 10

MessageType = TypeVar("MessageType", bound=BaseModel)


async def receive_message(
    socket: WebSocket, message_type: type[MessageType], max_length: int
) -> MessageType:
    """Return the next text message. An oversized or malformed one closes the socket."""
    while True:
        frame = await socket.receive()
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(frame["code"])
        # React Native on Android sends an empty binary frame as its ping.
        if (text := frame.get("text")) is not None:
            break
    if len(text) > max_length:
        raise WebSocketException(status.WS_1009_MESSAGE_TOO_BIG)
    try:
        return message_type.model_validate_json(text)
    except ValidationError:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION) from None


async def send_message(socket: WebSocket, message: BaseModel) -> None:
    await socket.send_text(message.model_dump_json(by_alias=True))


async def run_until_first_completes(*coroutines: Coroutine[Any, Any, None]) -> None:
    """Cancel the other coroutines when one returns or raises, and propagate its exception."""
    tasks = [asyncio.create_task(coroutine) for coroutine in coroutines]
    try:
        completed_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        completed_tasks.pop().result()
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
