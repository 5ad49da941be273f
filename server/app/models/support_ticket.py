from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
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
    __table_args__ = (
        UniqueConstraint("artist_id", "idempotency_key"),
        Index(None, "artist_id", "updated_at", "id"),
        Index(None, "status", "updated_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    artist_id: UUID = Field(foreign_key="artist.id")
    booking_id: UUID | None = Field(default=None, foreign_key="booking.id")
    category: TicketCategory = Field(sa_type=build_enum_type(TicketCategory))
    description: str
    screenshot_path: str | None = None
    screenshot_width: int | None = None
    screenshot_height: int | None = None
    status: TicketStatus = Field(default=TicketStatus.OPEN, sa_type=build_enum_type(TicketStatus))
    idempotency_key: str | None = None
    created_at: datetime
    # The time of the creation, the last reply or the closure.
    updated_at: datetime


class SupportReply(SQLModel, table=True):
    __tablename__ = "support_reply"
    __table_args__ = (
        UniqueConstraint("ticket_id", "author_id", "idempotency_key"),
        Index(None, "ticket_id", "sent_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    ticket_id: UUID = Field(foreign_key="support_ticket.id", ondelete="CASCADE")
    # The ticket's artist or a director.
    author_id: UUID = Field(foreign_key="artist.id")
    is_from_director: bool
    body: str
    idempotency_key: str | None = None
    sent_at: datetime


class ScreenshotUpload(SQLModel, table=True):
    """A stored screenshot that no ticket refers to yet."""

    __tablename__ = "screenshot_upload"
    __table_args__ = (UniqueConstraint("artist_id", "idempotency_key"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    artist_id: UUID = Field(foreign_key="artist.id")
    storage_path: str
    width: int
    height: int
    idempotency_key: str | None = None
    created_at: datetime
