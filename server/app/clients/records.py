"""Maintains the ClientRecord of an artist and client pair."""

from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clients.search_keys import refresh_search_keys
from app.core.database import fetch_rows
from app.core.errors import NotFoundError
from app.events.outbox import get_user_topic, queue_change
from app.events.schemas import ChangedResource
from app.models.booking import Booking, BookingStatus
from app.models.client_record import ClientRecord


async def is_client_blocked(session: AsyncSession, artist_id: UUID, client_id: UUID) -> bool:
    record = await session.get(ClientRecord, (artist_id, client_id))
    return record is not None and record.is_blocked


async def get_accepted_record(
    session: AsyncSession, artist_id: UUID, client_id: UUID
) -> ClientRecord:
    """Raise NotFoundError unless the artist has accepted a booking of the client."""
    record = await session.get(ClientRecord, (artist_id, client_id))
    if record is None or record.first_accepted_at is None:
        raise NotFoundError("client")
    return record


def queue_record_change(session: AsyncSession, record: ClientRecord) -> None:
    topic = get_user_topic(record.artist_id)
    queue_change(session, topic, ChangedResource.CLIENT, record.client_id)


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
    if record is None:
        session.add(ClientRecord(artist_id=artist_id, client_id=client_id, **totals))
        await refresh_search_keys(session, client_id, artist_id)
    else:
        record.sqlmodel_update(totals)
