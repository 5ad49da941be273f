"""Blocks and unblocks anyone who has sent the artist a request."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.artists.locks import lock_artist
from app.bookings.cancellation import end_open_bookings
from app.clients.records import queue_record_change, refresh_client_record
from app.core.errors import NotFoundError
from app.models.booking import Booking, Party
from app.models.client_record import ClientRecord


async def set_blocked(
    session: AsyncSession, artist_id: UUID, client_id: UUID, *, is_blocked: bool
) -> None:
    await lock_artist(session, artist_id)
    statement = select(Booking.id).filter_by(artist_id=artist_id, client_id=client_id).limit(1)
    if (await session.exec(statement)).first() is None:
        raise NotFoundError("client")
    # A client who has only sent requests has no record yet.
    await refresh_client_record(session, artist_id, client_id)
    record = await session.get_one(ClientRecord, (artist_id, client_id))
    record.is_blocked = is_blocked
    queue_record_change(session, record)


async def block_client(
    session: AsyncSession, artist_id: UUID, client_id: UUID, now: datetime
) -> None:
    await set_blocked(session, artist_id, client_id, is_blocked=True)
    await end_open_bookings(
        session, party=Party.ARTIST, artist_id=artist_id, client_id=client_id, reason=None, now=now
    )
