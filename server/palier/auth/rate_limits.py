"""Rate limits that all API processes share through Redis.

While Redis is down, each process enforces the same limits from its own memory.
"""

import hmac
import logging
from collections.abc import Callable
from functools import cache

from fastapi import Request
from limits import parse_many
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter
from redis import RedisError

from palier.auth.keys import derive_key
from palier.errors import ApiError
from palier.redis_client import build_redis_key, get_redis
from palier.settings import get_settings

logger = logging.getLogger(__name__)

process_limiter = FixedWindowRateLimiter(MemoryStorage())


@cache
def get_shared_limiter() -> RateLimiter:
    storage = RedisStorage(
        get_settings().redis_url, get_redis().connection_pool, build_redis_key("rate")
    )
    return FixedWindowRateLimiter(storage)


def call_limiter(operation: Callable[[RateLimiter], object]) -> object:
    try:
        return operation(get_shared_limiter())
    except RedisError:
        logger.warning("Redis is unreachable; rate limits apply per process")
        return operation(process_limiter)


def build_counter_key(action: str, subject: str) -> str:
    """Hash `subject`, so that Redis holds no e-mail or IP address."""
    return hmac.digest(derive_key("rate limit"), f"{action}:{subject}".encode(), "sha256").hex()


def enforce_rate_limit(limit: str, action: str, subject: str) -> None:
    """Count one `action` by `subject`, and refuse it if that exceeds `limit`."""
    key = build_counter_key(action, subject)
    if not call_limiter(lambda limiter: all(limiter.hit(item, key) for item in parse_many(limit))):
        raise ApiError(429, "too_many_attempts", f"The limit of {limit} is exceeded for {action}.")


def reset_rate_limit(limit: str, action: str, subject: str) -> None:
    key = build_counter_key(action, subject)

    def clear_counters(limiter: RateLimiter) -> None:
        for item in parse_many(limit):
            limiter.clear(item, key)

    call_limiter(clear_counters)


def enforce_client_rate_limit(request: Request) -> None:
    client_address = request.client.host if request.client else ""
    enforce_rate_limit(get_settings().client_rate_limit, "sign_in_request", client_address)
