"""SQL expressions over a booking's status and times, which use the parameter `now`."""

from datetime import timedelta

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Interval,
    String,
    and_,
    bindparam,
    case,
    literal_column,
    or_,
)
from sqlmodel import col

from app.models.booking import Booking, BookingStatus

NOW = bindparam("now", type_=DateTime(timezone=True))


def build_status_literal(status: BookingStatus) -> ColumnElement[str]:
    """An inline literal lets a prepared statement's plan use the status indexes."""
    return literal_column(f"'{status.value}'", String)


def build_interval_literal(duration: timedelta) -> ColumnElement[timedelta]:
    return literal_column(f"interval '{duration.total_seconds():.0f} seconds'", Interval)


def has_status(booking: type[Booking], *statuses: BookingStatus) -> ColumnElement[bool]:
    return or_(*(col(booking.status) == build_status_literal(status) for status in statuses))


def is_pending(booking: type[Booking]) -> ColumnElement[bool]:
    return and_(has_status(booking, BookingStatus.REQUESTED), col(booking.expires_at) > NOW)


IS_OVERDUE = and_(has_status(Booking, BookingStatus.REQUESTED), col(Booking.expires_at) <= NOW)
# The SQL form of rules.get_effective_status.
EFFECTIVE_STATUS = case(
    (IS_OVERDUE, build_status_literal(BookingStatus.EXPIRED)), else_=col(Booking.status)
)
