import asyncio
from datetime import datetime
from uuid import UUID

import pytest

from lotlane.accounts.tokens import decode_session_id
from lotlane.bidding.proxy_rules import decide_manual_bid
from lotlane.bidding.schemas import BidRecord
from lotlane.bidding.storage import read_snapshot, write_decision
from lotlane.realtime.publishing import LOT_CHANNEL, USER_CHANNEL, USER_EVENT_LIST_ADAPTER
from tests.support.bidding import load_accepted_bids, load_outbid_alerts, set_proxy_bid
from tests.support.factory import format_time_from_now
from tests.support.polling import WAIT_TIMEOUT_SEC


@pytest.fixture
async def lot_id(factory, buyer):
    """A lot that `buyer` leads at €8,000 with a maximum of €9,777. The increment is €100."""
    lot_id = await factory.create_lot(startPriceEur=8000)
    (await set_proxy_bid(buyer, lot_id, 9777)).raise_for_status()
    return lot_id


@pytest.mark.parametrize(
    ("leading_eur", "kind", "amount_eur", "expected_bids"),
    [
        (8000, "bid", 8400, [("B", 8400), ("A", 8500)]),
        (8000, "bid", 9677, [("B", 9677), ("A", 9777)]),
        (8000, "bid", 9690, [("B", 9690)]),
        (8000, "maximum", 8800, [("B", 8800), ("A", 8900)]),
        (8000, "maximum", 9777, [("B", 9677), ("A", 9777)]),
        (8000, "maximum", 9800, [("B", 8100), ("A", 9700), ("B", 9800)]),
        (8000, "maximum", 11_000, [("B", 8100), ("A", 9777), ("B", 9877)]),
        (9650, "maximum", 9750, [("B", 9750)]),
        (9650, "maximum", 11_000, [("B", 9877)]),
    ],
)
async def test_bids_recorded_against_a_maximum_of_9777(
    context, factory, buyer, rival, leading_eur, kind, amount_eur, expected_bids
):
    lot_id = await factory.create_lot(startPriceEur=8000)
    await buyer.submit_bid(lot_id, leading_eur)
    await set_proxy_bid(buyer, lot_id, 9777)
    await (
        rival.submit_bid(lot_id, amount_eur) if kind == "bid" else set_proxy_bid(rival, lot_id, amount_eur)
    )

    names = {buyer.company_id: "A", rival.company_id: "B"}
    _, *bids = await load_accepted_bids(context, lot_id)
    assert [(names[str(bid.company_id)], bid.amount_eur) for bid in bids] == expected_bids


async def test_first_maximum_bids_the_start_price(buyer, lot_id):
    vehicle = await buyer.get_vehicle(lot_id)
    assert (vehicle["bidStatus"], vehicle["currentBidEur"], vehicle["proxyBidEur"]) == ("leading", 8000, 9777)


async def test_answered_bid_is_returned_as_outbid(rival, lot_id):
    body = (await rival.submit_bid(lot_id, 8400)).json()
    assert (body["bid"]["state"], body["vehicle"]["minimumBidEur"]) == ("outbid", 8600)


async def test_only_the_servers_bids_are_marked_automatic(context, rival, lot_id):
    await rival.submit_bid(lot_id, 8400)
    assert [bid.is_automatic for bid in await load_accepted_bids(context, lot_id)] == [True, False, True]


async def test_lowered_maximum_limits_the_answer(buyer, rival, lot_id):
    await set_proxy_bid(buyer, lot_id, 8300)
    assert (await rival.submit_bid(lot_id, 8400)).json()["vehicle"]["bidStatus"] == "leading"


async def test_cancelled_maximum_does_not_answer(buyer, rival, lot_id):
    await buyer.delete(f"/vehicles/{lot_id}/proxy-bid")
    assert (await rival.submit_bid(lot_id, 8100)).json()["vehicle"]["bidStatus"] == "leading"


async def test_cancellation_keeps_the_leading_bid(buyer, lot_id):
    vehicle = (await buyer.delete(f"/vehicles/{lot_id}/proxy-bid")).json()["vehicle"]
    assert (vehicle["bidStatus"], vehicle["proxyBidEur"]) == ("leading", None)


async def test_rival_cannot_cancel_the_maximum(buyer, rival, lot_id):
    await rival.delete(f"/vehicles/{lot_id}/proxy-bid")
    assert (await buyer.get_vehicle(lot_id))["proxyBidEur"] == 9777


async def test_maximum_of_a_suspended_company_does_not_answer(factory, buyer, rival, lot_id):
    await factory.upsert_company(buyer.company_id, status="suspended")
    assert (await rival.submit_bid(lot_id, 8100)).json()["vehicle"]["bidStatus"] == "leading"


@pytest.mark.parametrize(
    ("amount_eur", "expected_code"), [(8099, "bid_below_minimum"), (80_001, "bid_above_limit")]
)
async def test_maximum_has_the_limits_of_a_bid(rival, lot_id, amount_eur, expected_code):
    assert (await set_proxy_bid(rival, lot_id, amount_eur)).json()["code"] == expected_code


async def test_maximum_after_the_end_is_rejected(factory, rival, lot_id):
    await factory.expire_lot(lot_id)
    assert (await set_proxy_bid(rival, lot_id, 11_000)).json()["code"] == "lot_closed"


