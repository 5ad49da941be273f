import pytest

from app.bookings.cancellation import end_open_bookings
from app.models.artist_flag import ArtistFlag
from app.models.booking import Party


@pytest.fixture
async def booking(factory, artist, client):
    await factory.update_row(artist.row, time_zone="America/Chicago")
    return await factory.create_booking(artist, client, "2027-06-15T19:00Z")


async def cancel_as_artist(artist, booking, reason="I'm unwell"):
    return await artist.api.post(f"/bookings/{booking.id}/cancel", json={"reason": reason})


@pytest.mark.parametrize(("time", "expected_flag_count"), [("07:00", 0), ("07:01", 1)])
async def test_cancellation_under_12_hours_is_flagged(
    factory, artist, booking, clock, time, expected_flag_count
):
    clock.set_time(f"2027-06-15T{time}Z")

    response = await cancel_as_artist(artist, booking)

    assert response.json()["status"] == "cancelled_artist"
    assert len(await factory.list_rows(ArtistFlag)) == expected_flag_count


@pytest.mark.parametrize("time", ["19:00", "19:01"])
async def test_cancellation_from_start_is_refused(artist, booking, clock, time):
    clock.set_time(f"2027-06-15T{time}Z")

    assert (await cancel_as_artist(artist, booking)).json()["code"] == "already_started"


async def test_artist_must_give_reason(artist, booking):
    response = await cancel_as_artist(artist, booking, "  ")

    assert response.json()["fields"] == {"reason": "This field is required."}


async def test_late_client_cancellation_creates_no_flag(factory, client, booking, clock):
    clock.set_time("2027-06-15T18:00Z")

    response = await client.api.post(f"/client/bookings/{booking.id}/cancel")

    assert response.json()["status"] == "cancelled_client"
    assert await factory.list_rows(ArtistFlag) == []


async def test_cancellation_after_early_join_closes_room(factory, artist, booking, clock):
    await factory.update_row(booking, status="in_progress")
    clock.set_time("2027-06-15T18:57Z")

    response = await cancel_as_artist(artist, booking)

    assert response.json()["roomClosesAt"] == "2027-06-15T18:57:00Z"


async def test_ending_open_bookings_depends_on_status_and_start(
    factory, resources, artist, client, clock
):
    started = await factory.create_booking(artist, client, "2027-02-01T07:30Z", "in_progress")
    future = await factory.create_booking(artist, client, "2027-02-01T12:00Z")
    pending = await factory.create_booking(artist, client, status="requested")

    async with resources.open_transaction() as session:
        await end_open_bookings(
            session, party=Party.ARTIST, artist_id=artist.id, reason=None, now=clock.now
        )

    rows = [await factory.reload_row(booking) for booking in (started, future, pending)]
    assert [(row.status, row.room_closes_at) for row in rows] == [
        ("in_progress", clock.now),
        ("cancelled_artist", clock.now),
        ("declined", clock.now),
    ]
