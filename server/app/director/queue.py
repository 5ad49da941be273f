"""Lists the open applications, oldest first."""

from typing import Any

from sqlalchemy import Select, bindparam, exists, select
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.artists.queries import fetch_listed_rows
from app.core.database import fetch_rows
from app.core.pagination import (
    PageQuery,
    build_page,
    build_page_parameters,
    is_after_cursor,
)
from app.director.schemas import QueuedApplicationPage
from app.images.urls import ImageUrlSigner
from app.models.application import OPEN_APPLICATION_STATUSES, Application, ApplicationStatus
from app.models.artist import Artist

EarlierApplication = aliased(Application)
HAS_EARLIER_REJECTION = exists().where(
    col(EarlierApplication.artist_id) == Application.artist_id,
    col(EarlierApplication.status) == ApplicationStatus.REJECTED,
)
SORT_COLUMNS = (col(Application.submitted_at), col(Application.id))
SELECT_OPEN_APPLICATIONS: Select[Any] = (
    select(Application, HAS_EARLIER_REJECTION.label("is_resubmission"))
    .join(Artist, col(Artist.id) == Application.artist_id)
    .where(
        col(Application.status).in_(OPEN_APPLICATION_STATUSES),
        col(Artist.auth_subject).is_not(None),
    )
    .order_by(*SORT_COLUMNS)
    .limit(bindparam("row_limit"))
)


async def list_open_applications(
    session: AsyncSession, query: PageQuery, signer: ImageUrlSigner
) -> QueuedApplicationPage:
    statement = SELECT_OPEN_APPLICATIONS
    if query.cursor:
        statement = statement.where(is_after_cursor(*SORT_COLUMNS, is_descending=False))
    rows = await fetch_rows(session, statement, build_page_parameters(query))

    select_artists = select(Artist).where(col(Artist.id).in_([row["artist_id"] for row in rows]))
    artists = {row["id"]: row for row in await fetch_listed_rows(session, select_artists, signer)}
    items = [row | {"artist": artists[row["artist_id"]]} for row in rows]
    return build_page(QueuedApplicationPage, items, query.limit, ("submitted_at", "id"))
