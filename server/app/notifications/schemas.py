from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.core.pagination import MAX_PAGE_SIZE, Page
from app.core.schemas import ApiModel, Text
from app.models.notification import NotificationKind


class NotificationContent(ApiModel):
    kind: NotificationKind
    title: str
    body: str
    subject_id: UUID | None = Field(description="The booking or ticket that `kind` refers to.")


class UserNotification(NotificationContent):
    id: UUID
    created_at: datetime
    read_at: datetime | None


class UserNotificationPage(Page[UserNotification]):
    pass


class UserNotificationList(ApiModel):
    items: list[UserNotification]


class UpcomingReminder(NotificationContent):
    due_at: datetime


class UpcomingReminderList(ApiModel):
    items: list[UpcomingReminder]


class AcknowledgementRequest(ApiModel):
    ids: list[UUID] = Field(max_length=MAX_PAGE_SIZE)


class NotificationFilter(ApiModel):
    """An omitted field matches every notification."""

    kind: NotificationKind | None = None
    subject_id: UUID | None = None


class DeviceRequest(ApiModel):
    push_player_id: Annotated[Text, Field(min_length=1, max_length=100)]
    platform: Annotated[Text, Field(min_length=1, max_length=20)]
