"""The artist's label and private beauty profile of a client."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.artists.locks import lock_artist
from app.clients.records import get_accepted_record, queue_record_change
from app.clients.schemas import BeautyProfile, BeautyProfileUpdate
from app.clients.search_keys import refresh_search_keys
from app.models.client_profile import ClientProfile


async def get_profile(session: AsyncSession, artist_id: UUID, client_id: UUID) -> BeautyProfile:
    record = await get_accepted_record(session, artist_id, client_id)
    profile = await session.get(ClientProfile, (artist_id, client_id))
    return BeautyProfile(label=record.label, **(profile.model_dump() if profile else {}))


async def update_profile(
    session: AsyncSession, artist_id: UUID, client_id: UUID, update: BeautyProfileUpdate
) -> BeautyProfile:
    await lock_artist(session, artist_id)
    record = await get_accepted_record(session, artist_id, client_id)
    changes = update.model_dump(exclude_unset=True)
    if "label" in changes:
        record.label = changes.pop("label")
        await refresh_search_keys(session, client_id, artist_id)

    profile = await session.get(ClientProfile, (artist_id, client_id))
    profile = profile or ClientProfile(artist_id=artist_id, client_id=client_id)
    session.add(profile.sqlmodel_update(changes))
    queue_record_change(session, record)
    return BeautyProfile(label=record.label, **profile.model_dump())
