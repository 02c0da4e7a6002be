import asyncio
from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from lotlane.auctions.models import Vehicle
from lotlane.bidding import storage
from tests.support.bidding import load_outbid_alerts
from tests.support.factory import format_time_from_now


@pytest.fixture
async def lot_id(factory, rival):
    """A lot that `rival` leads at €8,000, with an increment of €100."""
    lot_id = await factory.create_lot(startPriceEur=8000)
    await rival.submit_bid(lot_id, 8000)
    return lot_id


async def test_bid_at_the_minimum_leads(buyer, lot_id):
    response = await buyer.submit_bid(lot_id, 8100)
    assert (response.status_code, response.json()["vehicle"]["bidStatus"]) == (201, "leading")


async def test_previous_leader_is_outbid(buyer, rival, lot_id):
    await buyer.submit_bid(lot_id, 8101)
    assert (await rival.get_vehicle(lot_id))["bidStatus"] == "outbid"


async def test_bid_below_minimum_is_rejected_with_the_minimum(buyer, lot_id):
    body = (await buyer.submit_bid(lot_id, 8050)).json()
    assert (body["code"], body["minimumBidEur"]) == ("bid_below_minimum", 8100)


async def test_rejected_bid_is_stored_with_its_reason(buyer, lot_id):
    bid_id = str(uuid4())
    await buyer.submit_bid(lot_id, 8050, id=bid_id)
    assert (await buyer.get_json(f"/bids/{bid_id}"))["rejectReason"] == "bid_below_minimum"


@pytest.mark.parametrize(("amount_eur", "expected_status"), [(80_000, 201), (80_001, 409)])
async def test_limit_of_ten_start_prices_is_inclusive(buyer, lot_id, amount_eur, expected_status):
    assert (await buyer.submit_bid(lot_id, amount_eur)).status_code == expected_status


async def test_minimum_above_the_limit_is_bid_limit_reached(factory, buyer, rival):
    lot_id = await factory.create_lot(startPriceEur=500)
    await rival.submit_bid(lot_id, 4950)
    assert (await buyer.submit_bid(lot_id, 5050)).json()["code"] == "bid_limit_reached"


async def test_lot_at_the_bid_limit_closes_on_time(factory, buyer, rival):
    lot_id = await factory.create_lot(startPriceEur=500)
    expected_end = (await rival.submit_bid(lot_id, 4950)).json()["vehicle"]["lotEndsAt"]
    assert (await buyer.submit_bid(lot_id, 5050)).json()["vehicle"]["lotEndsAt"] == expected_end
    await factory.close_lot(lot_id)
    assert (await rival.get_vehicle(lot_id))["bidStatus"] == "won"


async def test_company_with_three_earlier_bids_gets_one_alert_per_outbid(context, buyer, rival, lot_id):
    for index, bidder in enumerate([buyer, rival, buyer, rival, buyer]):
        await bidder.submit_bid(lot_id, 8100 + 100 * index)
    assert await load_outbid_alerts(context, rival) == [
        {"amountEur": 8100, "ownAmountEur": 8000},
        {"amountEur": 8300, "ownAmountEur": 8200},
        {"amountEur": 8500, "ownAmountEur": 8400},
    ]


async def test_company_cannot_outbid_itself(factory, rival, lot_id):
    colleague = await factory.create_buyer(rival.company_id)
    assert (await colleague.submit_bid(lot_id, 8100)).json()["code"] == "company_already_leading"


async def test_suspended_company_cannot_bid(factory, buyer, lot_id):
    await factory.upsert_company(buyer.company_id, status="suspended")
    assert (await buyer.submit_bid(lot_id, 8100)).json()["code"] == "company_suspended"


async def test_bid_before_the_start_is_rejected(factory, buyer):
    lot_id = await factory.create_lot(await factory.create_auction(startsAt=format_time_from_now(minutes=5)))
    assert (await buyer.submit_bid(lot_id, 8000)).json()["code"] == "auction_not_started"


async def test_bid_at_the_end_is_rejected_without_the_closing_job(factory, buyer, lot_id):
    await factory.expire_lot(lot_id)
    assert (await buyer.submit_bid(lot_id, 8100)).json()["code"] == "lot_closed"


async def test_bid_after_the_end_does_not_extend_the_lot(factory, buyer, lot_id):
    await factory.expire_lot(lot_id)
    expected_end = (await buyer.get_vehicle(lot_id))["lotEndsAt"]
    assert (await buyer.submit_bid(lot_id, 8100)).json()["vehicle"]["lotEndsAt"] == expected_end


