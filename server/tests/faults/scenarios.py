import asyncio
from datetime import timedelta

import httpx

from app.models.booking import Booking
from app.models.notification import Notification
from tests.helpers.sockets import receive_json
from tests.helpers.waiting import WAIT_TIMEOUT_SECONDS


async def wait_for_event(socket, expected_event):
    while await receive_json(socket) != expected_event:
        pass


def build_change_event(booking):
    return {"type": "change", "resource": "booking", "id": str(booking.id)}


def open_process_client(api_process, user):
    return httpx.AsyncClient(
        base_url=api_process.url,
        auth=user.sign_request,
        timeout=WAIT_TIMEOUT_SECONDS,
        trust_env=False,
    )


async def create_requests(factory, artist, client, count, **fields):
    """Insert `count` requested bookings that do not overlap."""
    first_start = factory.resources.clock() + timedelta(days=3)
    return [
        await factory.create_booking(
            artist, client, first_start + timedelta(hours=index), "requested", **fields
        )
        for index in range(count)
    ]


async def try_accept(api, booking):
    """Return the status code, or None when no response arrived."""
    try:
        return (await api.post(f"/bookings/{booking.id}/accept")).status_code
    except httpx.TransportError:
        return None


async def accept_during_fault(api, bookings, start_fault):
    """Accept `bookings` concurrently, calling `start_fault` after the first response.

    The last booking is accepted after the fault, so at least one request meets it.
    """
    tasks = [asyncio.create_task(try_accept(api, booking)) for booking in bookings[:-1]]
    await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    start_fault()
    status_codes = await asyncio.gather(*tasks, try_accept(api, bookings[-1]))
    return {booking.id: code for booking, code in zip(bookings, status_codes, strict=True)}


def select_acknowledged_ids(status_codes):
    return {booking_id for booking_id, status_code in status_codes.items() if status_code == 200}


async def list_booking_ids(factory, status):
    return {booking.id for booking in await factory.list_rows(Booking, status=status)}


async def list_notified_ids(factory, kind):
    """Return a booking's id once for each of its notifications of `kind`, sorted."""
    return sorted(row.subject_id for row in await factory.list_rows(Notification, kind=kind))
