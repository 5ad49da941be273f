from datetime import timedelta

from sqlmodel import select

from app.bookings.notices import notify_party
from app.bookings.state import change_booking_status, lock_booking
from app.bookings.statements import IS_OVERDUE
from app.jobs import Job
from app.models.booking import Booking, BookingStatus, Party
from app.models.notification import NotificationKind
from app.resources import Resources


async def expire_requests(resources: Resources) -> None:
    now = resources.clock()
    async with resources.database.open_read_session() as session:
        result = await session.exec(select(Booking.id).where(IS_OVERDUE), params={"now": now})
        booking_ids = result.all()
    # One transaction per booking holds at most one artist lock at a time.
    for booking_id in booking_ids:
        async with resources.open_transaction() as session:
            booking = await session.get_one(Booking, booking_id)
            await lock_booking(session, booking)
            if booking.status is BookingStatus.REQUESTED:
                await change_booking_status(session, booking, BookingStatus.EXPIRED, now)
                kind = NotificationKind.BOOKING_EXPIRED
                await notify_party(session, booking, Party.CLIENT, kind, now)


JOBS = [Job(expire_requests, timedelta(seconds=15))]
