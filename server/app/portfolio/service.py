"""Changes to a portfolio. Each holds the artist's lock, as submitting an application does."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.adapters.storage import FileStorage
from app.artists.locks import lock_artist
from app.core.errors import NotFoundError
from app.images.files import delete_images_after_commit, store_image
from app.images.processing import ProcessedImage
from app.models.portfolio_image import PortfolioImage
from app.portfolio import rules


async def list_images(session: AsyncSession, artist_id: UUID) -> Sequence[PortfolioImage]:
    statement = (
        select(PortfolioImage)
        .where(PortfolioImage.artist_id == artist_id)
        .order_by(col(PortfolioImage.sort_order))
    )
    return (await session.exec(statement)).all()


def find_image(images: Sequence[PortfolioImage], image_id: UUID) -> PortfolioImage:
    for image in images:
        if image.id == image_id:
            return image
    raise NotFoundError("picture")


async def add_image(
    session: AsyncSession,
    storage: FileStorage,
    artist_id: UUID,
    upload: ProcessedImage,
    idempotency_key: str | None,
    now: datetime,
) -> PortfolioImage:
    artist = await lock_artist(session, artist_id)
    images = await list_images(session, artist_id)
    for image in images:
        if idempotency_key and image.idempotency_key == idempotency_key:
            return image
    rules.ensure_editable(artist.status)
    rules.ensure_can_add_image(len(images))
    image = PortfolioImage(
        artist_id=artist_id,
        storage_path=await store_image(storage, upload),
        width=upload.width,
        height=upload.height,
        sort_order=images[-1].sort_order + 1 if images else 0,
        idempotency_key=idempotency_key,
        created_at=now,
    )
    session.add(image)
    return image


async def remove_image(
    session: AsyncSession, storage: FileStorage, artist_id: UUID, image_id: UUID
) -> None:
    artist = await lock_artist(session, artist_id)
    images = await list_images(session, artist_id)
    image = find_image(images, image_id)
    rules.ensure_editable(artist.status)
    rules.ensure_can_remove_image(artist.status, len(images))
    await session.delete(image)
    delete_images_after_commit(session, storage, [image.storage_path])


async def reorder_images(session: AsyncSession, artist_id: UUID, image_ids: list[UUID]) -> None:
    artist = await lock_artist(session, artist_id)
    rules.ensure_editable(artist.status)
    images = await list_images(session, artist_id)
    ordered_ids = dict.fromkeys([*image_ids, *(image.id for image in images)])
    for index, image_id in enumerate(ordered_ids):
        find_image(images, image_id).sort_order = index
