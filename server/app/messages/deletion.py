from uuid import UUID

from sqlalchemy import delete, or_, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.booking import Booking
from app.models.message import Message


async def delete_sent_messages(session: AsyncSession, user_id: UUID) -> None:
    """Delete what an artist or a client wrote, and clear the unread counts of those chats."""
    await session.exec(delete(Message).where(col(Message.sender_id) == user_id))
    await session.exec(
        update(Booking)
        .where(
            or_(col(Booking.artist_id) == user_id, col(Booking.client_id) == user_id),
            col(Booking.artist_unread_count) + Booking.client_unread_count > 0,
        )
        .values(artist_unread_count=0, client_unread_count=0)
    )
