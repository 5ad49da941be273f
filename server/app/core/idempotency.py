"""Finds the row that an earlier request with the same Idempotency-Key created."""

from typing import TypeVar
from uuid import UUID

from sqlmodel import SQLModel, select
from sqlmodel.ext.asyncio.session import AsyncSession

Model = TypeVar("Model", bound=SQLModel)


async def find_by_idempotency_key(
    session: AsyncSession, model: type[Model], idempotency_key: str | None, **scope: UUID
) -> Model | None:
    """`scope` holds the columns within which the key is unique."""
    if idempotency_key is None:
        return None
    statement = select(model).filter_by(**scope, idempotency_key=idempotency_key)
    return (await session.exec(statement)).first()
