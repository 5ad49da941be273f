"""Maintains each party's unread count, and the one notification of each chat."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, not_
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.bookings.notices import notify_party
from app.bookings.rules import get_party, get_user_id
from app.bookings.state import lock_own_booking
from app.core.errors import NotFoundError
from app.events.outbox import get_user_topic, queue_change
from app.events.schemas import ChangedResource
from app.models.booking import Booking, Party
from app.models.message import Message
from app.models.notification import Notification, NotificationKind


def get_unread_count(booking: Booking, party: Party) -> int:
    return booking.artist_unread_count if party is Party.ARTIST else booking.client_unread_count


def set_unread_count(session: AsyncSession, booking: Booking, party: Party, count: int) -> None:
    if party is Party.ARTIST:
        booking.artist_unread_count = count
    else:
        booking.client_unread_count = count
    queue_messages_change(session, booking, party)


def queue_messages_change(session: AsyncSession, booking: Booking, party: Party) -> None:
    topic = get_user_topic(get_user_id(booking, party))
    queue_change(session, topic, ChangedResource.MESSAGES, booking.id)


def is_chat_notification(booking: Booking, recipient: Party) -> ColumnElement[bool]:
    return and_(
        col(Notification.recipient_id) == get_user_id(booking, recipient),
        col(Notification.subject_id) == booking.id,
        col(Notification.kind) == NotificationKind.MESSAGE_RECEIVED,
    )


async def count_unread_message(
    session: AsyncSession, booking: Booking, recipient: Party, now: datetime
) -> None:
    """Only the first unread message notifies, and it replaces the chat's previous notification."""
    unread_count = get_unread_count(booking, recipient)
    set_unread_count(session, booking, recipient, unread_count + 1)
    if unread_count == 0:
        await session.exec(delete(Notification).where(is_chat_notification(booking, recipient)))
        await notify_party(session, booking, recipient, NotificationKind.MESSAGE_RECEIVED, now)


async def mark_messages_read(
    session: AsyncSession, booking_id: UUID, reader_id: UUID, last_message_id: UUID, now: datetime
) -> None:
    booking = await lock_own_booking(session, booking_id, reader_id)
    last_message = await session.get(Message, last_message_id)
    if last_message is None or last_message.booking_id != booking_id:
        raise NotFoundError("message")
    later_messages = select(func.count()).where(
        Message.booking_id == booking_id,
        Message.sent_at > last_message.sent_at,
        Message.sender_id != reader_id,
        not_(col(Message.blocked)),
    )
    unread_count = (await session.exec(later_messages)).one()
    reader = get_party(booking, reader_id)
    # A delayed receipt must not raise the count again.
    if unread_count >= get_unread_count(booking, reader):
        return
    set_unread_count(session, booking, reader, unread_count)
    if unread_count == 0:
        await mark_notification_read(session, booking, reader, now)


async def mark_notification_read(
    session: AsyncSession, booking: Booking, reader: Party, now: datetime
) -> None:
    statement = select(Notification).where(
        is_chat_notification(booking, reader), col(Notification.read_at).is_(None)
    )
    for notification in await session.exec(statement):
        notification.read_at = now
        topic = get_user_topic(notification.recipient_id)
        queue_change(session, topic, ChangedResource.NOTIFICATION, notification.id)
