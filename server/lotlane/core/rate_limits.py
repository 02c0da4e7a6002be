"""Rate limits: on attempts across all processes, and on a session's requests within one process."""

import hashlib
import time
from collections import Counter
from collections.abc import Hashable
from dataclasses import dataclass

import structlog
from redis import RedisError
from redis.asyncio import Redis
from redis.exceptions import TimeoutError as RedisTimeoutError

from lotlane.core.errors import ApiError, ErrorCode

logger = structlog.get_logger()


class RateLimitedError(ApiError):
    def __init__(self, name: str, max_count: int, window_sec: int, remaining_sec: float) -> None:
        super().__init__(
            ErrorCode.RATE_LIMITED,
            f"The limit of {name} is {max_count} in {window_sec} s",
            {"Retry-After": str(max(round(remaining_sec), 1))},
        )


class SessionRequestLimit:
    """Counts in memory, so that it adds no round trip to a bid."""

    def __init__(self, max_request_count: int, window_sec: int) -> None:
        self._max_request_count = max_request_count
        self._window_sec = window_sec
        self._window_ends_at = 0.0
        self._request_counts: Counter[Hashable] = Counter()

    def count_request(self, session_id: Hashable) -> None:
        now = time.monotonic()
        if now >= self._window_ends_at:
            self._request_counts.clear()
            self._window_ends_at = now + self._window_sec
        self._request_counts[session_id] += 1
        if self._request_counts[session_id] > self._max_request_count:
            raise RateLimitedError(
                "requests", self._max_request_count, self._window_sec, self._window_ends_at - now
            )


class CircuitBreaker:
    """Opens for `open_sec` after a timeout, so that not every request waits for a silent Redis."""

    def __init__(self, open_sec: float) -> None:
        self._open_sec = open_sec
        self._closes_at = 0.0

    @property
    def is_open(self) -> bool:
        return time.monotonic() < self._closes_at

    def record_error(self, error: RedisError) -> None:
        if isinstance(error, RedisTimeoutError):
            self._closes_at = time.monotonic() + self._open_sec


REDIS_BREAKER = CircuitBreaker(open_sec=10)


@dataclass(frozen=True)
class RateLimit:
    """Counts in Redis, and admits every attempt while Redis is unavailable."""

    name: str
    max_attempt_count: int
    window_sec: int

    async def count_attempt(self, redis: Redis, subject: str) -> None:
        """Count one attempt by `subject`, and raise `rate_limited` if it exceeds the limit."""
        if REDIS_BREAKER.is_open:
            return
        key = self._build_key(subject)
        try:
            pipeline = redis.pipeline()
            pipeline.set(key, 0, ex=self.window_sec, nx=True)
            pipeline.incr(key)
            pipeline.ttl(key)
            _, attempt_count, remaining_sec = await pipeline.execute()
        except RedisError as error:
            REDIS_BREAKER.record_error(error)
            logger.warning("rate_limit_not_counted", name=self.name)
            return
        if attempt_count > self.max_attempt_count:
            raise RateLimitedError(self.name, self.max_attempt_count, self.window_sec, remaining_sec)

    async def reset_attempts(self, redis: Redis, subject: str) -> None:
        if REDIS_BREAKER.is_open:
            return
        try:
            await redis.delete(self._build_key(subject))
        except RedisError as error:
            REDIS_BREAKER.record_error(error)
            logger.warning("rate_limit_not_reset", name=self.name)

    def _build_key(self, subject: str) -> str:
        return f"rate-limit:{self.name}:{hashlib.sha256(subject.encode()).hexdigest()}"
