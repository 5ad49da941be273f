"""Requests, issues and redeems password reset codes."""

import math
import secrets
import string
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.tokens import revoke_account_tokens
from app.core.errors import RateLimitError
from app.core.security import hash_password, verify_password
from app.models.account import Account
from app.models.password_reset import PasswordReset
from app.password_reset.schemas import ResetPasswordRequest

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=30)
MAX_FAILURE_COUNT = 5
FAILURE_WINDOW = timedelta(minutes=30)


async def lock_account_by_email(session: AsyncSession, email: str) -> Account | None:
    statement = select(Account).filter_by(email=email).with_for_update(key_share=True)
    return (await session.exec(statement)).first()


async def request_reset(session: AsyncSession, email: str, now: datetime) -> None:
    """Queue a code for the worker to send. An unknown `email` is ignored."""
    if account := await lock_account_by_email(session, email):
        values = {"requested_at": now, "mail_due_at": now}
        await session.exec(
            insert(PasswordReset)
            .values(account_id=account.id, failure_window_ends_at=now, **values)
            .on_conflict_do_update(index_elements=["account_id"], set_=values)
        )


async def issue_code(reset: PasswordReset, now: datetime) -> str:
    """Replace the code of `reset`. A short code needs a slow hash, as a password does."""
    code = "".join(secrets.choice(string.digits) for _ in range(CODE_LENGTH))
    reset.code_hash = await hash_password(code)
    reset.code_expires_at = now + CODE_LIFETIME
    return code


def count_attempt(reset: PasswordReset, now: datetime) -> None:
    if now >= reset.failure_window_ends_at:
        reset.failure_count = 0
        reset.failure_window_ends_at = now + FAILURE_WINDOW
    if reset.failure_count >= MAX_FAILURE_COUNT:
        raise RateLimitError(math.ceil((reset.failure_window_ends_at - now).total_seconds()))
    reset.failure_count += 1


async def reset_password(
    session: AsyncSession, request: ResetPasswordRequest, now: datetime
) -> bool:
    """Return False for an unusable code. An exception would roll back the failure count."""
    account = await lock_account_by_email(session, request.email)
    if account is None:
        return False
    reset = await session.get(PasswordReset, account.id, with_for_update=True)
    if reset is None:
        return False
    count_attempt(reset, now)
    if reset.code_expires_at is None or reset.code_expires_at <= now:
        return False
    if not await verify_password("".join(request.code.split()), reset.code_hash):
        return False
    account.password_hash = await hash_password(request.password)
    await session.delete(reset)
    await revoke_account_tokens(session, account.id)
    return True
