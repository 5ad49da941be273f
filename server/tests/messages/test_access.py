from datetime import timedelta

import pytest

from app.models.booking import BookingStatus
from app.models.client_record import ClientRecord

READ_ONLY_ERROR = {"code": "chat_read_only", "message": "This chat is read-only."}


def assert_read_only(response):
    assert response.status_code == 409
    assert READ_ONLY_ERROR.items() <= response.json().items()


@pytest.mark.parametrize("status", ["declined", "expired", "cancelled_artist", "cancelled_client"])
async def test_chat_of_ended_booking_is_read_only(parties, factory, booking, status):
    sender, recipient = parties
    await sender.send_message("Hello")
    await factory.update_row(booking, status=BookingStatus(status))

    assert_read_only(await sender.send_message("Still there?"))
    assert (await sender.get_page())["writableUntil"] is None
    assert await recipient.list_bodies() == ["Hello"]


async def test_request_is_writable_until_it_expires(client_chat, factory, booking, clock):
    await factory.update_row(booking, status=BookingStatus.REQUESTED)
    assert (await client_chat.send_message("Hello")).status_code == 201

    clock.set_time(booking.expires_at)

    assert_read_only(await client_chat.send_message("Hello"))


async def test_chat_is_writable_for_seven_days_after_session(artist_chat, booking, clock):
    clock.set_time(booking.end_at + timedelta(days=7, seconds=-1))
    assert (await artist_chat.send_message("Hello")).status_code == 201

    clock.advance_time(seconds=1)

    assert_read_only(await artist_chat.send_message("Hello"))


async def test_blocked_client_gets_the_ordinary_read_only_answer(client_chat, booking, resources):
    async with resources.open_transaction() as session:
        record = await session.get_one(ClientRecord, (booking.artist_id, booking.client_id))
        record.is_blocked = True

    assert_read_only(await client_chat.send_message("Hello"))
    assert (await client_chat.get_page())["writableUntil"] is None


async def test_suspension_stops_both_parties(artist_chat, client_chat, factory, artist):
    await factory.update_row(artist.row, status="suspended")

    assert (await artist_chat.send_message("Hello")).status_code == 403
    assert_read_only(await client_chat.send_message("Hello"))


async def test_chat_is_hidden_from_other_users(parties, factory, artist):
    party, other_party = parties
    message_id = (await other_party.send_message("Hello")).json()["id"]
    is_artist = party.user is artist
    party.user = await (factory.create_artist() if is_artist else factory.create_client())

    assert (await party.get_page())["code"] == "not_found"
    assert (await party.send_message("Hello")).status_code == 404
    assert (await party.mark_read(message_id)).status_code == 404
