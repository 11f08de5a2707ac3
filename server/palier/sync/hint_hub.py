"""Fans one Redis subscription out to the WebSockets of this process."""

import asyncio
import json
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

import anyio
from fastapi import FastAPI
from redis.asyncio import Redis
from redis.exceptions import RedisError

from palier.auth.dependencies import Member
from palier.settings import get_settings
from palier.sync.hints import get_hint_channel

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 2
HEALTH_CHECK_INTERVAL_SECONDS = 30

Hint = int | None
"""The team's newest cursor, or None when the token must be checked again."""


class HintHub:
    def __init__(self) -> None:
        self._queues: dict[str, set[asyncio.Queue[Hint]]] = defaultdict(set)

    @contextmanager
    def subscribe_member(self, member: Member) -> Iterator[asyncio.Queue[Hint]]:
        queue: asyncio.Queue[Hint] = asyncio.Queue()
        subject_ids = (str(member.team_id), str(member.user_id))
        for subject_id in subject_ids:
            self._queues[subject_id].add(queue)
        try:
            yield queue
        finally:
            for subject_id in subject_ids:
                self._queues[subject_id].discard(queue)
                if not self._queues[subject_id]:
                    del self._queues[subject_id]

    async def relay_hints(self) -> None:
        while True:
            try:
                await self._listen_to_redis()
            except (RedisError, OSError):
                logger.warning("Redis is unreachable: devices get no hints and rely on polling")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_to_redis(self) -> None:
        redis = Redis.from_url(
            get_settings().redis_url, health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS
        )
        async with redis, redis.pubsub(ignore_subscribe_messages=True) as subscription:
            await subscription.subscribe(get_hint_channel())
            while True:
                if message := await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    hint = json.loads(message["data"])
                    for queue in self._queues.get(hint["subjectId"], ()):
                        queue.put_nowait(hint["cursor"])


@asynccontextmanager
async def run_hint_hub(_: FastAPI) -> AsyncIterator[dict[str, HintHub]]:
    hub = HintHub()
    # redis-py can swallow one cancellation while it connects; an AnyIO scope keeps cancelling.
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(hub.relay_hints)
        yield {"hint_hub": hub}
        task_group.cancel_scope.cancel()
