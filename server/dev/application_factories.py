"""Inserts portfolios and applications, for the seed, the dev routes and the tests."""

import asyncio
from collections.abc import Iterable
from datetime import datetime, timedelta
from functools import cache

from sqlmodel.ext.asyncio.session import AsyncSession

from app.adapters.storage import FileStorage
from app.images.files import store_image
from app.images.processing import ProcessedImage, process_image
from app.models.application import OPEN_APPLICATION_STATUSES, Application, ApplicationStatus
from app.models.artist import Artist
from app.models.portfolio_image import PortfolioImage
from dev.settings import ARTWORK_DIRECTORY

LOOK_COUNT = 12
REVIEW_STEP_DURATION = timedelta(minutes=30)


@cache
def process_look(look_number: int) -> ProcessedImage:
    """`look_number` is from 1 to LOOK_COUNT."""
    return process_image((ARTWORK_DIRECTORY / f"look-{look_number:02}.jpg").read_bytes())


async def insert_avatar(storage: FileStorage, artist: Artist, look_number: int) -> None:
    look = await asyncio.to_thread(process_look, look_number)
    artist.avatar_path = await store_image(storage, look)


async def insert_portfolio(
    session: AsyncSession, storage: FileStorage, artist: Artist, look_numbers: Iterable[int]
) -> None:
    for index, look_number in enumerate(look_numbers):
        look = await asyncio.to_thread(process_look, look_number)
        image = PortfolioImage(
            artist_id=artist.id,
            storage_path=await store_image(storage, look),
            width=look.width,
            height=look.height,
            sort_order=index,
            created_at=artist.created_at,
        )
        session.add(image)


async def insert_application(
    session: AsyncSession,
    artist: Artist,
    status: ApplicationStatus,
    submitted_at: datetime,
    **fields: object,
) -> Application:
    """Leaves the artist's status unchanged. `fields` override any column."""
    application = Application(
        artist_id=artist.id,
        status=status,
        social_handles=[{"platform": "instagram", "handle": "amara.beauty"}],
        submitted_at=submitted_at,
    )
    if status is not ApplicationStatus.SUBMITTED:
        application.opened_at = submitted_at + REVIEW_STEP_DURATION
    if status not in OPEN_APPLICATION_STATUSES:
        application.decided_at = submitted_at + 2 * REVIEW_STEP_DURATION
    if status is ApplicationStatus.REJECTED:
        application.reject_reason = "Photos too dark"
    session.add(application.sqlmodel_update(fields))
    await session.flush()
    return application
