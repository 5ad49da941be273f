from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from app.models.base import build_enum_type


class NotificationKind(StrEnum):
    APPLICATION_APPROVED = "application_approved"
    APPLICATION_REJECTED = "application_rejected"
    ACCOUNT_SUSPENDED = "account_suspended"
    ACCOUNT_REINSTATED = "account_reinstated"
    BOOKING_REQUESTED = "booking_requested"
    BOOKING_CONFIRMED = "booking_confirmed"
    BOOKING_DECLINED = "booking_declined"
    BOOKING_EXPIRED = "booking_expired"
    BOOKING_CANCELLED = "booking_cancelled"
    REMINDER_24_HOURS = "reminder_24_hours"
    REMINDER_15_MINUTES = "reminder_15_minutes"
    CALL_STARTED = "call_started"
    MESSAGE_RECEIVED = "message_received"
    TICKET_ANSWERED = "ticket_answered"


class Notification(SQLModel, table=True):
    __table_args__ = (Index(None, "recipient_id", "created_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # An Artist.id or a Client.id.
    recipient_id: UUID
    kind: NotificationKind = Field(sa_type=build_enum_type(NotificationKind))
    title: str
    body: str
    # The id of the booking or ticket that `kind` refers to.
    subject_id: UUID | None = None
    created_at: datetime
    read_at: datetime | None = None
