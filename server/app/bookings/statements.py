"""The SELECT statements of each party's view of a booking. All take the parameter `now`."""

from datetime import datetime
from typing import Any

from sqlalchemy import (
    JSON,
    ColumnElement,
    DateTime,
    Select,
    and_,
    bindparam,
    case,
    func,
    literal_column,
    or_,
    select,
    true,
    type_coerce,
)
from sqlalchemy.orm import aliased
from sqlmodel import col

from app.bookings import rules
from app.bookings.conditions import (
    EFFECTIVE_STATUS,
    build_interval_literal,
    has_status,
    is_pending,
)
from app.models.artist import Artist
from app.models.booking import Booking, BookingStatus
from app.models.client import Client
from app.models.client_record import ClientRecord
from app.models.session_note import SessionNote


def build_instant_column(name: str, expression: object) -> ColumnElement[datetime]:
    """Skips SQLModel's conversion of each value to UTC, which is the connection's zone already."""
    return type_coerce(expression, DateTime(timezone=True)).label(name)


def build_clash_column() -> ColumnElement[Any]:
    """For a pending request, the first overlapping booking, preferring a confirmed one."""
    other_booking = aliased(Booking)
    other_client = aliased(Client)
    is_confirmed = has_status(other_booking, *rules.OCCUPYING_STATUSES)
    earliest_start = col(Booking.start_at) - build_interval_literal(rules.MAX_SESSION_DURATION)
    clash = (
        select(
            func.json_build_object(
                literal_column("'client_first_name'"),
                other_client.first_name,
                literal_column("'is_confirmed'"),
                is_confirmed,
                type_=JSON,
            )
        )
        .select_from(other_booking)
        .join(other_client, col(other_client.id) == other_booking.client_id)
        .where(
            col(other_booking.artist_id) == Booking.artist_id,
            col(other_booking.id) != Booking.id,
            col(other_booking.start_at) > earliest_start,
            col(other_booking.start_at) < Booking.end_at,
            col(other_booking.end_at) > Booking.start_at,
            or_(is_confirmed, is_pending(other_booking)),
        )
        .order_by(is_confirmed.desc(), col(other_booking.start_at))
        .limit(literal_column("1"))
        .correlate(Booking)
    )
    return case((is_pending(Booking), clash.scalar_subquery()))


COMMON_COLUMNS: tuple[Any, ...] = (
    Booking.id,
    Booking.artist_id,
    Booking.client_id,
    EFFECTIVE_STATUS.label("status"),
    build_instant_column("start_at", Booking.start_at),
    build_instant_column("end_at", Booking.end_at),
    Booking.duration_min,
    Booking.goal_note,
    Booking.client_products,
    Booking.price_cents,
    Booking.currency,
    Booking.cancel_reason,
    Booking.no_show_party,
    build_instant_column("created_at", Booking.created_at),
    build_instant_column("confirmed_at", Booking.confirmed_at),
    build_instant_column("expires_at", Booking.expires_at),
    build_instant_column("room_closes_at", Booking.room_closes_at),
    build_instant_column(
        "room_opens_at",
        col(Booking.start_at) - build_interval_literal(rules.ROOM_OPENS_BEFORE_START),
    ),
    build_instant_column(
        "no_show_at", col(Booking.start_at) + build_interval_literal(rules.NO_SHOW_AFTER_START)
    ),
)

# The LIMIT forces one index lookup per booking. As a plain join, a prepared statement's plan
# compares each booking with all of the artist's records.
CLIENT_RECORD = (
    select(ClientRecord)
    .where(
        col(ClientRecord.artist_id) == Booking.artist_id,
        col(ClientRecord.client_id) == Booking.client_id,
    )
    .limit(literal_column("1"))
    .lateral()
)

# Rows of ArtistBooking for the artist `user_id`.
SELECT_ARTIST_BOOKINGS: Select[Any] = (
    select(
        *COMMON_COLUMNS,
        col(Booking.artist_unread_count).label("unread_count"),
        col(Client.first_name).label("client_first_name"),
        col(Client.time_zone).label("client_time_zone"),
        func.coalesce(CLIENT_RECORD.c.label, literal_column("''")).label("client_label"),
        func.coalesce(CLIENT_RECORD.c.session_count, literal_column("0")).label(
            "client_session_count"
        ),
        build_instant_column(
            "late_cancellation_at",
            col(Booking.start_at) - build_interval_literal(rules.LATE_CANCELLATION_PERIOD),
        ),
        CLIENT_RECORD.c.first_accepted_at.is_not(None).label("is_own_client"),
        build_clash_column().label("clash"),
    )
    .join(Client, col(Client.id) == Booking.client_id)
    .outerjoin(CLIENT_RECORD, true())
    .where(col(Booking.artist_id) == bindparam("user_id"))
)

HAS_CALL_ENDED = has_status(Booking, BookingStatus.COMPLETED, BookingStatus.INCOMPLETE)

# Rows of ClientBooking for the client `user_id`.
SELECT_CLIENT_BOOKINGS: Select[Any] = (
    select(
        *COMMON_COLUMNS,
        col(Booking.client_unread_count).label("unread_count"),
        col(Artist.display_name).label("artist_display_name"),
        func.coalesce(SessionNote.recommended_products, "").label("recommended_products"),
    )
    .join(Artist, col(Artist.id) == Booking.artist_id)
    .outerjoin(SessionNote, and_(col(SessionNote.booking_id) == Booking.id, HAS_CALL_ENDED))
    .where(col(Booking.client_id) == bindparam("user_id"))
)
