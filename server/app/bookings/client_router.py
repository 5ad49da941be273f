from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.adapters.rate_limiter import RateLimit
from app.bookings import cancellation, queries, requests
from app.bookings.schemas import (
    BookingQuery,
    BookingRequest,
    ClientBooking,
    ClientBookingPage,
    OptionalReason,
)
from app.dependencies import AnyClient, AppResources, IdempotencyKey, Now, Session

BOOKING_REQUEST_LIMIT = RateLimit("booking-request", 120, timedelta(hours=1))

router = APIRouter(tags=["client"])


@router.get("/client/bookings")
async def list_client_bookings(
    query: Annotated[BookingQuery, Query()], client: AnyClient, session: Session, now: Now
) -> ClientBookingPage:
    return await queries.list_client_bookings(session, client.id, query, now)


@router.post("/client/bookings", status_code=201)
async def request_booking(
    body: BookingRequest,
    client: AnyClient,
    session: Session,
    resources: AppResources,
    now: Now,
    idempotency_key: IdempotencyKey = None,
) -> ClientBooking:
    await resources.rate_limiter.count_request(BOOKING_REQUEST_LIMIT, client.id)
    booking = await requests.request_booking(session, client.id, body, idempotency_key, now)
    return await queries.get_client_booking(session, booking.id, client.id, now)


@router.get("/client/bookings/{booking_id}")
async def get_client_booking(
    booking_id: UUID, client: AnyClient, session: Session, now: Now
) -> ClientBooking:
    return await queries.get_client_booking(session, booking_id, client.id, now)


@router.post("/client/bookings/{booking_id}/cancel")
async def cancel_client_booking(
    booking_id: UUID,
    client: AnyClient,
    session: Session,
    now: Now,
    body: OptionalReason | None = None,
) -> ClientBooking:
    reason = body.reason if body else None
    await cancellation.cancel_booking(session, booking_id, client.id, reason, now)
    return await queries.get_client_booking(session, booking_id, client.id, now)
