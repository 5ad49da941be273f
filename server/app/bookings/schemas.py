from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.contact_safety.validation import NoContactDetails
from app.core.pagination import Page, PageQuery
from app.core.schemas import ApiModel, Instant, Text
from app.models.artist import Currency
from app.models.booking import BookingStatus, NoShowParty

MAX_REASON_LENGTH = 300


class BookingSort(StrEnum):
    START = "start"
    START_DESCENDING = "start_descending"
    EXPIRY = "expiry"


class BookingQuery(PageQuery):
    status: list[BookingStatus] = Field(default=[], description="Repeat for several statuses.")
    sort: BookingSort = BookingSort.START
    range_start: Instant | None = Field(
        default=None, alias="from", description="Inclusive lower bound of `startAt`."
    )
    range_end: Instant | None = Field(
        default=None, alias="to", description="Exclusive upper bound of `startAt`."
    )


class BookingRequest(ApiModel):
    artist_id: UUID
    start_at: Instant
    goal_note: Annotated[Text, Field(max_length=500), NoContactDetails] = ""
    client_products: Annotated[Text, Field(max_length=1000), NoContactDetails] = ""


class OptionalReason(ApiModel):
    reason: Annotated[Text, Field(max_length=MAX_REASON_LENGTH), NoContactDetails] | None = None


class RequiredReason(ApiModel):
    reason: Annotated[Text, Field(min_length=1, max_length=MAX_REASON_LENGTH), NoContactDetails]


class BookingFields(ApiModel):
    """The fields that both parties receive."""

    id: UUID
    artist_id: UUID
    client_id: UUID
    status: BookingStatus
    start_at: datetime
    end_at: datetime
    duration_min: int
    goal_note: str
    client_products: str
    price_cents: int
    currency: Currency
    cancel_reason: str | None
    no_show_party: NoShowParty | None
    unread_count: int
    created_at: datetime
    confirmed_at: datetime | None
    expires_at: datetime
    room_opens_at: datetime
    room_closes_at: datetime
    no_show_at: datetime = Field(description="A party that has not joined by then is a no-show.")


class BookingClash(ApiModel):
    """Another booking that overlaps a request."""

    client_first_name: str
    is_confirmed: bool


class ArtistBooking(BookingFields):
    client_first_name: str
    client_label: str
    client_time_zone: str
    client_session_count: int
    is_own_client: bool = Field(description="The artist has accepted a booking of this client.")
    late_cancellation_at: datetime = Field(description="A cancellation after this is flagged.")
    clash: BookingClash | None


class ClientBooking(BookingFields):
    artist_display_name: str
    recommended_products: str = Field(description="Empty until the call has ended.")


class ArtistBookingPage(Page[ArtistBooking]):
    pass


class ClientBookingPage(Page[ClientBooking]):
    pass


class DayCount(ApiModel):
    day: date
    booking_count: int


class DayCountList(ApiModel):
    items: list[DayCount]
