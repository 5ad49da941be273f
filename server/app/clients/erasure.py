"""Removes private records on account deletion. Recommended products stay with the bookings."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clients.search_keys import refresh_search_keys
from app.models.booking import Booking
from app.models.client_profile import ClientProfile
from app.models.client_record import ClientRecord
from app.models.session_note import SessionNote


async def erase_private_notes(
    session: AsyncSession, booking_condition: ColumnElement[bool]
) -> None:
    # The new version keeps a device's unsent draft from restoring the text unasked.
    await session.exec(
        update(SessionNote)
        .where(col(SessionNote.booking_id) == Booking.id, booking_condition)
        .values(private_notes="", private_notes_version=SessionNote.private_notes_version + 1)
    )


async def erase_artist_records(session: AsyncSession, artist_id: UUID) -> None:
    """Delete the artist's labels, beauty profiles and private notes."""
    await erase_private_notes(session, col(Booking.artist_id) == artist_id)
    await session.exec(delete(ClientRecord).filter_by(artist_id=artist_id))


async def erase_client_records(session: AsyncSession, client_id: UUID) -> None:
    """Delete what every artist wrote about the client. Call it after anonymizing her name."""
    await erase_private_notes(session, col(Booking.client_id) == client_id)
    await session.exec(delete(ClientProfile).filter_by(client_id=client_id))
    await session.exec(update(ClientRecord).filter_by(client_id=client_id).values(label=""))
    await refresh_search_keys(session, client_id)
