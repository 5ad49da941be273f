import asyncio
import json
from uuid import uuid4

from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from app.calls.jobs import settle_closed_rooms
from app.events.outbox import get_room_topic
from app.models.room_connection import RoomConnection
from tests.helpers.sockets import RECEIVE_TIMEOUT_SECONDS, receive_json

START_AT = "2027-02-03T10:00Z"
OFFER = {"kind": "offer", "peerConnectionId": "link-1", "offerIndex": 0, "sdp": "v=0"}


def build_status(**fields):
    return {"isMuted": False, "isCameraOff": False, "isMediaConnected": False, **fields}


class Participant:
    def __init__(self, socket):
        self.socket = socket
        self.peer = None

    async def send_command(self, command_type, **fields):
        await self.socket.send(json.dumps({"type": command_type, **fields}))

    async def receive_event(self, event_type):
        while True:
            event = await receive_json(self.socket)
            if event["type"] == "room":
                self.peer = event["peer"]
            if event["type"] == event_type:
                return event

    async def report_status(self, **fields):
        """Returns once the server has stored the status."""
        await self.send_command("status", status=build_status(**fields))
        await self.send_command("ping")
        await self.receive_event("pong")

    async def wait_for_peer(self, **expected_fields):
        while not (self.peer and expected_fields.items() <= self.peer.items()):
            await self.receive_event("room")

    async def receive_close_code(self):
        try:
            await self.receive_event("no such event")
        except ConnectionClosed as error:
            return error.rcvd.code


class Room:
    """Drives the room of one booking through real sockets."""

    def __init__(self, socket_url, factory, booking):
        self.socket_url = socket_url
        self.factory = factory
        self.resources = factory.resources
        self.booking = booking
        self.sockets = []

    async def request_access(self, user):
        prefix = "/client" if user.id == self.booking.client_id else ""
        return await user.api.post(f"{prefix}/bookings/{self.booking.id}/room")

    async def request_token(self, user):
        return (await self.request_access(user)).json()["token"]

    async def send_join(self, token, instance_id=None, socket_url=None, **status):
        url = f"{socket_url or self.socket_url}/rooms/{self.booking.id}"
        self.sockets.append(await connect(url, proxy=None))
        participant = Participant(self.sockets[-1])
        await participant.send_command(
            "join",
            token=token,
            instanceId=instance_id or uuid4().hex,
            status=build_status(**status),
        )
        return participant

    async def join_as(self, user, **options):
        participant = await self.send_join(await self.request_token(user), **options)
        await participant.receive_event("room")
        return participant

    async def start_call(self, artist, client):
        """Join both parties with connected media."""
        return [await self.join_as(user, isMediaConnected=True) for user in (artist, client)]

    def trigger_renewal(self):
        """Stands in for the sockets' timers, which do not follow the fake clock."""
        self.resources.event_bus.deliver_payload(get_room_topic(self.booking.id), None)

    async def advance_time(self, **duration):
        """Advance the clock, and wait until each open socket has renewed its presence."""
        self.resources.clock.advance_time(**duration)
        self.trigger_renewal()
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while True:
                connections = await self.factory.list_rows(RoomConnection, closed_at=None)
                if all(item.renewed_at == self.resources.clock() for item in connections):
                    break
        # A socket that renewed before its peer has reported that peer as disconnected.
        self.trigger_renewal()

    async def run_job(self):
        """Return the booking after the outcome job has run."""
        await settle_closed_rooms(self.resources)
        return await self.factory.reload_row(self.booking)

    async def end_call(self, artist):
        """Return the booking after the artist has pressed End."""
        await artist.api.post(f"/bookings/{self.booking.id}/end-call")
        return await self.factory.reload_row(self.booking)

    async def close_sockets(self):
        for socket in self.sockets:
            await socket.close()
