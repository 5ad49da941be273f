from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from app.models.base import build_enum_type


class DirectorActionKind(StrEnum):
    APPLICATION_OPENED = "application_opened"
    APPLICATION_APPROVED = "application_approved"
    APPLICATION_REJECTED = "application_rejected"
    SUSPENDED = "suspended"
    REINSTATED = "reinstated"
    FLAG_DISMISSED = "flag_dismissed"
    TICKET_ANSWERED = "ticket_answered"
    TICKET_CLOSED = "ticket_closed"


class DirectorAction(SQLModel, table=True):
    """The audit record of what a director did about an artist."""

    __tablename__ = "director_action"
    __table_args__ = (Index(None, "artist_id", "created_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    director_id: UUID = Field(foreign_key="artist.id")
    artist_id: UUID = Field(foreign_key="artist.id")
    kind: DirectorActionKind = Field(sa_type=build_enum_type(DirectorActionKind))
    reason: str | None = None
    created_at: datetime