async def test_delayed_maximum_expires(buyer, lot_id):
    response = await set_proxy_bid(buyer, lot_id, 11_000, expiresAt=format_time_from_now(seconds=-1))
    assert response.json()["code"] == "bid_expired"


@pytest.mark.parametrize("location", ["json", "params"])
async def test_delayed_cancellation_expires(buyer, lot_id, location):
    options = {location: {"expiresAt": format_time_from_now(seconds=-1)}}
    response = await buyer.request("DELETE", f"/vehicles/{lot_id}/proxy-bid", **options)
    assert response.json()["code"] == "bid_expired"


async def test_late_automatic_bid_extends_the_lot(context, factory, buyer):
    lot_id = await factory.create_lot(lotEndsAt=format_time_from_now(seconds=60))
    vehicle = (await set_proxy_bid(buyer, lot_id, 9000)).json()["vehicle"]
    [bid] = await load_accepted_bids(context, lot_id)
    assert (datetime.fromisoformat(vehicle["lotEndsAt"]) - bid.placed_at).total_seconds() == 120


async def test_answered_bid_causes_no_outbid_alert(context, buyer, rival, lot_id):
    await rival.submit_bid(lot_id, 8400)
    assert await load_outbid_alerts(context, buyer) == []


async def test_passed_maximum_causes_one_alert_with_the_last_automatic_bid(context, buyer, rival, lot_id):
    await set_proxy_bid(rival, lot_id, 11_000)
    assert await load_outbid_alerts(context, buyer) == [{"amountEur": 9877, "ownAmountEur": 9777}]


async def test_colleague_who_set_the_maximum_is_alerted(context, factory, buyer, rival, lot_id):
    colleague = await factory.create_buyer(buyer.company_id)
    await set_proxy_bid(colleague, lot_id, 9000)
    await rival.submit_bid(lot_id, 9500)
    assert await load_outbid_alerts(context, colleague) == [{"amountEur": 9500, "ownAmountEur": 8000}]


async def test_decision_from_before_a_changed_maximum_is_not_written(context, buyer, rival, lot_id):
    async with context.database.connect() as connection:
        session_id = decode_session_id(context.settings, rival.token)
        snapshot = await read_snapshot(connection, session_id, UUID(lot_id))
        bid = BidRecord(
            id=UUID(int=1),
            vehicle_id=lot_id,
            user_id=rival.user_id,
            company_id=rival.company_id,
            amount_eur=8400,
            placed_at=snapshot.now,
            expires_at=None,
            state="leading",
        )
        decision = decide_manual_bid(snapshot.lot, snapshot.proxy_leader, bid)
        await buyer.delete(f"/vehicles/{lot_id}/proxy-bid")
        assert not await write_decision(connection, snapshot, decision, None)


async def test_changed_maximum_raises_the_companys_version(buyer, lot_id):
    previous_version = (await buyer.get_vehicle(lot_id))["version"]
    assert (await set_proxy_bid(buyer, lot_id, 9000)).json()["vehicle"]["version"] > previous_version


async def test_changed_maximum_leaves_a_rivals_view_identical(buyer, rival, lot_id):
    await rival.submit_bid(lot_id, 8400)
    previous_view = await rival.get_vehicle(lot_id)
    await set_proxy_bid(buyer, lot_id, 9000)
    assert await rival.get_vehicle(lot_id) == previous_view


async def test_changed_maximum_is_published_to_the_company_only(context, factory, buyer, rival, lot_id):
    colleague = await factory.create_buyer(buyer.company_id)
    user_channel = context.build_channel_name(USER_CHANNEL)
    await context.background_tasks.wait_for_tasks()
    async with context.redis.pubsub() as subscription, asyncio.timeout(WAIT_TIMEOUT_SEC):
        await subscription.subscribe(context.build_channel_name(LOT_CHANNEL), user_channel)
        await set_proxy_bid(buyer, lot_id, 9000)
        first_message = await anext(item async for item in subscription.listen() if item["type"] == "message")

    assert first_message["channel"].decode() == user_channel
    events = USER_EVENT_LIST_ADAPTER.validate_json(first_message["data"])
    assert {str(event.user_id) for event in events} == {buyer.user_id, colleague.user_id}


async def test_no_response_gives_the_maximum_to_a_rival(factory, buyer, rival):
    # No id, time or other amount of a response contains this number.
    lot_id = await factory.create_lot(startPriceEur=1_000_000)
    await set_proxy_bid(buyer, lot_id, 9_876_543)
    responses = [
        await rival.submit_bid(lot_id, 1_000_050),
        await rival.submit_bid(lot_id, 1_000_400),
        await set_proxy_bid(rival, lot_id, 1_000_000),
        await set_proxy_bid(rival, lot_id, 1_000_800),
        await rival.delete(f"/vehicles/{lot_id}/proxy-bid"),
    ]
    paths = [f"/vehicles/{lot_id}", "/vehicles", "/bids", "/bid-summary"]
    responses += [(await rival.get(path)).raise_for_status() for path in paths]
    assert [response.url for response in responses if "9876543" in response.text] == []


async def test_repeated_maximum_returns_the_same_state(factory, buyer):
    path = f"/vehicles/{await factory.create_lot(startPriceEur=8000)}/proxy-bid"
    first, second = [await buyer.put(path, json={"amountEur": 8000}) for _ in range(2)]
    assert (second.status_code, second.json()) == (200, first.json())
