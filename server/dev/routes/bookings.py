"""Creates bookings at any time and in any status, for the dev panel and the end-to-end tests."""

from datetime import datetime, timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.bookings.rules import OCCUPYING_STATUSES
from app.bookings.state import close_room, queue_booking_change
from app.core.errors import NotFoundError
from app.core.schemas import ApiModel
from app.dependencies import Now, Session
from app.models.account import Account
from app.models.artist import Artist
from app.models.booking import Booking, BookingStatus
from app.models.client import Client
from dev import factories

router = APIRouter()


class BookingOptions(ApiModel):
    artist_email: str
    client_email: str
    status: BookingStatus = BookingStatus.CONFIRMED
    # Takes precedence over starts_in_minutes.
    start_at: datetime | None = None
    starts_in_minutes: float = 4
    age_minutes: float = 0
    goal_note: str = "Soft glam for my sister's wedding"
    client_products: str = (
        "Skin tint, shade 11\nWarm neutrals palette\nCream blush in Fig\nBrown gel liner"
    )


class CreatedBooking(ApiModel):
    id: UUID
    start_at: datetime


async def cancel_overlapping_bookings(
    session: AsyncSession, artist: Artist, start_at: datetime, now: datetime
) -> None:
    """Satisfy the overlap constraint when the dev panel creates a second due session."""
    statement = select(Booking).where(
        Booking.artist_id == artist.id,
        col(Booking.status).in_(OCCUPYING_STATUSES),
        Booking.start_at < start_at + timedelta(minutes=artist.session_minutes),
        Booking.end_at > start_at,
    )
    for booking in await session.exec(statement):
        booking.status = BookingStatus.CANCELLED_CLIENT
        close_room(session, booking, now)
    await session.flush()


@router.post("/bookings")
async def create_booking(options: BookingOptions, session: Session, now: Now) -> CreatedBooking:
    artists = select(Artist).join(Account).where(Account.email == options.artist_email)
    clients = select(Client).join(Account).where(Account.email == options.client_email)
    artist = (await session.exec(artists)).first()
    client = (await session.exec(clients)).first()
    if artist is None or client is None:
        raise NotFoundError("account")

    start_at = options.start_at or now + timedelta(minutes=options.starts_in_minutes)
    if options.status in OCCUPYING_STATUSES:
        await cancel_overlapping_bookings(session, artist, start_at, now)
    booking = await factories.insert_booking(
        session,
        artist,
        client,
        start_at,
        options.status,
        created_at=now - timedelta(minutes=options.age_minutes),
        goal_note=options.goal_note,
        client_products=options.client_products,
    )
    queue_booking_change(session, booking)
    return CreatedBooking.model_validate(booking)
