"""Connection pools and query helpers."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import URL, Executable
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 3
# A frozen process must not keep its locks, nor fill the pool with writes that wait for them.
WRITE_TIMEOUT_OPTIONS = "-c lock_timeout=10s -c idle_in_transaction_session_timeout=60s"

Row = dict[str, Any]


class Database:
    """A transactional pool for writes, and a read-only autocommit pool that skips BEGIN."""

    def __init__(self, url: URL) -> None:
        pool_options = {
            "pool_size": POOL_SIZE,
            "max_overflow": 0,
            "pool_timeout": POOL_TIMEOUT_SECONDS,
            # Parameters hold private notes and must not appear in logged exceptions.
            "hide_parameters": True,
        }
        self.write_engine = create_async_engine(
            url,
            pool_pre_ping=True,
            connect_args=build_connect_args(WRITE_TIMEOUT_OPTIONS),
            **pool_options,
        )
        self.read_engine = create_async_engine(
            url,
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            connect_args=build_connect_args("-c default_transaction_read_only=on"),
            **pool_options,
        )
        self.open_write_session = async_sessionmaker(
            self.write_engine, class_=AsyncSession, expire_on_commit=False
        )
        self.open_read_session = async_sessionmaker(
            self.read_engine, class_=AsyncSession, autoflush=False
        )

    async def close(self) -> None:
        await self.write_engine.dispose()
        await self.read_engine.dispose()


def build_connect_args(server_options: str = "") -> dict[str, object]:
    return {
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
        "options": f"-c timezone=UTC -c jit=off {server_options}",
    }


async def fetch_rows(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, Any] | None = None
) -> list[Row]:
    """Flush pending changes, then run `statement` without the ORM's per-row work."""
    if session.autoflush:
        await session.flush()
    connection = await session.connection()
    result = await connection.execute(statement, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def fetch_row(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, Any] | None = None
) -> Row | None:
    rows = await fetch_rows(session, statement, parameters)
    return rows[0] if rows else None
