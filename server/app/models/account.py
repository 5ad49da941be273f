from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import text
from sqlmodel import Field, SQLModel

from app.models.base import build_enum_type, build_search_index


class AccountKind(StrEnum):
    ARTIST = "artist"
    CLIENT = "client"


class Account(SQLModel, table=True):
    __table_args__ = (
        build_search_index("ix_account_email_search", "email", text("kind = 'artist'")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Trimmed and in lower case.
    email: str = Field(unique=True)
    password_hash: str
    kind: AccountKind = Field(sa_type=build_enum_type(AccountKind))
    created_at: datetime


class RefreshToken(SQLModel, table=True):
    __tablename__ = "refresh_token"

    token_hash: str = Field(primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    # Shared by all tokens that descend from one login.
    family_id: UUID = Field(index=True)
    expires_at: datetime = Field(index=True)
    rotated_at: datetime | None = None
