import asyncio

from app.artists.locks import lock_artist
from app.images.processing import process_image
from app.models.booking import Booking
from app.models.notification import Notification
from app.models.session_note import SessionNote
from tests.helpers.bookings import request_booking
from tests.helpers.images import list_stored_files, upload_image
from tests.helpers.waiting import wait_for_blocked_queries


async def delete_account(user):
    return await user.api.post("/account/delete", json={"password": user.password})


async def run_behind_artist_lock(resources, artist, *requests):
    """Start `requests` in order while the artist's row is locked, then release it."""
    tasks = []
    async with resources.open_transaction() as session:
        await lock_artist(session, artist.id)
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_for_blocked_queries(resources, len(tasks))
    return [response.status_code for response in await asyncio.gather(*tasks)]


async def test_note_saved_during_deletion_is_refused(factory, resources, artist, client):
    booking = await factory.create_booking(artist, client, "2027-01-20T10:00Z", "completed")
    save_note = artist.api.put(f"/bookings/{booking.id}/note", json={"privateNotes": "Oily skin"})

    status_codes = await run_behind_artist_lock(
        resources, artist, delete_account(artist), save_note
    )

    assert status_codes == [204, 401]
    assert await factory.list_rows(SessionNote) == []


async def test_request_in_flight_is_cancelled_by_deletion(factory, resources, artist, client):
    await factory.create_full_availability(artist)
    request = request_booking(client, artist, "2027-02-03T10:00:00Z", goalNote="Brows")

    await run_behind_artist_lock(resources, artist, request, delete_account(client))

    [booking] = await factory.list_rows(Booking)
    assert (booking.status, booking.goal_note) == ("cancelled_client", "")


async def test_earlier_cancellation_keeps_neither_name_nor_reason(factory, artist, client):
    booking = await factory.create_booking(artist, client)
    await client.api.post(f"/client/bookings/{booking.id}/cancel", json={"reason": "Surgery"})

    await delete_account(client)

    assert (await factory.reload_row(booking)).cancel_reason is None
    assert await factory.list_rows(Notification) == []


async def test_upload_that_outlasts_deletion_leaves_no_file(artist, settings, monkeypatch):
    loop = asyncio.get_running_loop()

    def delete_account_and_process_image(content):
        asyncio.run_coroutine_threadsafe(delete_account(artist), loop).result()
        return process_image(content)

    monkeypatch.setattr("app.images.dependencies.process_image", delete_account_and_process_image)

    response = await upload_image(artist)

    assert response.status_code == 401
    assert list_stored_files(settings) == []
