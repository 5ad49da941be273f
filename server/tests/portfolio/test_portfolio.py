import asyncio

import pytest

from tests.helpers.images import create_portfolio, list_stored_files, upload_image


async def list_image_ids(artist):
    return [item["id"] for item in (await artist.api.get("/portfolio")).json()["items"]]


async def test_an_upload_is_appended(artist):
    items = await create_portfolio(artist)

    response = await upload_image(artist)

    assert response.status_code == 201
    assert set(response.json()) == {"id", "width", "height", "url", "thumbnailUrl"}
    assert await list_image_ids(artist) == [*(item["id"] for item in items), response.json()["id"]]


async def test_a_repeated_upload_is_stored_once(artist, settings):
    headers = {"Idempotency-Key": "upload-1"}

    first, second = await asyncio.gather(*(upload_image(artist, headers=headers) for _ in range(2)))

    assert first.json() == second.json()
    assert len(list_stored_files(settings)) == 2


async def test_concurrent_uploads_stop_at_twelve(artist, settings):
    responses = await asyncio.gather(*(upload_image(artist) for _ in range(15)))

    assert sorted(response.status_code for response in responses) == [201] * 12 + [409] * 3
    assert len(list_stored_files(settings)) == 24


async def test_removal_deletes_the_files(factory, api, settings):
    artist = await factory.create_artist(status="draft")
    [item] = await create_portfolio(artist, 1)

    await artist.api.delete(f"/portfolio/{item['id']}")

    assert await list_image_ids(artist) == []
    assert list_stored_files(settings) == []
    assert (await api.get(item["url"])).status_code == 404


async def test_an_approved_artist_keeps_three_images(artist):
    items = await create_portfolio(artist, 4)

    responses = [await artist.api.delete(f"/portfolio/{item['id']}") for item in items[:2]]

    assert [response.status_code for response in responses] == [204, 409]
    assert len(await list_image_ids(artist)) == 3


async def test_omitted_images_follow_the_reordered_ones(artist):
    first, second, third = [item["id"] for item in await create_portfolio(artist)]

    await artist.api.put("/portfolio/order", json={"imageIds": [third, third]})

    assert await list_image_ids(artist) == [third, first, second]


@pytest.mark.parametrize(("status", "expected_status"), [("applicant", 409), ("suspended", 403)])
async def test_the_portfolio_is_read_only(factory, settings, status, expected_status):
    artist = await factory.create_artist(status=status)
    items = await create_portfolio(artist, 4)

    responses = [
        await upload_image(artist),
        await artist.api.delete(f"/portfolio/{items[0]['id']}"),
        await artist.api.put("/portfolio/order", json={"imageIds": [items[1]["id"]]}),
    ]

    assert {response.status_code for response in responses} == {expected_status}
    assert len(list_stored_files(settings)) == 8


async def test_the_image_of_another_artist_is_not_found(factory, artist):
    [item, *_] = await create_portfolio(await factory.create_artist(), 4)

    removal = await artist.api.delete(f"/portfolio/{item['id']}")
    reordering = await artist.api.put("/portfolio/order", json={"imageIds": [item["id"]]})

    assert (removal.status_code, reordering.status_code) == (404, 404)
