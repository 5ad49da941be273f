"""Reads portfolios with signed URLs. The caller decides who may receive them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, any_, bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import Row, fetch_rows
from app.images.urls import ImageUrlSigner
from app.models.portfolio_image import PortfolioImage
from app.portfolio.schemas import PortfolioItem

SELECT_PORTFOLIO_IMAGES: Select[Any] = (
    select(
        col(PortfolioImage.id),
        col(PortfolioImage.artist_id),
        col(PortfolioImage.storage_path),
        col(PortfolioImage.width),
        col(PortfolioImage.height),
    )
    .where(col(PortfolioImage.artist_id) == any_(bindparam("artist_ids")))
    .order_by(col(PortfolioImage.sort_order))
)


def build_portfolio_item(row: Row, signer: ImageUrlSigner) -> PortfolioItem:
    return PortfolioItem(
        id=row["id"],
        width=row["width"],
        height=row["height"],
        url=signer.build_url(row["storage_path"]),
        thumbnail_url=signer.build_thumbnail_url(row["storage_path"]),
    )


async def fetch_portfolios(
    session: AsyncSession, artist_ids: Sequence[UUID], signer: ImageUrlSigner
) -> dict[UUID, list[PortfolioItem]]:
    """Return the images of each of `artist_ids`, cover first, in one query."""
    portfolios: dict[UUID, list[PortfolioItem]] = {artist_id: [] for artist_id in artist_ids}
    for row in await fetch_rows(session, SELECT_PORTFOLIO_IMAGES, {"artist_ids": list(artist_ids)}):
        portfolios[row["artist_id"]].append(build_portfolio_item(row, signer))
    return portfolios


async def fetch_portfolio(
    session: AsyncSession, artist_id: UUID, signer: ImageUrlSigner
) -> list[PortfolioItem]:
    return (await fetch_portfolios(session, [artist_id], signer))[artist_id]
