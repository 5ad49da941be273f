"""Runs migrations against DATABASE_URL, or against the URL in `config.attributes["url"]`."""

from typing import Literal

from alembic import context
from sqlalchemy import NullPool, TypeDecorator, create_engine
from sqlmodel import SQLModel

from app.core.settings import DatabaseSettings, load_settings
from app.models import import_all_models


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Render SQLModel's column types as plain SQLAlchemy types, so revisions do not import it."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


import_all_models()
url = context.config.attributes.get("url") or load_settings(DatabaseSettings).sqlalchemy_url

with create_engine(url, poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
