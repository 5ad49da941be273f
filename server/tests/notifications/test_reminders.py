import asyncio
from datetime import timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from app.notifications.jobs import send_reminders
from app.resources import Resources
from tests.helpers.notifications import list_items, list_kinds, notify_user

START_AT = "2027-03-14T14:00Z"
DAY_REMINDER_TIME = "2027-03-13T14:00:00Z"
FINAL_REMINDER_TIME = "2027-03-14T13:45:00Z"


@pytest.fixture
async def booking(factory, artist, client):
    return await factory.create_booking(artist, client, START_AT)


async def run_job_at(resources, *instants):
    for instant in instants:
        resources.clock.set_time(instant)
        await send_reminders(resources)


async def list_reminder_kinds(user):
    return [kind for kind in await list_kinds(user) if kind.startswith("reminder")]


@pytest.mark.usefixtures("booking")
async def test_repeated_jobs_on_two_workers_send_each_reminder_once(
    artist, client, clock, resources, settings
):
    second_worker = Resources(settings, resources.mailer, clock)
    early_times = ("2027-03-13T13:59:59Z", "2027-03-14T13:44:59Z")
    for instant in sorted((*early_times, DAY_REMINDER_TIME, FINAL_REMINDER_TIME)):
        clock.set_time(instant)
        await asyncio.gather(*(send_reminders(worker) for worker in [resources, second_worker] * 3))
    await second_worker.close()

    for user in (artist, client):
        assert [(item["kind"], item["createdAt"]) for item in await list_items(user)] == [
            ("reminder_15_minutes", FINAL_REMINDER_TIME),
            ("reminder_24_hours", DAY_REMINDER_TIME),
        ]


async def test_database_refuses_duplicate_reminder(booking, artist):
    await notify_user(artist, "reminder_24_hours", subject_id=booking.id)

    with pytest.raises(IntegrityError, match="uq_notification_reminder"):
        await notify_user(artist, "reminder_24_hours", subject_id=booking.id)


@pytest.mark.parametrize("actor", ["artist", "client", "director"])
async def test_cancelled_booking_has_no_reminder(
    booking, artist, client, director, resources, actor
):
    user, path = {
        "artist": (artist, f"/bookings/{booking.id}/cancel"),
        "client": (client, f"/client/bookings/{booking.id}/cancel"),
        "director": (director, f"/director/artists/{artist.id}/suspend"),
    }[actor]
    (await user.api.post(path, json={"reason": "Not possible"})).raise_for_status()

    assert await list_items(artist, "/notifications/reminders") == []
    await run_job_at(resources, DAY_REMINDER_TIME, FINAL_REMINDER_TIME)
    assert await list_reminder_kinds(artist) == await list_reminder_kinds(client) == []


@pytest.mark.parametrize(
    ("accepted_at", "expected_kinds"),
    [("2027-03-14T13:20Z", ["reminder_15_minutes"]), ("2027-03-14T13:50Z", [])],
)
async def test_reminder_whose_time_had_passed_at_acceptance_is_skipped(
    factory, artist, client, clock, resources, accepted_at, expected_kinds
):
    clock.set_time(accepted_at)
    request = await factory.create_booking(artist, client, START_AT, "requested")
    await artist.api.post(f"/bookings/{request.id}/accept")

    assert await list_kinds(artist, "/notifications/reminders") == expected_kinds
    await run_job_at(resources, accepted_at, "2027-03-14T13:55Z")
    assert await list_reminder_kinds(client) == expected_kinds


@pytest.mark.usefixtures("booking")
@pytest.mark.parametrize(
    ("resumed_at", "expected_kinds"),
    [
        ("2027-03-13T15:00Z", ["reminder_24_hours"]),
        ("2027-03-14T13:50Z", ["reminder_15_minutes"]),
        ("2027-03-14T14:00Z", []),
    ],
)
async def test_resumed_worker_sends_only_reminders_that_still_apply(
    artist, resources, resumed_at, expected_kinds
):
    await run_job_at(resources, resumed_at)

    assert await list_kinds(artist) == expected_kinds


async def test_upcoming_reminders_match_those_sent_later(factory, artist, resources):
    client = await factory.create_client(time_zone="America/New_York")
    await factory.create_booking(artist, client, START_AT)

    upcoming = await list_items(client, "/notifications/reminders")
    await run_job_at(resources, DAY_REMINDER_TIME, FINAL_REMINDER_TIME)

    sent = reversed(await list_items(client))
    assert [(item["dueAt"], item["title"], item["body"]) for item in upcoming] == [
        (item["createdAt"], item["title"], item["body"]) for item in sent
    ]
    assert upcoming[0]["body"] == "Your session is Sun 14 Mar at 10:00 AM."


async def test_upcoming_reminders_cover_nearest_24_bookings(factory, artist, client, clock):
    bookings = [
        await factory.create_booking(artist, client, clock.now + timedelta(days=day_count))
        for day_count in range(2, 28)
    ]

    upcoming = await list_items(artist, "/notifications/reminders")

    assert len(upcoming) == 48
    assert upcoming[-1]["subjectId"] == str(bookings[23].id)
