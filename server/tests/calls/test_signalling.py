import json

import pytest

from app.bookings.cancellation import end_open_bookings
from app.calls.room_socket import MAX_COMMAND_COUNT
from app.main import build_api
from app.models.booking import Party
from app.models.notification import Notification
from app.models.room_connection import RoomConnection
from app.resources import Resources
from tests.helpers.live_server import serve_app
from tests.helpers.room import OFFER


async def test_first_party_sees_no_peer(room, artist):
    assert (await room.join_as(artist)).peer is None


async def test_signal_crosses_api_processes(room, artist, client, settings, clock):
    other_app = build_api()
    other_app.state.resources = Resources(settings, clock=clock)
    async with serve_app(other_app) as port:
        await other_app.state.resources.event_bus.is_subscribed.wait()
        client_side = await room.join_as(client, socket_url=f"ws://127.0.0.1:{port}")
        artist_side = await room.join_as(artist)

        await artist_side.send_command("signal", signal=OFFER)

        assert (await client_side.receive_event("signal"))["signal"] == OFFER
        assert client_side.peer["presence"] == "present"


async def test_late_joiner_sees_mute_and_camera_state(room, artist, client):
    artist_side = await room.join_as(artist, isMuted=True)
    await artist_side.report_status(isMuted=True, isCameraOff=True)

    peer = (await room.join_as(client)).peer

    assert (peer["isMuted"], peer["isCameraOff"]) == (True, True)


async def test_leaving_is_told_apart_from_a_lost_socket(room, artist, client):
    artist_side, client_side = await room.start_call(artist, client)
    await client_side.socket.close()
    await artist_side.wait_for_peer(presence="disconnected")

    client_side = await room.join_as(client)
    await client_side.send_command("leave")

    await artist_side.wait_for_peer(presence="left")
    assert await client_side.receive_close_code() == 1000


@pytest.mark.parametrize(("instance_id", "expected_code"), [("tablet", 4409), ("phone", 1013)])
async def test_second_connection_replaces_first(room, factory, artist, instance_id, expected_code):
    first_side = await room.join_as(artist, instance_id="phone")

    await room.join_as(artist, instance_id=instance_id)

    assert await first_side.receive_close_code() == expected_code
    [connection] = await factory.list_rows(RoomConnection, closed_at=None)
    assert connection.sequence_number == 1


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("not json", 1008),
        (json.dumps({"type": "signal", "signal": {"kind": "offer"}}), 1008),
        (json.dumps({"type": "signal", "signal": {**OFFER, "sdp": "\ud800"}}), 1008),
        (json.dumps({"type": "signal", "signal": {**OFFER, "sdp": "v" * 40_000}}), 1009),
    ],
    ids=["not_json", "missing_fields", "lone_surrogate", "oversized"],
)
async def test_bad_message_closes_only_its_sender(room, artist, client, text, expected_code):
    artist_side, client_side = await room.start_call(artist, client)

    await client_side.socket.send(text)

    assert await client_side.receive_close_code() == expected_code
    await artist_side.wait_for_peer(presence="disconnected")
    await (await room.join_as(client)).send_command("signal", signal=OFFER)
    assert (await artist_side.receive_event("signal"))["signal"] == OFFER


async def test_too_many_messages_close_the_socket(room, client):
    client_side = await room.join_as(client)

    for _ in range(MAX_COMMAND_COUNT + 1):
        await client_side.send_command("ping")

    assert await client_side.receive_close_code() == 1008


async def test_artist_join_notifies_client_once_across_reconnections(room, factory, artist, client):
    await room.join_as(artist, instance_id="phone")
    await room.join_as(artist, instance_id="phone")

    [notification] = await factory.list_rows(Notification)

    assert (notification.recipient_id, notification.kind) == (client.id, "call_started")


async def test_incoming_call_is_listed_while_artist_is_in_room(room, artist, client):
    artist_side = await room.join_as(artist)
    ringing_response = await client.api.get("/client/incoming-calls")
    await artist_side.send_command("leave")
    await artist_side.receive_close_code()

    final_response = await client.api.get("/client/incoming-calls")

    assert ringing_response.json()["items"] == [
        {"bookingId": str(room.booking.id), "artistDisplayName": "Amara Okafor"}
    ]
    assert final_response.json()["items"] == []


async def test_cancellation_closes_live_sockets(room, artist, client, clock):
    clock.advance_time(minutes=-4)
    participants = await room.start_call(artist, client)

    await client.api.post(f"/client/bookings/{room.booking.id}/cancel")

    assert [await side.receive_close_code() for side in participants] == [4410, 4410]
    assert (await room.run_job()).status == "cancelled_client"


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, "incomplete"), (10, "completed")])
async def test_block_or_suspension_closes_live_sockets(
    room, resources, artist, client, clock, minutes, expected_status
):
    participants = await room.start_call(artist, client)
    await room.advance_time(minutes=minutes)

    async with resources.open_transaction() as session:
        await end_open_bookings(
            session, party=Party.ARTIST, artist_id=artist.id, reason=None, now=clock.now
        )

    assert [await side.receive_close_code() for side in participants] == [4410, 4410]
    assert (await room.run_job()).status == expected_status


async def test_server_timer_closes_live_socket_at_closing_time(room, artist, client, clock):
    await room.join_as(client)
    clock.advance_time(minutes=14)
    artist_side = await room.join_as(artist)
    await room.advance_time(minutes=55, seconds=59, milliseconds=900)

    clock.advance_time(milliseconds=100)

    assert await artist_side.receive_close_code() == 4410
