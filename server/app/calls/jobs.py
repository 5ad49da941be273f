from datetime import timedelta

from sqlalchemy import distinct, func
from sqlmodel import and_, col, or_, select

from app.bookings.conditions import NOW, has_status
from app.bookings.due_bookings import process_due_bookings
from app.bookings.rules import NO_SHOW_AFTER_START
from app.calls.outcomes import UNSETTLED_STATUSES, settle_booking
from app.jobs import Job
from app.models.booking import Booking, Party
from app.models.room_connection import RoomConnection
from app.resources import Resources

JOINED_PARTY_COUNT = (
    select(func.count(distinct(col(RoomConnection.party))))
    .where(RoomConnection.booking_id == Booking.id)
    .scalar_subquery()
)
HAS_NO_SHOW = and_(
    col(Booking.start_at) <= NOW - NO_SHOW_AFTER_START, len(Party) > JOINED_PARTY_COUNT
)
NEEDS_OUTCOME = and_(
    has_status(Booking, *UNSETTLED_STATUSES),
    col(Booking.start_at) <= NOW,
    or_(col(Booking.room_closes_at) <= NOW, HAS_NO_SHOW),
)


async def settle_closed_rooms(resources: Resources) -> None:
    await process_due_bookings(resources, NEEDS_OUTCOME, settle_booking)


JOBS = [Job(settle_closed_rooms, timedelta(seconds=5))]
