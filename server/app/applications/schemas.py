from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from app.applications.handles import SocialPlatform, normalize_handle
from app.core.schemas import ApiModel, Text, build_validation_error
from app.models.application import ApplicationStatus

MAX_HANDLE_COUNT = 5


class SocialHandle(ApiModel):
    platform: SocialPlatform
    handle: str


class SocialHandleInput(ApiModel):
    platform: SocialPlatform
    handle: Annotated[Text, Field(min_length=1, max_length=300)] = Field(
        description="A name, an @name or a profile link. Only the name is stored."
    )

    @field_validator("handle")
    @classmethod
    def validate_handle(cls, handle: str, info: ValidationInfo) -> str:
        # `platform` is absent when its own validation failed.
        platform = info.data.get("platform")
        return normalize_handle(platform, handle) if platform else handle


class ApplicationSubmission(ApiModel):
    social_handles: list[SocialHandleInput] = Field(max_length=MAX_HANDLE_COUNT)

    @field_validator("social_handles")
    @classmethod
    def validate_handles(cls, handles: list[SocialHandleInput]) -> list[SocialHandleInput]:
        if not handles:
            raise build_validation_error("Add at least 1 social handle.")
        return list({(item.platform, item.handle.lower()): item for item in handles}.values())


class ArtistApplication(ApiModel):
    """Holds the social handles, so only its artist and directors may receive it."""

    id: UUID
    artist_id: UUID
    status: ApplicationStatus
    social_handles: list[SocialHandle]
    reviewer_id: UUID | None
    reject_reason: str | None
    submitted_at: datetime
    opened_at: datetime | None
    decided_at: datetime | None
