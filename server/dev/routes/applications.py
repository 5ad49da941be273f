"""Gives a test artist a portfolio and an application, for the end-to-end tests."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from app.applications.schemas import ArtistApplication, SocialHandle
from app.core.schemas import ApiModel
from app.dependencies import AppResources, Now, Session
from app.models.application import ApplicationStatus
from app.models.artist import Artist, ArtistStatus
from dev import application_factories

ARTIST_STATUSES = {
    ApplicationStatus.SUBMITTED: ArtistStatus.APPLICANT,
    ApplicationStatus.IN_REVIEW: ArtistStatus.APPLICANT,
    ApplicationStatus.APPROVED: ArtistStatus.APPROVED,
    ApplicationStatus.REJECTED: ArtistStatus.REJECTED,
}

router = APIRouter()


class PortfolioOptions(ApiModel):
    image_count: int = Field(default=3, ge=0, le=application_factories.LOOK_COUNT)
    has_avatar: bool = True


class ApplicationOptions(PortfolioOptions):
    status: ApplicationStatus = ApplicationStatus.SUBMITTED
    social_handles: list[SocialHandle] | None = None
    reject_reason: str | None = None


@router.post("/artists/{artist_id}/portfolio", status_code=204)
async def create_portfolio(
    artist_id: UUID, options: PortfolioOptions, session: Session, resources: AppResources
) -> None:
    artist = await session.get_one(Artist, artist_id)
    look_numbers = range(1, options.image_count + 1)
    await application_factories.insert_portfolio(session, resources.storage, artist, look_numbers)
    if options.has_avatar:
        await application_factories.insert_avatar(resources.storage, artist, 1)


@router.post("/artists/{artist_id}/application")
async def create_application(
    artist_id: UUID,
    options: ApplicationOptions,
    session: Session,
    resources: AppResources,
    now: Now,
) -> ArtistApplication:
    """Also creates the portfolio, and sets the artist's status to match the application's."""
    await create_portfolio(artist_id, options, session, resources)
    artist = await session.get_one(Artist, artist_id)
    artist.status = ARTIST_STATUSES[options.status]
    artist.listed = artist.status is ArtistStatus.APPROVED
    fields = options.model_dump(include={"social_handles", "reject_reason"}, exclude_none=True)
    application = await application_factories.insert_application(
        session, artist, options.status, now - timedelta(hours=2), **fields
    )
    return ArtistApplication.model_validate(application)
