from datetime import timedelta

from sqlalchemy import distinct, func
from sqlmodel import and_, col, or_, select

from app.bookings.rules import NO_SHOW_AFTER_START
from app.bookings.statements import has_status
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


async def settle_closed_rooms(resources: Resources) -> None:
    now = resources.clock()
    has_no_show = and_(
        Booking.start_at <= now - NO_SHOW_AFTER_START, len(Party) > JOINED_PARTY_COUNT
    )
    statement = select(Booking.id).where(
        has_status(Booking, *UNSETTLED_STATUSES),
        Booking.start_at <= now,
        or_(Booking.room_closes_at <= now, has_no_show),
    )
    async with resources.database.open_read_session() as session:
        booking_ids = (await session.exec(statement)).all()
    for booking_id in booking_ids:
        async with resources.open_transaction() as session:
            await settle_booking(session, booking_id, now)


JOBS = [Job(settle_closed_rooms, timedelta(seconds=5))]
