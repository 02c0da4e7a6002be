import asyncio

from lotlane.bidding.closing import close_expired_lots


async def test_winner_gets_a_purchase_awaiting_payment(factory, buyer):
    await factory.create_purchase(buyer, startPriceEur=8000)
    [purchase] = (await buyer.get_json("/purchases"))["items"]
    assert (purchase["status"], purchase["priceEur"]) == ("awaiting_payment", 8000)


async def test_highest_bid_wins_and_the_others_lose(factory, buyer, rival):
    lot_id = await factory.create_lot()
    lower_id = (await rival.submit_bid(lot_id, 8000)).json()["bid"]["id"]
    higher_id = (await buyer.submit_bid(lot_id, 8100)).json()["bid"]["id"]
    await factory.close_lot(lot_id)
    assert (await rival.get_json(f"/bids/{lower_id}"))["state"] == "lost"
    assert (await buyer.get_json(f"/bids/{higher_id}"))["state"] == "won"


async def test_lot_without_bids_is_unsold(factory, buyer):
    lot_id = await factory.create_lot()
    await factory.close_lot(lot_id)
    assert (await buyer.get_vehicle(lot_id))["status"] == "unsold"


async def test_running_lot_stays_open(context, factory, buyer):
    lot_id = await factory.create_lot()
    await close_expired_lots(context)
    assert (await buyer.get_vehicle(lot_id))["status"] == "open"


async def test_concurrent_jobs_create_one_purchase(context, factory, buyer):
    lot_id = await factory.create_lot()
    await buyer.submit_bid(lot_id, 8000)
    await factory.expire_lot(lot_id)
    await asyncio.gather(*(close_expired_lots(context) for _ in range(4)))
    assert len((await buyer.get_json("/purchases"))["items"]) == 1
