from app.images.files import list_image_files
from app.models.support_ticket import ScreenshotUpload, SupportReply, SupportTicket
from app.support.deletion import delete_artist_tickets
from tests.helpers.images import list_stored_files, upload_image
from tests.helpers.tickets import create_ticket, create_ticket_id

UPLOAD_PATH = "/tickets/screenshots"


async def upload_screenshot(artist, **request_options):
    return (await upload_image(artist, path=UPLOAD_PATH, **request_options)).json()["id"]


async def test_director_opens_attached_screenshot(artist, director, api):
    ticket_id = await create_ticket_id(artist, screenshotId=await upload_screenshot(artist))

    screenshot = (await director.api.get(f"/director/tickets/{ticket_id}")).json()["screenshot"]

    assert (screenshot["width"], screenshot["height"]) == (60, 80)
    assert (await api.get(screenshot["url"])).headers["content-type"] == "image/jpeg"


async def test_another_artists_upload_cannot_be_attached(factory, artist):
    screenshot_id = await upload_screenshot(await factory.create_artist())

    response = await create_ticket(artist, screenshotId=screenshot_id)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["screenshotId"])
    assert await factory.list_rows(SupportTicket) == []


async def test_expired_upload_cannot_be_attached(artist, clock):
    screenshot_id = await upload_screenshot(artist)
    clock.advance_time(hours=12)

    assert (await create_ticket(artist, screenshotId=screenshot_id)).status_code == 422


async def test_repeated_idempotency_key_stores_one_upload(artist):
    headers = {"Idempotency-Key": "key-1"}

    upload_ids = {await upload_screenshot(artist, headers=headers) for _ in range(2)}

    assert len(upload_ids) == 1


async def test_non_image_leaves_no_row_or_file(artist, factory, settings):
    response = await upload_image(artist, b"plain text", UPLOAD_PATH)

    assert response.status_code == 422
    assert await factory.list_rows(ScreenshotUpload) == list_stored_files(settings) == []


async def test_deleting_tickets_returns_every_screenshot(artist, factory, resources, settings):
    ticket_id = await create_ticket_id(artist, screenshotId=await upload_screenshot(artist))
    await artist.api.post(f"/tickets/{ticket_id}/replies", json={"body": "Any news?"})
    await upload_screenshot(artist)

    async with resources.open_transaction() as session:
        storage_paths = await delete_artist_tickets(session, artist.id)

    file_paths = [settings.media_directory / path for path in list_image_files(storage_paths)]
    assert sorted(file_paths) == list_stored_files(settings)
    for model in (SupportTicket, SupportReply, ScreenshotUpload):
        assert await factory.list_rows(model) == []
