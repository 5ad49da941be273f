"""The paged lists of an artist's clients."""

from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, bindparam, false, func, tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clients.schemas import ClientPage, ClientQuery, ClientSort
from app.clients.statements import IS_ACCEPTED, SELECT_CLIENTS
from app.core.database import fetch_rows
from app.core.pagination import INSTANT_SORT_KEY, build_page, decode_cursor
from app.core.schemas import Instant, Text
from app.core.search import build_search_condition
from app.models.client_record import ClientRecord

SessionCount = Annotated[int, Field(ge=0, le=2**31 - 1)]


@dataclass(frozen=True)
class SortOrder:
    column_names: tuple[str, ...]
    key_type: TypeAdapter[Any]
    is_descending: bool


SORT_ORDERS = {
    ClientSort.RECENT: SortOrder(("last_activity_at", "id"), INSTANT_SORT_KEY, is_descending=True),
    ClientSort.NAME: SortOrder(
        ("sort_name", "id"), TypeAdapter(tuple[Text, UUID]), is_descending=False
    ),
    ClientSort.SESSION_COUNT: SortOrder(
        ("session_count", "last_activity_at", "id"),
        TypeAdapter(tuple[SessionCount, Instant, UUID]),
        is_descending=True,
    ),
}

SELECT_ACCEPTED_CLIENTS = SELECT_CLIENTS.where(IS_ACCEPTED)
# Includes people whose requests were never accepted, so that they can be unblocked.
SELECT_BLOCKED_CLIENTS = SELECT_CLIENTS.where(col(ClientRecord.is_blocked))


@cache
def build_list_statement(
    base_statement: Select[Any], sort: ClientSort, has_search: bool, has_cursor: bool
) -> Select[Any]:
    order = SORT_ORDERS[sort]
    columns = [base_statement.selected_columns[name] for name in order.column_names]
    statement = base_statement.limit(bindparam("row_limit"))
    if has_search:
        # The planner expects a bare LIKE to match almost nothing, and would sort every record.
        # With coalesce it scans the sort order's index, and stops when the page is full.
        is_match = build_search_condition(col(ClientRecord.search_text))
        statement = statement.where(func.coalesce(is_match, false()))
    if has_cursor:
        sort_key = tuple_(*columns)
        cursor_key = tuple_(*(bindparam(f"cursor_{name}") for name in order.column_names))
        statement = statement.where(
            sort_key < cursor_key if order.is_descending else sort_key > cursor_key
        )
    return statement.order_by(
        *(column.desc() if order.is_descending else column for column in columns)
    )


async def fetch_client_page(
    session: AsyncSession,
    base_statement: Select[Any],
    artist_id: UUID,
    query: ClientQuery,
    now: datetime,
) -> ClientPage:
    order = SORT_ORDERS[query.sort]
    parameters = {
        "artist_id": artist_id,
        "now": now,
        "search": query.search,
        "row_limit": query.limit + 1,
    }
    if query.cursor:
        sort_key = zip(order.column_names, decode_cursor(query.cursor, order.key_type), strict=True)
        parameters |= {f"cursor_{name}": value for name, value in sort_key}
    statement = build_list_statement(
        base_statement, query.sort, bool(query.search), bool(query.cursor)
    )
    rows = await fetch_rows(session, statement, parameters)
    return build_page(ClientPage, rows, query.limit, order.column_names)
