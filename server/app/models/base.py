"""Column types and constraint names shared by all tables."""

from enum import StrEnum
from typing import Any

from sqlalchemy import Enum, Index, TextClause, column, func
from sqlmodel import SQLModel

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


def build_enum_type(enum_class: type[StrEnum]) -> Any:  # noqa: ANN401 (Field types sa_type as a class)
    """Store the enum's values as VARCHAR, so that adding a member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def build_search_index(name: str, column_name: str, condition: TextClause | None = None) -> Index:
    """A trigram index for `fold_text(column) LIKE '%...%'`."""
    return Index(
        name,
        func.fold_text(column(column_name)).label("folded_text"),
        postgresql_using="gin",
        postgresql_ops={"folded_text": "gin_trgm_ops"},
        postgresql_where=condition,
    )
