from datetime import datetime, timedelta

from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.jobs import Job
from app.models.account import Account
from app.models.password_reset import PasswordReset
from app.notifications.mail_content import render_mail
from app.notifications.mail_delivery import LeasedMail, lease_due_row, send_due_mail
from app.password_reset.service import issue_code
from app.resources import Resources

REQUEST_RETENTION = timedelta(days=3)


async def lease_reset_mail(session: AsyncSession, now: datetime) -> LeasedMail | None:
    reset = await lease_due_row(session, PasswordReset, now)
    if reset is None:
        return None
    account = await session.get_one(Account, reset.account_id)
    mail = render_mail(
        account.email,
        title="Reset your password",
        body="Enter this code in the Blush Hour app. It works once, for the next 30 minutes.",
        code=await issue_code(reset, now),
        footer="If you didn't ask for this, ignore this e-mail. Your password stays the same.",
    )
    # A request that arrives during the SMTP conversation changes mail_due_at, and stays due.
    leased_row = update(PasswordReset).filter_by(
        account_id=account.id, mail_due_at=reset.mail_due_at
    )
    return LeasedMail(mail, leased_row)


async def send_reset_codes(resources: Resources) -> None:
    await send_due_mail(resources, lease_reset_mail)


async def remove_old_resets(resources: Resources) -> None:
    cutoff = resources.clock() - REQUEST_RETENTION
    async with resources.open_transaction() as session:
        await session.exec(delete(PasswordReset).where(col(PasswordReset.requested_at) < cutoff))


JOBS = [Job(send_reset_codes, timedelta(seconds=2)), Job(remove_old_resets, timedelta(hours=1))]
