import asyncio
from collections import Counter

import pytest
from sqlalchemy.exc import IntegrityError

from app.bookings.jobs import expire_requests
from app.models.booking import Booking
from app.models.notification import Notification


@pytest.fixture
async def pending(factory, artist, client):
    return await factory.create_booking(artist, client, "2027-02-03T10:30Z", "requested")


async def accept_booking(artist, booking):
    return await artist.api.post(f"/bookings/{booking.id}/accept")


async def test_approved_artist_confirms_request(artist, pending):
    response = await accept_booking(artist, pending)

    assert response.json()["status"] == "confirmed"


async def test_applicant_cannot_accept_request(factory, client):
    applicant = await factory.create_artist(status="applicant")
    booking = await factory.create_booking(applicant, client, status="requested")

    response = await accept_booking(applicant, booking)

    assert response.status_code == 403
    assert (await factory.reload_row(booking)).status == "requested"


async def test_second_accept_succeeds_without_second_notification(factory, artist, client, pending):
    await accept_booking(artist, pending)

    response = await accept_booking(artist, pending)

    assert response.status_code == 200
    assert len(await factory.list_rows(Notification, recipient_id=client.id)) == 1


@pytest.mark.parametrize("status", ["confirmed", "in_progress", "completed"])
async def test_overlapping_request_is_refused(factory, artist, client, pending, status):
    await factory.create_booking(artist, client, "2027-02-03T10:00Z", status)

    response = await accept_booking(artist, pending)

    assert (response.status_code, response.json()["message"]) == (
        409,
        "This time is already booked.",
    )
    assert (await factory.reload_row(pending)).status == "requested"


async def test_requests_accepted_in_order_skip_only_overlap(factory, artist, client):
    bookings = [
        await factory.create_booking(artist, client, f"2027-02-03T{time}Z", "requested")
        for time in ("09:00", "09:30", "10:00")
    ]

    status_codes = [(await accept_booking(artist, booking)).status_code for booking in bookings]

    assert status_codes == [200, 409, 200]


async def test_50_concurrent_overlapping_accepts_confirm_one(factory, artist, client):
    bookings = [
        await factory.create_booking(artist, client, f"2027-02-03T10:{minute:02}Z", "requested")
        for minute in range(50)
    ]

    responses = await asyncio.gather(*(accept_booking(artist, booking) for booking in bookings))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 49}
    assert len(await factory.list_rows(Booking, status="confirmed")) == 1


async def test_database_rejects_overlapping_confirmed_bookings(factory, artist, client):
    await factory.create_booking(artist, client, "2027-02-03T10:00Z")

    with pytest.raises(IntegrityError, match="ex_booking_overlap"):
        await factory.create_booking(artist, client, "2027-02-03T10:30Z")


async def test_request_reads_as_expired_after_24_hours(artist, pending, clock):
    clock.advance_time(hours=24)

    assert (await artist.api.get(f"/bookings/{pending.id}")).json()["status"] == "expired"


async def test_request_expires_at_start_when_that_is_earlier(factory, artist, client):
    booking = await factory.create_booking(artist, client, "2027-02-01T11:00Z", "requested")

    response = await artist.api.get(f"/bookings/{booking.id}")

    assert response.json()["expiresAt"] == "2027-02-01T11:00:00Z"


async def test_expired_request_cannot_be_accepted(artist, pending, clock):
    clock.advance_time(hours=24)

    response = await accept_booking(artist, pending)

    assert (response.status_code, response.json()["code"]) == (409, "request_expired")


async def test_concurrent_workers_expire_request_once(factory, resources, client, pending, clock):
    clock.advance_time(hours=24)

    await asyncio.gather(expire_requests(resources), expire_requests(resources))

    assert (await factory.reload_row(pending)).status == "expired"
    assert len(await factory.list_rows(Notification, recipient_id=client.id)) == 1


async def test_decline_reason_reaches_client(artist, client, pending):
    await artist.api.post(f"/bookings/{pending.id}/decline", json={"reason": "Away that day"})

    booking = (await client.api.get(f"/client/bookings/{pending.id}")).json()
    assert (booking["status"], booking["cancelReason"]) == ("declined", "Away that day")


async def test_decline_needs_no_body(artist, pending):
    response = await artist.api.post(f"/bookings/{pending.id}/decline")

    assert response.json()["status"] == "declined"


async def test_withdrawn_request_has_its_own_error(artist, client, pending):
    await client.api.post(f"/client/bookings/{pending.id}/cancel")

    assert (await accept_booking(artist, pending)).json()["code"] == "request_withdrawn"
