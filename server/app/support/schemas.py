from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.core.pagination import Page, PageQuery
from app.core.schemas import ApiModel, Text
from app.models.artist import ArtistStatus
from app.models.booking import BookingStatus
from app.models.support_ticket import TicketCategory, TicketStatus


class TicketRequest(ApiModel):
    category: TicketCategory
    description: Annotated[Text, Field(min_length=10, max_length=2000)]
    booking_id: UUID | None = None
    screenshot_id: UUID | None = Field(default=None, description="From POST /tickets/screenshots.")


class InboxQuery(PageQuery):
    status: TicketStatus = Field(
        default=TicketStatus.OPEN,
        description="Open tickets are sorted by longest wait, the others by latest activity.",
    )


class Screenshot(ApiModel):
    width: int
    height: int
    url: str
    thumbnail_url: str


class UploadedScreenshot(Screenshot):
    id: UUID


class TicketBooking(ApiModel):
    client_id: UUID
    client_first_name: str
    start_at: datetime
    status: BookingStatus


class Ticket(ApiModel):
    id: UUID
    artist_id: UUID
    artist_display_name: str = Field(description="Empty until she has saved her profile.")
    artist_email: str
    artist_status: ArtistStatus
    artist_avatar_url: str | None
    category: TicketCategory
    description: str
    status: TicketStatus
    booking_id: UUID | None
    booking: TicketBooking | None
    screenshot: Screenshot | None
    created_at: datetime
    updated_at: datetime


class TicketPage(Page[Ticket]):
    pass


class TicketReply(ApiModel):
    id: UUID
    is_from_director: bool
    body: str
    idempotency_key: str | None = Field(description="Null for another user's replies.")
    sent_at: datetime


class TicketReplyPage(Page[TicketReply]):
    """Newest first."""
