"""The booking state machine and its time limits."""

from datetime import datetime, timedelta
from uuid import UUID

from app.models.artist import Artist
from app.models.booking import Booking, BookingStatus, Party

REQUEST_LIFETIME = timedelta(hours=24)
ROOM_OPENS_BEFORE_START = timedelta(minutes=5)
ROOM_CLOSES_AFTER_END = timedelta(minutes=10)
NO_SHOW_AFTER_START = timedelta(minutes=15)
LATE_CANCELLATION_PERIOD = timedelta(hours=12)
MAX_SESSION_DURATION = timedelta(minutes=60)
# The room of a booking that started earlier than this is closed.
MAX_ROOM_TIME_AFTER_START = MAX_SESSION_DURATION + ROOM_CLOSES_AFTER_END
MAX_PENDING_REQUEST_COUNT = 3

TRANSITIONS: dict[BookingStatus, set[BookingStatus]] = {
    BookingStatus.REQUESTED: {
        BookingStatus.CONFIRMED,
        BookingStatus.DECLINED,
        BookingStatus.EXPIRED,
        BookingStatus.CANCELLED_CLIENT,
    },
    BookingStatus.CONFIRMED: {
        BookingStatus.IN_PROGRESS,
        BookingStatus.CANCELLED_ARTIST,
        BookingStatus.CANCELLED_CLIENT,
        BookingStatus.NO_SHOW,
        BookingStatus.INCOMPLETE,
    },
    BookingStatus.IN_PROGRESS: {
        BookingStatus.CANCELLED_ARTIST,
        BookingStatus.CANCELLED_CLIENT,
        BookingStatus.NO_SHOW,
        BookingStatus.COMPLETED,
        BookingStatus.INCOMPLETE,
    },
}

# A booking in one of these statuses occupies its time and has a room.
OCCUPYING_STATUSES = (BookingStatus.CONFIRMED, BookingStatus.IN_PROGRESS, BookingStatus.COMPLETED)
CANCELLED_STATUSES = {
    Party.ARTIST: BookingStatus.CANCELLED_ARTIST,
    Party.CLIENT: BookingStatus.CANCELLED_CLIENT,
}


def can_transition(current_status: BookingStatus, next_status: BookingStatus) -> bool:
    return next_status in TRANSITIONS.get(current_status, ())


def get_effective_status(booking: Booking, now: datetime) -> BookingStatus:
    """A request is expired from `expires_at`, whether or not the worker has stored that yet."""
    is_expired = booking.status is BookingStatus.REQUESTED and booking.expires_at <= now
    return BookingStatus.EXPIRED if is_expired else booking.status


def is_late_cancellation(booking: Booking, now: datetime) -> bool:
    return booking.start_at - now < LATE_CANCELLATION_PERIOD


def get_party(booking: Booking, user_id: UUID) -> Party:
    return Party.ARTIST if user_id == booking.artist_id else Party.CLIENT


def get_other_party(party: Party) -> Party:
    return Party.CLIENT if party is Party.ARTIST else Party.ARTIST


def get_user_id(booking: Booking, party: Party) -> UUID:
    return booking.artist_id if party is Party.ARTIST else booking.client_id


def build_requested_booking(
    artist: Artist, client_id: UUID, start_at: datetime, now: datetime
) -> Booking:
    """Copy the artist's price, currency and duration, so that later edits do not change them."""
    end_at = start_at + timedelta(minutes=artist.session_minutes)
    return Booking(
        artist_id=artist.id,
        client_id=client_id,
        status=BookingStatus.REQUESTED,
        start_at=start_at,
        end_at=end_at,
        duration_min=artist.session_minutes,
        price_cents=artist.price_cents,
        currency=artist.currency,
        room_closes_at=end_at + ROOM_CLOSES_AFTER_END,
        created_at=now,
        expires_at=min(now + REQUEST_LIFETIME, start_at),
    )
