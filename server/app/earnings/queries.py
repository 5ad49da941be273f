"""Sums of booking prices. Each query reads a bounded index range, never the whole history."""

from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, DateTime, Select, bindparam, exists, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.availability.rules import get_day_start
from app.bookings.conditions import NOW, has_status
from app.core.database import fetch_rows
from app.earnings.schemas import CurrencyTotal, Earnings, EarningsMonth
from app.models.booking import Booking, BookingStatus

MONTH_COUNT = 6

IS_OWN_BOOKING = col(Booking.artist_id) == bindparam("user_id")
IS_COMPLETED = has_status(Booking, BookingStatus.COMPLETED)
# 1 for the first month. Python computes the boundaries, because PostgreSQL's time zone data may
# lack an alias such as Asia/Calcutta.
MONTH_NUMBER = func.width_bucket(
    Booking.start_at, bindparam("boundaries", type_=ARRAY(DateTime(timezone=True)))
).label("month_number")

SELECT_TOTALS: Select[Any] = (
    select(
        col(Booking.currency),
        func.sum(Booking.price_cents).label("total_cents"),
        func.count().label("booking_count"),
    )
    .where(IS_OWN_BOOKING)
    .group_by(Booking.currency)
    .order_by(Booking.currency)
)
SELECT_MONTH_TOTALS = (
    SELECT_TOTALS.add_columns(MONTH_NUMBER)
    .where(
        IS_COMPLETED,
        col(Booking.start_at) >= bindparam("range_start"),
        col(Booking.start_at) < bindparam("range_end"),
    )
    .group_by(MONTH_NUMBER)
)
SELECT_UPCOMING_TOTALS = SELECT_TOTALS.where(
    has_status(Booking, BookingStatus.CONFIRMED, BookingStatus.IN_PROGRESS),
    col(Booking.room_closes_at) > NOW,
)
SELECT_HAS_EARLIER_MONTHS = select(
    exists()
    .where(IS_OWN_BOOKING, IS_COMPLETED, col(Booking.start_at) < bindparam("range_start"))
    .label("has_earlier_months")
)


def shift_month(day: date, month_count: int) -> date:
    """Return the first day of the month that is `month_count` months after that of `day`."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


async def list_earnings_months(
    session: AsyncSession, artist_id: UUID, zone: ZoneInfo, last_month: date
) -> list[EarningsMonth]:
    """Return MONTH_COUNT months, ending with the one that contains `last_month`."""
    first_days = [shift_month(last_month, offset) for offset in range(1 - MONTH_COUNT, 2)]
    boundaries = [get_day_start(day, zone) for day in first_days]
    parameters = {
        "user_id": artist_id,
        "boundaries": boundaries,
        "range_start": boundaries[0],
        "range_end": boundaries[-1],
    }
    months = [
        EarningsMonth(first_day=first_day, start_at=start_at, end_at=end_at, totals=[])
        for first_day, start_at, end_at in zip(first_days, boundaries, boundaries[1:], strict=False)
    ]
    for row in await fetch_rows(session, SELECT_MONTH_TOTALS, parameters):
        months[row["month_number"] - 1].totals.append(CurrencyTotal.model_validate(row))
    return months


async def get_earnings(
    session: AsyncSession, artist_id: UUID, zone: ZoneInfo, last_month: date, now: datetime
) -> Earnings:
    months = await list_earnings_months(session, artist_id, zone, last_month)
    parameters = {"user_id": artist_id, "now": now, "range_start": months[0].start_at}
    upcoming_totals = await fetch_rows(session, SELECT_UPCOMING_TOTALS, parameters)
    [history] = await fetch_rows(session, SELECT_HAS_EARLIER_MONTHS, parameters)
    return Earnings.model_validate({"months": months, "booked_ahead": upcoming_totals, **history})
