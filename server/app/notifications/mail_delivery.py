"""Sends the e-mail that due rows owe, at least once.

A row is leased by moving its `mail_due_at` ahead, so no lock is held during the SMTP
conversation. After a failure or a killed worker, the lease expires and the row is due again.
"""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypeVar

import structlog
from sqlalchemy import Update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.adapters.mail import Mail, MailRejectedError, MailUnavailableError
from app.models.notification import Notification
from app.models.password_reset import PasswordReset
from app.resources import Resources

logger = structlog.get_logger()

LEASE_DURATION = timedelta(minutes=1)

MailRow = TypeVar("MailRow", Notification, PasswordReset)


@dataclass(frozen=True)
class LeasedMail:
    # None when the row no longer has a recipient.
    mail: Mail | None
    # Selects the leased row.
    update_statement: Update


async def lease_due_row(
    session: AsyncSession, model: type[MailRow], now: datetime
) -> MailRow | None:
    due_at = col(model.mail_due_at)
    statement = select(model).where(due_at <= now).order_by(due_at).limit(1)
    row = (await session.exec(statement.with_for_update(skip_locked=True))).first()
    if row is not None:
        row.mail_due_at = now + LEASE_DURATION
    return row


async def send_due_mail(
    resources: Resources,
    lease_mail: Callable[[AsyncSession, datetime], Awaitable[LeasedMail | None]],
) -> None:
    """Send until `lease_mail` returns None or the SMTP server is unavailable."""
    while True:
        async with resources.open_transaction() as session:
            lease = await lease_mail(session, resources.clock())
        if lease is None:
            return
        try:
            if lease.mail:
                await resources.mailer.send_mail(lease.mail)
        except MailUnavailableError as error:
            logger.warning("mail_deferred", reason=str(error))
            return
        except MailRejectedError as error:
            logger.error("mail_rejected", reason=str(error))
        async with resources.open_transaction() as session:
            await session.exec(lease.update_statement.values(mail_due_at=None))
