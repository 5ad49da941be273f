from datetime import timedelta

import pytest
from sqlalchemy import text
from sqlmodel import SQLModel

from app.core.database import fetch_rows
from app.models.artist_flag import ArtistFlag
from app.models.session_note import SessionNote
from app.notifications.jobs import send_fallback_mail
from dev.application_factories import insert_application
from tests.helpers.images import create_portfolio, list_stored_files, upload_image
from tests.helpers.notifications import list_items, list_kinds, notify_user

PRIVATE_TEXT = "Quokka"


async def delete_account(user):
    response = await user.api.post("/account/delete", json={"password": user.password})
    assert response.status_code == 204


async def send_request(user, method, path, **body):
    return (await user.api.request(method, path, json=body)).raise_for_status()


async def find_tables_containing(resources, search_text):
    async with resources.database.open_read_session() as session:
        return [
            name
            for name in SQLModel.metadata.tables
            if await fetch_rows(
                session,
                text(f'SELECT 1 FROM "{name}" AS entry WHERE entry::text ILIKE :pattern'),
                {"pattern": f"%{search_text}%"},
            )
        ]


@pytest.fixture
def create_past_booking(factory, clock):
    def create_past_booking(artist, client, **fields):
        start_at = clock.now - timedelta(days=1)
        return factory.create_booking(artist, client, start_at, "completed", **fields)

    return create_past_booking


async def test_wrong_password_is_422_and_deletes_nothing(artist):
    response = await artist.api.post("/account/delete", json={"password": "wrong password"})

    assert (response.status_code, response.json()["code"]) == (422, "wrong_password")
    assert (await artist.api.get("/me")).json()["listed"] is True


async def test_password_attempts_are_rate_limited(artist):
    for _ in range(11):
        response = await artist.api.post("/account/delete", json={"password": "wrong password"})

    assert response.status_code == 429


@pytest.mark.parametrize("role", ["artist", "client", "director"])
async def test_tokens_and_password_fail_and_email_is_free(api, artist, client, director, role):
    user = {"artist": artist, "client": client, "director": director}[role]
    credentials = {"email": user.email, "password": user.password, "acceptedTerms": True}
    tokens = (await api.post("/auth/login", json=credentials)).json()

    await delete_account(user)

    assert (await user.api.get("/notifications")).status_code == 401
    assert (await api.post("/auth/refresh", json=tokens)).status_code == 401
    assert (await api.post("/auth/login", json=credentials)).status_code == 401
    assert (await api.post("/auth/signup", json=credentials)).status_code == 201


@pytest.mark.parametrize("status", ["draft", "applicant", "rejected", "suspended"])
async def test_artist_can_delete_in_every_status(factory, status):
    artist = await factory.create_artist(status)

    await delete_account(artist)

    assert (await factory.reload_row(artist.row)).auth_subject is None


async def test_only_her_images_are_removed_from_disk(factory, artist, settings):
    await create_portfolio(await factory.create_artist())
    expected_files = list_stored_files(settings)
    await create_portfolio(artist)
    (await upload_image(artist, path="/me/avatar")).raise_for_status()
    (await upload_image(artist, path="/tickets/screenshots")).raise_for_status()

    await delete_account(artist)

    assert list_stored_files(settings) == expected_files


async def test_client_keeps_anonymized_history(factory, artist, client, create_past_booking):
    booking = await create_past_booking(artist, client)
    await factory.insert_rows(SessionNote(booking_id=booking.id, recommended_products="Blush"))

    await delete_account(artist)

    [item] = await list_items(client, "/client/bookings")
    assert (item["artistDisplayName"], item["recommendedProducts"]) == ("Former artist", "Blush")
    assert await list_items(client, f"/client/bookings/{booking.id}/messages") == []
    assert await list_items(client, "/client/artists") == []


async def test_artist_keeps_anonymized_history(artist, client, create_past_booking):
    await create_past_booking(artist, client)

    await delete_account(client)

    [booking] = await list_items(artist, "/bookings")
    [record] = await list_items(artist, "/clients")
    assert (booking["clientFirstName"], booking["status"]) == ("Former client", "completed")
    assert (record["firstName"], record["sessionCount"]) == ("Former client", 1)


async def test_artist_deletion_ends_open_bookings_without_flag(factory, artist, client, clock):
    await factory.create_booking(artist, client, clock.now + timedelta(hours=1))
    await factory.create_booking(artist, client, status="requested")

    await delete_account(artist)

    bookings = await list_items(client, "/client/bookings")
    assert [booking["status"] for booking in bookings] == ["cancelled_artist", "declined"]
    assert sorted(await list_kinds(client)) == ["booking_cancelled", "booking_declined"]
    assert await factory.list_rows(ArtistFlag) == []


async def test_client_deletion_cancels_and_mails_artist(factory, artist, client, clock, resources):
    booking = await factory.create_booking(artist, client)
    await notify_user(client, "booking_confirmed", subject_id=booking.id)

    await delete_account(client)
    clock.advance_time(minutes=2)
    await send_fallback_mail(resources)

    assert (await factory.reload_row(booking)).status == "cancelled_client"
    assert [(mail.recipient, mail.subject) for mail in resources.mailer.list_mail()] == [
        (artist.email, "Session with Former client cancelled")
    ]


async def test_deletion_closes_room_of_started_booking(factory, artist, client, clock):
    start_at = clock.now - timedelta(minutes=5)
    booking = await factory.create_booking(artist, client, start_at, "in_progress")

    await delete_account(artist)

    assert (await factory.reload_row(booking)).room_closes_at == clock.now


async def test_no_table_keeps_artist_data(factory, client, clock, resources, create_past_booking):
    artist = await factory.create_artist(
        email="quokka@example.com", display_name=PRIVATE_TEXT, bio=PRIVATE_TEXT
    )
    path = f"/bookings/{(await create_past_booking(artist, client)).id}"
    await send_request(artist, "POST", f"{path}/messages", body=PRIVATE_TEXT)
    await send_request(artist, "PUT", f"{path}/note", privateNotes=PRIVATE_TEXT)
    await send_request(artist, "PATCH", f"/clients/{client.id}/profile", generalNotes=PRIVATE_TEXT)
    await send_request(artist, "POST", "/tickets", category="other", description=PRIVATE_TEXT * 2)
    await send_request(artist, "PUT", "/devices", pushPlayerId=PRIVATE_TEXT, platform="ios")
    async with resources.open_transaction() as session:
        handles = [{"platform": "x", "handle": PRIVATE_TEXT}]
        await insert_application(session, artist.row, "approved", clock.now, social_handles=handles)
    assert len(await find_tables_containing(resources, PRIVATE_TEXT)) == 9

    await delete_account(artist)

    assert await find_tables_containing(resources, PRIVATE_TEXT) == []


async def test_no_table_keeps_client_data(factory, artist, resources, create_past_booking):
    client = await factory.create_client(email="quokka@example.com", first_name=PRIVATE_TEXT)
    booking = await create_past_booking(artist, client, goal_note=PRIVATE_TEXT)
    await send_request(client, "POST", f"/client/bookings/{booking.id}/messages", body=PRIVATE_TEXT)
    await send_request(artist, "PUT", f"/bookings/{booking.id}/note", privateNotes=PRIVATE_TEXT)
    await send_request(artist, "PATCH", f"/clients/{client.id}/profile", generalNotes=PRIVATE_TEXT)
    assert len(await find_tables_containing(resources, PRIVATE_TEXT)) >= 7

    await delete_account(client)

    assert await find_tables_containing(resources, PRIVATE_TEXT) == []
