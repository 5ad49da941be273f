"""The inbox that the busy artist's recent bookings would have produced."""

from datetime import datetime, timedelta

from sqlmodel import col, update

from app.bookings.notices import notify_party
from app.models.booking import Booking, BookingStatus, Party
from app.models.notification import Notification, NotificationKind
from app.notifications.reminders import REMINDER_RULES
from dev.seed.context import SeedContext

HISTORY_DURATION = timedelta(days=2)
UNREAD_DURATION = timedelta(hours=8)


def list_booking_events(booking: Booking) -> list[tuple[NotificationKind, Party, datetime]]:
    if booking.status is BookingStatus.REQUESTED:
        return [(NotificationKind.BOOKING_REQUESTED, Party.ARTIST, booking.created_at)]
    if booking.status in (BookingStatus.CONFIRMED, BookingStatus.COMPLETED):
        return [
            (rule.kind, party, booking.start_at - rule.due_before_start)
            for rule in REMINDER_RULES
            for party in Party
        ]
    return []


async def seed_notifications(context: SeedContext) -> None:
    session, now = context.session, context.now
    for booking in context.bookings:
        for kind, party, created_at in list_booking_events(booking):
            if now - HISTORY_DURATION < created_at <= now:
                await notify_party(session, booking, party, kind, created_at)
    # Also covers the notifications of earlier seed steps: none is displayed or e-mailed again.
    await session.exec(update(Notification).values(acknowledged_at=now, mail_due_at=None))
    await session.exec(
        update(Notification)
        .where(col(Notification.created_at) < now - UNREAD_DURATION)
        .values(read_at=now)
    )
