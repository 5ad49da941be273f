import asyncio
import re

import pytest

from app.notifications.jobs import send_fallback_mail
from app.password_reset.jobs import send_reset_codes
from tests.helpers.notifications import list_items, notify_user


async def run_job_after(resources, **duration):
    resources.clock.advance_time(**duration)
    await send_fallback_mail(resources)


async def test_unacknowledged_request_is_mailed_once_after_two_minutes(
    artist, resources, smtp_server
):
    await notify_user(artist, title="New request from Priya")

    await run_job_after(resources, seconds=119)
    assert smtp_server.messages == []
    await run_job_after(resources, seconds=1)
    await run_job_after(resources, hours=1)

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == (artist.email, "New request from Priya")
    assert "For Tue 2 Feb at 9:00 AM." in message.get_body("plain").get_content()


@pytest.mark.parametrize(
    ("kind", "expected_count"),
    [
        ("application_approved", 1),
        ("application_rejected", 1),
        ("booking_confirmed", 1),
        ("booking_cancelled", 1),
        ("ticket_answered", 1),
        ("reminder_24_hours", 0),
        ("message_received", 0),
    ],
)
async def test_only_fallback_kinds_are_mailed(client, resources, kind, expected_count):
    await notify_user(client, kind)

    await run_job_after(resources, minutes=2)

    assert len(resources.mailer.list_mail(client.email)) == expected_count


@pytest.mark.parametrize("action", ["acknowledge", "read"])
async def test_delivered_notification_is_not_mailed(artist, resources, action):
    await notify_user(artist)
    [notification] = await list_items(artist)

    await artist.api.post(f"/notifications/{action}", json={"ids": [notification["id"]]})
    await run_job_after(resources, minutes=2)

    assert resources.mailer.list_mail() == []


async def test_concurrent_jobs_send_each_mail_once(artist, clock, resources):
    for title in "abcdef":
        await notify_user(artist, title=title)
    clock.advance_time(minutes=2)

    await asyncio.gather(*(send_fallback_mail(resources) for _ in range(3)))

    assert sorted(mail.subject for mail in resources.mailer.list_mail()) == list("abcdef")


@pytest.mark.parametrize(
    "replies",
    [{"CONNECT": "421 unavailable"}, {"MAIL": "530 log in first"}, {"RCPT": "451 try later"}],
)
async def test_mail_is_sent_after_smtp_outage(artist, resources, smtp_server, replies):
    await notify_user(artist)
    smtp_server.replies = replies
    await run_job_after(resources, minutes=2)
    await run_job_after(resources, hours=1)
    assert smtp_server.messages == []

    smtp_server.replies = {}
    await run_job_after(resources, minutes=1)

    assert len(smtp_server.messages) == 1


async def test_rejected_recipient_is_not_retried(artist, resources, smtp_server):
    await notify_user(artist)
    smtp_server.replies = {"RCPT": "550 no such user"}
    await run_job_after(resources, minutes=2)

    smtp_server.replies = {}
    await run_job_after(resources, hours=1)

    assert smtp_server.messages == []


async def test_reset_code_is_sent_after_smtp_outage(api, artist, clock, resources, smtp_server):
    await api.post("/auth/forgot", json={"email": artist.email})
    smtp_server.replies = {"CONNECT": "421 unavailable"}
    await send_reset_codes(resources)

    smtp_server.replies = {}
    clock.advance_time(hours=1)
    await send_reset_codes(resources)

    [message] = smtp_server.messages
    [code] = re.findall(r"\d{8}", message.get_body("plain").get_content())
    body = {"email": artist.email, "code": code, "password": "a new password"}
    assert (await api.post("/auth/reset", json=body)).status_code == 204
