"""Turns the attendance of a room into the booking's final status."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.artists.flags import flag_artist
from app.bookings.state import change_booking_status, lock_booking, lock_own_booking
from app.calls import rules
from app.calls.attendance import list_connections
from app.models.artist_flag import FlagKind
from app.models.booking import Booking, BookingStatus, NoShowParty
from app.models.room_connection import MediaInterval, RoomConnection

UNSETTLED_STATUSES = (BookingStatus.CONFIRMED, BookingStatus.IN_PROGRESS)


async def has_completed_duration(session: AsyncSession, booking: Booking, now: datetime) -> bool:
    statement = (
        select(MediaInterval).join(RoomConnection).where(RoomConnection.booking_id == booking.id)
    )
    media_intervals = (await session.exec(statement)).all()
    connections = await list_connections(session, booking.id)
    until = min(now, booking.room_closes_at)
    duration = rules.compute_connected_duration(connections, media_intervals, until)
    return duration >= rules.MIN_COMPLETED_DURATION


async def end_call(session: AsyncSession, booking_id: UUID, artist_id: UUID, now: datetime) -> None:
    """Complete a call that was long enough. The room stays open either way."""
    booking = await lock_own_booking(session, booking_id, artist_id)
    is_in_progress = booking.status is BookingStatus.IN_PROGRESS
    if is_in_progress and await has_completed_duration(session, booking, now):
        await change_booking_status(session, booking, BookingStatus.COMPLETED, now)


async def settle_booking(session: AsyncSession, booking: Booking, now: datetime) -> None:
    """Store the outcome when the room has closed. Does nothing for a settled booking."""
    await lock_booking(session, booking)
    connections = await list_connections(session, booking.id)
    is_closed = rules.is_room_closed(booking, connections, now)
    if booking.status not in UNSETTLED_STATUSES or not is_closed:
        return

    booking.no_show_party = rules.get_no_show_party(booking, connections)
    if booking.no_show_party:
        status = BookingStatus.NO_SHOW
    elif await has_completed_duration(session, booking, now):
        status = BookingStatus.COMPLETED
    else:
        status = BookingStatus.INCOMPLETE
    await change_booking_status(session, booking, status, now)

    if booking.no_show_party in (NoShowParty.ARTIST, NoShowParty.BOTH):
        flag_artist(session, booking, FlagKind.NO_SHOW, now)
