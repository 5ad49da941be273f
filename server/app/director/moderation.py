"""Suspends and reinstates approved artists, and dismisses their flags."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.bookings.cancellation import end_open_bookings
from app.core.errors import ConflictError, NotFoundError
from app.director.artist_status import change_artist_status, lock_reviewable_artist
from app.director.audit import record_action
from app.models.artist import ArtistStatus
from app.models.artist_flag import ArtistFlag
from app.models.booking import Party
from app.models.director_action import DirectorActionKind

# The cancelReason that clients receive in place of the director's reason.
SUSPENSION_CANCEL_REASON = "suspended"


async def suspend_artist(
    session: AsyncSession, artist_id: UUID, director_id: UUID, reason: str, now: datetime
) -> None:
    artist = await lock_reviewable_artist(session, artist_id)
    if artist.status is ArtistStatus.SUSPENDED:
        raise ConflictError("already_suspended", "This pro is already suspended.")
    if artist.status is not ArtistStatus.APPROVED:
        raise ConflictError("not_approved", "Only an approved pro can be suspended.")
    change_artist_status(session, artist, DirectorActionKind.SUSPENDED, director_id, reason, now)
    await end_open_bookings(
        session, party=Party.ARTIST, artist_id=artist.id, reason=SUSPENSION_CANCEL_REASON, now=now
    )


async def reinstate_artist(
    session: AsyncSession, artist_id: UUID, director_id: UUID, now: datetime
) -> None:
    artist = await lock_reviewable_artist(session, artist_id)
    if artist.status is not ArtistStatus.SUSPENDED:
        raise ConflictError("not_suspended", "This artist isn't suspended.")
    change_artist_status(session, artist, DirectorActionKind.REINSTATED, director_id, None, now)


async def dismiss_flag(
    session: AsyncSession, artist_id: UUID, flag_id: UUID, director_id: UUID, now: datetime
) -> None:
    """A flag that is already dismissed is left unchanged."""
    await lock_reviewable_artist(session, artist_id)
    flag = await session.get(ArtistFlag, flag_id)
    if flag is None or flag.artist_id != artist_id:
        raise NotFoundError("flag")
    if flag.dismissed_at is None:
        flag.dismissed_at = now
        record_action(
            session,
            DirectorActionKind.FLAG_DISMISSED,
            director_id=director_id,
            artist_id=artist_id,
            now=now,
        )
