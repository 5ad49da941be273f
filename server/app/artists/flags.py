from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from app.events.outbox import DIRECTORS_TOPIC, queue_change
from app.events.schemas import ChangedResource
from app.models.artist_flag import ArtistFlag, FlagKind
from app.models.booking import Booking


def flag_artist(session: AsyncSession, booking: Booking, kind: FlagKind, now: datetime) -> None:
    """Record an incident of `booking` for a director to review."""
    session.add(
        ArtistFlag(artist_id=booking.artist_id, booking_id=booking.id, kind=kind, created_at=now)
    )
    queue_change(session, DIRECTORS_TOPIC, ChangedResource.ACCOUNT, booking.artist_id)
