from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class Message(SQLModel, table=True):
    __table_args__ = (
        UniqueConstraint("sender_id", "booking_id", "idempotency_key"),
        Index(None, "booking_id", "sent_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    booking_id: UUID = Field(foreign_key="booking.id")
    # An Artist.id or a Client.id.
    sender_id: UUID
    body: str
    # A blocked message is visible only to its sender.
    blocked: bool = False
    # The code point ranges of `body` that caused the block, as {"start", "end"}.
    blocked_spans: list[dict[str, int]] = Field(default_factory=list, sa_type=JSONB)
    idempotency_key: str | None = None
    # Increases strictly within a booking, in commit order.
    sent_at: datetime
