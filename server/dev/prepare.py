"""Checks the services, then creates, migrates and seeds the database: `python -m dev.prepare`."""

import asyncio
import shutil
from typing import Annotated

import psycopg
import redis
import typer
from sqlalchemy import make_url

from app.resources import Resources
from dev.database import connect_to_server, drop_database, prepare_database
from dev.mail import create_dev_mailer
from dev.seed.run import seed_if_empty
from dev.settings import DATA_DIRECTORY, DevSettings


def check_postgresql(settings: DevSettings) -> None:
    url = settings.sqlalchemy_url
    try:
        connect_to_server(url).close()
    except psycopg.OperationalError:
        raise SystemExit(
            f"Cannot log in to PostgreSQL at {url.host}:{url.port or 5432} as {url.username}. "
            "Start it, or set DATABASE_URL in .env (see .env.example)."
        ) from None


def check_redis(settings: DevSettings) -> None:
    address = settings.redis_url.get_secret_value()
    try:
        redis.Redis.from_url(address, socket_connect_timeout=3, retry=None).ping()
    except redis.RedisError:
        url = make_url(address)
        raise SystemExit(
            f"Cannot reach Redis at {url.host}:{url.port or 6379}. "
            "Start it, or set REDIS_URL in .env (see .env.example)."
        ) from None


async def seed_database(settings: DevSettings) -> None:
    resources = Resources(settings)
    try:
        await seed_if_empty(resources)
    finally:
        await resources.close()


def prepare_environment(
    reset: Annotated[bool, typer.Option(help="Delete the database and pictures first.")] = False,
) -> None:
    settings = DevSettings()
    check_postgresql(settings)
    check_redis(settings)
    if reset:
        drop_database(settings.sqlalchemy_url)
        if settings.media_directory.resolve().is_relative_to(DATA_DIRECTORY.resolve()):
            shutil.rmtree(settings.media_directory, ignore_errors=True)
            shutil.rmtree(create_dev_mailer(settings).directory, ignore_errors=True)
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    prepare_database(settings.sqlalchemy_url)
    asyncio.run(seed_database(settings))


if __name__ == "__main__":
    typer.run(prepare_environment)
