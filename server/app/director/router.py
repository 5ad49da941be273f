from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.applications.schemas import ArtistApplication
from app.core.pagination import PageQuery
from app.dependencies import Director, Now, Session
from app.director import audit, decisions, moderation, queue, roster
from app.director.review import fetch_artist_review
from app.director.schemas import (
    ArtistReview,
    DirectorReason,
    QueuedApplicationPage,
    RecordedActionPage,
    RosterPage,
    RosterQuery,
)
from app.images.dependencies import UrlSigner
from app.models.application import ApplicationStatus

router = APIRouter(prefix="/director", tags=["director"])


@router.get("/applications")
async def list_open_applications(
    query: Annotated[PageQuery, Query()], _director: Director, session: Session, signer: UrlSigner
) -> QueuedApplicationPage:
    """List the applications that await a decision, oldest first."""
    return await queue.list_open_applications(session, query, signer)


@router.post("/applications/{application_id}/open")
async def open_application(
    application_id: UUID, director: Director, session: Session, now: Now
) -> ArtistApplication:
    application = await decisions.open_application(session, application_id, director.id, now)
    return ArtistApplication.model_validate(application)


@router.post("/applications/{application_id}/approve")
async def approve_application(
    application_id: UUID, director: Director, session: Session, now: Now
) -> ArtistApplication:
    application = await decisions.decide_application(
        session, application_id, ApplicationStatus.APPROVED, director.id, None, now
    )
    return ArtistApplication.model_validate(application)


@router.post("/applications/{application_id}/reject")
async def reject_application(
    application_id: UUID, body: DirectorReason, director: Director, session: Session, now: Now
) -> ArtistApplication:
    application = await decisions.decide_application(
        session, application_id, ApplicationStatus.REJECTED, director.id, body.reason, now
    )
    return ArtistApplication.model_validate(application)


@router.get("/artists")
async def list_roster(
    query: Annotated[RosterQuery, Query()], _director: Director, session: Session, signer: UrlSigner
) -> RosterPage:
    """List the approved and suspended artists by name."""
    return await roster.list_roster(session, query, signer)


@router.get("/artists/{artist_id}")
async def get_artist_review(
    artist_id: UUID, _director: Director, session: Session, signer: UrlSigner
) -> ArtistReview:
    return await fetch_artist_review(session, artist_id, signer)


@router.get("/artists/{artist_id}/actions")
async def list_director_actions(
    artist_id: UUID, query: Annotated[PageQuery, Query()], _director: Director, session: Session
) -> RecordedActionPage:
    """List what directors have done about the artist, newest first."""
    return await audit.list_actions(session, artist_id, query)


@router.post("/artists/{artist_id}/suspend")
async def suspend_artist(
    artist_id: UUID,
    body: DirectorReason,
    director: Director,
    session: Session,
    signer: UrlSigner,
    now: Now,
) -> ArtistReview:
    """Unlist the artist, cancel her future bookings, decline her requests and close her room."""
    await moderation.suspend_artist(session, artist_id, director.id, body.reason, now)
    return await fetch_artist_review(session, artist_id, signer)


@router.post("/artists/{artist_id}/reinstate")
async def reinstate_artist(
    artist_id: UUID, director: Director, session: Session, signer: UrlSigner, now: Now
) -> ArtistReview:
    await moderation.reinstate_artist(session, artist_id, director.id, now)
    return await fetch_artist_review(session, artist_id, signer)


@router.post("/artists/{artist_id}/flags/{flag_id}/dismiss")
async def dismiss_flag(
    artist_id: UUID,
    flag_id: UUID,
    director: Director,
    session: Session,
    signer: UrlSigner,
    now: Now,
) -> ArtistReview:
    await moderation.dismiss_flag(session, artist_id, flag_id, director.id, now)
    return await fetch_artist_review(session, artist_id, signer)
