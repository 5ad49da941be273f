"""Creates and migrates development and test databases."""

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import URL

from dev.settings import SERVER_DIRECTORY


def render_url(url: URL) -> str:
    return url.set(drivername="postgresql").render_as_string(hide_password=False)


def connect_to_server(url: URL) -> psycopg.Connection:
    maintenance_url = render_url(url.set(database="postgres"))
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def drop_database(url: URL) -> None:
    with connect_to_server(url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(str(url.database))))


def create_database_if_missing(url: URL) -> None:
    with connect_to_server(url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(str(url.database))))


def build_alembic_config(url: URL) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"url": url})


def prepare_database(url: URL) -> None:
    create_database_if_missing(url)
    command.upgrade(build_alembic_config(url), "head")
