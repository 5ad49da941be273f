"""Deletes an account. The anonymized artist or client row remains for the other party's history."""

from datetime import datetime

from sqlmodel import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.principal import Principal, Role, build_session_expired_error
from app.bookings.cancellation import end_open_bookings
from app.core.errors import InvalidInputError
from app.core.security import verify_password
from app.models.account import Account
from app.models.booking import Party
from app.models.device_registration import DeviceRegistration
from app.models.notification import Notification

CANCEL_REASON = "This account was closed."


async def delete_account(
    session: AsyncSession, user: Principal, password: str, now: datetime
) -> None:
    account = await session.get(Account, user.account_id, with_for_update={"key_share": True})
    if account is None:
        raise build_session_expired_error()
    if not await verify_password(password, account.password_hash):
        raise InvalidInputError("password", "That password isn't right.", "wrong_password")
    if user.role is Role.CLIENT:
        await end_open_bookings(
            session, party=Party.CLIENT, client_id=user.id, reason=CANCEL_REASON, now=now
        )
    else:
        await end_open_bookings(
            session, party=Party.ARTIST, artist_id=user.id, reason=CANCEL_REASON, now=now
        )
    await session.exec(delete(Notification).filter_by(recipient_id=user.id))
    await session.exec(delete(DeviceRegistration).filter_by(user_id=user.id))
    # Cascades to the refresh tokens and the reset code.
    await session.delete(account)
