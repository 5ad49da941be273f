"""A ticket's lifecycle: open, answered by a director, open again after her reply, closed."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.artists.locks import lock_artist
from app.auth.principal import Principal, Role
from app.bookings.state import get_own_booking
from app.core.errors import ConflictError, NotFoundError
from app.core.idempotency import find_by_idempotency_key
from app.director.audit import record_action
from app.events.outbox import DIRECTORS_TOPIC, get_user_topic, queue_change
from app.events.schemas import ChangedResource
from app.messages.rules import get_next_sent_at
from app.models.director_action import DirectorActionKind
from app.models.notification import NotificationKind
from app.models.support_ticket import SupportReply, SupportTicket, TicketStatus
from app.notifications.service import create_notification
from app.support.schemas import TicketRequest
from app.support.screenshots import attach_screenshot

MAX_EXCERPT_LENGTH = 140


def queue_ticket_change(session: AsyncSession, ticket: SupportTicket) -> None:
    for topic in (get_user_topic(ticket.artist_id), DIRECTORS_TOPIC):
        queue_change(session, topic, ChangedResource.TICKET, ticket.id)


async def create_ticket(
    session: AsyncSession,
    artist_id: UUID,
    request: TicketRequest,
    idempotency_key: str | None,
    now: datetime,
) -> SupportTicket:
    await lock_artist(session, artist_id)
    existing_ticket = await find_by_idempotency_key(
        session, SupportTicket, idempotency_key, artist_id=artist_id
    )
    if existing_ticket:
        return existing_ticket
    if request.booking_id:
        await get_own_booking(session, request.booking_id, artist_id)
    ticket = SupportTicket(
        artist_id=artist_id,
        booking_id=request.booking_id,
        category=request.category,
        description=request.description,
        idempotency_key=idempotency_key,
        created_at=now,
        updated_at=now,
    )
    if request.screenshot_id:
        await attach_screenshot(session, ticket, request.screenshot_id, now)
    session.add(ticket)
    queue_ticket_change(session, ticket)
    return ticket


async def lock_ticket(session: AsyncSession, ticket_id: UUID, user: Principal) -> SupportTicket:
    ticket = await session.get(SupportTicket, ticket_id, with_for_update={"key_share": True})
    if ticket is None or (user.role is not Role.DIRECTOR and ticket.artist_id != user.id):
        raise NotFoundError("ticket")
    return ticket


def change_ticket_status(
    session: AsyncSession, ticket: SupportTicket, status: TicketStatus, now: datetime
) -> None:
    ticket.status = status
    ticket.updated_at = get_next_sent_at(ticket.updated_at, now)
    queue_ticket_change(session, ticket)


async def add_reply(
    session: AsyncSession,
    ticket_id: UUID,
    author: Principal,
    body: str,
    idempotency_key: str | None,
    now: datetime,
) -> SupportReply:
    ticket = await lock_ticket(session, ticket_id, author)
    existing_reply = await find_by_idempotency_key(
        session, SupportReply, idempotency_key, ticket_id=ticket_id, author_id=author.id
    )
    if existing_reply:
        return existing_reply
    if ticket.status is TicketStatus.CLOSED:
        raise ConflictError("ticket_closed", "This ticket is closed.")

    is_from_director = author.role is Role.DIRECTOR
    status = TicketStatus.ANSWERED if is_from_director else TicketStatus.OPEN
    change_ticket_status(session, ticket, status, now)
    reply = SupportReply(
        ticket_id=ticket_id,
        author_id=author.id,
        is_from_director=is_from_director,
        body=body,
        idempotency_key=idempotency_key,
        sent_at=ticket.updated_at,
    )
    session.add(reply)
    if is_from_director:
        kind = DirectorActionKind.TICKET_ANSWERED
        record_action(session, kind, director_id=author.id, artist_id=ticket.artist_id, now=now)
        notify_of_answer(session, ticket, body, now)
    return reply


def notify_of_answer(
    session: AsyncSession, ticket: SupportTicket, body: str, now: datetime
) -> None:
    create_notification(
        session,
        recipient_id=ticket.artist_id,
        kind=NotificationKind.TICKET_ANSWERED,
        title="Support replied to your ticket",
        body=body if len(body) <= MAX_EXCERPT_LENGTH else f"{body[:MAX_EXCERPT_LENGTH]}…",
        subject_id=ticket.id,
        now=now,
    )


async def close_ticket(
    session: AsyncSession, ticket_id: UUID, user: Principal, now: datetime
) -> None:
    ticket = await lock_ticket(session, ticket_id, user)
    if ticket.status is TicketStatus.CLOSED:
        return
    change_ticket_status(session, ticket, TicketStatus.CLOSED, now)
    if user.role is Role.DIRECTOR:
        kind = DirectorActionKind.TICKET_CLOSED
        record_action(session, kind, director_id=user.id, artist_id=ticket.artist_id, now=now)
