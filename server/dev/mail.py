"""The development stand-in for SMTP: one JSON file per mail, shared by the worker and the API."""

import time
from pathlib import Path

from pydantic import TypeAdapter

from app.adapters.mail import Mail
from app.core.settings import Settings

MAIL_JSON = TypeAdapter(Mail)


class DirectoryMailer:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    async def send_mail(self, mail: Mail) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        # The rename keeps a reader from seeing a partial file.
        temporary_path = self.directory / f"{time.time_ns()}.tmp"
        temporary_path.write_bytes(MAIL_JSON.dump_json(mail))
        temporary_path.rename(temporary_path.with_suffix(".json"))

    def list_mail(self, recipient: str | None = None) -> list[Mail]:
        """Return the mail to `recipient`, or to anyone, newest first."""
        paths = sorted(self.directory.glob("*.json"), reverse=True)
        all_mail = (MAIL_JSON.validate_json(path.read_bytes()) for path in paths)
        return [mail for mail in all_mail if recipient in (None, mail.recipient)]


def create_dev_mailer(settings: Settings) -> DirectoryMailer:
    directory_name = f"mail-{settings.sqlalchemy_url.database}"
    return DirectoryMailer(settings.media_directory.parent / directory_name)
