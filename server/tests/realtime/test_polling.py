from uuid import uuid4


async def test_each_company_polls_its_own_status(factory, buyer, rival):
    lot_id = await factory.create_lot()
    await buyer.submit_bid(lot_id, 8000)
    [own_view] = (await buyer.get_json("/lots", id=lot_id))["items"]
    [rival_view] = (await rival.get_json("/lots", id=lot_id))["items"]
    assert (own_view["bidStatus"], own_view["companyBidEur"]) == ("leading", 8000)
    assert (rival_view["bidStatus"], rival_view["companyBidEur"]) == ("none", None)


async def test_unknown_lots_are_omitted(factory, buyer):
    lot_id = await factory.create_lot()
    lots = (await buyer.get_json("/lots", id=[lot_id, str(uuid4())]))["items"]
    assert [lot["id"] for lot in lots] == [lot_id]


async def test_more_than_100_ids_are_refused(buyer):
    response = await buyer.get("/lots", params={"id": [str(uuid4()) for _ in range(101)]})
    assert response.status_code == 422
