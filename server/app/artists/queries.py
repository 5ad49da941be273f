"""Reads artists in the form that each audience receives."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, any_, bindparam, literal, select, tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.artists.schemas import ListedArtist, ListedArtistPage, ListedArtistQuery, OwnArtist
from app.core.database import Row, fetch_rows
from app.core.errors import NotFoundError
from app.core.pagination import INSTANT_SORT_KEY, build_page, decode_cursor
from app.images.urls import ImageUrlSigner
from app.models.account import Account
from app.models.artist import Artist, ArtistRole, ArtistStatus
from app.portfolio.queries import fetch_portfolios

SELECT_OWN_ARTIST: Select[Any] = (
    select(Artist, col(Account.email))
    .join(Account, col(Account.id) == Artist.auth_subject)
    .where(col(Artist.id) == bindparam("artist_id"))
)
# The SQL form of rules.is_listed.
SELECT_LISTED_ARTISTS: Select[Any] = select(Artist).where(
    col(Artist.role) == ArtistRole.ARTIST,
    col(Artist.status) == ArtistStatus.APPROVED,
    col(Artist.listed),
)


def add_avatar_url(row: Row, signer: ImageUrlSigner) -> Row:
    """`row` has the column `avatar_path`."""
    return row | {"avatar_url": signer.build_avatar_url(row["avatar_path"])}


async def fetch_own_artist(
    session: AsyncSession, artist_id: UUID, signer: ImageUrlSigner
) -> OwnArtist:
    rows = await fetch_rows(session, SELECT_OWN_ARTIST, {"artist_id": artist_id})
    if not rows:
        raise NotFoundError("artist")
    return OwnArtist.model_validate(add_avatar_url(rows[0], signer))


async def fetch_listed_rows(
    session: AsyncSession, statement: Select[Any], signer: ImageUrlSigner
) -> list[Row]:
    rows = await fetch_rows(session, statement)
    portfolios = await fetch_portfolios(session, [row["id"] for row in rows], signer)
    return [add_avatar_url(row, signer) | {"portfolio": portfolios[row["id"]]} for row in rows]


async def fetch_listed_artist(
    session: AsyncSession, artist_id: UUID, signer: ImageUrlSigner
) -> ListedArtist:
    statement = SELECT_LISTED_ARTISTS.where(col(Artist.id) == artist_id)
    rows = await fetch_listed_rows(session, statement, signer)
    if not rows:
        raise NotFoundError("artist")
    return ListedArtist.model_validate(rows[0])


async def fetch_listed_artists(
    session: AsyncSession, query: ListedArtistQuery, signer: ImageUrlSigner
) -> ListedArtistPage:
    """The longest-standing artists come first."""
    sort_columns = (col(Artist.created_at), col(Artist.id))
    statement = SELECT_LISTED_ARTISTS.order_by(*sort_columns).limit(query.limit + 1)
    if query.specialty:
        statement = statement.where(literal(query.specialty.value) == any_(col(Artist.specialties)))
    if query.cursor:
        cursor_key = decode_cursor(query.cursor, INSTANT_SORT_KEY)
        statement = statement.where(tuple_(*sort_columns) > cursor_key)
    rows = await fetch_listed_rows(session, statement, signer)
    return build_page(ListedArtistPage, rows, query.limit, ("created_at", "id"))
