import asyncio

import pytest

from tests.helpers.pages import list_pages
from tests.helpers.sockets import connect_event_socket, receive_json
from tests.helpers.tickets import create_ticket, create_ticket_id


async def list_page_ids(user, path, **params):
    return [[item["id"] for item in page] for page in await list_pages(user, path, **params)]


async def create_hourly_tickets(artist, clock):
    ticket_ids = []
    for _ in range(3):
        ticket_ids.append(await create_ticket_id(artist))
        clock.advance_time(hours=1)
    return ticket_ids


@pytest.mark.parametrize("status", ["draft", "applicant", "approved", "rejected", "suspended"])
async def test_artist_in_any_status_opens_ticket(factory, status):
    artist = await factory.create_artist(status=status)

    response = await create_ticket(artist)

    assert (response.status_code, response.json()["status"]) == (201, "open")
    assert (await artist.api.get("/tickets")).json()["items"] == [response.json()]


async def test_ticket_describes_its_booking(factory, artist, client):
    booking = await factory.create_booking(artist, client, "2027-02-03T10:00Z")

    ticket = (await create_ticket(artist, bookingId=str(booking.id))).json()

    assert ticket["bookingId"] == str(booking.id)
    assert ticket["booking"] == {
        "clientId": str(client.id),
        "clientFirstName": "Priya",
        "startAt": "2027-02-03T10:00:00Z",
        "status": "confirmed",
    }


async def test_another_artists_booking_cannot_be_linked(factory, artist, client):
    booking = await factory.create_booking(await factory.create_artist(), client)

    assert (await create_ticket(artist, bookingId=str(booking.id))).status_code == 404


@pytest.mark.parametrize(("length", "status_code"), [(9, 422), (10, 201), (2000, 201), (2001, 422)])
async def test_description_has_10_to_2000_characters(artist, length, status_code):
    assert (await create_ticket(artist, description="💄" * length)).status_code == status_code


async def test_description_may_quote_contact_details(artist):
    response = await create_ticket(artist, description="She asked me to call 555 123 4567")

    assert response.status_code == 201


async def test_repeated_idempotency_key_creates_one_ticket(artist):
    headers = {"Idempotency-Key": "key-1"}

    responses = await asyncio.gather(*(create_ticket(artist, headers) for _ in range(3)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_ticket_is_hidden_from_other_artists(factory, artist):
    path = f"/tickets/{await create_ticket_id(artist)}"
    api = (await factory.create_artist()).api

    responses = [
        await api.get(path),
        await api.get(f"{path}/replies"),
        await api.post(f"{path}/replies", json={"body": "Hello"}),
        await api.post(f"{path}/close"),
    ]

    assert [response.status_code for response in responses] == [404] * 4
    assert (await api.get("/tickets")).json()["items"] == []


async def test_artist_sees_latest_activity_first(artist, clock):
    first_id, second_id, third_id = await create_hourly_tickets(artist, clock)
    await artist.api.post(f"/tickets/{first_id}/replies", json={"body": "Any news?"})

    assert await list_page_ids(artist, "/tickets", limit=2) == [[first_id, third_id], [second_id]]


async def test_inbox_lists_open_tickets_by_longest_wait(artist, director, clock):
    first_id, closed_id, third_id = await create_hourly_tickets(artist, clock)
    await artist.api.post(f"/tickets/{closed_id}/close")

    assert await list_page_ids(director, "/director/tickets", limit=1) == [[first_id], [third_id]]
    assert await list_page_ids(director, "/director/tickets", status="closed") == [[closed_id]]


async def test_new_ticket_reaches_directors_live(socket_url, artist, director):
    async with connect_event_socket(socket_url, director) as socket:
        ticket_id = await create_ticket_id(artist)

        event = await receive_json(socket)
    assert event == {"type": "change", "resource": "ticket", "id": ticket_id}
