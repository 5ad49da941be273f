"""Account creation and password verification."""

from datetime import datetime

from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.schemas import ClientSignupRequest
from app.core.errors import ConflictError, UnauthorizedError
from app.core.security import hash_password, verify_password
from app.models.account import Account, AccountKind
from app.models.artist import Artist, ArtistRole, ArtistStatus
from app.models.client import Client


async def create_account(
    session: AsyncSession, email: str, password: str, kind: AccountKind, now: datetime
) -> Account:
    password_hash = await hash_password(password)
    account = Account(email=email, password_hash=password_hash, kind=kind, created_at=now)
    session.add(account)
    try:
        await session.flush()
    except IntegrityError:
        message = "An account with this e-mail already exists."
        raise ConflictError("email_taken", message, {"email": message}) from None
    return account


async def create_artist_account(
    session: AsyncSession, email: str, password: str, now: datetime
) -> Account:
    account = await create_account(session, email, password, AccountKind.ARTIST, now)
    session.add(Artist(auth_subject=account.id, created_at=now))
    return account


async def create_director_account(
    session: AsyncSession, email: str, password: str, now: datetime
) -> Account:
    account = await create_account(session, email, password, AccountKind.ARTIST, now)
    session.add(
        Artist(
            auth_subject=account.id,
            role=ArtistRole.DIRECTOR,
            status=ArtistStatus.APPROVED,
            display_name="Beauty director",
            created_at=now,
        )
    )
    return account


async def create_client_account(
    session: AsyncSession, request: ClientSignupRequest, now: datetime
) -> Account:
    account = await create_account(
        session, request.email, request.password, AccountKind.CLIENT, now
    )
    session.add(
        Client(
            auth_subject=account.id,
            first_name=request.first_name,
            time_zone=request.time_zone,
            created_at=now,
        )
    )
    return account


async def verify_credentials(session: AsyncSession, email: str, password: str) -> Account:
    """An unknown `email` and a wrong `password` take the same time and raise the same error."""
    error = UnauthorizedError("invalid_credentials", "That e-mail and password don't match.")
    account = (await session.exec(select(Account).where(Account.email == email))).first()
    is_valid = await verify_password(password, account.password_hash if account else None)
    if account is None or not is_valid:
        raise error
    # A reset or a deletion may have committed during the verification.
    statement = (
        select(Account.password_hash).filter_by(id=account.id).with_for_update(key_share=True)
    )
    if (await session.exec(statement)).first() != account.password_hash:
        raise error
    return account
