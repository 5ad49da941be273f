from datetime import datetime
from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.bookings.rules import get_other_party, get_party
from app.bookings.state import lock_own_booking
from app.contact_safety.detection import find_contact_spans
from app.core.errors import ConflictError
from app.core.idempotency import find_by_idempotency_key
from app.messages.queries import fetch_writable_until
from app.messages.rules import get_next_sent_at
from app.messages.unread import count_unread_message, queue_messages_change
from app.models.message import Message


async def send_message(
    session: AsyncSession,
    booking_id: UUID,
    sender_id: UUID,
    body: str,
    idempotency_key: str | None,
    now: datetime,
) -> Message:
    """Store the message. One with contact details is stored as blocked, and is not delivered."""
    spans = find_contact_spans(body)
    # The lock is held until the commit, so the order of `sent_at` is the commit order.
    booking = await lock_own_booking(session, booking_id, sender_id)
    existing_message = await find_by_idempotency_key(
        session, Message, idempotency_key, sender_id=sender_id, booking_id=booking_id
    )
    if existing_message:
        return existing_message
    if await fetch_writable_until(session, booking_id, sender_id, now) is None:
        raise ConflictError("chat_read_only", "This chat is read-only.")

    last_sent_at = await session.scalar(
        select(func.max(Message.sent_at)).where(Message.booking_id == booking_id)
    )
    message = Message(
        booking_id=booking_id,
        sender_id=sender_id,
        body=body,
        blocked=bool(spans),
        blocked_spans=[{"start": start, "end": end} for start, end in spans],
        idempotency_key=idempotency_key,
        sent_at=get_next_sent_at(last_sent_at, now),
    )
    session.add(message)
    sender = get_party(booking, sender_id)
    queue_messages_change(session, booking, sender)
    if not message.blocked:
        await count_unread_message(session, booking, get_other_party(sender), now)
    return message
