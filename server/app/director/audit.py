"""The record of director actions."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import fetch_rows
from app.core.pagination import (
    PageQuery,
    build_page,
    build_page_parameters,
    is_after_cursor,
)
from app.director.schemas import RecordedActionPage
from app.events.outbox import DIRECTORS_TOPIC, queue_change
from app.events.schemas import ChangedResource
from app.models.account import Account
from app.models.artist import Artist
from app.models.director_action import DirectorAction, DirectorActionKind

SELECT_ACTIONS: Select[Any] = (
    select(
        col(DirectorAction.id),
        col(DirectorAction.kind),
        col(DirectorAction.reason),
        col(DirectorAction.created_at),
        col(DirectorAction.director_id),
        col(Account.email).label("director_email"),
    )
    .join(Artist, col(Artist.id) == DirectorAction.director_id)
    .outerjoin(Account, col(Account.id) == Artist.auth_subject)
    .where(col(DirectorAction.artist_id) == bindparam("artist_id"))
    .order_by(col(DirectorAction.created_at).desc(), col(DirectorAction.id).desc())
    .limit(bindparam("row_limit"))
)


def record_action(
    session: AsyncSession,
    kind: DirectorActionKind,
    *,
    director_id: UUID,
    artist_id: UUID,
    reason: str | None = None,
    now: datetime,
) -> None:
    """Add the action to the current transaction, and announce it to all directors."""
    session.add(
        DirectorAction(
            director_id=director_id, artist_id=artist_id, kind=kind, reason=reason, created_at=now
        )
    )
    queue_change(session, DIRECTORS_TOPIC, ChangedResource.ACCOUNT, artist_id)


async def list_actions(
    session: AsyncSession, artist_id: UUID, query: PageQuery
) -> RecordedActionPage:
    statement = SELECT_ACTIONS
    if query.cursor:
        sort_columns = (col(DirectorAction.created_at), col(DirectorAction.id))
        statement = statement.where(is_after_cursor(*sort_columns, is_descending=True))
    parameters = {"artist_id": artist_id, **build_page_parameters(query)}
    rows = await fetch_rows(session, statement, parameters)
    return build_page(RecordedActionPage, rows, query.limit, ("created_at", "id"))
