from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.bookings import cancellation, queries, requests
from app.bookings.schemas import (
    ArtistBooking,
    ArtistBookingPage,
    BookingQuery,
    DayCountList,
    OptionalReason,
    RequiredReason,
)
from app.bookings.state import lock_own_booking
from app.core.errors import InvalidInputError
from app.core.schemas import Instant
from app.dependencies import AnyArtist, ApprovedArtist, Now, Session

MAX_DAY_COUNT_RANGE = timedelta(days=120)

router = APIRouter(tags=["bookings"])


@router.get("/bookings")
async def list_bookings(
    query: Annotated[BookingQuery, Query()], artist: AnyArtist, session: Session, now: Now
) -> ArtistBookingPage:
    return await queries.list_artist_bookings(session, artist.id, query, now)


@router.get("/bookings/day-counts")
async def list_booking_day_counts(
    range_start: Annotated[Instant, Query(alias="from")],
    range_end: Annotated[Instant, Query(alias="to")],
    artist: AnyArtist,
    session: Session,
) -> DayCountList:
    """Count the confirmed, running and completed bookings on each date in the artist's zone."""
    if not range_start < range_end <= range_start + MAX_DAY_COUNT_RANGE:
        raise InvalidInputError("to", "Choose a range of at most 120 days.")
    counts = await queries.count_bookings_by_day(
        session, artist.id, artist.time_zone, range_start, range_end
    )
    return DayCountList(items=counts)


@router.get("/bookings/{booking_id}")
async def get_booking(
    booking_id: UUID, artist: AnyArtist, session: Session, now: Now
) -> ArtistBooking:
    return await queries.get_artist_booking(session, booking_id, artist.id, now)


@router.post("/bookings/{booking_id}/accept")
async def accept_booking(
    booking_id: UUID, artist: ApprovedArtist, session: Session, now: Now
) -> ArtistBooking:
    await requests.accept_booking(session, booking_id, artist.id, now)
    return await queries.get_artist_booking(session, booking_id, artist.id, now)


@router.post("/bookings/{booking_id}/decline")
async def decline_booking(
    booking_id: UUID,
    artist: ApprovedArtist,
    session: Session,
    now: Now,
    body: OptionalReason | None = None,
) -> ArtistBooking:
    booking = await lock_own_booking(session, booking_id, artist.id)
    await requests.decline_booking(session, booking, body.reason if body else None, now)
    return await queries.get_artist_booking(session, booking_id, artist.id, now)


@router.post("/bookings/{booking_id}/cancel")
async def cancel_booking(
    booking_id: UUID, body: RequiredReason, artist: ApprovedArtist, session: Session, now: Now
) -> ArtistBooking:
    await cancellation.cancel_booking(session, booking_id, artist.id, body.reason, now)
    return await queries.get_artist_booking(session, booking_id, artist.id, now)
