from fastapi import APIRouter

from app.artists.schemas import OwnArtist
from app.dependencies import ArtistOrDirector, Session
from app.models.account import Account
from app.models.artist import Artist

router = APIRouter(tags=["artists"])


@router.get("/me")
async def get_me(principal: ArtistOrDirector, session: Session) -> OwnArtist:
    artist = await session.get_one(Artist, principal.id)
    account = await session.get_one(Account, principal.account_id)
    return OwnArtist.model_validate({**artist.model_dump(), "email": account.email})
