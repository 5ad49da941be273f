"""Reads tickets. An artist sees her own, and a director sees all."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, case, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.principal import Principal, Role
from app.bookings.conditions import EFFECTIVE_STATUS
from app.core.database import Row, fetch_row, fetch_rows
from app.core.errors import NotFoundError
from app.core.pagination import (
    PageQuery,
    build_page,
    build_page_parameters,
    is_after_cursor,
)
from app.images.urls import ImageUrlSigner
from app.models.account import Account
from app.models.artist import Artist
from app.models.booking import Booking
from app.models.client import Client
from app.models.support_ticket import SupportReply, SupportTicket, TicketStatus
from app.support.schemas import Screenshot, Ticket, TicketPage, TicketReplyPage

# Takes the parameter `now`.
SELECT_TICKETS: Select[Any] = (
    select(
        SupportTicket,
        col(Artist.display_name).label("artist_display_name"),
        col(Artist.status).label("artist_status"),
        col(Artist.avatar_path),
        col(Account.email).label("artist_email"),
        col(Client.first_name).label("client_first_name"),
        col(Booking.client_id),
        col(Booking.start_at),
        EFFECTIVE_STATUS.label("booking_status"),
    )
    .join(Artist, col(Artist.id) == SupportTicket.artist_id)
    .join(Account, col(Account.id) == Artist.auth_subject)
    .outerjoin(Booking, col(Booking.id) == SupportTicket.booking_id)
    .outerjoin(Client, col(Client.id) == Booking.client_id)
)


def build_screenshot(path: str, width: int, height: int, signer: ImageUrlSigner) -> Screenshot:
    return Screenshot(
        width=width,
        height=height,
        url=signer.build_url(path),
        thumbnail_url=signer.build_thumbnail_url(path),
    )


def add_ticket_details(row: Row, signer: ImageUrlSigner) -> Row:
    booking = {
        "client_id": row["client_id"],
        "client_first_name": row["client_first_name"],
        "start_at": row["start_at"],
        "status": row["booking_status"],
    }
    path, width, height = (row[f"screenshot_{name}"] for name in ("path", "width", "height"))
    return row | {
        "artist_avatar_url": signer.build_avatar_url(row["avatar_path"]),
        "booking": booking if row["booking_id"] else None,
        "screenshot": build_screenshot(path, width, height, signer) if path else None,
    }


def restrict_to_visible_tickets(statement: Select[Any], user: Principal) -> Select[Any]:
    if user.role is Role.DIRECTOR:
        return statement
    return statement.where(col(SupportTicket.artist_id) == user.id)


def build_page_statement(
    statement: Select[Any], sort_columns: tuple[Any, Any], query: PageQuery, *, is_descending: bool
) -> Select[Any]:
    if query.cursor:
        statement = statement.where(is_after_cursor(*sort_columns, is_descending=is_descending))
    order = (column.desc() if is_descending else column for column in sort_columns)
    return statement.order_by(*order).limit(bindparam("row_limit"))


async def get_ticket(
    session: AsyncSession, ticket_id: UUID, user: Principal, signer: ImageUrlSigner, now: datetime
) -> Ticket:
    statement = SELECT_TICKETS.where(col(SupportTicket.id) == ticket_id)
    row = await fetch_row(session, restrict_to_visible_tickets(statement, user), {"now": now})
    if row is None:
        raise NotFoundError("ticket")
    return Ticket.model_validate(add_ticket_details(row, signer))


async def list_tickets(
    session: AsyncSession,
    user: Principal,
    query: PageQuery,
    signer: ImageUrlSigner,
    now: datetime,
    status: TicketStatus | None = None,
) -> TicketPage:
    statement = restrict_to_visible_tickets(SELECT_TICKETS, user)
    if status:
        statement = statement.where(col(SupportTicket.status) == status)
    sort_columns = (col(SupportTicket.updated_at), col(SupportTicket.id))
    is_descending = status is not TicketStatus.OPEN
    statement = build_page_statement(statement, sort_columns, query, is_descending=is_descending)
    rows = await fetch_rows(session, statement, {"now": now, **build_page_parameters(query)})
    rows = [add_ticket_details(row, signer) for row in rows]
    return build_page(TicketPage, rows, query.limit, ("updated_at", "id"))


async def list_replies(
    session: AsyncSession, ticket_id: UUID, user: Principal, query: PageQuery
) -> TicketReplyPage:
    ticket = select(col(SupportTicket.id)).where(col(SupportTicket.id) == ticket_id)
    if await fetch_row(session, restrict_to_visible_tickets(ticket, user)) is None:
        raise NotFoundError("ticket")
    is_author = col(SupportReply.author_id) == user.id
    statement: Select[Any] = select(
        col(SupportReply.id),
        col(SupportReply.is_from_director),
        col(SupportReply.body),
        case((is_author, col(SupportReply.idempotency_key))).label("idempotency_key"),
        col(SupportReply.sent_at),
    ).where(col(SupportReply.ticket_id) == ticket_id)
    sort_columns = (col(SupportReply.sent_at), col(SupportReply.id))
    statement = build_page_statement(statement, sort_columns, query, is_descending=True)
    rows = await fetch_rows(session, statement, build_page_parameters(query))
    return build_page(TicketReplyPage, rows, query.limit, ("sent_at", "id"))
