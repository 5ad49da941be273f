"""Fixed-window rate counters in Redis."""

from dataclasses import dataclass
from datetime import timedelta

import structlog
from redis.asyncio import Redis
from redis.exceptions import RedisError

from app.core.errors import RateLimitError
from app.core.security import hash_secret

logger = structlog.get_logger()


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


class RateLimiter:
    def __init__(self, redis: Redis, namespace: str, multiplier: float) -> None:
        self.redis = redis
        self.namespace = namespace
        self.multiplier = multiplier

    async def count_request(self, limit: RateLimit, subject: object) -> None:
        """Raise RateLimitError when `subject` exceeds `limit`. Never raises while Redis is down."""
        key = f"{self.namespace}:rate:{limit.name}:{hash_secret(str(subject))}"
        try:
            async with self.redis.pipeline() as pipeline:
                pipeline.set(key, 0, ex=limit.window, nx=True)
                pipeline.incr(key)
                pipeline.ttl(key)
                _, request_count, remaining_seconds = await pipeline.execute()
        except RedisError:
            logger.warning("rate_limit_skipped", limit=limit.name, reason="Redis is unavailable")
            return
        if request_count > limit.max_count * self.multiplier:
            raise RateLimitError(max(remaining_seconds, 1))
