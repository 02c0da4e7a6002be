import asyncio
from uuid import uuid4

from lotlane.bidding.closing import close_expired_lots
from lotlane.realtime.publishing import LOT_CHANNEL
from tests.support.alerts import list_alerts, subscribe_to_channel


async def withdraw_lot(operator, lot_id):
    return await operator.post(f"/operator/vehicles/{lot_id}/withdrawal")


async def test_withdrawal_answers_with_the_next_version_of_the_lot(factory, operator):
    lot_id = await factory.create_lot()
    lot = (await withdraw_lot(operator, lot_id)).json()
    assert (lot["id"], lot["status"], lot["version"]) == (lot_id, "withdrawn", 2)


async def test_accepted_bids_become_lost_and_rejected_ones_stay(factory, operator, buyer, rival):
    lot_id = await factory.create_lot()
    bid_ids = [str(uuid4()) for _ in range(3)]
    await buyer.submit_bid(lot_id, 8000, id=bid_ids[0])
    await rival.submit_bid(lot_id, 8100)
    await buyer.submit_bid(lot_id, 8150, id=bid_ids[1])
    await buyer.submit_bid(lot_id, 8200, id=bid_ids[2])
    await withdraw_lot(operator, lot_id)
    states = [(await buyer.get_json(f"/bids/{bid_id}"))["state"] for bid_id in bid_ids]
    assert states == ["lost", "rejected", "lost"]


async def test_repeated_withdrawal_alerts_each_bidder_once(factory, operator, buyer, rival):
    lot_id = await factory.create_lot()
    for index, bidder in enumerate([buyer, rival, buyer]):
        await bidder.submit_bid(lot_id, 8000 + 100 * index)
    first, second = await asyncio.gather(withdraw_lot(operator, lot_id), withdraw_lot(operator, lot_id))
    assert first.json() == second.json()
    assert [len(await list_alerts(bidder, "lot_withdrawn")) for bidder in (buyer, rival)] == [1, 1]


async def test_withdrawal_is_published_to_open_screens(context, factory, operator):
    lot_id = await factory.create_lot()
    async with subscribe_to_channel(context, LOT_CHANNEL) as receive_message:
        await withdraw_lot(operator, lot_id)
        [lot] = await receive_message()
    assert (lot["id"], lot["status"]) == (lot_id, "withdrawn")


async def test_bid_that_races_the_withdrawal_never_stays_leading(factory, operator, buyer):
    lot_id, bid_id = await factory.create_lot(), str(uuid4())
    await asyncio.gather(buyer.submit_bid(lot_id, 8000, id=bid_id), withdraw_lot(operator, lot_id))
    assert (await buyer.get_json(f"/bids/{bid_id}"))["state"] in {"lost", "rejected"}


async def test_withdrawn_lot_is_never_sold(factory, operator, buyer):
    lot_id = await factory.create_lot()
    await buyer.submit_bid(lot_id, 8000)
    await withdraw_lot(operator, lot_id)
    await factory.close_lot(lot_id)
    assert (await buyer.get_json("/purchases"))["items"] == []


async def test_sold_lot_cannot_be_withdrawn(factory, operator, buyer):
    response = await withdraw_lot(operator, await factory.create_purchase(buyer))
    assert (response.status_code, response.json()["code"]) == (409, "lot_closed")


async def test_ended_lot_with_a_bid_cannot_be_withdrawn_before_closing(context, factory, operator, buyer):
    lot_id = await factory.create_lot()
    await buyer.submit_bid(lot_id, 8000)
    await factory.expire_lot(lot_id)
    assert (await withdraw_lot(operator, lot_id)).status_code == 409
    await close_expired_lots(context)
    assert (await buyer.get_vehicle(lot_id))["bidStatus"] == "won"


async def test_unknown_lot_is_not_found(operator):
    assert (await withdraw_lot(operator, uuid4())).status_code == 404
