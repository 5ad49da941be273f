"""Stores and deletes images. Rows hold the storage path; the thumbnail's path derives from it."""

from collections.abc import Iterable
from uuid import uuid4

from sqlalchemy import event
from sqlalchemy.orm import Session
from sqlmodel.ext.asyncio.session import AsyncSession

from app.adapters.storage import FileStorage
from app.images.processing import ProcessedImage

IMAGE_FILE_PATTERN = "[0-9a-f][0-9a-f]/*.jpg"


def get_thumbnail_path(storage_path: str) -> str:
    return f"{storage_path.removesuffix('.jpg')}-thumbnail.jpg"


def list_image_files(storage_paths: Iterable[str | None]) -> list[str]:
    """Return the path of each image and of its thumbnail, skipping None."""
    return [
        file_path
        for storage_path in storage_paths
        if storage_path
        for file_path in (storage_path, get_thumbnail_path(storage_path))
    ]


async def store_image(storage: FileStorage, image: ProcessedImage) -> str:
    """Return the new storage path. Call it after every check, so that a refusal leaves no file."""
    name = uuid4().hex
    storage_path = f"{name[:2]}/{name}.jpg"
    await storage.write_files(
        {storage_path: image.content, get_thumbnail_path(storage_path): image.thumbnail_content}
    )
    return storage_path


def delete_images_after_commit(
    session: AsyncSession, storage: FileStorage, storage_paths: Iterable[str | None]
) -> None:
    """The files remain if the transaction rolls back."""
    file_paths = list_image_files(storage_paths)

    @event.listens_for(session.sync_session, "after_commit")
    def delete_files(sync_session: Session) -> None:
        # The event also fires when a savepoint is released.
        if not sync_session.in_nested_transaction():
            storage.delete_files(file_paths)
