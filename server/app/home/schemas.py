from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.bookings.schemas import ArtistBooking
from app.core.schemas import ApiModel
from app.earnings.schemas import EarningsMonth


class PendingRequest(ApiModel):
    id: UUID
    client_id: UUID
    client_first_name: str
    expires_at: datetime


class UnreadThread(ApiModel):
    booking_id: UUID
    client_id: UUID
    client_first_name: str
    start_at: datetime
    unread_count: int


class Home(ApiModel):
    bookings: list[ArtistBooking] = Field(
        description="The sessions of today and tomorrow and the first later one, by start. "
        "A cached response therefore stays correct after midnight."
    )
    pending_requests: list[PendingRequest] = Field(description="By expiry, at most 100.")
    unread_threads: list[UnreadThread] = Field(description="Latest start first, at most 20.")
    unread_notification_count: int = Field(description="Counted up to 100.")
    has_open_hours: bool
    has_completed_booking: bool
    earnings_months: list[EarningsMonth] = Field(description="Ends with the current month.")
