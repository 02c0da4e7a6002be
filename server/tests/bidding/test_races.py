"""Concurrent bids on two real API processes, while the closing job runs."""

import asyncio
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta
from random import Random
from uuid import uuid4

import pytest
from httpx2 import AsyncClient, Limits

from dev.api_processes import run_api_processes
from lotlane.bidding.closing import close_expired_lots
from tests.support.bidding import find_violations, load_accepted_bids
from tests.support.factory import build_vehicle_body, format_time_from_now

BIDDER_COUNT = 200
ROUND_COUNT = 3
CLOSING_INTERVAL_SEC = 0.005


@pytest.fixture(scope="module")
async def api_clients(settings):
    options = {"timeout": 60, "trust_env": False, "limits": Limits(max_keepalive_connections=0)}
    async with (
        run_api_processes(settings, 2) as (first, second),
        AsyncClient(base_url=first.url, **options) as first_client,
        AsyncClient(base_url=second.url, **options) as second_client,
    ):
        yield first_client, second_client


@asynccontextmanager
async def run_closing_job(context):
    is_stopped = asyncio.Event()

    async def close_lots_until_stopped():
        while not is_stopped.is_set():
            await close_expired_lots(context)
            await asyncio.sleep(CLOSING_INTERVAL_SEC)

    task = asyncio.create_task(close_lots_until_stopped())
    try:
        yield
    finally:
        is_stopped.set()
        await task


async def post_bid(client, buyer, lot_id, amount_eur, bid_id=None):
    body = {"id": bid_id or str(uuid4()), "amountEur": amount_eur}
    return await client.post(f"/vehicles/{lot_id}/bids", json=body, headers=buyer.headers)


async def put_proxy_bid(client, buyer, lot_id, amount_eur):
    body = {"amountEur": amount_eur}
    return await client.put(f"/vehicles/{lot_id}/proxy-bid", json=body, headers=buyer.headers)


async def test_200_bidders_with_manual_and_proxy_bids_keep_the_invariants(context, factory, api_clients):
    # Two users share each company, so that colleagues race too.
    company_ids = [await factory.upsert_company() for _ in range(BIDDER_COUNT // 2)]
    buyers = [await factory.create_buyer(company_id) for company_id in company_ids * 2]
    lot_id = await factory.create_lot(startPriceEur=100_000)
    sent_amounts_eur = iter(range(100_000, 1_000_000, 150))

    async def run_bidder(index, buyer):
        random, responses = Random(index), []
        for _ in range(ROUND_COUNT):
            send_request = random.choice([post_bid, post_bid, put_proxy_bid])
            amount_eur = next(sent_amounts_eur) + random.randint(0, 600)
            responses.append(await send_request(random.choice(api_clients), buyer, lot_id, amount_eur))
        return responses

    async with run_closing_job(context):
        results = await asyncio.gather(*(run_bidder(index, buyer) for index, buyer in enumerate(buyers)))
    await factory.close_lot(lot_id)

    responses = [response for result in results for response in result]
    acknowledged_ids = {response.json()["bid"]["id"] for response in responses if response.status_code == 201}
    stored_bids = await load_accepted_bids(context, lot_id)
    assert {response.status_code for response in responses} == {200, 201, 409}
    assert {str(bid.id) for bid in stored_bids if not bid.is_automatic} == acknowledged_ids
    assert await find_violations(context) == []


async def test_one_bid_id_on_both_processes_stores_one_bid(context, factory, buyer, api_clients):
    lot_id, bid_id = await factory.create_lot(), str(uuid4())
    responses = await asyncio.gather(
        *(post_bid(client, buyer, lot_id, 8000, bid_id) for client in api_clients * 15)
    )
    assert {response.status_code for response in responses} == {201}
    assert len(await load_accepted_bids(context, lot_id)) == 1


async def test_bid_that_races_the_closing_job_extends_the_lot_or_is_refused(
    context, factory, buyer, api_clients
):
    auction_id = await factory.create_auction()
    bodies = [
        build_vehicle_body(lotEndsAt=format_time_from_now(seconds=3 + index / 20)) for index in range(60)
    ]
    await factory.publish_vehicles(auction_id, bodies)

    async def bid_near_end(index, body):
        send_at = datetime.fromisoformat(body["lotEndsAt"]) + timedelta(milliseconds=2 * (index - 50))
        await asyncio.sleep((send_at - datetime.now(UTC)).total_seconds())
        return await post_bid(api_clients[index % 2], buyer, body["id"], 8000)

    async with run_closing_job(context):
        responses = await asyncio.gather(*(bid_near_end(index, body) for index, body in enumerate(bodies)))
    await close_expired_lots(context)

    vehicles = [await buyer.get_vehicle(body["id"]) for body in bodies]
    outcomes = {
        (response.json().get("code"), vehicle["status"], vehicle["bidStatus"])
        for response, vehicle in zip(responses, vehicles, strict=True)
    }
    assert outcomes <= {(None, "open", "leading"), ("lot_closed", "unsold", "none")}
    assert await find_violations(context) == []
