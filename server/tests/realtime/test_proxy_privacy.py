from tests.support.bidding import set_proxy_bid


async def test_rivals_next_event_shows_nothing_of_a_changed_maximum(factory, live_server, buyer, rival):
    lot_id = await factory.create_lot(startPriceEur=8000)
    await buyer.submit_bid(lot_id, 8000)
    client = await live_server.connect_buyer(rival)
    previous_lot = await client.subscribe_to_lot(lot_id)

    await set_proxy_bid(buyer, lot_id, 9777)
    await rival.submit_bid(lot_id, 8400)

    while (lot := await client.receive_lot()) == previous_lot:
        pass
    assert lot == previous_lot | {
        "version": previous_lot["version"] + 2,
        "currentBidEur": 8500,
        "bidCount": 3,
        "minimumBidEur": 8600,
        "bidStatus": "outbid",
        "companyBidEur": 8400,
    }
