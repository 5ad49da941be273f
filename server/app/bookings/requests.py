"""A booking request: its creation by the client and the artist's answer."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.artists.locks import lock_artist
from app.artists.rules import ensure_approved, is_listed
from app.availability.rules import SLOT_STEP, Interval
from app.availability.slots import list_slots
from app.bookings import rules
from app.bookings.notices import notify_party
from app.bookings.schemas import BookingRequest
from app.bookings.state import change_booking_status, lock_own_booking, queue_booking_change
from app.clients.records import is_client_blocked
from app.core.errors import ConflictError, NotFoundError
from app.core.idempotency import find_by_idempotency_key
from app.models.artist import Artist
from app.models.booking import Booking, BookingStatus, Party
from app.models.client import Client
from app.models.notification import NotificationKind

UNANSWERABLE_ERRORS = {
    BookingStatus.EXPIRED: ("request_expired", "This request has expired."),
    BookingStatus.CANCELLED_CLIENT: ("request_withdrawn", "The client cancelled this request."),
}


async def request_booking(
    session: AsyncSession,
    client_id: UUID,
    request: BookingRequest,
    idempotency_key: str | None,
    now: datetime,
) -> Booking:
    artist = await lock_artist(session, request.artist_id)
    # Serializes one client's requests to different artists, which share the idempotency keys.
    await session.get(Client, client_id, with_for_update={"key_share": True})
    existing_booking = await find_by_idempotency_key(
        session, Booking, idempotency_key, client_id=client_id
    )
    if existing_booking:
        return existing_booking
    if not is_listed(artist):
        raise NotFoundError("artist")
    await ensure_slot_is_offered(session, artist, client_id, request.start_at, now)
    await ensure_request_is_allowed(session, artist, client_id, request.start_at, now)

    booking = rules.build_requested_booking(artist, client_id, request.start_at, now)
    booking.goal_note = request.goal_note
    booking.client_products = request.client_products
    booking.idempotency_key = idempotency_key
    session.add(booking)
    queue_booking_change(session, booking)
    await notify_party(session, booking, Party.ARTIST, NotificationKind.BOOKING_REQUESTED, now)
    return booking


async def ensure_slot_is_offered(
    session: AsyncSession, artist: Artist, client_id: UUID, start_at: datetime, now: datetime
) -> None:
    slots = await list_slots(session, artist, Interval(start_at, start_at + SLOT_STEP), now)
    # A blocked client gets the same answer, so the block is not revealed.
    if start_at not in slots or await is_client_blocked(session, artist.id, client_id):
        raise ConflictError("slot_unavailable", "That time isn't available. Choose another.")


async def ensure_request_is_allowed(
    session: AsyncSession, artist: Artist, client_id: UUID, start_at: datetime, now: datetime
) -> None:
    statement = select(Booking.start_at).where(
        Booking.artist_id == artist.id,
        Booking.client_id == client_id,
        Booking.status == BookingStatus.REQUESTED,
        Booking.expires_at > now,
    )
    pending_start_times = (await session.exec(statement)).all()
    if start_at in pending_start_times:
        raise ConflictError("already_requested", "You've already requested this time.")
    if len(pending_start_times) >= rules.MAX_PENDING_REQUEST_COUNT:
        raise ConflictError(
            "too_many_requests", "You already have 3 requests waiting for this artist."
        )


def ensure_answerable(booking: Booking, now: datetime) -> None:
    status = rules.get_effective_status(booking, now)
    if status is not BookingStatus.REQUESTED:
        default_error = ("request_answered", "You've already answered this request.")
        raise ConflictError(*UNANSWERABLE_ERRORS.get(status, default_error))


async def has_overlap(session: AsyncSession, booking: Booking) -> bool:
    statement = select(func.count()).where(
        Booking.artist_id == booking.artist_id,
        col(Booking.status).in_(rules.OCCUPYING_STATUSES),
        Booking.start_at > booking.start_at - rules.MAX_SESSION_DURATION,
        Booking.start_at < booking.end_at,
        Booking.end_at > booking.start_at,
    )
    return (await session.exec(statement)).one() > 0


async def accept_booking(
    session: AsyncSession, booking_id: UUID, artist_id: UUID, now: datetime
) -> None:
    # The status is read again under the lock, because a suspension may have just committed.
    ensure_approved((await lock_artist(session, artist_id)).status)
    booking = await lock_own_booking(session, booking_id, artist_id)
    if booking.status in rules.OCCUPYING_STATUSES:
        return
    ensure_answerable(booking, now)
    if await has_overlap(session, booking):
        raise ConflictError("already_booked", "This time is already booked.")
    await change_booking_status(session, booking, BookingStatus.CONFIRMED, now)
    await notify_party(session, booking, Party.CLIENT, NotificationKind.BOOKING_CONFIRMED, now)


async def decline_booking(
    session: AsyncSession, booking: Booking, reason: str | None, now: datetime
) -> None:
    """The caller holds the lock of lock_booking."""
    if booking.status is BookingStatus.DECLINED:
        return
    ensure_answerable(booking, now)
    booking.cancel_reason = reason or None
    await change_booking_status(session, booking, BookingStatus.DECLINED, now)
    await notify_party(session, booking, Party.CLIENT, NotificationKind.BOOKING_DECLINED, now)
