"""Reads and replaces an artist's hours and booking rules."""

from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.artists.locks import lock_artist
from app.artists.service import queue_account_change
from app.availability.schemas import AvailabilitySettings
from app.models.artist import Artist
from app.models.availability import Availability


async def get_availability(session: AsyncSession, artist_id: UUID) -> AvailabilitySettings:
    """Weekly rows come first, by weekday; exception rows follow, by date."""
    artist = await session.get_one(Artist, artist_id)
    rows = await session.exec(
        select(Availability)
        .where(Availability.artist_id == artist_id)
        .order_by(
            col(Availability.exception_date).nulls_first(),
            col(Availability.weekday),
            col(Availability.start_minute),
            col(Availability.end_minute),
        )
    )
    return AvailabilitySettings.model_validate(
        {
            "rows": rows.all(),
            "buffer_minutes": artist.buffer_minutes,
            "min_notice_hours": artist.min_notice_hours,
        }
    )


async def replace_availability(
    session: AsyncSession, artist_id: UUID, settings: AvailabilitySettings
) -> None:
    """Existing bookings are unchanged, also those outside the new hours."""
    # Without the lock, two concurrent replacements would both keep their rows.
    artist = await lock_artist(session, artist_id)
    artist.buffer_minutes = settings.buffer_minutes
    artist.min_notice_hours = settings.min_notice_hours
    await session.exec(delete(Availability).where(col(Availability.artist_id) == artist_id))
    session.add_all(Availability(artist_id=artist_id, **row.model_dump()) for row in settings.rows)
    queue_account_change(session, artist_id)
