import pytest

from tests.helpers.images import create_portfolio


async def list_artist_ids(client, **params):
    response = await client.api.get("/client/artists", params=params)
    return [item["id"] for item in response.json()["items"]]


async def test_lists_an_artist_with_her_portfolio_and_no_private_field(artist, client):
    portfolio = await create_portfolio(artist)

    [item] = (await client.api.get("/client/artists")).json()["items"]

    assert item["portfolio"] == portfolio
    assert item.keys().isdisjoint({"email", "socialHandles", "suspensionReason", "avatarPath"})
    assert (await client.api.get(f"/client/artists/{artist.id}")).json() == item


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "draft"},
        {"status": "applicant", "listed": True},
        {"status": "rejected"},
        {"status": "suspended"},
        {"status": "approved", "listed": False},
        {"role": "director"},
    ],
    ids=str,
)
async def test_hides_an_artist_who_is_not_approved_and_listed(factory, client, fields):
    artist = await factory.create_artist(**fields)

    assert await list_artist_ids(client) == []
    assert (await client.api.get(f"/client/artists/{artist.id}")).status_code == 404


async def test_filters_by_specialty(factory, client):
    bridal_artist = await factory.create_artist(specialties=["everyday", "bridal"])
    await factory.create_artist(specialties=["editorial"])

    assert await list_artist_ids(client, specialty="bridal") == [str(bridal_artist.id)]


async def test_pages_through_artists_created_at_the_same_instant(factory, client):
    expected_ids = sorted([str((await factory.create_artist()).id) for _ in range(3)])

    page = (await client.api.get("/client/artists", params={"limit": 2})).json()
    remaining_ids = await list_artist_ids(client, cursor=page["nextCursor"])

    assert [item["id"] for item in page["items"]] + remaining_ids == expected_ids
