from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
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
    __table_args__ = (
        Index(None, "recipient_id", "created_at", "id"),
        Index(
            "ix_notification_unread",
            "recipient_id",
            "created_at",
            postgresql_where=text("read_at IS NULL"),
        ),
        Index(None, "mail_due_at", postgresql_where=text("mail_due_at IS NOT NULL")),
        Index(
            "uq_notification_reminder",
            "subject_id",
            "kind",
            "recipient_id",
            unique=True,
            postgresql_where=text("kind IN ('reminder_24_hours', 'reminder_15_minutes')"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # An Artist.id or a Client.id.
    recipient_id: UUID
    kind: NotificationKind = Field(sa_type=build_enum_type(NotificationKind))
    title: str
    body: str
    # The id of the booking or ticket that `kind` refers to.
    subject_id: UUID | None = Field(default=None, index=True)
    created_at: datetime
    # When a device reported that it had displayed the notification.
    acknowledged_at: datetime | None = None
    read_at: datetime | None = None
    # The next attempt to send the fallback e-mail; NULL when none is owed.
    mail_due_at: datetime | None = None
