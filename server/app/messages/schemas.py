from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.core.pagination import Page
from app.core.schemas import ApiModel, Text

MAX_MESSAGE_LENGTH = 2000


class MessageRequest(ApiModel):
    body: Annotated[Text, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]


class ReadReceipt(ApiModel):
    last_message_id: UUID = Field(description="Messages after this one stay unread.")


class TextSpan(ApiModel):
    """A half-open range of Unicode code points, not of UTF-16 code units."""

    start: int
    end: int


class ChatMessage(ApiModel):
    id: UUID
    booking_id: UUID
    sender_id: UUID
    body: str
    blocked: bool = Field(description="Not delivered. Only the sender receives such a message.")
    blocked_spans: list[TextSpan]
    idempotency_key: str | None = Field(description="Null for the other party's messages.")
    sent_at: datetime


class ChatMessagePage(Page[ChatMessage]):
    """Newest first."""

    writable_until: datetime | None = Field(default=None, description="Null when read-only.")
