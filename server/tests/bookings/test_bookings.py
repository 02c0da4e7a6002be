import asyncio
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import func, select, update

from lotlane.bookings.tasks import delete_expired_quotes
from lotlane.purchases.models import Purchase
from lotlane.transport.models import TransportQuote
from tests.support.database import execute_statement
from tests.support.transport import create_quote, upsert_tariff


@pytest.fixture
async def quote(factory, buyer):
    """A quote for a vehicle that `buyer` has won."""
    await upsert_tariff(factory)
    return await create_quote(buyer, await factory.create_purchase(buyer))


async def book_transport(buyer, quote, purchase_id=None, **overrides):
    body = {
        "quoteId": quote["id"],
        "street": "Chausseestraße 48",
        "town": "Berlin",
        "contactName": "Jonas Weber",
        "contactPhone": "+49 30 23125 048",
    }
    path = f"/purchases/{purchase_id or quote['vehicleId']}/transport-order"
    return await buyer.put(path, json=body | overrides)


async def get_booking(buyer, quote):
    return await buyer.get_json(f"/purchases/{quote['vehicleId']}/transport-order")


async def list_orders(operator):
    return (await operator.get("/operator/transport-orders")).raise_for_status().json()["items"]


async def expire_quotes(context, days_ago=0):
    expires_at = func.now() - timedelta(days=days_ago)
    await execute_statement(context, update(TransportQuote).values(expires_at=expires_at))


async def test_new_purchase_is_bookable(buyer, quote):
    assert await get_booking(buyer, quote) == {"order": None, "isEditable": True}


async def test_order_stores_the_quote_and_the_address(buyer, quote):
    await book_transport(buyer, quote)
    order = (await get_booking(buyer, quote))["order"]
    assert (order["quote"], order["street"]) == (quote, "Chausseestraße 48")


async def test_purchase_refers_to_its_order(context, buyer, quote):
    order = (await book_transport(buyer, quote)).json()
    result = await execute_statement(context, select(Purchase.transport_order_id))
    assert result.scalar_one() == UUID(order["id"])


async def test_quote_holds_its_price_after_a_tariff_change(factory, buyer, quote):
    await upsert_tariff(factory, baseEur=900)
    assert (await book_transport(buyer, quote)).json()["quote"]["priceEur"] == quote["priceEur"]


async def test_concurrent_identical_requests_store_one_order(operator, buyer, quote):
    responses = await asyncio.gather(*(book_transport(buyer, quote) for _ in range(5)))
    assert len({response.raise_for_status().text for response in responses}) == 1
    assert len(await list_orders(operator)) == 1


async def test_repeated_request_succeeds_after_the_quote_expired(context, buyer, quote):
    order = (await book_transport(buyer, quote)).json()
    await expire_quotes(context)
    assert (await book_transport(buyer, quote)).json()["bookedAt"] == order["bookedAt"]


async def test_expired_quote_is_refused(context, buyer, quote):
    await expire_quotes(context)
    response = await book_transport(buyer, quote)
    assert (response.status_code, response.json()["code"]) == (409, "quote_expired")


async def test_colleague_replaces_the_order(factory, operator, buyer, quote):
    await book_transport(buyer, quote)
    colleague = await factory.create_buyer(buyer.company_id)
    await book_transport(colleague, await create_quote(colleague, quote["vehicleId"], service="express"))
    assert [order["quote"]["service"] for order in await list_orders(operator)] == ["express"]


@pytest.mark.parametrize("status", ["in_transport", "delivered", "claim_open"])
async def test_order_is_final_once_the_vehicle_has_left(context, buyer, quote, status):
    await book_transport(buyer, quote)
    await execute_statement(context, update(Purchase).values(status=status))
    response = await book_transport(buyer, quote, street="Invalidenstraße 1")
    assert response.json()["code"] == "booking_not_allowed"
    assert (await get_booking(buyer, quote))["isEditable"] is False


async def test_leading_bid_does_not_allow_a_booking(factory, buyer):
    await upsert_tariff(factory)
    vehicle_id = await factory.create_lot()
    await buyer.submit_bid(vehicle_id, 8000)
    assert (await book_transport(buyer, await create_quote(buyer, vehicle_id))).status_code == 404


async def test_other_company_cannot_book(rival, quote):
    assert (await book_transport(rival, await create_quote(rival, quote["vehicleId"]))).status_code == 404


async def test_other_company_cannot_read_the_order(buyer, rival, quote):
    await book_transport(buyer, quote)
    assert (await rival.get(f"/purchases/{quote['vehicleId']}/transport-order")).status_code == 404


async def test_quote_of_another_company_is_refused(buyer, rival, quote):
    assert (await book_transport(buyer, await create_quote(rival, quote["vehicleId"]))).status_code == 404


async def test_quote_of_another_vehicle_is_refused(factory, buyer, quote):
    assert (await book_transport(buyer, quote, await factory.create_purchase(buyer))).status_code == 404


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        ("+49 (0)30 / 23125-048", "+49 (0)30 / 23125-048"),
        ("06.39.98.12.34", "06.39.98.12.34"),
        ("\u202a+49\u00a030\u201123125048\u202c", "+49 30-23125048"),
    ],
)
async def test_phone_number_is_accepted_as_typed_or_pasted(buyer, quote, text, expected_number):
    assert (await book_transport(buyer, quote, contactPhone=text)).json()["contactPhone"] == expected_number


@pytest.mark.parametrize(
    "overrides", [{"street": "  "}, {"contactPhone": "123"}, {"contactPhone": "call me"}]
)
async def test_invalid_field_is_named(buyer, quote, overrides):
    response = await book_transport(buyer, quote, **overrides)
    assert [error["field"] for error in response.json()["fields"]] == list(overrides)


async def test_operator_sees_the_pickup_and_the_company(operator, buyer, quote):
    await book_transport(buyer, quote)
    [order] = await list_orders(operator)
    assert (order["companyId"], order["pickupCountry"], order["pickupPostcode"]) == (
        buyer.company_id,
        "NL",
        "3542",
    )


@pytest.mark.parametrize(("days_ago", "expected_code"), [(29, "quote_expired"), (31, "not_found")])
async def test_expired_quote_is_deleted_after_30_days(context, buyer, quote, days_ago, expected_code):
    await expire_quotes(context, days_ago)
    await delete_expired_quotes(context)
    assert (await book_transport(buyer, quote)).json()["code"] == expected_code


async def test_booked_quote_is_never_deleted(context, buyer, quote):
    await book_transport(buyer, quote)
    await expire_quotes(context, days_ago=31)
    await delete_expired_quotes(context)
    assert (await get_booking(buyer, quote))["order"]["quote"]["id"] == quote["id"]
