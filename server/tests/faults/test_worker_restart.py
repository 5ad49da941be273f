from datetime import timedelta

from app.artists.locks import lock_artist
from dev.processes import run_worker
from tests.faults import scenarios
from tests.helpers.waiting import wait_for_blocked_queries, wait_until


async def create_overdue_requests(factory, artist, client, count):
    created_at = factory.resources.clock() - timedelta(hours=25)
    bookings = await scenarios.create_requests(
        factory, artist, client, count, created_at=created_at
    )
    return sorted(booking.id for booking in bookings)


async def wait_until_expired(factory):
    async def has_no_request():
        return not await scenarios.list_booking_ids(factory, "requested")

    await wait_until(has_no_request)


async def test_job_of_killed_worker_is_finished_once(settings, resources, factory, artist, client):
    locked_artist = await factory.create_artist()
    booking_ids = await create_overdue_requests(factory, artist, client, 3)
    booking_ids += await create_overdue_requests(factory, locked_artist, client, 3)
    # The lock holds the worker inside a transaction of the job.
    async with resources.open_transaction() as session:
        await lock_artist(session, locked_artist.id)
        async with run_worker(settings) as worker:
            await wait_for_blocked_queries(resources)
            await worker.kill()
    assert await scenarios.list_booking_ids(factory, "requested")

    async with run_worker(settings):
        await wait_until_expired(factory)

    assert await scenarios.list_notified_ids(factory, "booking_expired") == sorted(booking_ids)


async def test_worker_resumes_after_postgresql_outage(
    settings, factory, artist, client, postgresql_proxy
):
    booking_ids = await create_overdue_requests(factory, artist, client, 1)
    postgresql_proxy.start_outage()

    async with run_worker(settings) as worker:
        await worker.wait_for_log('"job": "expire_requests"')
        postgresql_proxy.end_outage()
        await wait_until_expired(factory)

    assert await scenarios.list_notified_ids(factory, "booking_expired") == booking_ids


async def test_worker_runs_during_redis_outage(settings, factory, artist, client, redis_proxy):
    booking_ids = await create_overdue_requests(factory, artist, client, 3)
    redis_proxy.start_outage()

    async with run_worker(settings):
        await wait_until_expired(factory)

    assert await scenarios.list_notified_ids(factory, "booking_expired") == booking_ids
