import base64
import hmac
from datetime import timedelta

import pytest
from pydantic import SecretStr

from app.core.security import encode_token


@pytest.mark.parametrize(
    ("seconds_after_start", "expected_code"),
    [(-301, "room_not_open"), (-300, None), (899, None), (900, "room_closed")],
)
async def test_empty_room_is_open_from_5_minutes_before_until_no_show(
    room, artist, client, clock, seconds_after_start, expected_code
):
    clock.advance_time(seconds=seconds_after_start)

    responses = [await room.request_access(user) for user in (artist, client)]

    assert [response.json().get("code") for response in responses] == [expected_code] * 2


@pytest.mark.parametrize(("seconds_after_end", "expected_status"), [(599, 200), (600, 409)])
async def test_attended_room_closes_10_minutes_after_end(
    room, artist, client, clock, seconds_after_end, expected_status
):
    await room.start_call(artist, client)
    clock.advance_time(minutes=60, seconds=seconds_after_end)

    assert (await room.request_access(artist)).status_code == expected_status


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [("requested", "not_confirmed"), ("cancelled_client", "room_closed")],
)
async def test_booking_without_room_is_refused(
    factory, artist, client, clock, status, expected_code
):
    booking = await factory.create_booking(artist, client, clock.now, status)

    response = await artist.api.post(f"/bookings/{booking.id}/room")

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


async def test_only_the_two_parties_get_a_token(factory, api, booking, director):
    other_artist, other_client = await factory.create_artist(), await factory.create_client()
    path = f"/bookings/{booking.id}/room"

    responses = [
        await other_artist.api.post(path),
        await other_client.api.post(f"/client{path}"),
        await director.api.post(path),
        await api.post(path),
    ]

    assert [response.status_code for response in responses] == [404, 404, 403, 401]


async def test_relay_credentials_expire_after_room_closure(room, artist, settings):
    settings.turn_url = "turn:relay.example:3478, turns:relay.example:443"

    access = (await room.request_access(artist)).json()

    [server] = access["iceServers"]
    secret = settings.turn_secret.get_secret_value().encode()
    expected_digest = hmac.digest(secret, server["username"].encode(), "sha1")
    expected_expiry = room.booking.room_closes_at + timedelta(minutes=5)
    assert access["iceTransportPolicy"] == "relay"
    assert server["urls"] == ["turn:relay.example:3478", "turns:relay.example:443"]
    assert server["username"].startswith(f"{expected_expiry.timestamp():.0f}:")
    assert base64.b64decode(server["credential"]) == expected_digest


@pytest.mark.parametrize("kind", ["forged", "expired", "other_booking", "access_token"])
async def test_invalid_token_is_refused_and_leaves_the_call_running(
    room, factory, artist, client, settings, clock, kind
):
    artist_side, client_side = await room.start_call(artist, client)
    other_artist = await factory.create_artist()
    other_booking = await factory.create_booking(other_artist, client, clock.now)
    other_access = await other_artist.api.post(f"/bookings/{other_booking.id}/room")
    claims = {"sub": str(room.booking.id), "party": "artist"}
    tokens = {
        "forged": encode_token(claims, "room", room.booking.end_at, SecretStr("x" * 32)),
        "expired": encode_token(claims, "room", clock.now, settings.jwt_secret),
        "other_booking": other_access.json()["token"],
        "access_token": artist.create_access_token(),
    }

    refused_side = await room.send_join(tokens[kind])

    assert await refused_side.receive_close_code() == 4401
    await artist_side.report_status(isMuted=True)
    await client_side.wait_for_peer(presence="present", isMuted=True)


async def test_token_issued_before_suspension_is_refused(room, factory, artist):
    token = await room.request_token(artist)
    await factory.update_row(artist.row, status="suspended")

    participant = await room.send_join(token)

    assert await participant.receive_close_code() == 4410


async def test_token_is_refused_after_no_show_deadline(room, artist, client, clock):
    await room.join_as(artist)
    token = await room.request_token(client)
    clock.advance_time(minutes=15)

    participant = await room.send_join(token)

    assert await participant.receive_close_code() == 4410


async def test_room_token_outlives_access_token(room, artist, client):
    token = await room.request_token(artist)
    await room.start_call(artist, client)
    await room.advance_time(minutes=45)

    participant = await room.send_join(token)

    assert (await participant.receive_event("room"))["peer"]["presence"] == "present"
