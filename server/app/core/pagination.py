"""Keyset pagination. A cursor is the sort key of the last returned row."""

import base64
from collections.abc import Sequence
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, ColumnExpressionArgument, bindparam, tuple_

from app.core.database import Row
from app.core.errors import InvalidInputError
from app.core.schemas import ApiModel, Instant

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

ItemType = TypeVar("ItemType")
SortKey = TypeVar("SortKey")

INSTANT_SORT_KEY: TypeAdapter[tuple[Instant, UUID]] = TypeAdapter(tuple[Instant, UUID])


class PageQuery(ApiModel):
    """Base of every list's query parameters."""

    cursor: str | None = Field(default=None, max_length=512)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ApiModel, Generic[ItemType]):
    items: list[ItemType]
    next_cursor: str | None


PageType = TypeVar("PageType", bound=ApiModel)


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[SortKey]) -> SortKey:
    try:
        return sort_key_type.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError("cursor", "This list is out of date. Refresh it.") from None


def is_after_cursor(
    *sort_columns: ColumnExpressionArgument[Any], is_descending: bool
) -> ColumnElement[bool]:
    """`sort_columns` are an instant and an id. Takes the parameters of build_page_parameters."""
    sort_key = tuple_(*sort_columns)
    cursor_key = tuple_(bindparam("cursor_time"), bindparam("cursor_id"))
    return sort_key < cursor_key if is_descending else sort_key > cursor_key


def build_page_parameters(query: PageQuery) -> dict[str, object]:
    """Return `row_limit`, and with a cursor also `cursor_time` and `cursor_id`."""
    parameters: dict[str, object] = {"row_limit": query.limit + 1}
    if query.cursor:
        cursor_time, cursor_id = decode_cursor(query.cursor, INSTANT_SORT_KEY)
        parameters |= {"cursor_time": cursor_time, "cursor_id": cursor_id}
    return parameters


def build_page(
    page_type: type[PageType], rows: Sequence[Row], limit: int, sort_columns: Sequence[str]
) -> PageType:
    """`rows` is the result of a query for `limit + 1` rows; the extra row signals another page."""
    next_cursor = None
    if len(rows) > limit:
        sort_key = [rows[limit - 1][column] for column in sort_columns]
        next_cursor = base64.urlsafe_b64encode(to_json(sort_key)).decode()
    return page_type.model_validate({"items": rows[:limit], "next_cursor": next_cursor})
