from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from app.bookings.conditions import IS_OVERDUE
from app.bookings.due_bookings import process_due_bookings
from app.bookings.notices import notify_party
from app.bookings.state import change_booking_status, lock_booking
from app.jobs import Job
from app.models.booking import Booking, BookingStatus, Party
from app.models.notification import NotificationKind
from app.resources import Resources


async def expire_request(session: AsyncSession, booking: Booking, now: datetime) -> None:
    await lock_booking(session, booking)
    if booking.status is BookingStatus.REQUESTED:
        await change_booking_status(session, booking, BookingStatus.EXPIRED, now)
        await notify_party(session, booking, Party.CLIENT, NotificationKind.BOOKING_EXPIRED, now)


async def expire_requests(resources: Resources) -> None:
    await process_due_bookings(resources, IS_OVERDUE, expire_request)


JOBS = [Job(expire_requests, timedelta(seconds=15))]
