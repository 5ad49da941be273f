import errno
import os
from contextlib import asynccontextmanager

import aiofiles
import pytest

from dev.settings import ARTWORK_DIRECTORY

IMAGE_FILES = {"file": ("look.jpg", (ARTWORK_DIRECTORY / "look-01.jpg").read_bytes(), "image/jpeg")}


class FakeDisk:
    """When `free_file_count` is 0, creates the file and then fails, as a full disk does."""

    def __init__(self):
        self.free_file_count = 100
        self.open_real_file = aiofiles.open

    @asynccontextmanager
    async def open_file(self, path, mode):
        async with self.open_real_file(path, mode) as file:
            if self.free_file_count == 0:
                raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))
            self.free_file_count -= 1
            yield file


@pytest.fixture
def disk(monkeypatch):
    disk = FakeDisk()
    monkeypatch.setattr(aiofiles, "open", disk.open_file)
    return disk


@pytest.mark.parametrize("path", ["/portfolio", "/me/avatar", "/tickets/screenshots"])
async def test_upload_to_full_disk_gets_clear_error(artist, disk, path):
    disk.free_file_count = 0

    response = await artist.api.post(path, files=IMAGE_FILES)

    assert response.status_code == 503
    assert response.json()["message"] == "We can't save pictures right now. Try again later."


@pytest.mark.parametrize("free_file_count", [0, 1])
async def test_failed_upload_leaves_no_row_or_file(artist, settings, disk, free_file_count):
    disk.free_file_count = free_file_count

    await artist.api.post("/portfolio", files=IMAGE_FILES)

    assert (await artist.api.get("/portfolio")).json()["items"] == []
    assert list(settings.media_directory.rglob("*.jpg")) == []


async def test_failed_upload_keeps_previous_avatar(artist, disk):
    await artist.api.post("/me/avatar", files=IMAGE_FILES)
    disk.free_file_count = 0

    await artist.api.post("/me/avatar", files=IMAGE_FILES)

    avatar_url = (await artist.api.get("/me")).json()["avatarUrl"]
    assert (await artist.api.get(avatar_url)).status_code == 200


async def test_retry_succeeds_once_space_is_free(artist, disk):
    headers = {"Idempotency-Key": "upload-1"}
    disk.free_file_count = 0
    await artist.api.post("/portfolio", files=IMAGE_FILES, headers=headers)

    disk.free_file_count = 2
    image = (await artist.api.post("/portfolio", files=IMAGE_FILES, headers=headers)).json()

    assert (await artist.api.get(image["url"])).status_code == 200
