"""The columns of a ClientRecord by which the list is searched and sorted."""

from uuid import UUID

from sqlalchemy import (
    update,
)
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.search import fold_text
from app.models.client import Client
from app.models.client_record import ClientRecord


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