async def test_delayed_bid_expires(buyer, lot_id):
    response = await buyer.submit_bid(lot_id, 8100, expiresAt=format_time_from_now(seconds=-1))
    assert response.json()["code"] == "bid_expired"


async def test_clock_is_read_after_the_lock_wait(context, factory, buyer):
    lot_id = await factory.create_lot(lotEndsAt=format_time_from_now(seconds=0.5))
    async with context.database.begin() as connection:
        await connection.execute(select(Vehicle.id).where(Vehicle.id == UUID(lot_id)).with_for_update())
        pending_bid = asyncio.create_task(buyer.submit_bid(lot_id, 8000))
        await asyncio.sleep(0.6)
    assert (await pending_bid).json()["code"] == "lot_closed"


async def test_late_bid_extends_the_lot_to_120_seconds(factory, buyer):
    lot_id = await factory.create_lot(lotEndsAt=format_time_from_now(seconds=60))
    body = (await buyer.submit_bid(lot_id, 8000)).json()
    time_left = datetime.fromisoformat(body["vehicle"]["lotEndsAt"]) - datetime.fromisoformat(
        body["bid"]["placedAt"]
    )
    assert time_left.total_seconds() == 120


async def test_early_bid_keeps_the_end(factory, buyer):
    lot_id = await factory.create_lot(lotEndsAt="2100-01-01T12:00:00Z")
    lot_ends_at = (await buyer.submit_bid(lot_id, 8000)).json()["vehicle"]["lotEndsAt"]
    assert datetime.fromisoformat(lot_ends_at) == datetime(2100, 1, 1, 12, tzinfo=UTC)


async def test_repeated_request_returns_the_same_outcome(buyer, lot_id):
    bid_id = str(uuid4())
    first, second = [await buyer.submit_bid(lot_id, 8100, id=bid_id) for _ in range(2)]
    assert (second.status_code, second.json()) == (201, first.json())


async def test_same_id_with_another_amount_is_a_conflict(buyer, lot_id):
    bid_id = str(uuid4())
    await buyer.submit_bid(lot_id, 8100, id=bid_id)
    assert (await buyer.submit_bid(lot_id, 8200, id=bid_id)).json()["code"] == "bid_id_conflict"


async def test_same_id_on_two_lots_at_once_stores_one_bid(factory, buyer):
    bid_id, lot_ids = str(uuid4()), [await factory.create_lot() for _ in range(2)]
    responses = await asyncio.gather(*(buyer.submit_bid(lot_id, 8000, id=bid_id) for lot_id in lot_ids))
    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_one_of_twenty_equal_bids_leads(factory, lot_id):
    buyers = [await factory.create_buyer() for _ in range(20)]
    responses = await asyncio.gather(*(buyer.submit_bid(lot_id, 8100) for buyer in buyers))
    assert [response.json()["minimumBidEur"] for response in responses if response.is_error] == [8200] * 19


@pytest.mark.parametrize("amount_eur", [8100.5, "8100", -8100, 10**30, True])
async def test_amount_must_be_a_whole_positive_number(buyer, lot_id, amount_eur):
    assert (await buyer.submit_bid(lot_id, amount_eur)).json()["fields"][0]["field"] == "amountEur"


async def test_bid_of_another_company_is_not_found(buyer, rival, lot_id):
    bid_id = (await buyer.submit_bid(lot_id, 8100)).json()["bid"]["id"]
    assert (await rival.get(f"/bids/{bid_id}")).status_code == 404


async def test_bid_of_a_colleague_is_not_found(factory, buyer, lot_id):
    bid_id = (await buyer.submit_bid(lot_id, 8100)).json()["bid"]["id"]
    colleague = await factory.create_buyer(buyer.company_id)
    assert (await colleague.get(f"/bids/{bid_id}")).status_code == 404


async def test_bid_that_waits_too_long_for_its_lot_gets_503(monkeypatch, buyer, lot_id):
    monkeypatch.setattr(storage, "LOT_QUEUE_TIMEOUT_SEC", 0.1)

    async with storage.lock_lot(UUID(lot_id)):
        response = await buyer.submit_bid(lot_id, 8100)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_concurrent_repeats_of_a_rejected_bid_get_one_outcome(buyer, lot_id):
    bid_id = str(uuid4())

    responses = await asyncio.gather(*(buyer.submit_bid(lot_id, 8050, id=bid_id) for _ in range(10)))

    assert {(response.status_code, response.json()["code"]) for response in responses} == {
        (409, "bid_below_minimum")
    }
