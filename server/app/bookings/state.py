"""Loads, locks and changes one booking. Every status change goes through this module."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from app.artists.locks import lock_artist
from app.bookings.rules import OCCUPYING_STATUSES, can_transition
from app.clients.records import refresh_client_record
from app.core.errors import NotFoundError
from app.events.outbox import get_room_topic, get_user_topic, queue_change
from app.events.schemas import ChangedResource
from app.models.booking import Booking, BookingStatus


async def get_own_booking(session: AsyncSession, booking_id: UUID, user_id: UUID) -> Booking:
    """Raise NotFoundError unless `user_id` is one of the two parties."""
    booking = await session.get(Booking, booking_id)
    if booking is None or user_id not in (booking.artist_id, booking.client_id):
        raise NotFoundError("session")
    return booking


async def lock_booking(session: AsyncSession, booking: Booking) -> None:
    """Lock the artist row and then the booking row, and reload `booking`."""
    await lock_artist(session, booking.artist_id)
    await session.refresh(booking, with_for_update={"key_share": True})


async def lock_own_booking(session: AsyncSession, booking_id: UUID, user_id: UUID) -> Booking:
    booking = await get_own_booking(session, booking_id, user_id)
    await lock_booking(session, booking)
    return booking


def queue_booking_change(session: AsyncSession, booking: Booking) -> None:
    topics = (
        get_user_topic(booking.artist_id),
        get_user_topic(booking.client_id),
        get_room_topic(booking.id),
    )
    for topic in topics:
        queue_change(session, topic, ChangedResource.BOOKING, booking.id)


def close_room(session: AsyncSession, booking: Booking, now: datetime) -> None:
    booking.room_closes_at = min(booking.room_closes_at, now)
    queue_booking_change(session, booking)


async def change_booking_status(
    session: AsyncSession, booking: Booking, status: BookingStatus, now: datetime
) -> None:
    """The caller holds the lock of lock_booking."""
    if not can_transition(booking.status, status):
        raise ValueError(f"Booking {booking.id} has no transition {booking.status} -> {status}")
    booking.status = status
    if status is BookingStatus.CONFIRMED:
        booking.confirmed_at = now
        booking.room_name = uuid4().hex
    if status in (BookingStatus.CONFIRMED, BookingStatus.COMPLETED):
        await refresh_client_record(session, booking.artist_id, booking.client_id)
    if status in OCCUPYING_STATUSES:
        queue_booking_change(session, booking)
    else:
        close_room(session, booking, now)
