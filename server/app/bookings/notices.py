"""The notifications that a booking sends to its parties."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from app.bookings.rules import get_user_id
from app.models.artist import Artist
from app.models.booking import Booking, Party
from app.models.client import Client
from app.models.notification import NotificationKind
from app.notifications.service import create_notification

# Title and body. `name` is the other party's; `time` is in the recipient's time zone.
TEMPLATES = {
    NotificationKind.BOOKING_REQUESTED: ("New request from {name}", "For {time}."),
    NotificationKind.BOOKING_CONFIRMED: ("{name} accepted your request", "See you {time}."),
    NotificationKind.BOOKING_DECLINED: (
        "{name} can't take your request",
        "Your request for {time} was declined.",
    ),
    NotificationKind.BOOKING_EXPIRED: (
        "Your request to {name} expired",
        "Your request for {time} wasn't answered in time.",
    ),
    NotificationKind.BOOKING_CANCELLED: (
        "Session with {name} cancelled",
        "It was booked for {time}.",
    ),
    NotificationKind.REMINDER_24_HOURS: ("Coming up: {name}", "Your session is {time}."),
    NotificationKind.REMINDER_15_MINUTES: ("{name} is up next", "Your session starts {time}."),
    NotificationKind.CALL_STARTED: ("{name} is calling", "Join your session now."),
    NotificationKind.MESSAGE_RECEIVED: ("New message from {name}", "About your session {time}."),
}


def format_local_time(instant: datetime, time_zone: str) -> str:
    local_time = instant.astimezone(ZoneInfo(time_zone))
    hour = local_time.hour % 12 or 12
    return f"{local_time:%a} {local_time.day} {local_time:%b} at {hour}:{local_time:%M %p}"


def format_notice(
    kind: NotificationKind, name: str, start_at: datetime, time_zone: str
) -> tuple[str, str]:
    """Return the title and the body."""
    title, body = TEMPLATES[kind]
    return title.format(name=name), body.format(time=format_local_time(start_at, time_zone))


async def notify_party(
    session: AsyncSession, booking: Booking, recipient: Party, kind: NotificationKind, now: datetime
) -> None:
    artist = await session.get_one(Artist, booking.artist_id)
    client = await session.get_one(Client, booking.client_id)
    if recipient is Party.ARTIST:
        name, time_zone = client.first_name, artist.time_zone
    else:
        name, time_zone = artist.display_name, client.time_zone
    title, body = format_notice(kind, name, booking.start_at, time_zone)
    create_notification(
        session,
        recipient_id=get_user_id(booking, recipient),
        kind=kind,
        title=title,
        body=body,
        subject_id=booking.id,
        now=now,
    )
