"""The WebSocket that carries a room's signalling."""

import asyncio
from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from app.adapters.rate_limiter import RateLimit
from app.calls.access import authenticate_room_token
from app.calls.attendance import open_connection
from app.calls.protocol import CLOSE_ROOM_CLOSED, MAX_MESSAGE_LENGTH, JoinCommand
from app.calls.room_socket import RoomSocket
from app.core.errors import ConflictError, ForbiddenError, RateLimitError, UnauthorizedError
from app.core.sockets import AUTHENTICATION_TIMEOUT_SECONDS, CLOSE_UNAUTHORIZED, receive_message
from app.dependencies import AppResources
from app.events.outbox import get_room_topic
from app.resources import Resources

JOIN_LIMIT = RateLimit("room-join", 30, timedelta(minutes=1))

router = APIRouter()


async def serve_party(socket: WebSocket, booking_id: UUID, resources: Resources) -> None:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        command = await receive_message(socket, JoinCommand, MAX_MESSAGE_LENGTH)
    party = authenticate_room_token(
        command.token, booking_id, resources.settings, resources.clock()
    )
    await resources.rate_limiter.count_request(JOIN_LIMIT, (booking_id, party.value))
    # Subscribing first ensures that no signal sent in reaction to the join is missed.
    with resources.event_bus.subscribe(get_room_topic(booking_id)) as queue:
        async with resources.open_transaction() as session:
            connections = await open_connection(
                session, booking_id, party, command, resources.clock()
            )
        await RoomSocket(socket, resources, queue, connections[-1]).serve(connections)


@router.websocket("/rooms/{booking_id}")
async def connect_room(socket: WebSocket, booking_id: UUID, resources: AppResources) -> None:
    await socket.accept()
    try:
        await serve_party(socket, booking_id, resources)
        await socket.close()
    except WebSocketDisconnect:
        return
    except UnauthorizedError:
        raise WebSocketException(CLOSE_UNAUTHORIZED) from None
    except (ConflictError, ForbiddenError):
        raise WebSocketException(CLOSE_ROOM_CLOSED) from None
    except (TimeoutError, RateLimitError, OperationalError, PoolTimeoutError):
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from None
