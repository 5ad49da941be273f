from datetime import date, timedelta

import pytest
from sqlalchemy import event

from app.models.availability import Availability
from app.models.notification import Notification, NotificationKind


async def get_home(artist):
    response = await artist.api.get("/home")
    assert response.status_code == 200
    return response.json()


async def list_start_times(artist):
    return [booking["startAt"][5:16] for booking in (await get_home(artist))["bookings"]]


async def test_new_artist_has_empty_home(artist):
    home = await get_home(artist)

    assert [month["totals"] for month in home.pop("earningsMonths")] == [[]] * 6
    assert home == {
        "bookings": [],
        "pendingRequests": [],
        "unreadThreads": [],
        "unreadNotificationCount": 0,
        "hasOpenHours": False,
        "hasCompletedBooking": False,
    }


async def test_bookings_cover_today_and_tomorrow_in_her_zone_and_one_more(factory, client):
    artist = await factory.create_artist(time_zone="Asia/Tokyo")
    for start in ("01-31T14:00", "01-31T15:00", "02-02T14:00", "02-02T15:00", "02-02T16:00"):
        await factory.create_booking(artist, client, f"2027-{start}Z")

    assert await list_start_times(artist) == ["01-31T15:00", "02-02T14:00", "02-02T15:00"]


async def test_next_booking_is_included_however_far_ahead(factory, artist, client):
    await factory.create_booking(artist, client, "2027-03-01T10:00Z", "cancelled_client")
    await factory.create_booking(artist, client, "2027-04-01T10:00Z")

    assert await list_start_times(artist) == ["04-01T10:00"]


async def test_session_running_across_midnight_is_included(factory, artist, client, clock):
    await factory.create_booking(artist, client, "2027-02-01T23:30Z", "in_progress")
    clock.set_time("2027-02-02T00:35Z")

    assert await list_start_times(artist) == ["02-01T23:30"]


async def test_pending_requests_are_sorted_by_expiry_without_expired_ones(factory, artist, clock):
    for first_name, age_hours in [("Jules", 1), ("Maya", 22), ("Zara", 24)]:
        client = await factory.create_client(first_name=first_name)
        created_at = clock() - timedelta(hours=age_hours)
        await factory.create_booking(artist, client, status="requested", created_at=created_at)

    requests = (await get_home(artist))["pendingRequests"]

    assert [request["clientFirstName"] for request in requests] == ["Maya", "Jules"]


async def test_unread_threads_hold_only_her_unread_messages(factory, artist, client):
    booking = await factory.create_booking(artist, client, artist_unread_count=2)
    await factory.create_booking(artist, client, "2027-02-09T10:00Z", client_unread_count=1)

    [thread] = (await get_home(artist))["unreadThreads"]

    assert (thread["bookingId"], thread["unreadCount"]) == (str(booking.id), 2)


async def test_only_her_unread_notifications_are_counted(factory, artist, client, clock):
    fields = {"kind": NotificationKind.BOOKING_REQUESTED, "title": "", "body": ""}
    await factory.insert_rows(
        Notification(recipient_id=artist.id, created_at=clock(), **fields),
        Notification(recipient_id=artist.id, created_at=clock(), read_at=clock(), **fields),
        Notification(recipient_id=client.id, created_at=clock(), **fields),
    )

    assert (await get_home(artist))["unreadNotificationCount"] == 1


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, True),
        ({"exception_date": date(2027, 2, 1)}, True),
        ({"exception_date": date(2027, 1, 31)}, False),
        ({"exception_date": date(2027, 2, 1), "is_blocked": True}, False),
    ],
)
async def test_open_hours_exclude_blocked_and_past_rows(factory, artist, fields, expected):
    await factory.insert_rows(
        Availability(artist_id=artist.id, weekday=1, start_minute=540, end_minute=600, **fields)
    )

    assert (await get_home(artist))["hasOpenHours"] is expected


async def test_completed_booking_counts_towards_current_month(factory, artist, client):
    await factory.create_booking(artist, client, "2027-02-01T06:00Z", "completed")

    home = await get_home(artist)

    assert home["hasCompletedBooking"]
    assert home["earningsMonths"][-1]["totals"][0]["totalCents"] == 6500


async def test_another_artists_bookings_do_not_appear(factory, artist, client):
    empty_home = await get_home(artist)
    other_artist = await factory.create_artist()
    await factory.create_full_availability(other_artist)
    await factory.create_booking(other_artist, client, artist_unread_count=1)
    await factory.create_booking(other_artist, client, status="requested")
    await factory.create_booking(other_artist, client, "2027-02-01T06:00Z", "completed")

    assert await get_home(artist) == empty_home


async def test_query_count_is_independent_of_booking_count(factory, artist, resources, clock):
    for hours in range(10):
        start_at = clock() + timedelta(hours=hours)
        client = await factory.create_client()
        await factory.create_booking(artist, client, start_at, artist_unread_count=1)
    await get_home(artist)
    statements = []
    engine = resources.database.read_engine.sync_engine
    event.listen(engine, "before_cursor_execute", lambda *args: statements.append(args[2]))

    await get_home(artist)

    # One more query authenticates the request.
    assert len(statements) == 6


@pytest.mark.parametrize("path", ["/home", "/earnings", "/availability"])
async def test_route_requires_approved_artist(factory, client, director, path):
    users = [await factory.create_artist(status="applicant"), client, director]

    assert [(await user.api.get(path)).status_code for user in users] == [403, 403, 403]
