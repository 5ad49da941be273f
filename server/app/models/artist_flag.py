from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from app.models.base import build_enum_type


class FlagKind(StrEnum):
    LATE_CANCELLATION = "late_cancellation"
    NO_SHOW = "no_show"


class ArtistFlag(SQLModel, table=True):
    """An incident for a director to review."""

    __tablename__ = "artist_flag"
    __table_args__ = (
        UniqueConstraint("booking_id", "kind"),
        Index("ix_artist_flag_open", "artist_id", postgresql_where=text("dismissed_at IS NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    artist_id: UUID = Field(foreign_key="artist.id", index=True)
    booking_id: UUID = Field(foreign_key="booking.id")
    kind: FlagKind = Field(sa_type=build_enum_type(FlagKind))
    created_at: datetime
    dismissed_at: datetime | None = None
