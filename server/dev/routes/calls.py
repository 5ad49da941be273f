"""Simulates the passing of time in a room, for the end-to-end tests."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlmodel import select

from app.bookings.state import lock_booking, queue_booking_change
from app.calls.attendance import list_connections
from app.core.schemas import ApiModel
from app.dependencies import Session
from app.models.booking import Booking
from app.models.room_connection import MediaInterval, RoomConnection

router = APIRouter()


class TimeAdvance(ApiModel):
    minutes: float


@router.post("/bookings/{booking_id}/advance-time", status_code=204)
async def advance_room_time(booking_id: UUID, body: TimeAdvance, session: Session) -> None:
    """Move the booking and its attendance into the past. Open connections stay present."""
    offset = timedelta(minutes=body.minutes)
    booking = await session.get_one(Booking, booking_id)
    await lock_booking(session, booking)
    booking.start_at -= offset
    booking.end_at -= offset
    booking.room_closes_at -= offset
    for connection in await list_connections(session, booking_id):
        connection.joined_at -= offset
        connection.closed_at = connection.closed_at and connection.closed_at - offset
    statement = (
        select(MediaInterval).join(RoomConnection).where(RoomConnection.booking_id == booking_id)
    )
    for interval in await session.exec(statement):
        interval.started_at -= offset
        interval.ended_at = interval.ended_at and interval.ended_at - offset
    queue_booking_change(session, booking)
