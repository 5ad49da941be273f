"""SELECT statements over the records of the artist `artist_id`. All take the parameter `now`."""

from typing import Any

from sqlalchemy import ColumnElement, Select, and_, bindparam, func, literal_column, not_, select
from sqlmodel import col

from app.bookings.conditions import NOW, build_interval_literal, has_status
from app.bookings.rules import (
    MAX_ROOM_TIME_AFTER_START,
)
from app.models.booking import Booking, BookingStatus
from app.models.client import Client
from app.models.client_record import ClientRecord
from app.models.session_note import SessionNote

FIRST_ROW: ColumnElement[int] = literal_column("1")
IS_ACCEPTED = col(ClientRecord.first_accepted_at).is_not(None)
LAST_ACTIVITY_AT = func.coalesce(ClientRecord.last_session_at, ClientRecord.first_accepted_at)

IS_BOOKING_OF_RECORD = and_(
    col(Booking.artist_id) == ClientRecord.artist_id,
    col(Booking.client_id) == ClientRecord.client_id,
)
IS_BOOKING_OF_PAIR = and_(
    col(Booking.artist_id) == bindparam("artist_id"),
    col(Booking.client_id) == bindparam("client_id"),
    col(Booking.confirmed_at).is_not(None),
)
# A running session counts as upcoming. The bound on start_at limits the index scan.
IS_UPCOMING = and_(
    has_status(Booking, BookingStatus.CONFIRMED, BookingStatus.IN_PROGRESS),
    col(Booking.room_closes_at) > NOW,
    col(Booking.start_at) > NOW - build_interval_literal(MAX_ROOM_TIME_AFTER_START),
)

# Rows of ClientSummary, with the sort keys.
SELECT_CLIENTS: Select[Any] = (
    select(
        col(ClientRecord.client_id).label("id"),
        # A subquery runs only for the rows of the page, whichever plan finds them.
        select(col(Client.first_name))
        .where(col(Client.id) == ClientRecord.client_id)
        .correlate(ClientRecord)
        .label("first_name"),
        col(ClientRecord.label),
        col(ClientRecord.is_blocked),
        col(ClientRecord.session_count),
        col(ClientRecord.last_session_at),
        select(func.min(Booking.start_at))
        .where(IS_BOOKING_OF_RECORD, IS_UPCOMING)
        .label("next_session_at"),
        col(ClientRecord.sort_name),
        LAST_ACTIVITY_AT.label("last_activity_at"),
    )
).where(col(ClientRecord.artist_id) == bindparam("artist_id"))

SELECT_CLIENT = (
    SELECT_CLIENTS.add_columns(
        col(Client.time_zone),
        col(ClientRecord.first_accepted_at),
        select(col(Booking.id))
        .where(IS_BOOKING_OF_PAIR)
        .order_by(func.abs(func.extract("epoch", col(Booking.start_at) - NOW)))
        .limit(FIRST_ROW)
        .label("nearest_booking_id"),
    )
    .join_from(ClientRecord, Client)
    .where(col(ClientRecord.client_id) == bindparam("client_id"), IS_ACCEPTED)
)

SELECT_TOTALS = (
    select(col(Booking.currency), func.sum(Booking.price_cents).label("total_cents"))
    .where(IS_BOOKING_OF_PAIR, has_status(Booking, BookingStatus.COMPLETED))
    .group_by(col(Booking.currency))
    .order_by(col(Booking.currency))
)

SELECT_NEXT_SESSION = (
    select(col(Booking.id), col(Booking.start_at), col(Booking.goal_note))
    .where(IS_BOOKING_OF_PAIR, IS_UPCOMING)
    .order_by(col(Booking.start_at))
    .limit(FIRST_ROW)
)

SELECT_HISTORY: Select[Any] = (
    select(
        col(Booking.id),
        col(Booking.status),
        col(Booking.start_at),
        col(Booking.goal_note),
        func.coalesce(SessionNote.private_notes, "").label("private_notes"),
        func.coalesce(SessionNote.recommended_products, "").label("recommended_products"),
    )
    .outerjoin_from(Booking, SessionNote)
    .where(IS_BOOKING_OF_PAIR, col(Booking.start_at) <= NOW, not_(IS_UPCOMING))
    .order_by(col(Booking.start_at).desc(), col(Booking.id).desc())
    .limit(bindparam("row_limit"))
)
