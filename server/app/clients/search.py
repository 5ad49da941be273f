"""Search that ignores case and accents."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ColumnExpressionArgument,
    SQLColumnExpression,
    String,
    bindparam,
    func,
    select,
    update,
)
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.client import Client
from app.models.client_record import ClientRecord


def fold_text(expression: ColumnExpressionArgument[str]) -> ColumnElement[str]:
    return func.fold_text(expression, type_=String)


def build_search_condition(folded_text: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Match a `folded_text` that contains the words of the parameter `search`, in order."""
    # Escaped after folding, because unaccent maps other characters to LIKE's wildcards.
    escaped_search = func.regexp_replace(
        fold_text(bindparam("search", type_=String)), r"[\\%_]", r"\\\&", "g"
    )
    pattern = "%" + func.regexp_replace(escaped_search, r"\s+", "%", "g", type_=String) + "%"
    # As a subquery, the pattern is computed once instead of for each row.
    return folded_text.like(select(pattern).scalar_subquery())


async def refresh_search_keys(
    session: AsyncSession, client_id: UUID, artist_id: UUID | None = None
) -> None:
    """Recompute `sort_name` and `search_text`, in every artist's record if `artist_id` is None."""
    statement = (
        update(ClientRecord)
        .where(col(ClientRecord.client_id) == client_id, col(Client.id) == ClientRecord.client_id)
        .values(
            sort_name=fold_text(col(Client.first_name)),
            search_text=fold_text(col(Client.first_name) + " " + col(ClientRecord.label)),
        )
        .execution_options(synchronize_session=False)
    )
    if artist_id is not None:
        statement = statement.where(col(ClientRecord.artist_id) == artist_id)
    await session.exec(statement)
