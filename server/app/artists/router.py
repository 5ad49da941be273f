from fastapi import APIRouter, UploadFile

from app.artists import service
from app.artists.queries import fetch_own_artist
from app.artists.rules import ensure_not_suspended
from app.artists.schemas import OwnArtist, PreferencesUpdate, ProfileUpdate
from app.dependencies import AnyArtist, AppResources, ArtistOrDirector, Session
from app.images.dependencies import UrlSigner, receive_image

router = APIRouter(tags=["artists"])


@router.get("/me")
async def get_me(principal: ArtistOrDirector, session: Session, signer: UrlSigner) -> OwnArtist:
    return await fetch_own_artist(session, principal.id, signer)


@router.put("/me")
async def update_profile(
    body: ProfileUpdate, artist: AnyArtist, session: Session, signer: UrlSigner
) -> OwnArtist:
    ensure_not_suspended(artist.status)
    await service.update_artist(session, artist.id, body)
    return await fetch_own_artist(session, artist.id, signer)


@router.put("/me/preferences")
async def update_preferences(
    body: PreferencesUpdate, principal: ArtistOrDirector, session: Session, signer: UrlSigner
) -> OwnArtist:
    await service.update_artist(session, principal.id, body)
    return await fetch_own_artist(session, principal.id, signer)


@router.post("/me/avatar")
async def upload_avatar(
    file: UploadFile,
    artist: AnyArtist,
    session: Session,
    resources: AppResources,
    signer: UrlSigner,
) -> OwnArtist:
    """Replaces the avatar, so a repeated request needs no Idempotency-Key."""
    ensure_not_suspended(artist.status)
    upload = await receive_image(file, artist, session, resources)
    await service.replace_avatar(session, resources.storage, artist.id, upload)
    return await fetch_own_artist(session, artist.id, signer)


@router.delete("/me/avatar")
async def remove_avatar(
    artist: AnyArtist, session: Session, resources: AppResources, signer: UrlSigner
) -> OwnArtist:
    await service.replace_avatar(session, resources.storage, artist.id, None)
    return await fetch_own_artist(session, artist.id, signer)
