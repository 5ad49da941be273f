from fastapi import APIRouter

from app.applications import service
from app.applications.schemas import ApplicationSubmission, ArtistApplication
from app.dependencies import AnyArtist, Now, Session

router = APIRouter(tags=["applications"])


@router.post("/application", status_code=201)
async def submit_application(
    body: ApplicationSubmission, artist: AnyArtist, session: Session, now: Now
) -> ArtistApplication:
    application = await service.create_application(session, artist.id, body, now)
    return ArtistApplication.model_validate(application)


@router.get("/application")
async def get_latest_application(artist: AnyArtist, session: Session) -> ArtistApplication:
    application = await service.fetch_latest_application(session, artist.id)
    return ArtistApplication.model_validate(application)
