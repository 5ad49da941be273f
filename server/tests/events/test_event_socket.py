import json

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosedError

from tests.helpers.sockets import connect_event_socket, receive_json


async def test_change_reaches_other_party(socket_url, factory, artist, client):
    booking = await factory.create_booking(artist, client, status="requested")

    async with connect_event_socket(socket_url, client) as socket:
        await artist.api.post(f"/bookings/{booking.id}/accept")

        event = await receive_json(socket)
    assert event == {"type": "change", "resource": "booking", "id": str(booking.id)}


async def test_forged_token_closes_socket(socket_url):
    async with connect(f"{socket_url}/events", proxy=None) as socket:
        await socket.send(json.dumps({"type": "authenticate", "accessToken": "forged"}))

        with pytest.raises(ConnectionClosedError, match="4401"):
            await receive_json(socket)


async def test_socket_closes_when_token_expires(socket_url, artist, clock):
    async with connect_event_socket(socket_url, artist) as socket:
        clock.advance_time(minutes=15)
        await socket.send(json.dumps({"type": "ping"}))

        with pytest.raises(ConnectionClosedError, match="4401"):
            await receive_json(socket)


async def test_binary_frame_is_ignored(socket_url, artist):
    async with connect_event_socket(socket_url, artist) as socket:
        await socket.send(b"")
        await socket.send(json.dumps({"type": "ping"}))

        assert await receive_json(socket) == {"type": "pong"}
