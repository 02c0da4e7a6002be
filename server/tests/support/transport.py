"""Tariffs and quotes, created through the API."""

from uuid import uuid4


def build_tariff_body(**overrides):
    return {
        "version": "2027.1",
        "fromCountry": "NL",
        "toCountry": "DE",
        "baseEur": 150,
        "perKmEur": 0.55,
        "expressFactor": 1.4,
        "leadDays": 5,
    } | overrides


async def upsert_tariff(factory, tariff_id=None, **overrides):
    return await factory.put_record(f"tariffs/{tariff_id or uuid4()}", build_tariff_body(**overrides))


async def request_quote(buyer, vehicle_id, **overrides):
    body = {"vehicleId": vehicle_id, "destCountry": "DE", "destPostcode": "10115", "service": "standard"}
    return await buyer.post("/transport-quotes", json=body | overrides)


async def create_quote(buyer, vehicle_id, **overrides):
    return (await request_quote(buyer, vehicle_id, **overrides)).raise_for_status().json()


async def set_delivery_address(buyer, country="DE", postcode="10115"):
    return await buyer.patch("/me", json={"deliveryCountry": country, "deliveryPostcode": postcode})
