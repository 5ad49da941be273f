"""Signed, expiring image URLs. A route that returns one decides who may see the image."""

import hmac
from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import SecretStr

from app.images.files import get_thumbnail_path

URL_LIFETIME = timedelta(hours=24)


@dataclass(frozen=True)
class ImageUrlSigner:
    # Ends with a slash.
    base_url: str
    secret: SecretStr
    now: datetime

    def compute_signature(self, storage_path: str, expires: int) -> str:
        message = f"image-url:{expires}:{storage_path}"
        key = self.secret.get_secret_value()
        return hmac.digest(key.encode(), message.encode(), "sha256").hex()

    def build_url(self, storage_path: str) -> str:
        # Rounding keeps the URL identical for an hour, so a refetch does not reload the image.
        issued_at = self.now.replace(minute=0, second=0, microsecond=0)
        expires = int((issued_at + URL_LIFETIME).timestamp())
        signature = self.compute_signature(storage_path, expires)
        return f"{self.base_url}images/{storage_path}?expires={expires}&signature={signature}"

    def build_thumbnail_url(self, storage_path: str) -> str:
        return self.build_url(get_thumbnail_path(storage_path))

    def build_avatar_url(self, avatar_path: str | None) -> str | None:
        return self.build_thumbnail_url(avatar_path) if avatar_path else None

    def is_valid(self, storage_path: str, expires: int, signature: str) -> bool:
        expected_signature = self.compute_signature(storage_path, expires)
        return self.now.timestamp() < expires and hmac.compare_digest(
            expected_signature.encode(), signature.encode()
        )
