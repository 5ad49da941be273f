from datetime import datetime
from enum import StrEnum
from typing import Any, cast
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Index, String, text
from sqlmodel import Field, SQLModel

from app.models.base import build_enum_type, build_search_index


class ArtistRole(StrEnum):
    ARTIST = "artist"
    DIRECTOR = "director"


class ArtistStatus(StrEnum):
    DRAFT = "draft"
    APPLICANT = "applicant"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


class Currency(StrEnum):
    USD = "USD"
    EUR = "EUR"
    GBP = "GBP"
    CAD = "CAD"
    AUD = "AUD"


class Artist(SQLModel, table=True):
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index("ix_artist_status_name", "status", text("lower(display_name)"), "id"),
        build_search_index("ix_artist_name_search", "display_name"),
        Index(
            "ix_artist_pro_name",
            text("lower(display_name)"),
            "id",
            postgresql_where=text("status IN ('approved', 'suspended')"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # NULL after account deletion: the anonymized row remains for the clients' history.
    auth_subject: UUID | None = Field(foreign_key="account.id", ondelete="SET NULL", unique=True)
    role: ArtistRole = Field(default=ArtistRole.ARTIST, sa_type=build_enum_type(ArtistRole))
    status: ArtistStatus = Field(default=ArtistStatus.DRAFT, sa_type=build_enum_type(ArtistStatus))
    listed: bool = False
    is_accepting_bookings: bool = True
    suspension_reason: str | None = None
    # Empty until the profile is first saved.
    display_name: str = ""
    bio: str = ""
    specialties: list[str] = Field(default_factory=list, sa_type=cast(Any, ARRAY(String)))
    price_cents: int = 5000
    currency: Currency = Field(default=Currency.USD, sa_type=build_enum_type(Currency))
    session_minutes: int = 45
    time_zone: str = "UTC"
    avatar_path: str | None = None
    buffer_minutes: int = 15
    min_notice_hours: int = 2
    created_at: datetime
