from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.clients import blocking, listing, profiles, queries
from app.clients.schemas import (
    BeautyProfile,
    BeautyProfileUpdate,
    ClientDetail,
    ClientHistoryPage,
    ClientPage,
    ClientQuery,
)
from app.core.pagination import PageQuery
from app.dependencies import ApprovedArtist, Now, Session

router = APIRouter(tags=["clients"])


@router.get("/clients")
async def list_clients(
    query: Annotated[ClientQuery, Query()], artist: ApprovedArtist, session: Session, now: Now
) -> ClientPage:
    """List everyone with a booking that the artist accepted."""
    statement = listing.SELECT_ACCEPTED_CLIENTS
    return await listing.fetch_client_page(session, statement, artist.id, query, now)


@router.get("/clients/blocked")
async def list_blocked_clients(
    query: Annotated[ClientQuery, Query()], artist: ApprovedArtist, session: Session, now: Now
) -> ClientPage:
    """List everyone whom the artist blocked, with or without an accepted booking."""
    statement = listing.SELECT_BLOCKED_CLIENTS
    return await listing.fetch_client_page(session, statement, artist.id, query, now)


@router.get("/clients/{client_id}")
async def get_client_detail(
    client_id: UUID, artist: ApprovedArtist, session: Session, now: Now
) -> ClientDetail:
    return await queries.get_client_detail(session, artist.id, client_id, now)


@router.get("/clients/{client_id}/history")
async def list_client_history(
    client_id: UUID,
    query: Annotated[PageQuery, Query()],
    artist: ApprovedArtist,
    session: Session,
    now: Now,
) -> ClientHistoryPage:
    """List the client's past accepted bookings with their notes, newest first."""
    return await queries.list_client_history(session, artist.id, client_id, query, now)


@router.get("/clients/{client_id}/profile")
async def get_beauty_profile(
    client_id: UUID, artist: ApprovedArtist, session: Session
) -> BeautyProfile:
    return await profiles.get_profile(session, artist.id, client_id)


@router.patch("/clients/{client_id}/profile")
async def update_beauty_profile(
    client_id: UUID, body: BeautyProfileUpdate, artist: ApprovedArtist, session: Session
) -> BeautyProfile:
    return await profiles.update_profile(session, artist.id, client_id, body)


@router.post("/clients/{client_id}/block", status_code=204)
async def block_client(client_id: UUID, artist: ApprovedArtist, session: Session, now: Now) -> None:
    """Stop the client's requests and messages, and end her open bookings without a reason."""
    await blocking.block_client(session, artist.id, client_id, now)


@router.post("/clients/{client_id}/unblock", status_code=204)
async def unblock_client(client_id: UUID, artist: ApprovedArtist, session: Session) -> None:
    await blocking.set_blocked(session, artist.id, client_id, is_blocked=False)
