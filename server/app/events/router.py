"""The WebSocket that tells a signed-in app which resources to refetch."""

import asyncio
from contextlib import suppress
from datetime import datetime

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from app.adapters.event_bus import PayloadQueue
from app.auth.principal import Principal, Role, authenticate_token
from app.core.errors import UnauthorizedError
from app.core.sockets import (
    AUTHENTICATION_TIMEOUT_SECONDS,
    CLOSE_UNAUTHORIZED,
    receive_message,
    run_until_first_completes,
    send_message,
)
from app.dependencies import AppResources
from app.events.outbox import DIRECTORS_TOPIC, get_user_topic
from app.events.schemas import AuthenticateCommand, PingCommand, PongEvent, ReadyEvent
from app.resources import Resources

MAX_COMMAND_LENGTH = 2048

router = APIRouter()


async def authenticate_socket(socket: WebSocket, resources: Resources) -> Principal:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            command = await receive_message(socket, AuthenticateCommand, MAX_COMMAND_LENGTH)
        async with resources.database.open_read_session() as session:
            return await authenticate_token(
                session, command.access_token, resources.settings, resources.clock()
            )
    except (TimeoutError, UnauthorizedError):
        raise WebSocketException(CLOSE_UNAUTHORIZED) from None
    except (OperationalError, PoolTimeoutError):
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from None


def ensure_token_is_unexpired(principal: Principal, now: datetime) -> None:
    if now >= principal.token_expires_at:
        raise WebSocketException(CLOSE_UNAUTHORIZED)


async def answer_pings(socket: WebSocket, principal: Principal, resources: Resources) -> None:
    while True:
        await receive_message(socket, PingCommand, MAX_COMMAND_LENGTH)
        ensure_token_is_unexpired(principal, resources.clock())
        await send_message(socket, PongEvent())


async def forward_events(
    socket: WebSocket, queue: PayloadQueue, principal: Principal, resources: Resources
) -> None:
    while True:
        payload = await queue.get()
        ensure_token_is_unexpired(principal, resources.clock())
        await socket.send_text(payload or ReadyEvent().model_dump_json())


@router.websocket("/events")
async def stream_events(socket: WebSocket, resources: AppResources) -> None:
    await socket.accept()
    with suppress(WebSocketDisconnect):
        principal = await authenticate_socket(socket, resources)
        is_director = principal.role is Role.DIRECTOR
        topic = DIRECTORS_TOPIC if is_director else get_user_topic(principal.id)
        with resources.event_bus.subscribe(topic) as queue:
            await send_message(socket, ReadyEvent())
            await run_until_first_completes(
                answer_pings(socket, principal, resources),
                forward_events(socket, queue, principal, resources),
            )
