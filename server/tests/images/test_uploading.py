import errno

import aiofiles
import pytest
from PIL import Image

from app.images import dependencies
from app.models.portfolio_image import PortfolioImage
from tests.helpers.images import encode_image, list_stored_files, upload_image

MEGABYTE = 1024 * 1024
NOISY_JPEG = encode_image(Image.effect_noise((200, 200), 64))
REFUSED_FILES = {
    "empty": (b"", 422, "is empty"),
    "truncated": (NOISY_JPEG[: len(NOISY_JPEG) // 2], 422, "damaged or incomplete"),
    "text": (b"Not a picture", 422, "isn't a JPEG, PNG or WebP"),
    "other-format": (encode_image(image_format="TIFF"), 422, "isn't a JPEG, PNG or WebP"),
    "one-byte-over": (NOISY_JPEG.ljust(5 * MEGABYTE + 1), 413, "larger than 5 MB"),
    "far-over": (NOISY_JPEG.ljust(8 * MEGABYTE), 413, "larger than 5 MB"),
    "many-pixels": (encode_image(Image.new("1", (7100, 7100)), "PNG"), 422, "50 megapixels"),
}


@pytest.mark.parametrize("path", ["/portfolio", "/me/avatar"])
@pytest.mark.parametrize("file_name", REFUSED_FILES)
async def test_a_refused_file_names_the_cause_and_leaves_nothing(
    artist, factory, settings, path, file_name
):
    content, expected_status, expected_cause = REFUSED_FILES[file_name]

    response = await upload_image(artist, content, path)

    assert response.status_code == expected_status
    assert expected_cause in response.json()["message"]
    assert list_stored_files(settings) == []
    assert await factory.list_rows(PortfolioImage) == []
    assert (await factory.reload_row(artist.row)).avatar_path is None


async def test_a_full_disk_answers_503_and_leaves_nothing(artist, factory, settings, monkeypatch):
    open_file = aiofiles.open

    def fail_on_thumbnail(path, mode):
        if "thumbnail" in path.name:
            raise OSError(errno.ENOSPC, "No space left on device")
        return open_file(path, mode)

    monkeypatch.setattr(aiofiles, "open", fail_on_thumbnail)

    response = await upload_image(artist)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert list_stored_files(settings) == []
    assert await factory.list_rows(PortfolioImage) == []


async def test_uploads_are_rate_limited(artist, resources):
    resources.rate_limiter.multiplier = 1.5 / dependencies.UPLOAD_LIMIT.max_count

    statuses = [(await upload_image(artist)).status_code for _ in range(2)]

    assert statuses == [201, 429]
