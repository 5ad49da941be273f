"""The worker process: `python -m app.worker`."""

import asyncio
import signal
from datetime import UTC

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.auth.jobs import JOBS as AUTH_JOBS
from app.bookings.jobs import JOBS as BOOKING_JOBS
from app.calls.jobs import JOBS as CALL_JOBS
from app.core.logging import configure_logging
from app.core.settings import Settings, load_settings
from app.images.jobs import JOBS as IMAGE_JOBS
from app.jobs import Job
from app.notifications.jobs import JOBS as NOTIFICATION_JOBS
from app.password_reset.jobs import JOBS as PASSWORD_RESET_JOBS
from app.resources import Resources

logger = structlog.get_logger()

JOBS = [
    *AUTH_JOBS,
    *BOOKING_JOBS,
    *CALL_JOBS,
    *IMAGE_JOBS,
    *NOTIFICATION_JOBS,
    *PASSWORD_RESET_JOBS,
]


async def run_job(job: Job, resources: Resources) -> None:
    """Log a failure and continue: the rows stay due, so the next run retries them."""
    try:
        await job.run(resources)
    except Exception:
        logger.exception("job_failed", job=job.run.__name__)


async def run_worker(resources: Resources) -> None:
    """Run every job at its interval until SIGINT or SIGTERM."""
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)

    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            args=(job, resources),
            name=job.run.__name__,
            seconds=job.interval.total_seconds(),
            next_run_time=resources.clock(),
            misfire_grace_time=None,
        )
    scheduler.start()
    logger.info("worker_started", job_count=len(JOBS))
    await stop_event.wait()
    scheduler.shutdown()
    await resources.close()


if __name__ == "__main__":
    configure_logging()
    asyncio.run(run_worker(Resources(load_settings(Settings))))
