import asyncio
from unittest.mock import AsyncMock, Mock

from redis.exceptions import TimeoutError as RedisTimeoutError

from lotlane.core import rate_limits


async def test_bid_is_answered_while_its_publication_is_pending(context, factory, buyer, monkeypatch):
    vehicle_id = await factory.create_lot()
    is_redis_responsive = asyncio.Event()

    async def publish(*_):
        await is_redis_responsive.wait()

    monkeypatch.setattr(context.redis, "publish", publish)
    async with asyncio.timeout(60):
        response = await buyer.submit_bid(vehicle_id, 8000)
    is_redis_responsive.set()

    assert response.status_code == 201


async def test_rate_limits_skip_redis_after_a_timeout(monkeypatch):
    monkeypatch.setattr(rate_limits, "REDIS_BREAKER", rate_limits.CircuitBreaker(open_sec=3600))
    redis = Mock(delete=AsyncMock())
    redis.pipeline().execute = AsyncMock(side_effect=RedisTimeoutError)
    limit = rate_limits.RateLimit("sign_in", max_attempt_count=1, window_sec=60)

    await limit.count_attempt(redis, "first")
    await limit.reset_attempts(redis, "first")
    await limit.count_attempt(redis, "second")

    assert (redis.pipeline().execute.await_count, redis.delete.await_count) == (1, 0)
