"""Everything that Home shows, in five queries that do not grow with the artist's history."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, Uuid, bindparam, exists, func, literal_column, or_, select
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.availability.rules import get_day_start
from app.bookings.conditions import has_status, is_pending
from app.bookings.rules import (
    MAX_ROOM_TIME_AFTER_START,
    OCCUPYING_STATUSES,
)
from app.bookings.statements import SELECT_ARTIST_BOOKINGS
from app.core.database import fetch_rows
from app.earnings.queries import IS_COMPLETED, IS_OWN_BOOKING, list_earnings_months
from app.home.schemas import Home
from app.models.availability import Availability
from app.models.booking import Booking, BookingStatus
from app.models.client import Client
from app.models.notification import Notification

MAX_REQUEST_COUNT = 100
MAX_THREAD_COUNT = 20
MAX_NOTIFICATION_COUNT = 100

USER_ID = bindparam("user_id", type_=Uuid[UUID]())


def build_bookings_statement() -> Select[Any]:
    """Select the sessions from `range_start` to the first confirmed one after `range_end`."""
    later_booking = aliased(Booking)
    first_later_start = select(func.min(later_booking.start_at)).where(
        col(later_booking.artist_id) == USER_ID,
        has_status(later_booking, BookingStatus.CONFIRMED),
        col(later_booking.start_at) >= bindparam("range_end"),
    )
    last_start = func.coalesce(first_later_start.scalar_subquery(), bindparam("range_end"))
    return SELECT_ARTIST_BOOKINGS.where(
        has_status(Booking, *OCCUPYING_STATUSES, BookingStatus.INCOMPLETE, BookingStatus.NO_SHOW),
        col(Booking.start_at).between(bindparam("range_start"), last_start),
    ).order_by(col(Booking.start_at), col(Booking.id))


def build_summary_statement() -> Select[Any]:
    unread_notifications = (
        select(col(Notification.id))
        .where(col(Notification.recipient_id) == USER_ID, col(Notification.read_at).is_(None))
        .limit(MAX_NOTIFICATION_COUNT)
    )
    unread_count = select(func.count()).select_from(unread_notifications.subquery())
    exception_date = col(Availability.exception_date)
    has_open_hours = exists().where(
        col(Availability.artist_id) == USER_ID,
        ~col(Availability.is_blocked),
        or_(exception_date.is_(None), exception_date >= bindparam("today")),
    )
    return select(
        unread_count.scalar_subquery().label("unread_notification_count"),
        has_open_hours.label("has_open_hours"),
        exists().where(IS_OWN_BOOKING, IS_COMPLETED).label("has_completed_booking"),
    )


SELECT_BOOKINGS = build_bookings_statement()
SELECT_SUMMARY = build_summary_statement()
SELECT_BOOKING_CLIENTS: Select[Any] = (
    select(col(Booking.client_id), col(Client.first_name).label("client_first_name"))
    .join(Client, col(Client.id) == Booking.client_id)
    .where(IS_OWN_BOOKING)
)
SELECT_PENDING_REQUESTS = (
    SELECT_BOOKING_CLIENTS.add_columns(col(Booking.id), col(Booking.expires_at))
    .where(is_pending(Booking))
    .order_by(col(Booking.expires_at), col(Booking.id))
    .limit(MAX_REQUEST_COUNT)
)
SELECT_UNREAD_THREADS = (
    SELECT_BOOKING_CLIENTS.add_columns(
        col(Booking.id).label("booking_id"),
        col(Booking.start_at),
        col(Booking.artist_unread_count).label("unread_count"),
    )
    # The inline 0 lets a prepared statement's plan use the partial index.
    .where(col(Booking.artist_unread_count) > literal_column("0"))
    .order_by(col(Booking.start_at).desc())
    .limit(MAX_THREAD_COUNT)
)


async def get_home(session: AsyncSession, artist_id: UUID, zone: ZoneInfo, now: datetime) -> Home:
    today = now.astimezone(zone).date()
    earliest_open_room_start = now - MAX_ROOM_TIME_AFTER_START
    parameters = {
        "user_id": artist_id,
        "now": now,
        "today": today,
        "range_start": min(get_day_start(today, zone), earliest_open_room_start),
        "range_end": get_day_start(today + timedelta(days=2), zone),
    }
    [summary] = await fetch_rows(session, SELECT_SUMMARY, parameters)
    return Home.model_validate(
        {
            **summary,
            "bookings": await fetch_rows(session, SELECT_BOOKINGS, parameters),
            "pending_requests": await fetch_rows(session, SELECT_PENDING_REQUESTS, parameters),
            "unread_threads": await fetch_rows(session, SELECT_UNREAD_THREADS, parameters),
            "earnings_months": await list_earnings_months(session, artist_id, zone, today),
        }
    )
