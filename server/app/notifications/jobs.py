from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.tokens import REFRESH_TOKEN_LIFETIME
from app.bookings.due_bookings import process_due_bookings
from app.jobs import Job
from app.models.account import Account
from app.models.artist import Artist
from app.models.client import Client
from app.models.device_registration import DeviceRegistration
from app.models.notification import Notification
from app.notifications.mail_content import render_mail
from app.notifications.mail_delivery import LeasedMail, lease_due_row, send_due_mail
from app.notifications.reminders import REMINDER_RULES, is_reminder_due, send_reminder
from app.resources import Resources

NOTIFICATION_RETENTION = timedelta(days=90)
FALLBACK_MAIL_FOOTER = (
    "Open the Blush Hour app for the details. We e-mail you when the app can't reach you."
)


async def send_reminders(resources: Resources) -> None:
    for rule in REMINDER_RULES:
        is_due = is_reminder_due(rule, resources.clock())
        await process_due_bookings(resources, is_due, partial(send_reminder, rule))


async def find_user_email(session: AsyncSession, user_id: UUID) -> str | None:
    artist_account_ids = select(Artist.auth_subject).filter_by(id=user_id)
    account_ids = artist_account_ids.union_all(select(Client.auth_subject).filter_by(id=user_id))
    statement = select(Account.email).where(col(Account.id).in_(account_ids))
    return (await session.exec(statement)).first()


async def lease_fallback_mail(session: AsyncSession, now: datetime) -> LeasedMail | None:
    notification = await lease_due_row(session, Notification, now)
    if notification is None:
        return None
    mail = None
    if email := await find_user_email(session, notification.recipient_id):
        mail = render_mail(
            email, title=notification.title, body=notification.body, footer=FALLBACK_MAIL_FOOTER
        )
    return LeasedMail(mail, update(Notification).filter_by(id=notification.id))


async def send_fallback_mail(resources: Resources) -> None:
    await send_due_mail(resources, lease_fallback_mail)


async def remove_old_notifications(resources: Resources) -> None:
    cutoff = resources.clock() - NOTIFICATION_RETENTION
    async with resources.open_transaction() as session:
        await session.exec(delete(Notification).where(col(Notification.created_at) < cutoff))


async def remove_inactive_devices(resources: Resources) -> None:
    """The app registers at each start, so the refresh token of such a device has expired."""
    cutoff = resources.clock() - REFRESH_TOKEN_LIFETIME
    async with resources.open_transaction() as session:
        await session.exec(
            delete(DeviceRegistration).where(col(DeviceRegistration.registered_at) < cutoff)
        )


JOBS = [
    Job(send_reminders, timedelta(seconds=10)),
    Job(send_fallback_mail, timedelta(seconds=5)),
    Job(remove_old_notifications, timedelta(hours=6)),
    Job(remove_inactive_devices, timedelta(hours=6)),
]
