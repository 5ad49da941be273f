import asyncio
from datetime import date, timedelta

import pytest

from tests.helpers.availability import build_row, list_slots, put_availability

MONDAY_ROW = build_row(1, "09:00", "12:00")


async def get_rows(artist):
    return (await artist.api.get("/availability")).json()["rows"]


async def test_saved_availability_is_returned_in_order(artist):
    rows = [build_row(0, "14:00", "15:00"), MONDAY_ROW, build_row("2027-03-01", "09:00", "10:00")]
    expected = {"rows": rows, "bufferMinutes": 30, "minNoticeHours": 12}

    response = await put_availability(artist, *rows[::-1], bufferMinutes=30, minNoticeHours=12)

    assert response.json() == expected
    assert (await artist.api.get("/availability")).json() == expected


async def test_saving_replaces_only_her_own_rows(factory, artist):
    other_artist = await factory.create_artist()
    await put_availability(other_artist, MONDAY_ROW)
    await put_availability(artist, MONDAY_ROW)

    await put_availability(artist)

    assert (await get_rows(artist), await get_rows(other_artist)) == ([], [MONDAY_ROW])


async def test_concurrent_saves_leave_rows_of_one_of_them(artist):
    rows = [build_row(weekday, "09:00", "12:00") for weekday in range(7)]

    await asyncio.gather(*(put_availability(artist, row) for row in rows))

    assert len(await get_rows(artist)) == 1


async def test_blocking_date_removes_its_slots_and_keeps_its_booking(factory, artist, client):
    booking = await factory.create_booking(artist, client, "2027-02-08T09:00Z")

    await put_availability(artist, MONDAY_ROW, build_row("2027-02-08", "00:00", "24:00", True))

    assert await list_slots(client, artist, "02-08", "02-09") == []
    assert (await factory.reload_row(booking)).status == "confirmed"


@pytest.mark.parametrize(("row_count", "expected_status"), [(500, 200), (501, 422)])
async def test_row_count_is_limited(artist, row_count, expected_status):
    days = [date(2027, 2, 1) + timedelta(days=index) for index in range(row_count)]
    rows = [build_row(day.isoformat(), "20:00", "24:00") for day in days]

    assert (await put_availability(artist, *rows)).status_code == expected_status


@pytest.mark.parametrize(
    "fields",
    [
        {"weekday": 7},
        {"weekday": -1},
        {"startMinute": -1},
        {"startMinute": 1440},
        {"startMinute": "nine"},
        {"endMinute": 540},
        {"endMinute": 2**40},
        {"exceptionDate": "2027-02-30"},
        {"exceptionDate": "0001-01-01"},
    ],
)
async def test_invalid_row_names_its_field_and_changes_nothing(artist, fields):
    await put_availability(artist, MONDAY_ROW)

    response = await put_availability(artist, MONDAY_ROW | fields)

    assert list(response.json()["fields"]) == [f"rows.0.{name}" for name in fields]
    assert await get_rows(artist) == [MONDAY_ROW]


@pytest.mark.parametrize("rules", [{"bufferMinutes": 10}, {"minNoticeHours": 48}])
async def test_rule_must_be_one_of_its_options(artist, rules):
    response = await put_availability(artist, **rules)

    assert response.json()["fields"] == dict.fromkeys(rules, "Choose one of the options.")


@pytest.mark.parametrize("status", ["applicant", "suspended"])
async def test_unapproved_artist_cannot_save(factory, status):
    artist = await factory.create_artist(status=status)

    assert (await put_availability(artist, MONDAY_ROW)).status_code == 403
