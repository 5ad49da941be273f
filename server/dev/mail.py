"""The development stand-in for SMTP."""

from app.adapters.mail import Mailer
from dev.settings import DevSettings


def create_dev_mailer(settings: DevSettings) -> Mailer:
    return settings
