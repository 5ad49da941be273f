from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from app.core.errors import ForbiddenError, NotFoundError
from app.dependencies import AppResources
from app.images.dependencies import UrlSigner

MAX_TIMESTAMP = 2**40

router = APIRouter(tags=["images"])


@router.get("/images/{storage_path:path}", response_class=FileResponse)
async def download_image(
    storage_path: str,
    signer: UrlSigner,
    resources: AppResources,
    expires: Annotated[int, Query(ge=0, le=MAX_TIMESTAMP)] = 0,
    signature: Annotated[str, Query(max_length=128)] = "",
) -> FileResponse:
    """The signature grants access; no access token is needed."""
    if not signer.is_valid(storage_path, expires, signature):
        raise ForbiddenError("invalid_image_url", "This picture's link has expired.")
    path = resources.storage.resolve_path(storage_path)
    if not await aiofiles.os.path.isfile(path):
        raise NotFoundError("picture")
    max_age = expires - int(signer.now.timestamp())
    return FileResponse(
        path, media_type="image/jpeg", headers={"Cache-Control": f"private, max-age={max_age}"}
    )
