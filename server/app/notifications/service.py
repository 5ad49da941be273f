"""Creates notifications and records their delivery."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.events.outbox import get_user_topic, queue_change
from app.events.schemas import ChangedResource
from app.models.device_registration import DeviceRegistration
from app.models.notification import Notification, NotificationKind
from app.notifications.schemas import DeviceRequest, NotificationFilter

FALLBACK_MAIL_DELAY = timedelta(minutes=2)
FALLBACK_MAIL_KINDS = {
    NotificationKind.APPLICATION_APPROVED,
    NotificationKind.APPLICATION_REJECTED,
    NotificationKind.ACCOUNT_SUSPENDED,
    NotificationKind.ACCOUNT_REINSTATED,
    NotificationKind.BOOKING_REQUESTED,
    NotificationKind.BOOKING_CONFIRMED,
    NotificationKind.BOOKING_DECLINED,
    NotificationKind.BOOKING_CANCELLED,
    NotificationKind.TICKET_ANSWERED,
}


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
        mail_due_at=now + FALLBACK_MAIL_DELAY if kind in FALLBACK_MAIL_KINDS else None,
    )
    session.add(notification)
    queue_change(
        session, get_user_topic(recipient_id), ChangedResource.NOTIFICATION, notification.id
    )


async def acknowledge_notifications(
    session: AsyncSession, user_id: UUID, notification_ids: Sequence[UUID], now: datetime
) -> None:
    await session.exec(
        update(Notification)
        .filter_by(recipient_id=user_id, acknowledged_at=None)
        .where(col(Notification.id).in_(notification_ids))
        .values(acknowledged_at=now, mail_due_at=None)
    )


async def mark_notifications_read(
    session: AsyncSession, user_id: UUID, selection: NotificationFilter, now: datetime
) -> None:
    result = await session.exec(
        update(Notification)
        .filter_by(recipient_id=user_id, read_at=None, **selection.model_dump(exclude_none=True))
        .values(read_at=now, mail_due_at=None)
        .returning(col(Notification.id))
    )
    if notification_id := result.scalar():
        topic = get_user_topic(user_id)
        queue_change(session, topic, ChangedResource.NOTIFICATION, notification_id)


async def register_device(
    session: AsyncSession, user_id: UUID, device: DeviceRequest, now: datetime
) -> None:
    values = {"user_id": user_id, "platform": device.platform, "registered_at": now}
    await session.exec(
        insert(DeviceRegistration)
        .values(push_player_id=device.push_player_id, **values)
        .on_conflict_do_update(index_elements=["push_player_id"], set_=values)
    )
