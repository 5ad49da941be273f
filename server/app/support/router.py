"""The artist's support routes, which work in every status."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile

from app.adapters.rate_limiter import RateLimit
from app.core.pagination import PageQuery
from app.dependencies import AnyArtist, AppResources, IdempotencyKey, Now, Session
from app.images.dependencies import UrlSigner, receive_image
from app.messages.router import MESSAGE_LIMIT
from app.messages.schemas import MessageRequest
from app.support import director_router, queries, screenshots, service
from app.support.schemas import (
    Ticket,
    TicketPage,
    TicketReply,
    TicketReplyPage,
    TicketRequest,
    UploadedScreenshot,
)

TICKET_LIMIT = RateLimit("ticket", 60, timedelta(hours=1))

router = APIRouter(tags=["support"])
router.include_router(director_router.router)


@router.get("/tickets")
async def list_tickets(
    query: Annotated[PageQuery, Query()],
    artist: AnyArtist,
    session: Session,
    signer: UrlSigner,
    now: Now,
) -> TicketPage:
    return await queries.list_tickets(session, artist, query, signer, now)


@router.post("/tickets", status_code=201)
async def create_ticket(
    request: TicketRequest,
    artist: AnyArtist,
    session: Session,
    resources: AppResources,
    signer: UrlSigner,
    now: Now,
    idempotency_key: IdempotencyKey = None,
) -> Ticket:
    await resources.rate_limiter.count_request(TICKET_LIMIT, artist.id)
    ticket = await service.create_ticket(session, artist.id, request, idempotency_key, now)
    return await queries.get_ticket(session, ticket.id, artist, signer, now)


@router.post("/tickets/screenshots", status_code=201)
async def upload_screenshot(
    file: UploadFile,
    artist: AnyArtist,
    session: Session,
    resources: AppResources,
    signer: UrlSigner,
    now: Now,
    idempotency_key: IdempotencyKey = None,
) -> UploadedScreenshot:
    image = await receive_image(file, artist, session, resources)
    upload = await screenshots.store_screenshot(
        session, resources.storage, artist.id, image, idempotency_key, now
    )
    screenshot = queries.build_screenshot(upload.storage_path, upload.width, upload.height, signer)
    return UploadedScreenshot(id=upload.id, **screenshot.model_dump())


@router.get("/tickets/{ticket_id}")
async def get_ticket(
    ticket_id: UUID, artist: AnyArtist, session: Session, signer: UrlSigner, now: Now
) -> Ticket:
    return await queries.get_ticket(session, ticket_id, artist, signer, now)


@router.get("/tickets/{ticket_id}/replies")
async def list_ticket_replies(
    ticket_id: UUID, query: Annotated[PageQuery, Query()], artist: AnyArtist, session: Session
) -> TicketReplyPage:
    return await queries.list_replies(session, ticket_id, artist, query)


@router.post("/tickets/{ticket_id}/replies", status_code=201)
async def reply_to_ticket(
    ticket_id: UUID,
    request: MessageRequest,
    artist: AnyArtist,
    session: Session,
    resources: AppResources,
    now: Now,
    idempotency_key: IdempotencyKey = None,
) -> TicketReply:
    await resources.rate_limiter.count_request(MESSAGE_LIMIT, artist.id)
    reply = await service.add_reply(session, ticket_id, artist, request.body, idempotency_key, now)
    return TicketReply.model_validate(reply)


@router.post("/tickets/{ticket_id}/close")
async def close_ticket(
    ticket_id: UUID, artist: AnyArtist, session: Session, signer: UrlSigner, now: Now
) -> Ticket:
    await service.close_ticket(session, ticket_id, artist, now)
    return await queries.get_ticket(session, ticket_id, artist, signer, now)
