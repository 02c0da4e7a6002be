from uuid import uuid4

import pytest


async def create_lot_with_bids(factory, bidders):
    vehicle_id = await factory.create_lot()
    for index, bidder in enumerate(bidders):
        (await bidder.submit_bid(vehicle_id, 8000 + 100 * index)).raise_for_status()
    return vehicle_id


async def list_history_values(buyer, vehicle_id, field_name):
    page = await buyer.get_json(f"/vehicles/{vehicle_id}/bid-history")
    return [entry[field_name] for entry in page["items"]]


async def test_history_pages_from_highest_bid(factory, buyer, rival):
    path = f"/vehicles/{await create_lot_with_bids(factory, [rival, buyer, rival])}/bid-history"

    first_page = await buyer.get_json(path, limit=2)
    second_page = await buyer.get_json(path, limit=2, cursor=first_page["nextCursor"])

    assert [entry["amountEur"] for entry in first_page["items"] + second_page["items"]] == [8200, 8100, 8000]
    assert first_page["totalCount"] == 3


async def test_rejected_bid_is_not_listed(factory, buyer, rival):
    vehicle_id = await create_lot_with_bids(factory, [rival])
    await buyer.submit_bid(vehicle_id, 8050)

    assert await list_history_values(buyer, vehicle_id, "amountEur") == [8000]


async def test_companies_are_numbered_per_lot_by_first_bid(factory, buyer, rival):
    other_rival = await factory.create_buyer()
    first_id = await create_lot_with_bids(factory, [rival, other_rival, rival])
    second_id = await create_lot_with_bids(factory, [other_rival, rival, other_rival])

    assert await list_history_values(buyer, first_id, "bidderNumber") == [1, 2, 1]
    assert await list_history_values(buyer, second_id, "bidderNumber") == [1, 2, 1]


async def test_administrator_sees_only_number_and_country_of_rival(factory):
    administrator = await factory.create_buyer(isAdmin=True)
    rival = await factory.create_buyer(await factory.upsert_company(country="PL"))
    vehicle_id = await create_lot_with_bids(factory, [rival])

    [entry] = (await administrator.get_json(f"/vehicles/{vehicle_id}/bid-history"))["items"]

    assert entry.pop("placedAt").endswith(":00Z")
    assert entry == {
        "id": "8000",
        "amountEur": 8000,
        "bidderRelation": "rival",
        "bidderNumber": 1,
        "bidderCountry": "PL",
        "colleagueName": None,
        "isAutomatic": False,
    }


async def test_company_bids_are_marked(factory, buyer, rival):
    colleague = await factory.create_buyer(buyer.company_id)
    vehicle_id = await create_lot_with_bids(factory, [colleague, rival, buyer])

    assert await list_history_values(buyer, vehicle_id, "bidderRelation") == ["self", "rival", "colleague"]


@pytest.mark.parametrize(("is_admin", "expected_name"), [(True, "Mia Brandt"), (False, None)])
async def test_only_administrator_sees_which_colleague_bid(factory, is_admin, expected_name):
    viewer = await factory.create_buyer(isAdmin=is_admin)
    colleague = await factory.create_buyer(viewer.company_id, name="Mia Brandt")
    vehicle_id = await create_lot_with_bids(factory, [colleague])

    assert await list_history_values(viewer, vehicle_id, "colleagueName") == [expected_name]


async def test_automatic_bid_is_marked_only_for_its_company(factory, buyer, rival):
    vehicle_id = await create_lot_with_bids(factory, [buyer])
    (await buyer.put(f"/vehicles/{vehicle_id}/proxy-bid", json={"amountEur": 9000})).raise_for_status()
    await rival.submit_bid(vehicle_id, 8100)

    assert await list_history_values(buyer, vehicle_id, "isAutomatic") == [True, False, False]
    assert await list_history_values(rival, vehicle_id, "isAutomatic") == [False, False, False]


async def test_history_of_unknown_vehicle_is_not_found(buyer):
    assert (await buyer.get(f"/vehicles/{uuid4()}/bid-history")).status_code == 404
