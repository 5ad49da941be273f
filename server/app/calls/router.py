from uuid import UUID

from fastapi import APIRouter

from app.calls import access, attendance, outcomes, socket_router
from app.calls.schemas import IncomingCallList, RoomAccess
from app.dependencies import AnyClient, AppResources, ApprovedArtist, Now, Session

router = APIRouter(tags=["calls"])
router.include_router(socket_router.router)


@router.post("/bookings/{booking_id}/room")
async def create_room(
    booking_id: UUID, artist: ApprovedArtist, session: Session, resources: AppResources, now: Now
) -> RoomAccess:
    """Issue a token for the WebSocket `/rooms/{booking_id}`, while the room is open."""
    return await access.grant_room_access(session, booking_id, artist.id, resources.settings, now)


@router.post("/bookings/{booking_id}/end-call", status_code=204)
async def end_call(booking_id: UUID, artist: ApprovedArtist, session: Session, now: Now) -> None:
    """Complete the booking if its connected duration is 10 min or more."""
    await outcomes.end_call(session, booking_id, artist.id, now)


@router.post("/client/bookings/{booking_id}/room", tags=["client"])
async def create_client_room(
    booking_id: UUID, client: AnyClient, session: Session, resources: AppResources, now: Now
) -> RoomAccess:
    """Issue a token for the WebSocket `/rooms/{booking_id}`, while the room is open."""
    return await access.grant_room_access(session, booking_id, client.id, resources.settings, now)


@router.get("/client/incoming-calls", tags=["client"])
async def list_incoming_calls(client: AnyClient, session: Session, now: Now) -> IncomingCallList:
    """List the bookings whose artist is in the room now."""
    return IncomingCallList(items=await attendance.list_incoming_calls(session, client.id, now))
