"""Maintains the ClientRecord of an artist and client pair."""

from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import fetch_rows
from app.models.booking import Booking, BookingStatus
from app.models.client_record import ClientRecord


async def is_client_blocked(session: AsyncSession, artist_id: UUID, client_id: UUID) -> bool:
    record = await session.get(ClientRecord, (artist_id, client_id))
    return record is not None and record.is_blocked


async def refresh_client_record(session: AsyncSession, artist_id: UUID, client_id: UUID) -> None:
    """Recompute the derived columns from the pair's bookings. The caller holds the artist lock."""
    is_completed = col(Booking.status) == BookingStatus.COMPLETED
    [totals] = await fetch_rows(
        session,
        select(
            func.min(Booking.confirmed_at).label("first_accepted_at"),
            func.count().filter(is_completed).label("session_count"),
            func.max(Booking.start_at).filter(is_completed).label("last_session_at"),
        ).where(col(Booking.artist_id) == artist_id, col(Booking.client_id) == client_id),
    )
    record = await session.get(ClientRecord, (artist_id, client_id))
    record = record or ClientRecord(artist_id=artist_id, client_id=client_id)
    session.add(record.sqlmodel_update(totals))
