import asyncio
from datetime import timedelta

import pytest

from app.models.artist_flag import ArtistFlag
from app.models.booking import Booking
from app.models.notification import Notification

REASON = "Repeated no-shows"


async def suspend_artist(director, artist, reason=REASON):
    path = f"/director/artists/{artist.id}/suspend"
    return await director.api.post(path, json={"reason": reason})


async def reinstate_artist(director, artist):
    return await director.api.post(f"/director/artists/{artist.id}/reinstate")


async def test_suspension_unlists_artist(director, artist):
    response = await suspend_artist(director, artist)

    me = (await artist.api.get("/me")).json()
    assert (response.json()["status"], response.json()["listed"]) == ("suspended", False)
    assert (me["status"], me["suspensionReason"]) == ("suspended", REASON)


async def test_suspension_requires_reason(director, artist):
    assert (await suspend_artist(director, artist, "")).status_code == 422


async def test_client_sees_cancellation_without_directors_reason(factory, director, artist, client):
    booking = await factory.create_booking(artist, client)

    await suspend_artist(director, artist)

    response = await client.api.get(f"/client/bookings/{booking.id}")
    [notification] = await factory.list_rows(Notification, recipient_id=client.id)
    assert response.json()["status"] == "cancelled_artist"
    assert response.json()["cancelReason"] == "suspended"
    assert notification.kind == "booking_cancelled"
    assert REASON not in response.text + notification.title + notification.body


async def test_suspension_declines_pending_requests(factory, director, artist, client):
    booking = await factory.create_booking(artist, client, status="requested")

    await suspend_artist(director, artist)

    [notification] = await factory.list_rows(Notification, recipient_id=client.id)
    assert (await factory.reload_row(booking)).status == "declined"
    assert notification.kind == "booking_declined"


async def test_suspension_closes_live_room(factory, director, artist, client, clock):
    start_at = clock.now - timedelta(minutes=20)
    booking = await factory.create_booking(artist, client, start_at, "in_progress")

    await suspend_artist(director, artist)

    assert (await factory.reload_row(booking)).room_closes_at == clock.now


async def test_suspension_creates_no_flag(factory, director, artist, client, clock):
    await factory.create_booking(artist, client, clock.now + timedelta(hours=1))

    await suspend_artist(director, artist)

    assert await factory.list_rows(ArtistFlag) == []


async def test_other_artists_bookings_are_unaffected(factory, director, artist, client):
    booking = await factory.create_booking(await factory.create_artist(), client)

    await suspend_artist(director, artist)

    assert (await factory.reload_row(booking)).status == "confirmed"


async def test_failed_suspension_is_rolled_back(factory, director, artist, client, monkeypatch):
    booking = await factory.create_booking(artist, client)

    async def raise_error(*_arguments):
        raise RuntimeError("notify_party failed")

    monkeypatch.setattr("app.bookings.cancellation.notify_party", raise_error)
    with pytest.raises(RuntimeError):
        await suspend_artist(director, artist)

    assert (await factory.reload_row(artist.row)).status == "approved"
    assert (await factory.reload_row(booking)).status == "confirmed"


async def test_concurrent_accepts_leave_no_confirmed_booking(
    factory, director, artist, client, clock
):
    bookings = [
        await factory.create_booking(artist, client, clock.now + timedelta(days=day), "requested")
        for day in range(1, 7)
    ]
    requests = [artist.api.post(f"/bookings/{booking.id}/accept") for booking in bookings]
    requests.insert(3, suspend_artist(director, artist))

    await asyncio.gather(*requests)

    statuses = {booking.status for booking in await factory.list_rows(Booking)}
    assert statuses <= {"cancelled_artist", "declined"}


@pytest.mark.parametrize("status", ["draft", "applicant", "rejected", "suspended"])
async def test_only_approved_artist_can_be_suspended(factory, director, status):
    artist = await factory.create_artist(status=status)

    assert (await suspend_artist(director, artist)).status_code == 409


async def test_director_cannot_be_suspended(director):
    assert (await suspend_artist(director, director)).status_code == 404


async def test_reinstatement_relists_artist_without_restoring_bookings(
    factory, director, artist, client
):
    booking = await factory.create_booking(artist, client)
    await suspend_artist(director, artist)

    await reinstate_artist(director, artist)

    me = (await artist.api.get("/me")).json()
    assert (me["status"], me["listed"], me["suspensionReason"]) == ("approved", True, None)
    assert (await factory.reload_row(booking)).status == "cancelled_artist"


async def test_artist_is_notified_of_suspension_and_reinstatement(factory, director, artist):
    await suspend_artist(director, artist)
    await reinstate_artist(director, artist)

    notifications = await factory.list_rows(Notification, recipient_id=artist.id)
    assert {row.kind for row in notifications} == {"account_suspended", "account_reinstated"}


@pytest.mark.parametrize("status", ["draft", "applicant", "rejected", "approved"])
async def test_only_suspended_artist_can_be_reinstated(factory, director, status):
    artist = await factory.create_artist(status=status)

    assert (await reinstate_artist(director, artist)).status_code == 409
