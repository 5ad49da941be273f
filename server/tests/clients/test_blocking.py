import pytest

from app.models.artist_flag import ArtistFlag
from tests.helpers.bookings import request_booking

START_AT = "2027-02-05T10:00Z"


@pytest.fixture(autouse=True)
async def full_availability(factory, artist):
    await factory.create_full_availability(artist)


async def test_block_ends_open_bookings_without_reason_or_flag(factory, artist, client):
    await factory.create_booking(artist, client, "2027-02-01T12:00Z")
    await factory.create_booking(artist, client, status="requested")

    await artist.api.post(f"/clients/{client.id}/block")

    bookings = (await client.api.get("/client/bookings")).json()["items"]
    assert [(booking["status"], booking["cancelReason"]) for booking in bookings] == [
        ("cancelled_artist", None),
        ("declined", None),
    ]
    assert await factory.list_rows(ArtistFlag) == []


async def test_block_leaves_other_pairs_alone(factory, artist, client):
    await factory.create_booking(artist, client, "2027-02-02T12:00Z")
    other_bookings = [
        await factory.create_booking(artist, await factory.create_client()),
        await factory.create_booking(await factory.create_artist(), client),
    ]

    await artist.api.post(f"/clients/{client.id}/block")

    statuses = [(await factory.reload_row(booking)).status for booking in other_bookings]
    assert statuses == ["confirmed", "confirmed"]


async def test_blocked_client_can_request_again_only_after_unblock(artist, client):
    await request_booking(client, artist, START_AT)
    await artist.api.post(f"/clients/{client.id}/block")
    assert (await request_booking(client, artist, START_AT)).json()["code"] == "slot_unavailable"

    await artist.api.post(f"/clients/{client.id}/unblock")

    assert (await request_booking(client, artist, START_AT)).json()["status"] == "requested"


async def test_blocked_requester_is_listed_only_as_blocked(artist, client):
    await request_booking(client, artist, START_AT)

    await artist.api.post(f"/clients/{client.id}/block")

    [item] = (await artist.api.get("/clients/blocked")).json()["items"]
    assert (item["firstName"], item["isBlocked"]) == ("Priya", True)
    assert (await artist.api.get("/clients")).json()["items"] == []


@pytest.mark.parametrize("action", ["block", "unblock"])
async def test_client_without_a_booking_is_not_found(artist, client, action):
    assert (await artist.api.post(f"/clients/{client.id}/{action}")).status_code == 404
