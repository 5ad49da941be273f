"""Creates an artist with many clients and prints her e-mail address.

Usage: `python -m dev.large_practice CLIENT_COUNT`
"""

import asyncio
from datetime import timedelta
from uuid import uuid4

import typer
from sqlalchemy import text

from app.models.booking import BookingStatus
from app.models.client import Client
from app.resources import Resources
from dev import factories
from dev.seed.users import CLIENT_TIME_ZONES
from dev.settings import DevSettings

FIRST_NAMES = list(CLIENT_TIME_ZONES)
# One client has this name. Her session is the oldest, so a search must pass every other record.
RARE_NAME = "Zoë"
SESSION_INTERVAL = timedelta(hours=3)


async def insert_practice(resources: Resources, client_count: int) -> str:
    email = f"practice-{uuid4().hex[:12]}@example.com"
    now = resources.clock()
    async with resources.open_transaction() as session:
        artist = await factories.insert_artist(session, now, email)
        for index in range(1, client_count + 1):
            name = RARE_NAME if index == client_count else FIRST_NAMES[index % len(FIRST_NAMES)]
            client = Client(auth_subject=None, first_name=name, time_zone="UTC", created_at=now)
            session.add(client)
            await session.flush()
            start_at = now - index * SESSION_INTERVAL
            await factories.insert_booking(
                session, artist, client, start_at, BookingStatus.COMPLETED, start_at
            )
    async with resources.database.write_engine.connect() as connection:
        # Autovacuum would do this within a minute, in the middle of a measurement.
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        await connection.execute(text("VACUUM ANALYZE client, client_record, booking"))
    await resources.close()
    return email


def create_practice(client_count: int) -> None:
    print(asyncio.run(insert_practice(Resources(DevSettings()), client_count)))


if __name__ == "__main__":
    typer.run(create_practice)
