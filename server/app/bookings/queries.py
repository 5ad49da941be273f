"""Reads bookings in the form that each party receives."""

from collections import Counter
from datetime import datetime
from functools import lru_cache
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, bindparam, or_, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.bookings.conditions import IS_OVERDUE, has_status, is_pending
from app.bookings.rules import OCCUPYING_STATUSES
from app.bookings.schemas import (
    ArtistBooking,
    ArtistBookingPage,
    BookingQuery,
    BookingSort,
    ClientBooking,
    ClientBookingPage,
    DayCount,
)
from app.bookings.statements import SELECT_ARTIST_BOOKINGS, SELECT_CLIENT_BOOKINGS
from app.core.database import Row, fetch_row, fetch_rows
from app.core.errors import NotFoundError
from app.core.pagination import (
    build_page,
    build_page_parameters,
    is_after_cursor,
)
from app.models.booking import Booking, BookingStatus

SORT_COLUMNS = {
    BookingSort.START: ("start_at", "id"),
    BookingSort.START_DESCENDING: ("start_at", "id"),
    BookingSort.EXPIRY: ("expires_at", "id"),
}
HAS_BOOKING_ID = col(Booking.id) == bindparam("booking_id")
SELECT_ARTIST_BOOKING = SELECT_ARTIST_BOOKINGS.where(HAS_BOOKING_ID)
SELECT_CLIENT_BOOKING = SELECT_CLIENT_BOOKINGS.where(HAS_BOOKING_ID)


def has_effective_status(status: BookingStatus) -> ColumnElement[bool]:
    if status is BookingStatus.REQUESTED:
        return is_pending(Booking)
    if status is BookingStatus.EXPIRED:
        return or_(has_status(Booking, status), IS_OVERDUE)
    return has_status(Booking, status)


@lru_cache(maxsize=256)
def build_list_statement(
    base_statement: Select[Any],
    statuses: frozenset[BookingStatus],
    sort: BookingSort,
    parameter_names: frozenset[str],
) -> Select[Any]:
    """Cached, because building a statement takes longer than running it."""
    statement = base_statement.limit(bindparam("row_limit"))
    if statuses:
        statement = statement.where(or_(*map(has_effective_status, sorted(statuses))))
    if "range_start" in parameter_names:
        statement = statement.where(col(Booking.start_at) >= bindparam("range_start"))
    if "range_end" in parameter_names:
        statement = statement.where(col(Booking.start_at) < bindparam("range_end"))

    columns = [getattr(Booking, name) for name in SORT_COLUMNS[sort]]
    is_descending = sort is BookingSort.START_DESCENDING
    if "cursor_id" in parameter_names:
        statement = statement.where(is_after_cursor(*columns, is_descending=is_descending))
    return statement.order_by(*(column.desc() if is_descending else column for column in columns))


async def fetch_page_rows(
    session: AsyncSession,
    base_statement: Select[Any],
    user_id: UUID,
    query: BookingQuery,
    now: datetime,
) -> list[Row]:
    parameters = {"user_id": user_id, "now": now, **build_page_parameters(query)}
    if query.range_start:
        parameters["range_start"] = query.range_start
    if query.range_end:
        parameters["range_end"] = query.range_end
    statement = build_list_statement(
        base_statement, frozenset(query.status), query.sort, frozenset(parameters)
    )
    return await fetch_rows(session, statement, parameters)


async def list_artist_bookings(
    session: AsyncSession, artist_id: UUID, query: BookingQuery, now: datetime
) -> ArtistBookingPage:
    rows = await fetch_page_rows(session, SELECT_ARTIST_BOOKINGS, artist_id, query, now)
    return build_page(ArtistBookingPage, rows, query.limit, SORT_COLUMNS[query.sort])


async def list_client_bookings(
    session: AsyncSession, client_id: UUID, query: BookingQuery, now: datetime
) -> ClientBookingPage:
    rows = await fetch_page_rows(session, SELECT_CLIENT_BOOKINGS, client_id, query, now)
    return build_page(ClientBookingPage, rows, query.limit, SORT_COLUMNS[query.sort])


async def fetch_booking_row(
    session: AsyncSession, statement: Select[Any], booking_id: UUID, user_id: UUID, now: datetime
) -> Row:
    parameters = {"booking_id": booking_id, "user_id": user_id, "now": now}
    row = await fetch_row(session, statement, parameters)
    if row is None:
        raise NotFoundError("session")
    return row


async def get_artist_booking(
    session: AsyncSession, booking_id: UUID, artist_id: UUID, now: datetime
) -> ArtistBooking:
    row = await fetch_booking_row(session, SELECT_ARTIST_BOOKING, booking_id, artist_id, now)
    return ArtistBooking.model_validate(row)


async def get_client_booking(
    session: AsyncSession, booking_id: UUID, client_id: UUID, now: datetime
) -> ClientBooking:
    row = await fetch_booking_row(session, SELECT_CLIENT_BOOKING, booking_id, client_id, now)
    return ClientBooking.model_validate(row)


async def count_bookings_by_day(
    session: AsyncSession,
    artist_id: UUID,
    time_zone: str,
    range_start: datetime,
    range_end: datetime,
) -> list[DayCount]:
    statement = select(col(Booking.start_at)).where(
        col(Booking.artist_id) == artist_id,
        has_status(Booking, *OCCUPYING_STATUSES),
        col(Booking.start_at) >= range_start,
        col(Booking.start_at) < range_end,
    )
    zone = ZoneInfo(time_zone)
    rows = await fetch_rows(session, statement)
    counts = Counter(row["start_at"].astimezone(zone).date() for row in rows)
    return [DayCount(day=day, booking_count=count) for day, count in sorted(counts.items())]
