import json
from uuid import UUID, uuid4

import pytest

from lotlane.accounts.authentication import Buyer
from lotlane.core.errors import ApiError
from lotlane.realtime.publishing import UserEvent, publish_user_events
from lotlane.realtime.service import load_lots
from lotlane.realtime.subscriber import MAX_QUEUED_MESSAGE_COUNT, LotUpdate, Subscriber


def create_subscriber():
    return Subscriber(Buyer(uuid4(), uuid4(), uuid4(), False, None, None))


async def test_subscription_starts_with_the_current_state(live_server, factory, buyer, rival):
    lot_id = await factory.create_lot()
    await rival.submit_bid(lot_id, 8000)
    client = await live_server.connect_buyer(buyer)
    assert (await client.subscribe_to_lot(lot_id))["minimumBidEur"] == 8100


async def test_bid_on_another_process_reaches_a_subscriber(live_server, factory, buyer, rival):
    lot_id = await factory.create_lot()
    client = await live_server.connect_buyer(buyer)
    await client.subscribe_to_lot(lot_id)
    await rival.submit_bid(lot_id, 8500)
    lot = await client.receive_lot()
    assert (lot["currentBidEur"], lot["bidStatus"], lot["companyBidEur"]) == (8500, "none", None)


async def test_bidding_company_gets_its_status_without_subscribing(live_server, factory, buyer, rival):
    lot_id = await factory.create_lot()
    client = await live_server.connect_buyer(buyer)
    await buyer.submit_bid(lot_id, 8000)
    await client.receive_lot()
    await rival.submit_bid(lot_id, 8500)
    lot = await client.receive_lot()
    assert (lot["bidStatus"], lot["companyBidEur"], lot["minimumBidEur"]) == ("outbid", 8000, 8600)


async def test_colleague_sees_the_bid_as_a_colleagues(live_server, factory, buyer):
    client = await live_server.connect_buyer(await factory.create_buyer(buyer.company_id))
    await buyer.submit_bid(await factory.create_lot(), 8000)
    lot = await client.receive_lot()
    assert (lot["bidStatus"], lot["isColleagueBid"]) == ("leading", True)


async def test_state_identifies_no_rival(live_server, factory, buyer, rival):
    lot_id = await factory.create_lot()
    await buyer.submit_bid(lot_id, 8000)
    await rival.submit_bid(lot_id, 8100)
    client = await live_server.connect_buyer(buyer)
    text = json.dumps(await client.subscribe_to_lot(lot_id))
    assert rival.company_id not in text
    assert rival.user_id not in text


async def test_winner_learns_that_the_lot_closed(live_server, factory, buyer):
    lot_id = await factory.create_lot()
    client = await live_server.connect_buyer(buyer)
    await buyer.submit_bid(lot_id, 8000)
    await client.receive_lot()
    await factory.close_lot(lot_id)
    assert (await client.receive_lot())["bidStatus"] == "won"


async def test_new_subscription_replaces_the_previous_one(live_server, factory, buyer, rival):
    previous_id, current_id = await factory.create_lot(), await factory.create_lot()
    client = await live_server.connect_buyer(buyer)
    await client.subscribe_to_lot(previous_id)
    await client.subscribe_to_lot(current_id)
    await rival.submit_bid(previous_id, 8000)
    await rival.submit_bid(current_id, 8000)
    assert (await client.receive_lot())["id"] == current_id


async def test_user_event_reaches_only_its_user(live_server, context, factory, buyer):
    colleague = await factory.create_buyer(buyer.company_id)
    client = await live_server.connect_buyer(buyer)
    events = [
        UserEvent(user_id=colleague.user_id, type="push", payload={"recipient": "colleague"}),
        UserEvent(user_id=buyer.user_id, type="push", payload={"recipient": "buyer"}),
    ]
    await publish_user_events(context, events)
    assert (await client.receive_message())["event"] == {"type": "push", "payload": {"recipient": "buyer"}}


async def test_slow_client_gets_only_the_newest_version_of_a_lot(context, factory):
    [lot] = await load_lots(context, [UUID(await factory.create_lot())])
    subscriber = create_subscriber()
    for version in (2, 4, 3):
        subscriber.queue_lot_update(LotUpdate(lot.model_copy(update={"version": version})))
    [message] = await subscriber.take_messages()
    assert [state["version"] for state in json.loads(message)["lots"]] == [4]


async def test_client_that_reads_nothing_is_disconnected():
    subscriber = create_subscriber()
    for _ in range(MAX_QUEUED_MESSAGE_COUNT + 1):
        subscriber.queue_message("{}")
    with pytest.raises(ApiError, match="unread"):
        await subscriber.take_messages()


async def test_closed_socket_is_removed(live_server, factory, buyer):
    client = await live_server.connect_buyer(buyer)
    await client.subscribe_to_lot(await factory.create_lot())
    await client.connection.close()
    await live_server.wait_until_empty()
    assert live_server.hub.subscribers == set()
