"""Screenshots are uploaded while the ticket is being written, and attached when it is sent."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.adapters.storage import FileStorage
from app.artists.locks import lock_artist
from app.core.errors import InvalidInputError
from app.core.idempotency import find_by_idempotency_key
from app.images.files import store_image
from app.images.jobs import ORPHAN_GRACE_PERIOD
from app.images.processing import ProcessedImage
from app.models.support_ticket import ScreenshotUpload, SupportTicket

# An upload expires well before the cleanup job may delete its file.
UPLOAD_LIFETIME = ORPHAN_GRACE_PERIOD / 2


async def store_screenshot(
    session: AsyncSession,
    storage: FileStorage,
    artist_id: UUID,
    image: ProcessedImage,
    idempotency_key: str | None,
    now: datetime,
) -> ScreenshotUpload:
    await lock_artist(session, artist_id)
    await session.exec(
        delete(ScreenshotUpload).where(
            col(ScreenshotUpload.artist_id) == artist_id,
            col(ScreenshotUpload.created_at) <= now - UPLOAD_LIFETIME,
        )
    )
    existing_upload = await find_by_idempotency_key(
        session, ScreenshotUpload, idempotency_key, artist_id=artist_id
    )
    if existing_upload:
        return existing_upload
    upload = ScreenshotUpload(
        artist_id=artist_id,
        storage_path=await store_image(storage, image),
        width=image.width,
        height=image.height,
        idempotency_key=idempotency_key,
        created_at=now,
    )
    session.add(upload)
    return upload


async def attach_screenshot(
    session: AsyncSession, ticket: SupportTicket, upload_id: UUID, now: datetime
) -> None:
    """Move the artist's own upload to `ticket`. The caller holds her lock."""
    upload = await session.get(ScreenshotUpload, upload_id)
    if (
        upload is None
        or upload.artist_id != ticket.artist_id
        or upload.created_at <= now - UPLOAD_LIFETIME
    ):
        raise InvalidInputError("screenshotId", "That screenshot has expired. Add it again.")
    ticket.screenshot_path = upload.storage_path
    ticket.screenshot_width = upload.width
    ticket.screenshot_height = upload.height
    await session.delete(upload)
