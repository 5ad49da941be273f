import asyncio
import sys
from contextlib import asynccontextmanager
from datetime import timedelta

import pytest
from sqlalchemy import text

from app.core.clock import get_current_time
from app.notifications.jobs import send_fallback_mail, send_reminders
from dev.processes import build_environment
from dev.settings import SERVER_DIRECTORY
from tests.helpers.notifications import list_kinds, notify_user
from tests.helpers.waiting import wait_for_blocked_queries

WORKER_TIMEOUT_SECONDS = 60


@pytest.fixture(autouse=True)
def set_clock_to_system_time(clock):
    """The worker process reads the system clock."""
    clock.set_time(get_current_time())


@asynccontextmanager
async def run_worker_until_killed(settings, smtp_server):
    """Run the production worker, and send it SIGKILL when the block ends."""
    environment = build_environment(settings, smtp_server.port)
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-m", "app.worker", cwd=SERVER_DIRECTORY, env=environment
    )
    try:
        async with asyncio.timeout(WORKER_TIMEOUT_SECONDS):
            yield
    finally:
        process.kill()
        await process.wait()


async def test_reminder_is_sent_once_after_kill_inside_its_transaction(
    factory, artist, client, clock, resources, settings, smtp_server
):
    start_at = clock.now + timedelta(hours=23)
    await factory.create_booking(artist, client, start_at, created_at=start_at - timedelta(days=2))
    async with resources.open_transaction() as session:
        await session.exec(text("LOCK TABLE notification IN SHARE MODE"))
        async with run_worker_until_killed(settings, smtp_server):
            await wait_for_blocked_queries(resources, query_pattern="INSERT INTO notification%")
    assert await list_kinds(artist) == []

    await send_reminders(resources)

    assert await list_kinds(artist) == await list_kinds(client) == ["reminder_24_hours"]


async def test_mail_is_sent_again_after_kill_inside_smtp_conversation(
    artist, clock, resources, settings, smtp_server
):
    clock.advance_time(minutes=-2)
    await notify_user(artist)
    smtp_server.is_responsive.clear()
    async with run_worker_until_killed(settings, smtp_server):
        await smtp_server.message_received.wait()
    smtp_server.is_responsive.set()

    clock.advance_time(hours=1)
    await send_fallback_mail(resources)

    assert [message["To"] for message in smtp_server.messages] == [artist.email] * 2
