"""Reads one client's totals and history."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clients.records import get_accepted_record
from app.clients.schemas import ClientDetail, ClientHistoryPage
from app.clients.statements import SELECT_CLIENT, SELECT_HISTORY, SELECT_NEXT_SESSION, SELECT_TOTALS
from app.core.database import fetch_row, fetch_rows
from app.core.errors import NotFoundError
from app.core.pagination import (
    PageQuery,
    build_page,
    build_page_parameters,
    is_after_cursor,
)
from app.models.booking import Booking

SELECT_HISTORY_AFTER_CURSOR = SELECT_HISTORY.where(
    is_after_cursor(col(Booking.start_at), col(Booking.id), is_descending=True)
)


async def get_client_detail(
    session: AsyncSession, artist_id: UUID, client_id: UUID, now: datetime
) -> ClientDetail:
    parameters = {"artist_id": artist_id, "client_id": client_id, "now": now}
    row = await fetch_row(session, SELECT_CLIENT, parameters)
    if row is None:
        raise NotFoundError("client")
    row["totals"] = await fetch_rows(session, SELECT_TOTALS, parameters)
    row["next_session"] = await fetch_row(session, SELECT_NEXT_SESSION, parameters)
    return ClientDetail.model_validate(row)


async def list_client_history(
    session: AsyncSession, artist_id: UUID, client_id: UUID, query: PageQuery, now: datetime
) -> ClientHistoryPage:
    await get_accepted_record(session, artist_id, client_id)
    parameters = {
        "artist_id": artist_id,
        "client_id": client_id,
        "now": now,
        **build_page_parameters(query),
    }
    statement = SELECT_HISTORY_AFTER_CURSOR if query.cursor else SELECT_HISTORY
    rows = await fetch_rows(session, statement, parameters)
    return build_page(ClientHistoryPage, rows, query.limit, ("start_at", "id"))
