"""The development worker: `python -m dev.worker`."""

import asyncio
import logging

from app.core.logging import configure_logging
from app.resources import Resources
from app.worker import run_worker
from dev.mail import create_dev_mailer
from dev.settings import DevSettings

if __name__ == "__main__":
    configure_logging(logging.WARNING)
    settings = DevSettings()
    asyncio.run(run_worker(Resources(settings, create_dev_mailer(settings))))
