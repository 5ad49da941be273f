"""Opens, approves and rejects applications."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.errors import ConflictError, NotFoundError
from app.director.artist_status import change_artist_status, lock_reviewable_artist
from app.director.audit import record_action
from app.events.outbox import DIRECTORS_TOPIC, get_user_topic, queue_change
from app.events.schemas import ChangedResource
from app.models.application import OPEN_APPLICATION_STATUSES, Application, ApplicationStatus
from app.models.artist import Artist
from app.models.director_action import DirectorActionKind

DECISION_ACTIONS = {
    ApplicationStatus.APPROVED: DirectorActionKind.APPLICATION_APPROVED,
    ApplicationStatus.REJECTED: DirectorActionKind.APPLICATION_REJECTED,
}


async def lock_open_application(
    session: AsyncSession, application_id: UUID
) -> tuple[Application, Artist]:
    """The artist's lock serializes decisions, so the second of two raises ConflictError."""
    application = await session.get(Application, application_id)
    if application is None:
        raise NotFoundError("application")
    artist = await lock_reviewable_artist(session, application.artist_id)
    await session.refresh(application)
    if application.status not in OPEN_APPLICATION_STATUSES:
        raise ConflictError(
            "already_decided", f"This application has already been {application.status}."
        )
    return application, artist


def change_application_status(
    session: AsyncSession,
    application: Application,
    status: ApplicationStatus,
    director_id: UUID,
    now: datetime,
) -> None:
    application.status = status
    application.reviewer_id = director_id
    application.opened_at = application.opened_at or now
    for topic in (get_user_topic(application.artist_id), DIRECTORS_TOPIC):
        queue_change(session, topic, ChangedResource.APPLICATION, application.id)


async def open_application(
    session: AsyncSession, application_id: UUID, director_id: UUID, now: datetime
) -> Application:
    """An application that is already in review is returned unchanged."""
    application, artist = await lock_open_application(session, application_id)
    if application.status is ApplicationStatus.SUBMITTED:
        change_application_status(
            session, application, ApplicationStatus.IN_REVIEW, director_id, now
        )
        record_action(
            session,
            DirectorActionKind.APPLICATION_OPENED,
            director_id=director_id,
            artist_id=artist.id,
            now=now,
        )
    return application


async def decide_application(
    session: AsyncSession,
    application_id: UUID,
    decision: ApplicationStatus,
    director_id: UUID,
    reject_reason: str | None,
    now: datetime,
) -> Application:
    """`decision` is APPROVED or REJECTED."""
    application, artist = await lock_open_application(session, application_id)
    change_application_status(session, application, decision, director_id, now)
    application.reject_reason = reject_reason
    application.decided_at = now
    action = DECISION_ACTIONS[decision]
    change_artist_status(session, artist, action, director_id, reject_reason, now)
    return application
