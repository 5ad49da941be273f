"""The clock is at Monday 2027-02-01 08:00 UTC."""

import pytest

from tests.helpers.availability import build_row, list_slots, put_availability
from tests.helpers.bookings import request_booking

TUESDAY = "2027-02-02"


async def list_tuesday_times(client, artist):
    return [slot[-5:] for slot in await list_slots(client, artist, "02-02", "02-03")]


async def test_slots_step_from_interval_start_and_fit_inside(artist, client):
    await put_availability(artist, build_row(2, "09:15", "11:00"))

    assert await list_tuesday_times(client, artist) == ["09:15", "09:45"]


async def test_adjacent_and_overlapping_rows_merge(artist, client):
    rows = [("09:00", "09:45"), ("09:45", "10:15"), ("10:00", "10:30")]
    await put_availability(artist, *(build_row(2, start, end) for start, end in rows))

    assert await list_tuesday_times(client, artist) == ["09:00", "09:30"]


@pytest.mark.parametrize("blocked_day", [TUESDAY, 2])
async def test_blocked_row_subtracts_from_weekly_hours(artist, client, blocked_day):
    blocked_row = build_row(blocked_day, "10:00", "11:15", is_blocked=True)
    await put_availability(artist, build_row(2, "09:00", "12:30"), blocked_row)

    assert await list_tuesday_times(client, artist) == ["09:00", "11:15"]


async def test_blocked_row_subtracts_from_open_exception(artist, client):
    await put_availability(
        artist,
        build_row(2, "09:00", "10:00"),
        build_row(TUESDAY, "14:00", "16:00"),
        build_row(TUESDAY, "14:00", "15:00", is_blocked=True),
    )

    assert await list_tuesday_times(client, artist) == ["15:00"]


@pytest.mark.parametrize(
    ("buffer_minutes", "expected_times"),
    [
        (0, ["09:00", "09:30", "10:00", "12:00", "12:30", "13:00"]),
        (15, ["09:00", "09:30", "12:30", "13:00"]),
        (30, ["09:00", "09:30", "12:30", "13:00"]),
    ],
)
async def test_buffer_applies_before_and_after_booking(
    factory, artist, client, buffer_minutes, expected_times
):
    await put_availability(artist, build_row(2, "09:00", "14:00"), bufferMinutes=buffer_minutes)
    await factory.create_booking(artist, client, "2027-02-02T11:00Z")

    assert await list_tuesday_times(client, artist) == expected_times


@pytest.mark.parametrize(("buffer_minutes", "expected_time"), [(15, "10:00"), (30, "10:30")])
async def test_slot_may_start_when_buffer_ends(factory, client, buffer_minutes, expected_time):
    artist = await factory.create_artist(session_minutes=45)
    await put_availability(artist, build_row(2, "09:00", "12:00"), bufferMinutes=buffer_minutes)
    await factory.create_booking(artist, client, "2027-02-02T09:00Z")

    assert (await list_tuesday_times(client, artist))[0] == expected_time


async def test_booking_before_requested_range_is_excluded(factory, artist, client):
    await put_availability(artist, build_row(2, "00:00", "02:00"), bufferMinutes=30)
    await factory.create_booking(artist, client, "2027-02-01T23:30Z")

    assert await list_tuesday_times(client, artist) == ["01:00"]


@pytest.mark.parametrize(
    ("status", "expected_times"),
    [("confirmed", []), ("in_progress", []), ("requested", ["09:00"]), ("no_show", ["09:00"])],
)
async def test_only_occupying_booking_removes_slot(factory, artist, client, status, expected_times):
    await put_availability(artist, build_row(2, "09:00", "10:00"))
    await factory.create_booking(artist, client, "2027-02-02T09:00Z", status)

    assert await list_tuesday_times(client, artist) == expected_times


@pytest.mark.parametrize(
    ("hours", "expected_slot"),
    [(0, "02-01T08:30"), (2, "02-01T10:00"), (12, "02-01T20:00"), (24, "02-02T08:00")],
)
async def test_first_slot_respects_minimum_notice(artist, client, hours, expected_slot):
    rows = [build_row(weekday, "00:00", "24:00") for weekday in (1, 2)]
    await put_availability(artist, *rows, minNoticeHours=hours)

    assert (await list_slots(client, artist, "02-01", "02-03"))[0] == expected_slot


async def test_slots_end_90_days_ahead(factory, artist, client):
    await factory.create_full_availability(artist)

    assert (await list_slots(client, artist, "05-01", "05-10"))[-1] == "05-02T07:30"
    assert (await request_booking(client, artist, "2027-05-02T08:00Z")).status_code == 409


async def test_requested_range_is_half_open_and_keeps_slot_times(artist, client):
    await put_availability(artist, build_row(1, "23:15", "24:00"), build_row(2, "00:00", "03:00"))

    slots = await list_slots(client, artist, "02-02T00:15", "02-02T01:15")

    assert slots == ["02-02T00:15", "02-02T00:45"]


@pytest.mark.parametrize("range_end", ["2027-03-05T00:00Z", "2027-02-01T00:00Z", "2027-02-03"])
async def test_invalid_range_is_refused(artist, client, range_end):
    parameters = {"from": "2027-02-01T00:00Z", "to": range_end}

    response = await client.api.get(f"/client/artists/{artist.id}/slots", params=parameters)

    assert response.status_code == 422


async def test_unlisted_artist_has_no_slot_list(factory, client):
    artist = await factory.create_artist(listed=False)
    parameters = {"from": "2027-02-01T00:00Z", "to": "2027-02-02T00:00Z"}

    response = await client.api.get(f"/client/artists/{artist.id}/slots", params=parameters)

    assert response.status_code == 404
