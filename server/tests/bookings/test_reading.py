from datetime import timedelta

import pytest


async def list_ids(artist, **params):
    response = await artist.api.get("/bookings", params=params)
    return [item["id"] for item in response.json()["items"]]


async def test_booking_states_its_time_limits(factory, artist, client):
    booking = await factory.create_booking(artist, client, "2027-02-03T10:00Z")

    body = (await artist.api.get(f"/bookings/{booking.id}")).json()

    assert body["roomOpensAt"] == "2027-02-03T09:55:00Z"
    assert body["noShowAt"] == "2027-02-03T10:15:00Z"
    assert body["roomClosesAt"] == "2027-02-03T11:10:00Z"
    assert body["lateCancellationAt"] == "2027-02-02T22:00:00Z"


async def test_other_artist_cannot_read_booking(factory, artist, client):
    booking = await factory.create_booking(artist, client)
    other_artist = await factory.create_artist()

    assert (await other_artist.api.get(f"/bookings/{booking.id}")).status_code == 404
    assert await list_ids(other_artist) == []


async def test_other_client_cannot_read_booking(factory, artist, client):
    booking = await factory.create_booking(artist, client)
    other_client = await factory.create_client()

    assert (await other_client.api.get(f"/client/bookings/{booking.id}")).status_code == 404


async def test_status_filter_evaluates_expiry(factory, artist, client, clock):
    overdue = await factory.create_booking(artist, client, status="requested")
    clock.advance_time(hours=24)
    pending = await factory.create_booking(artist, client, status="requested")

    assert await list_ids(artist, status="requested") == [str(pending.id)]
    assert await list_ids(artist, status="expired") == [str(overdue.id)]


async def test_range_filter_is_half_open(factory, artist, client):
    inside = await factory.create_booking(artist, client, "2027-02-03T10:00Z")
    await factory.create_booking(artist, client, "2027-02-03T11:00Z")

    ids = await list_ids(artist, **{"from": "2027-02-03T10:00Z", "to": "2027-02-03T11:00Z"})

    assert ids == [str(inside.id)]


@pytest.mark.parametrize("sort", ["start", "start_descending", "expiry"])
async def test_pages_return_each_booking_once(factory, artist, client, clock, sort):
    for index in range(5):
        start_at = clock.now + timedelta(days=2, hours=index // 2)
        await factory.create_booking(artist, client, start_at, "requested")

    ids, params = [], {"limit": 2, "sort": sort}
    for _ in range(3):
        page = (await artist.api.get("/bookings", params=params)).json()
        ids += [item["id"] for item in page["items"]]
        params["cursor"] = page["nextCursor"]

    assert ids == await list_ids(artist, sort=sort)
    assert params["cursor"] is None


@pytest.mark.parametrize(("status", "is_confirmed"), [("confirmed", True), ("requested", False)])
async def test_overlapping_request_names_clash(factory, artist, client, status, is_confirmed):
    other_client = await factory.create_client(first_name="Sofia")
    await factory.create_booking(artist, other_client, "2027-02-03T10:00Z", status)
    booking = await factory.create_booking(artist, client, "2027-02-03T10:30Z", "requested")

    body = (await artist.api.get(f"/bookings/{booking.id}")).json()

    assert body["clash"] == {"clientFirstName": "Sofia", "isConfirmed": is_confirmed}


async def test_day_counts_use_artist_time_zone(factory, client):
    artist = await factory.create_artist(time_zone="Australia/Melbourne")
    await factory.create_booking(artist, client, "2027-02-17T22:00Z")

    response = await artist.api.get(
        "/bookings/day-counts", params={"from": "2027-02-15T00:00Z", "to": "2027-02-22T00:00Z"}
    )

    assert response.json()["items"] == [{"day": "2027-02-18", "bookingCount": 1}]
