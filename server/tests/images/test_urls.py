from io import BytesIO

import httpx
import pytest
from PIL import Image

from tests.helpers.images import encode_image, upload_image


@pytest.fixture
async def item(artist):
    return (await upload_image(artist, encode_image(Image.new("RGB", (900, 1200))))).json()


@pytest.mark.parametrize(("key", "size"), [("url", (900, 1200)), ("thumbnailUrl", (540, 720))])
async def test_a_signed_url_serves_the_image_without_a_token(api, item, key, size):
    response = await api.get(item[key])

    assert response.headers["content-type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).size == size


async def test_an_expired_url_is_refused(api, item, clock):
    clock.advance_time(hours=24)

    assert (await api.get(item["url"])).status_code == 403


@pytest.mark.parametrize(
    "alter_url",
    [
        lambda url: url.copy_set_param("expires", int(url.params["expires"]) + 1),
        lambda url: url.copy_set_param("signature", "0" * 64),
        lambda url: url.copy_set_param("signature", "é"),
        lambda url: url.copy_remove_param("signature"),
        lambda url: url.copy_with(path=url.path.replace(".jpg", "-thumbnail.jpg")),
    ],
    ids=["expiry", "signature", "non-ascii-signature", "no-signature", "path"],
)
async def test_an_altered_url_is_refused(api, item, alter_url):
    assert (await api.get(alter_url(httpx.URL(item["url"])))).status_code == 403


async def test_a_reissued_url_differs_only_in_its_query(artist, item, clock):
    clock.advance_time(days=2)

    [reissued_item] = (await artist.api.get("/portfolio")).json()["items"]

    assert reissued_item["url"] != item["url"]
    assert reissued_item["url"].split("?")[0] == item["url"].split("?")[0]
