"""Records who is in a room, and for how long their media is connected."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.artists.rules import ensure_approved
from app.bookings.notices import notify_party
from app.bookings.state import change_booking_status, lock_booking
from app.calls import rules
from app.calls.protocol import JoinCommand, ParticipantStatus
from app.calls.schemas import IncomingCall
from app.events.outbox import get_room_topic, get_user_topic, queue_change
from app.events.schemas import ChangedResource
from app.models.artist import Artist
from app.models.booking import Booking, BookingStatus, Party
from app.models.notification import NotificationKind
from app.models.room_connection import MediaInterval, RoomConnection

IS_OPEN = col(RoomConnection.closed_at).is_(None)


async def list_connections(session: AsyncSession, booking_id: UUID) -> Sequence[RoomConnection]:
    statement = select(RoomConnection).where(RoomConnection.booking_id == booking_id)
    return (await session.exec(statement.order_by(col(RoomConnection.sequence_number)))).all()


def queue_room_change(session: AsyncSession, booking_id: UUID) -> None:
    queue_change(session, get_room_topic(booking_id), ChangedResource.BOOKING, booking_id)


def queue_presence_change(session: AsyncSession, booking: Booking) -> None:
    """The client's app also learns of it outside the room, to start or stop ringing."""
    queue_room_change(session, booking.id)
    queue_change(session, get_user_topic(booking.client_id), ChangedResource.BOOKING, booking.id)


async def update_open_connection(
    session: AsyncSession, connection_id: UUID, **values: object
) -> bool:
    """Return False when the connection has been closed or replaced."""
    statement = update(RoomConnection).where(col(RoomConnection.id) == connection_id, IS_OPEN)
    return (await session.exec(statement.values(values))).rowcount > 0


async def open_connection(
    session: AsyncSession, booking_id: UUID, party: Party, command: JoinCommand, now: datetime
) -> Sequence[RoomConnection]:
    """Replace the party's previous connection. Return all connections, with the new one last."""
    booking = await session.get_one(Booking, booking_id)
    await lock_booking(session, booking)
    connections = await list_connections(session, booking_id)
    rules.ensure_room_open(booking, connections, now)
    ensure_approved((await session.get_one(Artist, booking.artist_id)).status)

    previous = rules.find_latest_connection(connections, party)
    if previous:
        closed_at = rules.get_presence_end(previous, now)
        await update_open_connection(session, previous.id, closed_at=closed_at)
    connection = RoomConnection(
        booking_id=booking_id,
        party=party,
        sequence_number=len(connections),
        instance_id=command.instance_id,
        is_muted=command.status.is_muted,
        is_camera_off=command.status.is_camera_off,
        joined_at=now,
        renewed_at=now,
    )
    session.add(connection)
    if command.status.is_media_connected:
        await session.flush()
        session.add(MediaInterval(connection_id=connection.id, started_at=now))

    if booking.status is BookingStatus.CONFIRMED:
        await change_booking_status(session, booking, BookingStatus.IN_PROGRESS, now)
    else:
        queue_presence_change(session, booking)
    is_reconnection = previous is not None and previous.instance_id == command.instance_id
    if party is Party.ARTIST and not is_reconnection:
        await notify_party(session, booking, Party.CLIENT, NotificationKind.CALL_STARTED, now)
    return [*connections, connection]


async def record_status(
    session: AsyncSession, connection: RoomConnection, status: ParticipantStatus, now: datetime
) -> None:
    is_open = await update_open_connection(
        session,
        connection.id,
        is_muted=status.is_muted,
        is_camera_off=status.is_camera_off,
        renewed_at=now,
    )
    if not is_open:
        return
    statement = select(MediaInterval).where(
        MediaInterval.connection_id == connection.id, col(MediaInterval.ended_at).is_(None)
    )
    open_interval = (await session.exec(statement)).first()
    if status.is_media_connected and not open_interval:
        session.add(MediaInterval(connection_id=connection.id, started_at=now))
    elif open_interval and not status.is_media_connected:
        open_interval.ended_at = now
    queue_room_change(session, connection.booking_id)


async def close_connection(
    session: AsyncSession, connection: RoomConnection, now: datetime, *, has_left: bool
) -> None:
    if await update_open_connection(session, connection.id, closed_at=now, has_left=has_left):
        queue_presence_change(session, await session.get_one(Booking, connection.booking_id))


async def list_incoming_calls(
    session: AsyncSession, client_id: UUID, now: datetime
) -> list[IncomingCall]:
    statement = (
        select(Booking.id, Artist.display_name)
        .join(Artist, col(Artist.id) == Booking.artist_id)
        .join(RoomConnection, col(RoomConnection.booking_id) == Booking.id)
        .where(
            Booking.client_id == client_id,
            Booking.room_closes_at > now,
            RoomConnection.party == Party.ARTIST,
            RoomConnection.renewed_at > now - rules.PRESENCE_TIMEOUT,
            IS_OPEN,
        )
    )
    return [
        IncomingCall(booking_id=booking_id, artist_display_name=display_name)
        for booking_id, display_name in await session.exec(statement)
    ]
