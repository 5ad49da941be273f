import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 10


async def receive_json(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))


@asynccontextmanager
async def connect_event_socket(socket_url, user):
    """Yield an authenticated `/events` socket whose `ready` event has been read."""
    async with connect(f"{socket_url}/events", proxy=None) as socket:
        command = {"type": "authenticate", "accessToken": user.create_access_token()}
        await socket.send(json.dumps(command))
        assert await receive_json(socket) == {"type": "ready"}
        yield socket
