"""Reads what a director sees about one artist."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.artists.queries import fetch_own_artist
from app.core.database import fetch_rows
from app.core.errors import NotFoundError
from app.director.schemas import ArtistReview
from app.images.urls import ImageUrlSigner
from app.models.application import Application
from app.models.artist import ArtistRole
from app.models.artist_flag import ArtistFlag
from app.models.booking import Booking
from app.models.client import Client
from app.portfolio.queries import fetch_portfolio

SELECT_APPLICATIONS: Select[Any] = (
    select(Application)
    .where(col(Application.artist_id) == bindparam("artist_id"))
    .order_by(col(Application.submitted_at).desc(), col(Application.decided_at).desc())
)
SELECT_OPEN_FLAGS: Select[Any] = (
    select(
        ArtistFlag,
        col(Booking.start_at).label("booking_start_at"),
        col(Booking.cancel_reason),
        col(Client.first_name).label("client_first_name"),
    )
    .join(Booking, col(Booking.id) == ArtistFlag.booking_id)
    .join(Client, col(Client.id) == Booking.client_id)
    .where(
        col(ArtistFlag.artist_id) == bindparam("artist_id"), col(ArtistFlag.dismissed_at).is_(None)
    )
    .order_by(col(ArtistFlag.created_at).desc(), col(ArtistFlag.id))
)


async def fetch_artist_review(
    session: AsyncSession, artist_id: UUID, signer: ImageUrlSigner
) -> ArtistReview:
    artist = await fetch_own_artist(session, artist_id, signer)
    if artist.role is not ArtistRole.ARTIST:
        raise NotFoundError("artist")
    parameters = {"artist_id": artist_id}
    return ArtistReview.model_validate(
        {
            **artist.model_dump(),
            "portfolio": await fetch_portfolio(session, artist_id, signer),
            "applications": await fetch_rows(session, SELECT_APPLICATIONS, parameters),
            "flags": await fetch_rows(session, SELECT_OPEN_FLAGS, parameters),
        }
    )
