"""Creates notifications."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.events.outbox import get_user_topic, queue_change
from app.events.schemas import ChangedResource
from app.models.notification import Notification, NotificationKind


def create_notification(
    session: AsyncSession,
    *,
    recipient_id: UUID,
    kind: NotificationKind,
    title: str,
    body: str,
    subject_id: UUID | None = None,
    now: datetime,
) -> None:
    """Add a notification to the transaction of its cause."""
    notification = Notification(
        recipient_id=recipient_id,
        kind=kind,
        title=title,
        body=body,
        subject_id=subject_id,
        created_at=now,
    )
    session.add(notification)
    queue_change(
        session, get_user_topic(recipient_id), ChangedResource.NOTIFICATION, notification.id
    )
