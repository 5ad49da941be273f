from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.artists.rules import is_listed
from app.availability import slots
from app.availability.rules import Interval
from app.core.errors import InvalidInputError, NotFoundError
from app.core.schemas import ApiModel, Instant
from app.dependencies import AnyClient, Now, Session
from app.models.artist import Artist

MAX_RANGE = timedelta(days=31)

router = APIRouter(tags=["client"])


class Slot(ApiModel):
    start_at: datetime


class SlotList(ApiModel):
    items: list[Slot]


@router.get("/client/artists/{artist_id}/slots")
async def list_slots(
    artist_id: UUID,
    range_start: Annotated[Instant, Query(alias="from")],
    range_end: Annotated[Instant, Query(alias="to")],
    _client: AnyClient,
    session: Session,
    now: Now,
) -> SlotList:
    if not range_start < range_end <= range_start + MAX_RANGE:
        raise InvalidInputError("to", "Choose a range of at most 31 days.")
    artist = await session.get(Artist, artist_id)
    if artist is None or not is_listed(artist):
        raise NotFoundError("artist")
    start_times = await slots.list_slots(session, artist, Interval(range_start, range_end), now)
    return SlotList(items=[Slot(start_at=start_at) for start_at in start_times])
