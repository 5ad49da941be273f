"""Issues, rotates and revokes token pairs."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.principal import create_access_token
from app.auth.schemas import TokenPair
from app.core.security import generate_secret, hash_secret
from app.core.settings import Settings
from app.models.account import Account, RefreshToken

REFRESH_TOKEN_LIFETIME = timedelta(days=60)
# Android's HTTP client can repeat a POST, so an immediate reuse does not indicate theft.
REUSE_GRACE_PERIOD = timedelta(seconds=30)


def issue_tokens(
    session: AsyncSession,
    account: Account,
    settings: Settings,
    now: datetime,
    family_id: UUID | None = None,
) -> TokenPair:
    refresh_token = generate_secret()
    session.add(
        RefreshToken(
            token_hash=hash_secret(refresh_token),
            account_id=account.id,
            family_id=family_id or uuid4(),
            expires_at=now + REFRESH_TOKEN_LIFETIME,
        )
    )
    access_token = create_access_token(account.id, settings, now)
    return TokenPair(
        account_id=account.id,
        account_kind=account.kind,
        access_token=access_token,
        refresh_token=refresh_token,
    )


async def lock_account(session: AsyncSession, account_id: UUID) -> None:
    """Serialize rotation with revocation, so that no new token outlives a revoked family."""
    await session.exec(
        select(Account.id).where(Account.id == account_id).with_for_update(key_share=True)
    )


async def lock_refresh_token(session: AsyncSession, refresh_token: str) -> RefreshToken | None:
    token_hash = hash_secret(refresh_token)
    stored_token = await session.get(RefreshToken, token_hash)
    if stored_token is None:
        return None
    await lock_account(session, stored_token.account_id)
    return await session.get(RefreshToken, token_hash, populate_existing=True)


async def rotate_tokens(
    session: AsyncSession, refresh_token: str, settings: Settings, now: datetime
) -> TokenPair | None:
    """Return None for an unusable token. An exception would roll back the family's revocation."""
    stored_token = await lock_refresh_token(session, refresh_token)
    if stored_token is None or stored_token.expires_at <= now:
        return None
    if stored_token.rotated_at is None:
        stored_token.rotated_at = now
    elif now - stored_token.rotated_at > REUSE_GRACE_PERIOD:
        await revoke_token_family(session, refresh_token)
        return None
    account = await session.get_one(Account, stored_token.account_id)
    return issue_tokens(session, account, settings, now, stored_token.family_id)


async def revoke_token_family(session: AsyncSession, refresh_token: str) -> None:
    if stored_token := await lock_refresh_token(session, refresh_token):
        await session.exec(
            delete(RefreshToken).where(col(RefreshToken.family_id) == stored_token.family_id)
        )


async def revoke_account_tokens(session: AsyncSession, account_id: UUID) -> None:
    await lock_account(session, account_id)
    await session.exec(delete(RefreshToken).where(col(RefreshToken.account_id) == account_id))
