import pytest

from app.models.booking import Booking
from app.models.client_record import ClientRecord
from app.models.notification import Notification
from tests.helpers.bookings import request_booking


@pytest.fixture(autouse=True)
async def full_availability(factory, artist):
    await factory.create_full_availability(artist)


async def request_slot(client, artist, time="10:00", **options):
    return await request_booking(client, artist, f"2027-02-03T{time}:00Z", **options)


async def test_request_keeps_price_after_artist_changes_it(factory, artist, client):
    booking_id = (await request_slot(client, artist)).json()["id"]

    await factory.update_row(artist.row, price_cents=9900)

    assert (await artist.api.get(f"/bookings/{booking_id}")).json()["priceCents"] == 6500


async def test_request_notifies_artist_in_her_time_zone(factory, artist, client):
    await factory.update_row(artist.row, time_zone="America/New_York")

    await request_slot(client, artist, "15:00")

    [notification] = await factory.list_rows(Notification, recipient_id=artist.id)
    assert notification.body == "For Wed 3 Feb at 10:00 AM."


async def test_request_must_match_offered_slot(artist, client):
    response = await request_slot(client, artist, "10:10")

    assert (response.status_code, response.json()["code"]) == (409, "slot_unavailable")


async def test_unlisted_artist_cannot_be_requested(factory, artist, client):
    await factory.update_row(artist.row, listed=False)

    assert (await request_slot(client, artist)).status_code == 404


async def test_artist_not_accepting_bookings_cannot_be_requested(factory, artist, client):
    await factory.update_row(artist.row, is_accepting_bookings=False)

    assert (await request_slot(client, artist)).json()["code"] == "slot_unavailable"


async def test_blocked_client_is_told_only_that_slot_is_unavailable(factory, artist, client):
    await factory.insert_rows(
        ClientRecord(artist_id=artist.id, client_id=client.id, is_blocked=True)
    )

    assert (await request_slot(client, artist)).json()["code"] == "slot_unavailable"


async def test_fourth_pending_request_is_refused(artist, client):
    for time in ("10:00", "12:00", "14:00"):
        await request_slot(client, artist, time)

    assert (await request_slot(client, artist, "16:00")).json()["code"] == "too_many_requests"


async def test_several_clients_may_request_same_slot(factory, artist, client):
    await request_slot(client, artist)

    assert (await request_slot(await factory.create_client(), artist)).status_code == 201


async def test_repeated_idempotency_key_returns_first_booking(factory, artist, client):
    headers = {"Idempotency-Key": "key-1"}
    first = await request_slot(client, artist, headers=headers)

    second = await request_slot(client, artist, headers=headers)

    assert second.json()["id"] == first.json()["id"]
    assert len(await factory.list_rows(Booking)) == 1


@pytest.mark.parametrize("field_name", ["goalNote", "clientProducts"])
async def test_request_fields_cannot_hold_contact_details(artist, client, field_name):
    response = await request_slot(client, artist, **{field_name: "call 555 123 4567"})

    assert response.json()["fields"] == {field_name: "Personal contact details can't be shared."}
