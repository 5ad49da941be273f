"""Resolves an access token to the user who holds it."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    Executable,
    String,
    bindparam,
    literal_column,
    null,
    select,
    type_coerce,
    union_all,
)
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import fetch_row
from app.core.errors import UnauthorizedError
from app.core.security import decode_token, encode_token
from app.core.settings import Settings
from app.models.account import Account
from app.models.artist import Artist, ArtistStatus
from app.models.client import Client

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ACCESS_TOKEN_AUDIENCE = "access"


class Role(StrEnum):
    ARTIST = "artist"
    DIRECTOR = "director"
    CLIENT = "client"


@dataclass(frozen=True)
class Principal:
    # An Artist.id or a Client.id.
    id: UUID
    account_id: UUID
    role: Role
    # None for a client.
    status: ArtistStatus | None
    time_zone: str
    token_expires_at: datetime


SELECT_USER: Executable = union_all(
    select(
        col(Artist.id),
        type_coerce(col(Artist.role), String).label("role"),
        col(Artist.status),
        col(Artist.time_zone),
    ).where(col(Artist.auth_subject) == bindparam("account_id")),
    select(col(Client.id), literal_column("'client'"), null(), col(Client.time_zone)).where(
        col(Client.auth_subject) == bindparam("account_id")
    ),
)
LOCK_ACCOUNT = (
    select(col(Account.id))
    .where(col(Account.id) == bindparam("account_id"))
    .with_for_update(read=True, key_share=True)
)


def build_session_expired_error() -> UnauthorizedError:
    return UnauthorizedError("unauthorized", "Please sign in again.")


def create_access_token(account_id: UUID, settings: Settings, now: datetime) -> str:
    claims = {"sub": str(account_id)}
    expires_at = now + ACCESS_TOKEN_LIFETIME
    return encode_token(claims, ACCESS_TOKEN_AUDIENCE, expires_at, settings.jwt_secret)


async def authenticate_token(
    session: AsyncSession, access_token: str, settings: Settings, now: datetime
) -> Principal:
    """Role and status come from the database, so a change applies to tokens already issued."""
    claims = decode_token(access_token, ACCESS_TOKEN_AUDIENCE, now, settings.jwt_secret)
    if claims is None:
        raise build_session_expired_error()
    account_id = UUID(claims["sub"])
    user = await fetch_row(session, SELECT_USER, {"account_id": account_id})
    if user is None:
        raise build_session_expired_error()
    return Principal(
        id=user["id"],
        account_id=account_id,
        role=Role(user["role"]),
        status=user["status"],
        time_zone=user["time_zone"],
        token_expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )


async def prevent_account_deletion(session: AsyncSession, principal: Principal) -> None:
    """Make a deletion wait for this transaction, so that it also erases what this one writes."""
    if await fetch_row(session, LOCK_ACCOUNT, {"account_id": principal.account_id}) is None:
        raise build_session_expired_error()
