"""The private notes and recommended products of one booking."""

from uuid import UUID

from sqlalchemy import Label, bindparam, func, select
from sqlalchemy.orm import Mapped
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.bookings.state import get_own_booking, lock_own_booking
from app.core.database import fetch_rows
from app.core.errors import ConflictError
from app.events.outbox import get_user_topic, queue_change
from app.events.schemas import ChangedResource
from app.models.booking import Booking
from app.models.session_note import SessionNote
from app.notes.schemas import OwnSessionNote, SessionNoteUpdate


def build_previous_text(column: Mapped[str], name: str) -> Label[str]:
    """The latest non-empty value of `column` among the pair's bookings before `start_at`."""
    latest_text = (
        select(column)
        .join_from(Booking, SessionNote)
        .where(
            col(Booking.artist_id) == bindparam("artist_id"),
            col(Booking.client_id) == bindparam("client_id"),
            col(Booking.start_at) < bindparam("start_at"),
            column != "",
        )
        .order_by(col(Booking.start_at).desc())
        .limit(1)
    )
    return func.coalesce(latest_text.scalar_subquery(), "").label(name)


SELECT_PREVIOUS_TEXTS = select(
    build_previous_text(col(SessionNote.private_notes), "previous_notes"),
    build_previous_text(col(SessionNote.recommended_products), "previous_products"),
)


async def find_note(session: AsyncSession, booking_id: UUID) -> SessionNote | None:
    note: SessionNote | None = await session.scalar(
        select(SessionNote).filter_by(booking_id=booking_id)
    )
    return note


async def fetch_own_note(
    session: AsyncSession, booking: Booking, note: SessionNote | None
) -> OwnSessionNote:
    parameters = booking.model_dump(include={"artist_id", "client_id", "start_at"})
    [previous_texts] = await fetch_rows(session, SELECT_PREVIOUS_TEXTS, parameters)
    note_fields = note.model_dump() if note else {"booking_id": booking.id}
    return OwnSessionNote.model_validate(note_fields | previous_texts)


async def get_note(session: AsyncSession, booking_id: UUID, artist_id: UUID) -> OwnSessionNote:
    booking = await get_own_booking(session, booking_id, artist_id)
    return await fetch_own_note(session, booking, await find_note(session, booking_id))


def apply_text(note: SessionNote, update: SessionNoteUpdate, field_name: str) -> bool:
    """Copy the text `field_name` to `note`, and return whether it changed.

    Repeating a save succeeds at any version, so a device can resend one that got no answer.
    """
    version_name = f"{field_name}_version"
    text = getattr(update, field_name)
    if text is None or text == getattr(note, field_name):
        return False
    current_version = getattr(note, version_name)
    if getattr(update, version_name) not in (None, current_version):
        raise ConflictError("note_changed", "A different version was saved in the meantime.")
    note.sqlmodel_update({field_name: text, version_name: current_version + 1})
    return True


async def save_note(
    session: AsyncSession, booking_id: UUID, artist_id: UUID, update: SessionNoteUpdate
) -> OwnSessionNote:
    booking = await lock_own_booking(session, booking_id, artist_id)
    if booking.confirmed_at is None:
        raise ConflictError("not_accepted", "You can add notes once you accept the request.")
    note = await find_note(session, booking_id) or SessionNote(booking_id=booking_id)
    apply_text(note, update, "private_notes")
    if apply_text(note, update, "recommended_products"):
        client_topic = get_user_topic(booking.client_id)
        queue_change(session, client_topic, ChangedResource.BOOKING, booking_id)
    session.add(note)
    queue_change(session, get_user_topic(artist_id), ChangedResource.NOTE, booking_id)
    return await fetch_own_note(session, booking, note)
