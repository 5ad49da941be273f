"""The loop that the jobs over bookings share."""

from collections.abc import Awaitable, Callable
from datetime import datetime

import structlog
from sqlalchemy import ColumnElement
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.booking import Booking
from app.resources import Resources

logger = structlog.get_logger()


async def process_due_bookings(
    resources: Resources,
    is_due: ColumnElement[bool],
    process_booking: Callable[[AsyncSession, Booking, datetime], Awaitable[None]],
) -> None:
    """Call `process_booking` for each booking that `is_due`, which may use the parameter `now`.

    One transaction per booking holds at most one artist lock, and keeps a failure from delaying
    the other bookings. `process_booking` locks the booking and checks that it is still due.
    """
    async with resources.database.open_read_session() as session:
        result = await session.exec(
            select(Booking.id).where(is_due), params={"now": resources.clock()}
        )
        booking_ids = result.all()
    for booking_id in booking_ids:
        try:
            async with resources.open_transaction() as session:
                booking = await session.get_one(Booking, booking_id)
                await process_booking(session, booking, resources.clock())
        except Exception:
            logger.exception("job_failed", booking_id=str(booking_id))
