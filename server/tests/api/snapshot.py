"""Reads and restores the whole database, so that every request starts from the same rows."""

import json

from sqlalchemy import text
from sqlmodel import SQLModel

from app.models import import_all_models

import_all_models()
TABLE_NAMES = [table.name for table in SQLModel.metadata.sorted_tables]
SELECT_ROWS = " UNION ALL ".join(
    f"""SELECT '{name}', to_jsonb(item)::text FROM "{name}" item""" for name in TABLE_NAMES
)
DELETE_ROWS = ";".join(f'DELETE FROM "{name}"' for name in reversed(TABLE_NAMES))
# One statement, because foreign keys are checked at its end.
INSERT_ROWS = "WITH {} SELECT".format(
    ", ".join(
        f'insert_{name} AS (INSERT INTO "{name}" SELECT * FROM '
        f"""jsonb_populate_recordset(NULL::"{name}", CAST(:rows AS jsonb) -> '{name}'))"""
        for name in TABLE_NAMES
    )
)


async def read_snapshot(resources):
    """Return a set of (table name, row as JSON text)."""
    async with resources.database.read_engine.connect() as connection:
        return set(map(tuple, await connection.execute(text(SELECT_ROWS))))


async def restore_snapshot(resources, snapshot):
    rows = {name: [] for name in TABLE_NAMES}
    for table_name, row in snapshot:
        rows[table_name].append(json.loads(row))
    async with resources.database.write_engine.begin() as connection:
        await connection.execute(text(DELETE_ROWS))
        await connection.execute(text(INSERT_ROWS), {"rows": json.dumps(rows)})
