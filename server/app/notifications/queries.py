"""Reads a user's inbox and undelivered notifications."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, or_, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import fetch_rows
from app.core.pagination import (
    MAX_PAGE_SIZE,
    PageQuery,
    build_page,
    build_page_parameters,
    is_after_cursor,
)
from app.models.booking import Booking
from app.models.notification import Notification, NotificationKind
from app.notifications.schemas import UserNotification, UserNotificationList, UserNotificationPage

MAX_REPLAY_AGE = timedelta(days=7)
# These are obsolete once the booking's room has closed, which a cancellation also causes.
TIME_SENSITIVE_KINDS = (
    NotificationKind.REMINDER_24_HOURS,
    NotificationKind.REMINDER_15_MINUTES,
    NotificationKind.CALL_STARTED,
)

SELECT_NEWEST: Select[Any] = (
    select(*(getattr(Notification, name) for name in UserNotification.model_fields))
    .where(col(Notification.recipient_id) == bindparam("user_id"))
    .order_by(col(Notification.created_at).desc(), col(Notification.id).desc())
    .limit(bindparam("row_limit"))
)
SELECT_AFTER_CURSOR = SELECT_NEWEST.where(
    is_after_cursor(col(Notification.created_at), col(Notification.id), is_descending=True)
)
SELECT_PENDING = SELECT_NEWEST.outerjoin(Booking, col(Booking.id) == Notification.subject_id).where(
    col(Notification.read_at).is_(None),
    col(Notification.acknowledged_at).is_(None),
    col(Notification.created_at) > bindparam("earliest_time"),
    or_(
        col(Notification.kind).not_in(TIME_SENSITIVE_KINDS),
        col(Booking.room_closes_at) > bindparam("now"),
    ),
)


async def list_notifications(
    session: AsyncSession, user_id: UUID, query: PageQuery
) -> UserNotificationPage:
    statement = SELECT_AFTER_CURSOR if query.cursor else SELECT_NEWEST
    parameters = {"user_id": user_id, **build_page_parameters(query)}
    rows = await fetch_rows(session, statement, parameters)
    return build_page(UserNotificationPage, rows, query.limit, ("created_at", "id"))


async def list_pending_notifications(
    session: AsyncSession, user_id: UUID, now: datetime
) -> UserNotificationList:
    parameters = {
        "user_id": user_id,
        "now": now,
        "earliest_time": now - MAX_REPLAY_AGE,
        "row_limit": MAX_PAGE_SIZE,
    }
    rows = await fetch_rows(session, SELECT_PENDING, parameters)
    return UserNotificationList.model_validate({"items": rows[::-1]})
