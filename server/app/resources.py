"""The long-lived objects of one API or worker process."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from sqlmodel.ext.asyncio.session import AsyncSession

from app.adapters.event_bus import EventBus
from app.adapters.mail import Mailer, create_smtp_mailer
from app.adapters.rate_limiter import RateLimiter
from app.adapters.storage import FileStorage
from app.core.clock import Clock, get_current_time
from app.core.database import Database
from app.core.settings import Settings
from app.events.outbox import get_queued_events

REDIS_TIMEOUT_SECONDS = 1
REDIS_HEALTH_CHECK_SECONDS = 15
REDIS_MAX_CONNECTIONS = 1000


class Resources:
    def __init__(
        self, settings: Settings, mailer: Mailer | None = None, clock: Clock = get_current_time
    ) -> None:
        self.settings = settings
        self.clock = clock
        self.mailer = mailer or create_smtp_mailer(settings)
        self.storage = FileStorage(settings.media_directory)
        self.database = Database(settings.sqlalchemy_url)
        self.redis = Redis.from_url(
            settings.redis_url.get_secret_value(),
            decode_responses=True,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            health_check_interval=REDIS_HEALTH_CHECK_SECONDS,
            max_connections=REDIS_MAX_CONNECTIONS,
            # One immediate retry replaces a stale connection without delaying a request.
            retry=Retry(NoBackoff(), 1),
        )
        self.event_bus = EventBus(self.redis, settings.redis_namespace)
        self.rate_limiter = RateLimiter(
            self.redis, settings.redis_namespace, settings.rate_limit_multiplier
        )

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block succeeds, then publish the events that it queued."""
        async with self.database.open_write_session() as session:
            yield session
            await session.commit()
        if events := get_queued_events(session):
            await self.event_bus.publish(events)

    async def close(self) -> None:
        await self.redis.aclose()
        await self.database.close()
