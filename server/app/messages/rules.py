from datetime import datetime, timedelta

from app.models.booking import BookingStatus

WRITABLE_AFTER_SESSION = timedelta(days=7)
TIMESTAMP_RESOLUTION = timedelta(microseconds=1)

READ_ONLY_STATUSES = (
    BookingStatus.DECLINED,
    BookingStatus.EXPIRED,
    BookingStatus.CANCELLED_ARTIST,
    BookingStatus.CANCELLED_CLIENT,
)


def get_writable_until(
    status: BookingStatus, expires_at: datetime, end_at: datetime, now: datetime
) -> datetime | None:
    """Return when a booking's chat becomes read-only, or None when it already is."""
    if status in READ_ONLY_STATUSES:
        return None
    is_request = status is BookingStatus.REQUESTED
    deadline = expires_at if is_request else end_at + WRITABLE_AFTER_SESSION
    return deadline if now < deadline else None


def get_next_sent_at(last_sent_at: datetime | None, now: datetime) -> datetime:
    """`now` can precede `last_sent_at` after a wait for the lock, or when hosts' clocks differ."""
    return now if last_sent_at is None else max(now, last_sent_at + TIMESTAMP_RESOLUTION)
