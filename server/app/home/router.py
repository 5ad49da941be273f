from zoneinfo import ZoneInfo

from fastapi import APIRouter

from app.dependencies import ApprovedArtist, Now, Session
from app.home import queries
from app.home.schemas import Home

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(artist: ApprovedArtist, session: Session, now: Now) -> Home:
    return await queries.get_home(session, artist.id, ZoneInfo(artist.time_zone), now)
