"""The chat routes. Both parties have the same three, under their own paths."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.adapters.rate_limiter import RateLimit
from app.core.pagination import PageQuery
from app.dependencies import (
    AnyArtist,
    AnyClient,
    AppResources,
    ApprovedArtist,
    IdempotencyKey,
    Now,
    Session,
)
from app.messages import queries, sending, unread
from app.messages.schemas import ChatMessage, ChatMessagePage, MessageRequest, ReadReceipt

MESSAGE_LIMIT = RateLimit("message", 120, timedelta(minutes=1))

router = APIRouter()


@router.get("/bookings/{booking_id}/messages", tags=["messages"])
async def list_messages(
    booking_id: UUID,
    query: Annotated[PageQuery, Query()],
    artist: AnyArtist,
    session: Session,
    now: Now,
) -> ChatMessagePage:
    return await queries.list_messages(session, booking_id, artist.id, query, now)


@router.post("/bookings/{booking_id}/messages", status_code=201, tags=["messages"])
async def send_message(
    booking_id: UUID,
    request: MessageRequest,
    artist: ApprovedArtist,
    session: Session,
    resources: AppResources,
    now: Now,
    idempotency_key: IdempotencyKey = None,
) -> ChatMessage:
    await resources.rate_limiter.count_request(MESSAGE_LIMIT, artist.id)
    message = await sending.send_message(
        session, booking_id, artist.id, request.body, idempotency_key, now
    )
    return ChatMessage.model_validate(message)


@router.post("/bookings/{booking_id}/messages/read", status_code=204, tags=["messages"])
async def mark_messages_read(
    booking_id: UUID, receipt: ReadReceipt, artist: AnyArtist, session: Session, now: Now
) -> None:
    await unread.mark_messages_read(session, booking_id, artist.id, receipt.last_message_id, now)


@router.get("/client/bookings/{booking_id}/messages", tags=["client"])
async def list_client_messages(
    booking_id: UUID,
    query: Annotated[PageQuery, Query()],
    client: AnyClient,
    session: Session,
    now: Now,
) -> ChatMessagePage:
    return await queries.list_messages(session, booking_id, client.id, query, now)


@router.post("/client/bookings/{booking_id}/messages", status_code=201, tags=["client"])
async def send_client_message(
    booking_id: UUID,
    request: MessageRequest,
    client: AnyClient,
    session: Session,
    resources: AppResources,
    now: Now,
    idempotency_key: IdempotencyKey = None,
) -> ChatMessage:
    await resources.rate_limiter.count_request(MESSAGE_LIMIT, client.id)
    message = await sending.send_message(
        session, booking_id, client.id, request.body, idempotency_key, now
    )
    return ChatMessage.model_validate(message)


@router.post("/client/bookings/{booking_id}/messages/read", status_code=204, tags=["client"])
async def mark_client_messages_read(
    booking_id: UUID, receipt: ReadReceipt, client: AnyClient, session: Session, now: Now
) -> None:
    await unread.mark_messages_read(session, booking_id, client.id, receipt.last_message_id, now)
