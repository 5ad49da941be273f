from fastapi import APIRouter

from app.availability import service
from app.availability.schemas import AvailabilitySettings
from app.dependencies import ApprovedArtist, Session

router = APIRouter(tags=["availability"])


@router.get("/availability")
async def get_availability(artist: ApprovedArtist, session: Session) -> AvailabilitySettings:
    return await service.get_availability(session, artist.id)


@router.put("/availability")
async def replace_availability(
    body: AvailabilitySettings, artist: ApprovedArtist, session: Session
) -> AvailabilitySettings:
    """Replace all rows and both booking rules. No booking is cancelled."""
    await service.replace_availability(session, artist.id, body)
    return await service.get_availability(session, artist.id)
