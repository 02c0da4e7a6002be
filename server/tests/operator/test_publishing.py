from uuid import uuid4

import pytest

from tests.support.factory import build_auction_body, build_vehicle_body, format_time_from_now


@pytest.fixture
async def lot_with_bid(factory, buyer):
    """The path of an auction, its body, and the body of its one lot, which a late bid has extended."""
    auction, path = build_auction_body(), f"/operator/auctions/{uuid4()}"
    entry = {
        "date": "2023-05-02",
        "mileageKm": 30_000,
        "workshopType": "main_dealer",
        "description": "Service",
    }
    vehicle = build_vehicle_body(lotEndsAt=format_time_from_now(seconds=60), maintenanceEntries=[entry])
    await factory.operator.put(path, json=auction)
    await factory.operator.put(f"{path}/vehicles", json=[vehicle])
    (await buyer.submit_bid(vehicle["id"], 8000)).raise_for_status()
    return path, auction, vehicle


async def test_publishing_again_keeps_bids_and_extension(operator, buyer, lot_with_bid):
    path, auction, vehicle = lot_with_bid
    expected = await buyer.get_vehicle(vehicle["id"])
    (await operator.put(path, json=auction)).raise_for_status()
    (await operator.put(f"{path}/vehicles", json=[vehicle])).raise_for_status()
    assert await buyer.get_vehicle(vehicle["id"]) == expected


@pytest.mark.parametrize("change", [{"mileageKm": 1}, {"startPriceEur": 1}, {"damageReport": []}])
async def test_description_is_fixed_after_a_bid(operator, lot_with_bid, change):
    path, _, vehicle = lot_with_bid
    assert (await operator.put(f"{path}/vehicles", json=[vehicle | change])).json()[
        "code"
    ] == "lot_not_editable"


async def test_end_cannot_move_forward_after_a_bid(operator, lot_with_bid):
    path, _, vehicle = lot_with_bid
    body = [vehicle | {"lotEndsAt": format_time_from_now(seconds=5)}]
    assert (await operator.put(f"{path}/vehicles", json=body)).json()["code"] == "lot_not_editable"


@pytest.mark.parametrize("change", [{"incrementEur": 50}, {"vatRegime": "margin"}])
async def test_terms_are_fixed_after_a_bid(operator, lot_with_bid, change):
    path, auction, _ = lot_with_bid
    assert (await operator.put(path, json=auction | change)).json()["code"] == "lot_not_editable"


async def test_refused_batch_stores_nothing(operator, buyer, lot_with_bid):
    path, _, vehicle = lot_with_bid
    new_vehicle = build_vehicle_body()
    await operator.put(f"{path}/vehicles", json=[new_vehicle, vehicle | {"mileageKm": 1}])
    assert (await buyer.get(f"/vehicles/{new_vehicle['id']}")).status_code == 404


async def test_lot_without_bids_can_be_corrected(factory, buyer):
    auction_id = await factory.create_auction()
    lot_id = await factory.create_lot(auction_id, mileageKm=1000)
    await factory.create_lot(auction_id, id=lot_id, mileageKm=2000)
    assert (await buyer.get_vehicle(lot_id))["mileageKm"] == 2000


async def test_lot_follows_a_later_auction_end(factory, buyer):
    auction_id = await factory.create_auction()
    lot_id = await factory.create_lot(auction_id)
    await factory.put_record(f"auctions/{auction_id}", build_auction_body(endsAt="2100-01-01T12:00:00Z"))
    assert (await buyer.get_vehicle(lot_id))["lotEndsAt"] == "2100-01-01T12:00:00Z"


async def test_email_of_another_user_is_refused(operator, buyer):
    body = {"companyId": buyer.company_id, "email": buyer.email.upper(), "name": "Copy", "isAdmin": False}
    assert (await operator.put(f"/operator/users/{uuid4()}", json=body)).json()[
        "code"
    ] == "email_already_used"
