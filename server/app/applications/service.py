from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.applications.schemas import ApplicationSubmission
from app.artists.locks import lock_artist
from app.artists.rules import ensure_approved
from app.artists.service import queue_account_change
from app.core.errors import ConflictError, InvalidInputError, NotFoundError
from app.events.outbox import DIRECTORS_TOPIC, get_user_topic, queue_change
from app.events.schemas import ChangedResource
from app.models.application import Application
from app.models.artist import Artist, ArtistStatus
from app.portfolio.rules import MIN_IMAGE_COUNT
from app.portfolio.service import list_images


def ensure_can_apply(artist: Artist, image_count: int) -> None:
    if artist.status is ArtistStatus.APPLICANT:
        raise ConflictError("application_open", "Your application is already with us.")
    if artist.status not in (ArtistStatus.DRAFT, ArtistStatus.REJECTED):
        ensure_approved(artist.status)
        raise ConflictError("already_approved", "You're already an approved pro.")
    if not artist.display_name:
        raise InvalidInputError("profile", "Complete your profile first.", "profile_incomplete")
    if image_count < MIN_IMAGE_COUNT:
        message = f"Add at least {MIN_IMAGE_COUNT} portfolio pictures."
        raise InvalidInputError("portfolio", message, "portfolio_too_small")


async def create_application(
    session: AsyncSession, artist_id: UUID, submission: ApplicationSubmission, now: datetime
) -> Application:
    artist = await lock_artist(session, artist_id)
    ensure_can_apply(artist, len(await list_images(session, artist_id)))
    application = Application(
        artist_id=artist_id,
        social_handles=[item.model_dump(mode="json") for item in submission.social_handles],
        submitted_at=now,
    )
    session.add(application)
    artist.status = ArtistStatus.APPLICANT
    queue_account_change(session, artist_id)
    for topic in (get_user_topic(artist_id), DIRECTORS_TOPIC):
        queue_change(session, topic, ChangedResource.APPLICATION, application.id)
    return application


async def fetch_latest_application(session: AsyncSession, artist_id: UUID) -> Application:
    statement = (
        select(Application)
        .where(Application.artist_id == artist_id)
        .order_by(col(Application.submitted_at).desc(), col(Application.decided_at).desc())
        .limit(1)
    )
    application = (await session.exec(statement)).first()
    if application is None:
        raise NotFoundError("application")
    return application
