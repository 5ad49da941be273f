"""Files under MEDIA_DIRECTORY. A storage path is relative to that directory."""

from collections.abc import Iterable, Mapping
from datetime import datetime
from pathlib import Path

import aiofiles
import aiofiles.os
import structlog

from app.core.errors import UnavailableError

logger = structlog.get_logger()


class FileStorage:
    def __init__(self, media_directory: Path) -> None:
        self.media_directory = media_directory

    def resolve_path(self, storage_path: str) -> Path:
        return self.media_directory / storage_path

    async def write_files(self, contents: Mapping[str, bytes]) -> None:
        """Write every file of `contents`, keyed by storage path, or leave none of them."""
        try:
            for storage_path, content in contents.items():
                path = self.resolve_path(storage_path)
                await aiofiles.os.makedirs(path.parent, exist_ok=True)
                async with aiofiles.open(path, "wb") as file:
                    await file.write(content)
        except OSError as error:
            logger.error("file_write_failed", reason=error.strerror)
            self.delete_files(contents)
            raise UnavailableError(
                "storage_unavailable", "We can't save pictures right now. Try again later."
            ) from error

    def delete_files(self, storage_paths: Iterable[str]) -> None:
        """Never raises: the orphaned-file job retries a file that could not be deleted."""
        for storage_path in storage_paths:
            try:
                self.resolve_path(storage_path).unlink(missing_ok=True)
            except OSError as error:
                logger.warning("file_deletion_failed", reason=error.strerror)

    def list_files(self, pattern: str, modified_before: datetime) -> set[str]:
        """Return the storage paths that match the glob `pattern`. Blocks; call it in a thread."""
        storage_paths = set()
        for path in self.media_directory.glob(pattern):
            try:
                if path.stat().st_mtime < modified_before.timestamp():
                    storage_paths.add(path.relative_to(self.media_directory).as_posix())
            except FileNotFoundError:
                continue  # Another process deleted it during the scan.
        return storage_paths
