import os
from datetime import timedelta

import pytest

from app.images.files import delete_images_after_commit, store_image
from app.images.jobs import delete_orphaned_files
from app.images.processing import process_image
from app.models.support_ticket import SupportTicket, TicketCategory
from tests.helpers.images import encode_image, list_stored_files, upload_image


@pytest.fixture
async def storage_path(resources):
    return await store_image(resources.storage, process_image(encode_image()))


def set_file_age(settings, clock, **duration):
    timestamp = (clock() - timedelta(**duration)).timestamp()
    for path in list_stored_files(settings):
        os.utime(path, (timestamp, timestamp))


async def test_files_remain_until_the_commit(resources, settings, storage_path):
    async with resources.open_transaction() as session:
        async with session.begin_nested():
            delete_images_after_commit(session, resources.storage, [storage_path])
        assert len(list_stored_files(settings)) == 2

    assert list_stored_files(settings) == []


async def test_a_rollback_keeps_the_files(resources, settings, storage_path):
    async with resources.database.open_write_session() as session:
        await session.connection()
        delete_images_after_commit(session, resources.storage, [storage_path])
        await session.rollback()

    assert len(list_stored_files(settings)) == 2


@pytest.mark.usefixtures("storage_path")
@pytest.mark.parametrize(("age_hours", "expected_file_count"), [(23, 2), (25, 0)])
async def test_the_job_deletes_an_unreferenced_image_after_a_day(
    resources, settings, clock, age_hours, expected_file_count
):
    set_file_age(settings, clock, hours=age_hours)

    await delete_orphaned_files(resources)

    assert len(list_stored_files(settings)) == expected_file_count


async def test_the_job_keeps_portfolio_images_avatars_and_screenshots(
    resources, settings, clock, factory, artist, storage_path
):
    await upload_image(artist)
    await upload_image(artist, path="/me/avatar")
    await factory.insert_rows(
        SupportTicket(
            artist_id=artist.id,
            category=TicketCategory.OTHER,
            description="The app froze twice.",
            screenshot_path=storage_path,
            created_at=clock(),
            updated_at=clock(),
        )
    )
    set_file_age(settings, clock, days=30)

    await delete_orphaned_files(resources)

    assert len(list_stored_files(settings)) == 6
