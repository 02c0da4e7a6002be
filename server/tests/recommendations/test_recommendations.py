import pytest

from tests.support.factory import build_vehicle_body, format_time_from_now

UNRELATED_VEHICLE = {"make": "Fiat", "model": "Panda", "mileageKm": 10, "locationCountry": "NL"}


async def list_recommendations(buyer):
    return (await buyer.get_json("/recommendations"))["items"]


async def list_recommended_ids(buyer):
    return [item["id"] for item in await list_recommendations(buyer)]


@pytest.mark.parametrize(
    ("vehicle", "expected_score", "expected_reason"),
    [
        ({}, 0, "ending_soon"),
        ({"make": "Škoda"}, 3, "preferred_make"),
        ({"make": "VOLKSWAGEN", "model": "golf"}, 2, "purchased_model"),
        ({"make": "Volkswagen", "model": "Octavia"}, 0, "ending_soon"),
        ({"locationCountry": "DE"}, 1, "preferred_country"),
        ({"mileageKm": 79_999}, 0, "ending_soon"),
        ({"mileageKm": 80_000}, 1, "similar_mileage"),
        ({"mileageKm": 120_000}, 1, "similar_mileage"),
        ({"mileageKm": 120_001}, 0, "ending_soon"),
        (
            {"make": "Skoda", "model": "Octavia", "locationCountry": "DE", "mileageKm": 100_000},
            7,
            "preferred_make",
        ),
    ],
)
async def test_score_adds_each_matching_term_once(factory, buyer, vehicle, expected_score, expected_reason):
    await buyer.patch("/me", json={"preferredMakes": ["skoda", "ŠKODA"], "preferredCountries": ["DE"]})
    await factory.create_purchase(buyer, make="Volkswagen", model="Golf", mileageKm=200_000)
    await factory.create_purchase(buyer, make="Škoda", model="Octavia", mileageKm=40_000)
    await factory.create_purchase(buyer, make="Škoda", model="Octavia", mileageKm=60_000)
    await factory.create_lot(**UNRELATED_VEHICLE | vehicle)
    [item] = await list_recommendations(buyer)
    assert (item["score"], item["reason"]) == (expected_score, expected_reason)


async def test_order_is_by_score_and_then_by_end(factory, buyer):
    await buyer.patch("/me", json={"preferredMakes": ["Audi"]})
    other_id, later_id, earlier_id = [
        await factory.create_lot(make=make, lotEndsAt=format_time_from_now(minutes=minutes))
        for make, minutes in [("Fiat", 10), ("Audi", 30), ("Audi", 20)]
    ]
    assert await list_recommended_ids(buyer) == [earlier_id, later_id, other_id]


async def test_new_user_gets_the_20_lots_that_end_soonest(factory, buyer):
    bodies = [build_vehicle_body(lotEndsAt=format_time_from_now(minutes=minutes)) for minutes in range(1, 26)]
    ids = await factory.publish_vehicles(await factory.create_auction(), bodies)
    assert await list_recommended_ids(buyer) == ids[:20]


async def test_best_lot_is_found_behind_many_that_end_sooner(factory, buyer):
    await buyer.patch("/me", json={"preferredMakes": ["Audi"]})
    await factory.publish_vehicles(await factory.create_auction(), [build_vehicle_body() for _ in range(50)])
    expected_id = await factory.create_lot(make="Audi", lotEndsAt=format_time_from_now(days=5))
    assert (await list_recommended_ids(buyer))[0] == expected_id


async def test_ended_lots_are_not_recommended(factory, buyer):
    await factory.close_lot(await factory.create_lot())
    await factory.expire_lot(await factory.create_lot())
    assert await list_recommendations(buyer) == []


async def test_purchases_count_for_colleagues_and_not_for_other_companies(factory, buyer, rival):
    colleague = await factory.create_buyer(buyer.company_id)
    await factory.create_purchase(buyer)
    await factory.create_lot()
    assert [(await list_recommendations(client))[0]["score"] for client in (colleague, rival)] == [3, 0]


async def test_other_make_outranks_20_lots_of_a_preferred_make(factory, buyer):
    await buyer.patch("/me", json={"preferredMakes": ["Fiat"], "preferredCountries": ["DE"]})
    purchased_vehicle = {"make": "Audi", "model": "A4", "mileageKm": 100_000, "locationCountry": "DE"}
    await factory.create_purchase(buyer, **purchased_vehicle)
    bodies = [build_vehicle_body(**UNRELATED_VEHICLE) for _ in range(20)]
    await factory.publish_vehicles(await factory.create_auction(), bodies)
    expected_id = await factory.create_lot(**purchased_vehicle)
    ids = await list_recommended_ids(buyer)
    assert (ids[0], len(ids)) == (expected_id, 20)
