from datetime import datetime, timedelta
from decimal import Decimal
from math import ceil
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from lotlane.transport.models import TransportQuote
from tests.support.factory import format_time_from_now
from tests.support.transport import build_tariff_body, create_quote, request_quote, upsert_tariff


@pytest.fixture
async def vehicle_id(factory):
    """A lot in the Netherlands, with a tariff to Germany."""
    await upsert_tariff(factory, validFrom=format_time_from_now(days=-1))
    return await factory.create_lot()


async def get_calculation(buyer, vehicle_id, country="DE", postcode="10115"):
    return await buyer.get_json(
        "/transport-calculation", vehicleId=vehicle_id, destCountry=country, destPostcode=postcode
    )


async def test_quote_follows_the_tariff_formula(buyer, vehicle_id):
    response = await request_quote(buyer, vehicle_id)
    quote = response.json()
    assert response.status_code == 201
    assert quote["priceEur"] == ceil(150 + Decimal("0.55") * quote["distanceKm"])
    assert (quote["leadDays"], quote["tariffVersion"]) == (5, "2027.1")


async def test_express_quote_costs_more_and_takes_fewer_days(buyer, vehicle_id):
    quote = await create_quote(buyer, vehicle_id, service="express")
    assert quote["priceEur"] == ceil((150 + Decimal("0.55") * quote["distanceKm"]) * Decimal("1.4"))
    assert quote["leadDays"] == 3


async def test_quote_is_valid_for_24_hours(buyer, vehicle_id):
    quote = await create_quote(buyer, vehicle_id)
    validity = datetime.fromisoformat(quote["expiresAt"]) - datetime.fromisoformat(quote["createdAt"])
    assert validity == timedelta(hours=24)


async def test_approximate_match_keeps_the_postcode_and_has_no_town(factory, buyer, vehicle_id):
    await upsert_tariff(factory, toCountry="PL")
    quote = await create_quote(buyer, vehicle_id, destCountry="PL", destPostcode="00950")
    assert (quote["destPostcode"], quote["destTown"]) == ("00-950", None)


@pytest.mark.parametrize(
    ("country", "postcode", "expected_status", "expected_code"),
    [
        ("DE", "1067", 422, "invalid_postcode"),
        ("DE", "", 422, "invalid_postcode"),
        ("DE", "00000", 422, "unknown_postcode"),
        ("DE", "27498", 409, "transport_not_available"),
        ("PT", "4000-008", 409, "transport_not_available"),
    ],
)
async def test_unusable_destination_is_refused(
    buyer, vehicle_id, country, postcode, expected_status, expected_code
):
    response = await request_quote(buyer, vehicle_id, destCountry=country, destPostcode=postcode)
    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


async def test_unknown_pickup_is_not_reported_as_an_input_error(factory, buyer, vehicle_id):
    response = await request_quote(buyer, await factory.create_lot(locationPostcode="0123"))
    assert response.json()["code"] == "transport_not_available"


async def test_unknown_vehicle_is_not_found(buyer):
    assert (await request_quote(buyer, str(uuid4()))).status_code == 404


async def test_tariff_applies_in_one_direction(factory, buyer, vehicle_id):
    german_lot_id = await factory.create_lot(locationCountry="DE", locationPostcode="10115")
    response = await request_quote(buyer, german_lot_id, destCountry="NL", destPostcode="3542")
    assert response.json()["code"] == "transport_not_available"


async def test_newest_tariff_that_has_started_applies(factory, buyer, vehicle_id):
    await upsert_tariff(factory, version="current", validFrom=format_time_from_now(hours=-1))
    await upsert_tariff(factory, version="future", validFrom=format_time_from_now(hours=1))
    await upsert_tariff(factory, version="past", validFrom=format_time_from_now(days=-30))
    assert (await create_quote(buyer, vehicle_id))["tariffVersion"] == "current"


async def test_repeated_tariff_upsert_keeps_its_start(factory):
    tariff = await upsert_tariff(factory)
    assert await upsert_tariff(factory, tariff["id"]) == tariff


@pytest.mark.parametrize(
    "overrides",
    [{"perKmEur": -0.1}, {"perKmEur": "NaN"}, {"perKmEur": "0,55"}, {"expressFactor": 0.9}, {"leadDays": 0}],
)
async def test_invalid_tariff_is_refused_with_its_field(operator, overrides):
    response = await operator.put(f"/operator/tariffs/{uuid4()}", json=build_tariff_body(**overrides))
    assert response.status_code == 422
    assert response.json()["fields"][0]["field"].startswith(*overrides)


async def test_calculation_has_the_price_of_the_quote(buyer, vehicle_id):
    offer = (await get_calculation(buyer, vehicle_id))["offer"]
    assert offer["standard"]["priceEur"] == (await create_quote(buyer, vehicle_id))["priceEur"]


async def test_calculation_stores_no_quote(context, buyer, vehicle_id):
    await get_calculation(buyer, vehicle_id)
    async with context.database.connect() as connection:
        assert await connection.scalar(select(func.count(TransportQuote.id))) == 0


async def test_calculation_without_a_tariff_still_names_the_town(buyer, vehicle_id):
    assert await get_calculation(buyer, vehicle_id, "PT", "4000008") == {
        "destination": {"country": "PT", "postcode": "4000-008", "town": "Porto"},
        "offer": None,
        "unavailableReason": "no_tariff",
    }


async def test_destination_lookup_names_the_town(buyer):
    destination = await buyer.get_json("/transport-destination", destCountry="de", destPostcode="D-01067")
    assert destination == {"country": "DE", "postcode": "01067", "town": "Dresden"}
