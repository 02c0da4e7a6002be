import pytest

from tests.support.transport import create_quote, set_delivery_address, upsert_tariff


async def test_card_without_a_delivery_address_has_a_town_and_no_estimate(factory, buyer):
    vehicle = await buyer.get_vehicle(await factory.create_lot())
    assert (vehicle["locationTown"], vehicle["transport"]) == ("Utrecht", None)


async def test_card_has_the_prices_of_the_quotes(factory, buyer):
    await upsert_tariff(factory)
    await set_delivery_address(buyer)
    vehicle_id = await factory.create_lot()
    standard = await create_quote(buyer, vehicle_id)
    express = await create_quote(buyer, vehicle_id, service="express")
    [card] = (await buyer.get_json("/vehicles"))["items"]
    assert card["transport"] == {
        "priceEur": standard["priceEur"],
        "leadDays": 5,
        "expressPriceEur": express["priceEur"],
        "expressLeadDays": 3,
        "distanceKm": standard["distanceKm"],
        "hasFerry": False,
    }


async def test_each_card_uses_the_tariff_of_its_country(factory, buyer):
    await upsert_tariff(factory, fromCountry="NL", baseEur=200, perKmEur=0)
    await upsert_tariff(factory, fromCountry="FR", baseEur=300, perKmEur=0)
    await set_delivery_address(buyer)
    await factory.create_lot()
    await factory.create_lot(locationCountry="FR", locationPostcode="59000")
    cards = (await buyer.get_json("/vehicles"))["items"]
    assert {card["locationCountry"]: card["transport"]["priceEur"] for card in cards} == {
        "NL": 200,
        "FR": 300,
    }


async def test_new_tariff_applies_to_the_next_request(factory, buyer):
    await upsert_tariff(factory)
    await set_delivery_address(buyer)
    vehicle_id = await factory.create_lot()
    previous_price_eur = (await buyer.get_vehicle(vehicle_id))["transport"]["priceEur"]
    await upsert_tariff(factory, version="2027.2", baseEur=250)
    assert (await buyer.get_vehicle(vehicle_id))["transport"]["priceEur"] == previous_price_eur + 100


@pytest.mark.parametrize(
    ("country", "postcode", "expected_reason"),
    [
        ("FR", "59000", "no_tariff"),
        ("NL", "0123", "unknown_pickup"),
        ("NL", "depot 4", "unknown_pickup"),
        ("ES", "35001", "no_route"),
    ],
)
async def test_card_without_a_price_gives_the_reason(factory, buyer, country, postcode, expected_reason):
    await upsert_tariff(factory)
    await set_delivery_address(buyer)
    vehicle_id = await factory.create_lot(locationCountry=country, locationPostcode=postcode)
    assert (await buyer.get_vehicle(vehicle_id))["transport"] == {"priceEur": None, "reason": expected_reason}
