"""Topic-based fan-out across processes, over one Redis subscription per process."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager

import structlog
from redis.asyncio import Redis
from redis.exceptions import RedisError

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 0.5
POLL_TIMEOUT_SECONDS = 5
MAX_QUEUE_SIZE = 256

# None means that payloads may have been lost, so the subscriber must reload its state.
PayloadQueue = asyncio.Queue[str | None]


class EventBus:
    def __init__(self, redis: Redis, namespace: str) -> None:
        self.redis = redis
        self.channel = f"{namespace}:events"
        self.queues_by_topic: defaultdict[str, set[PayloadQueue]] = defaultdict(set)
        self.is_subscribed = asyncio.Event()

    async def publish(self, events: Sequence[tuple[str, str]]) -> None:
        """Publish `(topic, payload)` pairs in order. They are dropped while Redis is down."""
        try:
            async with self.redis.pipeline(transaction=False) as pipeline:
                for topic, payload in events:
                    pipeline.publish(self.channel, f"{topic} {payload}")
                await pipeline.execute()
        except RedisError:
            logger.warning("events_dropped", event_count=len(events), reason="Redis is unavailable")

    @contextmanager
    def subscribe(self, topic: str) -> Iterator[PayloadQueue]:
        queue: PayloadQueue = asyncio.Queue(MAX_QUEUE_SIZE)
        self.queues_by_topic[topic].add(queue)
        try:
            yield queue
        finally:
            self.queues_by_topic[topic].discard(queue)
            if not self.queues_by_topic[topic]:
                del self.queues_by_topic[topic]

    async def run_listener(self) -> None:
        """Deliver published events to this process's subscribers until cancelled."""
        while True:
            try:
                await self.receive_events()
            except RedisError:
                if self.is_subscribed.is_set():
                    logger.warning("event_subscription_lost", reason="Redis is unavailable")
                self.is_subscribed.clear()
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def receive_events(self) -> None:
        async with self.redis.pubsub() as subscription:
            await subscription.subscribe(self.channel)
            while True:
                message = await subscription.get_message(timeout=POLL_TIMEOUT_SECONDS)
                if message is None:
                    continue
                if message["type"] == "subscribe":
                    self.is_subscribed.set()
                    for topic in self.queues_by_topic:
                        self.deliver_payload(topic, None)
                elif message["type"] == "message":
                    self.deliver_payload(*message["data"].split(" ", 1))

    def deliver_payload(self, topic: str, payload: str | None) -> None:
        for queue in self.queues_by_topic.get(topic, ()):
            if queue.full():
                while not queue.empty():
                    queue.get_nowait()
                queue.put_nowait(None)
            queue.put_nowait(payload)
