"""What a route needs to receive an image or to return image URLs."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request, UploadFile
from sqlmodel.ext.asyncio.session import AsyncSession

from app.adapters.rate_limiter import RateLimit
from app.auth.principal import Principal, prevent_account_deletion
from app.core.body_limit import IMAGE_TOO_LARGE_MESSAGE, MAX_IMAGE_BYTES
from app.core.errors import PayloadTooLargeError
from app.dependencies import get_resources
from app.images.processing import ProcessedImage, process_image
from app.images.urls import ImageUrlSigner
from app.resources import Resources

UPLOAD_LIMIT = RateLimit("upload", 120, timedelta(minutes=15))

# A decoded 50-megapixel image takes 200 MB, so the thread count bounds the memory use.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image-processing")


async def get_url_signer(request: Request) -> ImageUrlSigner:
    resources = await get_resources(request)
    return ImageUrlSigner(str(request.base_url), resources.settings.jwt_secret, resources.clock())


UrlSigner = Annotated[ImageUrlSigner, Depends(get_url_signer)]


async def receive_image(
    file: UploadFile, user: Principal, session: AsyncSession, resources: Resources
) -> ProcessedImage:
    """Rate-limit, validate and process an upload.

    Call it before any write or lock: it rolls `session` back, which returns the connection that
    authentication used to the pool while the image is processed.
    """
    await session.rollback()
    await resources.rate_limiter.count_request(UPLOAD_LIMIT, user.id)
    content = await file.read()
    if len(content) > MAX_IMAGE_BYTES:
        raise PayloadTooLargeError("image_too_large", IMAGE_TOO_LARGE_MESSAGE)
    image = await asyncio.get_running_loop().run_in_executor(image_executor, process_image, content)
    await prevent_account_deletion(session, user)
    return image
