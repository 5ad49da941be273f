"""Lists the approved and suspended artists by name."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    BindParameter,
    ColumnElement,
    CompoundSelect,
    Select,
    bindparam,
    exists,
    func,
    literal_column,
    or_,
    select,
    tuple_,
    union,
)
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.artists.queries import add_avatar_url
from app.core.database import fetch_rows
from app.core.pagination import build_page, decode_cursor
from app.core.schemas import Text
from app.core.search import build_search_condition, fold_text
from app.director.schemas import RosterFilter, RosterPage, RosterQuery
from app.images.urls import ImageUrlSigner
from app.models.account import Account
from app.models.artist import Artist, ArtistRole, ArtistStatus
from app.models.artist_flag import ArtistFlag, FlagKind

NAME_SORT_KEY: TypeAdapter[tuple[Text, UUID]] = TypeAdapter(tuple[Text, UUID])
SORT_NAME = func.lower(Artist.display_name)
IS_OPEN_FLAG = (col(ArtistFlag.artist_id) == Artist.id) & col(ArtistFlag.dismissed_at).is_(None)
# Rendered inline, so that a prepared statement's plan can use the partial index ix_artist_pro_name.
ROSTER_STATUSES: BindParameter[Any] = bindparam(
    "statuses", (ArtistStatus.APPROVED, ArtistStatus.SUSPENDED), literal_execute=True
)


def build_flag_count_column(kind: FlagKind) -> ColumnElement[int]:
    flag_count = select(func.count()).where(IS_OPEN_FLAG, col(ArtistFlag.kind) == kind)
    return flag_count.scalar_subquery().label(f"{kind}_count")


SELECT_ROSTER: Select[Any] = (
    select(Artist, SORT_NAME.label("sort_name"), *map(build_flag_count_column, FlagKind))
    .join(Account, col(Account.id) == Artist.auth_subject)
    .where(col(Artist.role) == ArtistRole.ARTIST, col(Artist.status).in_(ROSTER_STATUSES))
    .order_by(SORT_NAME, col(Artist.id))
    .limit(bindparam("row_limit"))
)
FILTERED_STATEMENTS = {
    RosterFilter.ALL: SELECT_ROSTER,
    RosterFilter.FLAGGED: SELECT_ROSTER.where(exists().where(IS_OPEN_FLAG)),
    RosterFilter.SUSPENDED: SELECT_ROSTER.where(col(Artist.status) == ArtistStatus.SUSPENDED),
}

HAS_MATCHING_NAME = build_search_condition(fold_text(col(Artist.display_name)))
HAS_MATCHING_EMAIL = build_search_condition(fold_text(col(Account.email)))
# An OR across two tables cannot use their trigram indexes.
MATCHING_ACCOUNT_IDS: CompoundSelect[Any] = union(
    select(col(Artist.auth_subject)).where(HAS_MATCHING_NAME),
    select(col(Account.id)).where(
        col(Account.kind) == literal_column("'artist'"), HAS_MATCHING_EMAIL
    ),
)
# A shorter search has no trigram, and usually fills a page early in the scan by name.
MIN_INDEXED_SEARCH_LENGTH = 3


async def list_roster(
    session: AsyncSession, query: RosterQuery, signer: ImageUrlSigner
) -> RosterPage:
    statement = FILTERED_STATEMENTS[query.filter]
    if len(query.search) >= MIN_INDEXED_SEARCH_LENGTH:
        statement = statement.where(col(Artist.auth_subject).in_(MATCHING_ACCOUNT_IDS))
    elif query.search:
        statement = statement.where(or_(HAS_MATCHING_NAME, HAS_MATCHING_EMAIL))
    if query.cursor:
        cursor_key = decode_cursor(query.cursor, NAME_SORT_KEY)
        statement = statement.where(tuple_(SORT_NAME, col(Artist.id)) > cursor_key)
    rows = await fetch_rows(
        session, statement, {"row_limit": query.limit + 1, "search": query.search}
    )
    items = [add_avatar_url(row, signer) for row in rows]
    return build_page(RosterPage, items, query.limit, ("sort_name", "id"))
