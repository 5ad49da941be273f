from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query

from app.core.schemas import CalendarDate
from app.dependencies import ApprovedArtist, Now, Session
from app.earnings import queries
from app.earnings.schemas import Earnings

router = APIRouter(tags=["earnings"])


@router.get("/earnings")
async def get_earnings(
    artist: ApprovedArtist,
    session: Session,
    now: Now,
    last_month: Annotated[CalendarDate | None, Query(alias="lastMonth")] = None,
) -> Earnings:
    """`lastMonth` is any date in the last month to return, by default today."""
    zone = ZoneInfo(artist.time_zone)
    last_month = last_month or now.astimezone(zone).date()
    return await queries.get_earnings(session, artist.id, zone, last_month, now)
