from datetime import date, datetime

from pydantic import Field

from app.core.schemas import ApiModel
from app.models.artist import Currency


class CurrencyTotal(ApiModel):
    currency: Currency
    total_cents: int
    booking_count: int


class EarningsMonth(ApiModel):
    """The completed bookings that start in one calendar month of the artist's time zone."""

    first_day: date
    start_at: datetime
    end_at: datetime
    totals: list[CurrencyTotal] = Field(description="One entry per currency that has a booking.")


class Earnings(ApiModel):
    months: list[EarningsMonth] = Field(description="Six consecutive months, oldest first.")
    has_earlier_months: bool = Field(description="A completed booking precedes `months`.")
    booked_ahead: list[CurrencyTotal] = Field(description="Confirmed and running bookings.")
