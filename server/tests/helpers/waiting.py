"""Polls for a state that another task or process changes."""

import asyncio

from sqlalchemy import text

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02
COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE :pattern"
)


async def wait_until(is_satisfied):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not await is_satisfied():  # noqa: ASYNC110 (no event signals the change)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_for_blocked_queries(resources, expected_count=1, query_pattern="%"):
    """Wait until `expected_count` queries that are LIKE `query_pattern` wait for a lock."""

    async def has_blocked_queries():
        async with resources.database.read_engine.connect() as connection:
            blocked_count = await connection.scalar(COUNT_LOCK_WAITS, {"pattern": query_pattern})
        return blocked_count >= expected_count

    await wait_until(has_blocked_queries)
