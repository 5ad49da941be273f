"""Image files under MEDIA_DIRECTORY."""

from pathlib import Path


class FileStorage:
    def __init__(self, media_directory: Path) -> None:
        self.media_directory = media_directory
