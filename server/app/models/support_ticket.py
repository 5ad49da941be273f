from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.models.base import build_enum_type


class TicketCategory(StrEnum):
    APP_PROBLEM = "app_problem"
    SESSION_PROBLEM = "session_problem"
    PAYMENT = "payment"
    OTHER = "other"


class TicketStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class SupportTicket(SQLModel, table=True):
    __tablename__ = "support_ticket"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    artist_id: UUID = Field(foreign_key="artist.id")
    booking_id: UUID | None = Field(default=None, foreign_key="booking.id")
    category: TicketCategory = Field(sa_type=build_enum_type(TicketCategory))
    description: str
    screenshot_path: str | None = None
    status: TicketStatus = Field(default=TicketStatus.OPEN, sa_type=build_enum_type(TicketStatus))
    created_at: datetime
