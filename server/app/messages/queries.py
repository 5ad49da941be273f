"""Reads a booking's chat as one party sees it."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, case, not_, or_, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import fetch_row, fetch_rows
from app.core.errors import NotFoundError
from app.core.pagination import (
    PageQuery,
    build_page,
    build_page_parameters,
    is_after_cursor,
)
from app.messages.rules import get_writable_until
from app.messages.schemas import ChatMessagePage
from app.models.artist import Artist, ArtistStatus
from app.models.booking import Booking
from app.models.client import Client
from app.models.client_record import ClientRecord
from app.models.message import Message

USER_ID: Any = bindparam("user_id")
IS_SENDER = col(Message.sender_id) == USER_ID

CAN_PARTIES_CHAT = and_(
    col(Artist.status) == ArtistStatus.APPROVED,
    col(Artist.auth_subject).is_not(None),
    col(Client.auth_subject).is_not(None),
    col(ClientRecord.is_blocked).is_not(True),
)
SELECT_CHAT_STATE = (
    select(
        col(Booking.status),
        col(Booking.expires_at),
        col(Booking.end_at),
        CAN_PARTIES_CHAT.label("can_parties_chat"),
    )
    .join(Artist, col(Artist.id) == Booking.artist_id)
    .join(Client, col(Client.id) == Booking.client_id)
    .outerjoin(
        ClientRecord,
        and_(
            col(ClientRecord.artist_id) == Booking.artist_id,
            col(ClientRecord.client_id) == Booking.client_id,
        ),
    )
    .where(
        col(Booking.id) == bindparam("booking_id"),
        or_(col(Booking.artist_id) == USER_ID, col(Booking.client_id) == USER_ID),
    )
)

SELECT_NEWEST_MESSAGES: Select[Any] = (
    select(
        col(Message.id),
        col(Message.booking_id),
        col(Message.sender_id),
        col(Message.body),
        col(Message.blocked),
        col(Message.blocked_spans),
        case((IS_SENDER, col(Message.idempotency_key))).label("idempotency_key"),
        col(Message.sent_at),
    )
    .where(
        col(Message.booking_id) == bindparam("booking_id"),
        or_(IS_SENDER, not_(col(Message.blocked))),
    )
    .order_by(col(Message.sent_at).desc(), col(Message.id).desc())
    .limit(bindparam("row_limit"))
)
SELECT_OLDER_MESSAGES = SELECT_NEWEST_MESSAGES.where(
    is_after_cursor(col(Message.sent_at), col(Message.id), is_descending=True)
)


async def fetch_writable_until(
    session: AsyncSession, booking_id: UUID, user_id: UUID, now: datetime
) -> datetime | None:
    """A block, a suspension and an account deletion give the same None, which reveals no cause."""
    parameters = {"booking_id": booking_id, "user_id": user_id}
    state = await fetch_row(session, SELECT_CHAT_STATE, parameters)
    if state is None:
        raise NotFoundError("session")
    if not state["can_parties_chat"]:
        return None
    return get_writable_until(state["status"], state["expires_at"], state["end_at"], now)


async def list_messages(
    session: AsyncSession, booking_id: UUID, user_id: UUID, query: PageQuery, now: datetime
) -> ChatMessagePage:
    writable_until = await fetch_writable_until(session, booking_id, user_id, now)
    statement = SELECT_OLDER_MESSAGES if query.cursor else SELECT_NEWEST_MESSAGES
    parameters = {"booking_id": booking_id, "user_id": user_id, **build_page_parameters(query)}
    rows = await fetch_rows(session, statement, parameters)
    page = build_page(ChatMessagePage, rows, query.limit, ("sent_at", "id"))
    page.writable_until = writable_until
    return page
