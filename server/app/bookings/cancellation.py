"""Cancellation of one booking, and of all open bookings of an artist or client."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.artists.flags import flag_artist
from app.bookings import rules
from app.bookings.notices import notify_party
from app.bookings.requests import decline_booking
from app.bookings.state import change_booking_status, close_room, lock_booking, lock_own_booking
from app.core.errors import ConflictError
from app.models.artist_flag import FlagKind
from app.models.booking import Booking, BookingStatus, Party
from app.models.notification import NotificationKind


async def apply_cancellation(
    session: AsyncSession, booking: Booking, party: Party, reason: str | None, now: datetime
) -> None:
    booking.cancel_reason = reason or None
    await change_booking_status(session, booking, rules.CANCELLED_STATUSES[party], now)
    recipient = rules.get_other_party(party)
    await notify_party(session, booking, recipient, NotificationKind.BOOKING_CANCELLED, now)


async def cancel_booking(
    session: AsyncSession, booking_id: UUID, user_id: UUID, reason: str | None, now: datetime
) -> None:
    booking = await lock_own_booking(session, booking_id, user_id)
    party = rules.get_party(booking, user_id)
    cancelled_status = rules.CANCELLED_STATUSES[party]
    if booking.status is cancelled_status:
        return
    if not rules.can_transition(rules.get_effective_status(booking, now), cancelled_status):
        raise ConflictError("not_cancellable", "This session can't be cancelled.")
    if now >= booking.start_at:
        raise ConflictError("already_started", "This session has already started.")
    await apply_cancellation(session, booking, party, reason, now)
    if party is Party.ARTIST and rules.is_late_cancellation(booking, now):
        flag_artist(session, booking, FlagKind.LATE_CANCELLATION, now)


async def end_open_bookings(
    session: AsyncSession,
    *,
    party: Party,
    artist_id: UUID | None = None,
    client_id: UUID | None = None,
    reason: str | None,
    now: datetime,
) -> None:
    """End the bookings of `artist_id`, `client_id` or the pair, on behalf of `party`.

    Serves block, suspension and account deletion, and creates no flags. A booking that has
    started keeps its status: its room closes, and the attendance rules decide the outcome.
    """
    if artist_id is None and client_id is None:
        raise ValueError("end_open_bookings requires artist_id or client_id")
    statement = select(Booking).where(
        col(Booking.status).in_((BookingStatus.REQUESTED, *rules.OCCUPYING_STATUSES)),
        Booking.start_at > now - rules.MAX_ROOM_TIME_AFTER_START,
        Booking.room_closes_at > now,
    )
    if artist_id is not None:
        statement = statement.where(Booking.artist_id == artist_id)
    if client_id is not None:
        statement = statement.where(Booking.client_id == client_id)

    # A fixed order of artist locks prevents a deadlock between two clients' deletions.
    for booking in (await session.exec(statement.order_by(col(Booking.artist_id)))).all():
        await lock_booking(session, booking)
        status = rules.get_effective_status(booking, now)
        if status is BookingStatus.REQUESTED and party is Party.ARTIST:
            await decline_booking(session, booking, None, now)
        elif now < booking.start_at and rules.can_transition(
            status, rules.CANCELLED_STATUSES[party]
        ):
            await apply_cancellation(session, booking, party, reason, now)
        else:
            close_room(session, booking, now)
