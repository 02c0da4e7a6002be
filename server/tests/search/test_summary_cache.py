import pytest
from cachetools import TTLCache

from lotlane.search import summary_cache
from tests.support.factory import build_vehicle_body


@pytest.fixture(autouse=True)
def cache_from_two_lots(monkeypatch):
    """The cache's timer stays at 0, so that no entry expires by itself."""
    monkeypatch.setattr(summary_cache, "MIN_CACHED_TOTAL_COUNT", 2)
    monkeypatch.setattr(summary_cache, "SUMMARY_CACHE", TTLCache(10, summary_cache.MAX_AGE_SEC, lambda: 0))


async def publish_lots(factory, lot_count):
    bodies = [build_vehicle_body(fuel="diesel") for _ in range(lot_count)]
    await factory.publish_vehicles(await factory.create_auction(), bodies)


async def get_total_count(buyer, **criteria):
    return (await buyer.get_json("/vehicles/summary", **criteria))["totalCount"]


async def test_small_total_is_never_reused(factory, buyer):
    await publish_lots(factory, 1)
    await get_total_count(buyer)
    await publish_lots(factory, 1)

    assert await get_total_count(buyer) == 2


async def test_large_total_is_reused(factory, buyer):
    await publish_lots(factory, 2)
    await get_total_count(buyer)
    await publish_lots(factory, 1)

    assert await get_total_count(buyer) == 2


async def test_large_total_expires(factory, buyer):
    await publish_lots(factory, 2)
    await get_total_count(buyer)
    await publish_lots(factory, 1)

    summary_cache.SUMMARY_CACHE.expire(summary_cache.MAX_AGE_SEC)

    assert await get_total_count(buyer) == 3


async def test_other_criteria_have_their_own_total(factory, buyer):
    await publish_lots(factory, 2)
    await get_total_count(buyer)

    assert await get_total_count(buyer, fuel="petrol") == 0
