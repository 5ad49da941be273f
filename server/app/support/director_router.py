from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.core.pagination import PageQuery
from app.dependencies import Director, IdempotencyKey, Now, Session
from app.images.dependencies import UrlSigner
from app.messages.schemas import MessageRequest
from app.support import queries, service
from app.support.schemas import InboxQuery, Ticket, TicketPage, TicketReply, TicketReplyPage

router = APIRouter()


@router.get("/director/tickets")
async def list_director_tickets(
    query: Annotated[InboxQuery, Query()],
    director: Director,
    session: Session,
    signer: UrlSigner,
    now: Now,
) -> TicketPage:
    return await queries.list_tickets(session, director, query, signer, now, query.status)


@router.get("/director/tickets/{ticket_id}")
async def get_director_ticket(
    ticket_id: UUID, director: Director, session: Session, signer: UrlSigner, now: Now
) -> Ticket:
    return await queries.get_ticket(session, ticket_id, director, signer, now)


@router.get("/director/tickets/{ticket_id}/replies")
async def list_director_ticket_replies(
    ticket_id: UUID, query: Annotated[PageQuery, Query()], director: Director, session: Session
) -> TicketReplyPage:
    return await queries.list_replies(session, ticket_id, director, query)


@router.post("/director/tickets/{ticket_id}/replies", status_code=201)
async def answer_ticket(
    ticket_id: UUID,
    request: MessageRequest,
    director: Director,
    session: Session,
    now: Now,
    idempotency_key: IdempotencyKey = None,
) -> TicketReply:
    reply = await service.add_reply(
        session, ticket_id, director, request.body, idempotency_key, now
    )
    return TicketReply.model_validate(reply)


@router.post("/director/tickets/{ticket_id}/close")
async def close_director_ticket(
    ticket_id: UUID, director: Director, session: Session, signer: UrlSigner, now: Now
) -> Ticket:
    await service.close_ticket(session, ticket_id, director, now)
    return await queries.get_ticket(session, ticket_id, director, signer, now)
