"""Per-address limits on room creation and on guessing room codes.

This calls `limits` directly. Flask-Limiter's hooks run on every request, limited or not, and took a
tenth of a write's CPU time.
"""

import math
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from flask import Flask, current_app, request
from limits import RateLimitItem
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError
from werkzeug.exceptions import TooManyRequests

from halka.config import Settings, get_settings
from halka.errors import ApiError, ErrorCode

Operation = Callable[[FixedWindowRateLimiter, RateLimitItem, str, str], bool]


class AddressLimiter:
    """Counts in Redis. Without Redis, or while it is down, each process counts on its own."""

    def __init__(self, redis_url: str | None) -> None:
        self.local_limiter = self.shared_limiter = FixedWindowRateLimiter(MemoryStorage())
        if redis_url:
            storage = RedisStorage(redis_url, socket_connect_timeout=1, socket_timeout=1)
            self.shared_limiter = FixedWindowRateLimiter(storage)

    def enforce_limit(self, operation: Operation, limit: RateLimitItem, scope: str) -> None:
        def enforce_with(limiter: FixedWindowRateLimiter) -> None:
            address = request.remote_addr or ""
            if not operation(limiter, limit, scope, address):
                reset_time = limiter.get_window_stats(limit, scope, address).reset_time
                raise TooManyRequests(retry_after=max(1, math.ceil(reset_time - time.time())))

        try:
            enforce_with(self.shared_limiter)
        except RedisError:
            enforce_with(self.local_limiter)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.extensions["address_limiter"] = AddressLimiter(settings.redis_url)


def get_limiter() -> AddressLimiter:
    limiter: AddressLimiter = current_app.extensions["address_limiter"]
    return limiter


def count_room_creation() -> None:
    limit = get_settings().room_creation_limit
    get_limiter().enforce_limit(FixedWindowRateLimiter.hit, limit, "room-creation")


@contextmanager
def count_failed_join() -> Iterator[None]:
    """Count only unknown codes, since a whole congregation may join from one address."""
    limiter, limit, scope = get_limiter(), get_settings().failed_join_limit, "failed-join"
    limiter.enforce_limit(FixedWindowRateLimiter.test, limit, scope)
    try:
        yield
    except ApiError as error:
        if error.code == ErrorCode.ROOM_NOT_FOUND:
            limiter.enforce_limit(FixedWindowRateLimiter.hit, limit, scope)
        raise
