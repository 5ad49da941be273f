from uuid import UUID

from fastapi import APIRouter

from app.dependencies import ApprovedArtist, Session
from app.notes import service
from app.notes.schemas import OwnSessionNote, SessionNoteUpdate

router = APIRouter(tags=["notes"])


@router.get("/bookings/{booking_id}/note")
async def get_session_note(
    booking_id: UUID, artist: ApprovedArtist, session: Session
) -> OwnSessionNote:
    return await service.get_note(session, booking_id, artist.id)


@router.put("/bookings/{booking_id}/note")
async def save_session_note(
    booking_id: UUID, body: SessionNoteUpdate, artist: ApprovedArtist, session: Session
) -> OwnSessionNote:
    return await service.save_note(session, booking_id, artist.id, body)
