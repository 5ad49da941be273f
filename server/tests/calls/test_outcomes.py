import asyncio
from datetime import timedelta

import pytest

from app.models.artist_flag import ArtistFlag
from app.models.booking import Party
from app.models.client_record import ClientRecord
from app.models.room_connection import MediaInterval, RoomConnection


@pytest.mark.parametrize("party", ["artist", "client"])
async def test_first_join_sets_in_progress(room, artist, client, party):
    await room.join_as(artist if party == "artist" else client)

    assert (await room.run_job()).status == "in_progress"


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, "in_progress"), (600, "completed")])
async def test_ending_completes_from_10_connected_minutes(
    room, artist, client, seconds, expected_status
):
    await room.start_call(artist, client)
    await room.advance_time(seconds=seconds)

    assert (await room.end_call(artist)).status == expected_status


async def test_completed_booking_can_be_rejoined_and_is_counted_once(room, factory, artist, client):
    await room.start_call(artist, client)
    await room.advance_time(minutes=10)
    await room.end_call(artist)

    await room.join_as(artist)

    assert (await room.end_call(artist)).status == "completed"
    [record] = await factory.list_rows(ClientRecord)
    assert record.session_count == 1


async def test_another_artist_cannot_end_the_call(factory, booking):
    other_artist = await factory.create_artist()

    assert (await other_artist.api.post(f"/bookings/{booking.id}/end-call")).status_code == 404


async def test_time_without_media_is_not_counted(room, artist, client):
    await room.join_as(artist)
    await room.join_as(client)
    await room.advance_time(minutes=30)

    assert (await room.end_call(artist)).status == "in_progress"


async def test_media_reported_by_one_party_is_counted(room, artist, client):
    await room.join_as(artist)
    await (await room.join_as(client)).report_status(isMediaConnected=True)
    await room.advance_time(minutes=10)

    assert (await room.end_call(artist)).status == "completed"


async def test_time_after_media_loss_is_not_counted(room, artist, client):
    participants = await room.start_call(artist, client)
    await room.advance_time(minutes=9)
    for participant in participants:
        await participant.report_status(isMediaConnected=False)
    await room.advance_time(minutes=20)

    assert (await room.end_call(artist)).status == "in_progress"


@pytest.mark.parametrize(
    ("joined_parties", "expected_party", "expected_flag_count"),
    [(["artist"], "client", 0), (["client"], "artist", 1), ([], "both", 1)],
)
async def test_absence_at_15_minutes_is_no_show(
    room, factory, artist, client, clock, joined_parties, expected_party, expected_flag_count
):
    users = {"artist": artist, "client": client}
    participants = [await room.join_as(users[party]) for party in joined_parties]
    await room.advance_time(seconds=899)
    assert (await room.run_job()).status != "no_show"
    clock.advance_time(seconds=1)

    booking, *_ = await asyncio.gather(*(room.run_job() for _ in range(3)))

    assert (booking.status, booking.no_show_party) == ("no_show", expected_party)
    assert len(await factory.list_rows(ArtistFlag)) == expected_flag_count
    for participant in participants:
        assert await participant.receive_close_code() == 4410


async def test_party_that_joined_and_left_is_not_a_no_show(room, artist, client):
    artist_side, client_side = await room.start_call(artist, client)
    await client_side.send_command("leave")
    await artist_side.wait_for_peer(presence="left")
    await room.advance_time(minutes=15)

    assert (await room.run_job()).status == "in_progress"


async def test_room_closed_before_no_show_deadline_is_incomplete(room, factory, booking, clock):
    await factory.update_row(booking, room_closes_at=clock.now + timedelta(minutes=3))
    clock.advance_time(minutes=20)

    assert (await room.run_job()).status == "incomplete"
    assert await factory.list_rows(ArtistFlag) == []


@pytest.mark.parametrize(
    ("is_back", "expected_status"), [(True, "completed"), (False, "incomplete")]
)
async def test_network_change_after_6_minutes(
    room, artist, client, clock, is_back, expected_status
):
    artist_side, client_side = await room.start_call(artist, client)
    await room.advance_time(minutes=6)
    await client_side.socket.close()
    await artist_side.wait_for_peer(presence="disconnected")
    await room.advance_time(minutes=2)
    if is_back:
        client_side = await room.join_as(client, isMuted=True, isMediaConnected=True)
        await artist_side.wait_for_peer(presence="present", isMuted=True)
        await room.advance_time(minutes=5)
        await client_side.send_command("leave")
        await artist_side.wait_for_peer(presence="left")

    clock.set_time(room.booking.room_closes_at - timedelta(seconds=1))
    assert (await room.run_job()).status == "in_progress"
    clock.advance_time(seconds=1)

    assert (await room.run_job()).status == expected_status


async def test_duplicate_participant_is_counted_once(room, factory, artist, client):
    first_side, client_side = await room.start_call(artist, client)
    await room.advance_time(minutes=4)
    await room.join_as(artist, instance_id="second", isMediaConnected=True)
    await room.advance_time(minutes=1)
    await first_side.socket.close()
    await room.advance_time(minutes=4, seconds=59)

    await client_side.wait_for_peer(presence="present", instanceId="second")
    assert len(await factory.list_rows(RoomConnection, closed_at=None)) == 2
    assert (await room.end_call(artist)).status == "in_progress"
    await room.advance_time(seconds=1)
    assert (await room.end_call(artist)).status == "completed"


async def test_party_of_crashed_process_is_not_counted_as_present(
    room, factory, artist, booking, clock
):
    artist_side = await room.join_as(artist, isMediaConnected=True)
    # The rows that a killed process leaves: open, and last renewed 5 min into the call.
    connection = RoomConnection(
        booking_id=booking.id,
        party=Party.CLIENT,
        sequence_number=1,
        instance_id="crashed",
        joined_at=clock.now,
        renewed_at=clock.now + timedelta(minutes=5),
    )
    await factory.insert_rows(connection)
    await factory.insert_rows(MediaInterval(connection_id=connection.id, started_at=clock.now))

    clock.advance_time(minutes=30)
    room.trigger_renewal()

    await artist_side.wait_for_peer(presence="disconnected")
    clock.set_time(booking.room_closes_at)
    assert (await room.run_job()).status == "incomplete"
