from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from app.models.base import build_enum_type


class ApplicationStatus(StrEnum):
    SUBMITTED = "submitted"
    IN_REVIEW = "in_review"
    APPROVED = "approved"
    REJECTED = "rejected"


OPEN_APPLICATION_STATUSES = (ApplicationStatus.SUBMITTED, ApplicationStatus.IN_REVIEW)


class Application(SQLModel, table=True):
    __table_args__ = (
        Index(
            "uq_application_open",
            "artist_id",
            unique=True,
            postgresql_where=text("status IN ('submitted', 'in_review')"),
        ),
        Index(None, "artist_id", "submitted_at"),
        Index(None, "status", "submitted_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    artist_id: UUID = Field(foreign_key="artist.id")
    status: ApplicationStatus = Field(
        default=ApplicationStatus.SUBMITTED, sa_type=build_enum_type(ApplicationStatus)
    )
    # Each item has the keys "platform" and "handle".
    social_handles: list[dict[str, str]] = Field(sa_type=JSONB)
    reviewer_id: UUID | None = Field(default=None, foreign_key="artist.id")
    reject_reason: str | None = None
    submitted_at: datetime
    opened_at: datetime | None = None
    decided_at: datetime | None = None
