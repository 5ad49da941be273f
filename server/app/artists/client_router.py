from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.artists.queries import fetch_listed_artist, fetch_listed_artists
from app.artists.schemas import ListedArtist, ListedArtistPage, ListedArtistQuery
from app.dependencies import AnyClient, Session
from app.images.dependencies import UrlSigner

router = APIRouter(tags=["client"])


@router.get("/client/artists")
async def list_artists(
    query: Annotated[ListedArtistQuery, Query()],
    _client: AnyClient,
    session: Session,
    signer: UrlSigner,
) -> ListedArtistPage:
    return await fetch_listed_artists(session, query, signer)


@router.get("/client/artists/{artist_id}")
async def get_listed_artist(
    artist_id: UUID, _client: AnyClient, session: Session, signer: UrlSigner
) -> ListedArtist:
    return await fetch_listed_artist(session, artist_id, signer)
