"""The reminders before a confirmed booking."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, bindparam, exists, literal, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.principal import Principal, Role
from app.bookings.conditions import NOW, has_status
from app.bookings.notices import format_notice, notify_party
from app.bookings.state import lock_booking
from app.core.database import fetch_rows
from app.models.artist import Artist
from app.models.booking import Booking, BookingStatus, Party
from app.models.client import Client
from app.models.notification import Notification, NotificationKind
from app.notifications.schemas import UpcomingReminder

# Two reminders each stay below Android's limit of 50 scheduled notifications.
MAX_UPCOMING_BOOKING_COUNT = 24


@dataclass(frozen=True)
class ReminderRule:
    kind: NotificationKind
    due_before_start: timedelta
    # A delayed worker sends the reminder until then, and skips it afterwards.
    stale_before_start: timedelta


REMINDER_RULES = (
    ReminderRule(NotificationKind.REMINDER_24_HOURS, timedelta(hours=24), timedelta(minutes=15)),
    ReminderRule(NotificationKind.REMINDER_15_MINUTES, timedelta(minutes=15), timedelta(0)),
)

SELECT_UPCOMING: Select[Any] = (
    select(col(Booking.id), col(Booking.start_at))
    .where(has_status(Booking, BookingStatus.CONFIRMED), col(Booking.start_at) > NOW)
    .order_by(col(Booking.start_at))
    .limit(MAX_UPCOMING_BOOKING_COUNT)
)
SELECT_ARTIST_UPCOMING = (
    SELECT_UPCOMING.add_columns(col(Client.first_name).label("name"))
    .join(Client, col(Client.id) == Booking.client_id)
    .where(col(Booking.artist_id) == bindparam("user_id"))
)
SELECT_CLIENT_UPCOMING = (
    SELECT_UPCOMING.add_columns(col(Artist.display_name).label("name"))
    .join(Artist, col(Artist.id) == Booking.artist_id)
    .where(col(Booking.client_id) == bindparam("user_id"))
)


def is_reminder_due(rule: ReminderRule, now: datetime) -> ColumnElement[bool]:
    is_sent = exists().where(
        col(Notification.subject_id) == Booking.id,
        # An inline literal lets a prepared statement's plan use the partial index.
        col(Notification.kind) == literal(rule.kind.value, literal_execute=True),
    )
    return and_(
        has_status(Booking, BookingStatus.CONFIRMED),
        col(Booking.start_at) <= now + rule.due_before_start,
        col(Booking.start_at) > now + rule.stale_before_start,
        col(Booking.confirmed_at) <= col(Booking.start_at) - rule.due_before_start,
        ~is_sent,
    )


async def send_reminder(
    rule: ReminderRule, session: AsyncSession, booking: Booking, now: datetime
) -> None:
    """Notify both parties, unless a cancellation or another worker took the lock first."""
    await lock_booking(session, booking)
    statement = select(col(Booking.id)).filter_by(id=booking.id).where(is_reminder_due(rule, now))
    if await fetch_rows(session, statement):
        for party in Party:
            await notify_party(session, booking, party, rule.kind, now)


async def list_upcoming_reminders(
    session: AsyncSession, user: Principal, now: datetime
) -> list[UpcomingReminder]:
    statement = SELECT_CLIENT_UPCOMING if user.role is Role.CLIENT else SELECT_ARTIST_UPCOMING
    reminders = []
    for row in await fetch_rows(session, statement, {"user_id": user.id, "now": now}):
        for rule in REMINDER_RULES:
            title, body = format_notice(rule.kind, row["name"], row["start_at"], user.time_zone)
            reminders.append(
                UpcomingReminder(
                    kind=rule.kind,
                    title=title,
                    body=body,
                    subject_id=row["id"],
                    due_at=row["start_at"] - rule.due_before_start,
                )
            )
    return [reminder for reminder in reminders if reminder.due_at > now]
