"""Rate limits that all API processes share through Redis.

While Redis is down, each process enforces the same limits from its own memory.
"""

import hmac
import logging
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from ipaddress import IPv6Address, IPv6Network, ip_address
from operator import methodcaller
from typing import Annotated

from fastapi import Depends, Request
from limits import RateLimitItem, parse_many
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter
from redis import RedisError

from palier.auth.keys import derive_key
from palier.errors import ApiError
from palier.redis_client import build_redis_key, get_redis
from palier.settings import get_settings

logger = logging.getLogger(__name__)

ADDRESS_LIMIT_MULTIPLIER = 3
"""An e-mail address has the allowance of this many clients."""
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

process_limiter = FixedWindowRateLimiter(MemoryStorage())


class RateLimitError(ApiError):
    def __init__(self, item: RateLimitItem, action: str) -> None:
        super().__init__(429, "too_many_attempts", f"The limit of {item} is exceeded for {action}.")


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


def count_request(items: list[RateLimitItem], action: str, subject: str) -> None:
    key = build_counter_key(action, subject)
    for item in items:
        if not call_limiter(methodcaller("hit", item, key)):
            raise RateLimitError(item, action)


def clear_counters(items: list[RateLimitItem], action: str, subject: str) -> None:
    for item in items:
        call_limiter(methodcaller("clear", item, build_counter_key(action, subject)))


def enforce_rate_limit(limit: str, action: str, subject: str) -> None:
    """Count one `action` by `subject`, and refuse it if that exceeds `limit`."""
    count_request(parse_many(limit), action, subject)


@dataclass(frozen=True)
class AddressAttempt:
    """A client's request about an e-mail address.

    It counts for the pair and then for the address, whose limit is higher, so that one client
    cannot lock out the address's owner.
    """

    email: str
    client_id: str

    def enforce_limit(self, limit: str, action: str) -> None:
        for items, subject in self._list_counters(limit):
            count_request(items, action, subject)

    def reset_limit(self, limit: str, action: str) -> None:
        for items, subject in self._list_counters(limit):
            clear_counters(items, action, subject)

    def _list_counters(self, limit: str) -> list[tuple[list[RateLimitItem], str]]:
        client_items = parse_many(limit)
        address_items = [
            type(item)(item.amount * ADDRESS_LIMIT_MULTIPLIER, item.multiples)
            for item in client_items
        ]
        return [(client_items, f"{self.email} {self.client_id}"), (address_items, self.email)]


def identify_client(host: str) -> str:
    """An IPv6 subscriber controls a whole network, which therefore counts as one client."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return host


def limit_client(request: Request) -> str:
    """Count one sign-in request, and return the client's id."""
    client_id = identify_client(request.client.host if request.client else "")
    enforce_rate_limit(get_settings().client_rate_limit, "sign_in_request", client_id)
    return client_id


LimitedClientId = Annotated[str, Depends(limit_client)]
