"""Serves the socket of one admitted party."""

import asyncio
from datetime import timedelta

from fastapi import WebSocket, WebSocketException, status
from pydantic import BaseModel, TypeAdapter

from app.adapters.event_bus import PayloadQueue
from app.bookings.rules import get_other_party
from app.calls import attendance, protocol, rules
from app.calls.outcomes import settle_booking
from app.core.sockets import receive_message, run_until_first_completes, send_message
from app.events.outbox import get_room_topic
from app.events.schemas import ChangeEvent, PingCommand, PongEvent
from app.models.booking import Booking, Party
from app.models.room_connection import RoomConnection
from app.resources import Resources

MAX_COMMAND_COUNT = 300
COMMAND_WINDOW = timedelta(seconds=10)


class RoutedSignal(BaseModel):
    recipient: Party
    message: protocol.SignalMessage


ROOM_PAYLOAD: TypeAdapter[RoutedSignal | ChangeEvent] = TypeAdapter(RoutedSignal | ChangeEvent)


class RoomSocket:
    def __init__(
        self,
        socket: WebSocket,
        resources: Resources,
        queue: PayloadQueue,
        connection: RoomConnection,
    ) -> None:
        self.socket = socket
        self.resources = resources
        self.queue = queue
        self.connection = connection
        self.other_party = get_other_party(connection.party)
        self.has_left = False
        self.sent_event: protocol.RoomEvent | None = None
        self.renewal_timer: asyncio.TimerHandle | None = None

    async def serve(self, connections: rules.Connections) -> None:
        try:
            await self.send_room_event(connections)
            # The join queued a room change, but Redis may drop it.
            self.schedule_renewal(rules.RENEWAL_INTERVAL)
            await run_until_first_completes(self.handle_commands(), self.handle_room_payloads())
        finally:
            if self.renewal_timer:
                self.renewal_timer.cancel()
            async with self.resources.open_transaction() as session:
                await attendance.close_connection(
                    session, self.connection, self.resources.clock(), has_left=self.has_left
                )

    async def handle_commands(self) -> None:
        window_start, command_count = self.resources.clock(), 0
        while not self.has_left:
            command = await receive_message(
                self.socket, protocol.RoomSocketCommand, protocol.MAX_MESSAGE_LENGTH
            )
            if self.resources.clock() >= window_start + COMMAND_WINDOW:
                window_start, command_count = self.resources.clock(), 0
            command_count += 1
            if command_count > MAX_COMMAND_COUNT:
                raise WebSocketException(status.WS_1008_POLICY_VIOLATION)
            await self.handle_command(command.root)

    async def handle_command(self, command: protocol.AnyRoomCommand) -> None:
        match command:
            case PingCommand():
                await send_message(self.socket, PongEvent())
            case protocol.SignalMessage():
                routed_signal = RoutedSignal(recipient=self.other_party, message=command)
                topic = get_room_topic(self.connection.booking_id)
                await self.resources.event_bus.publish([(topic, routed_signal.model_dump_json())])
            case protocol.StatusCommand():
                async with self.resources.open_transaction() as session:
                    await attendance.record_status(
                        session, self.connection, command.status, self.resources.clock()
                    )
            case protocol.LeaveCommand():
                self.has_left = True
            case protocol.JoinCommand():
                raise WebSocketException(status.WS_1008_POLICY_VIOLATION)

    async def handle_room_payloads(self) -> None:
        """One queue keeps a peer's signals behind the room event that announces its join."""
        while True:
            text = await self.queue.get()
            payload = ROOM_PAYLOAD.validate_json(text) if text else None
            if not isinstance(payload, RoutedSignal):
                await self.renew_connection()
            elif payload.recipient is self.connection.party:
                await send_message(self.socket, payload.message)

    def schedule_renewal(self, delay: timedelta) -> None:
        """Renew from the server: a phone's timers stop while the app is in the background."""
        if self.renewal_timer:
            self.renewal_timer.cancel()
        self.renewal_timer = asyncio.get_running_loop().call_later(
            delay.total_seconds(), self.request_renewal
        )

    def request_renewal(self) -> None:
        self.resources.event_bus.deliver_payload(get_room_topic(self.connection.booking_id), None)

    async def renew_connection(self) -> None:
        """Extend the presence and reload the room. Raises when the socket must close."""
        now, booking_id = self.resources.clock(), self.connection.booking_id
        async with self.resources.open_transaction() as session:
            await attendance.update_open_connection(session, self.connection.id, renewed_at=now)
            booking = await session.get_one(Booking, booking_id)
            connections = await attendance.list_connections(session, booking_id)

        if rules.is_room_closed(booking, connections, now):
            async with self.resources.open_transaction() as session:
                await settle_booking(session, await session.get_one(Booking, booking_id), now)
            raise WebSocketException(protocol.CLOSE_ROOM_CLOSED)
        latest = rules.find_latest_connection(connections, self.connection.party)
        if latest and latest.id != self.connection.id:
            # An app's own delayed attempt can overtake its current socket. It then reconnects.
            is_same_app = latest.instance_id == self.connection.instance_id
            raise WebSocketException(
                status.WS_1013_TRY_AGAIN_LATER if is_same_app else protocol.CLOSE_REPLACED
            )
        await self.send_room_event(connections)
        remaining_time = rules.get_closing_time(booking, connections) - now
        self.schedule_renewal(min(rules.RENEWAL_INTERVAL, remaining_time))

    async def send_room_event(self, connections: rules.Connections) -> None:
        peer = rules.find_latest_connection(connections, self.other_party)
        event = protocol.RoomEvent(peer=self.describe_peer(peer) if peer else None)
        if event != self.sent_event:
            self.sent_event = event
            await send_message(self.socket, event)

    def describe_peer(self, peer: RoomConnection) -> protocol.RoomPeer:
        if rules.is_present(peer, self.resources.clock()):
            presence = protocol.PeerPresence.PRESENT
        elif peer.has_left:
            presence = protocol.PeerPresence.LEFT
        else:
            presence = protocol.PeerPresence.DISCONNECTED
        return protocol.RoomPeer(
            presence=presence,
            connection_id=peer.id,
            instance_id=peer.instance_id,
            is_muted=peer.is_muted,
            is_camera_off=peer.is_camera_off,
        )
