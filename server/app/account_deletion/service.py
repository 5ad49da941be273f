"""Deletes an account. The anonymized artist or client row remains for the other party's history."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, func, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.adapters.storage import FileStorage
from app.artists.locks import lock_artist
from app.artists.service import queue_account_change
from app.auth.principal import Principal, Role, build_session_expired_error
from app.bookings.cancellation import end_open_bookings
from app.clients.erasure import erase_artist_records, erase_client_records
from app.core.errors import InvalidInputError
from app.core.security import verify_password
from app.events.outbox import DIRECTORS_TOPIC, queue_change
from app.events.schemas import ChangedResource
from app.images.files import delete_images_after_commit
from app.messages.deletion import delete_sent_messages
from app.models.account import Account
from app.models.application import Application
from app.models.artist import ArtistStatus
from app.models.artist_flag import ArtistFlag
from app.models.availability import Availability
from app.models.booking import Booking, BookingStatus, Party
from app.models.client import Client
from app.models.device_registration import DeviceRegistration
from app.models.director_action import DirectorAction
from app.models.notification import Notification
from app.models.portfolio_image import PortfolioImage
from app.support.deletion import delete_artist_tickets

CANCEL_REASON = "This account was closed."
ANONYMOUS_ARTIST_FIELDS = {
    # A draft is not listed, bookable, reviewable or reinstatable.
    "status": ArtistStatus.DRAFT,
    "listed": False,
    "suspension_reason": None,
    "display_name": "Former artist",
    "bio": "",
    "specialties": [],
    "time_zone": "UTC",
    "avatar_path": None,
}
ANONYMOUS_CLIENT_FIELDS = {"first_name": "Former client", "time_zone": "UTC"}
# The statuses whose cancel_reason each party wrote.
ARTIST_REASON_STATUSES = (BookingStatus.DECLINED, BookingStatus.CANCELLED_ARTIST)
CLIENT_REASON_STATUSES = (BookingStatus.CANCELLED_CLIENT,)


async def delete_account(
    session: AsyncSession, storage: FileStorage, user: Principal, password: str, now: datetime
) -> None:
    # Waits for the writes that this account has in flight; later ones answer 401.
    account = await session.get(Account, user.account_id, with_for_update=True)
    if account is None:
        raise build_session_expired_error()
    if not await verify_password(password, account.password_hash):
        raise InvalidInputError("password", "That password isn't right.", "wrong_password")

    await delete_notifications(session, user.id)
    if user.role is Role.CLIENT:
        await erase_client(session, user.id, now)
    else:
        await erase_artist(session, storage, user.id, now)
    await delete_sent_messages(session, user.id)
    await session.exec(delete(DeviceRegistration).filter_by(user_id=user.id))
    # Cascades to the refresh tokens and the reset code, and clears auth_subject.
    await session.delete(account)
    # Another open device refetches, receives 401 and signs out.
    queue_account_change(session, user.id)


async def erase_artist(
    session: AsyncSession, storage: FileStorage, artist_id: UUID, now: datetime
) -> None:
    artist = await lock_artist(session, artist_id)
    # Anonymized first, so that the cancellation notices do not hold her name.
    avatar_path = artist.avatar_path
    artist.sqlmodel_update(ANONYMOUS_ARTIST_FIELDS)
    await erase_reasons(session, col(Booking.artist_id) == artist_id, ARTIST_REASON_STATUSES)
    await end_open_bookings(
        session, party=Party.ARTIST, artist_id=artist_id, reason=CANCEL_REASON, now=now
    )
    portfolio_paths = await session.exec(
        select(PortfolioImage.storage_path).filter_by(artist_id=artist_id)
    )
    screenshot_paths = await delete_artist_tickets(session, artist_id)
    delete_images_after_commit(session, storage, [avatar_path, *portfolio_paths, *screenshot_paths])
    for model in (PortfolioImage, Application, Availability, ArtistFlag, DirectorAction):
        await session.exec(delete(model).filter_by(artist_id=artist_id))
    await erase_artist_records(session, artist_id)
    for resource in (ChangedResource.ACCOUNT, ChangedResource.APPLICATION):
        queue_change(session, DIRECTORS_TOPIC, resource, artist_id)


async def erase_client(session: AsyncSession, client_id: UUID, now: datetime) -> None:
    # Waits for her artists' writes about her. The fixed order prevents a deadlock.
    artist_ids = await session.exec(
        select(Booking.artist_id).filter_by(client_id=client_id).distinct()
    )
    for artist_id in sorted(artist_ids):
        await lock_artist(session, artist_id)
    await session.exec(update(Client).filter_by(id=client_id).values(ANONYMOUS_CLIENT_FIELDS))
    await erase_reasons(session, col(Booking.client_id) == client_id, CLIENT_REASON_STATUSES)
    await end_open_bookings(
        session, party=Party.CLIENT, client_id=client_id, reason=CANCEL_REASON, now=now
    )
    await session.exec(
        update(Booking).filter_by(client_id=client_id).values(goal_note="", client_products="")
    )
    await erase_client_records(session, client_id)


async def erase_reasons(
    session: AsyncSession, is_party: ColumnElement[bool], statuses: tuple[BookingStatus, ...]
) -> None:
    await session.exec(
        update(Booking)
        .where(is_party, col(Booking.status).in_(statuses))
        .values(cancel_reason=None)
    )


async def delete_notifications(session: AsyncSession, user_id: UUID) -> None:
    """Delete the user's notifications, and the other parties' that contain the user's name."""
    await session.exec(delete(Notification).filter_by(recipient_id=user_id))
    is_party = or_(Booking.artist_id == user_id, Booking.client_id == user_id)
    # As a join, the planner scans every notification.
    booking_ids = func.array(select(Booking.id).where(is_party).scalar_subquery())
    await session.exec(
        delete(Notification).where(col(Notification.subject_id) == func.any(booking_ids))
    )
