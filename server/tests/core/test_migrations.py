from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect
from sqlmodel import SQLModel

from dev.database import build_alembic_config


def test_migrations_match_models(settings):
    with create_engine(settings.sqlalchemy_url, poolclass=NullPool).connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), SQLModel.metadata) == []


def test_downgrade_removes_every_table(settings):
    config = build_alembic_config(settings.sqlalchemy_url)

    command.downgrade(config, "base")
    table_names = inspect(
        create_engine(settings.sqlalchemy_url, poolclass=NullPool)
    ).get_table_names()
    command.upgrade(config, "head")

    assert table_names == ["alembic_version"]
