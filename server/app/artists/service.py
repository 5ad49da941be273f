"""Changes that an artist makes to her own profile."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.adapters.storage import FileStorage
from app.artists.locks import lock_artist
from app.artists.schemas import PreferencesUpdate, ProfileUpdate
from app.events.outbox import get_user_topic, queue_change
from app.events.schemas import ChangedResource
from app.images.files import delete_images_after_commit, store_image
from app.images.processing import ProcessedImage


def queue_account_change(session: AsyncSession, artist_id: UUID) -> None:
    queue_change(session, get_user_topic(artist_id), ChangedResource.ACCOUNT, artist_id)


async def update_artist(
    session: AsyncSession, artist_id: UUID, update: ProfileUpdate | PreferencesUpdate
) -> None:
    artist = await lock_artist(session, artist_id)
    artist.sqlmodel_update(update.model_dump(exclude_none=True))
    queue_account_change(session, artist_id)


async def replace_avatar(
    session: AsyncSession, storage: FileStorage, artist_id: UUID, upload: ProcessedImage | None
) -> None:
    """`upload=None` removes the avatar."""
    artist = await lock_artist(session, artist_id)
    delete_images_after_commit(session, storage, [artist.avatar_path])
    artist.avatar_path = await store_image(storage, upload) if upload else None
    queue_account_change(session, artist_id)
