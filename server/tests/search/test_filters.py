import pytest

from tests.support.factory import build_auction_body, build_vehicle_body, format_time_from_now


async def list_ids(buyer, **params):
    return [item["id"] for item in (await buyer.get_json("/vehicles", **params))["items"]]


@pytest.mark.parametrize(
    ("params", "matching", "other"),
    [
        ({"make": "ŠKODA"}, {"make": "Skoda"}, {"make": "Seat"}),
        ({"make": "skoda"}, {"make": "Škoda"}, {"make": "Seat"}),
        ({"model": "c class"}, {"model": "C-Class"}, {"model": "E-Class"}),
        ({"fuel": ["lpg", "cng"]}, {"fuel": "cng"}, {"fuel": "diesel"}),
        ({"gearbox": "automatic"}, {"gearbox": "automatic"}, {"gearbox": "manual"}),
        ({"bodyType": "Van"}, {"bodyType": "van"}, {"bodyType": "suv"}),
        ({"country": "de"}, {"locationCountry": "DE", "locationPostcode": "10115"}, {}),
        ({"mileageMin": 500}, {"mileageKm": 500}, {"mileageKm": 499}),
        ({"mileageMax": 0}, {"mileageKm": 0}, {"mileageKm": 1}),
        ({"priceMin": 5000}, {"startPriceEur": 5000}, {"startPriceEur": 4999}),
        ({"priceMax": 5000}, {"startPriceEur": 5000}, {"startPriceEur": 5001}),
        (
            {"registeredFrom": "2019-01-01"},
            {"firstRegistration": "2019-01-01"},
            {"firstRegistration": "2018-12-31"},
        ),
        (
            {"registeredTo": "2021-12-31"},
            {"firstRegistration": "2021-12-31"},
            {"firstRegistration": "2022-01-01"},
        ),
    ],
)
async def test_filter_keeps_only_matching_lot(factory, buyer, params, matching, other):
    matching_id = await factory.create_lot(**matching)
    await factory.create_lot(**other)

    assert await list_ids(buyer, **params) == [matching_id]


async def test_price_follows_current_bid(factory, buyer):
    vehicle_id = await factory.create_lot(startPriceEur=8000)
    await buyer.submit_bid(vehicle_id, 9000)

    assert await list_ids(buyer, priceMin=9000) == [vehicle_id]


async def test_corrected_vehicle_is_found_by_new_data(factory, buyer):
    auction_id = await factory.create_auction()
    vehicle_id = await factory.create_lot(auction_id, fuel="diesel")
    await factory.publish_vehicles(auction_id, [build_vehicle_body(id=vehicle_id, fuel="petrol")])

    assert await list_ids(buyer, fuel="petrol") == [vehicle_id]


async def test_vat_regime_follows_changed_auction(factory, buyer):
    auction_id = await factory.create_auction(vatRegime="vat")
    vehicle_id = await factory.create_lot(auction_id)
    await factory.create_lot()
    await factory.put_record(f"auctions/{auction_id}", build_auction_body(vatRegime="margin"))

    assert await list_ids(buyer, vatRegime="margin") == [vehicle_id]


@pytest.mark.parametrize(
    ("statuses", "expected_names"),
    [
        ([], {"live", "upcoming"}),
        (["live"], {"live"}),
        (["upcoming"], {"upcoming"}),
        (["closed"], {"closed"}),
        (["live", "closed"], {"live", "closed"}),
    ],
)
async def test_auction_status_selects_lots(factory, buyer, statuses, expected_names):
    upcoming_auction_id = await factory.create_auction(startsAt=format_time_from_now(minutes=30))
    ids = {
        "live": await factory.create_lot(),
        "upcoming": await factory.create_lot(upcoming_auction_id),
        "closed": await factory.create_lot(),
    }
    await factory.close_lot(ids["closed"])

    assert set(await list_ids(buyer, auctionStatus=statuses)) == {ids[name] for name in expected_names}


async def test_lot_closed_31_days_ago_is_listed_only_for_its_auction(factory, buyer):
    auction_id = await factory.create_auction(
        startsAt=format_time_from_now(days=-32), endsAt=format_time_from_now(days=-31)
    )
    vehicle_id = await factory.create_lot(auction_id)
    await factory.close_lot(await factory.create_lot())

    assert vehicle_id not in await list_ids(buyer, auctionStatus="closed")
    assert await list_ids(buyer, auctionStatus="closed", auctionId=auction_id) == [vehicle_id]


@pytest.mark.parametrize("sort", ["ending_soonest", "price_asc", "price_desc", "mileage_asc", "mileage_desc"])
async def test_paging_through_equal_sort_keys_returns_each_lot_once(factory, buyer, sort):
    bodies = [build_vehicle_body(startPriceEur=5000) for _ in range(45)]
    expected_ids = await factory.publish_vehicles(await factory.create_auction(), bodies)

    ids, params = [], {}
    for _ in range(3):
        page = await buyer.get_json("/vehicles", sort=sort, **params)
        ids += [item["id"] for item in page["items"]]
        params = {"cursor": page["nextCursor"]}

    assert sorted(ids) == sorted(expected_ids)
    assert page["nextCursor"] is None


@pytest.mark.parametrize(
    ("sort", "expected_indexes"),
    [
        ("ending_soonest", [0, 1, 2]),
        ("price_asc", [1, 0, 2]),
        ("price_desc", [2, 0, 1]),
        ("mileage_asc", [0, 2, 1]),
        ("mileage_desc", [1, 2, 0]),
    ],
)
async def test_sort_orders_lots(factory, buyer, sort, expected_indexes):
    ids = [
        await factory.create_lot(startPriceEur=price_eur, mileageKm=mileage_km)
        for price_eur, mileage_km in [(2000, 10), (1000, 30), (3000, 20)]
    ]

    assert await list_ids(buyer, sort=sort) == [ids[index] for index in expected_indexes]


@pytest.mark.parametrize("path", ["/vehicles", "/vehicles/summary"])
@pytest.mark.parametrize(
    ("params", "expected_field"),
    [
        ({"priceMin": 2, "priceMax": 1}, "priceMax"),
        ({"mileageMin": 2, "mileageMax": 1}, "mileageMax"),
        ({"registeredFrom": "2022-01-01", "registeredTo": "2021-01-01"}, "registeredTo"),
        ({"priceMin": 2**31}, "priceMin"),
        ({"fuel": "steam"}, "fuel.0"),
        ({"query": "a\x00"}, "query"),
    ],
)
async def test_invalid_criterion_is_named(buyer, path, params, expected_field):
    response = await buyer.get(path, params=params)

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fields"]] == [expected_field]
