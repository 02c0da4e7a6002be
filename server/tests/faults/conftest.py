import pytest
from httpx2 import AsyncClient

from dev.databases import prepare_database
from dev.settings import load_development_settings
from tests.faults.deployment import Deployment
from tests.faults.traffic import START_PRICE_EUR, BidTraffic
from tests.support.factory import build_vehicle_body
from tests.support.polling import WAIT_TIMEOUT_SEC
from tests.support.servers import PostgresServer, RedisServer
from tests.support.smtp import SmtpServer

LOT_COUNT = 5
BUYER_COUNT = 4


@pytest.fixture(scope="module")
def smtp_server():
    return SmtpServer()


@pytest.fixture(scope="module")
async def deployment(tmp_path_factory, smtp_server):
    with PostgresServer() as postgres, RedisServer(tmp_path_factory.mktemp("redis")) as redis:
        settings = load_development_settings()
        settings.database_url, settings.redis_url = postgres.url, redis.url
        settings.smtp_url = smtp_server.url
        settings.upload_directory = tmp_path_factory.mktemp("uploads")
        prepare_database(settings.database_url)
        deployment = Deployment(settings, postgres, redis)
        yield deployment
        await deployment.close()


@pytest.fixture
async def http_client():
    async with AsyncClient(trust_env=False, timeout=WAIT_TIMEOUT_SEC) as client:
        yield client


@pytest.fixture
async def traffic(deployment, http_client):
    """Bids in flight on new lots, each of which already has an accepted bid."""
    await deployment.wait_until_ready()
    factory = deployment.factory
    auction_id = await factory.create_auction()
    bodies = [build_vehicle_body(startPriceEur=START_PRICE_EUR) for _ in range(LOT_COUNT)]
    lot_ids = await factory.publish_vehicles(auction_id, bodies)
    buyers = [await factory.create_buyer() for _ in range(BUYER_COUNT)]
    traffic = BidTraffic(deployment, http_client, auction_id, lot_ids, buyers)
    await traffic.wait_until(
        lambda: set(traffic.lot_id_by_accepted_bid_id.values()) == set(lot_ids), "each lot has a bid"
    )
    yield traffic
    traffic.cancel()
