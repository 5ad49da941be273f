"""Creates accounts for the end-to-end tests."""

from uuid import UUID

from fastapi import APIRouter
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.schemas import ApiModel
from app.dependencies import Now, Session
from app.models.account import Account
from app.models.artist import Artist, ArtistRole, ArtistStatus
from app.models.client import Client
from dev import factories

router = APIRouter()


class ArtistOptions(ApiModel):
    role: ArtistRole = ArtistRole.ARTIST
    status: ArtistStatus = ArtistStatus.APPROVED
    display_name: str = "Amara Okafor"
    time_zone: str = "UTC"
    session_minutes: int = 60
    is_always_available: bool = False


class ClientOptions(ApiModel):
    first_name: str = "Priya"
    time_zone: str = "UTC"


class CreatedUser(ApiModel):
    id: UUID
    email: str
    password: str = factories.TEST_PASSWORD


async def describe_user(session: AsyncSession, user: Artist | Client) -> CreatedUser:
    account = await session.get_one(Account, user.auth_subject)
    return CreatedUser(id=user.id, email=account.email)


@router.post("/artists")
async def create_artist(options: ArtistOptions, session: Session, now: Now) -> CreatedUser:
    fields = options.model_dump(exclude={"is_always_available"})
    artist = await factories.insert_artist(session, now, **fields)
    if options.is_always_available:
        factories.insert_full_availability(session, artist)
    return await describe_user(session, artist)


@router.post("/clients")
async def create_client(options: ClientOptions, session: Session, now: Now) -> CreatedUser:
    client = await factories.insert_client(session, now, **options.model_dump())
    return await describe_user(session, client)
