"""Attempt counters in Redis. They admit every attempt while Redis is unavailable."""

import hashlib
from dataclasses import dataclass

import structlog
from redis import RedisError
from redis.asyncio import Redis

from lotlane.core.errors import ApiError, ErrorCode

logger = structlog.get_logger()


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window_sec: int

    async def count_attempt(self, redis: Redis, subject: str) -> None:
        """Count one attempt by `subject`, and raise `rate_limited` if it exceeds the limit."""
        key = self._build_key(subject)
        try:
            pipeline = redis.pipeline()
            pipeline.set(key, 0, ex=self.window_sec, nx=True)
            pipeline.incr(key)
            pipeline.ttl(key)
            _, attempt_count, remaining_sec = await pipeline.execute()
        except RedisError:
            logger.warning("rate_limit_not_counted", name=self.name)
            return
        if attempt_count > self.max_attempt_count:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"{self.name} allows {self.max_attempt_count} attempts in {self.window_sec} s",
                {"Retry-After": str(max(remaining_sec, 1))},
            )

    async def reset_attempts(self, redis: Redis, subject: str) -> None:
        try:
            await redis.delete(self._build_key(subject))
        except RedisError:
            logger.warning("rate_limit_not_reset", name=self.name)

    def _build_key(self, subject: str) -> str:
        return f"rate-limit:{self.name}:{hashlib.sha256(subject.encode()).hexdigest()}"
