from io import BytesIO

from PIL import Image

from app.models.artist import Artist
from dev.application_factories import insert_portfolio


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (60, 80), "pink")).save(output, image_format, **options)
    return output.getvalue()


async def upload_image(user, content=None, path="/portfolio", **request_options):
    file = ("picture.jpg", encode_image() if content is None else content, "image/jpeg")
    return await user.api.post(path, files={"file": file}, **request_options)


async def create_portfolio(user, image_count=3):
    """Works in every artist status. Returns the portfolio's items."""
    async with user.resources.open_transaction() as session:
        artist = await session.get_one(Artist, user.id)
        await insert_portfolio(session, user.resources.storage, artist, range(1, image_count + 1))
    return (await user.api.get("/portfolio")).json()["items"]


def list_stored_files(settings):
    return sorted(settings.media_directory.rglob("*.jpg"))
