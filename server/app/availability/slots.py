"""Loads what the slot rules need."""

from datetime import datetime, timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.availability.rules import Interval, compute_slots
from app.bookings.rules import OCCUPYING_STATUSES
from app.models.artist import Artist
from app.models.availability import Availability
from app.models.booking import Booking

# Exceeds the longest session plus the longest buffer.
BOOKING_SEARCH_MARGIN = timedelta(hours=2)


async def list_slots(
    session: AsyncSession, artist: Artist, requested_range: Interval, now: datetime
) -> list[datetime]:
    if not artist.is_accepting_bookings:
        return []
    rows = await session.exec(select(Availability).where(Availability.artist_id == artist.id))
    bookings = await session.exec(
        select(Booking.start_at, Booking.end_at).where(
            Booking.artist_id == artist.id,
            col(Booking.status).in_(OCCUPYING_STATUSES),
            Booking.start_at > requested_range.start - BOOKING_SEARCH_MARGIN,
            Booking.start_at < requested_range.end + BOOKING_SEARCH_MARGIN,
        )
    )
    booked_intervals = [Interval(*booking) for booking in bookings]
    return compute_slots(artist, rows.all(), booked_intervals, requested_range, now)
