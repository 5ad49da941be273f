"""Outgoing e-mail."""

from typing import Protocol

from app.core.settings import Settings


class Mailer(Protocol):
    pass


def create_smtp_mailer(settings: Settings) -> Mailer:
    return settings
